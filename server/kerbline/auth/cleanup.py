from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select

from kerbline.auth.invites import delete_invites
from kerbline.auth.models import Invite, PasswordReset, RefreshToken, ThrottleCounter
from kerbline.auth.refresh_tokens import REFRESH_TOKEN_LIFETIME
from kerbline.core.idempotency import IdempotencyRecord
from kerbline.core.resources import Resources
from kerbline.mail.models import OutgoingMail

# A phone can repeat a write after being offline for the whole lifetime of its refresh token,
# or later still, after its user signs in again.
IDEMPOTENCY_RETENTION = 2 * REFRESH_TOKEN_LIFETIME
# The admin still sees an expired invite for this long, and can resend it.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


async def delete_expired_records(resources: Resources) -> None:
    now = datetime.now(UTC)
    statements = [
        delete(RefreshToken).where(RefreshToken.expires_at <= now),
        delete(PasswordReset).where(PasswordReset.expires_at <= now),
        delete(ThrottleCounter).where(ThrottleCounter.expires_at <= now),
        delete(IdempotencyRecord).where(
            IdempotencyRecord.created_at <= now - IDEMPOTENCY_RETENTION
        ),
        delete(OutgoingMail).where(
            OutgoingMail.expires_at <= now, OutgoingMail.id.not_in(select(Invite.mail_id))
        ),
    ]
    # One transaction per table, so that this job cannot deadlock with a request.
    for statement in statements:
        async with resources.create_session.begin() as session:
            await session.execute(statement)
    async with resources.create_session.begin() as session:
        await delete_invites(session, Invite.expires_at <= now - EXPIRED_INVITE_RETENTION)

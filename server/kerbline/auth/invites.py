from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.auth.codes import generate_code, hash_code
from kerbline.auth.models import Invite
from kerbline.core.errors import NotFoundError
from kerbline.core.settings import Settings
from kerbline.mail.models import OutgoingMail
from kerbline.mail.service import queue_mail, render_mail
from kerbline.users.models import Role

INVITE_LIFETIME = timedelta(days=7)
ROLE_PHRASES = {
    Role.AGENT: "a field agent",
    Role.APPROVER: "an approver",
    Role.OPERATOR: "a removal operator",
    Role.ADMIN: "an administrator",
}


def renew_invite(
    session: AsyncSession, settings: Settings, invite: Invite, area_name: str | None
) -> None:
    """Give `invite` a new code and expiry, and queue the mail that carries the code."""
    code = generate_code()
    content = render_mail(
        "invite",
        f"Join {area_name} on Kerbline" if area_name else "Set up your area on Kerbline",
        area_name=area_name,
        role_phrase=ROLE_PHRASES[invite.role],
        link=f"{settings.public_url}/invite?code={code}",
        code=code,
        valid_days=INVITE_LIFETIME.days,
    )
    invite.code_hash = hash_code(code)
    invite.expires_at = datetime.now(UTC) + INVITE_LIFETIME
    invite.mail = queue_mail(session, invite.email, content, invite.expires_at)


async def create_invite(
    session: AsyncSession,
    settings: Settings,
    *,
    email: str,
    role: Role,
    area_id: UUID | None,
    area_name: str | None,
) -> Invite:
    """Replace any pending invite of `email` to the same area."""
    await delete_invites(session, Invite.area_id == area_id, Invite.email == email)
    invite = Invite(area_id=area_id, email=email, role=role, created_at=datetime.now(UTC))
    renew_invite(session, settings, invite, area_name)
    session.add(invite)
    await session.flush()
    return invite


async def resend_invite(
    session: AsyncSession, settings: Settings, invite: Invite, area_name: str
) -> None:
    previous_mail = invite.mail
    renew_invite(session, settings, invite, area_name)
    await session.delete(previous_mail)
    await session.flush()


async def list_invites(session: AsyncSession, area_id: UUID) -> Sequence[Invite]:
    query = select(Invite).where(Invite.area_id == area_id).order_by(Invite.created_at.desc())
    return (await session.scalars(query)).all()


async def lock_invite(session: AsyncSession, area_id: UUID, invite_id: UUID) -> Invite:
    invite = await session.scalar(
        select(Invite).where(Invite.id == invite_id, Invite.area_id == area_id).with_for_update()
    )
    if invite is None:
        raise NotFoundError(f"invite {invite_id} does not exist in this area")
    return invite


async def delete_invites(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Delete the matching invites with their mail, sent or not, and return their count."""
    result = await session.scalars(delete(Invite).where(*conditions).returning(Invite.mail_id))
    mail_ids = result.all()
    await session.execute(delete(OutgoingMail).where(OutgoingMail.id.in_(mail_ids)))
    return len(mail_ids)

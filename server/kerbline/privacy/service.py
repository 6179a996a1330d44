from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.areas.context import ActorRole, AreaContext, AreaWrite, begin_area_write
from kerbline.auth.invites import delete_invites
from kerbline.auth.models import Invite
from kerbline.auth.refresh_tokens import revoke_credentials
from kerbline.core.errors import NotFoundError
from kerbline.core.idempotency import IdempotencyRecord
from kerbline.core.resources import Resources
from kerbline.mail.models import OutgoingMail
from kerbline.privacy.models import COMPLETION_DELAY, DeletionRequest, DeletionStatus
from kerbline.users.models import User
from kerbline.users.service import check_active_admin, check_not_last_admin, lock_user

ANONYMISED_DISPLAY_NAME = "Deleted user"


async def lock_area_and_user(session: AsyncSession, user: User) -> None:
    if user.area_id:
        await begin_area_write(AreaContext(session, user.area_id, None, ActorRole.SYSTEM))
    await lock_user(session, user.id)


async def find_user_request(session: AsyncSession, user: User) -> DeletionRequest | None:
    return await session.scalar(select(DeletionRequest).where(DeletionRequest.user_id == user.id))


async def request_deletion(session: AsyncSession, user: User) -> DeletionRequest:
    """Return the user's request, creating it if there is none.

    The last admin is refused here, so that every recorded request can be completed on time.
    """
    await lock_area_and_user(session, user)
    if request := await find_user_request(session, user):
        return request
    await check_not_last_admin(session, user)
    user.deletion_requested = True
    request = DeletionRequest(user=user, requested_at=datetime.now(UTC))
    session.add(request)
    await session.flush()
    return request


async def list_requests(context: AreaContext) -> Sequence[DeletionRequest]:
    query = (
        select(DeletionRequest)
        .join(User)
        .where(User.area_id == context.area_id)
        .order_by(DeletionRequest.completed_at.desc().nulls_first(), DeletionRequest.requested_at)
    )
    return (await context.session.scalars(query)).all()


async def anonymise_user(session: AsyncSession, user: User) -> None:
    """Erase the personal fields everywhere. The row remains, because case records refer to it."""
    await revoke_credentials(session, user)
    await delete_invites(session, Invite.email == user.email)
    await session.execute(delete(OutgoingMail).where(OutgoingMail.recipient == user.email))
    await session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.user_id == user.id))
    user.email = f"{user.id}@deleted.invalid"
    user.display_name = ANONYMISED_DISPLAY_NAME
    user.password_hash = ""
    user.active = False
    user.anonymised_at = datetime.now(UTC)
    user.version += 1


async def complete_request(session: AsyncSession, request: DeletionRequest) -> None:
    """The caller holds the locks on the request's user and on that user's area."""
    if request.user.anonymised_at is None:
        await check_not_last_admin(session, request.user)
        await anonymise_user(session, request.user)
        request.status = DeletionStatus.DONE
        request.completed_at = request.user.anonymised_at


async def complete_area_request(write: AreaWrite, request_id: UUID) -> DeletionRequest:
    await check_active_admin(write.session, write.actor_id)
    request = await write.session.get(DeletionRequest, request_id)
    if request is None or request.user.area_id != write.area_id:
        raise NotFoundError(f"deletion request {request_id} does not exist in this area")
    await lock_user(write.session, request.user_id)
    await complete_request(write.session, request)
    return request


async def complete_due_requests(resources: Resources) -> None:
    async with resources.create_session() as session:
        due_ids = await session.scalars(
            select(DeletionRequest.id).where(
                DeletionRequest.status == DeletionStatus.OPEN,
                DeletionRequest.requested_at <= datetime.now(UTC) - COMPLETION_DELAY,
            )
        )
    for request_id in due_ids:
        async with resources.create_session.begin() as session:
            request = await session.get_one(DeletionRequest, request_id)
            await lock_area_and_user(session, request.user)
            await complete_request(session, request)

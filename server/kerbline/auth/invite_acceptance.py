from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.auth.codes import InvalidCodeError, hash_code
from kerbline.auth.invites import delete_invites
from kerbline.auth.login import authenticate_user
from kerbline.auth.models import Invite
from kerbline.auth.passwords import hash_password
from kerbline.auth.schemas import AcceptInviteRequest
from kerbline.auth.throttle import Throttle
from kerbline.core.errors import ApiError, InvalidFieldError
from kerbline.users.models import User
from kerbline.users.service import create_user, find_user_by_email


class AccountHasAreaError(ApiError):
    status_code = 409
    code = "account_has_area"

    def __init__(self) -> None:
        super().__init__("the invited email belongs to an account that already has an area")


async def accept_invite(
    session: AsyncSession, throttle: Throttle, request: AcceptInviteRequest
) -> User:
    invite = await session.scalar(
        select(Invite).where(
            Invite.code_hash == hash_code(request.invite_code),
            Invite.expires_at > datetime.now(UTC),
        )
    )
    if invite is None:
        raise InvalidCodeError("inviteCode")
    user = await find_user_by_email(session, invite.email)
    if user is None:
        return await create_invited_user(session, invite, request)
    if user.area_id is not None:
        raise AccountHasAreaError
    return await join_invited_area(session, throttle, invite, request.password)


async def consume_invite(session: AsyncSession, invite: Invite) -> None:
    """Of several concurrent requests with one code, exactly one deletes the row."""
    if not await delete_invites(session, Invite.code_hash == invite.code_hash):
        raise InvalidCodeError("inviteCode")


async def create_invited_user(
    session: AsyncSession, invite: Invite, request: AcceptInviteRequest
) -> User:
    password_hash = await hash_password(request.password)
    await consume_invite(session, invite)
    try:
        return await create_user(
            session,
            email=invite.email,
            display_name=request.display_name,
            password_hash=password_hash,
            role=invite.role,
            area_id=invite.area_id,
        )
    except IntegrityError as error:
        # Another invite to the same email was accepted concurrently.
        raise AccountHasAreaError from error


async def join_invited_area(
    session: AsyncSession, throttle: Throttle, invite: Invite, password: str
) -> User:
    user = await authenticate_user(session, throttle, invite.email, password)
    if user is None:
        raise InvalidFieldError(
            "password",
            "existing_account_password",
            "an account with the invited email exists, and password is not its password",
        )
    if user.area_id is not None:
        raise AccountHasAreaError
    await consume_invite(session, invite)
    user.area_id = invite.area_id
    user.role = invite.role
    user.version += 1
    return user

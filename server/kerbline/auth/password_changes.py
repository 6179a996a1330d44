from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.auth.codes import InvalidCodeError, generate_code, hash_code
from kerbline.auth.login import authenticate_user
from kerbline.auth.models import PasswordReset
from kerbline.auth.passwords import hash_password
from kerbline.auth.refresh_tokens import revoke_credentials
from kerbline.auth.schemas import ChangePasswordRequest, ResetPasswordRequest
from kerbline.auth.throttle import Throttle
from kerbline.core.errors import InvalidFieldError
from kerbline.core.resources import Resources
from kerbline.mail.service import queue_mail, render_mail
from kerbline.users.models import User
from kerbline.users.service import find_user_by_email, lock_user

RESET_CODE_LIFETIME = timedelta(hours=1)
# Bounds the mail that a stranger can cause. A new code never invalidates an earlier one.
MAX_VALID_RESET_CODES = 3


async def send_reset_code(resources: Resources, email: str) -> None:
    """Queue a reset mail if `email` is an active account."""
    now = datetime.now(UTC)
    async with resources.create_session.begin() as session:
        user = await find_user_by_email(session, email)
        if user is None or not (await lock_user(session, user.id)).active:
            return
        valid_codes = await session.execute(
            select(func.count()).where(
                PasswordReset.user_id == user.id, PasswordReset.expires_at > now
            )
        )
        if valid_codes.scalar_one() >= MAX_VALID_RESET_CODES:
            return
        code = generate_code()
        expires_at = now + RESET_CODE_LIFETIME
        session.add(
            PasswordReset(code_hash=hash_code(code), user_id=user.id, expires_at=expires_at)
        )
        link = f"{resources.settings.public_url}/reset-password?code={code}"
        content = render_mail(
            "password_reset", "Reset your Kerbline password", link=link, code=code
        )
        queue_mail(session, user.email, content, expires_at)


async def set_password(session: AsyncSession, user: User, password: str) -> None:
    user.password_hash = await hash_password(password)
    await revoke_credentials(session, user)


async def reset_password(session: AsyncSession, request: ResetPasswordRequest) -> User:
    select_user_id = select(PasswordReset.user_id).where(
        PasswordReset.code_hash == hash_code(request.reset_code),
        PasswordReset.expires_at > datetime.now(UTC),
    )
    user_id = await session.scalar(select_user_id)
    user = await lock_user(session, user_id) if user_id else None
    # Read again under the lock, since a concurrent request may have used the code.
    if user is None or await session.scalar(select_user_id) is None:
        raise InvalidCodeError("resetCode")
    await set_password(session, user, request.password)
    return user


async def change_password(
    session: AsyncSession, throttle: Throttle, user: User, request: ChangePasswordRequest
) -> None:
    if await authenticate_user(session, throttle, user.email, request.current_password) is None:
        raise InvalidFieldError(
            "currentPassword", "incorrect_password", "currentPassword is incorrect"
        )
    await set_password(session, user, request.new_password)

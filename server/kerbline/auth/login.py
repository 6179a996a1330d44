from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.auth.passwords import verify_password
from kerbline.auth.throttle import Throttle
from kerbline.users.models import User
from kerbline.users.service import find_user_by_email, lock_user


async def authenticate_user(
    session: AsyncSession, throttle: Throttle, email: str, password: str
) -> User | None:
    """Return the active user with these credentials, locked; None on any mismatch."""
    user = await find_user_by_email(session, email)
    password_hash = user.password_hash if user and user.active else None
    await throttle.count_password_attempt(email)
    if not await verify_password(password, password_hash) or user is None:
        return None
    await throttle.discount_password_attempt(email)
    # The password may have been changed, or the user deactivated, during the verification.
    await lock_user(session, user.id)
    return user if user.active and user.password_hash == password_hash else None

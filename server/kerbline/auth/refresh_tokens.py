from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.auth.access_tokens import create_access_token
from kerbline.auth.codes import generate_code, hash_code
from kerbline.auth.models import PasswordReset, RefreshToken
from kerbline.auth.schemas import TokenResponse
from kerbline.core.errors import AccountDeactivatedError, UnauthenticatedError
from kerbline.core.settings import Settings
from kerbline.users.models import User
from kerbline.users.service import lock_user

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def check_active(user: User) -> None:
    if not user.active:
        raise AccountDeactivatedError(f"user {user.id} is deactivated")


def issue_tokens(
    session: AsyncSession, settings: Settings, user: User, parent: RefreshToken | None = None
) -> TokenResponse:
    refresh_token = generate_code()
    session.add(
        RefreshToken(
            token_hash=hash_code(refresh_token),
            user_id=user.id,
            family_id=parent.family_id if parent else uuid4(),
            parent_hash=parent.token_hash if parent else None,
            expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME,
        )
    )
    return TokenResponse(
        access_token=create_access_token(settings, user), refresh_token=refresh_token
    )


async def lock_token_owner(session: AsyncSession, token_hash: str) -> User | None:
    user_id = await session.scalar(
        select(RefreshToken.user_id).where(RefreshToken.token_hash == token_hash)
    )
    return await lock_user(session, user_id) if user_id else None


async def rotate_refresh_token(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> TokenResponse:
    """Issue a successor. `refresh_token` stays valid until a successor is first used."""
    token_hash = hash_code(refresh_token)
    user = await lock_token_owner(session, token_hash)
    if user:
        check_active(user)
    token = await session.get(RefreshToken, token_hash)
    if not user or not token or token.revoked or token.expires_at <= datetime.now(UTC):
        raise UnauthenticatedError("refreshToken is unknown, revoked or expired")
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.family_id == token.family_id,
            RefreshToken.token_hash != token_hash,
            RefreshToken.parent_hash.is_distinct_from(token_hash),
        )
    )
    return issue_tokens(session, settings, user, parent=token)


async def delete_token_family(session: AsyncSession, refresh_token: str) -> None:
    token_hash = hash_code(refresh_token)
    await lock_token_owner(session, token_hash)
    if token := await session.get(RefreshToken, token_hash):
        await session.execute(delete(RefreshToken).where(RefreshToken.family_id == token.family_id))


async def revoke_credentials(session: AsyncSession, user: User) -> None:
    """Revoke every refresh token and reset code. The caller holds the lock on `user`."""
    await session.execute(
        update(RefreshToken).where(RefreshToken.user_id == user.id).values(revoked=True)
    )
    await session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))

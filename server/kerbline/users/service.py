from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.core.errors import ApiError, ForbiddenError, NotFoundError
from kerbline.users.models import Role, User


class LastAdminError(ApiError):
    status_code = 409
    code = "last_admin"


async def create_user(
    session: AsyncSession,
    *,
    email: str,
    display_name: str,
    password_hash: str,
    role: Role,
    area_id: UUID | None,
) -> User:
    user = User(
        email=email.lower(),
        display_name=display_name,
        password_hash=password_hash,
        role=role,
        area_id=area_id,
        created_at=datetime.now(UTC),
    )
    session.add(user)
    await session.flush()
    return user


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email.lower()))


async def list_area_users(session: AsyncSession, area_id: UUID) -> Sequence[User]:
    query = select(User).where(User.area_id == area_id, User.anonymised_at.is_(None))
    return (await session.scalars(query.order_by(func.lower(User.display_name), User.id))).all()


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock and reload the row, which the session may have loaded before another commit.

    Changes to an account and its tokens take this lock, after the area lock if they need both.
    """
    return await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_area_user(session: AsyncSession, area_id: UUID, user_id: UUID) -> User:
    is_member = await session.scalar(
        select(
            exists().where(
                User.id == user_id, User.area_id == area_id, User.anonymised_at.is_(None)
            )
        )
    )
    if not is_member:
        raise NotFoundError(f"user {user_id} does not exist in this area")
    return await lock_user(session, user_id)


async def check_not_last_admin(session: AsyncSession, user: User) -> None:
    """Require another active admin, not counting one whose account is about to be deleted.

    The caller holds the area lock, so two admins cannot each rely on the other.
    """
    if user.area_id is None or user.role != Role.ADMIN or not user.active:
        return
    has_other_admin = await session.scalar(
        select(
            exists().where(
                User.area_id == user.area_id,
                User.role == Role.ADMIN,
                User.active,
                ~User.deletion_requested,
                User.id != user.id,
            )
        )
    )
    if not has_other_admin:
        raise LastAdminError(f"user {user.id} is the last active admin of the area")


async def check_active_admin(session: AsyncSession, user_id: UUID | None) -> None:
    """Repeat the role check under the area lock: the first one ran before the lock was held."""
    is_admin = await session.scalar(
        select(exists().where(User.id == user_id, User.role == Role.ADMIN, User.active))
    )
    if not is_admin:
        raise ForbiddenError(f"user {user_id} is no longer an active admin")

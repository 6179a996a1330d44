from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.auth.refresh_tokens import revoke_credentials
from kerbline.core.errors import VersionConflictError
from kerbline.users.models import Role, User
from kerbline.users.schemas import UserPatch, UserResponse
from kerbline.users.service import check_active_admin, check_not_last_admin, lock_area_user


async def update_membership(
    session: AsyncSession, *, area_id: UUID, admin_id: UUID | None, user_id: UUID, patch: UserPatch
) -> User:
    """Set a user's role and active flag. The caller holds the area lock."""
    user = await lock_area_user(session, area_id, user_id)
    role = patch.role or user.role
    active = user.active if patch.active is None else patch.active
    if role != Role.ADMIN or not active:
        await check_not_last_admin(session, user)
    await check_active_admin(session, admin_id)
    if patch.version != user.version:
        raise VersionConflictError(patch.version, UserResponse.model_validate(user))

    user.role = role
    user.active = active
    user.version += 1
    if not active:
        await revoke_credentials(session, user)
    return user

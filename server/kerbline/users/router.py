from uuid import UUID

from fastapi import APIRouter

from kerbline.areas.dependencies import AdminContext, AdminWrite
from kerbline.auth.dependencies import CurrentUser
from kerbline.auth.membership import update_membership
from kerbline.auth.refresh_tokens import check_active
from kerbline.core.errors import VersionConflictError, describe_errors
from kerbline.core.resources import DatabaseSession
from kerbline.users import service
from kerbline.users.schemas import ProfilePatch, UserPatch, UserResponse

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_me(
    body: ProfilePatch, user: CurrentUser, session: DatabaseSession
) -> UserResponse:
    check_active(await service.lock_user(session, user.id))
    user.display_name = body.display_name
    user.version += 1
    return UserResponse.model_validate(user)


@router.get("/users")
async def list_users(context: AdminContext) -> list[UserResponse]:
    users = await service.list_area_users(context.session, context.area_id)
    return [UserResponse.model_validate(user) for user in users]


@router.patch(
    "/users/{user_id}", responses=describe_errors(VersionConflictError, service.LastAdminError)
)
async def update_user(user_id: UUID, body: UserPatch, write: AdminWrite) -> UserResponse:
    user = await update_membership(
        write.session, area_id=write.area_id, admin_id=write.actor_id, user_id=user_id, patch=body
    )
    return UserResponse.model_validate(user)

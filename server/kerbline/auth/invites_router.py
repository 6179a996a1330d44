from uuid import UUID

from fastapi import APIRouter

from kerbline.areas.dependencies import AdminContext, AdminWrite
from kerbline.areas.service import get_area
from kerbline.auth import invites
from kerbline.auth.models import Invite
from kerbline.auth.schemas import InviteRequest, InviteResponse
from kerbline.core.resources import AppResources
from kerbline.users.service import check_active_admin

router = APIRouter(prefix="/invites", tags=["invites"])


@router.get("")
async def list_invites(context: AdminContext) -> list[InviteResponse]:
    """Return the invites that were neither accepted nor revoked, newest first."""
    pending_invites = await invites.list_invites(context.session, context.area_id)
    return [InviteResponse.model_validate(invite) for invite in pending_invites]


@router.post("", status_code=201)
async def create_invite(
    body: InviteRequest, write: AdminWrite, resources: AppResources
) -> InviteResponse:
    """The response is the same whether or not `email` has an account."""
    await check_active_admin(write.session, write.actor_id)
    area = await get_area(write)
    invite = await invites.create_invite(
        write.session,
        resources.settings,
        email=body.email,
        role=body.role,
        area_id=area.id,
        area_name=area.name,
    )
    return InviteResponse.model_validate(invite)


@router.post("/{invite_id}/resend")
async def resend_invite(
    invite_id: UUID, write: AdminWrite, resources: AppResources
) -> InviteResponse:
    """Send a new code, which invalidates the previous one."""
    invite = await invites.lock_invite(write.session, write.area_id, invite_id)
    area = await get_area(write)
    await invites.resend_invite(write.session, resources.settings, invite, area.name)
    return InviteResponse.model_validate(invite)


@router.delete("/{invite_id}", status_code=204)
async def revoke_invite(invite_id: UUID, write: AdminWrite) -> None:
    invite = await invites.lock_invite(write.session, write.area_id, invite_id)
    await invites.delete_invites(write.session, Invite.id == invite.id)

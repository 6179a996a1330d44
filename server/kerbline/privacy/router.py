from uuid import UUID

from fastapi import APIRouter

from kerbline.areas.dependencies import AdminContext, AdminWrite
from kerbline.auth.dependencies import CurrentUser
from kerbline.core.errors import describe_errors
from kerbline.core.resources import DatabaseSession
from kerbline.privacy import service
from kerbline.privacy.schemas import DeletionRequestResponse
from kerbline.users.service import LastAdminError

router = APIRouter(tags=["privacy"])


@router.get("/me/deletion-request")
async def get_my_deletion_request(
    user: CurrentUser, session: DatabaseSession
) -> DeletionRequestResponse | None:
    request = await service.find_user_request(session, user)
    return DeletionRequestResponse.model_validate(request) if request else None


@router.post("/deletion-requests", status_code=201, responses=describe_errors(LastAdminError))
async def create_deletion_request(
    user: CurrentUser, session: DatabaseSession
) -> DeletionRequestResponse:
    """Ask for the caller's account to be deleted. Repeating it returns the same request."""
    return DeletionRequestResponse.model_validate(await service.request_deletion(session, user))


@router.get("/deletion-requests")
async def list_deletion_requests(context: AdminContext) -> list[DeletionRequestResponse]:
    """Return the open requests by due date, then the completed ones, newest first."""
    requests = await service.list_requests(context)
    return [DeletionRequestResponse.model_validate(request) for request in requests]


@router.post("/deletion-requests/{request_id}/complete", responses=describe_errors(LastAdminError))
async def complete_deletion_request(request_id: UUID, write: AdminWrite) -> DeletionRequestResponse:
    request = await service.complete_area_request(write, request_id)
    return DeletionRequestResponse.model_validate(request)

from typing import Annotated, Literal
from uuid import UUID

import anyio
from fastapi import APIRouter, Depends, Form
from fastapi.responses import FileResponse

from kerbline.areas.context import AreaContext, begin_area_write
from kerbline.areas.dependencies import AgentWrite, MemberContext, RequestIdempotency, require_role
from kerbline.core.errors import (
    InvalidStatusError,
    NotFoundError,
    StorageFullError,
    describe_errors,
)
from kerbline.core.resources import AppResources
from kerbline.media import service
from kerbline.media.schemas import MediaRemoval, SavedMediaResponse, UploadRequest
from kerbline.media.storage import get_file_path, get_thumbnail_path, store_file
from kerbline.reports.schemas import ReportResponse
from kerbline.reports.visibility import get_report, serialize_report
from kerbline.users.models import Role

router = APIRouter(prefix="/media", tags=["media"])

UploaderContext = Annotated[AreaContext, Depends(require_role(Role.AGENT, Role.OPERATOR))]


@router.post("", status_code=201, responses=describe_errors(InvalidStatusError, StorageFullError))
async def upload_media(
    body: Annotated[UploadRequest, Form(media_type="multipart/form-data")],
    context: UploaderContext,
    idempotency: RequestIdempotency,
    resources: AppResources,
) -> SavedMediaResponse:
    report = await service.get_upload_report(context, body)
    if media := await service.find_previous_upload(context, body):
        return service.serialize_saved_media(report, media)

    # Closing returns the connection to the pool and discards the rows read without the lock.
    await context.session.close()
    stored_file = await store_file(resources.settings, body.kind, body.file.file)

    write = await begin_area_write(context)
    report = await service.get_upload_report(write, body)
    return await idempotency.run_once(
        SavedMediaResponse, lambda: service.save_upload(write, report, body, stored_file)
    )


@router.get(
    "/{media_id}",
    response_class=FileResponse,
    responses={200: {"content": {"image/*": {}, "video/*": {}}}},
)
async def read_media(
    media_id: UUID,
    context: MemberContext,
    resources: AppResources,
    variant: Literal["full", "thumbnail"] = "full",
) -> FileResponse:
    """Return the file, or the part that a `Range` header selects. A video has no thumbnail."""
    media = await service.get_media(context, media_id)
    get_path = get_thumbnail_path if variant == "thumbnail" else get_file_path
    path = get_path(resources.settings, media.file_id)
    if not await anyio.Path(path).is_file():
        raise NotFoundError(f"media {media_id} has no file for variant {variant}")
    return FileResponse(path, media_type=media.content_type)


@router.delete("/{media_id}", responses=describe_errors(InvalidStatusError))
async def delete_media(
    media_id: UUID, write: AgentWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    removal = await idempotency.run_once(
        MediaRemoval, lambda: service.remove_media(write, media_id)
    )
    return serialize_report(write, await get_report(write, removal.report_id))

from uuid import UUID, uuid4

from sqlalchemy import select

from kerbline.areas.context import ActorRole, AreaContext, AreaWrite
from kerbline.core.errors import ForbiddenError, IdInUseError, InvalidFieldError, NotFoundError
from kerbline.history.models import EventType
from kerbline.media.models import Media, MediaKind, MediaPurpose
from kerbline.media.schemas import MediaRemoval, MediaResponse, SavedMediaResponse, UploadRequest
from kerbline.media.storage import StoredFile
from kerbline.reports.changes import check_status, record_change, stamp_report
from kerbline.reports.models import (
    EDITABLE_STATUSES,
    OPEN_STATUSES,
    UNAPPROVED_STATUSES,
    Report,
    ReportStatus,
)
from kerbline.reports.visibility import build_visibility_filter, get_report, get_stop_report

UPLOAD_PURPOSES_BY_ROLE = {
    ActorRole.AGENT: (MediaPurpose.INSPECTION, MediaPurpose.NOTICE, MediaPurpose.REINSPECTION),
    ActorRole.OPERATOR: (MediaPurpose.COLLECTION,),
}
UPLOAD_STATUSES_BY_PURPOSE = {
    MediaPurpose.INSPECTION: EDITABLE_STATUSES,
    MediaPurpose.NOTICE: UNAPPROVED_STATUSES,
    MediaPurpose.REINSPECTION: OPEN_STATUSES,
    # The photo of a late collection can arrive in any status.
    MediaPurpose.COLLECTION: tuple(ReportStatus),
}


def is_inspection_capture(media: Media) -> bool:
    """Other media belongs to a drawing, notice, recheck, collection or citizen's report."""
    return media.purpose == MediaPurpose.INSPECTION and media.kind != MediaKind.DRAWING


def add_media(
    write: AreaWrite,
    report: Report,
    stored_file: StoredFile,
    purpose: MediaPurpose,
    media_id: UUID | None = None,
) -> Media:
    """Attach a file from `store_file` to `report`. The caller has checked role and status."""
    media = Media(
        id=media_id or uuid4(),
        report_id=report.id,
        kind=stored_file.kind,
        purpose=purpose,
        file_id=stored_file.file_id,
        content_type=stored_file.content_type,
        sha256=stored_file.sha256,
        uploaded_by=write.actor_id,
        created_at=write.now,
    )
    report.media.append(media)
    if is_inspection_capture(media):
        details = {"mediaId": media.id, "kind": media.kind}
        record_change(write, report, EventType.MEDIA_ADDED, details=details)
    else:
        stamp_report(write, report)
    return media


def check_attachment(
    report: Report, field: str, media_id: UUID | None, kind: MediaKind, purpose: MediaPurpose
) -> None:
    """Check that `media_id`, the request's `field`, is None or an upload of `report`."""
    if media_id and not any(
        (media.id, media.kind, media.purpose) == (media_id, kind, purpose) for media in report.media
    ):
        raise InvalidFieldError(
            field, "not_found", f"{field} {media_id} is not a {purpose} {kind} of the report"
        )


async def get_upload_report(context: AreaContext, request: UploadRequest) -> Report:
    if request.purpose not in UPLOAD_PURPOSES_BY_ROLE[context.actor_role]:
        raise ForbiddenError(f"role {context.actor_role} cannot upload purpose {request.purpose}")
    if request.purpose != MediaPurpose.INSPECTION and request.kind != MediaKind.PHOTO:
        raise InvalidFieldError(
            "kind", "photo_required", f"kind must be photo when purpose is {request.purpose}"
        )
    if request.purpose == MediaPurpose.COLLECTION:
        return await get_stop_report(context, request.report_id)
    return await get_report(context, request.report_id)


async def find_previous_upload(context: AreaContext, request: UploadRequest) -> Media | None:
    media = await context.session.get(Media, request.id) if request.id else None
    expected = (request.report_id, request.kind, request.purpose)
    if media and (media.report_id, media.kind, media.purpose) != expected:
        raise IdInUseError(media.id)
    return media


def serialize_saved_media(report: Report, media: Media) -> SavedMediaResponse:
    response = MediaResponse.model_validate(media)
    return SavedMediaResponse(**dict(response), report_version=report.version)


async def save_upload(
    write: AreaWrite, report: Report, request: UploadRequest, stored_file: StoredFile
) -> SavedMediaResponse:
    media = await find_previous_upload(write, request)
    if media is None:
        check_status(report, UPLOAD_STATUSES_BY_PURPOSE[request.purpose])
        media = add_media(write, report, stored_file, request.purpose, request.id)
    return serialize_saved_media(report, media)


async def get_media(context: AreaContext, media_id: UUID) -> Media:
    query = select(Media).join(Report).where(Media.id == media_id, build_visibility_filter(context))
    if context.actor_role == ActorRole.OPERATOR:
        query = query.where(Media.purpose != MediaPurpose.CITIZEN)
    media = await context.session.scalar(query)
    if media is None:
        raise NotFoundError(f"media {media_id} is not visible to the caller")
    return media


async def remove_media(write: AreaWrite, media_id: UUID) -> MediaRemoval:
    media = await get_media(write, media_id)
    if not is_inspection_capture(media):
        raise ForbiddenError(f"media {media_id} is not an inspection photo or video")
    report = await get_report(write, media.report_id)
    check_status(report, EDITABLE_STATUSES)
    report.media.remove(media)
    details = {"mediaId": media.id, "kind": media.kind}
    record_change(write, report, EventType.MEDIA_REMOVED, details=details)
    return MediaRemoval(report_id=report.id)

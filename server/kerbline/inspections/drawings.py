from uuid import uuid4

from kerbline.areas.context import AreaWrite
from kerbline.core.errors import VersionConflictError
from kerbline.history.models import EventType
from kerbline.history.service import compute_diff
from kerbline.inspections.models import DamageDrawing
from kerbline.inspections.schemas import (
    DrawingFields,
    DrawingRequest,
    DrawingResponse,
    SavedDrawingResponse,
)
from kerbline.media.models import MediaKind, MediaPurpose
from kerbline.media.service import check_attachment
from kerbline.reports.changes import check_status, record_change
from kerbline.reports.models import EDITABLE_STATUSES, Report


async def replace_drawing(
    write: AreaWrite, report: Report, drawing: DamageDrawing, request: DrawingRequest
) -> None:
    previous_image_id = drawing.image_id
    drawing.vehicle_type = request.vehicle_type
    drawing.strokes = [stroke.model_dump(mode="json") for stroke in request.strokes]
    drawing.image_id = request.image_id
    drawing.updated_at = write.now
    drawing.version += 1
    report.drawing = drawing
    details = {"imageId": request.image_id, "strokeCount": len(request.strokes)}
    record_change(write, report, EventType.DRAWING_SAVED, details=details)
    if previous_image_id != request.image_id:
        # The foreign key must point to the new image before the previous one is deleted.
        await write.session.flush()
        report.media = [media for media in report.media if media.id != previous_image_id]


async def save_drawing(
    write: AreaWrite, report: Report, request: DrawingRequest
) -> SavedDrawingResponse:
    check_status(report, EDITABLE_STATUSES)
    previous = DrawingResponse.model_validate(report.drawing) if report.drawing else None
    drawing = report.drawing or DamageDrawing(id=uuid4(), report_id=report.id, version=0)
    if request.version != drawing.version:
        raise VersionConflictError(request.version, previous)
    check_attachment(
        report, "imageId", request.image_id, MediaKind.DRAWING, MediaPurpose.INSPECTION
    )

    if compute_diff(previous, DrawingFields(**dict(request))):
        await replace_drawing(write, report, drawing, request)
    response = DrawingResponse.model_validate(drawing)
    return SavedDrawingResponse(**dict(response), report_version=report.version)

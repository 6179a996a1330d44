"""The notice placed on a vehicle, and the recheck that finds the vehicle still there.

Both can be queued offline. A time ahead of the server's clock is clamped, and an entry that
arrives after a more recent one is added to the history only.
"""

from datetime import timedelta

from kerbline.areas.context import AreaWrite
from kerbline.areas.service import get_area
from kerbline.history.models import EventType
from kerbline.inspections.schemas import NoticeRequest, ReinspectionRequest
from kerbline.media.models import MediaKind, MediaPurpose
from kerbline.media.service import check_attachment
from kerbline.reports.changes import check_status, record_change
from kerbline.reports.models import OPEN_STATUSES, UNAPPROVED_STATUSES, Report
from kerbline.reports.values import Notice, Reinspection


async def record_notice(write: AreaWrite, report: Report, request: NoticeRequest) -> None:
    check_status(report, UNAPPROVED_STATUSES)
    check_attachment(report, "photoId", request.photo_id, MediaKind.PHOTO, MediaPurpose.NOTICE)
    area = await get_area(write)
    placed_at = min(request.placed_at, write.now)
    notice = Notice(
        placed_at=placed_at,
        expires_at=placed_at + timedelta(days=area.notice_period_days),
        photo_id=request.photo_id,
    )
    if report.notice is None or report.notice.placed_at <= placed_at:
        report.notice = notice
    if report.reinspection and report.reinspection.observed_at < placed_at:
        report.reinspection = None
    record_change(write, report, EventType.NOTICE_PLACED, details=notice.model_dump())


def record_reinspection(write: AreaWrite, report: Report, request: ReinspectionRequest) -> None:
    check_status(report, OPEN_STATUSES)
    check_attachment(
        report, "photoId", request.photo_id, MediaKind.PHOTO, MediaPurpose.REINSPECTION
    )
    observed_at = min(request.observed_at, write.now)
    reinspection = Reinspection(observed_at=observed_at, photo_id=request.photo_id)
    if report.reinspection is None or report.reinspection.observed_at <= observed_at:
        report.reinspection = reinspection
    record_change(write, report, EventType.REINSPECTED, details=reinspection.model_dump())

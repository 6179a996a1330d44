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


def set_notice(report: Report, notice: Notice) -> None:
    report.notice = notice
    if report.reinspection and report.reinspection.observed_at < notice.placed_at:
        report.reinspection = None


def is_latest_visit(report: Report, reinspection: Reinspection) -> bool:
    if report.notice and reinspection.observed_at < report.notice.placed_at:
        return False
    previous = report.reinspection
    return previous is None or previous.observed_at <= reinspection.observed_at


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
        set_notice(report, notice)
    record_change(write, report, EventType.NOTICE_PLACED, details=notice.model_dump())


def record_reinspection(write: AreaWrite, report: Report, request: ReinspectionRequest) -> None:
    check_status(report, OPEN_STATUSES)
    check_attachment(
        report, "photoId", request.photo_id, MediaKind.PHOTO, MediaPurpose.REINSPECTION
    )
    observed_at = min(request.observed_at, write.now)
    reinspection = Reinspection(observed_at=observed_at, photo_id=request.photo_id)
    if is_latest_visit(report, reinspection):
        report.reinspection = reinspection
    record_change(write, report, EventType.REINSPECTED, details=reinspection.model_dump())


def copy_notice_and_reinspection(write: AreaWrite, duplicate: Report, main_report: Report) -> None:
    """Both notices were placed on one vehicle, so the one that expires later applies."""
    source = {"referenceNumber": duplicate.reference_number}
    notice, main_notice = duplicate.notice, main_report.notice
    if notice and (main_notice is None or main_notice.expires_at < notice.expires_at):
        set_notice(main_report, notice)
        details = notice.model_dump() | source
        record_change(write, main_report, EventType.NOTICE_PLACED, details=details)
    if duplicate.reinspection and is_latest_visit(main_report, duplicate.reinspection):
        main_report.reinspection = duplicate.reinspection
        details = duplicate.reinspection.model_dump() | source
        record_change(write, main_report, EventType.REINSPECTED, details=details)

"""Closing a report in favour of another report of the same vehicle."""

from uuid import UUID

from sqlalchemy import select

from kerbline.areas.context import AreaWrite
from kerbline.core.errors import InvalidFieldError
from kerbline.history.models import EventType
from kerbline.inspections.notices import copy_notice_and_reinspection
from kerbline.reports.changes import check_status, record_change
from kerbline.reports.models import OPEN_STATUSES, Report
from kerbline.reports.schemas import CloseRequest
from kerbline.reports.service import close_report
from kerbline.reports.values import CloseReason
from kerbline.reports.visibility import get_report


async def close_as_duplicate(write: AreaWrite, report: Report, main_report_id: UUID) -> None:
    if main_report_id == report.id:
        raise InvalidFieldError("duplicateOfId", "same_report", "duplicateOfId is the report's id")
    main_report = await get_report(write, main_report_id)
    check_status(main_report, OPEN_STATUSES)

    close_report(write, report, CloseRequest(reason_code=CloseReason.DUPLICATE), main_report)
    details = {"duplicateId": report.id, "referenceNumber": report.reference_number}
    record_change(write, main_report, EventType.DUPLICATE_LINKED, details=details)
    copy_notice_and_reinspection(write, report, main_report)

    details = {"duplicateOfId": main_report.id, "referenceNumber": main_report.reference_number}
    for linked_report in await write.session.scalars(
        select(Report).where(Report.duplicate_of_id == report.id)
    ):
        linked_report.duplicate_of_id = main_report.id
        record_change(write, linked_report, EventType.DUPLICATE_LINKED, details=details)

"""Holds block approval and scheduling. They are in this package because one can remove a stop."""

from kerbline.areas.context import AreaWrite
from kerbline.history.models import EventType
from kerbline.inspections.evidence import save_sheet
from kerbline.inspections.schemas import SavedSheetResponse, SheetRequest
from kerbline.operations import stops
from kerbline.operations.models import StopState
from kerbline.reports.changes import check_not_held, check_status, record_change
from kerbline.reports.identifiers import compute_plate_key
from kerbline.reports.models import OPEN_STATUSES, Report
from kerbline.reports.related_reports import list_open_reports_with_same_plate
from kerbline.reports.schemas import HoldRequest
from kerbline.reports.service import check_reason_note
from kerbline.reports.values import Hold


async def place_hold(write: AreaWrite, report: Report, request: HoldRequest) -> None:
    check_status(report, OPEN_STATUSES)
    check_not_held(report)
    check_reason_note(request.reason_code, request.note)
    await apply_hold(write, report, request)
    await extend_hold(write, report, request)


async def extend_hold(write: AreaWrite, report: Report, request: HoldRequest) -> None:
    """Hold the vehicle's other open reports, through which it could be towed too."""
    for other_report in await list_open_reports_with_same_plate(write, [report]):
        if other_report.hold is None:
            await apply_hold(write, other_report, request)


async def save_sheet_and_extend_hold(
    write: AreaWrite, report: Report, request: SheetRequest
) -> SavedSheetResponse:
    """A report can be held before its plate is known."""
    previous_plate_key = report.sheet.plate_key if report.sheet else None
    response = await save_sheet(write, report, request)
    if report.hold and compute_plate_key(response.plate) != previous_plate_key:
        await extend_hold(write, report, HoldRequest.model_validate(report.hold))
    return response


async def apply_hold(write: AreaWrite, report: Report, request: HoldRequest) -> None:
    report.hold = Hold(reason_code=request.reason_code, note=request.note, at=write.now)
    record_change(write, report, EventType.HOLD_PLACED, details=request.model_dump())
    if operation := await stops.find_scheduling_operation(write, report):
        stops.unschedule_report(write, operation, report, StopState.HELD)
        stops.end_operation_if_finished(write, operation)


def release_hold(write: AreaWrite, report: Report) -> None:
    if report.hold:
        details = {"reasonCode": report.hold.reason_code}
        record_change(write, report, EventType.HOLD_RELEASED, details=details)
        report.hold = None

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert

from kerbline.areas.addresses import find_nearest_address
from kerbline.areas.context import AreaWrite
from kerbline.areas.service import check_inside_area, get_area
from kerbline.core.errors import InvalidFieldError, VersionConflictError
from kerbline.history.models import EventType
from kerbline.history.service import add_event, compute_diff
from kerbline.reports.changes import change_status, check_not_held, check_status, record_change
from kerbline.reports.models import (
    EDITABLE_STATUSES,
    ReferenceCounter,
    Report,
    ReportSource,
    ReportStatus,
)
from kerbline.reports.schemas import CloseRequest, ReportPosition, ReportUpdateRequest
from kerbline.reports.values import CloseReason, Closure
from kerbline.reports.visibility import serialize_report


async def allocate_reference_number(write: AreaWrite) -> str:
    area = await get_area(write)
    year = write.now.astimezone(ZoneInfo(area.timezone)).year
    number = await write.session.scalar(
        insert(ReferenceCounter)
        .values(area_id=write.area_id, year=year, last_number=1)
        .on_conflict_do_update(
            index_elements=["area_id", "year"],
            set_={"last_number": ReferenceCounter.last_number + 1},
        )
        .returning(ReferenceCounter.last_number)
    )
    return f"{year}-{number:04d}"


def format_coordinates(position: ReportPosition) -> str:
    return f"{position.lat:.5f}, {position.lng:.5f}"


async def add_report(
    write: AreaWrite,
    position: ReportPosition,
    *,
    address: str,
    source: ReportSource,
    external_id: str | None = None,
    citizen_description: str | None = None,
    created_at: datetime | None = None,
) -> Report:
    """Insert a report and its first history event. The caller has checked the position."""
    report = Report(
        area_id=write.area_id,
        reference_number=await allocate_reference_number(write),
        source=source,
        external_id=external_id,
        lat=position.lat,
        lng=position.lng,
        address=address,
        citizen_description=citizen_description,
        status=ReportStatus.NEW,
        created_at=created_at or write.now,
        updated_at=write.now,
        version=1,
        change_number=write.change_number,
        sheet=None,
        drawing=None,
        offences=[],
        media=[],
    )
    write.session.add(report)
    await write.session.flush()
    diff = {"status": {"from": None, "to": report.status}}
    add_event(write, report.id, EventType.REPORT_CREATED, diff, {"source": source})
    return report


async def create_field_report(write: AreaWrite, position: ReportPosition) -> Report:
    await check_inside_area(write, position.lat, position.lng)
    address = (
        await find_nearest_address(write, position.lat, position.lng)
        or position.address
        or format_coordinates(position)
    )
    return await add_report(write, position, address=address, source=ReportSource.FIELD)


async def correct_position(write: AreaWrite, report: Report, request: ReportUpdateRequest) -> None:
    check_status(report, EDITABLE_STATUSES)
    if request.version != report.version:
        raise VersionConflictError(request.version, serialize_report(write, report))
    await check_inside_area(write, request.lat, request.lng)
    previous = ReportPosition.model_validate(report)
    report.lat = request.lat
    report.lng = request.lng
    # A typed address is the correction, so it takes precedence over the address file here.
    report.address = (
        request.address
        or await find_nearest_address(write, request.lat, request.lng)
        or format_coordinates(request)
    )
    if diff := compute_diff(previous, ReportPosition.model_validate(report)):
        record_change(write, report, EventType.POSITION_CORRECTED, diff=diff)


def check_reason_note(reason_code: str, note: str) -> None:
    if reason_code == "other" and not note:
        raise InvalidFieldError("note", "required", "note is required when reasonCode is other")


def close_report(
    write: AreaWrite, report: Report, request: CloseRequest, main_report: Report | None = None
) -> None:
    """Close `report` and end its hold. `main_report` is the report that it duplicates."""
    check_reason_note(request.reason_code, request.note)
    # Ending the hold would leave the vehicle free to be collected under its other report.
    if request.reason_code == CloseReason.DUPLICATE and not (main_report and main_report.hold):
        check_not_held(report)
    details = request.model_dump()
    if main_report:
        details |= {
            "duplicateOfId": main_report.id,
            "referenceNumber": main_report.reference_number,
        }
    if report.hold:
        details["holdReasonCode"] = report.hold.reason_code
    change_status(write, report, EventType.CLOSED, details=details)
    report.closure = Closure(reason_code=request.reason_code, note=request.note, at=write.now)
    report.duplicate_of_id = main_report.id if main_report else None
    report.hold = None

"""Writes to the vehicle sheet and the offences."""

from uuid import UUID

from kerbline.areas.context import AreaWrite
from kerbline.core.errors import IdInUseError, NotFoundError, VersionConflictError
from kerbline.core.schemas import Schema
from kerbline.history.models import EventType
from kerbline.history.service import compute_diff
from kerbline.inspections.models import Offence, VehicleSheet
from kerbline.inspections.schemas import (
    OffenceCreateRequest,
    OffenceFields,
    OffenceResponse,
    OffenceUpdateRequest,
    SavedOffenceResponse,
    SavedSheetResponse,
    SheetFields,
    SheetRequest,
)
from kerbline.reports.changes import change_status, check_status, record_change
from kerbline.reports.models import EDITABLE_STATUSES, Report, ReportStatus
from kerbline.reports.visibility import serialize_sheet


def copy_fields(request: Schema, fields_type: type[Schema], record: object) -> None:
    for name in fields_type.model_fields:
        setattr(record, name, getattr(request, name))


def mark_inspected_if_ready(write: AreaWrite, report: Report) -> None:
    if report.status == ReportStatus.NEW and report.sheet and report.offences:
        change_status(write, report, EventType.INSPECTED)
        report.inspected_at = write.now


async def save_sheet(write: AreaWrite, report: Report, request: SheetRequest) -> SavedSheetResponse:
    check_status(report, EDITABLE_STATUSES)
    sheet = report.sheet or VehicleSheet(report_id=report.id, version=0)
    if request.version != sheet.version:
        current = serialize_sheet(report, sheet) if report.sheet else None
        raise VersionConflictError(request.version, current)

    previous = SheetFields.model_validate(sheet) if report.sheet else None
    copy_fields(request, SheetFields, sheet)
    if diff := compute_diff(previous, SheetFields.model_validate(sheet)):
        sheet.updated_by = write.actor_id
        sheet.updated_at = write.now
        sheet.version += 1
        report.sheet = sheet
        record_change(write, report, EventType.SHEET_SAVED, diff=diff)
        mark_inspected_if_ready(write, report)

    response = serialize_sheet(report, sheet)
    return SavedSheetResponse(**dict(response), report_version=report.version)


def serialize_saved_offence(report: Report, offence: Offence) -> SavedOffenceResponse:
    response = OffenceResponse.model_validate(offence)
    return SavedOffenceResponse(**dict(response), report_version=report.version)


async def add_offence(
    write: AreaWrite, report: Report, request: OffenceCreateRequest
) -> SavedOffenceResponse:
    check_status(report, EDITABLE_STATUSES)
    if existing := await write.session.get(Offence, request.id):
        if existing.report_id != report.id:
            raise IdInUseError(request.id)
        raise VersionConflictError(0, OffenceResponse.model_validate(existing))

    offence = Offence(
        id=request.id,
        report_id=report.id,
        agent_id=write.actor_id,
        created_at=write.now,
        updated_at=write.now,
        version=1,
    )
    copy_fields(request, OffenceFields, offence)
    report.offences.append(offence)
    diff = compute_diff(None, OffenceFields.model_validate(offence))
    record_change(
        write, report, EventType.OFFENCE_ADDED, diff=diff, details={"offenceId": offence.id}
    )
    mark_inspected_if_ready(write, report)
    return serialize_saved_offence(report, offence)


async def update_offence(
    write: AreaWrite, report: Report, offence_id: UUID, request: OffenceUpdateRequest
) -> SavedOffenceResponse:
    offence = next((offence for offence in report.offences if offence.id == offence_id), None)
    if offence is None:
        raise NotFoundError(f"report {report.id} has no offence {offence_id}")
    check_status(report, EDITABLE_STATUSES)
    if request.version != offence.version:
        raise VersionConflictError(request.version, OffenceResponse.model_validate(offence))

    previous = OffenceFields.model_validate(offence)
    copy_fields(request, OffenceFields, offence)
    if diff := compute_diff(previous, OffenceFields.model_validate(offence)):
        offence.updated_at = write.now
        offence.version += 1
        record_change(
            write, report, EventType.OFFENCE_UPDATED, diff=diff, details={"offenceId": offence.id}
        )
    return serialize_saved_offence(report, offence)

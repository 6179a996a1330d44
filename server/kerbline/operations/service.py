"""Planning, starting and cancelling removal operations."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kerbline.areas.context import AreaContext, AreaWrite
from kerbline.core.errors import (
    IdInUseError,
    InvalidFieldError,
    InvalidStatusError,
    NotFoundError,
    VersionConflictError,
)
from kerbline.operations import stops
from kerbline.operations.models import Operation, OperationStatus, StopState
from kerbline.operations.schemas import (
    OperationCreateRequest,
    OperationResponse,
    OperationUpdateRequest,
)
from kerbline.reports.models import Report
from kerbline.reports.related_reports import check_plates_not_held
from kerbline.reports.visibility import build_retention_filter, build_visibility_filter

PLAN_FIELDS = ("date", "window_start", "window_end", "truck_label", "crew_note")


async def get_operation(context: AreaContext, operation_id: UUID) -> Operation:
    operation = await context.session.get(Operation, operation_id)
    if operation is None or operation.area_id != context.area_id:
        raise NotFoundError(f"operation {operation_id} is not visible to the caller")
    return operation


async def list_operations(context: AreaContext) -> Sequence[Operation]:
    operations = await context.session.scalars(
        select(Operation)
        .where(Operation.area_id == context.area_id, build_retention_filter(Operation))
        .order_by(Operation.date, Operation.window_start, Operation.id)
    )
    return operations.all()


async def get_reports(context: AreaContext, report_ids: Sequence[UUID]) -> list[Report]:
    reports = await context.session.scalars(
        select(Report).where(Report.id.in_(report_ids), build_visibility_filter(context))
    )
    reports_by_id = {report.id: report for report in reports}
    for report_id in report_ids:
        if report_id not in reports_by_id:
            raise NotFoundError(f"report {report_id} is not visible to the caller")
    return [reports_by_id[report_id] for report_id in report_ids]


def check_operation_status(
    operation: Operation, expected_statuses: tuple[OperationStatus, ...]
) -> None:
    if operation.status not in expected_statuses:
        raise InvalidStatusError(
            f"operation {operation.id} has status {operation.status}; "
            f"expected {' or '.join(expected_statuses)}"
        )


def check_window(operation: Operation) -> None:
    if operation.window_start == operation.window_end:
        raise InvalidFieldError("windowEnd", "empty_window", "windowEnd equals windowStart")


async def replace_stops(write: AreaWrite, operation: Operation, report_ids: list[UUID]) -> None:
    current_ids = operation.report_ids
    added_ids = [report_id for report_id in report_ids if report_id not in current_ids]
    removed_ids = [report_id for report_id in current_ids if report_id not in report_ids]
    if not set(removed_ids).issubset(stops.list_pending_report_ids(operation)):
        raise InvalidFieldError(
            "reportIds", "has_outcome", "reportIds omits a stop that has an outcome"
        )

    reports = await get_reports(write, added_ids + removed_ids)
    await check_plates_not_held(write, [report for report in reports if report.id in added_ids])
    for report in reports:
        if report.id in added_ids:
            stops.schedule_report(write, operation, report)
        else:
            stops.unschedule_report(write, operation, report, StopState.REMOVED)

    indexes_by_id = {report_id: index for index, report_id in enumerate(report_ids)}
    operation.stops.sort(key=lambda stop: indexes_by_id.get(stop.report_id, len(report_ids)))
    for index, stop in enumerate(operation.stops):
        stop.index = index
    stops.stamp_operation(write, operation)
    stops.end_operation_if_finished(write, operation)


async def create_operation(write: AreaWrite, request: OperationCreateRequest) -> Operation:
    if existing := await write.session.get(Operation, request.id):
        if existing.area_id != write.area_id:
            raise IdInUseError(request.id)
        raise VersionConflictError(0, OperationResponse.model_validate(existing))

    operation = Operation(
        id=request.id,
        area_id=write.area_id,
        operator_id=write.actor_id,
        status=OperationStatus.PLANNED,
        updated_at=write.now,
        version=1,
        change_number=write.change_number,
        stops=[],
        **{name: getattr(request, name) for name in PLAN_FIELDS},
    )
    check_window(operation)
    await replace_stops(write, operation, request.report_ids)
    write.session.add(operation)
    return operation


async def cancel_operation(write: AreaWrite, operation: Operation) -> None:
    for report in await get_reports(write, stops.list_pending_report_ids(operation)):
        stops.unschedule_report(write, operation, report, StopState.CANCELLED)
    stops.end_operation(write, operation, OperationStatus.CANCELLED)


async def update_operation(
    write: AreaWrite, operation: Operation, request: OperationUpdateRequest
) -> None:
    check_operation_status(operation, stops.OPEN_OPERATION_STATUSES)
    if request.version != operation.version:
        raise VersionConflictError(request.version, OperationResponse.model_validate(operation))
    if request.status == "cancelled":
        await cancel_operation(write, operation)
        return

    for name in PLAN_FIELDS:
        value = getattr(request, name)
        if value is not None and value != getattr(operation, name):
            setattr(operation, name, value)
            stops.stamp_operation(write, operation)
    check_window(operation)
    if request.report_ids and request.report_ids != operation.report_ids:
        await replace_stops(write, operation, request.report_ids)


def start_operation(write: AreaWrite, operation: Operation) -> None:
    """Any other status is not an error: outcomes that were queued behind the start must follow."""
    if operation.status == OperationStatus.PLANNED:
        operation.status = OperationStatus.IN_PROGRESS
        operation.started_at = write.now
        stops.stamp_operation(write, operation)

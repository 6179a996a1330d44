"""The only functions that stamp an operation, change a stop's state or end an operation."""

from uuid import UUID

from sqlalchemy import select

from kerbline.areas.context import AreaWrite
from kerbline.history.models import EventType
from kerbline.operations.models import Operation, OperationStatus, OperationStop, StopState
from kerbline.reports.changes import change_status, check_not_held
from kerbline.reports.models import Report

OPEN_OPERATION_STATUSES = (OperationStatus.PLANNED, OperationStatus.IN_PROGRESS)


def stamp_operation(write: AreaWrite, operation: Operation) -> None:
    """Give `operation` a new version, once per write, and include it in the next delta."""
    if operation.change_number != write.change_number:
        operation.change_number = write.change_number
        operation.version += 1
        operation.updated_at = write.now


def find_stop(operation: Operation, report_id: UUID) -> OperationStop | None:
    return next((stop for stop in operation.stops if stop.report_id == report_id), None)


def list_pending_report_ids(operation: Operation) -> list[UUID]:
    return [stop.report_id for stop in operation.stops if stop.state == StopState.PENDING]


async def find_scheduling_operation(write: AreaWrite, report: Report) -> Operation | None:
    return await write.session.scalar(
        select(Operation)
        .join(OperationStop)
        .where(OperationStop.report_id == report.id, OperationStop.state == StopState.PENDING)
    )


def set_stop_state(
    write: AreaWrite, operation: Operation, report_id: UUID, state: StopState
) -> None:
    stop = find_stop(operation, report_id)
    if stop is None:
        stop = OperationStop(report_id=report_id, index=len(operation.stops))
        operation.stops.append(stop)
    stop.state = state
    stop.updated_at = write.now
    stamp_operation(write, operation)


def schedule_report(write: AreaWrite, operation: Operation, report: Report) -> None:
    check_not_held(report)
    details = {"operationId": operation.id, "date": operation.date}
    change_status(write, report, EventType.SCHEDULED, details=details)
    set_stop_state(write, operation, report.id, StopState.PENDING)


def unschedule_report(
    write: AreaWrite, operation: Operation, report: Report, state: StopState
) -> None:
    details = {"operationId": operation.id, "stopState": state}
    change_status(write, report, EventType.UNSCHEDULED, details=details)
    set_stop_state(write, operation, report.id, state)


def end_operation(write: AreaWrite, operation: Operation, status: OperationStatus) -> None:
    operation.status = status
    operation.ended_at = write.now
    stamp_operation(write, operation)


def end_operation_if_finished(write: AreaWrite, operation: Operation) -> None:
    """Without a pending stop, an operation is done; without any stop, it is cancelled."""
    if operation.status in OPEN_OPERATION_STATUSES and not list_pending_report_ids(operation):
        status = OperationStatus.DONE if operation.report_ids else OperationStatus.CANCELLED
        end_operation(write, operation, status)

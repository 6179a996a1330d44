"""What a crew records at a stop. An outcome may have been queued offline for hours."""

from datetime import datetime
from typing import Any

from kerbline.areas.context import AreaWrite
from kerbline.core.errors import InvalidFieldError, InvalidStatusError, NotFoundError
from kerbline.history.models import EventType
from kerbline.media.models import MediaKind, MediaPurpose
from kerbline.media.service import check_attachment
from kerbline.operations import stops
from kerbline.operations.models import Operation, OperationStatus, OperationStop, StopState
from kerbline.operations.schemas import OutcomeRequest
from kerbline.operations.service import check_operation_status, get_operation
from kerbline.reports.changes import change_status
from kerbline.reports.models import Report, ReportStatus
from kerbline.reports.service import check_reason_note
from kerbline.reports.values import Collection, CollectionFailure


def get_occurred_at(write: AreaWrite, request: OutcomeRequest) -> datetime:
    """A phone's clock can be ahead of the server's, which is no reason to refuse the outcome."""
    return min(request.occurred_at or write.now, write.now)


def build_details(write: AreaWrite, request: OutcomeRequest) -> dict[str, Any]:
    return {
        "operationId": request.operation_id,
        "occurredAt": get_occurred_at(write, request),
        "photoId": request.photo_id,
        "note": request.note or "",
    }


def mark_collected(
    write: AreaWrite, report: Report, request: OutcomeRequest, late_details: dict[str, Any]
) -> None:
    """`late_details` is empty unless the collection is late."""
    destination = request.destination or ""
    details = build_details(write, request) | {"destination": destination} | late_details
    event_type = EventType.COLLECTED_LATE if late_details else EventType.COLLECTED
    change_status(write, report, event_type, details=details)
    report.collection = Collection(
        occurred_at=get_occurred_at(write, request),
        destination=destination,
        photo_id=request.photo_id,
        is_late=bool(late_details),
    )
    report.collection_failure = None


def mark_not_found(write: AreaWrite, report: Report, request: OutcomeRequest) -> None:
    change_status(write, report, EventType.NOT_FOUND, details=build_details(write, request))
    report.collection_failure = None


def mark_collection_failed(write: AreaWrite, report: Report, request: OutcomeRequest) -> None:
    if request.reason_code is None:
        raise InvalidFieldError(
            "reasonCode", "required", "reasonCode is required when outcome is collection_failed"
        )
    note = request.note or ""
    check_reason_note(request.reason_code, note)
    details = build_details(write, request) | {"reasonCode": request.reason_code}
    change_status(write, report, EventType.COLLECTION_FAILED, details=details)
    report.collection_failure = CollectionFailure(
        reason_code=request.reason_code, note=note, at=get_occurred_at(write, request)
    )


def apply_outcome(
    write: AreaWrite, operation: Operation, report: Report, request: OutcomeRequest
) -> None:
    check_operation_status(operation, (OperationStatus.IN_PROGRESS,))
    match request.outcome:
        case "collected":
            mark_collected(write, report, request, late_details={})
        case "not_found":
            mark_not_found(write, report, request)
        case "collection_failed":
            mark_collection_failed(write, report, request)


async def apply_late_collection(
    write: AreaWrite, stop: OperationStop, report: Report, request: OutcomeRequest
) -> None:
    """The vehicle has left the street, whatever was decided meanwhile.

    A hold stays in place, because an approver has to follow it up.
    """
    if other_operation := await stops.find_scheduling_operation(write, report):
        stops.set_stop_state(write, other_operation, report.id, StopState.REMOVED)
        stops.end_operation_if_finished(write, other_operation)
    late_details: dict[str, Any] = {"stopState": stop.state}
    if report.hold:
        late_details["holdReasonCode"] = report.hold.reason_code
    mark_collected(write, report, request, late_details)
    report.closure = None
    report.duplicate_of_id = None


async def record_outcome(write: AreaWrite, report: Report, request: OutcomeRequest) -> None:
    operation = await get_operation(write, request.operation_id)
    stop = stops.find_stop(operation, report.id)
    if stop is None:
        raise NotFoundError(f"report {report.id} was never a stop of operation {operation.id}")
    check_attachment(report, "photoId", request.photo_id, MediaKind.PHOTO, MediaPurpose.COLLECTION)

    state = StopState(request.outcome)
    is_collection = state == StopState.COLLECTED
    # A second phone has recorded the same outcome; the first record stands.
    if stop.state == state or (is_collection and report.status == ReportStatus.COLLECTED):
        return

    if stop.state == StopState.PENDING:
        apply_outcome(write, operation, report, request)
    elif is_collection:
        await apply_late_collection(write, stop, report, request)
    else:
        raise InvalidStatusError(
            f"stop of report {report.reference_number} has state {stop.state}; expected pending"
        )
    stops.set_stop_state(write, operation, report.id, state)
    stops.end_operation_if_finished(write, operation)

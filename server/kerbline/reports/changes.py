"""The only functions that stamp a report or change its status."""

from dataclasses import dataclass
from typing import Any

from kerbline.areas.context import AreaWrite
from kerbline.core.errors import ApiError, InvalidStatusError
from kerbline.history.models import EventType
from kerbline.history.service import add_event
from kerbline.reports.models import TERMINAL_STATUSES, UNAPPROVED_STATUSES, Report
from kerbline.reports.models import ReportStatus as Status


class ReportHeldError(ApiError):
    status_code = 409
    code = "report_held"


@dataclass(frozen=True)
class Transition:
    sources: tuple[Status, ...]
    target: Status


TRANSITIONS = {
    EventType.INSPECTED: Transition((Status.NEW,), Status.INSPECTED),
    EventType.SUBMITTED: Transition((Status.INSPECTED,), Status.SUBMITTED),
    EventType.APPROVED: Transition((Status.SUBMITTED,), Status.APPROVED),
    EventType.REJECTED: Transition((Status.SUBMITTED,), Status.INSPECTED),
    EventType.APPROVAL_WITHDRAWN: Transition((Status.APPROVED,), Status.INSPECTED),
    EventType.CLOSED: Transition(UNAPPROVED_STATUSES, Status.CLOSED_INVALID),
    EventType.SCHEDULED: Transition((Status.APPROVED,), Status.SCHEDULED),
    EventType.UNSCHEDULED: Transition((Status.SCHEDULED,), Status.APPROVED),
    EventType.COLLECTION_FAILED: Transition((Status.SCHEDULED,), Status.APPROVED),
    EventType.COLLECTED: Transition((Status.SCHEDULED,), Status.COLLECTED),
    EventType.NOT_FOUND: Transition((Status.SCHEDULED,), Status.NOT_FOUND),
    # An offline crew took the vehicle, whatever happened to the report after its stop was removed.
    EventType.COLLECTED_LATE: Transition(
        tuple(status for status in Status if status not in (Status.NEW, Status.COLLECTED)),
        Status.COLLECTED,
    ),
}


def check_status(report: Report, expected_statuses: tuple[Status, ...]) -> None:
    if report.status not in expected_statuses:
        raise InvalidStatusError(
            f"report {report.reference_number} has status {report.status}; "
            f"expected {' or '.join(expected_statuses)}"
        )


def check_not_held(report: Report) -> None:
    if report.hold:
        raise ReportHeldError(
            f"report {report.reference_number} has a hold with reasonCode {report.hold.reason_code}"
        )


def stamp_report(write: AreaWrite, report: Report) -> None:
    """Give `report` a new version, once per write, and include it in the next delta."""
    if report.change_number != write.change_number:
        report.change_number = write.change_number
        report.version += 1
        report.updated_at = write.now


def record_change(
    write: AreaWrite,
    report: Report,
    event_type: EventType,
    *,
    diff: dict[str, Any] | None = None,
    details: dict[str, Any] | None = None,
) -> None:
    stamp_report(write, report)
    add_event(write, report.id, event_type, diff or {}, details or {})


def change_status(
    write: AreaWrite,
    report: Report,
    event_type: EventType,
    *,
    details: dict[str, Any] | None = None,
) -> None:
    transition = TRANSITIONS[event_type]
    check_status(report, transition.sources)
    diff = {"status": {"from": report.status, "to": transition.target}}
    report.status = transition.target
    if transition.target in TERMINAL_STATUSES:
        report.ended_at = write.now
    record_change(write, report, event_type, diff=diff, details=details)

"""Words a history event as a sentence and supporting lines."""

from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_snake

from kerbline.areas.context import ActorRole
from kerbline.exports.labels import format_date, format_instant, get_label, join_labels
from kerbline.history.models import EventType, HistoryEvent

SUBJECTS = {
    ActorRole.AGENT: "A field agent",
    ActorRole.APPROVER: "An approver",
    ActorRole.OPERATOR: "A removal operator",
    ActorRole.ADMIN: "An administrator",
    ActorRole.CITIZEN: "A citizen",
    ActorRole.SYSTEM: "Kerbline",
}
PREDICATES = {
    EventType.REPORT_CREATED: "reported the vehicle",
    EventType.POSITION_CORRECTED: "corrected the location",
    EventType.CITIZEN_COMMENT: "added a comment",
    EventType.SHEET_SAVED: "saved the vehicle sheet",
    EventType.OFFENCE_ADDED: "recorded an offence",
    EventType.OFFENCE_UPDATED: "corrected an offence",
    EventType.DRAWING_SAVED: "saved the damage drawing",
    EventType.MEDIA_ADDED: "added a {kind}",
    EventType.MEDIA_REMOVED: "removed a {kind}",
    EventType.NOTICE_PLACED: "placed a notice on the vehicle",
    EventType.REINSPECTED: "rechecked and found the vehicle still there",
    EventType.HOLD_PLACED: "put the case on hold",
    EventType.HOLD_RELEASED: "released the hold",
    EventType.DUPLICATE_LINKED: "linked two reports of the same vehicle",
    EventType.INSPECTED: "completed the inspection",
    EventType.SUBMITTED: "submitted the case for approval",
    EventType.APPROVED: "approved the collection",
    EventType.REJECTED: "rejected the case",
    EventType.APPROVAL_WITHDRAWN: "withdrew the approval",
    EventType.CLOSED: "closed the report",
    EventType.SCHEDULED: "scheduled the collection",
    EventType.UNSCHEDULED: "took the vehicle off its operation",
    EventType.COLLECTION_FAILED: "could not collect the vehicle",
    EventType.COLLECTED: "collected the vehicle",
    EventType.COLLECTED_LATE: "collected the vehicle after its stop had been withdrawn",
    EventType.NOT_FOUND: "did not find the vehicle",
}
DETAIL_LABELS = {
    "reasonCode": "Reason",
    "holdReasonCode": "Hold at the time",
    "stopState": "Stop",
    "referenceNumber": "Linked report",
    "date": "Planned for",
    "placedAt": "Placed",
    "expiresAt": "Runs until",
    "noticeExpiresAt": "Confirmed during a notice that ran until",
    "observedAt": "Observed",
    "occurredAt": "At the stop",
    "destination": "Destination",
    "note": "Note",
    "text": "Comment",
}
CODE_FIELDS = {"reasonCode", "holdReasonCode", "stopState", "type", "condition", "valueBand"}


def describe_event(event: HistoryEvent) -> str:
    predicate = PREDICATES[event.type].format(kind=event.details.get("kind"))
    return f"{SUBJECTS[event.actor_role]} {predicate}."


def list_event_details(event: HistoryEvent, timezone: ZoneInfo) -> list[str]:
    details = [
        f"{label}: {format_value(field, event.details[field], timezone)}"
        for field, label in DETAIL_LABELS.items()
        if event.details.get(field)
    ]
    # The sentence states a status change, and the document's other sections show first entries.
    changes = [
        f"{get_label(to_snake(field))}: {format_value(field, change['from'], timezone)}"
        f" → {format_value(field, change['to'], timezone)}"
        for field, change in event.diff.items()
        if field != "status" and change["from"] not in (None, "", [])
    ]
    return details + changes


def format_value(field: str, value: Any, timezone: ZoneInfo) -> str:
    if value in (None, "", []):
        return "removed"
    if isinstance(value, list):
        return join_labels(value)
    if field in CODE_FIELDS:
        return get_label(value)
    if field == "date":
        return format_date(date.fromisoformat(value))
    if field.endswith("At"):
        return format_instant(datetime.fromisoformat(value), timezone)
    return str(value)

import datetime as dt
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, PlainSerializer
from pydantic_core import PydanticCustomError

from kerbline.core.schemas import (
    CalendarDate,
    FreeText,
    Instant,
    RequiredShortText,
    Schema,
    ShortText,
    Version,
)
from kerbline.operations.models import OperationStatus, StopState
from kerbline.reports.values import CollectionFailureReason

MAX_STOP_COUNT = 30

ClockTime = Annotated[dt.time, PlainSerializer(lambda value: f"{value:%H:%M}", str, "json")]


def check_clock_time(value: dt.time) -> dt.time:
    if value.tzinfo or value.second or value.microsecond:
        raise PydanticCustomError("invalid_time", "expected HH:MM in the area's time zone")
    return value


def check_unique_ids(ids: list[UUID]) -> list[UUID]:
    if len(set(ids)) != len(ids):
        raise PydanticCustomError("duplicate_item", "list contains an id more than once")
    return ids


WindowTime = Annotated[ClockTime, AfterValidator(check_clock_time)]
ReportIds = Annotated[
    list[UUID], Field(min_length=1, max_length=MAX_STOP_COUNT), AfterValidator(check_unique_ids)
]


class OperationCreateRequest(Schema):
    id: UUID = Field(default_factory=uuid4)
    date: CalendarDate
    window_start: WindowTime
    window_end: WindowTime
    truck_label: RequiredShortText
    crew_note: FreeText = ""
    report_ids: ReportIds


class OperationUpdateRequest(Schema):
    """An omitted or null field keeps its value. A cancellation ignores the other fields."""

    version: Version
    date: CalendarDate | None = None
    window_start: WindowTime | None = None
    window_end: WindowTime | None = None
    truck_label: RequiredShortText | None = None
    crew_note: FreeText | None = None
    report_ids: ReportIds | None = None
    status: Literal["cancelled"] | None = None


class OutcomeRequest(Schema):
    operation_id: UUID
    outcome: Literal["collected", "not_found", "collection_failed"]
    occurred_at: Instant | None = None
    photo_id: UUID | None = Field(
        default=None, description="A photo uploaded with purpose collection."
    )
    destination: ShortText | None = None
    reason_code: CollectionFailureReason | None = Field(
        default=None, description="Required when outcome is collection_failed."
    )
    note: FreeText | None = None


class StopResponse(Schema):
    report_id: UUID
    state: StopState
    updated_at: dt.datetime


class OperationResponse(Schema):
    id: UUID
    area_id: UUID
    operator_id: UUID | None
    date: dt.date
    window_start: ClockTime
    window_end: ClockTime
    truck_label: str
    crew_note: str
    status: OperationStatus
    report_ids: list[UUID] = Field(description="The current stops, in order.")
    stops: list[StopResponse] = Field(description="The state of each current and former stop.")
    started_at: dt.datetime | None
    ended_at: dt.datetime | None
    updated_at: dt.datetime
    version: int

import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from kerbline.core.schemas import Schema
from kerbline.operations.models import OperationStatus, StopState

ClockTime = Annotated[dt.time, PlainSerializer(lambda value: f"{value:%H:%M}", str, "json")]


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

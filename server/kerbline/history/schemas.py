from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from kerbline.areas.context import ActorRole
from kerbline.core.schemas import Schema
from kerbline.history.models import EventType


class FieldChange(Schema):
    previous: Any = Field(alias="from")
    current: Any = Field(alias="to")


class HistoryEventResponse(Schema):
    id: UUID
    report_id: UUID
    actor_id: UUID | None
    actor_role: ActorRole
    type: EventType
    diff: dict[str, FieldChange]
    details: dict[str, Any]
    at: datetime

"""Small records that a report stores as JSON and returns unchanged. History keeps earlier ones."""

from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from kerbline.core.schemas import Schema


class CloseReason(StrEnum):
    VEHICLE_ABSENT = "vehicle_absent"
    MOVED_BY_OWNER = "moved_by_owner"
    VEHICLE_IN_USE = "vehicle_in_use"
    PRIVATE_LAND = "private_land"
    DUPLICATE = "duplicate"
    OTHER = "other"


class HoldReason(StrEnum):
    OWNER_OBJECTION = "owner_objection"
    REPORTED_STOLEN = "reported_stolen"
    VEHICLE_OCCUPIED = "vehicle_occupied"
    OTHER = "other"


class CollectionFailureReason(StrEnum):
    ACCESS_BLOCKED = "access_blocked"
    WRONG_EQUIPMENT = "wrong_equipment"
    UNSAFE = "unsafe"
    OWNER_PRESENT = "owner_present"
    OTHER = "other"


class Approval(Schema):
    id: UUID
    report_id: UUID
    approver_id: UUID | None
    decision: Literal["approved", "rejected"]
    note: str
    at: datetime


class Closure(Schema):
    reason_code: CloseReason
    note: str
    at: datetime


class Hold(Schema):
    reason_code: HoldReason
    note: str
    at: datetime


class Notice(Schema):
    placed_at: datetime
    expires_at: datetime
    photo_id: UUID


class Reinspection(Schema):
    """A recheck that found the vehicle still there."""

    observed_at: datetime
    photo_id: UUID | None


class Collection(Schema):
    occurred_at: datetime
    destination: str
    photo_id: UUID | None
    # True when the stop had been removed, held or cancelled before the outcome arrived.
    is_late: bool


class CollectionFailure(Schema):
    reason_code: CollectionFailureReason
    note: str
    at: datetime

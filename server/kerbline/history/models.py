from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from kerbline.areas.context import ActorRole
from kerbline.core.database import Base


class EventType(StrEnum):
    REPORT_CREATED = "report_created"
    POSITION_CORRECTED = "position_corrected"
    CITIZEN_COMMENT = "citizen_comment"
    SHEET_SAVED = "sheet_saved"
    OFFENCE_ADDED = "offence_added"
    OFFENCE_UPDATED = "offence_updated"
    DRAWING_SAVED = "drawing_saved"
    MEDIA_ADDED = "media_added"
    MEDIA_REMOVED = "media_removed"
    NOTICE_PLACED = "notice_placed"
    REINSPECTED = "reinspected"
    HOLD_PLACED = "hold_placed"
    HOLD_RELEASED = "hold_released"
    DUPLICATE_LINKED = "duplicate_linked"
    INSPECTED = "inspected"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    APPROVAL_WITHDRAWN = "approval_withdrawn"
    CLOSED = "closed"
    SCHEDULED = "scheduled"
    UNSCHEDULED = "unscheduled"
    COLLECTION_FAILED = "collection_failed"
    COLLECTED = "collected"
    COLLECTED_LATE = "collected_late"
    NOT_FOUND = "not_found"


class HistoryEvent(Base):
    __tablename__ = "history_events"
    __table_args__ = (Index(None, "area_id", "change_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Orders the events of one report, including those of one transaction.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), index=True)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    change_number: Mapped[int] = mapped_column(BigInteger)
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    actor_role: Mapped[ActorRole]
    type: Mapped[EventType]
    # {"make": {"from": "Ford", "to": "Opel"}}, with the API's field names.
    diff: Mapped[dict[str, Any]]
    # Facts that are not field changes, such as a note or a reason code.
    details: Mapped[dict[str, Any]]
    at: Mapped[datetime]

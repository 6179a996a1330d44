import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kerbline.core.database import Base


class OperationStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CANCELLED = "cancelled"


class StopState(StrEnum):
    PENDING = "pending"
    COLLECTED = "collected"
    NOT_FOUND = "not_found"
    COLLECTION_FAILED = "collection_failed"
    HELD = "held"
    REMOVED = "removed"
    CANCELLED = "cancelled"


# Stops in these states have left `report_ids`. The rows stay, to accept a late collection.
FORMER_STOP_STATES = (StopState.COLLECTION_FAILED, StopState.HELD, StopState.REMOVED)


class OperationStop(Base):
    __tablename__ = "operation_stops"
    __table_args__ = (
        Index(
            "operation_stops_one_pending_per_report",
            "report_id",
            unique=True,
            postgresql_where=text("state = 'pending'"),
        ),
    )

    operation_id: Mapped[UUID] = mapped_column(ForeignKey("operations.id"), primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True, index=True)
    index: Mapped[int]
    state: Mapped[StopState]
    updated_at: Mapped[dt.datetime]


class Operation(Base):
    __tablename__ = "operations"
    __table_args__ = (Index(None, "area_id", "change_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The date and the window are in the area's time zone. The window may cross midnight.
    date: Mapped[dt.date]
    window_start: Mapped[dt.time]
    window_end: Mapped[dt.time]
    truck_label: Mapped[str]
    crew_note: Mapped[str]
    status: Mapped[OperationStatus]
    started_at: Mapped[dt.datetime | None]
    ended_at: Mapped[dt.datetime | None]
    updated_at: Mapped[dt.datetime]
    version: Mapped[int]
    change_number: Mapped[int] = mapped_column(BigInteger)

    stops: Mapped[list[OperationStop]] = relationship(lazy="selectin", order_by=OperationStop.index)

    @property
    def report_ids(self) -> list[UUID]:
        stops = sorted(self.stops, key=lambda stop: stop.index)
        return [stop.report_id for stop in stops if stop.state not in FORMER_STOP_STATES]

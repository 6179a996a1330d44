from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kerbline.core.database import Base, PydanticJson
from kerbline.inspections.models import DamageDrawing, Offence, VehicleSheet
from kerbline.media.models import Media
from kerbline.reports.values import (
    Approval,
    Closure,
    Collection,
    CollectionFailure,
    Hold,
    Notice,
    Reinspection,
)


class ReportSource(StrEnum):
    PUBLIC = "public"
    FIELD = "field"


class ReportStatus(StrEnum):
    NEW = "new"
    INSPECTED = "inspected"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    SCHEDULED = "scheduled"
    COLLECTED = "collected"
    NOT_FOUND = "not_found"
    CLOSED_INVALID = "closed_invalid"


TERMINAL_STATUSES = (ReportStatus.COLLECTED, ReportStatus.NOT_FOUND, ReportStatus.CLOSED_INVALID)
EDITABLE_STATUSES = (ReportStatus.NEW, ReportStatus.INSPECTED)
UNAPPROVED_STATUSES = (*EDITABLE_STATUSES, ReportStatus.SUBMITTED)
OPEN_STATUSES = (*UNAPPROVED_STATUSES, ReportStatus.APPROVED, ReportStatus.SCHEDULED)
OPERATOR_STATUSES = (
    ReportStatus.APPROVED,
    ReportStatus.SCHEDULED,
    ReportStatus.COLLECTED,
    ReportStatus.NOT_FOUND,
)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("area_id", "reference_number"),
        UniqueConstraint("area_id", "external_id"),
        # With the included columns, a first sync skips old reports without reading the table.
        Index(
            None, "area_id", "change_number", "id", postgresql_include=["is_in_area", "ended_at"]
        ),
        Index(None, "area_id", "lat", "lng"),
        Index(None, "area_id", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    reference_number: Mapped[str]
    source: Mapped[ReportSource]
    external_id: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    # Whether the area's boundary covers the position; recomputed when either changes.
    is_in_area: Mapped[bool] = mapped_column(default=True)
    address: Mapped[str]
    citizen_description: Mapped[str | None]
    status: Mapped[ReportStatus]
    duplicate_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"), index=True)
    submitted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    approval: Mapped[Approval | None] = mapped_column(PydanticJson(Approval))
    closure: Mapped[Closure | None] = mapped_column(PydanticJson(Closure))
    hold: Mapped[Hold | None] = mapped_column(PydanticJson(Hold))
    notice: Mapped[Notice | None] = mapped_column(PydanticJson(Notice))
    reinspection: Mapped[Reinspection | None] = mapped_column(PydanticJson(Reinspection))
    collection: Mapped[Collection | None] = mapped_column(PydanticJson(Collection))
    collection_failure: Mapped[CollectionFailure | None] = mapped_column(
        PydanticJson(CollectionFailure)
    )

    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    inspected_at: Mapped[datetime | None]
    submitted_at: Mapped[datetime | None]
    # The latest approval. It is never cleared: it marks reports that an operator may have cached.
    approved_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # Incremented by every change to the report or to a record that it embeds.
    version: Mapped[int]
    # The area's change number at the last change; delta sync reads in this order.
    change_number: Mapped[int] = mapped_column(BigInteger)

    sheet: Mapped[VehicleSheet | None] = relationship(lazy="joined")
    drawing: Mapped[DamageDrawing | None] = relationship(lazy="joined")
    offences: Mapped[list[Offence]] = relationship(lazy="selectin", order_by=Offence.created_at)
    media: Mapped[list[Media]] = relationship(
        lazy="selectin", order_by=Media.created_at, cascade="all, delete-orphan"
    )


class SearchDocument(Base):
    """A report's reference, address, plate, VIN and notes, normalised for substring search.

    Triggers on `reports` and `vehicle_sheets` write it (migration 0005). It is a separate table so
    that other updates of a report do not pay for the trigram index.
    """

    __tablename__ = "search_documents"
    __table_args__ = (
        Index(None, "content", postgresql_using="gin", postgresql_ops={"content": "gin_trgm_ops"}),
        Index(None, "area_id", "created_at"),
    )

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    # Copied from the report, so that a search filters and sorts before it reads any report.
    area_id: Mapped[UUID]
    created_at: Mapped[datetime]
    content: Mapped[str]


class ReferenceCounter(Base):
    __tablename__ = "reference_counters"

    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"), primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    last_number: Mapped[int]

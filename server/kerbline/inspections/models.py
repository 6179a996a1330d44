from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from kerbline.core.database import Base
from kerbline.reports.identifiers import compute_plate_key


class VehicleType(StrEnum):
    CAR = "car"
    VAN = "van"
    MOTORBIKE = "motorbike"
    TRAILER = "trailer"
    OTHER = "other"


class VehicleCondition(StrEnum):
    INTACT = "intact"
    DAMAGED = "damaged"
    WRECK = "wreck"
    BURNT = "burnt"


class ValueBand(StrEnum):
    NONE = "none"
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class RecoveryFlag(StrEnum):
    WHEELS_MISSING = "wheels_missing"
    LOW_CLEARANCE = "low_clearance"
    ELECTRIC_OR_HYBRID = "electric_or_hybrid"
    RESTRICTED_ACCESS = "restricted_access"


class OffenceType(StrEnum):
    ABANDONED = "abandoned"
    DANGEROUS_PARKING = "dangerous_parking"
    OBSTRUCTION = "obstruction"
    NO_PLATE = "no_plate"
    OTHER = "other"


class OffenceCondition(StrEnum):
    BLOCKING_TRAFFIC = "blocking_traffic"
    ON_PAVEMENT = "on_pavement"
    HAZARDOUS_FLUIDS = "hazardous_fluids"
    UNSECURED = "unsecured"
    IN_PARKING_SPOT = "in_parking_spot"


class VehicleSheet(Base):
    __tablename__ = "vehicle_sheets"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True)
    plate: Mapped[str | None]
    plate_key: Mapped[str | None] = mapped_column(index=True)
    vin: Mapped[str | None]
    make: Mapped[str]
    model: Mapped[str]
    colour: Mapped[str]
    type: Mapped[VehicleType]
    condition: Mapped[VehicleCondition | None]
    value_band: Mapped[ValueBand | None]
    recovery_flags: Mapped[list[str]]
    notes: Mapped[str]
    updated_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]
    version: Mapped[int]

    @validates("plate")
    def update_plate_key(self, attribute_name: str, plate: str | None) -> str | None:
        self.plate_key = compute_plate_key(plate)
        return plate


class Offence(Base):
    __tablename__ = "offences"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), index=True)
    type: Mapped[OffenceType]
    motive: Mapped[str]
    conditions: Mapped[list[str]]
    lat: Mapped[float]
    lng: Mapped[float]
    observed_at: Mapped[datetime]
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    version: Mapped[int]


class DamageDrawing(Base):
    __tablename__ = "damage_drawings"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), unique=True)
    # The outline that the strokes were drawn on; the sheet's type can change afterwards.
    vehicle_type: Mapped[VehicleType]
    strokes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    image_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"))
    updated_at: Mapped[datetime]
    version: Mapped[int]

from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kerbline.areas.geometry import Ring
from kerbline.core.database import Base

DEFAULT_NOTICE_PERIOD_DAYS = 7


class Area(Base):
    __tablename__ = "areas"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    timezone: Mapped[str]
    notice_period_days: Mapped[int] = mapped_column(default=DEFAULT_NOTICE_PERIOD_DAYS)
    # Rings of [lat, lng], combined by the even-odd rule. Loaded only on request.
    rings: Mapped[list[Ring]] = mapped_column(JSONB, deferred=True, deferred_raiseload=True)
    # What members display and cache in place of large `rings`; otherwise None.
    simplified_rings: Mapped[list[Ring] | None] = mapped_column(
        JSONB(none_as_null=True), deferred=True, deferred_raiseload=True
    )
    # The exact shape as WKB, for coverage checks.
    boundary: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    # Incremented when the boundary changes; `version` is incremented by any change.
    boundary_version: Mapped[int] = mapped_column(server_default="1")
    address_count: Mapped[int] = mapped_column(server_default="0")
    version: Mapped[int] = mapped_column(default=1)


class AreaCounter(Base):
    """The row that every write in an area locks and increments."""

    __tablename__ = "area_counters"

    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"), primary_key=True)
    change_number: Mapped[int] = mapped_column(BigInteger, default=0)
    # Regenerated after a database restore, which expires every sync cursor.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)


class AddressPoint(Base):
    __tablename__ = "address_points"
    __table_args__ = (Index(None, "area_id", "lat", "lng"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]

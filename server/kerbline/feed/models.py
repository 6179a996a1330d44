from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kerbline.core.database import Base


class FeedProtocol(StrEnum):
    FIXMYSTREET = "fixmystreet"
    MARKASPOT = "markaspot"
    GEOREPORT = "georeport"


class FeedErrorCode(StrEnum):
    HOST_NOT_ALLOWED = "host_not_allowed"
    UNREACHABLE = "unreachable"
    TIMEOUT = "timeout"
    KEY_REFUSED = "key_refused"
    RATE_LIMITED = "rate_limited"
    HTTP_ERROR = "http_error"
    INVALID_RESPONSE = "invalid_response"
    INCOMPLETE_READ = "incomplete_read"
    UPDATE_REFUSED = "update_refused"
    PHOTO_UNUSABLE = "photo_unusable"


class SkipReason(StrEnum):
    MISSING_ID = "missing_id"
    MISSING_POSITION = "missing_position"
    OUTSIDE_AREA = "outside_area"
    MALFORMED = "malformed"


class PublicStatus(StrEnum):
    """FixMyStreet's status names, from which Mark-a-Spot's are derived."""

    INVESTIGATING = "investigating"
    IN_PROGRESS = "in_progress"
    ACTION_SCHEDULED = "action_scheduled"
    FIXED = "fixed"
    NO_FURTHER_ACTION = "no_further_action"


class DeliveryState(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    FAILED = "failed"


class Feed(Base):
    """An area's connection to a public reporting system."""

    __tablename__ = "feeds"

    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"), primary_key=True)
    # Regenerated on every save, so that a poll of the previous configuration writes no state.
    revision: Mapped[UUID]
    protocol: Mapped[FeedProtocol]
    # Identifies the public system; external ids are unique only within it.
    source: Mapped[str]
    base_url: Mapped[str | None]
    service_codes: Mapped[list[str]]
    jurisdiction_id: Mapped[str | None]
    public_feed_key: Mapped[str | None]
    push_api_key: Mapped[str | None]

    # While a process polls or pushes, the matching time is the end of its lease.
    next_poll_at: Mapped[datetime | None]
    next_push_at: Mapped[datetime | None]
    poll_failure_count: Mapped[int] = mapped_column(default=0)
    polled_until: Mapped[datetime | None]
    full_read_at: Mapped[datetime | None]
    full_read_boundary_version: Mapped[int | None]
    # History up to this change number has been converted to status updates.
    derived_change_number: Mapped[int] = mapped_column(BigInteger)

    last_success_at: Mapped[datetime | None]
    last_error_at: Mapped[datetime | None]
    last_error_code: Mapped[FeedErrorCode | None]
    last_error_detail: Mapped[str | None]
    last_error_refused_host: Mapped[str | None]

    @property
    def is_polled(self) -> bool:
        return self.protocol != FeedProtocol.FIXMYSTREET

    @property
    def is_pushed(self) -> bool:
        if self.protocol == FeedProtocol.FIXMYSTREET:
            return bool(self.base_url and self.push_api_key)
        return self.protocol == FeedProtocol.MARKASPOT


class FeedLink(Base):
    """Ties a report to its record in a public system. It outlives the feed's configuration."""

    __tablename__ = "feed_links"
    __table_args__ = (UniqueConstraint("area_id", "source", "external_id"),)

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    source: Mapped[str]
    external_id: Mapped[str]


class FeedComment(Base):
    """A citizen comment that is already in the history, kept to recognise a resent one."""

    __tablename__ = "feed_comments"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(default=uuid4)


class SkippedRow(Base):
    __tablename__ = "feed_skipped_rows"

    area_id: Mapped[UUID] = mapped_column(
        ForeignKey("feeds.area_id", ondelete="CASCADE"), primary_key=True
    )
    # The external id, or a digest for a row without one, so that each row counts once.
    row_key: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[SkipReason]


class StatusUpdate(Base):
    __tablename__ = "feed_status_updates"
    __table_args__ = (
        Index(None, "area_id", "created_at"),
        Index(None, "area_id", "state", postgresql_where=text("state <> 'delivered'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    report_id: Mapped[UUID] = mapped_column(ForeignKey("feed_links.report_id"), index=True)
    status: Mapped[PublicStatus]
    description: Mapped[str]
    created_at: Mapped[datetime]
    state: Mapped[DeliveryState] = mapped_column(default=DeliveryState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]


class PendingPhoto(Base):
    """A citizen photo that is not in media storage yet. Its id becomes the media id."""

    __tablename__ = "feed_pending_photos"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"))
    url: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]


class FeedHost(Base):
    """Spaces the requests that all areas and processes send to one host."""

    __tablename__ = "feed_hosts"

    host: Mapped[str] = mapped_column(primary_key=True)
    next_request_at: Mapped[datetime]

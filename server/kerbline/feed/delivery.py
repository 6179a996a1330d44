"""Pushes status updates, in order per report. One process at a time holds an area's lease."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kerbline.core.resources import Resources
from kerbline.feed import health
from kerbline.feed.client import LEASE_DURATION, FeedError, compute_retry_delay
from kerbline.feed.models import DeliveryState, Feed, FeedErrorCode, FeedLink, StatusUpdate
from kerbline.feed.push_protocols import push_status_update


def build_due_filter(now: datetime) -> ColumnElement[bool]:
    """Match each report's oldest pending update, joined to its `FeedLink` and `Feed`."""
    earlier_update = aliased(StatusUpdate)
    return and_(
        StatusUpdate.area_id == Feed.area_id,
        StatusUpdate.report_id == FeedLink.report_id,
        FeedLink.source == Feed.source,
        StatusUpdate.state == DeliveryState.PENDING,
        StatusUpdate.next_attempt_at <= now,
        ~exists().where(
            earlier_update.report_id == StatusUpdate.report_id,
            earlier_update.state == DeliveryState.PENDING,
            earlier_update.sequence_number < StatusUpdate.sequence_number,
        ),
    )


async def claim_areas_to_push(resources: Resources) -> Sequence[UUID]:
    now = datetime.now(UTC)
    due_ids = (
        select(Feed.area_id)
        .where(Feed.next_push_at <= now, build_due_filter(now))
        .with_for_update(of=Feed, skip_locked=True, key_share=True)
        .correlate(None)
    )
    async with resources.create_session.begin() as session:
        area_ids = await session.scalars(
            update(Feed)
            .where(Feed.area_id.in_(due_ids))
            .values(next_push_at=now + LEASE_DURATION)
            .returning(Feed.area_id)
        )
        return area_ids.all()


async def push_due_updates(resources: Resources, area_id: UUID) -> None:
    while due := await select_next_update(resources, area_id):
        feed, status_update, external_id = due
        error = None
        try:
            await push_status_update(resources, feed, status_update, external_id)
        except FeedError as push_error:
            error = push_error
        async with resources.create_session.begin() as session:
            await record_attempt(session, feed, status_update, error)


async def select_next_update(
    resources: Resources, area_id: UUID
) -> tuple[Feed, StatusUpdate, str] | None:
    """Renew the area's lease if an update is due, and release it otherwise."""
    now = datetime.now(UTC)
    async with resources.create_session.begin() as session:
        feed = await session.get(Feed, area_id, with_for_update={"key_share": True})
        if feed is None or not feed.is_pushed:
            return None
        rows = await session.execute(
            select(StatusUpdate, FeedLink.external_id)
            .where(Feed.area_id == area_id, build_due_filter(now))
            .order_by(StatusUpdate.next_attempt_at, StatusUpdate.sequence_number)
            .limit(1)
        )
        row = rows.first()
        feed.next_push_at = now + LEASE_DURATION if row else now
        return (feed, row.StatusUpdate, row.external_id) if row else None


async def record_attempt(
    session: AsyncSession, feed: Feed, status_update: StatusUpdate, error: FeedError | None
) -> None:
    if error is None:
        await health.record_success(session, feed)
    else:
        await health.record_error(session, feed, error)

    session.add(status_update)
    status_update.attempt_count += 1
    if error is None:
        status_update.state = DeliveryState.DELIVERED
    elif error.code == FeedErrorCode.UPDATE_REFUSED:
        status_update.state = DeliveryState.FAILED
    else:
        delay = compute_retry_delay(status_update.attempt_count)
        status_update.next_attempt_at = datetime.now(UTC) + delay

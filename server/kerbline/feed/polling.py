"""Polls Mark-a-Spot and GeoReport feeds. No connection or lock is held during a request."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import select, update

from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from kerbline.areas.geometry import is_covered
from kerbline.areas.models import Area
from kerbline.areas.service import load_boundary
from kerbline.core.resources import Resources
from kerbline.feed import health
from kerbline.feed.client import LEASE_DURATION, FeedError, compute_retry_delay
from kerbline.feed.ingest import PublicReport, find_report_ids, ingest_reports
from kerbline.feed.models import Feed, SkippedRow, SkipReason
from kerbline.feed.paging import Window, WindowReader
from kerbline.feed.rows import UnusableRow, get_row_key, is_relevant, parse_row

FULL_READ_SPAN = timedelta(days=90)
FULL_READ_INTERVAL = timedelta(days=1)
# Dates filter on the request time, and a moderated row is published later than that.
WINDOW_OVERLAP = timedelta(days=1)
MAX_RETRY_SECONDS = 60
# A user's write waits for at most one batch.
INGEST_BATCH_SIZE = 25
PARSE_BATCH_SIZE = 1000


class ConfigurationChangedError(Exception):
    """The admin saved or removed the feed during a poll."""


async def claim_feeds_to_poll(resources: Resources) -> Sequence[Feed]:
    now = datetime.now(UTC)
    async with resources.create_session.begin() as session:
        due_ids = select(Feed.area_id).where(Feed.next_poll_at <= now)
        feeds = await session.scalars(
            update(Feed)
            .where(Feed.area_id.in_(due_ids.with_for_update(skip_locked=True, key_share=True)))
            .values(next_poll_at=now + LEASE_DURATION)
            .returning(Feed)
        )
        return feeds.all()


async def poll_feed(resources: Resources, feed: Feed) -> None:
    interval = timedelta(seconds=resources.settings.feed_poll_interval_seconds)
    next_poll_at = datetime.now(UTC) + interval
    try:
        progress = await read_feed(resources, feed)
    except ConfigurationChangedError:
        return
    except FeedError as error:
        failure_count = feed.poll_failure_count + 1
        retry_at = datetime.now(UTC) + compute_retry_delay(failure_count, MAX_RETRY_SECONDS)
        async with resources.create_session.begin() as session:
            await health.record_error(session, feed, error)
            await health.update_feed(
                session,
                feed,
                poll_failure_count=failure_count,
                next_poll_at=max(next_poll_at, retry_at),
            )
    else:
        async with resources.create_session.begin() as session:
            await health.record_success(session, feed)
            await health.update_feed(
                session, feed, poll_failure_count=0, next_poll_at=next_poll_at, **progress
            )


def get_incremental_start(feed: Feed, area: Area, now: datetime) -> datetime | None:
    """Return None when a full read is due."""
    if feed.polled_until is None or feed.full_read_at is None:
        return None
    if feed.full_read_boundary_version != area.boundary_version:
        return None
    if now - feed.full_read_at > FULL_READ_INTERVAL:
        return None
    return feed.polled_until - WINDOW_OVERLAP


async def read_feed(resources: Resources, feed: Feed) -> dict[str, Any]:
    """Ingest the window that is due. Return the `Feed` values that mark it as read."""
    async with resources.create_session() as session:
        area = await session.get_one(Area, feed.area_id)
    timezone = ZoneInfo(area.timezone)
    end = datetime.now(UTC).replace(microsecond=0) + timedelta(seconds=1)
    incremental_start = get_incremental_start(feed, area, end)
    window = Window(incremental_start or end - FULL_READ_SPAN, end)

    seen_keys: set[str] = set()
    async for rows in WindowReader(resources, feed, timezone).read_pages(window):
        relevant_rows = [row for row in rows if is_relevant(row, feed.service_codes)]
        seen_keys.update(get_row_key(row) for row in relevant_rows)
        await renew_lease(resources, feed)
        for index in range(0, len(relevant_rows), PARSE_BATCH_SIZE):
            batch = relevant_rows[index : index + PARSE_BATCH_SIZE]
            await store_rows(resources, feed, [parse_row(row, timezone) for row in batch])

    if incremental_start:
        return {"polled_until": end}
    await remove_obsolete_skipped_rows(resources, feed, seen_keys)
    return {
        "polled_until": end,
        "full_read_at": end,
        "full_read_boundary_version": area.boundary_version,
    }


async def renew_lease(resources: Resources, feed: Feed) -> None:
    async with resources.create_session.begin() as session:
        lease_end = datetime.now(UTC) + LEASE_DURATION
        if not await health.update_feed(session, feed, next_poll_at=lease_end):
            raise ConfigurationChangedError


async def store_rows(
    resources: Resources, feed: Feed, rows: Sequence[PublicReport | UnusableRow]
) -> None:
    new_reports = await select_new_reports(resources, feed, rows)
    for index in range(0, len(new_reports), INGEST_BATCH_SIZE):
        await renew_lease(resources, feed)
        async with resources.create_session.begin() as session:
            write = await begin_area_write(
                AreaContext(session, feed.area_id, None, ActorRole.CITIZEN)
            )
            batch = new_reports[index : index + INGEST_BATCH_SIZE]
            report_ids = await ingest_reports(write, batch, feed.source)
            await health.remove_skipped_rows(session, feed.area_id, report_ids)


async def select_new_reports(
    resources: Resources, feed: Feed, rows: Sequence[PublicReport | UnusableRow]
) -> list[PublicReport]:
    """Record the skipped rows and return those to ingest, without taking the area lock."""
    reasons_by_key = {row.row_key: row.reason for row in rows if isinstance(row, UnusableRow)}
    reports = {row.external_id: row for row in rows if isinstance(row, PublicReport)}
    new_reports = []
    async with resources.create_session.begin() as session:
        context = AreaContext(session, feed.area_id, None, ActorRole.CITIZEN)
        known_ids = await find_report_ids(context, feed.source, reports.keys())
        if unknown_reports := [row for key, row in reports.items() if key not in known_ids]:
            boundary = await load_boundary(context)
            for report in unknown_reports:
                if is_covered(boundary, report.lat, report.lng):
                    new_reports.append(report)
                else:
                    reasons_by_key[report.external_id] = SkipReason.OUTSIDE_AREA
        await health.record_skipped_rows(session, feed, reasons_by_key)
    return new_reports


async def remove_obsolete_skipped_rows(
    resources: Resources, feed: Feed, current_keys: set[str]
) -> None:
    async with resources.create_session.begin() as session:
        stored_keys = await session.scalars(
            select(SkippedRow.row_key).where(SkippedRow.area_id == feed.area_id)
        )
        await health.remove_skipped_rows(session, feed.area_id, set(stored_keys) - current_keys)

"""The admin's view of a feed, and the connection test."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select

from kerbline.areas.context import AreaContext
from kerbline.core.errors import NotFoundError
from kerbline.core.resources import Resources
from kerbline.core.settings import Settings
from kerbline.feed.client import FeedError
from kerbline.feed.models import DeliveryState, Feed, SkippedRow, StatusUpdate
from kerbline.feed.paging import Window, fetch_page
from kerbline.feed.push_protocols import check_fixmystreet_credentials
from kerbline.feed.schemas import FeedErrorResponse, FeedResponse, FeedTestResponse, SkippedRowCount
from kerbline.feed.status_updates import build_feed_update_filter


def serialize_last_error(feed: Feed) -> FeedErrorResponse | None:
    if feed.last_error_code and feed.last_error_detail and feed.last_error_at:
        return FeedErrorResponse(
            code=feed.last_error_code,
            detail=feed.last_error_detail,
            refused_host=feed.last_error_refused_host,
            at=feed.last_error_at,
        )
    return None


async def describe_feed(context: AreaContext, settings: Settings) -> FeedResponse:
    endpoint_url = f"{settings.public_url.rstrip('/')}/open311/{context.area_id}/v2/"
    feed = await context.session.get(Feed, context.area_id)
    if feed is None:
        return FeedResponse(endpoint_url=endpoint_url)

    skipped_rows = await context.session.execute(
        select(SkippedRow.reason, func.count())
        .where(SkippedRow.area_id == feed.area_id)
        .group_by(SkippedRow.reason)
        .order_by(SkippedRow.reason)
    )
    update_rows = await context.session.execute(
        select(StatusUpdate.state, func.count())
        .where(build_feed_update_filter(feed), StatusUpdate.state != DeliveryState.DELIVERED)
        .group_by(StatusUpdate.state)
    )
    update_counts = dict(update_rows.all())
    return FeedResponse(
        protocol=feed.protocol,
        base_url=feed.base_url,
        service_codes=feed.service_codes,
        jurisdiction_id=feed.jurisdiction_id,
        has_public_feed_key=feed.public_feed_key is not None,
        has_push_api_key=feed.push_api_key is not None,
        endpoint_url=endpoint_url,
        last_success_at=feed.last_success_at,
        last_error=serialize_last_error(feed),
        skipped_rows=[
            SkippedRowCount(reason=reason, count=count) for reason, count in skipped_rows
        ],
        undelivered_update_count=update_counts.get(DeliveryState.PENDING, 0),
        failed_update_count=update_counts.get(DeliveryState.FAILED, 0),
    )


async def check_connection(context: AreaContext, resources: Resources) -> FeedTestResponse:
    feed = await context.session.get(Feed, context.area_id)
    if feed is None:
        raise NotFoundError(f"area {context.area_id} has no feed")
    # Returns the database connection to the pool for the duration of the request.
    await context.session.commit()

    now = datetime.now(UTC)
    try:
        if feed.is_polled:
            await fetch_page(resources, feed, Window(now - timedelta(days=1), now), page=1)
        elif feed.is_pushed:
            await check_fixmystreet_credentials(resources, feed)
        elif feed.last_success_at is None:
            return FeedTestResponse(outcome="awaiting_contact")
    except FeedError as error:
        failure = FeedErrorResponse(
            code=error.code, detail=error.detail, refused_host=error.refused_host, at=now
        )
        return FeedTestResponse(outcome="failed", error=failure)
    return FeedTestResponse(outcome="connected")

"""Validates and stores an area's feed configuration."""

from uuid import uuid4

import httpx
from sqlalchemy import delete, update

from kerbline.areas.context import AreaWrite
from kerbline.core.errors import InvalidFieldError
from kerbline.core.settings import Settings
from kerbline.feed.client import FeedError, check_url, is_encrypted_or_local, parse_url
from kerbline.feed.ingest import FIXMYSTREET_SOURCE
from kerbline.feed.models import DeliveryState, Feed, FeedProtocol, SkippedRow, StatusUpdate
from kerbline.feed.schemas import FeedRequest


def parse_base_url(settings: Settings, text: str) -> str:
    url = parse_url(text)
    if url is None or "?" in text or "#" in text:
        detail = "baseUrl must be an absolute URL without credentials, query or fragment"
        raise InvalidFieldError("baseUrl", "invalid_url", detail)
    if not is_encrypted_or_local(url):
        detail = f"baseUrl has scheme {url.scheme!r}; expected https"
        raise InvalidFieldError("baseUrl", "https_required", detail)
    try:
        check_url(settings, url)
    except FeedError as error:
        raise InvalidFieldError("baseUrl", error.code, error.detail, {"host": url.host}) from error
    return str(url).rstrip("/")


def get_authority(base_url: str | None) -> bytes | None:
    return httpx.URL(base_url).netloc if base_url else None


def resolve_public_feed_key(
    request: FeedRequest, base_url: str | None, stored: Feed | None
) -> str | None:
    """A polled system receives this key, so it is kept only for the same host and port."""
    is_polled = request.protocol != FeedProtocol.FIXMYSTREET
    key = request.public_feed_key or None
    if stored and "public_feed_key" not in request.model_fields_set:
        recipient = get_authority(base_url) if is_polled else None
        stored_recipient = get_authority(stored.base_url) if stored.is_polled else None
        key = stored.public_feed_key if recipient == stored_recipient else None
    if key is None and request.protocol != FeedProtocol.GEOREPORT:
        detail = f"publicFeedKey is required for {request.protocol}, and again for a new host"
        raise InvalidFieldError("publicFeedKey", "required", detail)
    return key


def resolve_push_api_key(
    request: FeedRequest, base_url: str | None, stored: Feed | None
) -> str | None:
    if request.protocol != FeedProtocol.FIXMYSTREET:
        return None
    if "push_api_key" in request.model_fields_set:
        if request.push_api_key and base_url is None:
            raise InvalidFieldError("baseUrl", "required", "baseUrl is required with pushApiKey")
        return request.push_api_key or None
    if stored is None or stored.push_api_key is None or base_url is None:
        return None
    if get_authority(base_url) != get_authority(stored.base_url):
        raise InvalidFieldError("pushApiKey", "required", "pushApiKey is required for a new host")
    return stored.push_api_key


def get_source(protocol: FeedProtocol, base_url: str | None) -> str:
    if protocol == FeedProtocol.FIXMYSTREET:
        return FIXMYSTREET_SOURCE
    if base_url is None:
        raise InvalidFieldError("baseUrl", "required", f"baseUrl is required for {protocol}")
    return httpx.URL(base_url).host


async def save_feed(write: AreaWrite, settings: Settings, request: FeedRequest) -> Feed:
    session = write.session
    stored = await session.get(Feed, write.area_id, with_for_update={"key_share": True})
    base_url = parse_base_url(settings, request.base_url) if request.base_url else None
    source = get_source(request.protocol, base_url)
    public_feed_key = resolve_public_feed_key(request, base_url, stored)
    push_api_key = resolve_push_api_key(request, base_url, stored)

    feed = stored or Feed(area_id=write.area_id, derived_change_number=write.change_number)
    feed.revision = uuid4()
    feed.protocol = request.protocol
    feed.source = source
    feed.base_url = base_url
    feed.service_codes = list(dict.fromkeys(request.service_codes or []))
    feed.jurisdiction_id = request.jurisdiction_id or None
    feed.public_feed_key = public_feed_key
    feed.push_api_key = push_api_key
    restart_feed(write, feed)
    session.add(feed)

    await session.execute(delete(SkippedRow).where(SkippedRow.area_id == write.area_id))
    await session.execute(
        update(StatusUpdate)
        .where(StatusUpdate.area_id == write.area_id, StatusUpdate.state == DeliveryState.PENDING)
        .values(attempt_count=0, next_attempt_at=write.now)
    )
    return feed


def restart_feed(write: AreaWrite, feed: Feed) -> None:
    """Schedule a full read, and drop the results of the previous configuration."""
    feed.next_poll_at = write.now if feed.is_polled else None
    # A running push keeps its lease, since a second one could reorder a report's updates.
    feed.next_push_at = (feed.next_push_at or write.now) if feed.is_pushed else None
    feed.poll_failure_count = 0
    feed.polled_until = None
    feed.last_success_at = None
    feed.last_error_at = None
    feed.last_error_code = None
    feed.last_error_detail = None
    feed.last_error_refused_host = None


async def delete_feed(write: AreaWrite) -> None:
    """Reports and their links remain, so reconnecting the same system creates no duplicate."""
    await write.session.execute(delete(Feed).where(Feed.area_id == write.area_id))

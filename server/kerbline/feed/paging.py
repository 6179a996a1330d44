"""Reads every row of a time window from a GeoReport server, whose paging is not standard."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import UTC, datetime, tzinfo
from http import HTTPStatus
from statistics import median_low
from typing import Any

from kerbline.core.resources import Resources
from kerbline.feed.client import FeedError, send_feed_request
from kerbline.feed.models import Feed, FeedErrorCode
from kerbline.feed.rows import get_row_key, parse_requested_at

PAGE_SIZE = 500
MAX_PAGE_COUNT = 2000
# No server's limit is assumed to be lower; GeoReport's own is STANDARD_ROW_LIMIT.
MIN_ROW_LIMIT = 20
STANDARD_ROW_LIMIT = 1000


@dataclass(frozen=True)
class Window:
    start: datetime
    end: datetime


def format_instant(value: datetime) -> str:
    return value.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


def extract_rows(body: Any) -> list[Any] | None:
    if isinstance(body, dict):
        body = body.get("service_requests", body.get("requests"))
    if not isinstance(body, list):
        return None
    is_error_list = body and all(
        isinstance(row, dict) and row.keys() == {"code", "description"} for row in body
    )
    return None if is_error_list else body


async def fetch_page(resources: Resources, feed: Feed, window: Window, page: int) -> list[Any]:
    query = {
        "start_date": format_instant(window.start),
        "end_date": format_instant(window.end),
        "service_code": ",".join(feed.service_codes),
        "jurisdiction_id": feed.jurisdiction_id,
        "api_key": feed.public_feed_key,
        "page": str(page),
        "page_size": str(PAGE_SIZE),
        "limit": str(PAGE_SIZE),
    }
    response = await send_feed_request(resources, feed, "GET", "requests.json", query)
    if page > 1 and response.status_code == HTTPStatus.NOT_FOUND:
        return []
    response.check_status()
    rows = extract_rows(response.parse_json())
    if rows is None:
        detail = f"{response.host} returned a body that is not a JSON list of service requests"
        raise FeedError(FeedErrorCode.INVALID_RESPONSE, detail)
    return rows


class WindowReader:
    """Reads pages until one adds no row, since a short page may only be the server's page size.

    When page 2 repeats page 1, the server may have no paging and may have truncated the result,
    so the window is split and each part is read in turn.
    """

    def __init__(self, resources: Resources, feed: Feed, timezone: tzinfo) -> None:
        self._resources = resources
        self._feed = feed
        self._timezone = timezone
        self._page_count = 0
        # A result shorter than an earlier one is not truncated.
        self._suspected_row_limit = MIN_ROW_LIMIT

    async def read_pages(self, window: Window) -> AsyncIterator[list[Any]]:
        seen_keys: set[str] = set()
        page = 1
        while rows := await self._fetch_page(window, page):
            row_keys = {get_row_key(row) for row in rows}
            if row_keys <= seen_keys:
                break
            seen_keys |= row_keys
            page += 1
            yield rows

        if page == 2 and len(rows) >= self._suspected_row_limit:
            self._suspected_row_limit = len(rows)
            for part in self._split_window(window, rows):
                async for part_rows in self.read_pages(part):
                    yield part_rows

    async def _fetch_page(self, window: Window, page: int) -> list[Any]:
        self._page_count += 1
        if self._page_count > MAX_PAGE_COUNT:
            detail = f"the feed has more than {MAX_PAGE_COUNT} pages; set serviceCodes"
            raise FeedError(FeedErrorCode.INCOMPLETE_READ, detail)
        return await fetch_page(self._resources, self._feed, window, page)

    def _split_window(self, window: Window, rows: list[Any]) -> list[Window]:
        """Split at the rows' median time. A server that ignores dates is thus split only once."""
        times = {parse_requested_at(row, self._timezone) for row in rows}
        seconds = {time.replace(microsecond=0) for time in times if time}
        pivot = median_low(seconds) if seconds else window.start
        if window.start < pivot < window.end:
            return [Window(pivot, window.end), Window(window.start, pivot)]
        if len(rows) == STANDARD_ROW_LIMIT:
            detail = f"the feed stops at {len(rows)} rows and neither pages nor filters by date"
            raise FeedError(FeedErrorCode.INCOMPLETE_READ, detail)
        return []

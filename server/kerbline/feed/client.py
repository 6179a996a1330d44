"""Every outgoing request to a public system: allowed hosts, time and size limits, spacing."""

import asyncio
import json
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from typing import Any

import httpx
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from kerbline.core.body_limits import MEGABYTE
from kerbline.core.resources import Resources
from kerbline.core.settings import Settings, is_loopback_host
from kerbline.feed.models import Feed, FeedErrorCode, FeedHost, FeedProtocol

REQUEST_TIMEOUT_SECONDS = 15
MAX_RESPONSE_SIZE = 25 * MEGABYTE
MAX_REDIRECT_COUNT = 3
MAX_PORT = 65535
REQUEST_SPACING = {
    # Mark-a-Spot allows 60 requests a minute by default.
    FeedProtocol.MARKASPOT: timedelta(seconds=1.1),
    FeedProtocol.GEOREPORT: timedelta(seconds=0.2),
    FeedProtocol.FIXMYSTREET: timedelta(seconds=0.05),
}
MAX_SLOT_WAIT = timedelta(seconds=10)
DEFAULT_RETRY_AFTER = timedelta(minutes=1)
MAX_RETRY_AFTER = timedelta(hours=1)
# Longer than one request with its wait for a slot.
LEASE_DURATION = timedelta(seconds=45)


class FeedError(Exception):
    """`detail` is shown to the admin and logged, so it holds no key and no response body."""

    def __init__(self, code: FeedErrorCode, detail: str, refused_host: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.refused_host = refused_host


@dataclass(frozen=True)
class RemoteResponse:
    host: str
    status_code: int
    headers: httpx.Headers
    content: bytes

    def parse_json(self) -> Any:
        """Return None when the body is not JSON."""
        try:
            return json.loads(self.content)
        except (ValueError, RecursionError):
            return None

    def check_status(self) -> None:
        if httpx.codes.is_success(self.status_code):
            return
        is_key_refused = self.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN)
        code = FeedErrorCode.KEY_REFUSED if is_key_refused else FeedErrorCode.HTTP_ERROR
        raise FeedError(code, f"{self.host} returned HTTP {self.status_code}")


def parse_url(text: str) -> httpx.URL | None:
    """Return None unless `text` is an absolute URL without credentials."""
    try:
        url = httpx.URL(text)
        is_valid = url.host and 0 <= (url.port or 0) <= MAX_PORT and not url.userinfo
    except (httpx.InvalidURL, ValueError):
        return None
    return url if is_valid else None


def is_encrypted_or_local(url: httpx.URL) -> bool:
    return url.scheme == "https" or (url.scheme == "http" and is_loopback_host(url.host))


def check_url(settings: Settings, url: httpx.URL) -> None:
    if url.host not in settings.feed_allowed_hosts:
        detail = f"host {url.host!r} is not in FEED_ALLOWED_HOSTS"
        raise FeedError(FeedErrorCode.HOST_NOT_ALLOWED, detail, refused_host=url.host)
    if not is_encrypted_or_local(url):
        raise FeedError(FeedErrorCode.HOST_NOT_ALLOWED, f"URL on {url.host} does not use https")


async def send_request(resources: Resources, request: httpx.Request) -> RemoteResponse:
    host = request.url.host
    try:
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            return await follow_redirects(resources, request)
    except (TimeoutError, httpx.TimeoutException) as error:
        detail = f"{host} did not respond within {REQUEST_TIMEOUT_SECONDS} s"
        raise FeedError(FeedErrorCode.TIMEOUT, detail) from error
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        detail = f"request to {host} failed with {type(error).__name__}"
        raise FeedError(FeedErrorCode.UNREACHABLE, detail) from error


async def follow_redirects(resources: Resources, request: httpx.Request) -> RemoteResponse:
    """Follow only a GET's redirects, and only on the same host."""
    host = request.url.host
    for _ in range(MAX_REDIRECT_COUNT + 1):
        check_url(resources.settings, request.url)
        request.extensions["timeout"] = httpx.Timeout(REQUEST_TIMEOUT_SECONDS).as_dict()
        response = await resources.http_client.send(request, stream=True, follow_redirects=False)
        try:
            if response.next_request is None or request.method != "GET":
                content = await read_content(response)
                return RemoteResponse(host, response.status_code, response.headers, content)
        finally:
            await response.aclose()
        request = response.next_request
        if request.url.host != host:
            detail = f"{host} redirected to another host, {request.url.host!r}"
            raise FeedError(FeedErrorCode.HOST_NOT_ALLOWED, detail)
    detail = f"{host} redirected more than {MAX_REDIRECT_COUNT} times"
    raise FeedError(FeedErrorCode.HTTP_ERROR, detail)


async def read_content(response: httpx.Response) -> bytes:
    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > MAX_RESPONSE_SIZE:
            detail = f"response from {response.url.host} exceeds {MAX_RESPONSE_SIZE // MEGABYTE} MB"
            raise FeedError(FeedErrorCode.INVALID_RESPONSE, detail)
    return bytes(content)


async def send_feed_request(
    resources: Resources, feed: Feed, method: str, path: str, fields: dict[str, str | None]
) -> RemoteResponse:
    """Send `fields` that are set, as the query of a GET or the form of a POST."""
    values = {name: value for name, value in fields.items() if value}
    request = resources.http_client.build_request(
        method,
        f"{feed.base_url}/{path}",
        params=values if method == "GET" else None,
        data=values if method == "POST" else None,
    )
    await wait_for_slot(resources, request.url.host, REQUEST_SPACING[feed.protocol])
    response = await send_request(resources, request)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or (
        response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        and "Retry-After" in response.headers
    ):
        await suspend_host(resources, response)
    return response


async def wait_for_slot(resources: Resources, host: str, spacing: timedelta) -> None:
    now = datetime.now(UTC)
    async with resources.create_session.begin() as session:
        slot_end = await session.scalar(
            insert(FeedHost)
            .values(host=host, next_request_at=now + spacing)
            .on_conflict_do_update(
                index_elements=[FeedHost.host],
                set_={"next_request_at": func.greatest(FeedHost.next_request_at, now) + spacing},
                where=FeedHost.next_request_at <= now + MAX_SLOT_WAIT,
            )
            .returning(FeedHost.next_request_at)
        )
    if slot_end is None:
        raise FeedError(FeedErrorCode.RATE_LIMITED, f"requests to {host} are suspended")
    await asyncio.sleep((slot_end - spacing - datetime.now(UTC)).total_seconds())


async def suspend_host(resources: Resources, response: RemoteResponse) -> None:
    delay = min(parse_retry_after(response.headers.get("Retry-After", "")), MAX_RETRY_AFTER)
    async with resources.create_session.begin() as session:
        host = await session.get_one(FeedHost, response.host, with_for_update=True)
        host.next_request_at = max(host.next_request_at, datetime.now(UTC) + delay)
    detail = (
        f"{response.host} returned HTTP {response.status_code}; "
        f"requests resume in {delay.total_seconds():.0f} s"
    )
    raise FeedError(FeedErrorCode.RATE_LIMITED, detail)


def parse_retry_after(value: str) -> timedelta:
    """The header holds a number of seconds or an HTTP date."""
    try:
        if value.isdecimal():
            return timedelta(seconds=int(value))
        return parsedate_to_datetime(value) - datetime.now(UTC)
    except (ValueError, TypeError, OverflowError):
        return DEFAULT_RETRY_AFTER


def compute_retry_delay(attempt_count: int, max_seconds: int = 300) -> timedelta:
    return timedelta(seconds=min(2**attempt_count, max_seconds))

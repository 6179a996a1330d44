import asyncio
from datetime import UTC, datetime, timedelta
from email.utils import format_datetime

import httpx
import pytest
import time_machine

from kerbline.feed import client
from kerbline.feed.client import REQUEST_SPACING, parse_retry_after, wait_for_slot
from kerbline.feed.jobs import poll_due_feeds
from kerbline.feed.models import FeedHost, FeedProtocol
from tests.support.feeds import create_row, get_feed, list_external_ids, poll_now

NOW = datetime(2026, 7, 1, 12, tzinfo=UTC)


def test_markaspot_spacing_stays_under_60_requests_a_minute():
    assert timedelta(minutes=1) / REQUEST_SPACING[FeedProtocol.MARKASPOT] < 60


async def test_concurrent_requests_to_a_host_reserve_consecutive_slots(resources):
    spacing = timedelta(milliseconds=10)
    with time_machine.travel(NOW, tick=False):
        await asyncio.gather(*(wait_for_slot(resources, "feed.example", spacing) for _ in range(3)))

    async with resources.create_session() as session:
        host = await session.get_one(FeedHost, "feed.example")
    assert host.next_request_at == NOW + 3 * spacing


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(100, 1), (301, 2)])
async def test_next_request_waits_for_retry_after(
    georeport, requests_route, resources, elapsed_seconds, expected_count
):
    requests_route.side_effect = [
        httpx.Response(429, headers={"Retry-After": "300"}),
        httpx.Response(200, json=[]),
    ]
    await poll_now(resources)

    with time_machine.travel(datetime.now(UTC) + timedelta(seconds=elapsed_seconds)):
        await poll_due_feeds(resources)

    assert requests_route.call_count == expected_count


@pytest.mark.parametrize(
    ("value", "expected_seconds"),
    [("90", 90), (format_datetime(NOW + timedelta(minutes=2), True), 120), ("", 60), ("-5", 60)],
)
@time_machine.travel(NOW, tick=False)
def test_retry_after_is_parsed(value, expected_seconds):
    assert parse_retry_after(value) == timedelta(seconds=expected_seconds)


async def test_redirect_on_the_same_host_is_followed(
    georeport, requests_route, remote, resources, agent
):
    requests_route.mock(side_effect=None).respond(301, headers={"Location": "/v3/requests.json"})
    remote.get("https://feed.example/v3/requests.json").respond(json=[create_row("1")])

    await poll_now(resources)

    assert await list_external_ids(agent) == ["1"]


async def test_oversized_response_is_refused(georeport, resources, admin, monkeypatch):
    monkeypatch.setattr(client, "MAX_RESPONSE_SIZE", 10)
    georeport.rows = [create_row("1")]

    await poll_now(resources)

    assert (await get_feed(admin))["lastError"]["code"] == "invalid_response"

import asyncio
from datetime import UTC, datetime, timedelta

import httpx
import pytest
import time_machine

from kerbline.areas.models import AreaCounter
from kerbline.feed.jobs import poll_due_feeds
from tests.support.feeds import (
    FEED_KEY,
    create_row,
    get_feed,
    list_external_ids,
    list_reports,
    poll_now,
    put_feed,
)
from tests.support.reports import AREA_RING, INSIDE_POSITION, read_json

OUTSIDE_FIELDS = {"lat": 53.5, "long": -1.5}


async def get_change_number(resources, area):
    async with resources.create_session() as session:
        return (await session.get_one(AreaCounter, area.id)).change_number


def get_window_span(request):
    start, end = (request.url.params[name] for name in ("start_date", "end_date"))
    return datetime.fromisoformat(end) - datetime.fromisoformat(start)


async def test_poll_sends_the_configured_filters(georeport, resources, admin):
    await put_feed(admin, "georeport", serviceCodes=["120", "160"], jurisdictionId="eastwick")

    await poll_now(resources)

    expected = {"service_code": "120,160", "jurisdiction_id": "eastwick", "api_key": FEED_KEY}
    assert expected.items() <= dict(georeport.requests[0].url.params).items()


async def test_first_poll_reads_90_days(georeport, resources):
    await poll_now(resources)

    assert get_window_span(georeport.requests[0]) == timedelta(days=90)


async def test_report_age_starts_at_the_request_time(georeport, resources, agent):
    georeport.rows = [create_row("1", timedelta(days=12))]

    await poll_now(resources)

    [report] = await list_reports(agent)
    expected = datetime.fromisoformat(georeport.rows[0]["requested_datetime"])
    assert datetime.fromisoformat(report["createdAt"]) == expected


async def test_malformed_row_does_not_fail_its_batch(georeport, resources, agent):
    rows = [create_row("1"), "text", create_row("2", lat={"x": 1}), None, create_row("3")]
    georeport.select_page = lambda _, page: rows

    await poll_now(resources)

    assert await list_external_ids(agent) == ["1", "3"]


async def test_skipped_rows_are_counted_once_by_reason(georeport, resources, admin):
    georeport.rows = [
        create_row("1", lat=None),
        create_row("2", **OUTSIDE_FIELDS),
        create_row("3", **OUTSIDE_FIELDS),
    ]

    await poll_now(resources)
    await poll_now(resources)

    assert (await get_feed(admin))["skippedRows"] == [
        {"reason": "missing_position", "count": 1},
        {"reason": "outside_area", "count": 2},
    ]


async def test_poll_without_a_new_report_does_not_take_the_area_lock(georeport, resources, area):
    georeport.rows = [create_row("1"), create_row("2", **OUTSIDE_FIELDS)]
    await poll_now(resources)
    change_number = await get_change_number(resources, area)

    await poll_now(resources)

    assert await get_change_number(resources, area) == change_number


async def test_row_published_hours_late_is_read_by_the_next_poll(georeport, resources, agent):
    await poll_now(resources)
    georeport.rows = [create_row("late", timedelta(hours=20))]

    await poll_now(resources)

    assert await list_external_ids(agent) == ["late"]


async def test_row_published_weeks_late_is_read_by_the_daily_poll(georeport, resources, agent):
    await poll_now(resources)
    georeport.rows = [create_row("late", timedelta(days=20))]

    with time_machine.travel(datetime.now(UTC) + timedelta(hours=25)):
        await poll_due_feeds(resources)

    assert await list_external_ids(agent) == ["late"]


async def test_boundary_change_ingests_rows_that_were_outside(georeport, resources, admin):
    georeport.rows = [create_row("1", timedelta(days=20), **OUTSIDE_FIELDS)]
    await poll_now(resources)
    polygon = [(54.0 if lat == 53.0 else lat, lng) for lat, lng in AREA_RING]
    area = read_json(await admin.get("/area"))
    read_json(await admin.put("/area", json={**area, "polygon": polygon}))

    await poll_now(resources)

    assert await list_external_ids(admin) == ["1"]
    assert (await get_feed(admin))["skippedRows"] == []


async def test_area_change_that_keeps_the_boundary_causes_no_full_read(georeport, resources, admin):
    await poll_now(resources)
    area = read_json(await admin.get("/area"))
    read_json(await admin.put("/area", json={**area, "name": "Westmere"}))

    await poll_now(resources)

    assert get_window_span(georeport.requests[-1]) < timedelta(days=2)


@pytest.mark.parametrize(
    ("result", "expected_code"),
    [
        (httpx.Response(200, html="<h1>Maintenance</h1>"), "invalid_response"),
        (httpx.Response(502, html="<h1>Bad gateway</h1>"), "http_error"),
        (httpx.Response(200, json={"error": "Unknown"}), "invalid_response"),
        (httpx.Response(200, json=[{"code": 400, "description": "Bad"}]), "invalid_response"),
        (httpx.Response(403), "key_refused"),
        (httpx.Response(302, headers={"Location": "https://other.example/"}), "host_not_allowed"),
        (httpx.ConnectError("refused"), "unreachable"),
        (httpx.ReadTimeout("no data"), "timeout"),
    ],
)
async def test_failed_poll_is_shown_to_the_admin(
    georeport, requests_route, resources, admin, result, expected_code
):
    requests_route.side_effect = [result]

    await poll_now(resources)

    feed = await get_feed(admin)
    assert (feed["lastError"]["code"], feed["lastSuccessAt"]) == (expected_code, None)


async def test_window_does_not_advance_after_a_failed_page(georeport, requests_route, resources):
    requests_route.side_effect = [httpx.Response(200, json=[create_row("1")]), httpx.Response(500)]
    await poll_now(resources)
    requests_route.side_effect = georeport.respond

    await poll_now(resources)

    assert get_window_span(georeport.requests[0]) == timedelta(days=90)


async def test_concurrent_job_runs_poll_a_feed_once(georeport, resources):
    await asyncio.gather(*(poll_due_feeds(resources) for _ in range(4)))

    assert len(georeport.requests) == 1


async def test_same_id_from_another_system_is_another_report(
    georeport, remote, resources, admin, agent
):
    georeport.rows = [create_row("1")]
    await poll_now(resources)
    remote.get("https://127.0.0.1/requests.json").side_effect = georeport.respond
    await put_feed(admin, "georeport", baseUrl="https://127.0.0.1")

    await poll_now(resources)

    assert await list_external_ids(agent) == ["1", "127.0.0.1:1"]


@pytest.fixture
async def hanging_poll(georeport, requests_route, resources):
    has_started, may_respond = asyncio.Event(), asyncio.Event()

    async def respond_later(request):
        has_started.set()
        await may_respond.wait()
        return httpx.Response(200, json=[])

    requests_route.side_effect = respond_later
    task = asyncio.create_task(poll_due_feeds(resources))
    await has_started.wait()
    yield task
    may_respond.set()
    await task


async def test_hanging_feed_does_not_block_a_write(hanging_poll, agent):
    response = await agent.post("/reports", json=INSIDE_POSITION)

    assert (response.status_code, hanging_poll.done()) == (201, False)


async def test_hanging_feed_does_not_block_another_area(
    hanging_poll, remote, resources, create_area, create_client
):
    other_admin = await create_client("admin", await create_area())
    await put_feed(other_admin, "georeport", baseUrl="https://feed.example/other")
    remote.get("https://feed.example/other/requests.json").respond(json=[create_row("1")])

    await poll_due_feeds(resources)

    assert (await list_external_ids(other_admin), hanging_poll.done()) == (["1"], False)

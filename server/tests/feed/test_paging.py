import httpx
import pytest

from kerbline.feed import paging
from tests.support.feeds import create_row, create_rows, get_feed, list_external_ids, poll_now

ROW_COUNT = 70
PAGE_SIZE = 20


def select_fixed_size_page(rows, page):
    return rows[(page - 1) * PAGE_SIZE : page * PAGE_SIZE]


def select_page_repeating_the_last(rows, page):
    return select_fixed_size_page(rows, min(page, (len(rows) - 1) // PAGE_SIZE + 1))


def select_newest_rows_without_paging(rows, page):
    return rows[:PAGE_SIZE]


def select_oldest_rows_without_paging(rows, page):
    return rows[-PAGE_SIZE:]


def select_all_rows_without_paging(rows, page):
    return rows


@pytest.mark.parametrize(
    "select_page",
    [
        select_fixed_size_page,
        select_page_repeating_the_last,
        select_newest_rows_without_paging,
        select_oldest_rows_without_paging,
        select_all_rows_without_paging,
    ],
)
async def test_poll_reads_every_row(georeport, resources, admin, select_page):
    georeport.rows = create_rows(ROW_COUNT)
    georeport.select_page = select_page

    await poll_now(resources)

    assert await list_external_ids(admin) == [row["service_request_id"] for row in georeport.rows]
    assert (await get_feed(admin))["lastError"] is None


async def test_poll_terminates_when_the_server_ignores_pages_and_dates(
    georeport, requests_route, resources, admin
):
    requests_route.mock(side_effect=None).respond(json=create_rows(ROW_COUNT))

    await poll_now(resources)

    assert len(await list_external_ids(admin)) == ROW_COUNT
    assert requests_route.call_count == 6


async def test_truncation_that_cannot_be_avoided_is_reported(
    georeport, requests_route, resources, admin, monkeypatch
):
    monkeypatch.setattr(paging, "STANDARD_ROW_LIMIT", PAGE_SIZE)
    requests_route.mock(side_effect=None).respond(json=create_rows(PAGE_SIZE))

    await poll_now(resources)

    assert (await get_feed(admin))["lastError"]["code"] == "incomplete_read"


async def test_404_after_the_last_page_ends_the_read(georeport, requests_route, resources, admin):
    requests_route.side_effect = [httpx.Response(200, json=create_rows(1)), httpx.Response(404)]

    await poll_now(resources)

    assert (await get_feed(admin))["lastSuccessAt"] is not None


@pytest.mark.parametrize("envelope", ["service_requests", "requests"])
async def test_rows_are_read_from_an_envelope(georeport, resources, agent, envelope):
    georeport.rows = [create_row("1")]
    georeport.select_page = lambda rows, page: {envelope: rows}

    await poll_now(resources)

    assert await list_external_ids(agent) == ["1"]

import asyncio

import httpx
import pytest

from kerbline.feed import status_updates
from kerbline.feed.jobs import deliver_status_updates
from tests.support.feeds import (
    BASE_URL,
    FEED_KEY,
    PUSH_KEY,
    create_row,
    get_feed,
    inspect_report,
    list_reports,
    parse_form,
    poll_now,
    put_feed,
    retry_deliveries_now,
)
from tests.support.reports import create_report
from tests.support.workflow import post_close

ACCEPTANCE = httpx.Response(200, json={"service_request_updates": {"update_id": 1}})


def create_refusal(reason):
    error = {"code": 400, "description": f"Bad request: {reason}"}
    return httpx.Response(400, json={"errors": error})


def list_forms(route):
    return [parse_form(call.request) for call in route.calls]


async def get_update_counts(admin):
    feed = await get_feed(admin)
    return {"undelivered": feed["undeliveredUpdateCount"], "failed": feed["failedUpdateCount"]}


@pytest.fixture
async def push_route(fixmystreet, admin, remote):
    await put_feed(admin, "fixmystreet", pushApiKey=PUSH_KEY, jurisdictionId="2514")
    return remote.post(f"{BASE_URL}/servicerequestupdates.json").mock(ACCEPTANCE)


@pytest.fixture
async def closed_report(push_route, fixmystreet, agent):
    report = await fixmystreet.create_report()
    await post_close(agent, report)
    return report


@pytest.fixture
async def report_with_two_updates(push_route, fixmystreet, agent):
    report = await fixmystreet.create_report()
    await inspect_report(agent, report)
    await post_close(agent, report)
    return report


@pytest.fixture
async def markaspot_report(georeport, admin, resources):
    await put_feed(admin, "markaspot")
    georeport.rows = [create_row("12-2027")]
    await poll_now(resources)
    [report] = await list_reports(admin)
    return report


@pytest.fixture
def markaspot_route(remote):
    return remote.post(f"{BASE_URL}/requests/12-2027.json").respond(json={"service_requests": {}})


async def test_push_holds_the_polled_update_and_the_push_credentials(
    closed_report, push_route, fixmystreet, resources
):
    await deliver_status_updates(resources)

    [update] = await fixmystreet.list_updates(closed_report)
    assert list_forms(push_route) == [{"api_key": PUSH_KEY, "jurisdiction_id": "2514", **update}]


async def test_concurrent_job_runs_push_each_update_once_and_in_order(
    report_with_two_updates, push_route, resources
):
    await asyncio.gather(*(deliver_status_updates(resources) for _ in range(4)))

    statuses = [form["status"] for form in list_forms(push_route)]
    assert statuses == ["investigating", "no_further_action"]


async def test_one_failing_push_does_not_delay_another_report(
    closed_report, push_route, fixmystreet, agent, admin, resources
):
    await post_close(agent, await fixmystreet.create_report("102"))
    push_route.side_effect = [httpx.Response(503), ACCEPTANCE]

    await deliver_status_updates(resources)

    assert await get_update_counts(admin) == {"undelivered": 1, "failed": 0}


async def test_failed_push_is_retried_before_the_reports_next_update(
    report_with_two_updates, push_route, resources
):
    push_route.side_effect = [httpx.ConnectError("refused"), ACCEPTANCE, ACCEPTANCE]
    await deliver_status_updates(resources)

    await retry_deliveries_now(resources)

    statuses = [form["status"] for form in list_forms(push_route)]
    assert statuses == ["investigating", "investigating", "no_further_action"]


async def test_failed_push_waits_for_its_backoff(closed_report, push_route, resources, frozen_time):
    push_route.respond(503)
    call_counts = []

    for elapsed_seconds in (0, 1, 1, 3, 1):
        frozen_time.shift(elapsed_seconds)
        await deliver_status_updates(resources)
        call_counts.append(push_route.call_count)

    assert call_counts == [1, 1, 2, 2, 3]


async def test_already_exists_means_delivered(closed_report, push_route, admin, resources):
    push_route.mock(create_refusal("already exists"))

    await deliver_status_updates(resources)

    assert await get_update_counts(admin) == {"undelivered": 0, "failed": 0}


async def test_refused_update_does_not_block_the_next(
    report_with_two_updates, push_route, admin, resources
):
    push_route.side_effect = [create_refusal("not found"), ACCEPTANCE]

    await deliver_status_updates(resources)

    assert await get_update_counts(admin) == {"undelivered": 0, "failed": 1}


@pytest.mark.parametrize(
    "response",
    [
        create_refusal("api_key"),
        create_refusal("jurisdiction_id"),
        httpx.Response(404, html="<h1>Not found</h1>"),
        httpx.Response(200, html="<h1>Sign in</h1>"),
    ],
)
async def test_configuration_error_keeps_the_update(
    closed_report, push_route, admin, resources, response
):
    push_route.mock(response)

    await deliver_status_updates(resources)

    assert await get_update_counts(admin) == {"undelivered": 1, "failed": 0}


async def test_markaspot_receives_only_a_note_for_an_open_report(
    markaspot_report, markaspot_route, agent, resources
):
    await inspect_report(agent, markaspot_report)

    await deliver_status_updates(resources)

    expected = {"api_key": FEED_KEY, "status_notes": "An officer has inspected the vehicle."}
    assert list_forms(markaspot_route) == [expected]


async def test_markaspot_receives_closed_for_an_ended_report(
    markaspot_report, markaspot_route, agent, resources
):
    await post_close(agent, markaspot_report)

    await deliver_status_updates(resources)

    assert [form["status"] for form in list_forms(markaspot_route)] == ["closed"]


async def test_update_of_a_report_that_markaspot_deleted_fails(
    markaspot_report, markaspot_route, agent, admin, resources
):
    markaspot_route.respond(404, json={"error": {"code": 404, "description": "Not found."}})
    await post_close(agent, markaspot_report)

    await deliver_status_updates(resources)

    assert await get_update_counts(admin) == {"undelivered": 0, "failed": 1}


async def test_update_is_not_sent_to_a_system_that_replaced_its_own(
    markaspot_report, markaspot_route, remote, agent, admin, resources
):
    markaspot_route.respond(503)
    await post_close(agent, markaspot_report)
    await deliver_status_updates(resources)
    new_route = remote.post(host="127.0.0.1").respond(json={})
    await put_feed(admin, "markaspot", baseUrl="https://127.0.0.1")

    await retry_deliveries_now(resources)

    assert not new_route.called


async def test_georeport_feed_queues_no_update(georeport, agent, admin, resources):
    georeport.rows = [create_row("1")]
    await poll_now(resources)
    await post_close(agent, (await list_reports(agent))[0])

    await deliver_status_updates(resources)

    assert await get_update_counts(admin) == {"undelivered": 0, "failed": 0}


async def test_derivation_error_in_one_area_does_not_block_another(
    closed_report, push_route, resources, create_area, create_client, monkeypatch
):
    other_area = await create_area()
    await put_feed(await create_client("admin", other_area), "fixmystreet")
    await create_report(await create_client("agent", other_area))
    list_messages = status_updates.list_messages

    async def raise_in_other_area(session, feed, latest_number):
        if feed.area_id == other_area.id:
            raise KeyError("status")
        return await list_messages(session, feed, latest_number)

    monkeypatch.setattr(status_updates, "list_messages", raise_in_other_area)

    await deliver_status_updates(resources)

    assert push_route.call_count == 1

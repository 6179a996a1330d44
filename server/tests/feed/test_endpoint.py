import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from kerbline.feed.jobs import deliver_status_updates
from tests.support.feeds import FakeFixMyStreet, get_feed, list_reports, parse_xml, put_feed
from tests.support.reports import get_history, get_report
from tests.support.workflow import post_close


def read_error(response):
    return response.status_code, parse_xml(response).findtext("error/code")


async def test_service_list_offers_the_vehicle_service_without_a_key(fixmystreet, anonymous):
    service = parse_xml(await anonymous.get(f"{fixmystreet.endpoint}/services.xml")).find("service")

    assert service.findtext("service_code") == "abandoned_vehicle"
    assert service.findtext("metadata") == "true"


async def test_service_definition_asks_for_the_fixmystreet_id(fixmystreet, anonymous):
    response = await anonymous.get(f"{fixmystreet.endpoint}/services/abandoned_vehicle.xml")

    attribute = parse_xml(response).find("attributes/attribute")
    assert attribute.findtext("code") == "fixmystreet_id"
    assert attribute.findtext("automated") == "server_set"


async def test_posted_request_becomes_a_new_public_report(fixmystreet, agent):
    report = await get_report(agent, await fixmystreet.create_report("101"))

    assert (report["status"], report["source"], report["externalId"]) == ("new", "public", "101")


async def test_posted_request_starts_the_history_with_the_citizen(fixmystreet, agent):
    [event] = await get_history(agent, await fixmystreet.create_report())

    assert (event["type"], event["actorRole"]) == ("report_created", "citizen")


async def test_resent_request_returns_the_same_id(fixmystreet, agent):
    results = await asyncio.gather(*(fixmystreet.create_report("101") for _ in range(3)))

    [report] = await list_reports(agent)
    assert results == [{"id": report["id"]}] * 3


async def test_resent_request_without_fixmystreet_id_returns_the_same_id(fixmystreet):
    assert await fixmystreet.create_report("") == await fixmystreet.create_report("")


@pytest.mark.parametrize("api_key", ["wrong", "", "clé"])
async def test_request_with_a_wrong_key_returns_403(fixmystreet, agent, api_key):
    response = await fixmystreet.post_request(api_key=api_key)

    assert read_error(response) == (403, "403")
    assert await list_reports(agent) == []


async def test_update_list_with_a_wrong_key_returns_403(fixmystreet):
    assert read_error(await fixmystreet.get_updates(api_key="wrong")) == (403, "403")


async def test_wrong_key_is_shown_to_the_admin(fixmystreet, admin):
    await fixmystreet.post_request(api_key="wrong")

    assert (await get_feed(admin))["lastError"]["code"] == "key_refused"


@pytest.mark.parametrize(
    "fields", [{"lat": ""}, {"lat": "north"}, {"lat": "nan"}, {"long": "181"}, {"service_code": ""}]
)
async def test_invalid_request_returns_400(fixmystreet, fields):
    assert read_error(await fixmystreet.post_request(**fields)) == (400, "400")


async def test_resent_request_outside_the_area_is_counted_once(fixmystreet, admin):
    responses = [await fixmystreet.post_request(lat="48", long="2") for _ in range(2)]

    assert [response.status_code for response in responses] == [400, 400]
    assert (await get_feed(admin))["skippedRows"] == [{"reason": "outside_area", "count": 1}]


@pytest.mark.parametrize("area_id", [uuid4(), "not-a-uuid"], ids=["unknown", "malformed"])
async def test_endpoint_of_an_unknown_area_returns_404(anonymous, area_id):
    response = await anonymous.get(f"/open311/{area_id}/v2/services.xml")

    assert read_error(response) == (404, "404")


@pytest.mark.parametrize("path", ["services/pothole.xml", "discovery.xml"])
async def test_unknown_resource_returns_404(fixmystreet, anonymous, path):
    assert read_error(await anonymous.get(f"{fixmystreet.endpoint}/{path}")) == (404, "404")


async def test_description_keeps_xml_special_characters(fixmystreet, agent):
    description = "<b>Citroën</b> & \"van\" ]]> 'left' 🚐"

    report = await get_report(agent, await fixmystreet.create_report(description=description))

    assert report["citizenDescription"] == description


async def test_description_loses_control_characters(fixmystreet, agent):
    report = await fixmystreet.create_report(description="Red\x00 van\x1b\r\nby the gate")

    assert (await get_report(agent, report))["citizenDescription"] == "Red van\nby the gate"


async def test_overlong_description_is_shortened(fixmystreet, agent):
    report = await fixmystreet.create_report(description="a" * 5000)

    assert (await get_report(agent, report))["citizenDescription"] == "a" * 3999 + "…"


async def test_resent_comment_joins_the_timeline_once(fixmystreet, agent):
    report = await fixmystreet.create_report()

    for _ in range(2):
        await fixmystreet.post_comment(report, description="Still here")

    [_, event] = await get_history(agent, report)
    assert (event["type"], event["details"]) == ("citizen_comment", {"text": "Still here"})


async def test_resent_comment_gets_the_same_update_id(fixmystreet):
    report = await fixmystreet.create_report()

    responses = [await fixmystreet.post_comment(report) for _ in range(2)]

    first_id, second_id = (
        parse_xml(response).findtext("request_update/update_id") for response in responses
    )
    assert first_id
    assert second_id == first_id


async def test_comment_gives_the_report_a_new_version(fixmystreet, agent):
    report = await fixmystreet.create_report()

    await fixmystreet.post_comment(report)

    assert (await get_report(agent, report))["version"] == 2


async def test_comment_on_a_report_of_another_area_returns_404(
    fixmystreet, anonymous, create_area, create_client
):
    other_area = await create_area()
    await put_feed(await create_client("admin", other_area), "fixmystreet")
    other_report = await FakeFixMyStreet(anonymous, other_area).create_report()

    assert read_error(await fixmystreet.post_comment(other_report)) == (404, "404")


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_times"),
    [
        ("2026-07-01T11:00:00+01:00", "2026-07-01T13:00:00+01:00", ["2026-07-01T11:30:00Z"]),
        ("2026-07-01T10:00:00+01:00", "2026-07-01T12:00:00+01:00", []),
    ],
)
async def test_poll_window_is_read_with_its_british_summer_time_offset(
    fixmystreet, agent, resources, start_date, end_date, expected_times
):
    report = await fixmystreet.create_report()
    await post_close(agent, report)
    with time_machine.travel(datetime(2026, 7, 1, 11, 30, 0, 250_000, UTC), tick=False):
        await deliver_status_updates(resources)

    updates = await fixmystreet.list_updates(report, start_date=start_date, end_date=end_date)

    assert [update["updated_datetime"] for update in updates] == expected_times


async def test_poll_window_without_an_offset_returns_400(fixmystreet):
    response = await fixmystreet.get_updates(start_date="2026-07-01T11:00:00")

    assert read_error(response) == (400, "400")


async def test_update_is_undelivered_until_fixmystreet_polls(fixmystreet, agent, admin, resources):
    await post_close(agent, await fixmystreet.create_report())
    await deliver_status_updates(resources)
    count_before_poll = (await get_feed(admin))["undeliveredUpdateCount"]

    await fixmystreet.get_updates()

    assert (count_before_poll, (await get_feed(admin))["undeliveredUpdateCount"]) == (1, 0)

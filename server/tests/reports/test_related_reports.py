import pytest

from tests.support.reports import (
    INSIDE_POSITION,
    create_report,
    put_sheet,
    read_json,
)
from tests.support.workflow import post_close, read_error

METRES_PER_LATITUDE_DEGREE = 111_195


async def create_report_to_the_north(agent, distance_metres):
    lat = INSIDE_POSITION["lat"] + distance_metres / METRES_PER_LATITUDE_DEGREE
    return await create_report(agent, lat=lat)


async def create_report_with_plate(agent, plate):
    report = await create_report(agent)
    read_json(await put_sheet(agent, report, plate=plate))
    return report


async def find_related_ids(client, **params):
    groups = read_json(await client.get("/related-reports", params=params))
    return {name: [report["id"] for report in reports] for name, reports in groups.items()}


async def test_nearby_lists_reports_within_50_metres_nearest_first(agent):
    await create_report_to_the_north(agent, 51)
    far_report = await create_report_to_the_north(agent, 49)
    near_report = await create_report_to_the_north(agent, 10)

    related = await find_related_ids(agent, **INSIDE_POSITION)

    assert related["nearby"] == [near_report["id"], far_report["id"]]


async def test_nearby_omits_ended_and_excluded_reports(agent):
    await post_close(agent, await create_report(agent))
    report = await create_report(agent)

    assert (await find_related_ids(agent, **INSIDE_POSITION, excludeId=report["id"]))[
        "nearby"
    ] == []


async def test_plate_matches_are_split_into_open_reports_and_earlier_cases(agent):
    ended_report = await create_report_with_plate(agent, "KX09RTV")
    await post_close(agent, ended_report)
    open_report = await create_report_with_plate(agent, "KX-09-RTV")
    await create_report_with_plate(agent, "KX09-RTW")

    assert await find_related_ids(agent, plate="kx09 rtv") == {
        "nearby": [],
        "samePlate": [open_report["id"]],
        "earlierCases": [ended_report["id"]],
    }


@pytest.mark.parametrize("plate", ["UNKNOWN", ""])
async def test_placeholder_plate_matches_nothing(agent, plate):
    await create_report_with_plate(agent, plate)

    assert (await find_related_ids(agent, plate=plate))["samePlate"] == []


async def test_related_reports_omit_other_areas(agent, create_area, create_client):
    await create_report_with_plate(await create_client("agent", await create_area()), "KX09RTV")

    related = await find_related_ids(agent, **INSIDE_POSITION, plate="KX09RTV")

    assert related == {"nearby": [], "samePlate": [], "earlierCases": []}


async def test_related_reports_return_422_when_lng_is_missing(agent):
    response = await agent.get("/related-reports", params={"lat": 52.5})

    assert read_error(response) == (422, "validation_failed")

from datetime import datetime

import pytest
import time_machine

from tests.support.report_rows import create_report_with_columns
from tests.support.reports import read_json

# A Wednesday. Europe/London changed to summer time on Sunday 28 March.
NOW = "2027-04-07T12:00Z"
# Status, created, inspected, ended.
REPORT_HISTORIES = [
    ("new", "2027-04-04T23:30Z", None, None),  # Monday 00:30 local time
    ("new", "2027-04-04T22:30Z", None, None),  # Sunday 23:30 local time
    ("inspected", "2027-03-31T11:00Z", "2027-04-01T11:00Z", None),
    ("approved", "2027-03-20T12:00Z", "2027-03-22T12:00Z", None),
    ("scheduled", "2026-11-01T12:00Z", "2026-12-01T12:00Z", None),
    ("collected", "2027-03-23T12:00Z", "2027-03-29T12:00Z", "2027-04-02T12:00Z"),
    ("collected", "2027-03-22T12:00Z", "2027-03-25T12:00Z", "2027-04-06T12:00Z"),
    ("collected", "2026-06-01T12:00Z", "2026-06-21T12:00Z", "2026-09-01T12:00Z"),
    ("not_found", "2027-03-01T12:00Z", "2027-03-05T12:00Z", "2027-04-06T12:00Z"),
    ("closed_invalid", "2027-03-30T12:00Z", None, "2027-03-31T12:00Z"),
]


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel(datetime.fromisoformat(NOW), tick=False):
        yield


@pytest.fixture
async def insights(resources, agent):
    for status, *instants in REPORT_HISTORIES:
        created_at, inspected_at, ended_at = (
            instant and datetime.fromisoformat(instant) for instant in instants
        )
        await create_report_with_columns(
            resources,
            agent,
            status=status,
            created_at=created_at,
            inspected_at=inspected_at,
            ended_at=ended_at,
        )
    await create_report_with_columns(resources, agent, is_in_area=False)
    return read_json(await agent.get("/insights"))


async def count_archive_matches(client, **params):
    params = {name: value for name, value in params.items() if value is not None}
    return len(read_json(await client.get("/archive", params=params))["reports"])


async def test_open_reports_are_counted_by_status(insights):
    counts = {item["status"]: item["count"] for item in insights["openByStatus"]}

    assert counts == {"new": 2, "inspected": 1, "submitted": 0, "approved": 1, "scheduled": 1}
    assert insights["openCount"] == 5


async def test_open_reports_are_counted_by_age(insights):
    bands = [(band["minDays"], band["maxDays"], band["count"]) for band in insights["openByAge"]]

    assert bands == [(0, 6, 2), (7, 13, 1), (14, 29, 1), (30, None, 1)]


async def test_reports_are_counted_in_their_local_week(insights):
    counts = [week["reportedCount"] for week in insights["weeks"]]

    assert counts == [0, 0, 0, 0, 0, 0, 1, 0, 1, 2, 3, 1]


async def test_outcomes_are_counted_in_the_week_that_they_ended(insights):
    outcomes = [
        (week["collectedCount"], week["notFoundCount"], week["closedInvalidCount"])
        for week in insights["weeks"]
    ]

    assert outcomes == [(0, 0, 0)] * 10 + [(1, 0, 1), (1, 1, 0)]


async def test_week_instants_follow_a_change_to_summer_time(insights):
    week = insights["weeks"][-3]

    assert (week["startDate"], week["startsAt"], week["endsAt"]) == (
        "2027-03-22",
        "2027-03-22T00:00:00Z",
        "2027-03-28T23:00:00Z",
    )


async def test_median_days_to_inspection_covers_the_twelve_weeks(insights):
    assert insights["medianDaysToInspection"] == 3  # 1, 2, 3, 4 and 6 days


async def test_median_days_to_removal_covers_collections_in_the_twelve_weeks(insights):
    assert insights["medianDaysToRemoval"] == 12.5  # 10 and 15 days


async def test_each_age_band_opens_a_list_of_its_size(agent, insights):
    statuses = [item["status"] for item in insights["openByStatus"]]

    list_sizes = [
        await count_archive_matches(
            agent, status=statuses, createdFrom=band["createdFrom"], createdTo=band["createdTo"]
        )
        for band in insights["openByAge"]
    ]

    assert list_sizes == [band["count"] for band in insights["openByAge"]]


async def test_area_without_reports_has_no_medians(create_area, create_client, insights):
    other_admin = await create_client("admin", await create_area())

    empty = read_json(await other_admin.get("/insights"))

    assert (empty["medianDaysToInspection"], empty["medianDaysToRemoval"]) == (None, None)


async def test_operator_cannot_read_insights(operator):
    assert (await operator.get("/insights")).status_code == 403

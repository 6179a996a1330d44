from datetime import UTC, datetime

import pytest

from kerbline.reports import archive
from tests.support.report_rows import create_report_with_columns
from tests.support.reports import create_report, put_sheet, read_json

JANUARY_1 = datetime(2020, 1, 1, tzinfo=UTC)
FEBRUARY_1 = datetime(2020, 2, 1, tzinfo=UTC)


async def search_ids(client, **params):
    page = read_json(await client.get("/archive", params=params))
    return [report["id"] for report in page["reports"]]


@pytest.fixture
async def report(agent):
    await create_report(agent, address="1 Mill Lane")
    report = await create_report(agent, address="12 Rue de l'Église")
    await put_sheet(
        agent, report, plate="TÜ-AB 123", vin="WF0AXXGCDA1234567", notes="Οδός Πατησίων, 50% rust"
    )
    return report


@pytest.mark.parametrize(
    "query",
    ["tüab1", "TU AB-123", "b12", "gcda12", "de l’eglise", "οδος πατ", "50% RUST", "-0002"],
)
async def test_search_matches_part_of_a_field_ignoring_case_and_separators(agent, report, query):
    assert await search_ids(agent, query=query) == [report["id"]]


@pytest.mark.parametrize("query", ["m%lane", "m_ll", "m％lane", "\\", "/", " - "])
async def test_search_has_no_wildcards(agent, report, query):
    assert await search_ids(agent, query=query) == []


async def test_search_does_not_match_across_two_fields(agent, report):
    assert await search_ids(agent, query="123WF0") == []


async def test_search_follows_a_changed_plate(agent, report):
    await put_sheet(agent, report, plate="ZZ99-ZZZ", version=1)

    assert await search_ids(agent, query="zz99") == [report["id"]]
    assert await search_ids(agent, query="tüab") == []


async def test_search_follows_a_corrected_address(agent):
    report = await create_report(agent, address="1 Mill Lane")
    correction = {"lat": 52.5, "lng": -1.5, "address": "3 Quay Street", "version": 1}
    await agent.patch(f"/reports/{report['id']}", json=correction)

    assert await search_ids(agent, query="quay") == [report["id"]]


async def test_search_finds_a_report_that_ended_long_ago(resources, agent):
    report = await create_report_with_columns(
        resources, agent, address="Mill Lane", status="collected", ended_at=JANUARY_1
    )

    assert await search_ids(agent, query="mill") == [report["id"]]


async def test_operator_finds_only_reports_from_approval_onwards(resources, agent, operator):
    await create_report(agent, address="Mill Lane")
    approved_report = await create_report_with_columns(
        resources, agent, address="Mill Lane", status="approved"
    )

    assert await search_ids(operator, query="mill") == [approved_report["id"]]


async def test_operator_receives_no_citizen_description(resources, agent, operator):
    await create_report_with_columns(
        resources, agent, status="approved", citizen_description="From Ann at number 4"
    )

    page = read_json(await operator.get("/archive"))

    assert page["reports"][0]["citizenDescription"] is None


async def test_search_excludes_other_areas(create_area, create_client, report):
    other_agent = await create_client("agent", await create_area())

    assert await search_ids(other_agent, query="mill") == []


async def test_status_filter_accepts_several_statuses(resources, agent):
    for status in ("submitted", "approved", "collected"):
        await create_report_with_columns(resources, agent, status=status)

    page = read_json(await agent.get("/archive?status=submitted&status=collected"))

    assert [report["status"] for report in page["reports"]] == ["collected", "submitted"]


@pytest.mark.parametrize("prefix", ["created", "ended"])
async def test_date_filter_includes_its_start_and_excludes_its_end(resources, agent, prefix):
    first_report = await create_report_with_columns(resources, agent, **{f"{prefix}_at": JANUARY_1})
    await create_report_with_columns(resources, agent, **{f"{prefix}_at": FEBRUARY_1})
    params = {f"{prefix}From": JANUARY_1.isoformat(), f"{prefix}To": FEBRUARY_1.isoformat()}

    assert await search_ids(agent, **params) == [first_report["id"]]


async def test_pages_run_from_newest_to_oldest(agent, monkeypatch):
    monkeypatch.setattr(archive, "ARCHIVE_PAGE_SIZE", 2)
    ids = [(await create_report(agent))["id"] for _ in range(3)]

    pages = [read_json(await agent.get("/archive", params={"offset": offset})) for offset in (0, 2)]

    assert [page["hasMore"] for page in pages] == [True, False]
    assert [report["id"] for page in pages for report in page["reports"]] == ids[::-1]


async def test_query_with_a_nul_character_returns_422(agent):
    response = await agent.get("/archive?query=a%00b")

    assert response.status_code == 422

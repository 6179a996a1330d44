import asyncio
from collections import ChainMap
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from kerbline.areas.models import AreaCounter
from kerbline.reports.changes import stamp_report
from kerbline.reports.models import Report
from kerbline.sync import delta
from tests.support.media import add_citizen_content
from tests.support.reports import create_report, post_offence, put_sheet, read_json
from tests.support.workflow import (
    create_approved_report,
    create_inspected_report,
    create_submitted_report,
    post_action,
    post_close,
    post_decision,
    post_hold,
    post_operation,
    put_drawing,
    read_error,
    upload_drawing_image,
)


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(delta, "PAGE_SIZE", 2)


async def read_delta(client, cursor=None):
    return read_json(await client.get("/reports", params={"since": cursor} if cursor else {}))


async def read_pages(client, cursor=None):
    pages = [await read_delta(client, cursor)]
    while pages[-1]["hasMore"]:
        pages.append(await read_delta(client, pages[-1]["cursor"]))
    return pages


def list_ids(records):
    return [record["id"] for record in records]


def get_versions(pages):
    return {report["id"]: report["version"] for page in pages for report in page["reports"]}


async def create_ended_report(agent, resources, age_days):
    report = read_json(await post_close(agent, await create_report(agent)))
    async with resources.create_session.begin() as session:
        row = await session.get_one(Report, report["id"])
        row.ended_at = datetime.now(UTC) - timedelta(days=age_days)
    return report


async def test_delta_returns_only_reports_changed_after_the_cursor(agent):
    changed_report = await create_report(agent)
    await create_report(agent)
    cursor = (await read_delta(agent))["cursor"]

    await put_sheet(agent, changed_report)

    assert list_ids((await read_delta(agent, cursor))["reports"]) == [changed_report["id"]]


@pytest.mark.usefixtures("small_pages")
async def test_delta_pages_through_reports_that_share_a_change_number(agent, approver, operator):
    reports = [await create_approved_report(agent, approver) for _ in range(5)]
    await post_operation(operator, reports)

    pages = await read_pages(agent)

    assert [len(page["reports"]) for page in pages] == [2, 2, 1]
    assert get_versions(pages).keys() == set(list_ids(reports))


@pytest.mark.usefixtures("small_pages")
async def test_every_page_of_a_first_sync_omits_reports_that_ended_over_30_days_ago(
    agent, resources
):
    open_reports = [await create_report(agent) for _ in range(2)]
    await create_ended_report(agent, resources, 31)
    recent_report = await create_ended_report(agent, resources, 29)

    pages = await read_pages(agent)

    assert list(get_versions(pages)) == list_ids([*open_reports, recent_report])
    assert [page["removedIds"] for page in pages] == [[], []]


async def test_delta_lists_a_withdrawn_report_as_removed_for_operators(agent, approver, operator):
    report = await create_approved_report(agent, approver)
    cursor = (await read_delta(operator))["cursor"]

    await post_hold(agent, report)
    await post_action(approver, report, "withdraw-approval", note="Stolen")

    page = await read_delta(operator, cursor)
    assert (page["reports"], page["removedIds"]) == ([], [report["id"]])


async def test_delta_tells_operators_nothing_about_unapproved_reports(agent, operator):
    cursor = (await read_delta(operator))["cursor"]

    await create_submitted_report(agent)

    page = await read_delta(operator, cursor)
    assert (page["reports"], page["removedIds"]) == ([], [])


async def test_delta_returns_an_operation_that_a_hold_changed(agent, approver, operator):
    reports = [await create_approved_report(agent, approver) for _ in range(2)]
    operations = [read_json(await post_operation(operator, [report])) for report in reports]
    cursor = (await read_delta(operator))["cursor"]

    await post_hold(agent, reports[0])

    assert list_ids((await read_delta(operator, cursor))["operations"]) == [operations[0]["id"]]


@pytest.mark.usefixtures("small_pages")
async def test_delta_returns_earlier_operations_on_the_last_page(agent, approver, operator):
    await post_operation(operator, [await create_approved_report(agent, approver)])
    for _ in range(2):
        await create_approved_report(agent, approver)

    assert [len(page["operations"]) for page in await read_pages(operator)] == [0, 1]


async def test_delta_returns_no_operations_to_agents(agent, approver, operator):
    await post_operation(operator, [await create_approved_report(agent, approver)])

    assert (await read_delta(agent))["operations"] == []


async def test_delta_returns_nothing_from_another_area(
    agent, approver, operator, create_area, create_client
):
    await post_operation(operator, [await create_approved_report(agent, approver)])

    page = await read_delta(await create_client("operator", await create_area()))

    assert (page["reports"], page["operations"]) == ([], [])


@pytest.mark.parametrize("cursor", ["2027-01-01T00:00:00Z", "e30=", "é"])
async def test_delta_returns_410_when_cursor_is_malformed(agent, cursor):
    response = await agent.get("/reports", params={"since": cursor})

    assert read_error(response) == (410, "cursor_expired")


async def test_delta_returns_410_for_the_cursor_of_another_role(agent, operator):
    cursor = (await read_delta(agent))["cursor"]

    response = await operator.get("/reports", params={"since": cursor})

    assert read_error(response) == (410, "cursor_expired")


@pytest.mark.parametrize("restored_values", [{"epoch": uuid4()}, {"change_number": 0}])
async def test_delta_returns_410_after_a_database_restore(agent, resources, restored_values):
    await create_report(agent)
    cursor = (await read_delta(agent))["cursor"]
    async with resources.create_session.begin() as session:
        await session.execute(update(AreaCounter).values(restored_values))

    response = await agent.get("/reports", params={"since": cursor})

    assert read_error(response) == (410, "cursor_expired")


async def test_delta_returns_a_write_that_was_uncommitted_during_the_previous_read(
    agent, resources, area
):
    report = await create_report(agent)
    async with resources.create_session.begin() as session:
        write = await begin_area_write(AreaContext(session, area.id, None, ActorRole.SYSTEM))
        stamp_report(write, await session.get_one(Report, report["id"]))
        await session.flush()
        cursor = (await read_delta(agent))["cursor"]

    assert get_versions(await read_pages(agent, cursor)) == {report["id"]: 2}


@pytest.mark.usefixtures("small_pages")
async def test_first_sync_includes_a_report_that_changes_during_the_request(agent, monkeypatch):
    report = await create_report(agent)
    list_changed_reports = delta.list_changed_reports

    async def list_reports_after_a_write(*arguments):
        read_json(await put_sheet(agent, report))
        return await list_changed_reports(*arguments)

    monkeypatch.setattr(delta, "list_changed_reports", list_reports_after_a_write)

    page = await read_delta(agent)

    assert [record["id"] for record in page["reports"]] == [report["id"]]


async def test_delta_reader_misses_no_change_of_concurrent_writers(agent):
    async def write_reports():
        versions = {}
        for _ in range(8):
            sheet = read_json(await put_sheet(agent, await create_report(agent)))
            versions[sheet["reportId"]] = sheet["reportVersion"]
        return versions

    writers = asyncio.gather(*(write_reports() for _ in range(6)))
    pages = await read_pages(agent)
    while not writers.done():
        pages += await read_pages(agent, pages[-1]["cursor"])
    pages += await read_pages(agent, pages[-1]["cursor"])

    assert get_versions(pages) == dict(ChainMap(*await writers))


@pytest.mark.parametrize("role", ["agent", "operator"])
async def test_delta_returns_the_same_record_as_a_single_read(
    role, resources, area, agent, approver, operator
):
    report = await create_inspected_report(agent)
    read_json(await post_offence(agent, report))
    read_json(await put_drawing(agent, report, await upload_drawing_image(agent, report)))
    await add_citizen_content(resources, area, report, "Flat tyres")
    report = read_json(await post_action(agent, report, "submit"))
    read_json(await post_decision(approver, report))
    client = {"agent": agent, "operator": operator}[role]

    page = await read_delta(client)

    assert page["reports"] == [read_json(await client.get(f"/reports/{report['id']}"))]

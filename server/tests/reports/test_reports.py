import asyncio

from tests.support.reports import (
    INSIDE_POSITION,
    OUTSIDE_POSITION,
    create_report,
    get_history,
    put_sheet,
    read_json,
)
from tests.support.workflow import (
    create_submitted_report,
    post_close,
    read_error,
    read_field_errors,
)


async def patch_report(agent, report, **fields):
    body = {**INSIDE_POSITION, "version": report["version"], **fields}
    return await agent.patch(f"/reports/{report['id']}", json=body)


async def test_create_report_returns_422_outside_the_area(agent):
    response = await agent.post("/reports", json=OUTSIDE_POSITION)

    assert (response.status_code, response.json()) == (
        422,
        {"code": "outside_area", "detail": "Outside your intervention area"},
    )


async def test_create_report_accepts_a_position_on_the_edge(agent):
    assert (await create_report(agent, lat=52.0))["status"] == "new"


async def test_address_falls_back_to_the_coordinates(agent):
    assert (await create_report(agent, address=" "))["address"] == "52.50000, -1.50000"


async def test_concurrent_reports_get_consecutive_reference_numbers(agent):
    reports = await asyncio.gather(*(create_report(agent) for _ in range(3)))

    assert sorted(report["referenceNumber"][-4:] for report in reports) == ["0001", "0002", "0003"]


async def test_correct_position_records_changed_fields_in_history(agent):
    report = await create_report(agent, address="1 Mill Lane")

    read_json(await patch_report(agent, report, lat=52.6, address="1 Mill Lane"))

    assert (await get_history(agent, report))[-1]["diff"] == {"lat": {"from": 52.5, "to": 52.6}}


async def test_correct_position_returns_422_outside_the_area(agent):
    response = await patch_report(agent, await create_report(agent), **OUTSIDE_POSITION)

    assert read_error(response) == (422, "outside_area")


async def test_correct_position_returns_409_when_version_is_stale(agent):
    report = await create_report(agent)
    await put_sheet(agent, report)

    assert read_error(await patch_report(agent, report)) == (409, "version_conflict")


async def test_correct_position_returns_409_after_submission(agent):
    response = await patch_report(agent, await create_submitted_report(agent))

    assert read_error(response) == (409, "invalid_status")


async def test_close_returns_422_when_reason_is_other_without_a_note(agent):
    response = await post_close(agent, await create_report(agent), reasonCode="other")

    assert read_field_errors(response) == {"note": "required"}

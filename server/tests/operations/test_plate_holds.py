from tests.support.reports import create_report, get_report, put_sheet, read_json
from tests.support.workflow import (
    create_approved_report,
    create_inspected_report,
    create_submitted_report,
    get_status,
    post_decision,
    post_hold,
    post_operation,
    read_error,
)


async def test_hold_unschedules_another_report_with_the_same_plate(agent, approver, operator):
    scheduled_report = await create_approved_report(agent, approver, plate="BD62-LNW")
    read_json(await post_operation(operator, [scheduled_report]))

    read_json(await post_hold(agent, await create_inspected_report(agent, plate="BD62LNW")))

    assert await get_status(agent, scheduled_report) == "approved"


async def test_hold_does_not_extend_to_a_report_with_the_same_placeholder_plate(agent):
    other_report = await create_inspected_report(agent, plate="UNKNOWN")

    read_json(await post_hold(agent, await create_inspected_report(agent, plate="UNKNOWN")))

    assert (await get_report(agent, other_report))["hold"] is None


async def test_approval_returns_409_when_an_earlier_report_of_the_plate_is_held(agent, approver):
    read_json(await post_hold(agent, await create_inspected_report(agent, plate="BD62-LNW")))
    report = await create_submitted_report(agent, plate="BD62-LNW")

    assert read_error(await post_decision(approver, report)) == (409, "plate_held")


async def test_scheduling_returns_409_while_another_report_of_the_plate_is_held(
    agent, approver, operator
):
    report = await create_approved_report(agent, approver, plate="BD62-LNW")
    read_json(await post_hold(agent, await create_inspected_report(agent, plate="BD62-LNW")))
    read_json(await approver.delete(f"/reports/{report['id']}/hold"))

    assert read_error(await post_operation(operator, [report])) == (409, "plate_held")


async def test_plate_saved_on_a_held_report_unschedules_its_other_report(agent, approver, operator):
    scheduled_report = await create_approved_report(agent, approver, plate="BD62-LNW")
    read_json(await post_operation(operator, [scheduled_report]))
    held_report = read_json(await post_hold(agent, await create_report(agent)))

    read_json(await put_sheet(agent, held_report, plate="BD62-LNW"))

    assert await get_status(agent, scheduled_report) == "approved"


async def test_reformatting_the_plate_does_not_renew_a_released_hold(agent, approver):
    other_report = await create_inspected_report(agent, plate="BD62-LNW")
    held_report = await create_inspected_report(agent, plate="BD62-LNW")
    read_json(await post_hold(agent, held_report))
    read_json(await approver.delete(f"/reports/{other_report['id']}/hold"))

    read_json(await put_sheet(agent, held_report, plate="BD62LNW", version=1))

    assert (await get_report(agent, other_report))["hold"] is None


async def test_plate_held_error_names_the_plate(agent, approver):
    read_json(await post_hold(agent, await create_inspected_report(agent, plate="BD62-LNW")))
    report = await create_submitted_report(agent, plate="BD62-LNW")

    response = await post_decision(approver, report)

    assert response.json()["fieldErrors"][0]["params"] == {"plate": "BD62-LNW"}

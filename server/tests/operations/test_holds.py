import asyncio

import pytest

from tests.support.reports import create_report, get_history, get_report, read_json
from tests.support.workflow import (
    create_started_operation,
    create_submitted_report,
    get_operation,
    get_status,
    post_close,
    post_decision,
    post_hold,
    post_operation,
    read_error,
    read_field_errors,
)


async def test_held_report_cannot_be_approved(agent, approver):
    report = await create_submitted_report(agent)
    await post_hold(agent, report)

    assert read_error(await post_decision(approver, report)) == (409, "report_held")


async def test_held_report_cannot_be_scheduled(approver, operator, report):
    await post_hold(approver, report)

    assert read_error(await post_operation(operator, [report])) == (409, "report_held")


async def test_released_report_can_be_scheduled(approver, operator, report):
    await post_hold(approver, report)

    await approver.delete(f"/reports/{report['id']}/hold")

    assert (await post_operation(operator, [report])).status_code == 201


async def test_release_without_a_hold_changes_nothing(approver, report):
    assert read_json(await approver.delete(f"/reports/{report['id']}/hold")) == report


async def test_second_hold_does_not_replace_the_first(agent, report):
    await post_hold(agent, report)

    response = await post_hold(agent, report, reasonCode="owner_objection")

    assert read_error(response) == (409, "report_held")


async def test_hold_returns_422_when_reason_is_other_without_a_note(agent, report):
    assert read_field_errors(await post_hold(agent, report, reasonCode="other")) == {
        "note": "required"
    }


async def test_hold_returns_409_when_the_report_has_ended(agent):
    report = read_json(await post_close(agent, await create_report(agent)))

    assert read_error(await post_hold(agent, report)) == (409, "invalid_status")


async def test_hold_removes_the_stop_of_a_scheduled_report(agent, operator, operation, report):
    await post_hold(agent, report)

    stops = (await get_operation(operator, operation))["stops"]
    assert [stop["state"] for stop in stops] == ["held", "pending"]
    assert await get_status(operator, report) == "approved"


async def test_hold_cancels_an_operation_that_it_leaves_empty(agent, operator, report):
    operation = await create_started_operation(operator, [report])

    await post_hold(agent, report)

    assert (await get_operation(operator, operation))["status"] == "cancelled"


async def test_closing_ends_the_hold(agent):
    report = read_json(await post_hold(agent, await create_report(agent)))

    assert read_json(await post_close(agent, report))["hold"] is None


async def test_closed_event_records_the_reason_of_the_hold(agent):
    report = read_json(await post_hold(agent, await create_report(agent)))

    read_json(await post_close(agent, report))

    assert (await get_history(agent, report))[-1]["details"]["holdReasonCode"] == "reported_stolen"


@pytest.mark.parametrize("is_hold_sent_first", [True, False])
async def test_report_is_held_and_unscheduled_when_a_hold_races_with_scheduling(
    agent, operator, report, is_hold_sent_first
):
    requests = [post_hold(agent, report), post_operation(operator, [report])]

    await asyncio.gather(*(requests if is_hold_sent_first else reversed(requests)))

    report = await get_report(agent, report)
    operations = read_json(await operator.get("/operations"))
    assert (report["status"], report["hold"]["reasonCode"]) == ("approved", "reported_stolen")
    assert [operation for operation in operations if operation["reportIds"]] == []

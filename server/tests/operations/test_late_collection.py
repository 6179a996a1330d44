import pytest

from tests.support.reports import get_history, read_json
from tests.support.workflow import (
    cancel_operation,
    create_started_operation,
    get_operation,
    patch_operation,
    post_action,
    post_close,
    post_hold,
    post_operation,
    post_outcome,
    read_error,
    start_operation,
    upload_photo,
)


async def test_queued_start_and_collection_are_applied_after_cancellation(operator, report):
    operation = await cancel_operation(
        operator, read_json(await post_operation(operator, [report]))
    )

    await start_operation(operator, operation)
    report = read_json(await post_outcome(operator, operation, report))

    assert (report["status"], report["collection"]["isLate"]) == ("collected", True)


async def test_late_collection_is_flagged_in_history(operator, operation, report):
    await cancel_operation(operator, operation)

    await post_outcome(operator, operation, report)

    event = (await get_history(operator, report))[-1]
    assert (event["type"], event["details"]["stopState"]) == ("collected_late", "cancelled")


async def test_late_collection_leaves_the_operation_cancelled(operator, report):
    operation = await create_started_operation(operator, [report])
    await cancel_operation(operator, operation)

    await post_outcome(operator, operation, report)

    assert (await get_operation(operator, operation))["status"] == "cancelled"


async def test_removed_stop_is_collected_after_the_operation_is_done(
    operator, operation, report, other_report
):
    await patch_operation(operator, operation, reportIds=[other_report["id"]])
    await post_outcome(operator, operation, other_report)

    assert read_json(await post_outcome(operator, operation, report))["status"] == "collected"


async def test_late_collection_takes_the_report_off_another_operation(operator, operation, report):
    await cancel_operation(operator, operation)
    next_operation = read_json(await post_operation(operator, [report]))

    await post_outcome(operator, operation, report)

    next_operation = await get_operation(operator, next_operation)
    assert (next_operation["status"], next_operation["reportIds"]) == ("cancelled", [])


async def test_late_collection_keeps_the_hold_for_an_approver(agent, operator, operation, report):
    await post_hold(agent, report)

    report = read_json(await post_outcome(operator, operation, report))

    assert (report["status"], report["hold"]["reasonCode"]) == ("collected", "reported_stolen")


async def test_late_collection_with_a_photo_replaces_a_closure(
    agent, approver, operator, operation, report
):
    await post_hold(agent, report)
    await post_action(approver, report, "withdraw-approval", note="Owner will move it")
    read_json(await post_close(agent, report))

    photo_id = await upload_photo(operator, report, "collection")
    report = read_json(await post_outcome(operator, operation, report, photoId=photo_id))

    assert (report["status"], report["closure"]) == ("collected", None)


async def test_late_collection_keeps_the_record_of_a_crew_that_reported_first(
    operator, operation, report
):
    await cancel_operation(operator, operation)
    next_operation = await create_started_operation(operator, [report])
    expected_report = read_json(await post_outcome(operator, next_operation, report))

    assert read_json(await post_outcome(operator, operation, report)) == expected_report


@pytest.mark.parametrize("outcome", ["not_found", "collection_failed"])
async def test_other_late_outcomes_return_409(operator, operation, report, outcome):
    await cancel_operation(operator, operation)
    await create_started_operation(operator, [report])

    response = await post_outcome(operator, operation, report, outcome, reasonCode="unsafe")

    assert read_error(response) == (409, "invalid_status")

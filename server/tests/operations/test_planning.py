import asyncio
from uuid import uuid4

import pytest

from tests.support.queries import record_statements
from tests.support.reports import read_json
from tests.support.workflow import (
    cancel_operation,
    create_approved_report,
    create_submitted_report,
    get_event_types,
    get_operation,
    get_status,
    patch_operation,
    post_operation,
    post_outcome,
    read_error,
    read_field_errors,
    start_operation,
)


async def test_create_operation_keeps_the_client_id_and_the_stop_order(
    operator, report, other_report
):
    operation_id = str(uuid4())
    await post_operation(operator, [other_report, report], id=operation_id)

    operation = await get_operation(operator, {"id": operation_id})

    assert operation["reportIds"] == [other_report["id"], report["id"]]


async def test_window_may_cross_midnight(operator, report):
    response = await post_operation(operator, [report], windowStart="22:00", windowEnd="02:30")

    assert read_json(response)["windowEnd"] == "02:30"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"reportIds": []}, {"reportIds": "too_short"}),
        ({"reportIds": [str(uuid4()) for _ in range(31)]}, {"reportIds": "too_long"}),
        ({"reportIds": [str(uuid4())] * 2}, {"reportIds": "duplicate_item"}),
        ({"truckLabel": " "}, {"truckLabel": "string_too_short"}),
        ({"windowEnd": "08:00"}, {"windowEnd": "empty_window"}),
        ({"windowStart": "08:00+02:00"}, {"windowStart": "invalid_time"}),
        ({"date": "0027-01-12"}, {"date": "greater_than_equal"}),
    ],
)
async def test_create_operation_returns_422_on_the_invalid_field(
    operator, report, fields, expected_errors
):
    assert read_field_errors(await post_operation(operator, [report], **fields)) == expected_errors


async def test_create_operation_schedules_nothing_when_one_report_is_not_approved(
    agent, operator, report
):
    await post_operation(operator, [report, await create_submitted_report(agent)])

    assert await get_status(agent, report) == "approved"


async def test_create_operation_returns_409_when_id_exists(operator, operation, report):
    response = await post_operation(operator, [report], id=operation["id"])

    assert read_error(response) == (409, "version_conflict")


async def test_only_one_of_two_concurrent_operators_schedules_a_report(
    operator, create_client, area, report
):
    other_operator = await create_client("operator", area)

    responses = await asyncio.gather(
        post_operation(operator, [report]), post_operation(other_operator, [report])
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert (await get_event_types(operator, report)).count("scheduled") == 1


async def count_scheduling_queries(engine, operator, reports):
    with record_statements(engine) as statements:
        read_json(await post_operation(operator, reports))
    return len(statements)


async def test_query_count_does_not_grow_with_the_stop_count(agent, approver, operator, resources):
    reports = [await create_approved_report(agent, approver) for _ in range(6)]

    expected_count = await count_scheduling_queries(resources.engine, operator, reports[:1])

    assert await count_scheduling_queries(resources.engine, operator, reports[1:]) == expected_count


async def test_list_operations_is_ordered_by_date(operator, report, other_report):
    await post_operation(operator, [report], date="2027-02-02")
    await post_operation(operator, [other_report], date="2027-02-01")

    operations = read_json(await operator.get("/operations"))

    assert [operation["date"] for operation in operations] == ["2027-02-01", "2027-02-02"]


async def test_update_changes_only_the_given_fields(operator, operation):
    updated = read_json(await patch_operation(operator, operation, crewNote="Bring skates"))

    changed_fields = {name for name in operation if updated[name] != operation[name]}
    assert changed_fields == {"crewNote", "updatedAt", "version"}


async def test_update_returns_409_with_server_copy_when_version_is_stale(operator, operation):
    response = await patch_operation(operator, operation, version=1, truckLabel="Truck 9")

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["currentRecord"] == operation


async def test_update_adds_and_reorders_stops(agent, approver, operator, operation):
    added_report = await create_approved_report(agent, approver)
    report_ids = [added_report["id"], *reversed(operation["reportIds"])]

    await patch_operation(operator, operation, reportIds=report_ids)

    assert (await get_operation(operator, operation))["reportIds"] == report_ids


async def test_removed_stop_returns_to_approved(operator, operation, report, other_report):
    await patch_operation(operator, operation, reportIds=[other_report["id"]])

    assert await get_status(operator, report) == "approved"


async def test_removed_stop_can_be_added_again(operator, operation, report, other_report):
    await patch_operation(operator, operation, reportIds=[other_report["id"]])

    await patch_operation(operator, operation, reportIds=operation["reportIds"])

    assert await get_status(operator, report) == "scheduled"


async def test_removing_the_last_pending_stop_completes_the_operation(operator, operation, report):
    await post_outcome(operator, operation, report)

    response = await patch_operation(operator, operation, reportIds=[report["id"]])

    assert read_json(response)["status"] == "done"


async def test_stop_with_an_outcome_cannot_be_removed(operator, operation, report, other_report):
    await post_outcome(operator, operation, report)

    response = await patch_operation(operator, operation, reportIds=[other_report["id"]])

    assert read_field_errors(response) == {"reportIds": "has_outcome"}


async def test_cancellation_returns_only_scheduled_reports_to_approved(
    operator, operation, report, other_report
):
    await post_outcome(operator, operation, report)

    await cancel_operation(operator, operation)

    assert await get_status(operator, report) == "collected"
    assert await get_status(operator, other_report) == "approved"


async def test_cancelled_operation_cannot_be_edited(operator, operation):
    await cancel_operation(operator, operation)

    response = await patch_operation(operator, operation, truckLabel="Truck 9")

    assert read_error(response) == (409, "invalid_status")


async def test_second_start_changes_nothing(operator, operation):
    assert await start_operation(operator, operation) == operation


async def test_queued_start_of_a_cancelled_operation_changes_nothing(operator, report):
    operation = await cancel_operation(
        operator, read_json(await post_operation(operator, [report]))
    )

    assert await start_operation(operator, operation) == operation

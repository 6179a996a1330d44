import asyncio

import pytest

from tests.support.reports import read_json
from tests.support.workflow import (
    create_started_operation,
    get_event_types,
    get_operation,
    post_operation,
    post_outcome,
    read_error,
    read_field_errors,
    upload_photo,
)


async def post_failure(operator, operation, report):
    return await post_outcome(
        operator, operation, report, "collection_failed", reasonCode="access_blocked"
    )


async def test_collection_records_time_destination_and_photo(operator, operation, report):
    fields = {
        "occurredAt": "2024-03-01T09:00:00Z",
        "destination": "North pound",
        "photoId": await upload_photo(operator, report, "collection"),
    }

    report = read_json(await post_outcome(operator, operation, report, **fields))

    assert report["collection"] == {**fields, "isLate": False}


async def test_outcome_time_ahead_of_the_server_is_clamped(operator, operation, report):
    response = await post_outcome(operator, operation, report, occurredAt="2199-01-01T00:00:00Z")

    assert read_json(response)["collection"]["occurredAt"] == read_json(response)["endedAt"]


async def test_operation_stays_in_progress_while_a_stop_is_pending(operator, operation, report):
    await post_outcome(operator, operation, report)

    assert (await get_operation(operator, operation))["status"] == "in_progress"


async def test_operation_is_done_when_every_stop_has_an_outcome(
    operator, operation, report, other_report
):
    await asyncio.gather(
        post_outcome(operator, operation, report),
        post_outcome(operator, operation, other_report, "not_found"),
    )

    assert (await get_operation(operator, operation))["status"] == "done"


async def test_outcome_returns_409_before_the_operation_starts(operator, report):
    operation = read_json(await post_operation(operator, [report]))

    assert read_error(await post_outcome(operator, operation, report)) == (409, "invalid_status")


async def test_outcome_returns_404_for_the_stop_of_another_operation(
    operator, report, other_report
):
    await create_started_operation(operator, [report])
    other_operation = await create_started_operation(operator, [other_report])

    assert read_error(await post_outcome(operator, other_operation, report)) == (404, "not_found")


@pytest.mark.parametrize("outcome", ["collected", "not_found", "collection_failed"])
async def test_same_outcome_from_two_crews_is_recorded_once(
    operator, create_client, area, operation, report, outcome
):
    crews = [operator, await create_client("operator", area)]

    responses = await asyncio.gather(
        *(post_outcome(crew, operation, report, outcome, reasonCode="unsafe") for crew in crews)
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert (await get_event_types(operator, report)).count(outcome) == 1


async def test_failed_collection_keeps_its_reason_for_the_next_crew(operator, operation, report):
    report = read_json(await post_failure(operator, operation, report))

    assert report["collectionFailure"]["reasonCode"] == "access_blocked"


async def test_collection_clears_an_earlier_failure(operator, operation, report):
    await post_failure(operator, operation, report)
    next_operation = await create_started_operation(operator, [report])

    report = read_json(await post_outcome(operator, next_operation, report))

    assert report["collectionFailure"] is None


async def test_failed_collection_of_the_last_pending_stop_completes_the_operation(
    operator, operation, report, other_report
):
    await post_outcome(operator, operation, other_report)

    await post_failure(operator, operation, report)

    operation = await get_operation(operator, operation)
    assert (operation["status"], operation["reportIds"]) == ("done", [other_report["id"]])


async def test_failed_collection_of_the_only_stop_cancels_the_operation(operator, report):
    operation = await create_started_operation(operator, [report])

    await post_failure(operator, operation, report)

    assert (await get_operation(operator, operation))["status"] == "cancelled"


@pytest.mark.parametrize(
    ("fields", "expected_field"), [({}, "reasonCode"), ({"reasonCode": "other"}, "note")]
)
async def test_failed_collection_returns_422_without_a_reason(
    operator, operation, report, fields, expected_field
):
    response = await post_outcome(operator, operation, report, "collection_failed", **fields)

    assert read_field_errors(response) == {expected_field: "required"}

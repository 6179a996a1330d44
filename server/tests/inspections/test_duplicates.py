from datetime import UTC, datetime

from tests.support.reports import create_report, get_history, get_report, read_json
from tests.support.workflow import (
    create_submitted_report,
    post_close,
    post_decision,
    post_duplicate,
    post_hold,
    read_error,
    read_field_errors,
    record_notice,
    record_reinspection,
)

MARCH_1 = "2024-03-01T09:00:00Z"
MARCH_10 = "2024-03-10T09:00:00Z"
MARCH_20 = "2024-03-20T09:00:00Z"


async def create_report_with_notice(agent, placed_at):
    return await record_notice(agent, await create_report(agent), placed_at)


async def link_and_get_main_report(agent, report, main_report):
    read_json(await post_duplicate(agent, report, main_report))
    return await get_report(agent, main_report)


async def test_closed_event_of_a_duplicate_names_the_main_report(agent):
    report, main_report = await create_report(agent), await create_report(agent)

    await post_duplicate(agent, report, main_report)

    assert (await get_history(agent, report))[-1]["details"] == {
        "reasonCode": "duplicate",
        "note": "",
        "duplicateOfId": main_report["id"],
        "referenceNumber": main_report["referenceNumber"],
    }


async def test_existing_links_move_to_the_new_main_report(agent):
    first_report, second_report, main_report = [await create_report(agent) for _ in range(3)]
    await post_duplicate(agent, first_report, second_report)

    await post_duplicate(agent, second_report, main_report)

    assert (await get_report(agent, first_report))["duplicateOfId"] == main_report["id"]


async def test_duplicate_returns_422_for_the_report_itself(agent):
    report = await create_report(agent)

    assert read_field_errors(await post_duplicate(agent, report, report)) == {
        "duplicateOfId": "same_report"
    }


async def test_duplicate_returns_409_when_the_main_report_has_ended(agent):
    report, main_report = await create_report(agent), await create_report(agent)
    await post_duplicate(agent, main_report, report)

    assert read_error(await post_duplicate(agent, report, main_report)) == (409, "invalid_status")


async def test_duplicate_returns_404_when_the_main_report_is_in_another_area(
    agent, create_area, create_client
):
    main_report = await create_report(await create_client("agent", await create_area()))

    response = await post_duplicate(agent, await create_report(agent), main_report)

    assert read_error(response) == (404, "not_found")


async def test_duplicate_returns_409_when_only_the_duplicate_is_held(agent):
    report, main_report = await create_report(agent), await create_report(agent)
    await post_hold(agent, report)

    assert read_error(await post_duplicate(agent, report, main_report)) == (409, "report_held")


async def test_held_report_cannot_be_closed_as_a_duplicate_without_a_link(agent):
    report = await create_report(agent)
    await post_hold(agent, report)

    response = await post_close(agent, report, reasonCode="duplicate")

    assert read_error(response) == (409, "report_held")


async def test_running_notice_of_a_duplicate_blocks_approval_of_the_main_report(agent, approver):
    report = await create_report_with_notice(agent, datetime.now(UTC).isoformat())
    main_report = await create_submitted_report(agent)

    read_json(await post_duplicate(agent, report, main_report))

    assert read_error(await post_decision(approver, main_report)) == (409, "notice_running")


async def test_main_report_takes_a_notice_that_ends_later_than_its_own(agent):
    report = await create_report_with_notice(agent, MARCH_10)
    main_report = await create_report_with_notice(agent, MARCH_1)

    main_report = await link_and_get_main_report(agent, report, main_report)

    assert main_report["notice"] == report["notice"]


async def test_main_report_keeps_a_notice_that_ends_later_than_the_duplicates(agent):
    report = await create_report_with_notice(agent, MARCH_1)
    main_report = await create_report_with_notice(agent, MARCH_10)

    linked_main_report = await link_and_get_main_report(agent, report, main_report)

    assert linked_main_report["notice"] == main_report["notice"]


async def test_main_report_takes_the_reinspection_of_a_duplicate(agent):
    report = await record_reinspection(agent, await create_report(agent), MARCH_20)
    main_report = await create_report_with_notice(agent, MARCH_1)

    main_report = await link_and_get_main_report(agent, report, main_report)

    assert main_report["reinspection"] == report["reinspection"]


async def test_copied_notice_needs_a_new_reinspection(agent):
    report = await create_report_with_notice(agent, MARCH_20)
    main_report = await record_reinspection(agent, await create_report(agent), MARCH_10)

    main_report = await link_and_get_main_report(agent, report, main_report)

    assert main_report["reinspection"] is None


async def test_event_of_a_copied_notice_names_the_duplicate(agent):
    report = await create_report_with_notice(agent, MARCH_1)
    main_report = await create_report(agent)

    read_json(await post_duplicate(agent, report, main_report))

    event = (await get_history(agent, main_report))[-1]
    assert (event["type"], event["details"]) == (
        "notice_placed",
        {**report["notice"], "referenceNumber": report["referenceNumber"]},
    )

import pytest

from kerbline.feed.public_messages import get_public_message
from kerbline.reports.models import ReportStatus
from kerbline.reports.values import CloseReason
from tests.support.feeds import approve_report
from tests.support.reports import create_report, read_json
from tests.support.workflow import (
    create_started_operation,
    create_submitted_report,
    post_action,
    post_close,
    post_decision,
    post_hold,
    post_outcome,
)


async def close_as_duplicate(agent, report, main_report):
    read_json(await post_action(agent, report, "duplicate", duplicateOfId=main_report["id"]))


@pytest.mark.parametrize("status", ReportStatus)
def test_every_status_has_a_public_message(status):
    assert get_public_message(status).description


def test_every_close_reason_has_its_own_sentence():
    messages = {get_public_message(ReportStatus.CLOSED_INVALID, reason) for reason in CloseReason}

    assert len(messages) == len(CloseReason)


@pytest.mark.parametrize(
    ("outcome", "final_status"), [("collected", "fixed"), ("not_found", "no_further_action")]
)
async def test_citizen_follows_the_report_to_its_outcome(
    fixmystreet, agent, approver, operator, outcome, final_status
):
    report = await approve_report(agent, approver, await fixmystreet.create_report())
    operation = await create_started_operation(operator, [report])
    read_json(await post_outcome(operator, operation, report, outcome))

    assert await fixmystreet.list_statuses(report) == [
        "investigating",
        "investigating",
        "in_progress",
        "action_scheduled",
        final_status,
    ]


async def test_closure_names_the_reason_without_the_note(fixmystreet, agent):
    report = await fixmystreet.create_report()

    await post_close(agent, report, reasonCode="moved_by_owner", note="Spoke to Mr Okafor")

    [update] = await fixmystreet.list_updates(report)
    assert update["description"] == "The owner has moved the vehicle."


async def test_field_report_has_no_update(fixmystreet, agent):
    report = await create_report(agent)

    await post_close(agent, report)

    assert await fixmystreet.list_updates(report) == []


async def test_repeated_poll_returns_the_same_update(fixmystreet, agent):
    report = await fixmystreet.create_report()
    await post_close(agent, report)

    [update] = await fixmystreet.list_updates(report)

    assert await fixmystreet.list_updates(report) == [update]


async def test_duplicate_receives_the_main_reports_statuses_in_place_of_a_closure(
    fixmystreet, agent, approver, operator
):
    main_report = await create_submitted_report(agent)
    duplicate = await fixmystreet.create_report()
    await close_as_duplicate(agent, duplicate, main_report)

    read_json(await post_decision(approver, main_report))
    operation = await create_started_operation(operator, [main_report])
    read_json(await post_outcome(operator, operation, main_report))

    expected = ["investigating", "in_progress", "action_scheduled", "fixed"]
    assert await fixmystreet.list_statuses(duplicate) == expected


async def test_duplicate_starts_at_the_main_reports_current_status(fixmystreet, agent, approver):
    main_report = await approve_report(agent, approver, await fixmystreet.create_report("1"))
    duplicate = await fixmystreet.create_report("2")

    await close_as_duplicate(agent, duplicate, main_report)

    assert await fixmystreet.list_statuses(duplicate) == ["in_progress"]


async def test_duplicate_follows_its_link_to_a_new_main_report(fixmystreet, agent, approver):
    duplicate = await fixmystreet.create_report()
    first_main_report = await create_report(agent)
    await close_as_duplicate(agent, duplicate, first_main_report)
    second_main_report = await approve_report(agent, approver, await create_report(agent))

    await close_as_duplicate(agent, first_main_report, second_main_report)

    statuses = await fixmystreet.list_statuses(duplicate)
    assert statuses[-1] == "in_progress"
    assert "no_further_action" not in statuses


async def test_late_collection_of_a_duplicate_whose_link_moved_is_delivered(
    fixmystreet, agent, approver, operator
):
    duplicate = await approve_report(agent, approver, await fixmystreet.create_report())
    operation = await create_started_operation(operator, [duplicate])
    await post_hold(agent, duplicate)
    await post_action(approver, duplicate, "withdraw-approval", note="Reported twice")
    await approver.delete(f"/reports/{duplicate['id']}/hold")
    first_main_report = await create_report(agent)
    await close_as_duplicate(agent, duplicate, first_main_report)
    await close_as_duplicate(agent, first_main_report, await create_report(agent))

    read_json(await post_outcome(operator, operation, duplicate))

    assert (await fixmystreet.list_statuses(duplicate))[-1] == "fixed"

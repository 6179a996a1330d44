from kerbline.users.models import Role, User
from tests.support.reports import read_json
from tests.support.workflow import (
    create_approved_report,
    create_inspected_report,
    create_submitted_report,
    post_action,
    post_decision,
    post_hold,
    read_error,
    read_field_errors,
)


async def test_submit_returns_422_when_make_is_missing(agent):
    response = await post_action(agent, await create_inspected_report(agent, make=""), "submit")

    assert read_error(response) == (422, "incomplete_report")
    assert read_field_errors(response) == {"make": "required"}


async def test_decision_returns_403_for_the_user_who_submitted(agent, resources):
    report = await create_submitted_report(agent)
    async with resources.create_session.begin() as session:
        (await session.get_one(User, agent.user.id)).role = Role.APPROVER

    assert read_error(await post_decision(agent, report)) == (403, "forbidden")


async def test_decision_returns_409_when_the_report_changed_after_it_was_shown(agent, approver):
    report = await create_submitted_report(agent)

    response = await post_decision(approver, report, version=report["version"] - 1)

    assert read_error(response) == (409, "version_conflict")


async def test_rejection_returns_422_when_note_is_blank(agent, approver):
    report = await create_submitted_report(agent)

    response = await post_decision(approver, report, "rejected", note="  ")

    assert read_field_errors(response) == {"note": "required"}


async def test_approval_accepts_an_empty_note(agent, approver):
    report = read_json(await post_decision(approver, await create_submitted_report(agent), note=""))

    assert report["approval"]["decision"] == "approved"


async def test_withdrawal_shows_its_note_as_the_latest_decision(agent, approver):
    report = await create_approved_report(agent, approver)
    await post_hold(agent, report)

    report = read_json(await post_action(approver, report, "withdraw-approval", note="Stolen"))

    assert (report["approval"]["decision"], report["approval"]["note"]) == ("rejected", "Stolen")


async def test_withdrawal_returns_409_without_a_hold(agent, approver):
    report = await create_approved_report(agent, approver)

    response = await post_action(approver, report, "withdraw-approval", note="Stolen")

    assert read_error(response) == (409, "invalid_status")


async def test_withdrawal_returns_422_when_note_is_blank(agent, approver):
    report = await create_approved_report(agent, approver)
    await post_hold(agent, report)

    response = await post_action(approver, report, "withdraw-approval", note=" ")

    assert read_field_errors(response) == {"note": "required"}

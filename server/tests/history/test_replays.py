"""A write is committed, its response is lost, and the app sends the same request again."""

import pytest

from tests.support.media import post_media
from tests.support.reports import (
    INSIDE_POSITION,
    create_report,
    get_history,
    get_report,
    post_offence,
    read_json,
)
from tests.support.workflow import (
    create_approved_report,
    create_inspected_report,
    create_report_with_status,
    patch_operation,
    post_action,
    post_close,
    post_decision,
    post_hold,
    post_operation,
    post_outcome,
    put_drawing,
    read_error,
    upload_drawing_image,
    upload_photo,
)

HEADERS = {"Idempotency-Key": "outbox-item-1"}
PAST_TIME = "2024-03-01T09:00:00Z"


async def assert_replay_changes_nothing(reader, report, client, first_response):
    expected_body = read_json(first_response)
    expected_state = (await get_report(reader, report), await get_history(reader, report))

    replayed_response = await client.send(first_response.request)

    assert read_json(replayed_response) == expected_body
    assert (await get_report(reader, report), await get_history(reader, report)) == expected_state


@pytest.fixture
async def report(agent):
    return await create_inspected_report(agent)


async def test_replayed_creation_creates_one_report(agent):
    for _ in range(2):
        read_json(await agent.post("/reports", json=INSIDE_POSITION, headers=HEADERS))

    assert len(read_json(await agent.get("/reports"))["reports"]) == 1


async def test_replayed_offence_changes_nothing(agent, report):
    response = await post_offence(agent, report, headers=HEADERS)

    await assert_replay_changes_nothing(agent, report, agent, response)


async def test_replayed_upload_without_an_id_changes_nothing(agent, report):
    response = await post_media(agent, report, headers=HEADERS)

    await assert_replay_changes_nothing(agent, report, agent, response)


async def test_replayed_media_deletion_changes_nothing(agent, report):
    response = await agent.delete(report["media"][0]["remoteUrl"], headers=HEADERS)

    await assert_replay_changes_nothing(agent, report, agent, response)


async def test_replayed_drawing_changes_nothing(agent, report):
    image_id = await upload_drawing_image(agent, report)
    response = await put_drawing(agent, report, image_id, headers=HEADERS)

    await assert_replay_changes_nothing(agent, report, agent, response)


async def test_replayed_notice_changes_nothing(agent, report):
    body = {"photoId": await upload_photo(agent, report, "notice"), "placedAt": PAST_TIME}
    response = await post_action(agent, report, "notice", headers=HEADERS, **body)

    await assert_replay_changes_nothing(agent, report, agent, response)


@pytest.mark.parametrize(
    ("action", "body"),
    [
        ("submit", {}),
        ("close", {"reasonCode": "private_land"}),
        ("hold", {"reasonCode": "owner_objection"}),
        ("reinspection", {"observedAt": PAST_TIME}),
    ],
)
async def test_replayed_action_changes_nothing(agent, report, action, body):
    response = await post_action(agent, report, action, headers=HEADERS, **body)

    await assert_replay_changes_nothing(agent, report, agent, response)


async def test_replayed_duplicate_changes_nothing(agent, report):
    body = {"duplicateOfId": (await create_report(agent))["id"]}
    response = await post_action(agent, report, "duplicate", headers=HEADERS, **body)

    await assert_replay_changes_nothing(agent, report, agent, response)


async def test_replayed_submission_does_not_undo_a_rejection(agent, approver, report):
    response = await post_action(agent, report, "submit", headers=HEADERS)
    await post_decision(approver, report, "rejected")

    assert read_json(await agent.send(response.request))["status"] == "inspected"


async def test_replayed_operation_changes_nothing(agent, approver, operator):
    report = await create_approved_report(agent, approver)
    response = await post_operation(operator, [report], headers=HEADERS)

    await assert_replay_changes_nothing(agent, report, operator, response)


async def test_replayed_cancellation_changes_nothing(agent, approver, operator):
    report, operation = await create_report_with_status("scheduled", agent, approver, operator)
    response = await patch_operation(operator, operation, status="cancelled", headers=HEADERS)

    await assert_replay_changes_nothing(agent, report, operator, response)


async def test_replayed_outcome_changes_nothing(agent, approver, operator):
    report, operation = await create_report_with_status("scheduled", agent, approver, operator)
    response = await post_outcome(operator, operation, report, headers=HEADERS)

    await assert_replay_changes_nothing(agent, report, operator, response)


async def test_replayed_outcome_does_not_disclose_a_withdrawn_report(agent, approver, operator):
    report, operation = await create_report_with_status("scheduled", agent, approver, operator)
    response = await post_outcome(
        operator, operation, report, "collection_failed", reasonCode="unsafe", headers=HEADERS
    )
    await post_hold(agent, report)
    await post_action(approver, report, "withdraw-approval", note="Stolen")

    assert read_error(await operator.send(response.request)) == (404, "not_found")


async def test_refused_request_does_not_use_up_its_key(agent, report):
    await post_close(agent, report, reasonCode="other", headers=HEADERS)

    assert read_json(await post_close(agent, report, headers=HEADERS))["status"] == "closed_invalid"

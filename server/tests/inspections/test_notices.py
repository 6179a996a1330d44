from datetime import UTC, datetime, timedelta

import pytest

from kerbline.areas.models import Area
from tests.support.reports import create_report, get_history, read_json
from tests.support.workflow import (
    create_approved_report,
    create_submitted_report,
    post_action,
    post_decision,
    read_error,
    read_field_errors,
    record_notice,
    record_reinspection,
    upload_photo,
)

PAST_TIME = "2024-03-01T09:00:00Z"
LATER_PAST_TIME = "2024-03-10T09:00:00Z"


async def create_report_with_running_notice(agent):
    report = await create_submitted_report(agent)
    return await record_notice(agent, report, datetime.now(UTC).isoformat())


@pytest.mark.parametrize(
    ("period_days", "expected_expiry"), [(7, "2024-03-08T09:00:00Z"), (0, PAST_TIME)]
)
async def test_notice_expires_after_the_period_of_the_area(
    agent, area, resources, period_days, expected_expiry
):
    async with resources.create_session.begin() as session:
        (await session.get_one(Area, area.id)).notice_period_days = period_days

    report = await record_notice(agent, await create_report(agent), PAST_TIME)

    assert report["notice"]["expiresAt"] == expected_expiry


async def test_notice_time_ahead_of_the_server_is_clamped(agent):
    tomorrow = datetime.now(UTC) + timedelta(days=1)

    report = await record_notice(agent, await create_report(agent), tomorrow.isoformat())

    assert report["notice"]["placedAt"] == report["updatedAt"]


async def test_older_notice_does_not_replace_a_more_recent_one(agent):
    report = await record_notice(agent, await create_report(agent), LATER_PAST_TIME)

    report = await record_notice(agent, report, PAST_TIME)

    assert report["notice"]["placedAt"] == LATER_PAST_TIME


async def test_notice_returns_422_when_photo_has_another_purpose(agent):
    report = await create_report(agent)
    photo_id = await upload_photo(agent, report)

    response = await post_action(agent, report, "notice", photoId=photo_id, placedAt=PAST_TIME)

    assert read_field_errors(response) == {"photoId": "not_found"}


async def test_notice_returns_409_when_report_was_approved_meanwhile(agent, approver):
    report = await create_submitted_report(agent)
    photo_id = await upload_photo(agent, report, "notice")
    await post_decision(approver, report)

    response = await post_action(agent, report, "notice", photoId=photo_id, placedAt=PAST_TIME)

    assert read_error(response) == (409, "invalid_status")


async def test_reinspection_is_recorded_on_an_approved_report(agent, approver):
    report = await create_approved_report(agent, approver)
    photo_id = await upload_photo(agent, report, "reinspection")

    report = await record_reinspection(agent, report, PAST_TIME, photoId=photo_id)

    assert report["reinspection"] == {"observedAt": PAST_TIME, "photoId": photo_id}


async def test_new_notice_needs_a_new_reinspection(agent):
    report = await record_reinspection(agent, await create_report(agent), PAST_TIME)

    report = await record_notice(agent, report, LATER_PAST_TIME)

    assert report["reinspection"] is None


async def test_reinspection_from_before_the_notice_does_not_count(agent):
    report = await record_notice(agent, await create_report(agent), LATER_PAST_TIME)

    report = await record_reinspection(agent, report, PAST_TIME)

    assert report["reinspection"] is None


async def test_approval_returns_409_during_a_running_notice(agent, approver):
    response = await post_decision(approver, await create_report_with_running_notice(agent))

    assert read_error(response) == (409, "notice_running")


async def test_confirmed_approval_records_the_running_notice_in_history(agent, approver):
    report = await create_report_with_running_notice(agent)

    await post_decision(approver, report, confirmRunningNotice=True)

    event = (await get_history(agent, report))[-1]
    assert event["details"]["noticeExpiresAt"] == report["notice"]["expiresAt"]


async def test_approval_needs_no_confirmation_after_the_notice_expired(agent, approver):
    report = await record_notice(agent, await create_submitted_report(agent), PAST_TIME)

    assert read_json(await post_decision(approver, report))["status"] == "approved"


async def test_rejection_needs_no_confirmation_during_a_running_notice(agent, approver):
    report = await create_report_with_running_notice(agent)

    assert read_json(await post_decision(approver, report, "rejected"))["status"] == "inspected"

import asyncio
from datetime import datetime, timedelta

import pytest

from kerbline.privacy.service import complete_due_requests
from tests.support.accounts import (
    advance_clock,
    create_invite,
    dump_database,
    patch_user,
    post_accept_invite,
    post_login,
    post_refresh,
    receive_code,
)
from tests.support.reports import AREA_RING, get_history, get_report, read_json
from tests.support.workflow import create_report_with_status, read_error

DISPLAY_NAME = "Philippa Quarrington"


async def request_deletion(client):
    return read_json(await client.post("/deletion-requests"))


async def post_completion(admin, request):
    return await admin.post(f"/deletion-requests/{request['id']}/complete")


async def delete_account(admin, client):
    return read_json(await post_completion(admin, await request_deletion(client)))


async def run_deadline_job(resources, elapsed_time):
    with advance_clock(elapsed_time):
        await complete_due_requests(resources)


async def test_own_request_is_null_until_it_is_made(agent):
    assert read_json(await agent.get("/me/deletion-request")) is None

    request = await request_deletion(agent)

    assert read_json(await agent.get("/me/deletion-request")) == request


async def test_concurrent_requests_create_one_record(agent):
    first_request, second_request = await asyncio.gather(
        request_deletion(agent), request_deletion(agent)
    )

    assert first_request["id"] == second_request["id"]


async def test_admin_sees_the_name_and_a_due_date_within_30_days(admin, agent):
    await request_deletion(agent)

    [request] = read_json(await admin.get("/deletion-requests"))

    delay = datetime.fromisoformat(request["dueAt"]) - datetime.fromisoformat(
        request["requestedAt"]
    )
    assert (request["userDisplayName"], delay) == (agent.user.display_name, timedelta(days=29))


async def test_request_of_another_area_is_invisible(admin, create_area, create_client):
    request = await request_deletion(await create_client("agent", await create_area()))

    assert read_json(await admin.get("/deletion-requests")) == []
    assert (await post_completion(admin, request)).status_code == 404


async def test_completion_returns_403_for_non_admin(agent):
    assert (await post_completion(agent, await request_deletion(agent))).status_code == 403


@pytest.mark.parametrize("role", ["agent", "approver", "operator"])
async def test_dump_has_neither_email_nor_name_after_deletion(
    role, anonymous, admin, agent, approver, operator, create_area, create_client, database_url
):
    client = {"agent": agent, "approver": approver, "operator": operator}[role]
    email = client.user.email
    read_json(await client.patch("/me", json={"displayName": DISPLAY_NAME}))
    await create_report_with_status("collected", agent, approver, operator)
    await create_invite(await create_client("admin", await create_area()), email)
    await anonymous.post("/auth/forgot-password", json={"email": email})
    await post_login(anonymous, email, "wrong password")
    assert DISPLAY_NAME in dump_database(database_url)

    await delete_account(admin, client)

    dump = dump_database(database_url)
    assert (email in dump, DISPLAY_NAME in dump) == (False, False)


async def test_case_and_history_are_unchanged_by_deletion(admin, agent, approver, operator):
    report, _ = await create_report_with_status("collected", agent, approver, operator)
    expected_case = (await get_report(admin, report), await get_history(admin, report))

    for client in (agent, approver, operator):
        await delete_account(admin, client)

    assert (await get_report(admin, report), await get_history(admin, report)) == expected_case


async def test_refresh_reports_deactivation_after_deletion(anonymous, admin, agent):
    tokens = read_json(await post_login(anonymous, agent.user.email))

    await delete_account(admin, agent)

    assert read_error(await post_refresh(anonymous, tokens)) == (401, "account_deactivated")


async def test_deleted_user_cannot_be_reactivated(admin, agent):
    await delete_account(admin, agent)

    assert (await patch_user(admin, agent.user, active=True)).status_code == 404


async def test_deleted_user_is_not_listed(admin, agent):
    await delete_account(admin, agent)

    assert [user["id"] for user in read_json(await admin.get("/users"))] == [str(admin.user.id)]


async def test_repeated_completion_changes_nothing(admin, agent):
    request = await delete_account(admin, agent)

    assert read_json(await post_completion(admin, request)) == request


async def test_last_admin_cannot_request_deletion(admin):
    assert read_error(await admin.post("/deletion-requests")) == (409, "last_admin")


async def test_admin_awaiting_deletion_does_not_count_as_remaining(admin, area, create_client):
    await request_deletion(await create_client("admin", area))

    assert read_error(await patch_user(admin, admin.user, role="agent")) == (409, "last_admin")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(28, "open"), (29, "done")])
async def test_job_completes_request_on_day_29(
    admin, agent, resources, elapsed_days, expected_status
):
    await request_deletion(agent)

    await run_deadline_job(resources, timedelta(days=elapsed_days))

    [request] = read_json(await admin.get("/deletion-requests"))
    assert request["status"] == expected_status


async def test_job_completes_request_of_user_without_area(create_client, resources, database_url):
    unassigned = await create_client("agent", None)
    await request_deletion(unassigned)

    await run_deadline_job(resources, timedelta(days=29))

    assert unassigned.user.email not in dump_database(database_url)


async def test_admin_awaiting_deletion_cannot_create_an_area(create_client):
    unassigned = await create_client("admin", None)
    await request_deletion(unassigned)

    body = {"name": "Eastwick", "timezone": "Europe/London", "polygon": AREA_RING}
    response = await unassigned.post("/area", json=body)

    assert read_error(response) == (409, "deletion_requested")


async def test_job_completes_request_of_user_who_then_joined_as_admin(
    admin, anonymous, create_client, resources
):
    unassigned = await create_client("agent", None)
    await request_deletion(unassigned)
    await create_invite(admin, unassigned.user.email, "admin")
    read_json(await post_accept_invite(anonymous, await receive_code(resources)))
    # A successful demotion would leave the new member as the last admin.
    await patch_user(admin, admin.user, role="agent")

    await run_deadline_job(resources, timedelta(days=29))

    [request] = read_json(await admin.get("/deletion-requests"))
    assert request["status"] == "done"

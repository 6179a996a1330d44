import asyncio

import pytest
from sqlalchemy import text

from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from tests.support.accounts import patch_user
from tests.support.reports import read_json
from tests.support.workflow import read_error, read_field_errors

COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(resources, session_count):
    async with asyncio.timeout(30):
        while True:
            async with resources.create_session() as session:
                if await session.scalar(COUNT_BLOCKED_SESSIONS) == session_count:
                    return
            await asyncio.sleep(0.01)


async def demote_each_other(resources, area, first_admin, second_admin):
    """Hold the area lock until both requests have passed the role check."""
    async with resources.create_session.begin() as session:
        await begin_area_write(AreaContext(session, area.id, None, ActorRole.SYSTEM))
        responses = asyncio.gather(
            patch_user(first_admin, second_admin.user, role="agent"),
            patch_user(second_admin, first_admin.user, role="agent"),
        )
        await wait_until_blocked(resources, 2)
    return sorted(response.status_code for response in await responses)


async def test_me_has_no_credential_fields(agent):
    me = read_json(await agent.get("/me"))

    assert set(me) == {
        "id",
        "email",
        "displayName",
        "role",
        "areaId",
        "active",
        "createdAt",
        "version",
    }


async def test_patch_me_changes_only_the_display_name(agent):
    read_json(await agent.patch("/me", json={"displayName": " Noor Haddad ", "role": "admin"}))

    me = read_json(await agent.get("/me"))

    assert (me["displayName"], me["role"]) == ("Noor Haddad", "agent")


async def test_patch_me_returns_422_for_blank_name(agent):
    response = await agent.patch("/me", json={"displayName": "  "})

    assert read_field_errors(response) == {"displayName": "string_too_short"}


async def test_list_contains_only_users_of_the_area(admin, agent, create_area, create_client):
    await create_client("agent", await create_area())
    await create_client("agent", None)

    users = read_json(await admin.get("/users"))

    assert [user["id"] for user in users] == [str(admin.user.id), str(agent.user.id)]


async def test_role_change_applies_to_an_issued_access_token(admin, agent):
    read_json(await patch_user(admin, agent.user, role="admin"))

    assert (await agent.get("/users")).status_code == 200


async def test_deactivation_applies_to_an_issued_access_token(admin, agent):
    read_json(await patch_user(admin, agent.user, active=False))

    assert read_error(await agent.get("/me")) == (401, "account_deactivated")


async def test_patch_returns_409_with_current_record_for_stale_version(admin, agent):
    current_record = read_json(await patch_user(admin, agent.user, role="approver"))

    response = await patch_user(admin, agent.user, role="operator")

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["currentRecord"] == current_record


async def test_patch_returns_404_for_user_of_another_area(admin, create_area, create_client):
    outsider = await create_client("agent", await create_area())

    assert (await patch_user(admin, outsider.user, active=False)).status_code == 404


async def test_patch_returns_403_for_non_admin(agent):
    assert (await patch_user(agent, agent.user, role="admin")).status_code == 403


@pytest.mark.parametrize("fields", [{"role": "agent"}, {"active": False}])
async def test_last_admin_cannot_step_down(admin, fields):
    assert read_error(await patch_user(admin, admin.user, **fields)) == (409, "last_admin")


async def test_admin_can_step_down_when_another_remains(admin, area, create_client):
    await create_client("admin", area)

    assert read_json(await patch_user(admin, admin.user, role="agent"))["role"] == "agent"


async def test_deactivated_admin_does_not_count_as_remaining(admin, area, create_client):
    other_admin = await create_client("admin", area)
    read_json(await patch_user(admin, other_admin.user, active=False))

    assert read_error(await patch_user(admin, admin.user, role="agent")) == (409, "last_admin")


async def test_one_admin_remains_when_two_demote_each_other(admin, area, create_client, resources):
    other_admin = await create_client("admin", area)

    assert await demote_each_other(resources, area, admin, other_admin) == [200, 409]


@pytest.mark.usefixtures("admin")
async def test_admin_demoted_while_waiting_for_the_lock_is_refused(area, create_client, resources):
    admins = [await create_client("admin", area), await create_client("admin", area)]

    assert await demote_each_other(resources, area, *admins) == [200, 403]

import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    advance_clock,
    create_invite,
    get_authorization,
    post_accept_invite,
    post_login,
    receive_code,
)
from tests.support.reports import read_json
from tests.support.workflow import read_error, read_field_errors


@pytest.fixture
def invite_user(resources):
    async def invite(admin, email="ines@example.com"):
        await create_invite(admin, email, "approver")
        return await receive_code(resources)

    return invite


async def test_accept_creates_user_with_invited_role_and_area(admin, anonymous, area, invite_user):
    code = await invite_user(admin, "Ines@Example.com")

    tokens = read_json(await post_accept_invite(anonymous, code))

    me = read_json(await anonymous.get("/me", headers=get_authorization(tokens)))
    assert (me["email"], me["role"], me["areaId"]) == ("ines@example.com", "approver", str(area.id))


async def test_accept_sets_the_password(admin, anonymous, invite_user):
    read_json(await post_accept_invite(anonymous, await invite_user(admin), password=NEW_PASSWORD))

    assert (await post_login(anonymous, "ines@example.com", NEW_PASSWORD)).status_code == 200


async def test_accept_ignores_whitespace_around_a_pasted_code(admin, anonymous, invite_user):
    response = await post_accept_invite(anonymous, f" {await invite_user(admin)}\n")

    assert response.status_code == 200


async def test_code_works_once_under_concurrency(admin, anonymous, invite_user):
    code = await invite_user(admin)

    responses = await asyncio.gather(*(post_accept_invite(anonymous, code) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_concurrent_invites_to_two_areas_create_one_account(
    admin, anonymous, create_area, create_client, invite_user
):
    other_admin = await create_client("admin", await create_area())
    codes = [await invite_user(admin), await invite_user(other_admin)]

    responses = await asyncio.gather(*(post_accept_invite(anonymous, code) for code in codes))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_code_expires_after_7_days(admin, anonymous, invite_user):
    code = await invite_user(admin)

    with advance_clock(timedelta(days=7, seconds=1)):
        response = await post_accept_invite(anonymous, code)

    assert read_field_errors(response) == {"inviteCode": "invalid_code"}


async def test_account_without_area_joins_with_its_password(
    admin, anonymous, area, create_client, invite_user
):
    unassigned = await create_client("agent", None)

    read_json(await post_accept_invite(anonymous, await invite_user(admin, unassigned.user.email)))

    me = read_json(await unassigned.get("/me"))
    assert (me["role"], me["areaId"]) == ("approver", str(area.id))


async def test_account_without_area_can_retry_after_a_wrong_password(
    admin, anonymous, create_client, invite_user
):
    unassigned = await create_client("agent", None)
    code = await invite_user(admin, unassigned.user.email)

    response = await post_accept_invite(anonymous, code, password=NEW_PASSWORD)

    assert read_field_errors(response) == {"password": "existing_account_password"}
    assert (await post_accept_invite(anonymous, code)).status_code == 200


async def test_account_with_area_is_left_unchanged(
    admin, anonymous, create_area, create_client, invite_user
):
    outsider = await create_client("agent", await create_area())
    previous_record = read_json(await outsider.get("/me"))

    response = await post_accept_invite(anonymous, await invite_user(admin, outsider.user.email))

    assert read_error(response) == (409, "account_has_area")
    assert read_json(await outsider.get("/me")) == previous_record

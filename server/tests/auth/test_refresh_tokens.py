import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import (
    advance_clock,
    dump_database,
    patch_user,
    post_login,
    post_refresh,
)
from tests.support.reports import read_json
from tests.support.workflow import read_error


@pytest.fixture
async def tokens(anonymous, agent):
    return read_json(await post_login(anonymous, agent.user.email))


async def test_refresh_returns_a_new_refresh_token(anonymous, tokens):
    successor = read_json(await post_refresh(anonymous, tokens))

    assert successor["refreshToken"] != tokens["refreshToken"]


async def test_token_stays_valid_while_its_successor_is_unused(anonymous, tokens):
    read_json(await post_refresh(anonymous, tokens))

    assert (await post_refresh(anonymous, tokens)).status_code == 200


async def test_token_is_refused_once_its_successor_is_used(anonymous, tokens):
    successor = read_json(await post_refresh(anonymous, tokens))
    read_json(await post_refresh(anonymous, successor))

    assert read_error(await post_refresh(anonymous, tokens)) == (401, "unauthenticated")


@pytest.mark.parametrize("stored_index", [0, 1])
async def test_either_result_of_concurrent_refreshes_is_valid(anonymous, tokens, stored_index):
    responses = await asyncio.gather(
        post_refresh(anonymous, tokens), post_refresh(anonymous, tokens)
    )

    response = await post_refresh(anonymous, read_json(responses[stored_index]))

    assert response.status_code == 200


async def test_lost_successor_is_refused_once_its_replacement_is_used(anonymous, tokens):
    lost_successor = read_json(await post_refresh(anonymous, tokens))
    replacement = read_json(await post_refresh(anonymous, tokens))
    read_json(await post_refresh(anonymous, replacement))

    assert (await post_refresh(anonymous, lost_successor)).status_code == 401


async def test_token_expires_after_90_idle_days(anonymous, tokens):
    with advance_clock(timedelta(days=90, seconds=1)):
        assert read_error(await post_refresh(anonymous, tokens)) == (401, "unauthenticated")


async def test_refresh_restarts_the_90_days(anonymous, tokens):
    with advance_clock(timedelta(days=89)):
        successor = read_json(await post_refresh(anonymous, tokens))

    with advance_clock(timedelta(days=178)):
        assert (await post_refresh(anonymous, successor)).status_code == 200


async def test_logout_revokes_the_predecessor_too(anonymous, tokens):
    successor = read_json(await post_refresh(anonymous, tokens))

    await anonymous.post("/auth/logout", json=successor)

    assert (await post_refresh(anonymous, successor)).status_code == 401
    assert (await post_refresh(anonymous, tokens)).status_code == 401


async def test_logout_leaves_other_devices_signed_in(anonymous, agent, tokens):
    other_device = read_json(await post_login(anonymous, agent.user.email))

    await anonymous.post("/auth/logout", json=tokens)

    assert (await post_refresh(anonymous, other_device)).status_code == 200


async def test_logout_returns_204_for_unknown_token(anonymous):
    response = await anonymous.post("/auth/logout", json={"refreshToken": "unknown"})

    assert response.status_code == 204


async def test_refresh_reports_deactivation(anonymous, admin, agent, tokens):
    read_json(await patch_user(admin, agent.user, active=False))

    assert read_error(await post_refresh(anonymous, tokens)) == (401, "account_deactivated")


async def test_reactivation_does_not_restore_tokens(anonymous, admin, agent, tokens):
    deactivated = read_json(await patch_user(admin, agent.user, active=False))
    read_json(await patch_user(admin, agent.user, active=True, version=deactivated["version"]))

    assert read_error(await post_refresh(anonymous, tokens)) == (401, "unauthenticated")


async def test_refresh_token_is_not_stored_in_clear(database_url, tokens):
    assert tokens["refreshToken"] not in dump_database(database_url)

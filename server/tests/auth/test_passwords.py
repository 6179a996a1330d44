import asyncio
from datetime import timedelta

import pytest

from kerbline.auth.passwords import hash_password
from kerbline.auth.throttle import MAX_ATTEMPTS_PER_EMAIL, MAX_RESET_REQUESTS_PER_CLIENT
from kerbline.mail.delivery import deliver_queued_mail
from tests.support.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    advance_clock,
    patch_user,
    post_login,
    post_refresh,
    receive_code,
)
from tests.support.reports import read_json
from tests.support.workflow import read_field_errors


async def post_forgot_password(client, email):
    return await client.post("/auth/forgot-password", json={"email": email})


async def post_reset_password(client, code):
    return await client.post(
        "/auth/reset-password", json={"resetCode": code, "password": NEW_PASSWORD}
    )


async def post_change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/change-password", json=body)


@pytest.fixture
async def reset_code(anonymous, agent, resources):
    await post_forgot_password(anonymous, agent.user.email)
    return await receive_code(resources)


async def test_passwords_are_hashed_with_argon2id():
    assert (await hash_password(PASSWORD)).startswith("$argon2id$")


async def test_forgot_password_response_does_not_reveal_an_account(anonymous, agent):
    known = await post_forgot_password(anonymous, agent.user.email)
    unknown = await post_forgot_password(anonymous, "nobody@example.com")

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")
    )


async def test_forgot_password_sends_nothing_to_deactivated_user(
    anonymous, admin, agent, resources
):
    read_json(await patch_user(admin, agent.user, active=False))

    await post_forgot_password(anonymous, agent.user.email)
    await deliver_queued_mail(resources)

    assert resources.mailer.messages == []


async def test_forgot_password_sends_at_most_three_mails_per_hour(anonymous, agent, resources):
    for _ in range(5):
        await post_forgot_password(anonymous, agent.user.email)
    await deliver_queued_mail(resources)

    assert len(resources.mailer.messages) == 3


async def test_forgot_password_is_limited_per_client(anonymous):
    for index in range(MAX_RESET_REQUESTS_PER_CLIENT):
        await post_forgot_password(anonymous, f"user{index}@example.com")

    assert (await post_forgot_password(anonymous, "last@example.com")).status_code == 429


async def test_reset_replaces_the_password(anonymous, agent, reset_code):
    read_json(await post_reset_password(anonymous, reset_code))

    assert (await post_login(anonymous, agent.user.email, PASSWORD)).status_code == 401
    assert (await post_login(anonymous, agent.user.email, NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_earlier_tokens_only(anonymous, agent, reset_code):
    earlier_tokens = read_json(await post_login(anonymous, agent.user.email))

    new_tokens = read_json(await post_reset_password(anonymous, reset_code))

    assert (await post_refresh(anonymous, earlier_tokens)).status_code == 401
    assert (await post_refresh(anonymous, new_tokens)).status_code == 200


async def test_reset_signs_in_a_throttled_client(anonymous, agent, reset_code):
    for _ in range(MAX_ATTEMPTS_PER_EMAIL + 1):
        await post_login(anonymous, agent.user.email, "wrong password")

    assert "accessToken" in read_json(await post_reset_password(anonymous, reset_code))


async def test_reset_code_works_once_under_concurrency(anonymous, reset_code):
    responses = await asyncio.gather(
        *(post_reset_password(anonymous, reset_code) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_reset_code_expires_after_one_hour(anonymous, reset_code):
    with advance_clock(timedelta(hours=1, seconds=1)):
        response = await post_reset_password(anonymous, reset_code)

    assert read_field_errors(response) == {"resetCode": "invalid_code"}


async def test_reset_code_survives_a_later_request(anonymous, agent, reset_code):
    await post_forgot_password(anonymous, agent.user.email)

    assert (await post_reset_password(anonymous, reset_code)).status_code == 200


async def test_deactivation_revokes_reset_code(anonymous, admin, agent, reset_code):
    read_json(await patch_user(admin, agent.user, active=False))

    response = await post_reset_password(anonymous, reset_code)

    assert read_field_errors(response) == {"resetCode": "invalid_code"}


async def test_change_password_replaces_the_password(anonymous, agent):
    read_json(await post_change_password(agent))

    assert (await post_login(anonymous, agent.user.email, NEW_PASSWORD)).status_code == 200


async def test_change_password_revokes_earlier_tokens_only(anonymous, agent):
    earlier_tokens = read_json(await post_login(anonymous, agent.user.email))

    new_tokens = read_json(await post_change_password(agent))

    assert (await post_refresh(anonymous, earlier_tokens)).status_code == 401
    assert (await post_refresh(anonymous, new_tokens)).status_code == 200


async def test_change_password_returns_422_when_current_password_is_wrong(agent):
    response = await post_change_password(agent, current_password="wrong password")

    assert read_field_errors(response) == {"currentPassword": "incorrect_password"}


async def test_change_password_returns_422_when_new_password_is_short(agent):
    response = await post_change_password(agent, new_password="short")

    assert read_field_errors(response) == {"newPassword": "string_too_short"}

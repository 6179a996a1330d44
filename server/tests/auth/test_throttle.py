import asyncio
from datetime import timedelta

import pytest

from kerbline.auth import throttle
from kerbline.auth.throttle import MAX_ATTEMPTS_PER_EMAIL, get_client_network
from tests.support.accounts import advance_clock, create_remote_client, post_login
from tests.support.workflow import read_error


async def fail_logins(client, email, attempt_count=MAX_ATTEMPTS_PER_EMAIL):
    for _ in range(attempt_count):
        assert (await post_login(client, email, "wrong password")).status_code == 401


async def test_login_returns_429_after_repeated_failures(anonymous, agent):
    await fail_logins(anonymous, agent.user.email)

    response = await post_login(anonymous, agent.user.email)

    assert read_error(response) == (429, "rate_limit_exceeded")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


async def test_unknown_email_is_throttled_like_an_account(anonymous, monkeypatch):
    monkeypatch.setattr(throttle, "MAX_ATTEMPTS_PER_EMAIL", 1)
    await fail_logins(anonymous, "nobody@example.com", 1)

    assert (await post_login(anonymous, "nobody@example.com")).status_code == 429


async def test_failures_of_another_client_do_not_lock_the_user_out(app, anonymous, agent):
    await fail_logins(create_remote_client(app, "203.0.113.9"), agent.user.email)

    assert (await post_login(anonymous, agent.user.email)).status_code == 200


async def test_throttle_ends_after_15_minutes(anonymous, agent):
    await fail_logins(anonymous, agent.user.email)

    with advance_clock(timedelta(minutes=15, seconds=1)):
        assert (await post_login(anonymous, agent.user.email)).status_code == 200


async def test_concurrent_guesses_are_all_counted(anonymous, agent):
    guesses = [post_login(anonymous, agent.user.email, f"guess {index}") for index in range(30)]

    status_codes = [response.status_code for response in await asyncio.gather(*guesses)]

    assert (status_codes.count(401), status_codes.count(429)) == (10, 20)


async def test_failures_across_emails_are_limited_per_client(
    anonymous, agent, approver, monkeypatch
):
    monkeypatch.setattr(throttle, "MAX_ATTEMPTS_PER_CLIENT", 3)
    await fail_logins(anonymous, agent.user.email, 3)

    assert (await post_login(anonymous, approver.user.email)).status_code == 429


async def test_successful_logins_are_not_counted(anonymous, agent, monkeypatch):
    monkeypatch.setattr(throttle, "MAX_ATTEMPTS_PER_CLIENT", 3)

    responses = [await post_login(anonymous, agent.user.email) for _ in range(12)]

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("203.0.113.9", "203.0.113.9"),
        ("::ffff:203.0.113.9", "203.0.113.9"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_get_client_network_groups_one_subscriber(host, expected_network):
    assert get_client_network(host) == expected_network

from datetime import timedelta

import jwt
import pytest

from tests.support.accounts import (
    advance_clock,
    get_authorization,
    patch_user,
    post_login,
)
from tests.support.reports import read_json
from tests.support.workflow import read_error


async def test_login_returns_token_that_identifies_the_user(anonymous, agent):
    tokens = read_json(await post_login(anonymous, agent.user.email))

    me = read_json(await anonymous.get("/me", headers=get_authorization(tokens)))

    assert me["id"] == str(agent.user.id)


async def test_access_token_carries_user_role_and_area(anonymous, agent, area):
    tokens = read_json(await post_login(anonymous, agent.user.email))

    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    assert (claims["sub"], claims["role"], claims["areaId"]) == (
        str(agent.user.id),
        "agent",
        str(area.id),
    )


async def test_login_ignores_case_and_surrounding_spaces_of_email(anonymous, agent):
    response = await post_login(anonymous, f" {agent.user.email.upper()} ")

    assert response.status_code == 200


async def test_login_response_is_identical_for_unknown_email_and_wrong_password(anonymous, agent):
    wrong_password = await post_login(anonymous, agent.user.email, "wrong password")
    unknown_email = await post_login(anonymous, "nobody@example.com")

    assert read_error(wrong_password) == (401, "unauthenticated")
    assert unknown_email.json() == wrong_password.json()


async def test_login_returns_401_when_user_is_deactivated(anonymous, admin, agent):
    read_json(await patch_user(admin, agent.user, active=False))

    assert read_error(await post_login(anonymous, agent.user.email)) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        (rb'{"email": "a\u0000@example.com", "password": "x"}', 422),
        (rb'{"email": "a@example.com", "password": "x\u0000"}', 401),
        (rb'{"email": "\ud800", "password": "\ud800"}', 422),
        (b'{"email": "a@example.com", "password": "' + b"x" * 5000 + b'"}', 422),
    ],
    ids=["nul_in_email", "nul_in_password", "lone_surrogate", "long_password"],
)
async def test_login_refuses_malformed_credentials(anonymous, body, expected_status):
    headers = {"Content-Type": "application/json"}

    response = await anonymous.post("/auth/login", content=body, headers=headers)

    assert response.status_code == expected_status


async def test_access_token_expires_after_15_minutes(agent):
    with advance_clock(timedelta(minutes=15, seconds=1)):
        assert read_error(await agent.get("/me")) == (401, "unauthenticated")


async def test_access_token_signed_with_another_key_is_refused(anonymous, agent):
    token = jwt.encode({"sub": str(agent.user.id), "exp": 2**32}, "k" * 32)

    response = await anonymous.get("/me", headers=get_authorization({"accessToken": token}))

    assert read_error(response) == (401, "unauthenticated")

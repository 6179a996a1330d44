import pytest

from kerbline.core.body_limits import DEFAULT_BODY_LIMIT, MEGABYTE
from tests.support.workflow import read_error, read_field_errors

JSON_HEADERS = {"Content-Type": "application/json"}


async def generate_oversized_body():
    for _ in range(DEFAULT_BODY_LIMIT // MEGABYTE + 1):
        yield b" " * MEGABYTE


async def test_health_returns_ok(anonymous):
    assert (await anonymous.get("/health")).json() == {"status": "ok"}


async def test_api_response_is_not_cacheable(agent):
    assert (await agent.get("/me")).headers["Cache-Control"] == "no-store"


async def test_unknown_path_returns_the_error_body(anonymous):
    assert read_error(await anonymous.get("/unknown")) == (404, "not_found")


async def test_malformed_json_is_reported_on_the_body(anonymous):
    response = await anonymous.post("/auth/login", content=b'{"email": ', headers=JSON_HEADERS)

    assert read_field_errors(response) == {"body": "json_invalid"}


async def test_validation_error_does_not_repeat_the_input(anonymous):
    body = {"resetCode": "code", "password": "hunter2"}

    response = await anonymous.post("/auth/reset-password", json=body)

    assert (response.status_code, "hunter2" in response.text) == (422, False)


@pytest.mark.parametrize(
    "create_body",
    [lambda: b" " * (DEFAULT_BODY_LIMIT + 1), generate_oversized_body],
    ids=["declared_length", "chunked"],
)
async def test_oversized_body_returns_413(anonymous, create_body):
    response = await anonymous.post("/auth/login", content=create_body(), headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")

import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from kerbline.core.logs import JsonFormatter
from kerbline.users.service import create_user


@pytest.fixture(autouse=True)
def capture_json_logs(caplog):
    caplog.set_level(logging.INFO, "kerbline")
    caplog.handler.setFormatter(JsonFormatter())


async def test_request_entry_has_the_id_of_the_response(anonymous, caplog):
    response = await anonymous.get("/health")

    entry = json.loads(caplog.text)
    assert (entry["requestId"], entry["status"]) == (response.headers["X-Request-ID"], 200)


async def test_request_entry_has_no_query_string(anonymous, caplog):
    await anonymous.get("/invite?code=0123456789abcdef")

    assert json.loads(caplog.text)["route"] == "/invite"
    assert "0123456789abcdef" not in caplog.text


async def test_request_entry_has_no_path_parameter(anonymous, caplog):
    await anonymous.delete("/invites/ines@example.com")

    assert json.loads(caplog.text)["route"] == "/invites/{invite_id}"


async def test_database_error_entry_names_the_constraint_but_not_the_row(agent, resources, caplog):
    fields = {"display_name": "Ines", "password_hash": "", "role": "agent", "area_id": None}
    async with resources.create_session() as session:
        with pytest.raises(IntegrityError) as raised:
            await create_user(session, email=agent.user.email, **fields)

    logging.getLogger("kerbline").error("Insert failed", exc_info=raised.value)

    assert json.loads(caplog.text)["exception"]["cause"]["constraint"] == "users_email_key"
    assert agent.user.email not in caplog.text

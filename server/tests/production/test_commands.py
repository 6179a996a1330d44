import asyncio

import pytest

from tests.support.accounts import (
    extract_code,
    get_authorization,
    post_accept_invite,
    post_login,
)
from tests.support.commands import TIMEOUT_SECONDS, run_command, run_server
from tests.support.databases import create_temporary_database
from tests.support.reports import AREA_RING, create_report, put_sheet, read_json
from tests.support.workflow import read_error


@pytest.fixture
def empty_database(monkeypatch):
    with create_temporary_database() as url:
        monkeypatch.setenv("DATABASE_URL", url)
        yield


async def accept_mailed_invite(client, smtp_server):
    mail = await asyncio.wait_for(smtp_server.received_mail.get(), TIMEOUT_SECONDS)
    return read_json(await post_accept_invite(client, extract_code(mail["text"])))


@pytest.mark.usefixtures("empty_database")
async def test_invited_approver_of_a_fresh_install_gets_an_empty_delta(smtp_server, tmp_path):
    assert (await run_command("migrate"))[0] == 0
    assert (await run_command("invite-admin", "admin@example.com"))[0] == 0

    async with run_server(tmp_path / "log") as server:
        client = server.client
        admin_headers = get_authorization(await accept_mailed_invite(client, smtp_server))
        area = {"name": "Eastwick", "timezone": "Europe/London", "polygon": AREA_RING}
        read_json(await client.post("/area", json=area, headers=admin_headers))
        invite = {"email": "approver@example.com", "role": "approver"}
        read_json(await client.post("/invites", json=invite, headers=admin_headers))
        await accept_mailed_invite(client, smtp_server)
        headers = get_authorization(read_json(await post_login(client, invite["email"])))
        me = read_json(await client.get("/me", headers=headers))
        delta = read_json(await client.get("/reports", headers=headers))

    assert (me["role"], delta["reports"]) == ("approver", [])


@pytest.mark.parametrize("worker_count", ["1", "2"])
async def test_sigterm_ends_an_open_stream_without_an_error(agent, tmp_path, worker_count):
    async with run_server(tmp_path / "log", "--workers", worker_count) as server:
        headers = get_authorization(read_json(await post_login(server.client, agent.user.email)))
        async with server.client.stream("GET", "/events", headers=headers) as stream:
            stream.raise_for_status()
            await server.stop()

    entries = server.read_log_entries()
    assert "Application shutdown complete." in [entry["message"] for entry in entries]
    assert [entry for entry in entries if entry["level"] != "INFO"] == []


@pytest.mark.usefixtures("empty_database")
async def test_serve_refuses_a_database_that_is_not_migrated():
    exit_status, output = await run_command("serve", "--port", "0")

    assert (exit_status, "python -m kerbline migrate" in output) == (1, True)


async def test_migrate_names_database_url_when_it_is_unreachable(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///kerbline?host={tmp_path}")

    exit_status, output = await run_command("migrate")

    assert (exit_status, output.split(":")[0], output.count("\n")) == (1, "DATABASE_URL", 1)


async def test_invite_admin_reports_a_delivery_failure(smtp_server):
    smtp_server.recipient_reply = "550 No such mailbox"

    exit_status, output = await run_command("invite-admin", "admin@example.com")

    assert (exit_status, "550 No such mailbox" in output) == (1, True)


async def test_reset_sync_epoch_expires_cursors(agent):
    cursor = read_json(await agent.get("/reports"))["cursor"]

    await run_command("reset-sync-epoch")

    response = await agent.get("/reports", params={"since": cursor})
    assert read_error(response) == (410, "cursor_expired")


async def test_reset_sync_epoch_makes_queued_edits_conflict(agent):
    report = await create_report(agent)
    sheet = read_json(await put_sheet(agent, report))

    await run_command("reset-sync-epoch")

    response = await put_sheet(agent, report, version=sheet["version"], make="Fiat")
    assert read_error(response) == (409, "version_conflict")

"""Runs phone/restore.spec.js, which drives the app's services on a fake device."""

import asyncio
import json
import os
from contextlib import closing

from dev.production.ports import LOOPBACK_HOST
from dev.production.server import SERVER_DIRECTORY
from dev.stress.backups import create_backup, restore_backup
from tests.support.reports import INSIDE_POSITION

JEST_TIMEOUT_SECONDS = 300
ACTIONS_BY_PATH = {b"/backup": create_backup, b"/restore": restore_backup}


async def run_jest(variables):
    process = await asyncio.create_subprocess_exec(
        *("node", "node_modules/jest/bin/jest.js", "--config=dev/stress/phone/jest.config.js"),
        cwd=SERVER_DIRECTORY.parent,
        env=os.environ | variables,
    )
    try:
        return await asyncio.wait_for(process.wait(), JEST_TIMEOUT_SECONDS)
    finally:
        if process.returncode is None:
            process.kill()


async def test_phone_resyncs_and_keeps_its_outbox(server, team, tmp_path):
    async def run_action(reader, writer):
        with closing(writer):
            path = (await reader.readuntil(b"\r\n\r\n")).split()[1]
            await asyncio.to_thread(ACTIONS_BY_PATH[path], server, tmp_path)
            writer.write(b"HTTP/1.0 204 No Content\r\n\r\n")

    async with await asyncio.start_server(run_action, LOOPBACK_HOST, 0) as control_server:
        control_port = control_server.sockets[0].getsockname()[1]
        exit_code = await run_jest(
            {
                "API_URL": server.url,
                "CONTROL_URL": f"http://{LOOPBACK_HOST}:{control_port}",
                "AGENT_EMAIL": team.area.get_email("agent"),
                "AGENT_PASSWORD": team.area.password,
                "POSITION": json.dumps(INSIDE_POSITION),
            }
        )

    assert exit_code == 0

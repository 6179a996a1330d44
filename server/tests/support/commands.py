"""Runs `python -m kerbline` in subprocesses, which inherit the test's environment."""

import asyncio
import json
import socket
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120


@dataclass
class RunningServer:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    log_path: Path

    async def stop(self):
        with suppress(ProcessLookupError):
            self.process.terminate()
        await asyncio.wait_for(self.process.wait(), TIMEOUT_SECONDS)

    def read_log_entries(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]


async def start_command(*arguments, output=asyncio.subprocess.PIPE):
    return await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "kerbline", *arguments),
        cwd=SERVER_DIRECTORY,
        stdout=output,
        stderr=asyncio.subprocess.STDOUT,
    )


async def run_command(*arguments):
    """Return the exit status and the output."""
    process = await start_command(*arguments)
    output, _ = await asyncio.wait_for(process.communicate(), TIMEOUT_SECONDS)
    return process.returncode, output.decode()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until_healthy(server):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while server.process.returncode is None:
            with suppress(httpx.TransportError):
                return (await server.client.get("/health")).raise_for_status()
            await asyncio.sleep(0.1)
    raise AssertionError(f"serve exited: {server.log_path.read_text()}")


@asynccontextmanager
async def run_server(log_path, *arguments):
    port = find_free_port()
    with log_path.open("w") as log_file:
        process = await start_command("serve", "--port", str(port), *arguments, output=log_file)
    client = httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
    )
    server = RunningServer(process, client, log_path)
    try:
        await wait_until_healthy(server)
        yield server
    finally:
        await client.aclose()
        await server.stop()

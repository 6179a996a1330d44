import asyncio
from collections import Counter
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from uuid import uuid4

import httpx

from dev.production.accounts import StaffedArea, create_staffed_area, sign_in
from kerbline.users.models import Role
from tests.support.reports import AREA_RING, read_json

TIMEOUT_SECONDS = 120
RETRY_DELAY_SECONDS = 0.3


class RetryingClient(httpx.AsyncClient):
    """Repeats a request with the same `Idempotency-Key` after a network failure or a 503."""

    def __init__(self, **options):
        super().__init__(**options)
        self.result_counts = Counter()

    async def request(self, method, url, *, headers=None, **options):
        headers = {"Idempotency-Key": str(uuid4()), **(headers or {})}
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                try:
                    response = await super().request(method, url, headers=headers, **options)
                except httpx.ConnectError:
                    pass
                except httpx.TransportError:
                    self.result_counts[f"interrupted {get_request_kind(method)}"] += 1
                else:
                    self.result_counts[f"{response.status_code} {get_request_kind(method)}"] += 1
                    if response.status_code != 503:
                        return response
                await asyncio.sleep(RETRY_DELAY_SECONDS)


def get_request_kind(method):
    return "read" if method == "GET" else "write"


@dataclass(frozen=True)
class Team:
    """A new area, with a signed-in client for each role."""

    area: StaffedArea
    agent: httpx.AsyncClient
    approver: httpx.AsyncClient
    operator: httpx.AsyncClient
    admin: httpx.AsyncClient


@asynccontextmanager
async def open_team(server, client_type=httpx.AsyncClient):
    area = await create_staffed_area(server, [AREA_RING])
    async with AsyncExitStack() as stack:
        clients = {}
        for role in Role:
            client = client_type(base_url=server.url, timeout=TIMEOUT_SECONDS, trust_env=False)
            clients[role] = await stack.enter_async_context(client)
            await sign_in(client, area, role)
        yield Team(area, **clients)


class Replica:
    """The report versions that a phone holds after following the delta route."""

    def __init__(self, client):
        self.client = client
        self.cursor = ""
        self.versions_by_id = {}

    async def sync_reports(self):
        has_more = True
        while has_more:
            delta = read_json(await self.client.get("/reports", params={"since": self.cursor}))
            self.versions_by_id |= {report["id"]: report["version"] for report in delta["reports"]}
            for report_id in delta["removedIds"]:
                self.versions_by_id.pop(report_id, None)
            self.cursor, has_more = delta["cursor"], delta["hasMore"]


async def wait_until(read_value):
    """Return the first truthy result of the coroutine function `read_value`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (value := await read_value()):  # noqa: ASYNC110
            await asyncio.sleep(RETRY_DELAY_SECONDS)
    return value

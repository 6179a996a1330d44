"""The SMTP server is down, or the public system accepts connections and never responds."""

import asyncio
import json
from contextlib import closing, suppress

import pytest

from dev.fakes.smtp_server import run_smtp_server
from dev.production.ports import LOOPBACK_HOST
from dev.stress.clients import TIMEOUT_SECONDS, open_team, wait_until
from tests.support.accounts import create_invite, extract_code, post_accept_invite
from tests.support.feeds import create_row, get_feed, list_external_ids, put_feed
from tests.support.reports import create_report, read_json


class FakeFeed:
    """A GeoReport server with one report. While `is_hanging`, it never responds."""

    def __init__(self):
        self.is_hanging = False
        self.hanging_count = 0

    async def serve_client(self, reader, writer):
        with closing(writer), suppress(OSError, asyncio.IncompleteReadError):
            await reader.readuntil(b"\r\n\r\n")
            if self.is_hanging:
                self.hanging_count += 1
                await reader.read()
                self.hanging_count -= 1
            else:
                body = json.dumps([create_row("101")])
                writer.write(f"HTTP/1.0 200 OK\r\n\r\n{body}".encode())


@pytest.fixture
async def start_feed():
    listeners = []

    async def start(team, *, is_hanging):
        feed = FakeFeed()
        feed.is_hanging = is_hanging
        listener = await asyncio.start_server(feed.serve_client, LOOPBACK_HOST, 0)
        listeners.append(listener)
        url = f"http://{LOOPBACK_HOST}:{listener.sockets[0].getsockname()[1]}"
        read_json(await put_feed(team.admin, "georeport", baseUrl=url))
        return feed

    yield start
    for listener in listeners:
        listener.close()


async def wait_for_delivery_error(team):
    async def read_delivery_error():
        [invite] = read_json(await team.admin.get("/invites"))
        return invite["deliveryError"]

    return await wait_until(read_delivery_error)


async def wait_for_feed_error(team):
    async def read_last_error():
        return (await get_feed(team.admin))["lastError"]

    return await wait_until(read_last_error)


async def test_invite_shows_the_smtp_error_and_arrives_after_the_outage(server, team):
    await create_invite(team.admin)
    assert "Connection refused" in await wait_for_delivery_error(team)

    async with run_smtp_server(int(server.environment["SMTP_PORT"])) as smtp_server:
        mail = await asyncio.wait_for(smtp_server.received_mail.get(), TIMEOUT_SECONDS)

    assert (await post_accept_invite(team.admin, extract_code(mail["text"]))).is_success


async def test_hanging_feed_shows_a_timeout_and_is_read_after_the_outage(team, start_feed):
    feed = await start_feed(team, is_hanging=True)
    assert (await wait_for_feed_error(team))["code"] == "timeout"

    feed.is_hanging = False

    assert await wait_until(lambda: list_external_ids(team.agent)) == ["101"]


async def test_hanging_feed_blocks_no_write_and_no_other_feed(server, team, start_feed):
    async def count_hanging_requests():
        return feed.hanging_count

    async with open_team(server) as other_team:
        feed = await start_feed(team, is_hanging=True)
        await wait_until(count_hanging_requests)

        await create_report(team.agent)
        await start_feed(other_team, is_hanging=False)
        await wait_until(lambda: list_external_ids(other_team.agent))

    assert (await get_feed(team.admin))["lastError"] is None

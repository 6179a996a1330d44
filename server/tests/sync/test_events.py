"""These tests use two uvicorn processes, since an ASGI transport buffers a stream."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import text

from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from kerbline.auth import access_tokens
from kerbline.core.database import Base
from kerbline.sync.events import LISTENER_APPLICATION_NAME
from tests.support.commands import TIMEOUT_SECONDS, run_server
from tests.support.feeds import FEED_KEY, IDENTITY_FIELDS, FakeFixMyStreet, put_feed
from tests.support.reports import INSIDE_POSITION

CHANGE_EVENT = ["event: change", "data: {}"]
SILENCE_SECONDS = 1
LISTENER_FILTER = (
    "FROM pg_stat_activity WHERE datname = current_database() AND application_name = :name"
)


def set_environment(patch, settings):
    patch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    patch.setenv("FEED_ALLOWED_HOSTS", "")
    for name in ("database_url", "public_url", "media_directory", "smtp_host", "mail_from"):
        patch.setenv(name.upper(), str(getattr(settings, name)))


async def wait_until_listening(resources, process_count):
    query = text(f"SELECT count(*) {LISTENER_FILTER} AND state = 'idle' AND query LIKE 'LISTEN%'")
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            async with resources.create_session() as session:
                count = await session.scalar(query, {"name": LISTENER_APPLICATION_NAME})
            if count == process_count:
                return
            await asyncio.sleep(0.1)


@pytest.fixture(scope="module")
async def servers(shared_app, tmp_path_factory):
    resources = shared_app.state.resources
    # The processes run background jobs, which must not find an earlier test's mail or feeds.
    async with resources.engine.begin() as connection:
        await connection.execute(text(f"TRUNCATE {', '.join(Base.metadata.tables)}"))
    log_directory = tmp_path_factory.mktemp("logs")
    async with AsyncExitStack() as stack:
        with pytest.MonkeyPatch.context() as patch:
            set_environment(patch, resources.settings)
            servers = [
                await stack.enter_async_context(run_server(log_directory / name))
                for name in ("first.log", "second.log")
            ]
        yield servers


@pytest.fixture
async def server_urls(servers, resources):
    await wait_until_listening(resources, len(servers))
    return [server.client.base_url for server in servers]


def create_http_client(url, headers=None):
    return httpx.AsyncClient(
        base_url=url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
    )


async def parse_events(response):
    lines = []
    async for line in response.aiter_lines():
        if line and not line.startswith(":"):
            lines.append(line)
        elif lines:
            yield lines
            lines = []


@asynccontextmanager
async def open_stream(url, user_client):
    """Yield the events that follow the initial one."""
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        create_http_client(url, user_client.headers) as client,
        client.stream("GET", "/events") as response,
    ):
        events = parse_events(response)
        assert await anext(events) == CHANGE_EVENT
        yield events


async def assert_no_event(events):
    with pytest.raises(TimeoutError):
        await asyncio.wait_for(anext(events), SILENCE_SECONDS)


async def test_stream_requires_a_token(anonymous):
    assert (await anonymous.get("/events")).status_code == 401


async def test_write_in_one_process_reaches_a_stream_in_another(server_urls, agent, approver):
    async with (
        open_stream(server_urls[0], approver) as events,
        create_http_client(server_urls[1], agent.headers) as client,
    ):
        await client.post("/reports", json=INSIDE_POSITION)

        assert await anext(events) == CHANGE_EVENT


async def test_citizen_report_is_readable_when_its_event_arrives(server_urls, agent, admin, area):
    await put_feed(admin, "fixmystreet", baseUrl=None)
    async with (
        open_stream(server_urls[0], agent) as events,
        create_http_client(server_urls[1]) as client,
    ):
        submission = asyncio.create_task(FakeFixMyStreet(client, area).create_report())

        await anext(events)

        [report] = (await agent.get("/reports")).json()["reports"]
        assert report["id"] == (await submission)["id"]


async def test_write_in_another_area_sends_no_event(server_urls, agent, create_area, create_client):
    other_agent = await create_client("agent", await create_area())
    async with open_stream(server_urls[0], agent) as events:
        await other_agent.post("/reports", json=INSIDE_POSITION)

        await assert_no_event(events)


async def test_rolled_back_write_sends_no_event(server_urls, agent, area, resources):
    async with open_stream(server_urls[0], agent) as events:
        async with resources.create_session() as session:
            await begin_area_write(AreaContext(session, area.id, None, ActorRole.SYSTEM))

        await assert_no_event(events)


async def test_stream_resumes_after_a_terminated_database_connection(server_urls, agent, resources):
    async with open_stream(server_urls[0], agent) as events:
        async with resources.create_session() as session:
            await session.execute(
                text(f"SELECT pg_terminate_backend(pid) {LISTENER_FILTER}"),
                {"name": LISTENER_APPLICATION_NAME},
            )
        reconnection_event = await anext(events)

        await agent.post("/reports", json=INSIDE_POSITION)

        assert [reconnection_event, await anext(events)] == [CHANGE_EVENT, CHANGE_EVENT]


async def test_stream_ends_when_its_token_expires(server_urls, area, create_client, monkeypatch):
    monkeypatch.setattr(access_tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=5))

    async with open_stream(server_urls[0], await create_client("agent", area)) as events:
        assert [event async for event in events] == []


async def test_open_streams_hold_no_pooled_connection(server_urls, agent):
    stream_count = 40  # More than the pool's size.
    async with create_http_client(server_urls[0], agent.headers) as client:
        request = client.build_request("GET", "/events")
        streams = [await client.send(request, stream=True) for _ in range(stream_count)]

        response = await client.get("/reports")

        assert {item.status_code for item in [*streams, response]} == {200}


async def test_process_log_holds_no_feed_key_or_identity_field(servers, admin, area):
    await put_feed(admin, "fixmystreet", baseUrl=None)
    fixmystreet = FakeFixMyStreet(servers[0].client, area)

    await fixmystreet.get_updates()
    await fixmystreet.post_comment(await fixmystreet.create_report())

    log = servers[0].log_path.read_text()
    assert "servicerequestupdates.xml" in log
    assert [value for value in (FEED_KEY, *IDENTITY_FIELDS.values()) if value in log] == []

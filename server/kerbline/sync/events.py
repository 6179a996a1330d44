"""Fans PostgreSQL's change notifications out to this process's event streams."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from datetime import UTC, datetime
from uuid import UUID

import anyio
import psycopg
from fastapi import FastAPI
from sqlalchemy import make_url
from sse_starlette import ServerSentEvent

from kerbline.areas.context import CHANGE_CHANNEL

LISTENER_APPLICATION_NAME = "kerbline-change-listener"
RECONNECT_DELAY_SECONDS = 1
# A listening connection sends nothing, so only TCP keepalives detect a lost peer.
CONNECTION_OPTIONS = {
    "application_name": LISTENER_APPLICATION_NAME,
    "connect_timeout": "5",
    "keepalives_idle": "10",
    "keepalives_interval": "5",
    "keepalives_count": "2",
}

logger = logging.getLogger(__name__)


class ChangeListener:
    """One LISTEN connection, shared by every stream of the process."""

    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._conninfo = psycopg.conninfo.make_conninfo(
            url.render_as_string(hide_password=False), **CONNECTION_OPTIONS
        )
        self._signals_by_area: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, area_id: UUID) -> Iterator[asyncio.Event]:
        """Yield a flag that each change sets, so a slow reader accumulates no backlog."""
        signal = asyncio.Event()
        signals = self._signals_by_area[str(area_id)]
        signals.add(signal)
        try:
            yield signal
        finally:
            signals.remove(signal)

    async def run(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed; reconnecting: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # Notifications sent while there was no connection are lost.
            for area_id in self._signals_by_area:
                self._notify_area(area_id)
            async for notification in connection.notifies():
                self._notify_area(notification.payload)

    def _notify_area(self, area_id: str) -> None:
        for signal in self._signals_by_area.get(area_id, ()):
            signal.set()


@asynccontextmanager
async def run_change_listener(app: FastAPI) -> AsyncIterator[None]:
    listener = ChangeListener(app.state.resources.settings.database_url)
    app.state.change_listener = listener
    task = asyncio.create_task(listener.run())
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def wait_for_change(
    signal: asyncio.Event, shutdown_event: anyio.Event, timeout_seconds: float
) -> bool:
    """Return False on a timeout and when the server shuts down."""
    tasks = [asyncio.create_task(signal.wait()), asyncio.create_task(shutdown_event.wait())]
    try:
        await asyncio.wait(tasks, timeout=timeout_seconds, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    return signal.is_set() and not shutdown_event.is_set()


async def stream_changes(
    listener: ChangeListener, area_id: UUID, expires_at: datetime, shutdown_event: anyio.Event
) -> AsyncIterator[ServerSentEvent]:
    """Yield one event at once and one after each change, until `expires_at` or a shutdown."""
    with listener.subscribe(area_id) as signal:
        while (remaining_seconds := (expires_at - datetime.now(UTC)).total_seconds()) > 0:
            signal.clear()
            yield ServerSentEvent(event="change", data="{}")
            if not await wait_for_change(signal, shutdown_event, remaining_seconds):
                return

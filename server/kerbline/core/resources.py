from collections.abc import AsyncIterator
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Annotated, Protocol

import httpx
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from kerbline.core.settings import Settings


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `OSError`."""


@dataclass(frozen=True)
class Resources:
    """The process-wide objects that routes and background jobs share."""

    settings: Settings
    engine: AsyncEngine
    create_session: async_sessionmaker[AsyncSession]
    mailer: Mailer
    http_client: httpx.AsyncClient


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.create_session() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]

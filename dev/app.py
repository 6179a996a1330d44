from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.cors import CORSMiddleware
from starlette.responses import PlainTextResponse
from starlette.routing import Mount
from starlette.types import ASGIApp, Receive, Scope, Send

from dev import fixtures
from dev.inbox import FakeMailer, create_inbox_router

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


class LocalClientMiddleware:
    """Refuses a request from another machine, whose two socket addresses differ."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["client"][0] == scope["server"][0]:
            await self.app(scope, receive, send)
        else:
            response = PlainTextResponse("/dev routes accept only local clients", status_code=403)
            await response(scope, receive, send)


def create_development_app(api: FastAPI, mailer: FakeMailer, public_system: FastAPI) -> Starlette:
    """Serve `api` unchanged at the root, with the development routes under /dev."""

    @asynccontextmanager
    async def run_lifespan(app: Starlette) -> AsyncIterator[None]:
        # Starlette does not run the lifespan of a mounted application.
        async with api.router.lifespan_context(api):
            yield

    tools = FastAPI(openapi_url=None)
    tools.state.resources = api.state.resources
    tools.include_router(fixtures.router)
    tools.include_router(create_inbox_router(mailer))
    tools.mount("/public", public_system)
    return Starlette(
        routes=[
            Mount("/dev", tools, middleware=[Middleware(LocalClientMiddleware)]),
            Mount("/", api),
        ],
        middleware=[
            Middleware(
                CORSMiddleware,
                allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
                allow_methods=["*"],
                allow_headers=["*"],
                expose_headers=["*"],
            )
        ],
        lifespan=run_lifespan,
    )

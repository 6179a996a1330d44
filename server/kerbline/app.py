import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import APIRouter, FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.gzip import GZipMiddleware

from kerbline.areas.router import router as areas_router
from kerbline.auth.invites_router import router as invites_router
from kerbline.auth.pages_router import router as pages_router
from kerbline.auth.router import router as auth_router
from kerbline.auth.upload_guard import UploadGuardMiddleware
from kerbline.core import errors
from kerbline.core.body_limits import BodyLimitMiddleware
from kerbline.core.database import create_database_engine
from kerbline.core.default_headers import DefaultHeadersMiddleware
from kerbline.core.error_handlers import add_error_handlers
from kerbline.core.health import router as health_router
from kerbline.core.request_logging import RequestLoggingMiddleware
from kerbline.core.resources import Mailer, Resources
from kerbline.core.settings import ProductionSettings, Settings
from kerbline.exports.router import router as exports_router
from kerbline.feed.router import router as feed_router
from kerbline.insights.router import router as insights_router
from kerbline.inspections.router import router as inspections_router
from kerbline.jobs import run_scheduler
from kerbline.mail.smtp import SmtpMailer
from kerbline.media.router import router as media_router
from kerbline.operations.holds_router import router as holds_router
from kerbline.operations.router import router as operations_router
from kerbline.privacy.router import router as privacy_router
from kerbline.reports.router import router as reports_router
from kerbline.sync.events import run_change_listener
from kerbline.sync.router import router as sync_router
from kerbline.users.router import router as users_router

# A page of reports allocates about this many objects; the default of 700 rescans them repeatedly.
GC_ALLOCATION_THRESHOLD = 20_000

ROUTERS: list[APIRouter] = [
    health_router,
    users_router,
    auth_router,
    invites_router,
    pages_router,
    areas_router,
    reports_router,
    media_router,
    inspections_router,
    operations_router,
    holds_router,
    feed_router,
    sync_router,
    privacy_router,
    insights_router,
    exports_router,
]


def create_api() -> FastAPI:
    """Create the routes without any resource, which is enough to generate openapi.json."""
    app = FastAPI(
        title="Kerbline API",
        version="1.0.0",
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses=errors.describe_errors(
            errors.UnauthenticatedError,
            errors.AccountDeactivatedError,
            errors.ForbiddenError,
            errors.NotFoundError,
            errors.PayloadTooLargeError,
            errors.ValidationFailedError,
            errors.ServiceUnavailableError,
        ),
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UploadGuardMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    return app


def create_app(settings: Settings, mailer: Mailer, http_client: httpx.AsyncClient) -> FastAPI:
    app = create_api()
    engine = create_database_engine(settings.database_url)
    app.state.resources = Resources(
        settings=settings,
        engine=engine,
        create_session=async_sessionmaker(engine, expire_on_commit=False),
        mailer=mailer,
        http_client=http_client,
    )
    return app


def create_production_app() -> FastAPI:
    """The factory that uvicorn calls in each worker process."""
    settings = ProductionSettings()
    app = create_app(settings, SmtpMailer(settings), httpx.AsyncClient())
    # Parsing a large JSON body triggers full collections, which can now skip the loaded modules.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    async with run_change_listener(app), run_scheduler(resources):
        yield
    await resources.engine.dispose()

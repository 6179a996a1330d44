from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kerbline.core.resources import Resources


@asynccontextmanager
async def run_scheduler(resources: Resources) -> AsyncIterator[None]:
    """Trigger the background jobs. Their state is in PostgreSQL, so every process runs them."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()

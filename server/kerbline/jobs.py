import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime, timedelta

from apscheduler.events import EVENT_JOB_ERROR, EVENT_JOB_EXECUTED, EVENT_JOB_SUBMITTED, JobEvent
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kerbline.auth.cleanup import delete_expired_records
from kerbline.core.resources import Resources
from kerbline.feed.jobs import add_feed_jobs
from kerbline.mail.delivery import deliver_queued_mail
from kerbline.media.jobs import delete_orphaned_files
from kerbline.privacy.service import complete_due_requests

JOB_INTERVALS = {
    deliver_queued_mail: timedelta(seconds=1),
    complete_due_requests: timedelta(minutes=10),
    delete_expired_records: timedelta(hours=1),
    delete_orphaned_files: timedelta(hours=6),
}
SHUTDOWN_TIMEOUT_SECONDS = 5


class RunningJobs:
    """APScheduler's asyncio executor cancels running jobs on shutdown and cannot wait for them."""

    def __init__(self, scheduler: AsyncIOScheduler) -> None:
        self._count = 0
        self._is_idle = asyncio.Event()
        self._is_idle.set()
        scheduler.add_listener(
            self._count_event, EVENT_JOB_SUBMITTED | EVENT_JOB_EXECUTED | EVENT_JOB_ERROR
        )

    def _count_event(self, event: JobEvent) -> None:
        self._count += 1 if event.code == EVENT_JOB_SUBMITTED else -1
        if self._count:
            self._is_idle.clear()
        else:
            self._is_idle.set()

    async def wait_until_idle(self, timeout_seconds: float) -> None:
        with suppress(TimeoutError):
            await asyncio.wait_for(self._is_idle.wait(), timeout_seconds)


@asynccontextmanager
async def run_scheduler(resources: Resources) -> AsyncIterator[None]:
    """Trigger the background jobs. Their state is in PostgreSQL, so every process runs them."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        # Each job also runs at startup, so that frequent restarts cannot postpone it.
        scheduler.add_job(
            job,
            "interval",
            args=[resources],
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    add_feed_jobs(scheduler, resources)
    running_jobs = RunningJobs(scheduler)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        await running_jobs.wait_until_idle(SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()

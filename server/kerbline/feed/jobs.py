"""Each run claims the work that is due and performs it concurrently, area by area.

Runs may overlap, and claimed work is leased, so an unresponsive host delays only its own area.
"""

import asyncio
import logging
from collections.abc import Awaitable, Iterable

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kerbline.core.resources import Resources
from kerbline.feed.delivery import claim_areas_to_push, push_due_updates
from kerbline.feed.photos import claim_photos, copy_photo
from kerbline.feed.polling import claim_feeds_to_poll, poll_feed
from kerbline.feed.status_updates import derive_all_status_updates

JOB_INTERVAL_SECONDS = 1
MAX_OVERLAPPING_RUNS = 100

logger = logging.getLogger(__name__)


async def run_independently(tasks: Iterable[Awaitable[None]]) -> None:
    for result in await asyncio.gather(*tasks, return_exceptions=True):
        if isinstance(result, Exception):
            logger.error("Feed task failed; it is retried when its lease expires", exc_info=result)


async def poll_due_feeds(resources: Resources) -> None:
    feeds = await claim_feeds_to_poll(resources)
    await run_independently(poll_feed(resources, feed) for feed in feeds)


async def deliver_status_updates(resources: Resources) -> None:
    await derive_all_status_updates(resources)
    area_ids = await claim_areas_to_push(resources)
    await run_independently(push_due_updates(resources, area_id) for area_id in area_ids)


async def copy_due_photos(resources: Resources) -> None:
    photos = await claim_photos(resources)
    await run_independently(copy_photo(resources, photo) for photo in photos)


def add_feed_jobs(scheduler: AsyncIOScheduler, resources: Resources) -> None:
    intervals_by_job = {
        poll_due_feeds: min(JOB_INTERVAL_SECONDS, resources.settings.feed_poll_interval_seconds),
        deliver_status_updates: JOB_INTERVAL_SECONDS,
        copy_due_photos: JOB_INTERVAL_SECONDS,
    }
    for job, seconds in intervals_by_job.items():
        scheduler.add_job(
            job, "interval", args=[resources], seconds=seconds, max_instances=MAX_OVERLAPPING_RUNS
        )

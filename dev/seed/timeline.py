import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from io import BytesIO
from random import Random
from zoneinfo import ZoneInfo

from dev.seed.town import TOWN
from kerbline.areas.context import AreaContext, AreaWrite, begin_area_write
from kerbline.core.settings import Settings
from kerbline.media.models import MediaKind
from kerbline.media.storage import StoredFile, store_file

Action = Callable[[AreaWrite], Awaitable[None]]

RANDOM_SEED = 7
WORKING_DAY_END_HOUR = 17
WORKING_DAY_DURATION = timedelta(hours=9)
TODAY_DURATION = timedelta(hours=5)


@dataclass(frozen=True)
class Step:
    at: datetime
    actor: str
    action: Action


class Timeline:
    """Collects dated actions, then runs them in chronological order with backdated writes."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.random = Random(RANDOM_SEED)
        self.now = datetime.now(ZoneInfo(TOWN.timezone))
        self.steps: list[Step] = []
        self.files: list[asyncio.Task[StoredFile]] = []

    def get_time(self, days_ago: float) -> datetime:
        """The whole part of `days_ago` selects the day; a larger fraction is earlier in that day.

        A past day spans working hours, and day 0 spans the last few hours.
        """
        day_count, fraction = divmod(days_ago, 1)
        if day_count == 0:
            return self.now - fraction * TODAY_DURATION
        day_end = self.now.replace(hour=WORKING_DAY_END_HOUR, minute=0, second=0, microsecond=0)
        return day_end - timedelta(days=day_count) - fraction * WORKING_DAY_DURATION

    def add_step(self, days_ago: float, actor: str, action: Action) -> None:
        self.steps.append(Step(self.get_time(days_ago).astimezone(UTC), actor, action))

    def add_file(self, kind: MediaKind, render: Callable[[], bytes]) -> Awaitable[StoredFile]:
        """Start rendering and storing a file, concurrently with the other files."""

        async def create_file() -> StoredFile:
            return await store_file(self.settings, kind, BytesIO(await asyncio.to_thread(render)))

        self.files.append(asyncio.create_task(create_file()))
        return self.files[-1]

    async def run_steps(self, contexts_by_actor: dict[str, AreaContext]) -> None:
        await asyncio.gather(*self.files)
        for step in sorted(self.steps, key=lambda step: step.at):
            write = await begin_area_write(contexts_by_actor[step.actor])
            await step.action(replace(write, now=step.at))

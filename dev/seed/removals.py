from collections.abc import Sequence
from datetime import timedelta
from typing import Self

from dev.seed.cases import Case
from dev.seed.timeline import Timeline
from kerbline.areas.context import AreaWrite
from kerbline.operations import service
from kerbline.operations.models import Operation
from kerbline.operations.outcomes import record_outcome
from kerbline.operations.schemas import OperationCreateRequest, OutcomeRequest

WINDOW_DURATION = timedelta(hours=5)
DESTINATION = "Depot Road compound"


class Removal:
    """One demo operation. Each method schedules a service call and returns the removal."""

    operation: Operation

    def __init__(self, timeline: Timeline, cases: Sequence[Case], start_days_ago: float) -> None:
        """A negative `start_days_ago` is in the future."""
        self.timeline = timeline
        self.cases = cases
        self.start_days_ago = start_days_ago

    def plan_operation(self, days_ago: float, truck_label: str, crew_note: str = "") -> Self:
        start = self.timeline.get_time(self.start_days_ago)
        start = start.replace(minute=0, second=0, microsecond=0)

        async def run_action(write: AreaWrite) -> None:
            request = OperationCreateRequest(
                date=start.date(),
                window_start=start.time(),
                window_end=(start + WINDOW_DURATION).time(),
                truck_label=truck_label,
                crew_note=crew_note,
                report_ids=[case.report.id for case in self.cases],
            )
            self.operation = await service.create_operation(write, request)

        self.timeline.add_step(days_ago, "operator", run_action)
        return self

    def start_operation(self) -> Self:
        async def run_action(write: AreaWrite) -> None:
            service.start_operation(write, self.operation)

        self.timeline.add_step(self.start_days_ago, "operator", run_action)
        return self

    def cancel_operation(self, days_ago: float) -> Self:
        async def run_action(write: AreaWrite) -> None:
            await service.cancel_operation(write, self.operation)

        self.timeline.add_step(days_ago, "operator", run_action)
        return self

    def record_outcome(self, days_ago: float, case: Case, outcome: str, **fields: str) -> Self:
        async def run_action(write: AreaWrite) -> None:
            request = OutcomeRequest.model_validate(
                {
                    "operation_id": self.operation.id,
                    "outcome": outcome,
                    "destination": DESTINATION if outcome == "collected" else None,
                    **fields,
                }
            )
            await record_outcome(write, case.report, request)

        self.timeline.add_step(days_ago, "operator", run_action)
        return self

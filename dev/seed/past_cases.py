"""Twelve weeks of ended cases, for Insights and the archive search."""

from dev.seed.cases import Case
from dev.seed.recent_cases import FIESTA
from dev.seed.removals import Removal
from dev.seed.timeline import Timeline

WEEK_COUNT = 12
CLOSE_REASONS = ["vehicle_absent", "vehicle_absent", "vehicle_in_use", "private_land"]
NOT_FOUND_PROBABILITY = 0.2


def add_weekly_removal(timeline: Timeline, days_ago: int) -> None:
    random = timeline.random
    cases = []
    for _ in range(random.randint(1, 3)):
        inspected_days_ago = days_ago + random.uniform(4, 8)
        case = Case(timeline).report_publicly(inspected_days_ago + random.uniform(0.5, 4))
        case.inspect_vehicle(inspected_days_ago, 1).submit_report(inspected_days_ago - 0.05)
        cases.append(case.decide_report(days_ago + random.uniform(2, 3.5)))

    removal = Removal(timeline, cases, start_days_ago=days_ago + 0.9)
    removal.plan_operation(days_ago + 1.5, random.choice(["Truck 1", "Truck 2"])).start_operation()
    for index, case in enumerate(cases):
        outcome = "not_found" if random.random() < NOT_FOUND_PROBABILITY else "collected"
        removal.record_outcome(days_ago + 0.8 - index * 0.12, case, outcome)


def add_weekly_closures(timeline: Timeline, days_ago: int) -> None:
    random = timeline.random
    for _ in range(random.randint(2, 4)):
        closed_days_ago = days_ago + random.uniform(0, 5)
        case = Case(timeline).report_publicly(closed_days_ago + random.uniform(2, 5))
        if random.random() < 0.4:
            case.inspect_vehicle(closed_days_ago + 1.5, 1)
            case.close_report(closed_days_ago, "moved_by_owner")
        else:
            case.close_report(closed_days_ago, random.choice(CLOSE_REASONS))


def add_past_cases(timeline: Timeline) -> None:
    for week in range(1, WEEK_COUNT + 1):
        add_weekly_removal(timeline, week * 7 + 2)
        add_weekly_closures(timeline, week * 7)
    # An earlier case of a plate that is open again.
    earlier = Case(timeline, "20 Chapel Street", FIESTA).report_publicly(66.4)
    earlier.inspect_vehicle(64.5, 1).close_report(57.3, "moved_by_owner")

from collections import Counter
from datetime import UTC, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ColumnElement, DateTime, SQLColumnExpression, func, literal, select

from kerbline.areas.context import AreaContext
from kerbline.areas.service import get_area
from kerbline.insights.schemas import AgeBand, InsightsResponse, StatusCount, Week
from kerbline.reports.models import OPEN_STATUSES, Report, ReportStatus
from kerbline.reports.visibility import build_visibility_filter

WEEK_COUNT = 12
# The first day of each age band after the one that starts at 0.
AGE_BAND_LIMITS = (7, 14, 30)

InstantColumn = SQLColumnExpression[datetime | None]


async def compute_insights(context: AreaContext) -> InsightsResponse:
    now = datetime.now(UTC)
    area = await get_area(context)
    week_starts = list_week_starts(now.astimezone(ZoneInfo(area.timezone)))
    by_status, by_age = await count_open_reports(context, now)
    return InsightsResponse(
        generated_at=now,
        open_count=sum(item.count for item in by_status),
        open_by_status=by_status,
        open_by_age=by_age,
        weeks=await count_weeks(context, week_starts),
        median_days_to_inspection=await compute_median_days(
            context, Report.inspected_at, Report.inspected_at >= week_starts[0]
        ),
        median_days_to_removal=await compute_median_days(
            context,
            Report.ended_at,
            (Report.ended_at >= week_starts[0]) & (Report.status == ReportStatus.COLLECTED),
        ),
    )


def list_week_starts(local_now: datetime) -> list[datetime]:
    """Return the local Monday midnights that start each week, followed by the next one."""
    monday = local_now.date() - timedelta(days=local_now.weekday())
    return [
        datetime.combine(monday + timedelta(weeks=offset), time.min, local_now.tzinfo)
        for offset in range(1 - WEEK_COUNT, 2)
    ]


async def count_by_interval(
    context: AreaContext,
    column: InstantColumn,
    thresholds: list[datetime],
    condition: ColumnElement[bool],
) -> Counter[tuple[int, ReportStatus]]:
    """Count reports by status and by how many of the ascending `thresholds` `column` reaches."""
    index = func.width_bucket(column, literal(thresholds, ARRAY(DateTime(timezone=True))))
    rows = await context.session.execute(
        select(index.label("interval_index"), Report.status, func.count())
        .where(build_visibility_filter(context), condition)
        .group_by("interval_index", Report.status)
    )
    return Counter({(interval_index, status): count for interval_index, status, count in rows})


async def count_open_reports(
    context: AreaContext, now: datetime
) -> tuple[list[StatusCount], list[AgeBand]]:
    thresholds = [now - timedelta(days=days) for days in reversed(AGE_BAND_LIMITS)]
    counts = await count_by_interval(
        context, Report.created_at, thresholds, Report.status.in_(OPEN_STATUSES)
    )
    indexes = range(len(thresholds), -1, -1)
    by_status = [
        StatusCount(status=status, count=sum(counts[index, status] for index in indexes))
        for status in OPEN_STATUSES
    ]
    by_age = [
        AgeBand(
            min_days=min_days,
            max_days=limit - 1 if limit else None,
            created_from=now - timedelta(days=limit) if limit else None,
            created_to=now - timedelta(days=min_days) if min_days else None,
            count=sum(counts[index, status] for status in OPEN_STATUSES),
        )
        for index, min_days, limit in zip(
            indexes, (0, *AGE_BAND_LIMITS), (*AGE_BAND_LIMITS, None), strict=True
        )
    ]
    return by_status, by_age


async def count_weeks(context: AreaContext, week_starts: list[datetime]) -> list[Week]:
    created = await count_by_interval(
        context, Report.created_at, week_starts, Report.created_at >= week_starts[0]
    )
    ended = await count_by_interval(
        context, Report.ended_at, week_starts, Report.ended_at >= week_starts[0]
    )
    return [
        Week(
            start_date=start.date(),
            starts_at=start.astimezone(UTC),
            ends_at=end.astimezone(UTC),
            reported_count=sum(created[index, status] for status in ReportStatus),
            collected_count=ended[index, ReportStatus.COLLECTED],
            not_found_count=ended[index, ReportStatus.NOT_FOUND],
            closed_invalid_count=ended[index, ReportStatus.CLOSED_INVALID],
        )
        for index, (start, end) in enumerate(pairwise(week_starts), start=1)
    ]


async def compute_median_days(
    context: AreaContext, column: InstantColumn, condition: ColumnElement[bool]
) -> float | None:
    """Return the median time from creation to `column`, to one decimal."""
    median: timedelta | None = await context.session.scalar(
        select(func.percentile_cont(0.5).within_group(column - Report.created_at)).where(
            build_visibility_filter(context), condition
        )
    )
    return None if median is None else round(median / timedelta(days=1), 1)

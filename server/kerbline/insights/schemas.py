from datetime import date, datetime

from pydantic import Field

from kerbline.core.schemas import Schema
from kerbline.reports.models import ReportStatus


class StatusCount(Schema):
    status: ReportStatus
    count: int


class AgeBand(Schema):
    """Open reports aged `minDays` to `maxDays` whole days. The instants are /archive filters."""

    min_days: int
    max_days: int | None
    created_from: datetime | None
    created_to: datetime | None
    count: int


class Week(Schema):
    """Monday to Sunday in the area's time zone. The instants are /archive filters."""

    start_date: date
    starts_at: datetime
    ends_at: datetime = Field(description="Exclusive.")
    reported_count: int
    collected_count: int
    not_found_count: int
    closed_invalid_count: int


class InsightsResponse(Schema):
    generated_at: datetime
    open_count: int
    open_by_status: list[StatusCount]
    open_by_age: list[AgeBand]
    weeks: list[Week] = Field(description="The last 12 weeks, ending with the current one.")
    median_days_to_inspection: float | None = Field(
        description="From creation, over the reports inspected in those weeks."
    )
    median_days_to_removal: float | None = Field(
        description="From creation, over the reports collected in those weeks."
    )

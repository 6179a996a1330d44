import asyncio
import csv
import io
import re
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from enum import StrEnum
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Select, SQLColumnExpression, func, select

from kerbline.areas.context import AreaContext
from kerbline.areas.service import get_area
from kerbline.core.errors import InvalidFieldError
from kerbline.core.schemas import CalendarDate, Schema
from kerbline.exports.labels import get_label, join_labels
from kerbline.inspections.models import Offence, VehicleSheet
from kerbline.reports.models import Report
from kerbline.reports.values import Closure, Collection, Hold
from kerbline.reports.visibility import build_visibility_filter

BATCH_SIZE = 2_000
# A spreadsheet set to a decimal-comma locale also starts a cell after a semicolon.
FORMULA_START = re.compile(r"""(^|;)(?=[\s"]*[=+\-@＝＋－＠])""")

OFFENCE_TYPES = (
    select(func.json_agg(Offence.type.distinct())).where(Offence.report_id == Report.id)
).scalar_subquery()

COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "Reference": Report.reference_number,
    "Status": Report.status,
    "Source": Report.source,
    "Address": Report.address,
    "Latitude": Report.lat,
    "Longitude": Report.lng,
    "Plate": VehicleSheet.plate,
    "VIN": VehicleSheet.vin,
    "Make": VehicleSheet.make,
    "Model": VehicleSheet.model,
    "Colour": VehicleSheet.colour,
    "Vehicle type": VehicleSheet.type,
    "Condition": VehicleSheet.condition,
    "Value band": VehicleSheet.value_band,
    "Offences": OFFENCE_TYPES,
    "Notes": VehicleSheet.notes,
    "Reported": Report.created_at,
    "Inspected": Report.inspected_at,
    "Submitted": Report.submitted_at,
    "Approved": Report.approved_at,
    "Ended": Report.ended_at,
    "Hold reason": Report.hold,
    "Closing reason": Report.closure,
    "Destination": Report.collection,
}


class DateRange(Schema):
    """Creation dates in the area's time zone, both inclusive."""

    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


async def export_reports(context: AreaContext, dates: DateRange) -> bytes:
    if dates.start_date and dates.end_date and dates.end_date < dates.start_date:
        detail = f"endDate {dates.end_date} is before startDate {dates.start_date}"
        raise InvalidFieldError("endDate", "before_start_date", detail)
    timezone = ZoneInfo((await get_area(context)).timezone)
    chunks = [format_rows([list(COLUMNS)], timezone)]
    result = await context.session.stream(build_query(context, dates, timezone))
    async for rows in result.partitions():
        chunks.append(await asyncio.to_thread(format_rows, rows, timezone))
    # Excel reads a file without a byte order mark in the system's legacy encoding.
    return "".join(chunks).encode("utf-8-sig")


def build_query(context: AreaContext, dates: DateRange, timezone: ZoneInfo) -> Select[Any]:
    query = (
        select(*COLUMNS.values())
        .outerjoin_from(Report, VehicleSheet)
        .where(build_visibility_filter(context))
        .order_by(Report.created_at, Report.reference_number)
        .execution_options(yield_per=BATCH_SIZE)
    )
    if dates.start_date:
        start = datetime.combine(dates.start_date, time.min, timezone)
        query = query.where(Report.created_at >= start)
    if dates.end_date:
        end = datetime.combine(dates.end_date + timedelta(days=1), time.min, timezone)
        query = query.where(Report.created_at < end)
    return query


def format_rows(rows: Sequence[Sequence[Any]], timezone: ZoneInfo) -> str:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([format_cell(value, timezone) for value in row] for row in rows)
    return output.getvalue()


def format_cell(value: Any, timezone: ZoneInfo) -> str | float:
    match value:
        case None:
            return ""
        case float():
            return round(value, 6)
        case datetime():
            return f"{value.astimezone(timezone):%Y-%m-%d %H:%M}"
        case StrEnum():
            return get_label(value)
        case list():
            return join_labels(value)
        case Hold() | Closure():
            return get_label(value.reason_code)
        case Collection():
            return escape_text(value.destination)
        case _:
            return escape_text(value)


def escape_text(text: str) -> str:
    """Put `text` on one line, with an apostrophe before whatever could start a formula."""
    return FORMULA_START.sub(r"\1'", " ".join(text.split()))

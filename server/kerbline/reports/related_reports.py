"""Finds the reports that may concern the same vehicle, by position or by plate."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, and_, select

from kerbline.areas.context import AreaContext
from kerbline.core.errors import ApiError, FieldError
from kerbline.core.geo import compute_bounding_box, compute_distance_metres
from kerbline.inspections.models import VehicleSheet
from kerbline.reports.identifiers import compute_plate_key
from kerbline.reports.models import OPEN_STATUSES, TERMINAL_STATUSES, Report
from kerbline.reports.schemas import (
    RelatedReportsQuery,
    RelatedReportsResponse,
    ReportResponse,
)
from kerbline.reports.visibility import (
    build_area_filter,
    build_visibility_filter,
    serialize_report,
)

NEARBY_RADIUS_METRES = 50


class PlateHeldError(ApiError):
    status_code = 409
    code = "plate_held"

    def __init__(self, plate: str) -> None:
        field_error = FieldError(field="plate", code=self.code, params={"plate": plate})
        super().__init__(
            "another open report with the same plate has a hold", field_errors=[field_error]
        )


async def list_nearby_reports(
    context: AreaContext, candidate_filter: ColumnElement[bool], lat: float, lng: float
) -> list[Report]:
    box = compute_bounding_box(lat, lng, NEARBY_RADIUS_METRES)
    reports = await context.session.scalars(
        select(Report).where(
            candidate_filter,
            Report.status.in_(OPEN_STATUSES),
            Report.lat.between(box.min_lat, box.max_lat),
            Report.lng.between(box.min_lng, box.max_lng),
        )
    )

    def get_distance(report: Report) -> float:
        return compute_distance_metres(lat, lng, report.lat, report.lng)

    nearby = [report for report in reports if get_distance(report) <= NEARBY_RADIUS_METRES]
    return sorted(nearby, key=get_distance)


async def list_reports_with_plates(
    context: AreaContext, candidate_filter: ColumnElement[bool], plates: Iterable[str | None]
) -> list[Report]:
    plate_keys = {compute_plate_key(plate) for plate in plates} - {None}
    if not plate_keys:
        return []
    reports = await context.session.scalars(
        select(Report)
        .join(VehicleSheet)
        .where(candidate_filter, VehicleSheet.plate_key.in_(plate_keys))
        .order_by(Report.created_at.desc())
    )
    return list(reports)


async def list_open_reports_with_same_plate(
    context: AreaContext, reports: Iterable[Report]
) -> list[Report]:
    """Return the area's open reports with a plate of `reports`, whatever the caller's role."""
    is_open = and_(build_area_filter(context), Report.status.in_(OPEN_STATUSES))
    plates = [report.sheet.plate for report in reports if report.sheet]
    return await list_reports_with_plates(context, is_open, plates)


async def check_plates_not_held(context: AreaContext, reports: list[Report]) -> None:
    """A hold protects the vehicle, so it also blocks the vehicle's other reports."""
    for match in await list_open_reports_with_same_plate(context, reports):
        if match.hold and match not in reports and match.sheet and match.sheet.plate:
            raise PlateHeldError(match.sheet.plate)


async def find_related_reports(
    context: AreaContext, query: RelatedReportsQuery
) -> RelatedReportsResponse:
    candidate_filter = and_(
        build_visibility_filter(context), Report.id.is_distinct_from(query.exclude_id)
    )
    nearby = []
    if query.lat is not None and query.lng is not None:
        nearby = await list_nearby_reports(context, candidate_filter, query.lat, query.lng)
    matches = await list_reports_with_plates(context, candidate_filter, [query.plate])

    def serialize_reports(reports: Iterable[Report]) -> list[ReportResponse]:
        return [serialize_report(context, report) for report in reports]

    return RelatedReportsResponse(
        nearby=serialize_reports(nearby),
        same_plate=serialize_reports(item for item in matches if item.status in OPEN_STATUSES),
        earlier_cases=serialize_reports(
            item for item in matches if item.status in TERMINAL_STATUSES
        ),
    )

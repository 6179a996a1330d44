"""Finding reports of the same vehicle, and closing one in favour of another."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from kerbline.areas.context import AreaContext, AreaWrite
from kerbline.core.errors import ApiError, InvalidFieldError
from kerbline.core.geo import compute_bounding_box, compute_distance_metres
from kerbline.history.models import EventType
from kerbline.inspections.models import VehicleSheet
from kerbline.reports.changes import check_status, record_change
from kerbline.reports.identifiers import compute_plate_key
from kerbline.reports.models import OPEN_STATUSES, TERMINAL_STATUSES, Report
from kerbline.reports.schemas import (
    CloseRequest,
    RelatedReportsQuery,
    RelatedReportsResponse,
    ReportResponse,
)
from kerbline.reports.service import close_report
from kerbline.reports.values import CloseReason
from kerbline.reports.visibility import build_visibility_filter, get_report, serialize_report

NEARBY_RADIUS_METRES = 50


class PlateHeldError(ApiError):
    status_code = 409
    code = "plate_held"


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


async def list_reports_with_plate(
    context: AreaContext, candidate_filter: ColumnElement[bool], plate: str | None
) -> list[Report]:
    plate_key = compute_plate_key(plate)
    if plate_key is None:
        return []
    reports = await context.session.scalars(
        select(Report)
        .join(VehicleSheet)
        .where(candidate_filter, VehicleSheet.plate_key == plate_key)
        .order_by(Report.created_at.desc())
    )
    return list(reports)


async def list_open_reports_with_same_plate(
    context: AreaContext, reports: Iterable[Report]
) -> list[Report]:
    """Return the area's open reports with a plate of `reports`, whatever the caller may see."""
    plate_keys = {report.sheet.plate_key for report in reports if report.sheet} - {None}
    matches = await context.session.scalars(
        select(Report)
        .join(VehicleSheet)
        .where(
            Report.area_id == context.area_id,
            Report.is_in_area,
            Report.status.in_(OPEN_STATUSES),
            VehicleSheet.plate_key.in_(plate_keys),
        )
    )
    return list(matches)


async def check_plates_not_held(context: AreaContext, reports: list[Report]) -> None:
    """A hold protects the vehicle, so it also blocks the vehicle's other reports."""
    for match in await list_open_reports_with_same_plate(context, reports):
        if match.hold and match not in reports:
            raise PlateHeldError("another open report with the same plate has a hold")


async def find_related_reports(
    context: AreaContext, query: RelatedReportsQuery
) -> RelatedReportsResponse:
    candidate_filter = and_(
        build_visibility_filter(context), Report.id.is_distinct_from(query.exclude_id)
    )
    nearby = []
    if query.lat is not None and query.lng is not None:
        nearby = await list_nearby_reports(context, candidate_filter, query.lat, query.lng)
    matches = await list_reports_with_plate(context, candidate_filter, query.plate)

    def serialize_reports(reports: Iterable[Report]) -> list[ReportResponse]:
        return [serialize_report(context, report) for report in reports]

    return RelatedReportsResponse(
        nearby=serialize_reports(nearby),
        same_plate=serialize_reports(item for item in matches if item.status in OPEN_STATUSES),
        earlier_cases=serialize_reports(
            item for item in matches if item.status in TERMINAL_STATUSES
        ),
    )


async def close_as_duplicate(write: AreaWrite, report: Report, main_report_id: UUID) -> None:
    if main_report_id == report.id:
        raise InvalidFieldError("duplicateOfId", "same_report", "duplicateOfId is the report's id")
    main_report = await get_report(write, main_report_id)
    check_status(main_report, OPEN_STATUSES)

    close_report(write, report, CloseRequest(reason_code=CloseReason.DUPLICATE), main_report)
    details = {"duplicateId": report.id, "referenceNumber": report.reference_number}
    record_change(write, main_report, EventType.DUPLICATE_LINKED, details=details)

    details = {"duplicateOfId": main_report.id, "referenceNumber": main_report.reference_number}
    for linked_report in await write.session.scalars(
        select(Report).where(Report.duplicate_of_id == report.id)
    ):
        linked_report.duplicate_of_id = main_report.id
        record_change(write, linked_report, EventType.DUPLICATE_LINKED, details=details)

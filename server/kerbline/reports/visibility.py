"""Which reports, and which parts of a report, each role may read."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from kerbline.areas.context import ActorRole, AreaContext
from kerbline.core.errors import NotFoundError
from kerbline.inspections.schemas import SheetResponse
from kerbline.media.models import MediaPurpose
from kerbline.reports.models import OPERATOR_STATUSES, Report
from kerbline.reports.schemas import ReportResponse


def build_visibility_filter(context: AreaContext) -> ColumnElement[bool]:
    is_in_area = and_(Report.area_id == context.area_id, Report.is_in_area)
    if context.actor_role == ActorRole.OPERATOR:
        return and_(is_in_area, Report.status.in_(OPERATOR_STATUSES))
    return is_in_area


async def get_report(context: AreaContext, report_id: UUID) -> Report:
    report = await context.session.scalar(
        select(Report).where(Report.id == report_id, build_visibility_filter(context))
    )
    if report is None:
        raise NotFoundError(f"report {report_id} is not visible to the caller")
    return report


def list_sheet_photo_ids(report: Report) -> list[UUID]:
    return [photo.id for photo in report.list_photos(MediaPurpose.INSPECTION)]


def serialize_sheet(report: Report) -> SheetResponse | None:
    if report.sheet is None:
        return None
    response = SheetResponse.model_validate(report.sheet)
    response.photo_ids = list_sheet_photo_ids(report)
    return response


def serialize_report(context: AreaContext, report: Report) -> ReportResponse:
    """Build every response that holds a report. Operators never receive citizen content."""
    response = ReportResponse.model_validate(report)
    if response.sheet:
        response.sheet.photo_ids = list_sheet_photo_ids(report)
    if context.actor_role == ActorRole.OPERATOR:
        response.citizen_description = None
        # The external id leads to the public page, which can show the citizen's name.
        response.external_id = None
        response.media = [item for item in response.media if item.purpose != MediaPurpose.CITIZEN]
    else:
        citizen_photos = report.list_photos(MediaPurpose.CITIZEN)
        response.citizen_photo_urls = [photo.remote_url for photo in citizen_photos]
    return response

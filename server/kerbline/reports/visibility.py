"""Which reports, and which parts of a report, each role may read."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.orm import joinedload

from kerbline.areas.context import ActorRole, AreaContext
from kerbline.core.errors import NotFoundError
from kerbline.inspections.models import VehicleSheet
from kerbline.inspections.schemas import SheetResponse
from kerbline.media.models import Media, MediaKind, MediaPurpose
from kerbline.media.schemas import MediaResponse
from kerbline.operations.models import Operation, OperationStop
from kerbline.reports.models import OPERATOR_STATUSES, Report
from kerbline.reports.schemas import ReportResponse

RETENTION_PERIOD = timedelta(days=30)

MediaT = TypeVar("MediaT", Media, MediaResponse)


def build_retention_filter(model: type[Report] | type[Operation]) -> ColumnElement[bool]:
    return or_(model.ended_at.is_(None), model.ended_at > datetime.now(UTC) - RETENTION_PERIOD)


def build_area_filter(context: AreaContext) -> ColumnElement[bool]:
    return and_(Report.area_id == context.area_id, Report.is_in_area)


def build_visibility_filter(context: AreaContext) -> ColumnElement[bool]:
    if context.actor_role == ActorRole.OPERATOR:
        return and_(build_area_filter(context), Report.status.in_(OPERATOR_STATUSES))
    return build_area_filter(context)


async def get_report(context: AreaContext, report_id: UUID) -> Report:
    # A report has one or two offences, so a join costs less than a separate query.
    result = await context.session.scalars(
        select(Report)
        .where(Report.id == report_id, build_visibility_filter(context))
        .options(joinedload(Report.offences))
    )
    report = result.unique().one_or_none()
    if report is None:
        raise NotFoundError(f"report {report_id} is not visible to the caller")
    return report


async def get_stop_report(context: AreaContext, report_id: UUID) -> Report:
    """Load the report of a current or former stop, even if operators can no longer read it."""
    report = await context.session.scalar(
        select(Report).where(
            Report.id == report_id,
            Report.area_id == context.area_id,
            exists().where(OperationStop.report_id == Report.id),
        )
    )
    if report is None:
        raise NotFoundError(f"report {report_id} is not a stop of an operation in the area")
    return report


def list_photos(media: Iterable[MediaT], purpose: MediaPurpose) -> list[MediaT]:
    return [item for item in media if item.kind == MediaKind.PHOTO and item.purpose == purpose]


def list_sheet_photo_ids(media: Iterable[MediaT]) -> list[UUID]:
    return [photo.id for photo in list_photos(media, MediaPurpose.INSPECTION)]


def serialize_sheet(report: Report, sheet: VehicleSheet) -> SheetResponse:
    response = SheetResponse.model_validate(sheet)
    response.photo_ids = list_sheet_photo_ids(report.media)
    return response


def serialize_report(context: AreaContext, report: Report) -> ReportResponse:
    return complete_response(context, ReportResponse.model_validate(report))


def complete_response(context: AreaContext, response: ReportResponse) -> ReportResponse:
    """Finish every response that holds a report. Operators never receive citizen content."""
    if response.sheet:
        response.sheet.photo_ids = list_sheet_photo_ids(response.media)
    if context.actor_role == ActorRole.OPERATOR:
        response.citizen_description = None
        # The external id leads to the public page, which can show the citizen's name.
        response.external_id = None
        response.media = [item for item in response.media if item.purpose != MediaPurpose.CITIZEN]
    else:
        response.citizen_photo_urls = [
            photo.remote_url for photo in list_photos(response.media, MediaPurpose.CITIZEN)
        ]
    return response

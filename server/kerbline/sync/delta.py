from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, case, literal, or_, select, tuple_

from kerbline.areas.context import ActorRole, AreaContext
from kerbline.areas.models import Area, AreaCounter
from kerbline.operations.models import Operation
from kerbline.operations.schemas import OperationResponse
from kerbline.reports.documents import REPORT_DOCUMENT, serialize_document
from kerbline.reports.models import Report
from kerbline.reports.visibility import build_retention_filter, build_visibility_filter
from kerbline.sync.cursor import MAX_UUID, Cursor, CursorExpiredError, decode_cursor, encode_cursor
from kerbline.sync.schemas import DeltaResponse

PAGE_SIZE = 500


class ChangedReport(NamedTuple):
    id: UUID
    change_number: int
    # None when the phone should remove the report.
    document: str | None


async def list_changed_reports(context: AreaContext, cursor: Cursor) -> list[ChangedReport]:
    """Return one page of reports after `cursor`.

    The page has no upper bound, so a report that changes during the request is in it, and again
    in the next delta. A bound would leave that report out of a finished first sync.
    """
    is_kept = and_(build_visibility_filter(context), build_retention_filter(Report))
    may_be_cached = Report.change_number > cursor.first_sync_number
    if context.actor_role == ActorRole.OPERATOR:
        may_be_cached = and_(may_be_cached, Report.approved_at.is_not(None))
    page = (
        select(Report.id)
        .where(
            Report.area_id == context.area_id,
            tuple_(Report.change_number, Report.id)
            > tuple_(literal(cursor.change_number), literal(cursor.report_id)),
            or_(is_kept, may_be_cached),
        )
        .order_by(Report.change_number, Report.id)
        .limit(PAGE_SIZE)
    )
    rows = await context.session.execute(
        select(Report.id, Report.change_number, case((is_kept, REPORT_DOCUMENT)))
        .where(Report.id.in_(page))
        .order_by(Report.change_number, Report.id)
    )
    return [ChangedReport(*row) for row in rows]


async def list_changed_operations(context: AreaContext, cursor: Cursor) -> Sequence[Operation]:
    if context.actor_role != ActorRole.OPERATOR:
        return []
    operations = await context.session.scalars(
        select(Operation).where(
            Operation.area_id == context.area_id,
            Operation.change_number > cursor.operation_change_number,
            or_(
                build_retention_filter(Operation),
                Operation.change_number > cursor.first_sync_number,
            ),
        )
    )
    return operations.all()


async def read_delta(context: AreaContext, since: str | None) -> DeltaResponse:
    result = await context.session.execute(
        select(AreaCounter.change_number, AreaCounter.epoch, Area.version)
        .join(Area)
        .where(AreaCounter.area_id == context.area_id)
    )
    latest_number, epoch, area_version = result.one()

    if since:
        cursor = decode_cursor(since)
    else:
        cursor = Cursor(
            epoch=epoch,
            role=context.actor_role,
            change_number=0,
            first_sync_number=latest_number,
            operation_change_number=0,
        )
    if (cursor.epoch, cursor.role) != (epoch, context.actor_role):
        raise CursorExpiredError("since was issued for another area, role or database epoch")
    if cursor.change_number > latest_number:
        raise CursorExpiredError("since is ahead of the area's change number")

    is_current = (cursor.change_number, cursor.report_id) == (latest_number, MAX_UUID)
    rows = [] if is_current else await list_changed_reports(context, cursor)
    has_more = len(rows) == PAGE_SIZE
    operations = [] if is_current or has_more else await list_changed_operations(context, cursor)

    if has_more:
        cursor.change_number, cursor.report_id = rows[-1].change_number, rows[-1].id
    else:
        cursor.change_number, cursor.report_id = latest_number, MAX_UUID
        cursor.operation_change_number = latest_number

    return DeltaResponse(
        reports=[serialize_document(context, row.document) for row in rows if row.document],
        removed_ids=[row.id for row in rows if not row.document],
        operations=[OperationResponse.model_validate(operation) for operation in operations],
        area_version=area_version,
        cursor=encode_cursor(cursor),
        has_more=has_more,
    )

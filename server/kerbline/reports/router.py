from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kerbline.areas.dependencies import AgentWrite, MemberContext, RequestIdempotency, StaffContext
from kerbline.areas.service import OutsideAreaError
from kerbline.core.errors import (
    InvalidStatusError,
    ValidationFailedError,
    VersionConflictError,
    describe_errors,
)
from kerbline.history.schemas import HistoryEventResponse
from kerbline.history.service import list_events
from kerbline.reports import archive, related_reports, service
from kerbline.reports.changes import ReportHeldError
from kerbline.reports.schemas import (
    ArchiveQuery,
    ArchiveResponse,
    CloseRequest,
    RelatedReportsQuery,
    RelatedReportsResponse,
    ReportPosition,
    ReportResponse,
    ReportUpdateRequest,
)
from kerbline.reports.visibility import get_report, serialize_report

router = APIRouter(tags=["reports"])


@router.post(
    "/reports", status_code=201, responses=describe_errors(ValidationFailedError, OutsideAreaError)
)
async def create_report(
    body: ReportPosition, write: AgentWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    async def create_and_serialize() -> ReportResponse:
        return serialize_report(write, await service.create_field_report(write, body))

    return await idempotency.run_once(ReportResponse, create_and_serialize)


@router.get("/reports/{report_id}")
async def read_report(report_id: UUID, context: MemberContext) -> ReportResponse:
    return serialize_report(context, await get_report(context, report_id))


@router.patch(
    "/reports/{report_id}",
    responses=describe_errors(
        VersionConflictError, InvalidStatusError, ValidationFailedError, OutsideAreaError
    ),
)
async def correct_position(
    report_id: UUID, body: ReportUpdateRequest, write: AgentWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        await service.correct_position(write, report, body)
    return serialize_report(write, report)


@router.post(
    "/reports/{report_id}/close", responses=describe_errors(InvalidStatusError, ReportHeldError)
)
async def close_report(
    report_id: UUID, body: CloseRequest, write: AgentWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        service.close_report(write, report, body)
    return serialize_report(write, report)


@router.get("/reports/{report_id}/history")
async def read_history(report_id: UUID, context: MemberContext) -> list[HistoryEventResponse]:
    report = await get_report(context, report_id)
    events = await list_events(context, report.id)
    return [HistoryEventResponse.model_validate(event) for event in events]


@router.get("/related-reports")
async def list_related_reports(
    query: Annotated[RelatedReportsQuery, Query()], context: StaffContext
) -> RelatedReportsResponse:
    return await related_reports.find_related_reports(context, query)


@router.get("/archive")
async def search_archive(
    query: Annotated[ArchiveQuery, Query()], context: MemberContext
) -> ArchiveResponse:
    """Search all visible reports, ignoring case, accents and separators."""
    return await archive.search_archive(context, query)

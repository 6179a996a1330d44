from uuid import UUID

from fastapi import APIRouter

from kerbline.areas.dependencies import (
    AgentWrite,
    ApproverWrite,
    MemberContext,
    RequestIdempotency,
)
from kerbline.core.errors import (
    InvalidStatusError,
    NotFoundError,
    VersionConflictError,
    describe_errors,
)
from kerbline.inspections import approval, drawings, duplicates, evidence, notices
from kerbline.inspections.schemas import (
    DecisionRequest,
    DrawingRequest,
    NoticeRequest,
    OffenceCreateRequest,
    OffenceUpdateRequest,
    ReinspectionRequest,
    SavedDrawingResponse,
    SavedOffenceResponse,
    SheetResponse,
    WithdrawalRequest,
)
from kerbline.reports.changes import ReportHeldError
from kerbline.reports.related_reports import PlateHeldError
from kerbline.reports.schemas import DuplicateRequest, ReportResponse
from kerbline.reports.visibility import get_report, serialize_report, serialize_sheet

router = APIRouter(prefix="/reports/{report_id}", tags=["inspections"])

VERSIONED_WRITE_ERRORS = describe_errors(VersionConflictError, InvalidStatusError)


@router.get("/sheet")
async def read_sheet(report_id: UUID, context: MemberContext) -> SheetResponse:
    report = await get_report(context, report_id)
    if report.sheet is None:
        raise NotFoundError(f"report {report_id} has no sheet")
    return serialize_sheet(report, report.sheet)


@router.post("/offences", status_code=201, responses=VERSIONED_WRITE_ERRORS)
async def add_offence(
    report_id: UUID, body: OffenceCreateRequest, write: AgentWrite, idempotency: RequestIdempotency
) -> SavedOffenceResponse:
    report = await get_report(write, report_id)
    return await idempotency.run_once(
        SavedOffenceResponse, lambda: evidence.add_offence(write, report, body)
    )


@router.put("/offences/{offence_id}", responses=VERSIONED_WRITE_ERRORS)
async def update_offence(
    report_id: UUID,
    offence_id: UUID,
    body: OffenceUpdateRequest,
    write: AgentWrite,
    idempotency: RequestIdempotency,
) -> SavedOffenceResponse:
    report = await get_report(write, report_id)
    return await idempotency.run_once(
        SavedOffenceResponse, lambda: evidence.update_offence(write, report, offence_id, body)
    )


@router.put("/drawing", responses=VERSIONED_WRITE_ERRORS)
async def save_drawing(
    report_id: UUID, body: DrawingRequest, write: AgentWrite, idempotency: RequestIdempotency
) -> SavedDrawingResponse:
    report = await get_report(write, report_id)
    return await idempotency.run_once(
        SavedDrawingResponse, lambda: drawings.save_drawing(write, report, body)
    )


@router.post("/notice", responses=describe_errors(InvalidStatusError))
async def record_notice(
    report_id: UUID, body: NoticeRequest, write: AgentWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        await notices.record_notice(write, report, body)
    return serialize_report(write, report)


@router.post("/reinspection", responses=describe_errors(InvalidStatusError))
async def record_reinspection(
    report_id: UUID, body: ReinspectionRequest, write: AgentWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        notices.record_reinspection(write, report, body)
    return serialize_report(write, report)


@router.post("/duplicate", responses=describe_errors(InvalidStatusError, ReportHeldError))
async def close_as_duplicate(
    report_id: UUID, body: DuplicateRequest, write: AgentWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        await duplicates.close_as_duplicate(write, report, body.duplicate_of_id)
    return serialize_report(write, report)


@router.post(
    "/submit", responses=describe_errors(InvalidStatusError, approval.IncompleteReportError)
)
async def submit_report(
    report_id: UUID, write: AgentWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        approval.submit_report(write, report)
    return serialize_report(write, report)


@router.post(
    "/decision",
    responses=describe_errors(
        VersionConflictError,
        InvalidStatusError,
        ReportHeldError,
        PlateHeldError,
        approval.NoticeRunningError,
    ),
)
async def decide_report(
    report_id: UUID, body: DecisionRequest, write: ApproverWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        await approval.decide_report(write, report, body)
    return serialize_report(write, report)


@router.post("/withdraw-approval", responses=describe_errors(InvalidStatusError))
async def withdraw_approval(
    report_id: UUID, body: WithdrawalRequest, write: ApproverWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        approval.withdraw_approval(write, report, body.note)
    return serialize_report(write, report)

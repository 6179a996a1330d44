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
from kerbline.inspections import approval, evidence
from kerbline.inspections.schemas import (
    DecisionRequest,
    OffenceCreateRequest,
    OffenceUpdateRequest,
    SavedOffenceResponse,
    SavedSheetResponse,
    SheetRequest,
    SheetResponse,
)
from kerbline.reports.schemas import ReportResponse
from kerbline.reports.visibility import get_report, serialize_report, serialize_sheet

router = APIRouter(prefix="/reports/{report_id}", tags=["inspections"])

VERSIONED_WRITE_ERRORS = describe_errors(VersionConflictError, InvalidStatusError)


@router.get("/sheet")
async def read_sheet(report_id: UUID, context: MemberContext) -> SheetResponse:
    sheet = serialize_sheet(await get_report(context, report_id))
    if sheet is None:
        raise NotFoundError(f"report {report_id} has no sheet")
    return sheet


@router.put("/sheet", responses=VERSIONED_WRITE_ERRORS)
async def save_sheet(
    report_id: UUID, body: SheetRequest, write: AgentWrite, idempotency: RequestIdempotency
) -> SavedSheetResponse:
    report = await get_report(write, report_id)
    return await idempotency.run_once(
        SavedSheetResponse, lambda: evidence.save_sheet(write, report, body)
    )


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


@router.post("/decision", responses=VERSIONED_WRITE_ERRORS)
async def decide_report(
    report_id: UUID, body: DecisionRequest, write: ApproverWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        approval.decide_report(write, report, body)
    return serialize_report(write, report)

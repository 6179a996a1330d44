"""The routes that can place or release a hold."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from kerbline.areas.context import AreaWrite
from kerbline.areas.dependencies import AgentWrite, ApproverWrite, RequestIdempotency, require_write
from kerbline.core.errors import InvalidStatusError, VersionConflictError, describe_errors
from kerbline.inspections.schemas import SavedSheetResponse, SheetRequest
from kerbline.operations import holds
from kerbline.reports.changes import ReportHeldError
from kerbline.reports.schemas import HoldRequest, ReportResponse
from kerbline.reports.visibility import get_report, serialize_report
from kerbline.users.models import Role

router = APIRouter(prefix="/reports/{report_id}")

HoldWrite = Annotated[AreaWrite, Depends(require_write(Role.AGENT, Role.APPROVER))]


@router.post(
    "/hold", tags=["operations"], responses=describe_errors(InvalidStatusError, ReportHeldError)
)
async def place_hold(
    report_id: UUID, body: HoldRequest, write: HoldWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        await holds.place_hold(write, report, body)
    return serialize_report(write, report)


@router.delete("/hold", tags=["operations"])
async def release_hold(
    report_id: UUID, write: ApproverWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_report(write, report_id)
    if await idempotency.claim_key():
        holds.release_hold(write, report)
    return serialize_report(write, report)


@router.put(
    "/sheet",
    tags=["inspections"],
    responses=describe_errors(VersionConflictError, InvalidStatusError),
)
async def save_sheet(
    report_id: UUID, body: SheetRequest, write: AgentWrite, idempotency: RequestIdempotency
) -> SavedSheetResponse:
    """A new plate on a held report extends the hold to the other open reports with that plate."""
    report = await get_report(write, report_id)
    return await idempotency.run_once(
        SavedSheetResponse, lambda: holds.save_sheet_and_extend_hold(write, report, body)
    )

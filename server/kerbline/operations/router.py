from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from kerbline.areas.context import AreaContext
from kerbline.areas.dependencies import (
    OperatorWrite,
    RequestIdempotency,
    require_role,
)
from kerbline.core.errors import (
    InvalidStatusError,
    NotFoundError,
    VersionConflictError,
    describe_errors,
)
from kerbline.operations import outcomes, service
from kerbline.operations.schemas import (
    OperationCreateRequest,
    OperationResponse,
    OperationUpdateRequest,
    OutcomeRequest,
)
from kerbline.reports.changes import ReportHeldError
from kerbline.reports.models import OPERATOR_STATUSES
from kerbline.reports.related_reports import PlateHeldError
from kerbline.reports.schemas import ReportResponse
from kerbline.reports.visibility import get_stop_report, serialize_report
from kerbline.users.models import Role

router = APIRouter(tags=["operations"])

PLANNING_ERRORS = describe_errors(
    VersionConflictError, InvalidStatusError, ReportHeldError, PlateHeldError
)

OperatorContext = Annotated[AreaContext, Depends(require_role(Role.OPERATOR))]


@router.get("/operations")
async def list_operations(context: OperatorContext) -> list[OperationResponse]:
    """Return the open operations and those that ended in the last 30 days, by date."""
    operations = await service.list_operations(context)
    return [OperationResponse.model_validate(operation) for operation in operations]


@router.post("/operations", status_code=201, responses=PLANNING_ERRORS)
async def create_operation(
    body: OperationCreateRequest, write: OperatorWrite, idempotency: RequestIdempotency
) -> OperationResponse:
    async def create_and_serialize() -> OperationResponse:
        return OperationResponse.model_validate(await service.create_operation(write, body))

    return await idempotency.run_once(OperationResponse, create_and_serialize)


@router.get("/operations/{operation_id}")
async def read_operation(operation_id: UUID, context: OperatorContext) -> OperationResponse:
    return OperationResponse.model_validate(await service.get_operation(context, operation_id))


@router.patch("/operations/{operation_id}", responses=PLANNING_ERRORS)
async def update_operation(
    operation_id: UUID,
    body: OperationUpdateRequest,
    write: OperatorWrite,
    idempotency: RequestIdempotency,
) -> OperationResponse:
    operation = await service.get_operation(write, operation_id)
    if await idempotency.claim_key():
        await service.update_operation(write, operation, body)
    return OperationResponse.model_validate(operation)


@router.post("/operations/{operation_id}/start")
async def start_operation(
    operation_id: UUID, write: OperatorWrite, idempotency: RequestIdempotency
) -> OperationResponse:
    """Start a planned operation. In any other status, nothing changes."""
    operation = await service.get_operation(write, operation_id)
    if await idempotency.claim_key():
        service.start_operation(write, operation)
    return OperationResponse.model_validate(operation)


@router.post("/reports/{report_id}/outcome", responses=describe_errors(InvalidStatusError))
async def record_outcome(
    report_id: UUID, body: OutcomeRequest, write: OperatorWrite, idempotency: RequestIdempotency
) -> ReportResponse:
    report = await get_stop_report(write, report_id)
    if await idempotency.claim_key():
        await outcomes.record_outcome(write, report, body)
    # A repeated outcome must not disclose a report whose approval has since been withdrawn.
    if report.status not in OPERATOR_STATUSES:
        raise NotFoundError(f"report {report_id} is not visible to the caller")
    return serialize_report(write, report)

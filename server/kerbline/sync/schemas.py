from uuid import UUID

from pydantic import Field

from kerbline.core.schemas import Schema
from kerbline.operations.schemas import OperationResponse
from kerbline.reports.schemas import ReportResponse


class DeltaResponse(Schema):
    reports: list[ReportResponse]
    removed_ids: list[UUID] = Field(description="Reports that stopped being visible.")
    operations: list[OperationResponse] = Field(description="For operators, on the last page.")
    area_version: int
    cursor: str
    has_more: bool

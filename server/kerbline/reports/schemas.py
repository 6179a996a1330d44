from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from kerbline.core.schemas import FreeText, Instant, Latitude, Longitude, Schema, ShortText, Version
from kerbline.inspections.schemas import DrawingResponse, OffenceResponse, SheetResponse
from kerbline.media.schemas import MediaResponse
from kerbline.reports.models import ReportSource, ReportStatus
from kerbline.reports.values import (
    Approval,
    CloseReason,
    Closure,
    Collection,
    CollectionFailure,
    Hold,
    HoldReason,
    Notice,
    Reinspection,
)

ARCHIVE_PAGE_SIZE = 50
MAX_ARCHIVE_OFFSET = 1_000_000


class ReportPosition(Schema):
    lat: Latitude
    lng: Longitude
    address: ShortText | None = None


class ReportUpdateRequest(ReportPosition):
    version: Version


class CloseRequest(Schema):
    reason_code: CloseReason
    note: FreeText = ""


class HoldRequest(Schema):
    reason_code: HoldReason
    note: FreeText = ""


class DuplicateRequest(Schema):
    duplicate_of_id: UUID


class RelatedReportsQuery(Schema):
    lat: Latitude | None = None
    lng: Longitude | None = None
    plate: ShortText | None = None
    exclude_id: UUID | None = None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class ReportResponse(Schema):
    id: UUID
    area_id: UUID
    reference_number: str
    source: ReportSource
    external_id: str | None
    lat: float
    lng: float
    address: str
    citizen_description: str | None
    citizen_photo_urls: list[str] = Field(default_factory=list)
    status: ReportStatus
    duplicate_of_id: UUID | None
    submitted_by: UUID | None
    submitted_at: datetime | None
    approval: Approval | None
    closure: Closure | None
    hold: Hold | None
    notice: Notice | None
    reinspection: Reinspection | None
    collection: Collection | None
    collection_failure: CollectionFailure | None
    created_at: datetime
    updated_at: datetime
    ended_at: datetime | None
    version: int
    sheet: SheetResponse | None
    offences: list[OffenceResponse]
    drawing: DrawingResponse | None
    media: list[MediaResponse]


class RelatedReportsResponse(Schema):
    nearby: list[ReportResponse] = Field(description="Open reports within 50 m, nearest first.")
    same_plate: list[ReportResponse] = Field(description="Open reports with the plate.")
    earlier_cases: list[ReportResponse] = Field(description="Ended reports with the plate.")


class ArchiveQuery(Schema):
    query: ShortText = Field("", description="Part of a plate, VIN, address, note or reference.")
    status: list[ReportStatus] = Field([], description="Repeat it to match any of several.")
    created_from: Instant | None = Field(None, description="Inclusive.")
    created_to: Instant | None = Field(None, description="Exclusive.")
    ended_from: Instant | None = Field(None, description="Inclusive.")
    ended_to: Instant | None = Field(None, description="Exclusive.")
    offset: int = Field(
        0, ge=0, le=MAX_ARCHIVE_OFFSET, description="The number of reports to skip."
    )


class ArchiveResponse(Schema):
    reports: list[ReportResponse] = Field(description=f"At most {ARCHIVE_PAGE_SIZE}, newest first.")
    has_more: bool

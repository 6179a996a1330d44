from enum import StrEnum
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from kerbline.areas.geometry import Ring
from kerbline.areas.models import DEFAULT_NOTICE_PERIOD_DAYS
from kerbline.core.schemas import Latitude, Longitude, RequiredShortText, Schema, Version

MAX_NOTICE_PERIOD_DAYS = 365


@cache
def list_timezones() -> set[str]:
    # "localtime" is the server's own zone, which a phone cannot resolve.
    return available_timezones() - {"localtime", "Factory"}


def check_timezone(name: str) -> str:
    if name not in list_timezones():
        raise PydanticCustomError("unknown_timezone", "expected an IANA name such as Europe/Paris")
    return name


Timezone = Annotated[RequiredShortText, AfterValidator(check_timezone)]
NoticePeriodDays = Annotated[
    int, Field(ge=0, le=MAX_NOTICE_PERIOD_DAYS, description="0 disables notices.")
]
Vertices = Annotated[
    list[tuple[Latitude, Longitude]], Field(fail_fast=True, description="A ring of [lat, lng].")
]
AdditionalRings = Annotated[
    list[Vertices],
    Field(fail_fast=True, description="Islands and holes, combined by the even-odd rule."),
]


class TimezoneResponse(Schema):
    name: str = Field(description="An IANA name, such as Europe/Paris.")
    country: str
    region: str | None = Field(description="The part of a country that has several zones.")


class BoundaryRings(Schema):
    polygon: Vertices
    additional_rings: AdditionalRings = Field(default=[])

    def list_rings(self) -> list[Ring]:
        return [self.polygon, *self.additional_rings]


class AreaCreateRequest(BoundaryRings):
    name: RequiredShortText
    timezone: Timezone
    notice_period_days: NoticePeriodDays = DEFAULT_NOTICE_PERIOD_DAYS


class AreaUpdateRequest(Schema):
    name: RequiredShortText
    timezone: Timezone
    notice_period_days: NoticePeriodDays | None = Field(None, description="Omit to keep it.")
    polygon: Vertices | None = Field(None, description="Omit to keep the whole boundary.")
    additional_rings: AdditionalRings = Field(default=[])
    version: Version


class AreaResponse(BoundaryRings):
    id: UUID
    name: str
    timezone: str
    is_simplified: bool = Field(description="The rings approximate the boundary, for display only.")
    notice_period_days: int
    address_count: int
    version: int


class BoundaryPreviewResponse(Schema):
    hidden_count: int = Field(description="Visible reports that the boundary would hide.")
    blocking_count: int = Field(description="Those of them that are approved or scheduled.")


class SkipReason(StrEnum):
    MISSING_ADDRESS = "missing_address"
    INVALID_ADDRESS = "invalid_address"
    MISSING_COORDINATES = "missing_coordinates"
    INVALID_COORDINATES = "invalid_coordinates"
    TOO_MANY_COLUMNS = "too_many_columns"


class SkippedRow(Schema):
    line_number: int
    reason_code: SkipReason


class AddressImportResponse(Schema):
    imported_count: int
    skipped_count: int
    skipped_rows: list[SkippedRow] = Field(description="The first 100 skipped rows.")

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_TEXT_LENGTH = 4000
MAX_SHORT_TEXT_LENGTH = 200
MIN_YEAR = 2000
MAX_YEAR = 2200


class Schema(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text contains a NUL character")
    return value


def convert_to_utc(value: datetime) -> datetime:
    if not datetime(MIN_YEAR, 1, 1, tzinfo=UTC) <= value < datetime(MAX_YEAR + 1, 1, 1, tzinfo=UTC):
        raise ValueError(f"time is {value}; expected a year from {MIN_YEAR} to {MAX_YEAR} in UTC")
    return value.astimezone(UTC)


FreeText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH),
    AfterValidator(reject_nul),
]
ShortText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_SHORT_TEXT_LENGTH),
    AfterValidator(reject_nul),
]
RequiredShortText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SHORT_TEXT_LENGTH),
    AfterValidator(reject_nul),
]
Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
CalendarDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Version = Annotated[int, Field(ge=0, lt=2**31)]


class ReportVersionMixin(Schema):
    """Added to the response of a write to a record that a report embeds."""

    report_version: int = Field(description="The report's version after this write.")

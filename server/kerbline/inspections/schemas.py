from datetime import datetime
from typing import Annotated, Any, Literal, TypeVar
from uuid import UUID, uuid4

from pydantic import AfterValidator, FailFast, Field, field_validator
from pydantic_core import PydanticCustomError

from kerbline.core.schemas import (
    FreeText,
    Instant,
    Latitude,
    Longitude,
    ReportVersionMixin,
    Schema,
    ShortText,
    Version,
)
from kerbline.inspections.models import (
    OffenceCondition,
    OffenceType,
    RecoveryFlag,
    ValueBand,
    VehicleCondition,
    VehicleType,
)
from kerbline.reports.identifiers import normalize_plate, normalize_vin

MAX_DRAWING_POINT_COUNT = 20_000

ChoiceT = TypeVar("ChoiceT", bound=str)
UnitCoordinate = Annotated[float, Field(ge=0, le=1)]


def sort_choices(choices: list[ChoiceT]) -> list[ChoiceT]:
    return sorted(set(choices))


class SheetFields(Schema):
    plate: Annotated[ShortText | None, AfterValidator(normalize_plate)] = None
    vin: Annotated[ShortText | None, AfterValidator(normalize_vin)] = None
    make: ShortText = ""
    model: ShortText = ""
    colour: ShortText = ""
    type: VehicleType = VehicleType.CAR
    condition: VehicleCondition | None = None
    value_band: ValueBand | None = None
    recovery_flags: Annotated[list[RecoveryFlag], FailFast(), AfterValidator(sort_choices)] = Field(
        default=[]
    )
    notes: FreeText = ""


class SheetRequest(SheetFields):
    version: Version = Field(description="The version that was edited; 0 creates the sheet.")


class SheetResponse(SheetFields):
    report_id: UUID
    photo_ids: list[UUID] = Field(default_factory=list)
    updated_by: UUID | None
    updated_at: datetime
    version: int


class SavedSheetResponse(SheetResponse, ReportVersionMixin):
    pass


class OffenceFields(Schema):
    type: OffenceType
    motive: FreeText = ""
    conditions: Annotated[list[OffenceCondition], FailFast(), AfterValidator(sort_choices)] = Field(
        default=[]
    )
    lat: Latitude
    lng: Longitude
    observed_at: Instant


class OffenceCreateRequest(OffenceFields):
    id: UUID = Field(default_factory=uuid4)


class OffenceUpdateRequest(OffenceFields):
    version: Version


class OffenceResponse(OffenceFields):
    id: UUID
    report_id: UUID
    agent_id: UUID | None
    updated_at: datetime
    version: int


class SavedOffenceResponse(OffenceResponse, ReportVersionMixin):
    pass


class Stroke(Schema):
    color: Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
    width: Annotated[int, Field(ge=1, le=100, description="Thousandths of the canvas width.")]
    points: Annotated[
        list[tuple[UnitCoordinate, UnitCoordinate]],
        FailFast(),
        Field(min_length=1, description="[x, y] as fractions of the canvas width and height."),
    ]


def count_points(stroke: Any) -> int:
    """`stroke` is not validated yet."""
    match stroke:
        case {"points": list(points)} | Stroke(points=points):
            return len(points)
    return 0


class DrawingFields(Schema):
    vehicle_type: VehicleType = VehicleType.CAR
    strokes: Annotated[list[Stroke], FailFast()]
    image_id: UUID


class DrawingRequest(DrawingFields):
    version: Version = Field(description="The version that was edited; 0 creates the drawing.")

    @field_validator("strokes", mode="before")
    @classmethod
    def check_point_count(cls, strokes: Any) -> Any:
        """Runs first, because validating far too many points would block the event loop."""
        if not isinstance(strokes, list):
            return strokes
        # A valid stroke has a point, so this many strokes decide the result.
        point_count = sum(map(count_points, strokes[: MAX_DRAWING_POINT_COUNT + 1]))
        if point_count > MAX_DRAWING_POINT_COUNT:
            raise PydanticCustomError(
                "too_many_points",
                "strokes has at least {point_count} points; maximum is {maximum}",
                {"point_count": point_count, "maximum": MAX_DRAWING_POINT_COUNT},
            )
        return strokes


class DrawingResponse(DrawingFields):
    id: UUID
    report_id: UUID
    updated_at: datetime
    version: int


class SavedDrawingResponse(DrawingResponse, ReportVersionMixin):
    pass


class DecisionRequest(Schema):
    decision: Literal["approved", "rejected"]
    note: FreeText = ""
    version: Version = Field(description="The version of the report that the approver saw.")
    confirm_running_notice: bool = Field(
        default=False, description="Must be true to approve before the notice period ends."
    )


class WithdrawalRequest(Schema):
    note: FreeText


class NoticeRequest(Schema):
    photo_id: UUID = Field(description="A photo uploaded with purpose notice.")
    placed_at: Instant


class ReinspectionRequest(Schema):
    observed_at: Instant
    photo_id: UUID | None = Field(
        default=None, description="A photo uploaded with purpose reinspection."
    )

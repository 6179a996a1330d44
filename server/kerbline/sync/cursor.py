import base64
from uuid import UUID

from pydantic import BaseModel, Field

from kerbline.areas.context import ActorRole
from kerbline.core.errors import ApiError

MAX_UUID = UUID(int=2**128 - 1)


class CursorExpiredError(ApiError):
    status_code = 410
    code = "cursor_expired"


class Cursor(BaseModel):
    """A position in an area's changes. Opaque to the app."""

    # The epoch is per area, so it also identifies the area.
    epoch: UUID
    role: ActorRole
    # The last report returned, in (change_number, id) order.
    change_number: int = Field(ge=0, lt=2**63)
    report_id: UUID = MAX_UUID
    # The area's change number when the first sync began. Older removals are irrelevant.
    first_sync_number: int = Field(ge=0, lt=2**63)
    # Operations are returned on the last page, so they have a position of their own.
    operation_change_number: int = Field(ge=0, lt=2**63)


def encode_cursor(cursor: Cursor) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(text: str) -> Cursor:
    try:
        return Cursor.model_validate_json(base64.urlsafe_b64decode(text))
    except ValueError as error:
        raise CursorExpiredError("since is not a cursor issued by this server") from error

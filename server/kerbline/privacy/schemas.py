from datetime import datetime
from uuid import UUID

from pydantic import Field

from kerbline.core.schemas import Schema
from kerbline.privacy.models import DeletionStatus


class DeletionRequestResponse(Schema):
    id: UUID
    user_id: UUID
    user_display_name: str
    user_email: str | None = Field(description="Null once the request is done.")
    status: DeletionStatus
    requested_at: datetime
    due_at: datetime = Field(description="When the server completes the request by itself.")
    completed_at: datetime | None

from datetime import datetime
from uuid import UUID

from pydantic import Field

from kerbline.core.schemas import ReportVersionMixin, Schema
from kerbline.media.models import MediaKind, MediaPurpose


class MediaResponse(Schema):
    id: UUID
    report_id: UUID
    kind: MediaKind
    purpose: MediaPurpose
    remote_url: str = Field(description="Relative to the API's base URL.")
    created_at: datetime


class SavedMediaResponse(MediaResponse, ReportVersionMixin):
    pass

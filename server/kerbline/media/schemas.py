from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, computed_field

from kerbline.core.schemas import ReportVersionMixin, Schema
from kerbline.media.models import MediaKind, MediaPurpose


class MediaResponse(Schema):
    id: UUID
    report_id: UUID
    kind: MediaKind
    purpose: MediaPurpose
    created_at: datetime

    @computed_field(description="Relative to the API's base URL.")  # type: ignore[prop-decorator]
    @property
    def remote_url(self) -> str:
        return f"/media/{self.id}"


class SavedMediaResponse(MediaResponse, ReportVersionMixin):
    pass


class UploadRequest(Schema):
    report_id: UUID
    kind: MediaKind
    file: UploadFile
    id: UUID | None = Field(default=None, description="A repeated id returns the existing record.")
    purpose: MediaPurpose = MediaPurpose.INSPECTION


class MediaRemoval(Schema):
    """What a replay of a deletion needs once the media row is gone."""

    report_id: UUID

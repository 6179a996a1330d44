from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kerbline.core.database import Base


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    DRAWING = "drawing"


class MediaPurpose(StrEnum):
    INSPECTION = "inspection"
    CITIZEN = "citizen"
    NOTICE = "notice"
    REINSPECTION = "reinspection"
    COLLECTION = "collection"


class Media(Base):
    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"), index=True)
    kind: Mapped[MediaKind]
    purpose: Mapped[MediaPurpose]
    # Names the file in the media directory. Unlike `id`, no client chooses it.
    file_id: Mapped[UUID] = mapped_column(unique=True)
    content_type: Mapped[str]
    # Digest of the stored file.
    sha256: Mapped[str]
    uploaded_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]

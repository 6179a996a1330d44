from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy.orm import Mapped, mapped_column

from kerbline.core.database import Base, PydanticJson


class MailState(StrEnum):
    QUEUED = "queued"
    RETRYING = "retrying"
    SENT = "sent"
    FAILED = "failed"


class MailContent(BaseModel):
    subject: str
    text: str
    html: str


class OutgoingMail(Base):
    __tablename__ = "outgoing_mail"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient: Mapped[str]
    # Holds a valid code, so it is erased as soon as the state is sent or failed.
    content: Mapped[MailContent | None] = mapped_column(PydanticJson(MailContent))
    state: Mapped[MailState] = mapped_column(default=MailState.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    last_error: Mapped[str | None]
    # When the code in the content expires. No attempt is made after it.
    expires_at: Mapped[datetime]

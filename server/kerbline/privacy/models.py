from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kerbline.core.database import Base
from kerbline.users.models import User

# One day inside the 30-day limit, so that a day of downtime does not break it.
COMPLETION_DELAY = timedelta(days=29)


class DeletionStatus(StrEnum):
    OPEN = "open"
    DONE = "done"


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.OPEN)
    requested_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="selectin")

    @property
    def due_at(self) -> datetime:
        return self.requested_at + COMPLETION_DELAY

    @property
    def user_display_name(self) -> str:
        return self.user.display_name

    @property
    def user_email(self) -> str | None:
        return self.user.email if self.status == DeletionStatus.OPEN else None

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kerbline.core.database import Base
from kerbline.mail.models import MailState, OutgoingMail
from kerbline.users.models import Role


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Shared by the tokens that descend from one sign-in.
    family_id: Mapped[UUID] = mapped_column(index=True)
    parent_hash: Mapped[str | None]
    # A revoked token is kept until it expires, so that a refresh can report a deactivation.
    revoked: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class ThrottleCounter(Base):
    __tablename__ = "throttle_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Invite(Base):
    """A pending invite. Accepting or revoking it deletes the row."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("area_id", "email"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # None for an admin who is invited from the command line and then creates an area.
    area_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    email: Mapped[str]
    role: Mapped[Role]
    code_hash: Mapped[str] = mapped_column(unique=True)
    mail_id: Mapped[UUID] = mapped_column(ForeignKey("outgoing_mail.id"))
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    mail: Mapped[OutgoingMail] = relationship(lazy="selectin")

    @property
    def delivery_state(self) -> MailState:
        return self.mail.state

    @property
    def delivery_error(self) -> str | None:
        return self.mail.last_error

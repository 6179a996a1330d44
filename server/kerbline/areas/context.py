from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.areas.models import AreaCounter

CHANGE_CHANNEL = "area_changed"


class ActorRole(StrEnum):
    AGENT = "agent"
    APPROVER = "approver"
    OPERATOR = "operator"
    ADMIN = "admin"
    CITIZEN = "citizen"
    SYSTEM = "system"


@dataclass(frozen=True)
class AreaContext:
    """Who acts in which area. `actor_id` is None for a citizen and for the system."""

    session: AsyncSession
    area_id: UUID
    actor_id: UUID | None
    actor_role: ActorRole


@dataclass(frozen=True)
class AreaWrite(AreaContext):
    """An `AreaContext` whose transaction holds the area lock."""

    change_number: int
    now: datetime


async def begin_area_write(context: AreaContext) -> AreaWrite:
    """Lock the area until the transaction ends. Call it before loading any row to be changed.

    Writes in an area are therefore serial, and `change_number` order is commit order.
    PostgreSQL delivers the notification on commit.
    """
    change_number = await context.session.scalar(
        update(AreaCounter)
        .where(AreaCounter.area_id == context.area_id)
        .values(change_number=AreaCounter.change_number + 1)
        .returning(AreaCounter.change_number, func.pg_notify(CHANGE_CHANNEL, str(context.area_id)))
        .execution_options(synchronize_session=False)
    )
    assert change_number is not None
    return AreaWrite(
        session=context.session,
        area_id=context.area_id,
        actor_id=context.actor_id,
        actor_role=context.actor_role,
        change_number=change_number,
        now=datetime.now(UTC),
    )

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import select

from kerbline.areas.context import ActorRole, AreaContext, AreaWrite
from kerbline.core.schemas import Schema
from kerbline.history.models import EventType, HistoryEvent

EMPTY_VALUES: tuple[object, ...] = (None, "", [])


def compute_diff(previous: Schema | None, current: Schema) -> dict[str, Any]:
    """Return the fields of `current` that differ from `previous` (None for a new record)."""
    previous_values = previous.model_dump(mode="json") if previous else {}
    return {
        field: {"from": previous_values.get(field), "to": value}
        for field, value in current.model_dump(mode="json").items()
        if value != previous_values.get(field) and (previous or value not in EMPTY_VALUES)
    }


def add_event(
    write: AreaWrite,
    report_id: UUID,
    event_type: EventType,
    diff: dict[str, Any],
    details: dict[str, Any],
) -> None:
    write.session.add(
        HistoryEvent(
            report_id=report_id,
            area_id=write.area_id,
            change_number=write.change_number,
            actor_id=write.actor_id,
            actor_role=write.actor_role,
            type=event_type,
            diff=to_jsonable_python(diff),
            details=to_jsonable_python(details),
            at=write.now,
        )
    )


async def list_events(context: AreaContext, report_id: UUID) -> Sequence[HistoryEvent]:
    query = select(HistoryEvent).where(HistoryEvent.report_id == report_id)
    if context.actor_role == ActorRole.OPERATOR:
        query = query.where(HistoryEvent.type != EventType.CITIZEN_COMMENT)
    return (await context.session.scalars(query.order_by(HistoryEvent.sequence_number))).all()

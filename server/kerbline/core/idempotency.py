from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kerbline.core.database import Base
from kerbline.core.schemas import Schema

ResultT = TypeVar("ResultT", bound=Schema)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    route: Mapped[str] = mapped_column(primary_key=True)
    result: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)


@dataclass(frozen=True)
class Idempotency:
    """Runs a write once per `Idempotency-Key`.

    The record commits with the write, so only a 2xx is remembered. The caller holds the area
    lock, so a concurrent request with the same key waits and then finds the record.
    """

    session: AsyncSession
    user_id: UUID
    key: str | None
    route: str

    async def claim_key(self) -> bool:
        """Return False on a replay. For routes that respond with the record's current state."""
        if await self._find_record():
            return False
        self._add_record(result=None)
        return True

    async def run_once(
        self, result_type: type[ResultT], write: Callable[[], Awaitable[ResultT]]
    ) -> ResultT:
        """Return the first result on a replay. For routes whose `version` the app rebases on."""
        if record := await self._find_record():
            return result_type.model_validate(record.result)
        result = await write()
        self._add_record(result.model_dump(mode="json"))
        return result

    async def _find_record(self) -> IdempotencyRecord | None:
        if self.key is None:
            return None
        return await self.session.get(IdempotencyRecord, (self.user_id, self.key, self.route))

    def _add_record(self, result: dict[str, Any] | None) -> None:
        if self.key is not None:
            self.session.add(
                IdempotencyRecord(
                    user_id=self.user_id, key=self.key, route=self.route, result=result
                )
            )

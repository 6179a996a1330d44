from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kerbline.core.resources import DatabaseSession
from kerbline.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Respond with 200 while the database answers, and with 503 otherwise."""
    await session.execute(select(1))
    return HealthResponse(status="ok")

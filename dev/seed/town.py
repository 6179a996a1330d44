from pathlib import Path

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.areas.models import Area
from kerbline.areas.service import create_area

Position = tuple[float, float]


class Street(BaseModel):
    name: str
    points: list[Position]


class Town(BaseModel):
    name: str
    timezone: str
    center: Position
    polygon: list[Position]
    streets: list[Street]


TOWN = Town.model_validate_json(Path(__file__).with_name("town.json").read_bytes())


async def create_town_area(session: AsyncSession) -> Area:
    return await create_area(session, name=TOWN.name, timezone=TOWN.timezone, rings=[TOWN.polygon])

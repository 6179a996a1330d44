from collections.abc import Sequence

import shapely
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.areas.context import AreaContext
from kerbline.areas.geometry import Ring, combine_rings, is_covered
from kerbline.areas.models import Area, AreaCounter
from kerbline.core.errors import ApiError


class OutsideAreaError(ApiError):
    status_code = 422
    code = "outside_area"

    def __init__(self) -> None:
        super().__init__("Outside your intervention area")


async def create_area(
    session: AsyncSession, *, name: str, timezone: str, rings: Sequence[Ring]
) -> Area:
    area = Area(name=name, timezone=timezone, rings=rings, boundary=combine_rings(rings).wkb)
    session.add(area)
    await session.flush()
    session.add(AreaCounter(area_id=area.id))
    await session.flush()
    return area


async def get_area(context: AreaContext) -> Area:
    return await context.session.get_one(Area, context.area_id)


async def load_boundary(context: AreaContext) -> shapely.Geometry:
    wkb = await context.session.scalar(select(Area.boundary).where(Area.id == context.area_id))
    return shapely.from_wkb(wkb)


async def check_inside_area(context: AreaContext, lat: float, lng: float) -> None:
    if not is_covered(await load_boundary(context), lat, lng):
        raise OutsideAreaError

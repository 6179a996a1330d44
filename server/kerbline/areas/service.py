import asyncio
from collections.abc import Sequence

import shapely
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.areas.context import AreaContext
from kerbline.areas.geometry import Boundary, Ring, build_boundary, is_covered
from kerbline.areas.models import DEFAULT_NOTICE_PERIOD_DAYS, Area, AreaCounter
from kerbline.areas.schemas import AreaCreateRequest, AreaResponse
from kerbline.core.errors import ApiError, ForbiddenError
from kerbline.users.models import Role, User


class OutsideAreaError(ApiError):
    status_code = 422
    code = "outside_area"

    def __init__(self) -> None:
        super().__init__("Outside your intervention area")


class AreaExistsError(ApiError):
    status_code = 409
    code = "area_exists"


class DeletionRequestedError(ApiError):
    status_code = 409
    code = "deletion_requested"


def check_admin(user: User) -> None:
    """For routes that an admin calls before having an area."""
    if user.role != Role.ADMIN:
        raise ForbiddenError(f"role is {user.role}; expected admin")


def set_boundary(area: Area, boundary: Boundary) -> None:
    area.rings = boundary.rings
    area.simplified_rings = boundary.simplified_rings
    area.boundary = boundary.geometry.wkb


async def create_area(
    session: AsyncSession,
    *,
    name: str,
    timezone: str,
    rings: Sequence[Ring],
    notice_period_days: int = DEFAULT_NOTICE_PERIOD_DAYS,
) -> Area:
    area = Area(name=name, timezone=timezone, notice_period_days=notice_period_days)
    set_boundary(area, await asyncio.to_thread(build_boundary, rings))
    session.add(area)
    await session.flush()
    session.add(AreaCounter(area_id=area.id))
    await session.flush()
    return area


async def create_and_join_area(
    session: AsyncSession, user: User, request: AreaCreateRequest
) -> Area:
    # No area exists to lock, so the user row serialises concurrent requests.
    await session.refresh(user, with_for_update=True)
    check_admin(user)
    if user.area_id is not None:
        raise AreaExistsError(f"user {user.id} already belongs to area {user.area_id}")
    if user.deletion_requested:
        # The area's only admin could not be deleted by the deadline.
        raise DeletionRequestedError(f"user {user.id} has requested deletion")
    area = await create_area(
        session,
        name=request.name,
        timezone=request.timezone,
        rings=request.list_rings(),
        notice_period_days=request.notice_period_days,
    )
    user.area_id = area.id
    user.version += 1
    return area


async def get_area(context: AreaContext) -> Area:
    return await context.session.get_one(Area, context.area_id)


async def serialize_area(context: AreaContext, *, is_exact: bool = False) -> AreaResponse:
    rings_column = Area.rings if is_exact else func.coalesce(Area.simplified_rings, Area.rings)
    result = await context.session.execute(
        select(Area, rings_column, Area.simplified_rings.is_not(None)).where(
            Area.id == context.area_id
        )
    )
    area, rings, has_simplified_rings = result.one()
    return AreaResponse(
        id=area.id,
        name=area.name,
        timezone=area.timezone,
        polygon=rings[0],
        additional_rings=rings[1:],
        is_simplified=has_simplified_rings and not is_exact,
        notice_period_days=area.notice_period_days,
        address_count=area.address_count,
        version=area.version,
    )


async def load_boundary(context: AreaContext) -> shapely.Geometry:
    wkb = await context.session.scalar(select(Area.boundary).where(Area.id == context.area_id))
    return shapely.from_wkb(wkb)


async def check_inside_area(context: AreaContext, lat: float, lng: float) -> None:
    if not is_covered(await load_boundary(context), lat, lng):
        raise OutsideAreaError

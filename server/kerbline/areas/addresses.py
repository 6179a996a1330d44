from sqlalchemy import select

from kerbline.areas.context import AreaContext
from kerbline.areas.models import AddressPoint
from kerbline.core.geo import compute_bounding_box, compute_distance_metres

MAX_ADDRESS_DISTANCE_METRES = 75


async def find_nearest_address(context: AreaContext, lat: float, lng: float) -> str | None:
    box = compute_bounding_box(lat, lng, MAX_ADDRESS_DISTANCE_METRES)
    points = await context.session.execute(
        select(AddressPoint.address, AddressPoint.lat, AddressPoint.lng).where(
            AddressPoint.area_id == context.area_id,
            AddressPoint.lat.between(box.min_lat, box.max_lat),
            AddressPoint.lng.between(box.min_lng, box.max_lng),
        )
    )
    distance, address = min(
        (
            (compute_distance_metres(lat, lng, point.lat, point.lng), point.address)
            for point in points
        ),
        default=(0, None),
    )
    return address if distance <= MAX_ADDRESS_DISTANCE_METRES else None

import math
from dataclasses import dataclass

EARTH_RADIUS_METRES = 6_371_000


@dataclass(frozen=True)
class BoundingBox:
    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float


def compute_distance_metres(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Return the haversine distance between two positions."""
    haversine = (
        math.sin(math.radians(lat_b - lat_a) / 2) ** 2
        + math.cos(math.radians(lat_a))
        * math.cos(math.radians(lat_b))
        * math.sin(math.radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METRES * math.asin(math.sqrt(haversine))


def compute_bounding_box(lat: float, lng: float, radius_metres: float) -> BoundingBox:
    lat_delta = math.degrees(radius_metres / EARTH_RADIUS_METRES)
    lng_delta = lat_delta / math.cos(math.radians(lat))
    return BoundingBox(lat - lat_delta, lat + lat_delta, lng - lng_delta, lng + lng_delta)

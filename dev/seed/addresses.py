from collections.abc import Iterator
from itertools import pairwise

import shapely

from dev.seed.town import TOWN, Street
from kerbline.areas.address_file import Address
from kerbline.core.geo import compute_distance_metres

ADDRESS_SPACING_METRES = 30


def generate_positions(street: Street) -> Iterator[tuple[float, float]]:
    for (start_lat, start_lng), (end_lat, end_lng) in pairwise(street.points):
        length = compute_distance_metres(start_lat, start_lng, end_lat, end_lng)
        count = max(1, round(length / ADDRESS_SPACING_METRES))
        for index in range(count):
            fraction = (index + 0.5) / count
            yield (
                round(start_lat + (end_lat - start_lat) * fraction, 6),
                round(start_lng + (end_lng - start_lng) * fraction, 6),
            )


def generate_addresses() -> list[Address]:
    """Number the houses of each street from 1, inside the area only."""
    boundary = shapely.Polygon(TOWN.polygon)
    addresses = []
    for street in TOWN.streets:
        positions = [
            point for point in generate_positions(street) if shapely.contains_xy(boundary, *point)
        ]
        for number, (lat, lng) in enumerate(positions, start=1):
            addresses.append(Address(address=f"{number} {street.name}", lat=lat, lng=lng))
    return addresses


ADDRESSES = {item.address: item for item in generate_addresses()}

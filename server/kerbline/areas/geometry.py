from collections.abc import Sequence
from functools import reduce

import shapely

Ring = Sequence[tuple[float, float]]


def combine_rings(rings: Sequence[Ring]) -> shapely.Geometry:
    """Combine rings of (lat, lng) by the even-odd rule into a geometry with x = lng, y = lat."""
    polygons = [shapely.Polygon([(lng, lat) for lat, lng in ring]) for ring in rings]
    return reduce(shapely.symmetric_difference, polygons)


def is_covered(boundary: shapely.Geometry, lat: float, lng: float) -> bool:
    """A position on the edge is covered."""
    return bool(shapely.intersects_xy(boundary, lng, lat))

from collections.abc import Sequence, Sized
from dataclasses import dataclass

import shapely

from kerbline.core.errors import InvalidFieldError

MAX_VERTEX_COUNT = 100_000
MAX_RING_COUNT = 5_000
MAX_DISPLAY_VERTEX_COUNT = 2_000
# In degrees, from about 1 m to about 150 km.
SIMPLIFICATION_TOLERANCES = [0.00001 * 2**exponent for exponent in range(18)]

Ring = Sequence[tuple[float, float]]


@dataclass(frozen=True)
class Boundary:
    """Validated rings of (lat, lng), with the forms that are derived from them."""

    rings: list[Ring]
    geometry: shapely.Geometry
    # None when `rings` is small enough to display.
    simplified_rings: list[Ring] | None


def build_boundary(rings: Sequence[Ring]) -> Boundary:
    """Raise `InvalidFieldError` unless `rings` encloses an area. CPU-bound for large input."""
    open_rings = [remove_closing_vertex(ring) for ring in rings]
    check_boundary_size(open_rings, "polygon")
    polygons = [
        build_polygon(ring, f"additionalRings.{index - 1}" if index else "polygon")
        for index, ring in enumerate(open_rings)
    ]
    geometry = combine_polygons(polygons)
    if geometry.is_empty:
        raise InvalidFieldError("polygon", "empty_boundary", "the rings cancel each other out")
    is_large = count_vertices(open_rings) > MAX_DISPLAY_VERTEX_COUNT
    return Boundary(open_rings, geometry, simplify_polygons(polygons) if is_large else None)


def remove_closing_vertex(ring: Ring) -> Ring:
    return ring[:-1] if len(ring) > 1 and ring[0] == ring[-1] else ring


def count_vertices(rings: Sequence[Sized]) -> int:
    return sum(len(ring) for ring in rings)


def check_boundary_size(rings: Sequence[Sized], field: str) -> None:
    if (vertex_count := count_vertices(rings)) > MAX_VERTEX_COUNT:
        detail = f"boundary has {vertex_count} vertices; maximum is {MAX_VERTEX_COUNT}"
        raise InvalidFieldError(field, "too_many_vertices", detail)
    if len(rings) > MAX_RING_COUNT:
        detail = f"boundary has {len(rings)} rings; maximum is {MAX_RING_COUNT}"
        raise InvalidFieldError(field, "too_many_rings", detail)


def build_polygon(ring: Ring, field: str) -> shapely.Polygon:
    if (vertex_count := len(set(ring))) < 3:
        detail = f"{field} has {vertex_count} distinct vertices; minimum is 3"
        raise InvalidFieldError(field, "too_few_vertices", detail)
    polygon = shapely.polygons([(lng, lat) for lat, lng in ring])
    if polygon.convex_hull.area == 0:
        raise InvalidFieldError(field, "empty_boundary", f"the vertices of {field} are collinear")
    if not polygon.is_valid:
        detail = f"{field} is invalid at [lng lat]: {shapely.is_valid_reason(polygon)}"
        raise InvalidFieldError(field, "self_intersection", detail)
    return polygon


def combine_polygons(polygons: Sequence[shapely.Polygon]) -> shapely.Geometry:
    """Apply the even-odd rule. Halving keeps the time near linear in the polygon count."""
    if len(polygons) == 1:
        return polygons[0]
    middle = len(polygons) // 2
    return shapely.symmetric_difference(
        combine_polygons(polygons[:middle]), combine_polygons(polygons[middle:])
    )


def simplify_polygons(polygons: Sequence[shapely.Polygon]) -> list[Ring]:
    """Apply the lowest tolerance that fits the display limit, dropping rings smaller than it."""
    for tolerance in SIMPLIFICATION_TOLERANCES:
        first, *others = shapely.simplify(polygons, tolerance)
        polygons = [first, *(polygon for polygon in others if polygon.area > tolerance**2)]
        if shapely.count_coordinates(polygons) <= MAX_DISPLAY_VERTEX_COUNT:
            break
    return [convert_to_ring(polygon.exterior) for polygon in polygons]


def convert_to_ring(linear_ring: shapely.LinearRing) -> Ring:
    return [(lat, lng) for lng, lat in shapely.get_coordinates(linear_ring)[:-1].tolist()]


def is_covered(boundary: shapely.Geometry, lat: float, lng: float) -> bool:
    """A position on the edge is covered."""
    return bool(shapely.intersects_xy(boundary, lng, lat))


def compute_coverage(
    boundary: shapely.Geometry, lats: Sequence[float], lngs: Sequence[float]
) -> list[bool]:
    """Return `is_covered` for many positions."""
    shapely.prepare(boundary)
    coverage: list[bool] = shapely.intersects_xy(boundary, lngs, lats).tolist()
    return coverage

"""Converts a GeoJSON file into the rings of one boundary."""

import json
from collections.abc import Iterator
from typing import Annotated, Any

import shapely
from pydantic import FailFast, FiniteFloat, TypeAdapter, ValidationError

from kerbline.areas.geometry import MAX_VERTEX_COUNT, Ring, check_boundary_size, convert_to_ring
from kerbline.areas.schemas import BoundaryRings
from kerbline.core.errors import InvalidFieldError

# About 1 cm, at which the maximum vertex count fits the JSON body limit.
COORDINATE_DECIMALS = 7
# In degrees, about 0.5 m. An enclosed gap of a lower mean width is a digitising error.
SLIVER_WIDTH = 0.000005
# Each position is a JSON array. The margin is for the lines and points that are ignored.
MAX_CONTAINER_COUNT = 4 * MAX_VERTEX_COUNT

Position = Annotated[list[FiniteFloat], FailFast()]
RingCoordinates = Annotated[list[Position], FailFast()]
PolygonCoordinates = Annotated[list[RingCoordinates], FailFast()]
MULTIPOLYGON_ADAPTER = TypeAdapter[list[PolygonCoordinates]](
    Annotated[list[PolygonCoordinates], FailFast()]
)


def check_container_count(content: bytes) -> None:
    """Parsing a file far past the vertex limit would take seconds and hundreds of megabytes."""
    if (container_count := content.count(b"[") + content.count(b"{")) > MAX_CONTAINER_COUNT:
        detail = (
            f"file has {container_count} positions and objects; maximum is {MAX_CONTAINER_COUNT}, "
            f"with {MAX_VERTEX_COUNT} boundary vertices"
        )
        raise InvalidFieldError("file", "too_many_vertices", detail)


def parse_boundary_file(content: bytes) -> BoundaryRings:
    check_container_count(content)
    try:
        document = json.loads(content)
        polygons = MULTIPOLYGON_ADAPTER.validate_python(list(find_polygon_coordinates(document)))
    except ValidationError as error:
        detail = f"polygon coordinates are malformed: {error.errors()[0]['msg']}"
        raise InvalidFieldError("file", "invalid_coordinates", detail) from error
    except (ValueError, TypeError, RecursionError) as error:
        detail = f"file is not GeoJSON: {error}"
        raise InvalidFieldError("file", "invalid_geojson", detail) from error

    # Checked before merging too, which takes many seconds past the limit.
    check_boundary_size([ring[1:] for polygon in polygons for ring in polygon], "file")
    merged = shapely.union_all([repair_polygon(polygon) for polygon in polygons])
    rings = list_rings(shapely.set_precision(fill_slivers(merged), 10**-COORDINATE_DECIMALS))
    if not rings:
        detail = "file contains no Polygon or MultiPolygon that encloses an area"
        raise InvalidFieldError("file", "no_polygon", detail)
    check_boundary_size(rings, "file")
    return BoundaryRings(polygon=list(rings[0]), additional_rings=list(map(list, rings[1:])))


def find_polygon_coordinates(node: Any) -> Iterator[Any]:
    """Yield the coordinates of each polygon under `node`. Points and lines are ignored."""
    match node:
        case {"type": "Polygon", "coordinates": coordinates}:
            yield coordinates
        case {"type": "MultiPolygon", "coordinates": [*polygons]}:
            yield from polygons
        case {"type": "Feature", "geometry": dict(geometry)}:
            yield from find_polygon_coordinates(geometry)
        case (
            {"type": "FeatureCollection", "features": [*children]}
            | {"type": "GeometryCollection", "geometries": [*children]}
            | [*children]
        ):
            for child in children:
                yield from find_polygon_coordinates(child)
        case {"type": "Feature" | "Point" | "MultiPoint" | "LineString" | "MultiLineString"} | None:
            pass
        case _:
            raise ValueError("expected a geometry, a Feature or a FeatureCollection")


def convert_position(position: list[float]) -> tuple[float, float]:
    """Return (lng, lat) without the Z value."""
    if len(position) < 2:
        detail = f"position {position} has fewer than 2 values"
        raise InvalidFieldError("file", "invalid_coordinates", detail)
    lng, lat = position[:2]
    if abs(lng) > 360 or abs(lat) > 360:
        detail = f"position [{lng}, {lat}] is projected; export the file in WGS 84 (EPSG:4326)"
        raise InvalidFieldError("file", "projected_coordinates", detail)
    if abs(lng) > 180 or abs(lat) > 90:
        detail = f"position [{lng}, {lat}] is out of range; expected [longitude, latitude]"
        raise InvalidFieldError("file", "invalid_coordinates", detail)
    return lng, lat


def repair_polygon(coordinates: PolygonCoordinates) -> shapely.Geometry:
    """Close open rings, resolve self-intersections and drop rings without an area."""
    rings = [[convert_position(position) for position in ring] for ring in coordinates]
    if not rings or len(rings[0]) < 3:
        return shapely.Polygon()
    polygon = shapely.Polygon(rings[0], [hole for hole in rings[1:] if len(hole) >= 3])
    return shapely.make_valid(polygon, method="structure", keep_collapsed=False)


def fill_slivers(geometry: shapely.Geometry) -> shapely.Geometry:
    if geometry.is_empty:
        return geometry
    faces = shapely.get_parts(shapely.polygonize([shapely.node(geometry.boundary)]))
    slivers = [face for face in faces if 2 * face.area / face.length < SLIVER_WIDTH]
    return shapely.union_all([geometry, *slivers]) if slivers else geometry


def list_rings(geometry: shapely.Geometry) -> list[Ring]:
    """Return the outlines and holes of `geometry`, starting with the largest outline."""
    parts = [part for part in shapely.get_parts(geometry) if part.area > 0]
    rings = []
    for part in sorted(parts, key=lambda part: part.area, reverse=True):
        rings.append(convert_to_ring(part.exterior))
        rings.extend(convert_to_ring(hole) for hole in part.interiors)
    return rings

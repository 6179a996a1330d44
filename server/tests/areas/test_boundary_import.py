import json

import pytest

from kerbline.areas import geometry
from kerbline.areas.geometry import build_boundary, is_covered
from kerbline.areas.schemas import BoundaryRings
from tests.support.reports import read_json


def create_square(lng, lat, size=1):
    return [[lng, lat], [lng + size, lat], [lng + size, lat + size], [lng, lat + size], [lng, lat]]


def create_polygon(*rings):
    return {"type": "Polygon", "coordinates": rings}


def create_feature(shape):
    return {"type": "Feature", "properties": {}, "geometry": shape}


def create_collection(*shapes):
    return {"type": "FeatureCollection", "features": [create_feature(shape) for shape in shapes]}


SQUARE = create_polygon(create_square(5, 43))
POINT = {"type": "Point", "coordinates": [5, 43]}


async def post_file(client, document):
    content = document if isinstance(document, bytes) else json.dumps(document).encode()
    return await client.post("/area/boundary-import", files={"file": ("area.geojson", content)})


async def import_boundary(client, document):
    """Import `document` and validate the result as saving it would."""
    rings = BoundaryRings.model_validate(read_json(await post_file(client, document)))
    return build_boundary(rings.list_rings())


@pytest.mark.parametrize(
    "document",
    [
        pytest.param(SQUARE, id="geometry"),
        pytest.param(create_feature(SQUARE), id="feature"),
        pytest.param(create_collection(POINT, None, SQUARE), id="collection with other features"),
        pytest.param({"type": "GeometryCollection", "geometries": [SQUARE]}, id="geometries"),
        pytest.param(create_polygon([[*xy, 240] for xy in create_square(5, 43)]), id="Z values"),
        pytest.param(create_polygon(create_square(5, 43)[:-1]), id="unclosed ring"),
        pytest.param(create_collection(SQUARE, SQUARE), id="repeated feature"),
        pytest.param(json.dumps(SQUARE).encode("utf-8-sig"), id="byte order mark"),
    ],
)
async def test_each_form_gives_the_same_ring_of_lat_lng(admin, document):
    [ring] = (await import_boundary(admin, document)).rings

    assert sorted(ring) == [(43, 5), (43, 6), (44, 5), (44, 6)]


async def test_adjacent_districts_merge_into_one_ring(admin):
    document = create_collection(SQUARE, create_polygon(create_square(6, 43)))

    boundary = await import_boundary(admin, document)

    assert (len(boundary.rings), boundary.geometry.area) == (1, 2)


async def test_sliver_between_districts_is_filled(admin):
    dented_ring = [[6, 43], [7, 43], [7, 44], [6, 44], [6.000001, 43.5], [6, 43]]

    boundary = await import_boundary(admin, create_collection(SQUARE, create_polygon(dented_ring)))

    assert len(boundary.rings) == 1


async def test_island_is_covered_and_hole_is_not(admin):
    mainland = [create_square(0, 40, size=3), create_square(1, 41)]
    document = {"type": "MultiPolygon", "coordinates": [[create_square(5, 43)], mainland]}

    boundary = await import_boundary(admin, document)

    assert is_covered(boundary.geometry, 43.5, 5.5)
    assert not is_covered(boundary.geometry, 41.5, 1.5)


async def test_self_intersecting_ring_is_repaired(admin):
    bow_tie = create_polygon([[0, 0], [2, 2], [2, 0], [0, 2], [0, 0]])

    assert (await import_boundary(admin, bow_tie)).geometry.area == 2


async def test_coordinates_are_rounded_to_seven_decimals(admin):
    [ring] = (await import_boundary(admin, create_polygon(create_square(1 / 3, 2 / 3)))).rings

    assert min(ring) == (0.6666667, 0.3333333)


@pytest.mark.parametrize(
    ("document", "expected_code"),
    [
        (create_polygon(create_square(892000, 6247000, size=500)), "projected_coordinates"),
        (create_polygon(create_square(39, 116)), "invalid_coordinates"),
        (create_polygon(create_square(float("nan"), 43)), "invalid_coordinates"),
        (create_polygon([[1], [2], [3]]), "invalid_coordinates"),
        ({"type": "Polygon", "coordinates": create_square(5, 43)}, "invalid_coordinates"),
        (create_polygon([[0, 0], [1, 1], [2, 2]]), "no_polygon"),
        (create_collection(POINT), "no_polygon"),
        (create_collection(), "no_polygon"),
        ({"type": "Topology", "objects": {}}, "invalid_geojson"),
        (b"<kml></kml>", "invalid_geojson"),
        (b"", "invalid_geojson"),
        pytest.param(b"[" * 100_000, "invalid_geojson", id="deep nesting"),
    ],
)
async def test_unusable_file_returns_its_cause(admin, document, expected_code):
    response = await post_file(admin, document)

    assert response.json()["fieldErrors"] == [{"field": "file", "code": expected_code}]


async def test_boundary_past_the_vertex_limit_is_refused(admin, monkeypatch):
    monkeypatch.setattr(geometry, "MAX_VERTEX_COUNT", 3)

    response = await post_file(admin, SQUARE)

    assert response.json()["fieldErrors"] == [{"field": "file", "code": "too_many_vertices"}]


async def test_admin_without_an_area_can_import(create_client):
    assert (await post_file(await create_client("admin", None), SQUARE)).status_code == 200


async def test_agent_cannot_import(agent):
    assert (await post_file(agent, SQUARE)).status_code == 403


async def test_file_far_past_the_vertex_limit_is_refused_before_it_is_parsed(admin):
    truncated_content = b"[" + b"[0,0]," * 500_000

    response = await post_file(admin, truncated_content)

    assert response.json()["fieldErrors"] == [{"field": "file", "code": "too_many_vertices"}]

import asyncio
import math

import pytest

from kerbline.areas.geometry import MAX_DISPLAY_VERTEX_COUNT, MAX_VERTEX_COUNT
from tests.support.reports import AREA_RING, create_report, read_json

AREA_FIELDS = {"name": "Eastwick", "timezone": "Europe/London"}
HOLE_RING = [(52.4, -1.6), (52.4, -1.4), (52.6, -1.4), (52.6, -1.6)]


def create_circle(vertex_count):
    angles = [2 * math.pi * index / vertex_count for index in range(vertex_count)]
    return [
        [round(-52.5 + math.sin(angle) / 4, 7), round(-101.5 + math.cos(angle) / 4, 7)]
        for angle in angles
    ]


@pytest.fixture
async def new_admin(create_client):
    return await create_client("admin", None)


async def post_area(client, **fields):
    return await client.post("/area", json={**AREA_FIELDS, "polygon": AREA_RING, **fields})


async def put_area(client, **fields):
    return await client.put("/area", json={**AREA_FIELDS, "version": 1, **fields})


async def get_exact_area(client):
    return read_json(await client.get("/area", params={"detail": "full"}))


async def test_admin_joins_the_area_that_they_create(new_admin):
    created_area = read_json(await post_area(new_admin))

    assert read_json(await new_admin.get("/area")) == {
        **AREA_FIELDS,
        "id": created_area["id"],
        "polygon": [list(vertex) for vertex in AREA_RING],
        "additionalRings": [],
        "isSimplified": False,
        "noticePeriodDays": 7,
        "addressCount": 0,
        "version": 1,
    }


async def test_concurrent_creation_gives_an_admin_one_area(new_admin):
    responses = await asyncio.gather(post_area(new_admin), post_area(new_admin))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_agent_without_an_area_cannot_create_one(create_client):
    response = await post_area(await create_client("agent", None))

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("fields", "expected_field", "expected_code"),
    [
        ({"polygon": [[0, 0], [1, 1], [0, 1], [1, 0]]}, "polygon", "self_intersection"),
        ({"polygon": [[0, 0], [1, 1], [0, 0]]}, "polygon", "too_few_vertices"),
        ({"polygon": []}, "polygon", "too_few_vertices"),
        ({"polygon": [[0, 0], [1, 1], [2, 2]]}, "polygon", "empty_boundary"),
        ({"additionalRings": [AREA_RING]}, "polygon", "empty_boundary"),
        ({"additionalRings": [HOLE_RING, [[0, 0]]]}, "additionalRings.1", "too_few_vertices"),
        ({"polygon": create_circle(MAX_VERTEX_COUNT + 1)}, "polygon", "too_many_vertices"),
        ({"timezone": "Europe/Eastwick"}, "timezone", "unknown_timezone"),
    ],
)
async def test_invalid_area_returns_a_field_error(new_admin, fields, expected_field, expected_code):
    response = await post_area(new_admin, **fields)

    assert response.json()["fieldErrors"] == [{"field": expected_field, "code": expected_code}]


async def test_position_in_a_hole_is_outside_the_area(admin, agent):
    read_json(await put_area(admin, polygon=AREA_RING, additionalRings=[HOLE_RING]))

    response = await agent.post("/reports", json={"lat": 52.5, "lng": -1.5})

    assert response.json()["code"] == "outside_area"


async def test_position_on_the_edge_is_inside_the_area(agent):
    report = await create_report(agent, lat=52.0, lng=-1.5)

    assert report["status"] == "new"


async def test_boundary_of_the_maximum_size_is_stored_exactly(new_admin):
    polygon = create_circle(MAX_VERTEX_COUNT)

    read_json(await post_area(new_admin, polygon=polygon))

    area = await get_exact_area(new_admin)
    assert (area["polygon"], area["isSimplified"]) == (polygon, False)


async def test_members_receive_a_large_boundary_simplified(admin, operator):
    read_json(await put_area(admin, polygon=create_circle(5000)))

    area = read_json(await operator.get("/area"))

    assert area["isSimplified"]
    assert 100 < len(area["polygon"]) <= MAX_DISPLAY_VERTEX_COUNT


async def test_update_without_polygon_keeps_the_exact_boundary(new_admin):
    polygon = create_circle(5000)
    await post_area(new_admin, polygon=polygon)

    read_json(await put_area(new_admin, name="Westwick"))

    area = await get_exact_area(new_admin)
    assert (area["name"], area["polygon"]) == ("Westwick", polygon)


async def test_update_that_echoes_the_simplified_polygon_keeps_the_exact_boundary(new_admin):
    polygon = create_circle(5000)
    simplified_area = read_json(await post_area(new_admin, polygon=polygon))

    read_json(await new_admin.put("/area", json={**simplified_area, "name": "Westwick"}))

    assert (await get_exact_area(new_admin))["polygon"] == polygon


async def test_update_without_notice_period_keeps_it(admin):
    await put_area(admin, noticePeriodDays=0)

    area = read_json(await put_area(admin, version=2))

    assert area["noticePeriodDays"] == 0


async def test_stale_update_returns_the_current_area(admin):
    await put_area(admin, name="Westwick")

    error = (await put_area(admin, name="Northwick")).json()

    assert (error["code"], error["currentRecord"]["name"]) == ("version_conflict", "Westwick")


async def test_only_one_of_two_concurrent_updates_succeeds(admin):
    responses = await asyncio.gather(
        put_area(admin, polygon=HOLE_RING), put_area(admin, polygon=AREA_RING)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("role", ["agent", "approver", "operator"])
async def test_only_an_admin_updates_the_area(create_client, area, role):
    response = await put_area(await create_client(role, area))

    assert response.status_code == 403

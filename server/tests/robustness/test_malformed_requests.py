"""No malformed request gives a 5xx. `--hypothesis-profile=thorough` sends many more of them."""

import json
from dataclasses import replace

import pytest
import respx
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image
from sqlalchemy.ext.asyncio import async_sessionmaker

from kerbline.app import create_api
from kerbline.auth.pages_router import router as pages_router
from kerbline.feed.open311_router import router as open311_router
from tests.robustness import strategies
from tests.robustness.records import create_records
from tests.robustness.valid_requests import GEOJSON, build_valid_requests
from tests.support.media import create_video, encode_image

OPENAPI = create_api().openapi()
OPERATIONS_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
UNDOCUMENTED_ROUTES = [
    f"{method} {route.path}"
    for route in (*open311_router.routes, *pages_router.routes)
    for method in route.methods
    if route.name != "reject_unknown_resource"
]
# The response never ends, and the token is its only input.
STREAM_ROUTE = "GET /events"
ROUTES = [route for route in (*OPERATIONS_BY_ROUTE, *UNDOCUMENTED_ROUTES) if route != STREAM_ROUTE]


def list_field_names(operation):
    names = {item["name"] for item in operation.get("parameters", []) if item["in"] != "header"}
    for content in operation.get("requestBody", {}).get("content", {}).values():
        schema_name = content["schema"]["$ref"].rpartition("/")[2]
        names |= OPENAPI["components"]["schemas"][schema_name]["properties"].keys()
    return names - {"file"}


def create_sample_image(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(Image.linear_gradient("L").resize((32, 24)), image_format, exif=exif)


ROUTES_WITH_FIELDS = UNDOCUMENTED_ROUTES + [
    route for route, operation in OPERATIONS_BY_ROUTE.items() if list_field_names(operation)
]
ROUTES_WITH_BODY = [route for route in UNDOCUMENTED_ROUTES if route.startswith("POST")] + [
    route for route, operation in OPERATIONS_BY_ROUTE.items() if "requestBody" in operation
]
MEDIA_FILES = {name: create_sample_image(name) for name in ("JPEG", "PNG", "WEBP", "GIF")}


@pytest.fixture(scope="module")
async def connection(shared_app):
    """Runs every session in one transaction, which is never committed."""
    resources = shared_app.state.resources
    resources.mailer.error = None
    async with resources.engine.connect() as connection:
        await connection.begin()
        create_session = async_sessionmaker(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        shared_app.state.resources = replace(resources, create_session=create_session)
        # An outgoing request fails and is never sent.
        with respx.mock:
            yield connection
        shared_app.state.resources = resources


@pytest.fixture(scope="module")
async def requests(shared_app, connection):
    return build_valid_requests(await create_records(shared_app))


@pytest.fixture(scope="module")
def send(connection, requests):
    """Send a route's valid request with `changes`, undo its writes and return the status."""

    async def send_request(route, **changes):
        request = replace(requests[route], **changes)
        async with connection.begin_nested() as savepoint:
            response = await request.client.send(request.build(route))
            await savepoint.rollback()
        return response.status_code

    return send_request


async def test_valid_request_succeeds_on_every_route(send):
    statuses = {route: await send(route) for route in ROUTES}

    assert {route: status for route, status in statuses.items() if status >= 300} == {}


def test_valid_request_has_every_documented_field(requests):
    names_by_route = {
        route: {*request.path, *request.query, *request.form, *(request.body or {})}
        for route, request in requests.items()
        if route in OPERATIONS_BY_ROUTE
    }

    assert names_by_route == {
        route: list_field_names(operation) for route, operation in OPERATIONS_BY_ROUTE.items()
    }


@pytest.mark.parametrize("route", ROUTES_WITH_FIELDS)
@given(data=st.data())
async def test_malformed_field_gives_no_5xx(send, requests, route, data):
    for part in ("path", "query", "form"):
        if parameters := getattr(requests[route], part):
            parameters = data.draw(strategies.replace_one_parameter(parameters))
            assert await send(route, **{part: parameters}) < 500
    if body := requests[route].body:
        assert await send(route, body=data.draw(strategies.replace_one_value(body))) < 500


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
@given(data=st.data())
async def test_malformed_body_gives_no_5xx(send, requests, route, data):
    corrupted_bodies = strategies.corrupt_bytes(requests[route].build(route).content)
    content = data.draw(st.sampled_from(strategies.MALFORMED_BODIES) | corrupted_bodies)

    assert await send(route, content=content) < 500


@pytest.mark.parametrize("route", ROUTES)
@given(headers=strategies.headers)
async def test_malformed_header_gives_no_5xx(send, route, headers):
    assert await send(route, headers=headers) < 500


@pytest.mark.parametrize("token", strategies.MALFORMED_TOKENS, ids=lambda token: repr(token[:12]))
@pytest.mark.parametrize("route", [STREAM_ROUTE, "POST /media"])
async def test_malformed_token_returns_401(send, route, token):
    assert await send(route, headers={"authorization": b"Bearer " + token}) == 401


@pytest.mark.parametrize("image_format", MEDIA_FILES)
@given(data=st.data())
async def test_corrupted_image_gives_no_5xx(send, image_format, data):
    content = data.draw(strategies.corrupt_bytes(MEDIA_FILES[image_format]))

    assert await send("POST /media", file=content) < 500


@given(content=strategies.corrupt_bytes(create_video()))
async def test_corrupted_video_gives_no_5xx(send, requests, content):
    form = {**requests["POST /media"].form, "kind": "video"}

    assert await send("POST /media", form=form, file=content) < 500


@pytest.mark.parametrize("route", ["POST /area/boundary-import", "PUT /area/addresses"])
@given(data=st.data())
async def test_corrupted_import_file_gives_no_5xx(send, requests, route, data):
    corrupted_files = strategies.corrupt_bytes(requests[route].file)
    content = data.draw(st.sampled_from(strategies.MALFORMED_BODIES) | corrupted_files)

    assert await send(route, file=content) < 500


@given(document=strategies.replace_one_value(GEOJSON))
async def test_malformed_geojson_value_gives_no_5xx(send, document):
    assert await send("POST /area/boundary-import", file=json.dumps(document).encode()) < 500


@pytest.mark.parametrize("route", [route for route in ROUTES_WITH_BODY if "open311" in route])
async def test_file_in_place_of_an_open311_field_gives_no_5xx(requests, connection, route):
    request = requests[route]
    url = request.build(route).url
    async with connection.begin_nested() as savepoint:
        for name in request.form:
            fields = {key: value for key, value in request.form.items() if key != name}
            response = await request.client.post(url, data=fields, files={name: b"\xff"})
            assert response.status_code < 500
        await savepoint.rollback()

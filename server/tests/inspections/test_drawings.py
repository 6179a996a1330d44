import pytest

from tests.support.reports import create_report, get_report, read_json
from tests.support.workflow import (
    STROKES,
    post_close,
    put_drawing,
    read_error,
    read_field_errors,
    upload_drawing_image,
    upload_photo,
)


@pytest.fixture
async def report(agent):
    return await create_report(agent)


@pytest.fixture
async def image_id(agent, report):
    return await upload_drawing_image(agent, report)


async def test_saved_drawing_is_embedded_in_the_report(agent, report, image_id):
    await put_drawing(agent, report, image_id)

    drawing = (await get_report(agent, report))["drawing"]
    assert (drawing["strokes"], drawing["imageId"], drawing["version"]) == (STROKES, image_id, 1)


async def test_save_drawing_removes_the_superseded_image(agent, report, image_id):
    await put_drawing(agent, report, image_id)
    next_image_id = await upload_drawing_image(agent, report)

    read_json(await put_drawing(agent, report, next_image_id, version=1))

    assert [media["id"] for media in (await get_report(agent, report))["media"]] == [next_image_id]


async def test_unchanged_drawing_keeps_its_version(agent, report, image_id):
    await put_drawing(agent, report, image_id)

    assert read_json(await put_drawing(agent, report, image_id, version=1))["version"] == 1


async def test_save_drawing_returns_409_with_server_copy_when_version_is_stale(
    agent, report, image_id
):
    await put_drawing(agent, report, image_id)

    response = await put_drawing(agent, report, await upload_drawing_image(agent, report))

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["currentRecord"]["imageId"] == image_id


async def test_image_of_a_conflicting_drawing_can_still_be_saved(agent, report, image_id):
    await put_drawing(agent, report, await upload_drawing_image(agent, report))
    await put_drawing(agent, report, image_id)

    assert read_json(await put_drawing(agent, report, image_id, version=1))["imageId"] == image_id


async def test_save_drawing_returns_422_when_image_is_a_photo(agent, report):
    response = await put_drawing(agent, report, await upload_photo(agent, report))

    assert read_field_errors(response) == {"imageId": "not_found"}


async def test_save_drawing_returns_422_above_20000_points(agent, report, image_id):
    strokes = [{**STROKES[0], "points": [[0, 0]] * 20_001}]

    response = await put_drawing(agent, report, image_id, strokes=strokes)

    assert read_field_errors(response) == {"strokes": "too_many_points"}


async def test_save_drawing_returns_409_when_report_is_closed(agent, report, image_id):
    await post_close(agent, report)

    assert read_error(await put_drawing(agent, report, image_id)) == (409, "invalid_status")

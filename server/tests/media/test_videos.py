import pytest

from tests.support.media import create_box, create_image, create_video, post_media
from tests.support.reports import create_report, read_json
from tests.support.workflow import read_error, read_field_errors

HEADER_BOXES = create_box(b"ftyp", b"isom") + create_box(b"moov")


async def upload_video(agent, content):
    media = read_json(await post_media(agent, await create_report(agent), content, kind="video"))
    return media["remoteUrl"]


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (create_video(), "video/mp4"),
        (create_video(b"qt  "), "video/quicktime"),
        (HEADER_BOXES + (1).to_bytes(4) + b"mdat" + (20).to_bytes(8) + b"data", "video/mp4"),
        (HEADER_BOXES + bytes(4) + b"mdat" + b"data", "video/mp4"),
    ],
    ids=["mp4", "mov", "64-bit size", "size to end of file"],
)
async def test_video_is_returned_unchanged_with_its_content_type(agent, content, expected_type):
    response = await agent.get(await upload_video(agent, content))

    assert (response.headers["content-type"], response.content) == (expected_type, content)


async def test_read_media_returns_the_requested_range(agent):
    url = await upload_video(agent, create_video())

    response = await agent.get(url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


async def test_read_media_returns_404_for_the_thumbnail_of_a_video(agent):
    url = await upload_video(agent, create_video())

    assert read_error(await agent.get(url, params={"variant": "thumbnail"})) == (404, "not_found")


@pytest.mark.parametrize(
    "content",
    [b"", create_image(), create_video()[:-10], create_box(b"ftyp", b"heic") + create_box(b"mdat")],
    ids=["empty", "jpeg", "truncated", "heic"],
)
async def test_upload_returns_422_when_file_is_not_a_complete_video(agent, content):
    response = await post_media(agent, await create_report(agent), content, kind="video")

    assert read_field_errors(response) == {"file": "invalid_video"}

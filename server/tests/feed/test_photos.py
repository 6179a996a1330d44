import httpx
import pytest

from kerbline.feed.jobs import copy_due_photos
from tests.support.feeds import get_feed
from tests.support.media import create_image
from tests.support.reports import get_report

PHOTO_URL = "https://feed.example/photo/1"


async def get_photo_urls(agent, report):
    return (await get_report(agent, report))["citizenPhotoUrls"]


async def test_photo_is_served_from_media_storage(fixmystreet, remote, resources, agent):
    remote.get(PHOTO_URL).respond(content=create_image(image_format="PNG"))
    report = await fixmystreet.create_report(media_url=PHOTO_URL)

    await copy_due_photos(resources)

    [url] = await get_photo_urls(agent, report)
    assert (await agent.get(url)).headers["Content-Type"] == "image/jpeg"


async def test_every_repeated_media_url_is_copied(fixmystreet, remote, resources, agent):
    remote.get(host="feed.example").respond(content=create_image())
    report = await fixmystreet.create_report(media_url=[PHOTO_URL, f"{PHOTO_URL}2"])

    for _ in range(3):
        await copy_due_photos(resources)

    assert len(await get_photo_urls(agent, report)) == 2


@pytest.mark.parametrize(
    ("url", "expected_code"),
    [
        ("https://other.example/1.jpg", "host_not_allowed"),
        ("http://feed.example/1.jpg", "host_not_allowed"),
        ("https://feed.example@other.example/1.jpg", "photo_unusable"),
        ("https://feed.example:99999/1.jpg", "photo_unusable"),
        ("https://xn--a.example/1.jpg", "photo_unusable"),
        ("/1.jpg", "photo_unusable"),
    ],
)
async def test_photo_that_is_not_allowed_is_never_requested(
    fixmystreet, remote, resources, admin, url, expected_code
):
    any_route = remote.route().respond(content=create_image())
    await fixmystreet.create_report(media_url=url)

    await copy_due_photos(resources)

    assert not any_route.called
    assert (await get_feed(admin))["lastError"]["code"] == expected_code


async def test_last_error_names_the_refused_host_of_a_photo(fixmystreet, remote, resources, admin):
    await fixmystreet.create_report(media_url="https://other.example/1.jpg")

    await copy_due_photos(resources)

    assert (await get_feed(admin))["lastError"]["refusedHost"] == "other.example"


async def test_redirect_to_another_host_is_not_followed(fixmystreet, remote, resources):
    remote.get(PHOTO_URL).respond(302, headers={"Location": "https://other.example/1.jpg"})
    other_route = remote.get(host="other.example").respond(content=create_image())
    await fixmystreet.create_report(media_url=PHOTO_URL)

    await copy_due_photos(resources)

    assert not other_route.called


async def test_failed_download_is_retried(fixmystreet, remote, resources, agent, frozen_time):
    responses = [httpx.Response(503), httpx.Response(200, content=create_image())]
    remote.get(PHOTO_URL).side_effect = responses
    report = await fixmystreet.create_report(media_url=PHOTO_URL)
    await copy_due_photos(resources)

    frozen_time.shift(2)
    await copy_due_photos(resources)

    assert len(await get_photo_urls(agent, report)) == 1


async def test_file_that_is_not_an_image_is_not_retried(
    fixmystreet, remote, resources, frozen_time
):
    route = remote.get(PHOTO_URL).respond(html="<h1>Removed</h1>")
    await fixmystreet.create_report(media_url=PHOTO_URL)
    await copy_due_photos(resources)

    frozen_time.shift(600)
    await copy_due_photos(resources)

    assert route.call_count == 1

import pytest

from tests.support.feeds import (
    BASE_URL,
    FEED_KEY,
    PUSH_KEY,
    create_row,
    get_feed,
    list_external_ids,
    poll_now,
    put_feed,
)
from tests.support.reports import read_json

OTHER_URL = "https://127.0.0.1/v2"


def read_field_error(response):
    assert response.status_code == 422
    [error] = response.json()["fieldErrors"]
    return error["field"], error["code"]


async def put_feed_without_keys(admin, protocol, base_url):
    return await admin.put("/area/feed", json={"protocol": protocol, "baseUrl": base_url})


async def post_connection_test(admin):
    return read_json(await admin.post("/area/feed/test"))


async def test_unconfigured_feed_has_an_endpoint_and_no_protocol(admin, area):
    feed = await get_feed(admin)

    assert feed["protocol"] is None
    assert feed["endpointUrl"] == f"https://kerbline.example/open311/{area.id}/v2/"


async def test_keys_are_write_only(admin):
    response = await put_feed(admin, "fixmystreet", pushApiKey=PUSH_KEY)

    assert (response.json()["hasPublicFeedKey"], response.json()["hasPushApiKey"]) == (True, True)
    assert FEED_KEY not in response.text
    assert PUSH_KEY not in response.text


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("PUT", ""), ("DELETE", ""), ("POST", "/test")]
)
async def test_agent_is_forbidden(agent, method, path):
    response = await agent.request(method, f"/area/feed{path}", json={"protocol": "georeport"})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("base_url", "expected_code"),
    [
        ("https://other.example/v2", "host_not_allowed"),
        ("http://feed.example/v2", "https_required"),
        ("feed.example/v2", "invalid_url"),
        ("https://user:secret@feed.example/v2", "invalid_url"),
        ("https://feed.example/v2?api_key=secret", "invalid_url"),
        ("https://feed.example:99999/v2", "invalid_url"),
        (None, "required"),
    ],
)
async def test_unusable_base_url_is_a_field_error(admin, base_url, expected_code):
    response = await put_feed(admin, "georeport", baseUrl=base_url)

    assert read_field_error(response) == ("baseUrl", expected_code)


async def test_refused_base_url_names_its_host(admin):
    response = await put_feed(admin, "georeport", baseUrl="https://Other.example:8443/v2")

    assert response.json()["fieldErrors"][0]["params"] == {"host": "other.example"}


async def test_omitted_key_is_kept_for_the_same_host(georeport, admin, resources):
    await put_feed_without_keys(admin, "markaspot", f"{BASE_URL}/")

    await poll_now(resources)

    assert georeport.requests[0].url.params["api_key"] == FEED_KEY


async def test_empty_key_removes_the_stored_one(georeport, admin):
    feed = read_json(await put_feed(admin, "georeport", publicFeedKey=""))

    assert feed["hasPublicFeedKey"] is False


async def test_optional_key_is_dropped_for_another_host(georeport, admin):
    feed = read_json(await put_feed_without_keys(admin, "georeport", OTHER_URL))

    assert feed["hasPublicFeedKey"] is False


async def test_required_key_must_be_entered_again_for_another_host(georeport, admin):
    response = await put_feed_without_keys(admin, "markaspot", OTHER_URL)

    assert read_field_error(response) == ("publicFeedKey", "required")


async def test_push_key_must_be_entered_again_for_another_host(admin):
    await put_feed(admin, "fixmystreet", pushApiKey=PUSH_KEY)

    response = await put_feed_without_keys(admin, "fixmystreet", OTHER_URL)

    assert read_field_error(response) == ("pushApiKey", "required")


async def test_endpoint_key_is_not_reused_for_polling(admin):
    await put_feed(admin, "fixmystreet")

    feed = read_json(await put_feed_without_keys(admin, "georeport", BASE_URL))

    assert feed["hasPublicFeedKey"] is False


async def test_deleted_feed_closes_the_endpoint(fixmystreet, admin):
    await admin.delete("/area/feed")

    assert (await fixmystreet.post_request()).status_code == 404


async def test_reconnected_feed_creates_no_duplicate(georeport, admin, resources):
    georeport.rows = [create_row("1"), create_row("2", lat=None)]
    await poll_now(resources)
    read_json(await admin.delete("/area/feed"))
    await put_feed(admin, "georeport")

    await poll_now(resources)

    assert await list_external_ids(admin) == ["1"]


async def test_connection_test_without_a_feed_returns_404(admin):
    assert (await admin.post("/area/feed/test")).status_code == 404


async def test_connection_test_of_a_polled_feed_ingests_nothing(georeport, admin):
    georeport.rows = [create_row("1")]

    result = await post_connection_test(admin)

    assert (result["outcome"], await list_external_ids(admin)) == ("connected", [])


async def test_connection_test_names_the_failure(georeport, requests_route, admin):
    requests_route.mock(side_effect=None).respond(html="<h1>Welcome</h1>")

    result = await post_connection_test(admin)

    assert (result["outcome"], result["error"]["code"]) == ("failed", "invalid_response")


@pytest.mark.parametrize(
    ("refused_field", "expected"), [("service_request_id", "connected"), ("api_key", "failed")]
)
async def test_connection_test_checks_the_push_key(admin, remote, refused_field, expected):
    await put_feed(admin, "fixmystreet", pushApiKey=PUSH_KEY)
    error = {"code": 400, "description": f"Bad request: {refused_field}"}
    remote.post(f"{BASE_URL}/servicerequestupdates.json").respond(400, json={"errors": error})

    assert (await post_connection_test(admin))["outcome"] == expected


async def test_connection_test_without_push_awaits_the_first_call(fixmystreet, admin):
    outcome_before_call = (await post_connection_test(admin))["outcome"]

    await fixmystreet.get_updates()

    outcome = (await post_connection_test(admin))["outcome"]
    assert (outcome_before_call, outcome) == ("awaiting_contact", "connected")

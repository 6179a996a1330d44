"""Time and memory that the server needs to refuse a request past a limit."""

import http.client
import sys
import time

import pytest

from dev.production.ports import LOOPBACK_HOST
from dev.stress.clients import TIMEOUT_SECONDS, open_team
from dev.stress.oversized_requests import REQUESTS_BY_NAME
from kerbline.core.body_limits import MEGABYTE
from tests.support.feeds import FEED_KEY, put_feed
from tests.support.reports import create_report, read_json

MAX_SECONDS = 1
# Below the size of the largest upload, so a body that is buffered in memory fails.
MAX_GROWTH_MEGABYTES = 120

pytestmark = [
    pytest.mark.skipif(sys.platform != "linux", reason="peak memory is read from /proc"),
    pytest.mark.parametrize("is_chunked", [False, True], ids=["declared_length", "chunked"]),
]


@pytest.fixture(scope="module")
async def team(server):
    async with open_team(server) as team:
        yield team


def split_body(body):
    view = memoryview(body)
    return (view[start : start + MEGABYTE] for start in range(0, len(body), MEGABYTE))


def send_request(server, request, is_chunked):
    """Return the status and the text, after checking the time and the growth of the peak RSS."""
    body = request.read()
    headers = request.headers.copy()
    if is_chunked:
        del headers["Content-Length"]
    connection = http.client.HTTPConnection(LOOPBACK_HOST, server.port, timeout=TIMEOUT_SECONDS)
    server.reset_peak_memory()
    initial_megabytes = server.read_peak_memory_megabytes()
    start_time = time.perf_counter()

    connection.request(request.method, request.url.path, split_body(body), dict(headers))
    response = connection.getresponse()
    text = response.read().decode()

    seconds = time.perf_counter() - start_time
    connection.close()
    peak_megabytes = server.read_peak_memory_megabytes()
    print(f"{seconds:.2f} s, RSS {initial_megabytes} to {peak_megabytes} MB", end=" ")
    assert seconds < MAX_SECONDS
    assert peak_megabytes - initial_megabytes < MAX_GROWTH_MEGABYTES
    return response.status, text


@pytest.mark.parametrize("name", REQUESTS_BY_NAME)
async def test_request_is_refused_within_the_bounds(server, team, name, is_chunked):
    case = REQUESTS_BY_NAME[name]
    report_id = (await create_report(team.agent))["id"]
    method, path = case.route.format(report_id=report_id).split()
    request = getattr(team, case.role).build_request(method, path, **case.create_options(report_id))

    status, text = send_request(server, request, is_chunked)

    assert status == case.expected_status
    assert case.expected_text in text


async def test_open311_form_is_refused_within_the_bounds(server, team, is_chunked):
    read_json(await put_feed(team.admin, "fixmystreet", baseUrl=None))
    form = {"api_key": FEED_KEY, "media_url": ["x" * 100_000] * 50}
    request = team.agent.build_request(
        "POST", f"/open311/{team.area.id}/v2/requests.xml", data=form
    )

    status, text = send_request(server, request, is_chunked)

    assert (status, "4 MB" in text) == (400, True)

from datetime import UTC, datetime, timedelta

import pytest
import respx
import time_machine

from kerbline.feed import client
from kerbline.feed.models import FeedProtocol
from tests.support.feeds import BASE_URL, FakeFixMyStreet, FakeGeoReportServer, put_feed
from tests.support.reports import read_json


@pytest.fixture(autouse=True)
def remote():
    """Answers the server's outgoing requests; one without a route fails and is never sent."""
    with respx.mock(assert_all_called=False) as router:
        yield router


@pytest.fixture(autouse=True)
def remove_request_spacing(monkeypatch):
    monkeypatch.setattr(client, "REQUEST_SPACING", dict.fromkeys(FeedProtocol, timedelta(0)))


@pytest.fixture
async def fixmystreet(admin, anonymous, area):
    read_json(await put_feed(admin, "fixmystreet", baseUrl=None))
    return FakeFixMyStreet(anonymous, area)


@pytest.fixture
def requests_route(remote):
    return remote.get(f"{BASE_URL}/requests.json")


@pytest.fixture
async def georeport(admin, requests_route):
    read_json(await put_feed(admin, "georeport"))
    server = FakeGeoReportServer()
    requests_route.side_effect = server.respond
    return server


@pytest.fixture
def frozen_time():
    with time_machine.travel(datetime.now(UTC), tick=False) as traveller:
        yield traveller

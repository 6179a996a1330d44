import pytest

from kerbline.areas.schemas import list_timezones
from tests.support.reports import read_json


@pytest.fixture
async def timezones(create_client):
    admin_without_area = await create_client("admin", None)
    return read_json(await admin_without_area.get("/area/timezones"))


async def test_timezone_has_its_country(timezones):
    assert {"name": "Europe/Paris", "country": "France", "region": None} in timezones


async def test_timezone_of_a_country_with_several_has_its_region(timezones):
    [timezone] = [item for item in timezones if item["name"] == "America/Los_Angeles"]

    assert timezone["region"] == "Pacific"


async def test_every_listed_timezone_is_accepted_for_an_area(timezones):
    assert {timezone["name"] for timezone in timezones} <= list_timezones()

from functools import cache
from importlib.resources import files

from kerbline.areas.schemas import TimezoneResponse

# The database says "Britain (UK)", which a search for "United Kingdom" would not match.
COUNTRY_NAME_OVERRIDES = {"GB": "United Kingdom (UK)"}


def read_table(file_name: str) -> list[list[str]]:
    """Return the rows of one of the time zone database's tab-separated tables."""
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]


@cache
def list_country_timezones() -> list[TimezoneResponse]:
    """Return each country's zones, without legacy aliases such as US/Pacific."""
    country_names = {row[0]: row[1] for row in read_table("iso3166.tab")} | COUNTRY_NAME_OVERRIDES
    timezones = [
        TimezoneResponse(name=name, country=country_names[code], region=next(iter(comments), None))
        for code, _coordinates, name, *comments in read_table("zone.tab")
    ]
    return sorted(timezones, key=lambda timezone: timezone.country)

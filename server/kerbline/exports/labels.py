"""The words that exported documents use for stored codes and values."""

from collections.abc import Iterable
from datetime import date, datetime
from zoneinfo import ZoneInfo

# Any other code reads correctly with its underscores replaced.
IRREGULAR_LABELS = {
    "closed_invalid": "Closed",
    "public": "Citizen report",
    "field": "Field report",
    "in_parking_spot": "In a parking spot",
    "vin": "VIN",
    "lat": "Latitude",
    "lng": "Longitude",
    "reinspection": "Recheck",
}


def get_label(code: str | None) -> str:
    if code is None:
        return ""
    return IRREGULAR_LABELS.get(code) or code.replace("_", " ").capitalize()


def join_labels(codes: Iterable[str]) -> str:
    return ", ".join(get_label(code) for code in codes)


def format_instant(instant: datetime, timezone: ZoneInfo) -> str:
    local = instant.astimezone(timezone)
    return f"{format_date(local)}, {local:%H:%M}"


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def format_position(lat: float, lng: float) -> str:
    return f"{lat:.6f}, {lng:.6f}"

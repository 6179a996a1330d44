"""Converts an Open311 row to a `PublicReport`. Only the fields named here are ever read."""

import hashlib
import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, tzinfo
from typing import Any

from pydantic import ValidationError

from kerbline.core.schemas import MAX_SHORT_TEXT_LENGTH, MAX_TEXT_LENGTH, convert_to_utc
from kerbline.feed.ingest import PublicReport
from kerbline.feed.models import SkipReason
from kerbline.reports.schemas import ReportPosition

MAX_PHOTO_COUNT = 10
MAX_URL_LENGTH = 2000
# Control characters other than tab and line feed, and surrogates, which JSON can encode alone.
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")
# A comma also occurs inside URLs, so only one that precedes a scheme separates two.
URL_SEPARATOR_PATTERN = re.compile(r",\s*(?=https?://)")


@dataclass(frozen=True)
class UnusableRow:
    row_key: str
    reason: SkipReason


def clean_text(value: object, max_length: int = MAX_TEXT_LENGTH) -> str | None:
    """Return a string or an integer as storable text, and anything else as None."""
    if not isinstance(value, str | int) or isinstance(value, bool):
        return None
    text = UNPRINTABLE_PATTERN.sub("", str(value)).strip()
    return (text if len(text) <= max_length else f"{text[: max_length - 1]}…") or None


def compute_digest(*values: object) -> str:
    return hashlib.sha256(ascii(values).encode()).hexdigest()[:32]


def get_external_id(row: object) -> str | None:
    if not isinstance(row, Mapping):
        return None
    return clean_text(row.get("service_request_id"), MAX_SHORT_TEXT_LENGTH)


def get_row_key(row: object) -> str:
    if not isinstance(row, Mapping):
        return compute_digest(row)
    return get_external_id(row) or compute_digest(
        *(row.get(field) for field in ("token", "requested_datetime", "lat", "long"))
    )


def parse_requested_at(row: object, timezone: tzinfo) -> datetime | None:
    """A time without an offset is in `timezone`."""
    if not isinstance(row, Mapping):
        return None
    try:
        value = datetime.fromisoformat(str(row.get("requested_datetime")))
        return convert_to_utc(value if value.tzinfo else value.replace(tzinfo=timezone))
    except ValueError:
        return None


def parse_photo_urls(media_url: object) -> list[str]:
    urls = []
    for item in media_url if isinstance(media_url, list) else [media_url]:
        text = clean_text(item.get("url") if isinstance(item, dict) else item) or ""
        urls += [url.strip(" ,") for url in URL_SEPARATOR_PATTERN.split(text)]
    usable_urls = [url for url in urls if 0 < len(url) <= MAX_URL_LENGTH]
    return list(dict.fromkeys(usable_urls))[:MAX_PHOTO_COUNT]


def is_relevant(row: object, service_codes: list[str]) -> bool:
    """Some servers ignore the `service_code` filter, and none is asked to filter by status."""
    if not isinstance(row, Mapping):
        return True
    if str(row.get("status")).strip().lower() == "closed":
        return False
    service_code = clean_text(row.get("service_code"))
    return not service_codes or service_code is None or service_code in service_codes


def parse_row(row: Any, timezone: tzinfo) -> PublicReport | UnusableRow:
    row_key = get_row_key(row)
    if not isinstance(row, Mapping):
        return UnusableRow(row_key, SkipReason.MALFORMED)
    if get_external_id(row) is None:
        return UnusableRow(row_key, SkipReason.MISSING_ID)
    if row.get("lat") in (None, "") or row.get("long") in (None, ""):
        return UnusableRow(row_key, SkipReason.MISSING_POSITION)
    try:
        position = ReportPosition(lat=row["lat"], lng=row["long"])
    except ValidationError:
        return UnusableRow(row_key, SkipReason.MALFORMED)
    if position.lat == position.lng == 0:
        return UnusableRow(row_key, SkipReason.MISSING_POSITION)
    return PublicReport(
        external_id=row_key,
        lat=position.lat,
        lng=position.lng,
        description=clean_text(row.get("description")),
        address=clean_text(row.get("address") or row.get("address_string"), MAX_SHORT_TEXT_LENGTH),
        requested_at=parse_requested_at(row, timezone),
        photo_urls=parse_photo_urls(row.get("media_url")),
    )

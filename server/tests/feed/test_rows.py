from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from kerbline.feed.models import SkipReason
from kerbline.feed.rows import is_relevant, parse_photo_urls, parse_row
from tests.support.feeds import create_row


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"service_request_id": None, "token": "abc"}, SkipReason.MISSING_ID),
        ({"lat": None}, SkipReason.MISSING_POSITION),
        ({"long": ""}, SkipReason.MISSING_POSITION),
        ({"lat": "0", "long": 0}, SkipReason.MISSING_POSITION),
        ({"lat": "north"}, SkipReason.MALFORMED),
        ({"lat": [52.5]}, SkipReason.MALFORMED),
        ({"lat": 5_800_000}, SkipReason.MALFORMED),
    ],
)
def test_unusable_row_has_a_reason(fields, expected_reason):
    assert parse_row(create_row("1", **fields), UTC).reason == expected_reason


def test_integer_id_and_string_coordinates_are_converted():
    report = parse_row(create_row(129015, lat="52.5", long="-1.5"), UTC)

    assert (report.external_id, report.lat, report.lng) == ("129015", 52.5, -1.5)


def test_position_on_the_prime_meridian_is_usable():
    assert parse_row(create_row("1", long=0), UTC).lng == 0


@pytest.mark.parametrize("field", ["address", "address_string"])
def test_address_is_read_from_either_field(field):
    assert parse_row(create_row("1", **{field: " 4 Mill Lane "}), UTC).address == "4 Mill Lane"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2026-07-01T12:00:00.649+02:00", datetime(2026, 7, 1, 10, 0, 0, 649_000, UTC)),
        ("2026-07-01 12:00:00", datetime(2026, 7, 1, 11, tzinfo=UTC)),
        ("0001-01-01T00:00:00Z", None),
        ("yesterday", None),
    ],
)
def test_request_time_is_converted_to_utc(text, expected):
    row = create_row("1", requested_datetime=text)

    assert parse_row(row, ZoneInfo("Europe/London")).requested_at == expected


def test_lone_surrogate_is_removed_from_the_description():
    assert parse_row(create_row("1", description="Van \ud83d"), UTC).description == "Van"


@pytest.mark.parametrize(
    ("media_url", "expected_urls"),
    [
        (None, []),
        ("", []),
        ("https://a.example/1 ", ["https://a.example/1"]),
        (
            "https://a.example/1, https://a.example/2",
            ["https://a.example/1", "https://a.example/2"],
        ),
        ("https://a.example/w_800,h_600/1.jpg", ["https://a.example/w_800,h_600/1.jpg"]),
        ([{"url": "https://a.example/1"}, {}], ["https://a.example/1"]),
    ],
)
def test_media_url_forms_are_parsed(media_url, expected_urls):
    assert parse_photo_urls(media_url) == expected_urls


@pytest.mark.parametrize(
    ("status", "expected"),
    [("open", True), ("received", True), (None, True), ("closed", False), ("Closed", False)],
)
def test_only_a_closed_row_is_irrelevant_by_status(status, expected):
    assert is_relevant(create_row("1", status=status), []) is expected


@pytest.mark.parametrize(("service_code", "expected"), [(120, True), ("120", True), (64, False)])
def test_row_of_another_service_is_irrelevant(service_code, expected):
    assert is_relevant(create_row("1", service_code=service_code), ["120"]) is expected

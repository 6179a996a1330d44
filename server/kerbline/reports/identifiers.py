"""Plate and VIN rules. src/domain/identifiers.js repeats them for offline use."""

import re
import unicodedata

from pydantic_core import PydanticCustomError

PLATE_PATTERN = re.compile(r"(?:[^\W_]|-){4,12}")
VIN_PATTERN = re.compile(r"[A-Z0-9]{5,17}")
PLACEHOLDER_KEY_PATTERN = re.compile(
    r"X*|0+|NA|NIL|NONE|NULL|UNK|UNKNOWN|NOTKNOWN|MISSING|UNREADABLE|ILLEGIBLE|NOTVISIBLE"
    r"|NOPLATES?|NOTAGS?|NOREG"
)


def normalize_plate(text: str | None) -> str | None:
    """Return the stored form of `text`, or None when it is blank."""
    plate = "-".join(unicodedata.normalize("NFC", (text or "").upper()).split())
    if not plate:
        return None
    if not PLATE_PATTERN.fullmatch(plate) or not plate.strip("-"):
        raise PydanticCustomError("invalid_plate", "expected 4 to 12 letters, digits or dashes")
    return plate


def normalize_vin(text: str | None) -> str | None:
    """Return the stored form of `text`. Chassis numbers from before 1981 are shorter than 17."""
    vin = re.sub(r"[\s-]", "", text or "").upper()
    if not vin:
        return None
    if not VIN_PATTERN.fullmatch(vin):
        raise PydanticCustomError("invalid_vin", "expected 5 to 17 letters or digits")
    return vin


def compute_plate_key(plate: str | None) -> str | None:
    """Return the form in which plates are compared, or None when `plate` identifies no vehicle."""
    key = re.sub(r"[\W_]", "", unicodedata.normalize("NFC", (plate or "").upper()))
    return None if PLACEHOLDER_KEY_PATTERN.fullmatch(key) else key

"""The words that exported documents use for stored codes."""

# Any other code reads correctly with its underscores replaced.
IRREGULAR_LABELS = {
    "closed_invalid": "Closed",
    "public": "Citizen report",
    "field": "Field report",
    "in_parking_spot": "In a parking spot",
    "operator": "Removal operator",
    "admin": "Administrator",
    "agent": "Field agent",
    "vin": "VIN",
    "lat": "Latitude",
    "lng": "Longitude",
    "reinspection": "Recheck",
}


def get_label(code: str | None) -> str:
    if code is None:
        return ""
    return IRREGULAR_LABELS.get(code) or code.replace("_", " ").capitalize()


def join_labels(codes: list[str]) -> str:
    return ", ".join(get_label(code) for code in codes)

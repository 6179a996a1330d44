"""One request past each stated limit, and bodies within 4 MB that hold millions of errors."""

import json
import math
from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

from PIL import Image

from kerbline.core.body_limits import MEGABYTE
from tests.support.media import encode_image
from tests.support.reports import OFFENCE_FIELDS
from tests.support.workflow import OPERATION_FIELDS


@dataclass(frozen=True)
class OversizedRequest:
    role: str
    route: str
    # Receives the report's id and returns the options of `httpx.Request`.
    create_options: Callable[[str], dict]
    expected_status: int
    expected_text: str


def upload_file(create_content, **fields):
    return lambda report_id: {
        "data": {"reportId": report_id, **fields},
        "files": {"file": ("upload", create_content())},
    }


def upload_zeros(megabyte_count, **fields):
    return upload_file(lambda: bytes(megabyte_count * MEGABYTE), **fields)


def upload_polygon(create_positions):
    def create_content():
        document = {"type": "Polygon", "coordinates": [create_positions()]}
        return json.dumps(document, separators=(",", ":")).encode()

    return upload_file(create_content)


def send_json(create_fields):
    return lambda report_id: {"json": {"version": 0, **create_fields()}}


def send_drawing(create_strokes):
    return send_json(lambda: {"imageId": str(uuid4()), "strokes": create_strokes()})


def create_stroke(points):
    return {"color": "#FF0000", "width": 8, "points": points}


def create_circle(vertex_count):
    angles = (math.tau * index / vertex_count for index in range(vertex_count))
    return [[round(math.cos(angle), 7), round(math.sin(angle), 7)] for angle in angles]


def create_large_png():
    return encode_image(Image.new("1", (11_000, 11_000)), "PNG")


SHEET = ("agent", "PUT /reports/{report_id}/sheet")
OFFENCE = ("agent", "POST /reports/{report_id}/offences")
DRAWING = ("agent", "PUT /reports/{report_id}/drawing")
MEDIA = ("agent", "POST /media")
BOUNDARY_FILE = ("admin", "POST /area/boundary-import")
BOUNDARY = ("admin", "POST /area/boundary-preview")
ADDRESS_FILE = ("admin", "PUT /area/addresses")

REQUESTS_BY_NAME = {
    "json_5_mb": OversizedRequest(
        *SHEET, send_json(lambda: {"notes": "x" * 5 * MEGABYTE}), 413, "4 MB"
    ),
    "text_4001_characters": OversizedRequest(
        *SHEET, send_json(lambda: {"notes": "x" * 4001}), 422, "4000"
    ),
    "photo_26_mb": OversizedRequest(*MEDIA, upload_zeros(26, kind="photo"), 413, "25 MB"),
    "photo_149_mb": OversizedRequest(*MEDIA, upload_zeros(149, kind="photo"), 413, "25 MB"),
    "photo_121_megapixels": OversizedRequest(
        *MEDIA, upload_file(create_large_png, kind="photo"), 422, "120 megapixels"
    ),
    "video_160_mb": OversizedRequest(*MEDIA, upload_zeros(160, kind="video"), 413, "150 MB"),
    "drawing_20001_points": OversizedRequest(
        *DRAWING, send_drawing(lambda: [create_stroke([[0, 0]] * 20_001)]), 422, "20000"
    ),
    "drawing_690000_points": OversizedRequest(
        *DRAWING, send_drawing(lambda: [create_stroke([[0, 0]] * 690_000)]), 422, "20000"
    ),
    "drawing_85000_strokes": OversizedRequest(
        *DRAWING, send_drawing(lambda: [create_stroke([[0, 0]])] * 85_000), 422, "20000"
    ),
    "boundary_file_21_mb": OversizedRequest(*BOUNDARY_FILE, upload_zeros(21), 413, "20 MB"),
    "boundary_file_100002_vertices": OversizedRequest(
        *BOUNDARY_FILE, upload_polygon(lambda: create_circle(100_002)), 422, "too_many_vertices"
    ),
    "boundary_file_800000_vertices": OversizedRequest(
        *BOUNDARY_FILE, upload_polygon(lambda: create_circle(800_000)), 422, "too_many_vertices"
    ),
    "boundary_file_3000000_vertices": OversizedRequest(
        *BOUNDARY_FILE, upload_polygon(lambda: [[0, 0]] * 3_000_000), 422, "too_many_vertices"
    ),
    "boundary_160000_vertices": OversizedRequest(
        *BOUNDARY, send_json(lambda: {"polygon": create_circle(160_000)}), 422, "100000"
    ),
    "address_file_110_mb": OversizedRequest(*ADDRESS_FILE, upload_zeros(110), 413, "100 MB"),
    "invalid_boundary_values": OversizedRequest(
        *BOUNDARY_FILE, upload_polygon(lambda: [[""] * 2_000_000]), 422, "invalid_coordinates"
    ),
    "invalid_points": OversizedRequest(
        *DRAWING, send_drawing(lambda: [create_stroke([2] * 2_000_000)]), 422, "strokes"
    ),
    "invalid_strokes": OversizedRequest(
        *DRAWING, send_drawing(lambda: [2] * 2_000_000), 422, "strokes"
    ),
    "invalid_recovery_flags": OversizedRequest(
        *SHEET, send_json(lambda: {"recoveryFlags": [2] * 2_000_000}), 422, "recoveryFlags"
    ),
    "invalid_conditions": OversizedRequest(
        *OFFENCE,
        send_json(lambda: {**OFFENCE_FIELDS, "conditions": [2] * 2_000_000}),
        422,
        "conditions",
    ),
    "invalid_report_ids": OversizedRequest(
        "operator",
        "POST /operations",
        send_json(lambda: {**OPERATION_FIELDS, "reportIds": [2] * 2_000_000}),
        422,
        "reportIds",
    ),
    "invalid_service_codes": OversizedRequest(
        "admin",
        "PUT /area/feed",
        send_json(lambda: {"protocol": "georeport", "serviceCodes": [2] * 2_000_000}),
        422,
        "serviceCodes",
    ),
}

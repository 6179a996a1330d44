from io import BytesIO
from random import Random
from typing import Literal

from dev.seed.photos.backgrounds import draw_background
from dev.seed.photos.canvas import Canvas
from dev.seed.photos.end_view import draw_end_view
from dev.seed.photos.side_view import draw_side_view
from dev.seed.vehicles import Vehicle

Viewpoint = Literal["side", "other_side", "front", "rear", "notice"]


def get_viewpoints(vehicle: Vehicle) -> list[Viewpoint]:
    if vehicle.body in ("motorbike", "trailer"):
        return ["side", "other_side"]
    return ["side", "front", "rear"]


def render_photo(vehicle: Vehicle, viewpoint: Viewpoint) -> bytes:
    """Return an illustrated JPEG. Every viewpoint of one vehicle shows the same street."""
    random = Random(repr(vehicle))
    canvas = Canvas("white")
    canvas.is_mirrored = (random.random() < 0.35) != (viewpoint in ("other_side", "rear"))
    draw_background(canvas, random)
    if viewpoint in ("front", "rear"):
        draw_end_view(canvas, random, vehicle, is_front=viewpoint == "front")
    else:
        draw_side_view(canvas, random, vehicle, has_notice=viewpoint == "notice")
    output = BytesIO()
    canvas.to_image().save(output, "JPEG", quality=88)
    return output.getvalue()

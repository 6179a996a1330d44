"""Parts and damage that several viewpoints share."""

import math
from collections.abc import Sequence
from random import Random

from dev.seed.photos.canvas import Box, Canvas, Point, darken_colour, interpolate_point
from dev.seed.vehicles import Vehicle

GROUND = 254
TRIM_COLOUR = "#272B33"
TYRE_COLOUR = "#1B1D22"
METAL_COLOUR = "#C3C8CF"
RUST_COLOUR = "#9A5B34"
HEADLIGHT_COLOUR = "#FFF2C4"
TAIL_LIGHT_COLOUR = "#E2483A"
PAINTS = {
    "Black": "#343841",
    "White": "#F1F2F0",
    "Silver": "#B6BCC5",
    "Grey": "#8A9099",
    "Blue": "#2F5FA8",
    "Red": "#C5362D",
    "Green": "#2F7D57",
    "Yellow": "#EBB92F",
}


def get_paint(vehicle: Vehicle) -> str:
    return "#5B524E" if vehicle.condition == "burnt" else PAINTS[vehicle.colour]


def draw_shadow(canvas: Canvas, left: float, right: float) -> None:
    canvas.fill_ellipse((left - 12, GROUND - 11, right + 12, GROUND + 9), "#0000001E")
    canvas.fill_ellipse((left, GROUND - 8, right, GROUND + 5), "#00000040")


def draw_wheel(canvas: Canvas, x: float, radius: float, is_flat: bool = False) -> None:
    center = (x, GROUND - radius + (2 if is_flat else 0))
    canvas.fill_circle(center, radius, TYRE_COLOUR)
    if is_flat:
        canvas.fill_box((x - radius - 3, GROUND - 11, x + radius + 3, GROUND + 2), TYRE_COLOUR, 9)
    canvas.fill_circle(center, radius * 0.64, METAL_COLOUR)
    canvas.fill_circle(center, radius * 0.54, "#565C66")
    for index in range(5):
        angle = index * math.tau / 5 + x
        tip = (x + math.cos(angle) * radius * 0.58, center[1] + math.sin(angle) * radius * 0.58)
        canvas.draw_line([center, tip], METAL_COLOUR, radius * 0.17)
    canvas.fill_circle(center, radius * 0.17, "#E6E9ED")


def draw_bare_hub(canvas: Canvas, x: float) -> None:
    for left, top in [(-17, 7), (1, 7), (-8, 15)]:
        canvas.fill_box((x + left, GROUND - top, x + left + 17, GROUND - top + 7), "#BC6B4B", 1)
    canvas.fill_circle((x, GROUND - 26), 11, RUST_COLOUR)
    canvas.fill_circle((x, GROUND - 26), 4, TRIM_COLOUR)


def draw_glass(canvas: Canvas, vehicle: Vehicle, corners: Sequence[Point]) -> None:
    """`corners` run clockwise from the top left."""
    if vehicle.condition == "burnt":
        canvas.fill_polygon(corners, "#17161A", 5)
        return
    canvas.fill_polygon(corners, "#3B5163", 5)
    top_left, top_right, bottom_right, bottom_left = corners
    for start, end in [(0.45, 0.65), (0.72, 0.78)]:
        reflection = [
            interpolate_point(top_left, top_right, start),
            interpolate_point(top_left, top_right, end),
            interpolate_point(bottom_left, bottom_right, end - 0.28),
            interpolate_point(bottom_left, bottom_right, start - 0.28),
        ]
        canvas.fill_polygon(reflection, "#FFFFFF24")


def draw_cracks(canvas: Canvas, random: Random, center: Point, radius: float) -> None:
    tips = []
    for index in range(9):
        angle = (index + random.uniform(-0.3, 0.3)) * math.tau / 9
        length = radius * random.uniform(0.65, 1)
        tip = (center[0] + math.cos(angle) * length * 1.3, center[1] + math.sin(angle) * length)
        canvas.draw_line([center, tip], "#E4EEF4", 0.7)
        tips.append(tip)
    ring = [interpolate_point(center, tip, 0.5) for tip in tips]
    canvas.draw_line([*ring, ring[0]], "#E4EEF4", 0.5)


def draw_stains(canvas: Canvas, random: Random, box: Box, colour: str, count: int) -> None:
    left, top, right, bottom = box
    for _ in range(count):
        x, y = random.uniform(left + 12, right - 12), random.uniform(top + 7, bottom - 7)
        outline = [
            (
                x + math.cos(index * math.tau / 7) * random.uniform(6, 16),
                y + math.sin(index * math.tau / 7) * random.uniform(3, 8),
            )
            for index in range(7)
        ]
        canvas.fill_polygon(outline, colour, 5)


def draw_body_damage(canvas: Canvas, random: Random, vehicle: Vehicle, box: Box) -> None:
    left, top, right, bottom = box
    if vehicle.condition == "burnt":
        draw_stains(canvas, random, box, "#1C191A90", 14)
        draw_stains(canvas, random, box, f"{RUST_COLOUR}B0", 9)
        draw_stains(canvas, random, box, "#CFC8BE70", 5)
    elif vehicle.condition != "intact":
        draw_stains(canvas, random, box, darken_colour(get_paint(vehicle), 0.22), 2)
        x, y = random.uniform(left + 4, max(left + 4, right - 44)), (top + bottom) / 2
        for offset in (0, 3, 6):
            scratch = [(x + offset, y + offset - 4), (x + 18, y + offset - 6), (x + 34, y + offset)]
            canvas.draw_line(scratch, "#FFFFFFA0", 0.7)
    if vehicle.condition == "wreck":
        draw_stains(canvas, random, (left, bottom - 18, right, bottom), f"{RUST_COLOUR}E0", 7)


def draw_notice(canvas: Canvas, center: Point) -> None:
    x, y = center
    canvas.fill_box((x - 19, y - 12, x + 19, y + 12), "#FFD93B", 1.5)
    canvas.draw_text((x, y - 5), "NOTICE", TYRE_COLOUR, 8.5)
    for offset in (2, 5, 8):
        canvas.draw_line([(x - 14, y + offset), (x + 14 - offset, y + offset)], "#6B5A12", 0.9)

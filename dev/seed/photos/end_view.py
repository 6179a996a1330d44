from random import Random

from dev.seed.photos import parts
from dev.seed.photos.canvas import Canvas, darken_colour, lighten_colour
from dev.seed.photos.parts import GROUND, TRIM_COLOUR
from dev.seed.vehicles import Vehicle


def draw_plate(canvas: Canvas, vehicle: Vehicle, colour: str) -> None:
    if vehicle.plate and vehicle.condition != "burnt":
        canvas.fill_box((165, 209, 235, 226), colour, 2)
        canvas.draw_text((200, 217.5), vehicle.plate.replace("-", " "), parts.TYRE_COLOUR, 12)


def draw_lamps(canvas: Canvas, vehicle: Vehicle, is_front: bool) -> None:
    colour = parts.HEADLIGHT_COLOUR if is_front else parts.TAIL_LIGHT_COLOUR
    for side in (-1, 1):
        is_broken = vehicle.condition == "burnt" or (vehicle.condition == "wreck" and side > 0)
        corners = [(88, 173), (52, 179), (54, 193), (89, 191)]
        lamp = [(200.0 + side * x, float(y)) for x, y in corners]
        canvas.fill_polygon(lamp, "#17161A" if is_broken else colour, 6)
        if not is_broken:
            canvas.fill_circle((200 + side * 74, 184), 5.5, lighten_colour(colour, 0.6))


def draw_end_view(canvas: Canvas, random: Random, vehicle: Vehicle, is_front: bool) -> None:
    paint = parts.get_paint(vehicle)
    roof, inset = (70, 12) if vehicle.body == "van" else (104, 30)
    parts.draw_shadow(canvas, 100, 300)
    for x in (111, 261):
        canvas.fill_box((x, 215, x + 28, GROUND + 1), parts.TYRE_COLOUR, 7)
    for x in (94, 284):
        canvas.fill_box((x, 144, x + 22, 158), darken_colour(paint, 0.25), 6)
    cabin = [(112 + inset, roof), (288 - inset, roof), (290, 172), (110, 172)]
    canvas.fill_polygon(cabin, paint, 16)
    canvas.fill_polygon(
        [(114, 155), (286, 155), (297, 184), (295, 238), (105, 238), (103, 184)], paint, 14
    )
    canvas.fill_polygon(
        [(128, 160), (272, 160), (280, 168), (120, 168)], lighten_colour(paint, 0.18), 4
    )
    canvas.fill_box((103, 201, 297, 236), darken_colour(paint, 0.14), 8)
    canvas.fill_box((105, 230, 295, 240), TRIM_COLOUR, 6)
    parts.draw_body_damage(canvas, random, vehicle, (110, 164, 290, 228))
    glass = [(119 + inset, roof + 9), (281 - inset, roof + 9), (274, 153), (126, 153)]
    parts.draw_glass(canvas, vehicle, glass)
    if is_front:
        canvas.fill_polygon([(156, 180), (244, 180), (236, 199), (164, 199)], TRIM_COLOUR, 6)
        for y in (186, 192):
            canvas.draw_line([(165, y), (235, y)], "#69707B", 1.2)
        for x in (150, 204):
            canvas.draw_line([(x, 153), (x + 40, 146)], parts.TYRE_COLOUR, 1.5)
    else:
        seam = [(150, 172), (154, 199), (246, 199), (250, 172)]
        canvas.draw_line(seam, darken_colour(paint, 0.4), 0.8)
    canvas.fill_circle((200, 188), 5, parts.METAL_COLOUR)
    draw_lamps(canvas, vehicle, is_front)
    draw_plate(canvas, vehicle, "#FAFAF6" if is_front else "#F7D23E")
    if is_front and vehicle.condition in ("damaged", "wreck"):
        parts.draw_cracks(canvas, random, (228, 132), 18)

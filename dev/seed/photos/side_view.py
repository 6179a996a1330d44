from dataclasses import dataclass
from random import Random

from dev.seed.photos import parts
from dev.seed.photos.canvas import Canvas, Point, darken_colour, lighten_colour
from dev.seed.photos.parts import GROUND, METAL_COLOUR, TRIM_COLOUR
from dev.seed.vehicles import Vehicle

SILL = 236
WHEEL_RADIUS = 23


@dataclass(frozen=True)
class Profile:
    """A vehicle that faces right. `outline` runs from the rear bumper over the roof."""

    outline: list[Point]
    windows: list[list[Point]]
    door_edges: list[float]
    waist: float


PROFILES = {
    "hatchback": Profile(
        outline=[(64, 212), (68, 180), (98, 139), (170, 134), (218, 138), (268, 177), (330, 190)],
        windows=[
            [(108, 147), (162, 142), (162, 178), (88, 176)],
            [(169, 142), (214, 145), (256, 180), (169, 178)],
        ],
        door_edges=[165, 250],
        waist=180,
    ),
    "saloon": Profile(
        outline=[(62, 212), (64, 182), (102, 177), (136, 143), (218, 141), (262, 178), (332, 189)],
        windows=[
            [(141, 150), (178, 149), (178, 180), (111, 180)],
            [(185, 149), (215, 149), (252, 181), (185, 180)],
        ],
        door_edges=[181, 252],
        waist=182,
    ),
    "estate": Profile(
        outline=[(62, 212), (64, 174), (78, 132), (160, 129), (226, 132), (264, 171), (333, 182)],
        windows=[
            [(86, 140), (120, 138), (120, 171), (75, 171)],
            [(127, 138), (176, 138), (176, 172), (127, 171)],
            [(183, 138), (221, 140), (253, 174), (183, 172)],
        ],
        door_edges=[179, 252],
        waist=175,
    ),
    "van": Profile(
        outline=[(62, 212), (62, 150), (64, 102), (160, 100), (254, 103), (296, 166), (333, 182)],
        windows=[[(212, 117), (250, 117), (283, 168), (212, 164)]],
        door_edges=[136, 204],
        waist=172,
    ),
}


def draw_body(canvas: Canvas, profile: Profile, paint: str) -> None:
    waist, rear = profile.waist, profile.outline[0][0]
    canvas.fill_polygon([*profile.outline, (338, 214), (335, SILL), (rear + 2, SILL)], paint, 13)
    shoulder = [(72, waist + 7), (264, waist + 7), (306, waist + 14), (72, waist + 11)]
    canvas.fill_polygon(shoulder, lighten_colour(paint, 0.2))
    canvas.fill_box((rear + 1, 214, 337, SILL - 2), darken_colour(paint, 0.13), 5)
    canvas.fill_box((rear - 1, 227, 339, SILL + 1), TRIM_COLOUR, 5)
    for x in profile.door_edges:
        canvas.draw_line([(x, waist), (x + 1, 205), (x - 2, 227)], darken_colour(paint, 0.4), 0.8)
    for x in (profile.door_edges[0] - 42, profile.door_edges[0] + 8):
        canvas.fill_box((x, waist + 13, x + 13, waist + 16.5), darken_colour(paint, 0.5), 2)


def draw_car(canvas: Canvas, random: Random, vehicle: Vehicle) -> None:
    profile, paint = PROFILES[vehicle.body], parts.get_paint(vehicle)
    waist, rear = profile.waist, profile.outline[0][0]
    parts.draw_shadow(canvas, 62, 338)
    draw_body(canvas, profile, paint)
    parts.draw_body_damage(canvas, random, vehicle, (76, waist + 10, 316, 226))
    for corners in profile.windows:
        parts.draw_glass(canvas, vehicle, corners)
    mirror_x, mirror_y = profile.windows[-1][2]
    canvas.fill_box((mirror_x - 16, mirror_y - 8, mirror_x - 2, mirror_y + 2), TRIM_COLOUR, 4)
    if vehicle.condition != "burnt":
        headlight = [(308, 193), (329, 195), (334, 205), (316, 203)]
        canvas.fill_polygon(headlight, parts.HEADLIGHT_COLOUR, 3)
        canvas.fill_box((rear + 1, 187, rear + 12, 201), parts.TAIL_LIGHT_COLOUR, 3)
    if vehicle.condition in ("damaged", "wreck"):
        left, top = profile.windows[-1][0]
        parts.draw_cracks(canvas, random, (left + 24, top + 17), 14)
    for x in (114, 284):
        canvas.fill_ellipse((x - 28, 202, x + 28, 250), "#15171B")
        if vehicle.condition == "burnt" or (vehicle.condition == "wreck" and x > 200):
            parts.draw_bare_hub(canvas, x)
        else:
            parts.draw_wheel(canvas, x, WHEEL_RADIUS, vehicle.condition != "intact" and x < 200)


def draw_motorbike(canvas: Canvas, random: Random, vehicle: Vehicle) -> None:
    paint = parts.get_paint(vehicle)
    parts.draw_shadow(canvas, 92, 310)
    parts.draw_wheel(canvas, 126, 36, vehicle.condition != "intact")
    parts.draw_wheel(canvas, 278, 36)
    canvas.draw_line([(192, 222), (180, GROUND)], TRIM_COLOUR, 3)
    canvas.draw_line([(126, 219), (184, 214), (150, 172)], TRIM_COLOUR, 8)
    canvas.fill_polygon([(158, 172), (244, 166), (226, 226), (174, 228)], TRIM_COLOUR, 8)
    for y in (188, 194, 200):
        canvas.draw_line([(198, y), (228, y)], METAL_COLOUR, 2.5)
    canvas.fill_circle((194, 213), 11, "#8D949E")
    canvas.draw_line([(228, 204), (226, 230), (166, 231)], METAL_COLOUR, 4)
    canvas.fill_polygon([(108, 212), (172, 226), (170, 236), (104, 225)], "#DDE1E6", 4)
    canvas.draw_line([(278, 218), (247, 134)], METAL_COLOUR, 6)
    canvas.draw_line([(249, 136), (240, 124), (222, 123)], TRIM_COLOUR, 4)
    canvas.draw_line([(241, 124), (238, 108)], TRIM_COLOUR, 1.5)
    canvas.fill_ellipse((230, 101, 244, 110), TRIM_COLOUR)
    canvas.fill_polygon([(248, 190), (268, 172), (304, 182), (272, 183)], paint, 12)
    canvas.fill_polygon([(88, 152), (184, 166), (182, 194), (152, 188), (98, 168)], paint, 7)
    canvas.fill_polygon([(102, 146), (182, 156), (186, 170), (106, 160)], parts.TYRE_COLOUR, 6)
    canvas.fill_polygon([(174, 166), (198, 136), (248, 144), (246, 176), (186, 180)], paint, 14)
    canvas.draw_line([(198, 150), (234, 151)], lighten_colour(paint, 0.4), 3)
    canvas.fill_box((254, 140, 274, 160), TRIM_COLOUR, 8)
    canvas.fill_box((268, 141, 277, 159), parts.HEADLIGHT_COLOUR, 5)
    canvas.fill_box((86, 153, 94, 162), parts.TAIL_LIGHT_COLOUR, 2)
    parts.draw_body_damage(canvas, random, vehicle, (192, 154, 242, 176))


def draw_caravan(canvas: Canvas, random: Random, vehicle: Vehicle) -> None:
    paint = parts.get_paint(vehicle)
    parts.draw_shadow(canvas, 66, 320)
    canvas.draw_line([(280, 230), (340, 230), (340, 224)], TRIM_COLOUR, 4)
    for x in (82, 318):
        canvas.draw_line([(x, 222), (x, GROUND - 2)], METAL_COLOUR, 3)
    canvas.fill_box((150, 100, 196, 110), METAL_COLOUR, 4)
    canvas.fill_polygon([(66, 106), (262, 106), (298, 168), (290, 234), (66, 234)], paint, 24)
    canvas.fill_box((66, 180, 295, 190), "#3F8A87")
    canvas.fill_box((66, 193, 294, 196), "#D6A23E")
    parts.draw_body_damage(canvas, random, vehicle, (78, 198, 284, 230))
    canvas.fill_box((204, 122, 242, 228), darken_colour(paint, 0.14), 6)
    parts.draw_glass(canvas, vehicle, [(212, 132), (234, 132), (234, 166), (212, 166)])
    parts.draw_glass(canvas, vehicle, [(88, 128), (184, 128), (184, 168), (88, 168)])
    if vehicle.condition != "intact":
        parts.draw_cracks(canvas, random, (120, 148), 17)
    canvas.fill_ellipse((134, 204, 186, 250), "#15171B")
    parts.draw_wheel(canvas, 160, 21, vehicle.condition != "intact")


def draw_side_view(canvas: Canvas, random: Random, vehicle: Vehicle, has_notice: bool) -> None:
    draw_vehicle = {"motorbike": draw_motorbike, "trailer": draw_caravan}.get(
        vehicle.body, draw_car
    )
    draw_vehicle(canvas, random, vehicle)
    if has_notice:
        parts.draw_notice(canvas, (150, 162))

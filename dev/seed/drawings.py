from io import BytesIO

from PIL import Image, ImageDraw

from kerbline.inspections.schemas import Stroke

BROKEN_COLOUR = "#C72C22"
SCRATCH_COLOUR = "#E08A00"
DENT_COLOUR = "#1A6BFF"
OUTLINE_COLOUR = "#57524A"
# Twice the stored size, for antialiasing.
WIDTH, HEIGHT = 1200, 1600

DAMAGE_STROKES = [
    Stroke(color=BROKEN_COLOUR, width=8, points=[(0.52, 0.31), (0.62, 0.38)]),
    Stroke(color=BROKEN_COLOUR, width=8, points=[(0.62, 0.31), (0.52, 0.38)]),
    Stroke(
        color=SCRATCH_COLOUR,
        width=8,
        points=[(0.30, 0.44), (0.33, 0.48), (0.30, 0.52), (0.33, 0.57), (0.30, 0.61), (0.32, 0.66)],
    ),
    Stroke(
        color=DENT_COLOUR,
        width=20,
        points=[(0.57, 0.88), (0.61, 0.875), (0.65, 0.86), (0.675, 0.835), (0.685, 0.80)],
    ),
    Stroke(color=BROKEN_COLOUR, width=20, points=[(0.33, 0.17), (0.35, 0.135), (0.40, 0.115)]),
]


def draw_car_outline(draw: ImageDraw.ImageDraw) -> None:
    for left in (305, 835):
        for top in (300, 1090):
            draw.rounded_rectangle((left, top, left + 60, top + 210), 24, OUTLINE_COLOUR)
    draw.rounded_rectangle((330, 130, 870, 1470), 190, "#F7F4EF", OUTLINE_COLOUR, 8)
    windscreen = [(390, 480), (600, 450), (810, 480), (770, 660), (430, 660)]
    rear_window = [(430, 1110), (770, 1110), (795, 1260), (405, 1260)]
    for glass in (windscreen, rear_window):
        draw.polygon(glass, "#E3EAF2", OUTLINE_COLOUR, 6)
    draw.rounded_rectangle((430, 690, 770, 1080), 30, None, OUTLINE_COLOUR, 6)


def render_drawing(strokes: list[Stroke]) -> bytes:
    image = Image.new("RGB", (WIDTH, HEIGHT), "white")
    draw = ImageDraw.Draw(image)
    draw_car_outline(draw)
    for stroke in strokes:
        points = [(x * WIDTH, y * HEIGHT) for x, y in stroke.points]
        width = round(stroke.width * WIDTH / 1000)
        draw.line(points, stroke.color, width)
        for point in points:
            draw.circle(point, width / 2, stroke.color)
    output = BytesIO()
    image.reduce(2).save(output, "PNG")
    return output.getvalue()

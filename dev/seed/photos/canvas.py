from collections.abc import Sequence
from itertools import pairwise

from PIL import Image, ImageColor, ImageDraw, ImageFont

Point = tuple[float, float]
Box = tuple[float, float, float, float]

WIDTH = 400
HEIGHT = 300
SUPERSAMPLING = 2
PIXELS_PER_UNIT = 2.4 * SUPERSAMPLING
CORNER_STEP_COUNT = 8


def mix_colours(first: str, second: str, fraction: float) -> str:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + "".join(f"{round(a + (b - a) * fraction):02x}" for a, b in channels)


def darken_colour(colour: str, fraction: float) -> str:
    return mix_colours(colour, "#10131a", fraction)


def lighten_colour(colour: str, fraction: float) -> str:
    return mix_colours(colour, "#ffffff", fraction)


def interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    return (start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction)


def round_corners(points: Sequence[Point], radius: float) -> list[Point]:
    """Replace each corner of a polygon by a quadratic curve that starts `radius` before it."""
    rounded = []
    for (previous, corner), (_, following) in pairwise(pairwise([points[-1], *points, points[0]])):
        start, end = (
            interpolate_point(
                corner, other, min(0.5, radius / abs(complex(*other) - complex(*corner)))
            )
            for other in (previous, following)
        )
        for step in range(CORNER_STEP_COUNT + 1):
            fraction = step / CORNER_STEP_COUNT
            rounded.append(
                interpolate_point(
                    interpolate_point(start, corner, fraction),
                    interpolate_point(corner, end, fraction),
                    fraction,
                )
            )
    return rounded


class Canvas:
    """A 400 by 300 drawing surface. A colour with an alpha channel blends."""

    def __init__(self, colour: str) -> None:
        size = (round(WIDTH * PIXELS_PER_UNIT), round(HEIGHT * PIXELS_PER_UNIT))
        self.image = Image.new("RGB", size, colour)
        self.is_mirrored = False

    def create_draw(self, colour: str) -> ImageDraw.ImageDraw:
        """Blending is several times slower, so an opaque `colour` is drawn without it."""
        has_alpha = len(ImageColor.getrgb(colour)) == len("RGBA")
        return ImageDraw.Draw(self.image, "RGBA" if has_alpha else "RGB")

    def to_pixels(self, point: Point) -> Point:
        x, y = point
        return ((WIDTH - x if self.is_mirrored else x) * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT)

    def to_pixel_box(self, box: Box) -> Box:
        (left, top), (right, bottom) = self.to_pixels(box[:2]), self.to_pixels(box[2:])
        return (min(left, right), top, max(left, right), bottom)

    def fill_polygon(self, points: Sequence[Point], colour: str, radius: float = 0) -> None:
        outline = round_corners(points, radius) if radius else points
        self.create_draw(colour).polygon([self.to_pixels(point) for point in outline], colour)

    def fill_box(self, box: Box, colour: str, radius: float = 0) -> None:
        left, top, right, bottom = box
        corners = [(left, top), (right, top), (right, bottom), (left, bottom)]
        self.fill_polygon(corners, colour, radius)

    def fill_ellipse(self, box: Box, colour: str) -> None:
        self.create_draw(colour).ellipse(self.to_pixel_box(box), colour)

    def fill_circle(self, center: Point, radius: float, colour: str) -> None:
        self.create_draw(colour).circle(self.to_pixels(center), radius * PIXELS_PER_UNIT, colour)

    def draw_line(self, points: Sequence[Point], colour: str, width: float = 1) -> None:
        pixels = [self.to_pixels(point) for point in points]
        self.create_draw(colour).line(pixels, colour, round(width * PIXELS_PER_UNIT), joint="curve")

    def draw_text(self, center: Point, text: str, colour: str, size: float) -> None:
        font = ImageFont.load_default(size * PIXELS_PER_UNIT)
        self.create_draw(colour).text(
            self.to_pixels(center), text, colour, font, "mm", stroke_width=size / 8
        )

    def to_image(self) -> Image.Image:
        return self.image.reduce(SUPERSAMPLING)

from random import Random

from dev.seed.photos.canvas import HEIGHT, WIDTH, Canvas, darken_colour, lighten_colour, mix_colours

PAVEMENT_TOP = 188
KERB_TOP = 212
SKIES = [("#9CC7EA", "#E6F1F7"), ("#B9C8D6", "#EEF0EE"), ("#AFC9E6", "#FBE6C8")]
WALL_COLOURS = ["#C98F72", "#D9B592", "#B9806A", "#E4D3B6", "#CDA184", "#BFC4BE"]
PAINT_COLOURS = ["#35618F", "#3F7A63", "#A5483F", "#444B58", "#D6A23E"]
WINDOW_COLOUR = "#8FA9BA"
FRAME_COLOUR = "#F6F1E7"


def draw_sky(canvas: Canvas, random: Random) -> None:
    zenith, horizon = random.choice(SKIES)
    for top in range(0, PAVEMENT_TOP, 2):
        canvas.fill_box((0, top, WIDTH, top + 2), mix_colours(zenith, horizon, min(1, top / 140)))
    for x in (random.uniform(0, 130), random.uniform(200, 340)):
        y = random.uniform(14, 36)
        canvas.fill_box((x, y, x + 66, y + 13), "#F7FAFC", 7)
        canvas.fill_circle((x + 24, y + 1), 11, "#F7FAFC")
        canvas.fill_circle((x + 41, y + 3), 8, "#F7FAFC")
    for x in range(-10, WIDTH, 46):
        canvas.fill_box((x, random.uniform(72, 112), x + 47, PAVEMENT_TOP), "#C6D2DA")


def draw_window(canvas: Canvas, x: float, y: float, width: float = 20, height: float = 26) -> None:
    canvas.fill_box((x - 2, y - 2, x + width + 2, y + height + 3), FRAME_COLOUR)
    canvas.fill_box((x, y, x + width, y + height), WINDOW_COLOUR)
    canvas.fill_polygon([(x, y), (x + width * 0.7, y), (x, y + height * 0.7)], "#FFFFFF30")
    canvas.draw_line([(x, y + height / 2), (x + width, y + height / 2)], FRAME_COLOUR, 1.4)


def draw_tree(canvas: Canvas, random: Random, x: float) -> None:
    y = random.uniform(74, 100)
    green = random.choice(["#6FA172", "#86B07A", "#5C9070"])
    canvas.fill_box((x - 4, y, x + 4, PAVEMENT_TOP + 4), "#7B6350")
    for offset_x, offset_y, radius in [(-23, 14, 25), (24, 16, 24), (0, -6, 33)]:
        canvas.fill_circle((x + offset_x, y + offset_y), radius, darken_colour(green, 0.1))
    canvas.fill_circle((x - 6, y - 9), 26, green)
    canvas.fill_circle((x - 12, y - 16), 13, lighten_colour(green, 0.14))


def draw_terrace(canvas: Canvas, random: Random) -> None:
    for x in range(-random.randrange(60), WIDTH, 88):
        wall = random.choice(WALL_COLOURS)
        canvas.fill_box((x + 66, 36, x + 80, 60), darken_colour(wall, 0.15))
        canvas.fill_box((x + 70, 30, x + 75, 36), "#B9694C")
        canvas.fill_box((x, 52, x + 88, 76), "#737C89")
        canvas.fill_box((x, 76, x + 88, PAVEMENT_TOP), wall)
        canvas.fill_box((x, 76, x + 88, 80), "#00000026")
        canvas.draw_line([(x, 76), (x, PAVEMENT_TOP)], "#00000030", 2)
        draw_window(canvas, x + 14, 90)
        draw_window(canvas, x + 54, 90)
        draw_window(canvas, x + 46, 140, 30, 30)
        canvas.fill_box((x + 11, 135, x + 35, PAVEMENT_TOP), FRAME_COLOUR)
        canvas.fill_box((x + 14, 138, x + 32, PAVEMENT_TOP), random.choice(PAINT_COLOURS))


def draw_shops(canvas: Canvas, random: Random) -> None:
    for x in range(-random.randrange(80), WIDTH, 120):
        wall, paint = random.choice(WALL_COLOURS), random.choice(PAINT_COLOURS)
        top = random.uniform(34, 54)
        canvas.fill_box((x, top, x + 120, PAVEMENT_TOP), wall)
        canvas.fill_box((x, top, x + 120, top + 5), lighten_colour(wall, 0.4))
        for column in range(3):
            draw_window(canvas, x + 14 + column * 36, 68)
        canvas.fill_box((x + 6, 108, x + 114, PAVEMENT_TOP), lighten_colour(paint, 0.2))
        canvas.fill_box((x + 12, 126, x + 108, 178), "#B9CCD6")
        for stripe in range(9):
            left = x + 6 + stripe * 12
            colour = FRAME_COLOUR if stripe % 2 else paint
            canvas.fill_box((left, 116, left + 12, 130), colour)
            canvas.fill_circle((left + 6, 130), 6, colour)


def draw_park(canvas: Canvas, random: Random) -> None:
    canvas.fill_ellipse((-120, 122, 300, 260), "#B3CF9A")
    canvas.fill_ellipse((140, 132, 540, 260), "#A1C48C")
    for x in range(random.randrange(50), WIDTH + 40, 125):
        draw_tree(canvas, random, x)
    for x in range(0, WIDTH, 9):
        canvas.draw_line([(x, 150), (x, PAVEMENT_TOP)], "#4D5F5B", 1.2)
    for y in (156, 182):
        canvas.draw_line([(0, y), (WIDTH, y)], "#4D5F5B", 1.6)


def draw_warehouse(canvas: Canvas, random: Random) -> None:
    wall = random.choice(WALL_COLOURS)
    shutter = lighten_colour(random.choice(PAINT_COLOURS), 0.4)
    start = -random.randrange(70)
    for x in range(start, WIDTH, 96):
        roof = [(x, 84), (x + 72, 52), (x + 96, 84)]
        canvas.fill_polygon([*roof, (x + 96, PAVEMENT_TOP), (x, PAVEMENT_TOP)], wall)
        canvas.draw_line(roof, "#6A727E", 4)
    for y in range(92, PAVEMENT_TOP, 7):
        canvas.draw_line([(0, y), (WIDTH, y)], "#00000012", 0.8)
    for x in range(start + 14, WIDTH, 192):
        canvas.fill_box((x, 104, x + 70, PAVEMENT_TOP), shutter)
        for y in range(108, PAVEMENT_TOP, 6):
            canvas.draw_line([(x, y), (x + 70, y)], "#00000022", 1)
        for column in range(3):
            draw_window(canvas, x + 92 + column * 27, 104, 22, 22)


def draw_street(canvas: Canvas, random: Random) -> None:
    canvas.fill_box((0, PAVEMENT_TOP, WIDTH, KERB_TOP), "#CFCAC0")
    canvas.fill_box((0, PAVEMENT_TOP, WIDTH, PAVEMENT_TOP + 2), "#00000018")
    canvas.fill_box((0, KERB_TOP, WIDTH, KERB_TOP + 7), "#A9A69F")
    canvas.fill_box((0, KERB_TOP - 3, WIDTH, KERB_TOP), "#E4E0D8")
    for x in range(-20, WIDTH + 20, 40):
        kerb_x = x + (x - WIDTH / 2) * 0.12
        joint = [(x, PAVEMENT_TOP), (kerb_x, KERB_TOP), (kerb_x, KERB_TOP + 7)]
        canvas.draw_line(joint, "#0000001C", 0.8)
    canvas.fill_box((0, KERB_TOP + 7, WIDTH, HEIGHT), "#767A82")
    for y in (225, 230)[: random.randrange(3)]:
        canvas.draw_line([(0, y), (WIDTH, y)], "#E6C655", 2.2)
    for x in range(-random.randrange(90), WIDTH, 120):
        canvas.fill_polygon([(x + 3, 284), (x + 62, 284), (x + 60, 289), (x, 289)], "#DDDEDC")
    lamp_x = random.choice([28, 64, 340, 372])
    canvas.draw_line([(lamp_x, 204), (lamp_x, 34), (lamp_x + 14, 26)], "#4B535E", 3)
    canvas.fill_box((lamp_x + 10, 22, lamp_x + 32, 29), "#4B535E", 3)


def draw_background(canvas: Canvas, random: Random) -> None:
    draw_sky(canvas, random)
    draw_scenery = random.choice([draw_terrace, draw_shops, draw_park, draw_warehouse])
    draw_scenery(canvas, random)
    # Haze separates the vehicle from the scenery at thumbnail size.
    canvas.fill_box((0, 0, WIDTH, PAVEMENT_TOP), "#F4F6F838")
    draw_street(canvas, random)

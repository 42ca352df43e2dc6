"""Drawn stand-ins for the documents and pictures that the seeded people exchange."""

from PIL import Image, ImageDraw, ImageFont

from dev.settings import REPOSITORY_DIRECTORY

TITLE_FONT_PATH = REPOSITORY_DIRECTORY / "packages/ui/fonts/Fraunces-Light.ttf"
PALETTE = ("#3F6B57", "#C98F5A", "#27384A")


def draw_document(title: str) -> Image.Image:
    page = Image.new("RGB", (595, 842), "white")
    canvas = ImageDraw.Draw(page)
    canvas.rectangle((0, 0, 595, 150), PALETTE[0])
    canvas.text((56, 58), title, "white", ImageFont.truetype(TITLE_FONT_PATH, 36))
    for line_index in range(14):
        top = 210 + line_index * 36
        canvas.rounded_rectangle((56, top, 539 - line_index % 4 * 60, top + 10), 5, "#E4E7EA")
    return page


def draw_picture() -> Image.Image:
    picture = Image.new("RGB", (900, 560), "#F2EBDD")
    canvas = ImageDraw.Draw(picture)
    for index, color in enumerate(PALETTE):
        left = 90 + index * 260
        canvas.rounded_rectangle((left, 100, left + 200, 460), 18, color)
        canvas.circle((left + 100, 250), 52, "#F2EBDD")
    return picture

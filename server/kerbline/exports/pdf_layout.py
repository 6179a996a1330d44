"""The look of PDF documents: fonts, text styles, tables and page frame."""

import io
import unicodedata
from collections.abc import Sequence
from pathlib import Path
from typing import Any
from xml.sax.saxutils import escape

from PIL import Image as PillowImage
from reportlab import rl_config
from reportlab.lib.colors import HexColor, white
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    HRFlowable,
    Image,
    PageTemplate,
    Paragraph,
    Table,
)

from kerbline.media.images import remove_transparency

FONT_DIRECTORY = Path(__file__).parent / "fonts"
PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 48
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
LABEL_WIDTH = 116
CELL_PADDING = 10
GALLERY_IMAGE_HEIGHT = 180
IMAGE_PIXELS = 1000
# Text with more lines is run together: layout time is quadratic in a paragraph's page count.
MAX_LINE_COUNT = 20

TEXT_COLOR = HexColor("#1B1916")
SECONDARY_COLOR = HexColor("#6D6359")
ACCENT_COLOR = HexColor("#0056F4")
OUTLINE_COLOR = HexColor("#E2DDD6")
FILL_COLOR = HexColor("#F7F4EF")

# ASCII85 makes images a quarter larger, and encoding it takes most of the rendering time.
rl_config.useA85 = 0
for font_name in ("Inter-Regular", "Inter-Bold"):
    pdfmetrics.registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))

BODY = ParagraphStyle(
    "body", fontName="Inter-Regular", fontSize=9.5, leading=13.5, textColor=TEXT_COLOR
)
SECONDARY = ParagraphStyle("secondary", BODY, textColor=SECONDARY_COLOR)
CAPTION = ParagraphStyle("caption", SECONDARY, fontSize=8, leading=11, spaceBefore=3)
STRONG = ParagraphStyle("strong", BODY, fontName="Inter-Bold", fontSize=11.5, leading=15)
HEADING = ParagraphStyle("heading", STRONG, fontSize=12.5, spaceBefore=20, spaceAfter=5)
SUBTITLE = ParagraphStyle("subtitle", SECONDARY, fontSize=12, leading=16, spaceAfter=14)
TITLE = ParagraphStyle("title", STRONG, fontSize=24, leading=30, spaceAfter=2)

TOP_ALIGNED = ("VALIGN", (0, 0), (-1, -1), "TOP")
FLUSH_LEFT = ("LEFTPADDING", (0, 0), (-1, -1), 0)


def create_text(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """The only constructor of paragraphs, so `text` is never read as markup."""
    lines = [escape(mark_missing_glyphs(line)) for line in text.splitlines() if line.strip()]
    separator = "<br/>" if len(lines) <= MAX_LINE_COUNT else " "
    return Paragraph(separator.join(lines), style)


def mark_missing_glyphs(text: str) -> str:
    """A character outside the font would otherwise be printed as a blank."""
    glyphs = pdfmetrics.getFont(BODY.fontName).face.charToGlyph
    return "".join(
        character if character.isspace() or ord(character) in glyphs else "□"
        for character in unicodedata.normalize("NFC", text)
    )


def create_section(title: str, content: Sequence[Flowable], min_height: int = 90) -> list[Flowable]:
    """Omit a section without content. It starts a page unless `min_height` points remain."""
    if not content:
        return []
    rule = HRFlowable(width="100%", thickness=0.8, color=TEXT_COLOR, spaceBefore=0, spaceAfter=3)
    return [CondPageBreak(min_height), create_text(title, HEADING), rule, *content]


def create_rows(rows: Sequence[tuple[str, Flowable | list[Flowable]]]) -> list[Flowable]:
    """Lay out labelled rows. A row taller than a page continues on the next."""
    style = [
        TOP_ALIGNED,
        FLUSH_LEFT,
        ("TOPPADDING", (0, 0), (-1, -1), 4),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
        ("LINEBELOW", (0, 0), (-1, -1), 0.4, OUTLINE_COLOR),
    ]
    widths = [LABEL_WIDTH, CONTENT_WIDTH - LABEL_WIDTH]
    return [
        Table([[create_text(label, SECONDARY), value]], widths, style=style, splitInRow=60)
        for label, value in rows
    ]


def create_facts(facts: dict[str, str | None]) -> list[Flowable]:
    """Lay out the facts that have a value."""
    return create_rows([(label, create_text(value)) for label, value in facts.items() if value])


def create_summary(facts: dict[str, str]) -> Table:
    cells = [
        [create_text(label, CAPTION), create_text(value, STRONG)] for label, value in facts.items()
    ]
    style = [
        TOP_ALIGNED,
        ("BACKGROUND", (0, 0), (-1, -1), FILL_COLOR),
        ("LINEAFTER", (0, 0), (-2, -1), 1.5, white),
        *(
            (f"{side}PADDING", (0, 0), (-1, -1), CELL_PADDING)
            for side in ("TOP", "BOTTOM", "LEFT", "RIGHT")
        ),
    ]
    return Table([cells], CONTENT_WIDTH / len(cells), style=style, cornerRadii=[8] * 4)


def create_image(path: Path, max_width: float, max_height: float) -> Flowable:
    """Embed a reduced copy, which keeps the document small enough to send by email."""
    content = io.BytesIO()
    try:
        with PillowImage.open(path) as image:
            image.thumbnail((IMAGE_PIXELS, IMAGE_PIXELS))
            remove_transparency(image).save(content, "JPEG", quality=80)
    except OSError:
        return create_text("This picture could not be read from the server’s storage.", SECONDARY)
    content.seek(0)
    return Image(content, max_width, max_height, kind="proportional", hAlign="LEFT")


def create_gallery(captions_by_path: dict[Path, str]) -> list[Flowable]:
    width = CONTENT_WIDTH / 2
    cells = [
        [
            create_image(path, width - CELL_PADDING, GALLERY_IMAGE_HEIGHT),
            create_text(caption, CAPTION),
        ]
        for path, caption in captions_by_path.items()
    ]
    style = [TOP_ALIGNED, FLUSH_LEFT, ("TOPPADDING", (0, 0), (-1, -1), 7)]
    return [
        Table([cells[index : index + 2]], width, style=style, hAlign="LEFT")
        for index in range(0, len(cells), 2)
    ]


def render_document(content: list[Flowable], *, title: str, header: str, footer: str) -> bytes:
    def draw_page_frame(canvas: Canvas, document: Any) -> None:
        top, bottom, right = PAGE_HEIGHT - 38, 30, PAGE_WIDTH - MARGIN
        canvas.saveState()
        canvas.setFillColor(ACCENT_COLOR)
        canvas.setFont(STRONG.fontName, STRONG.fontSize)
        canvas.drawString(MARGIN, top, "Kerbline")
        canvas.setFillColor(SECONDARY_COLOR)
        canvas.setFont(CAPTION.fontName, CAPTION.fontSize)
        canvas.drawRightString(right, top, header)
        canvas.drawString(MARGIN, bottom, footer)
        canvas.drawRightString(right, bottom, f"Page {document.page}")
        canvas.restoreState()

    output = io.BytesIO()
    frame = Frame(MARGIN, 52, CONTENT_WIDTH, PAGE_HEIGHT - 112, 0, 0, 0, 0)
    BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPage=draw_page_frame)],
        title=title,
        author="Kerbline",
        lang="en",
        initialFontName=BODY.fontName,
    ).build(content)
    return output.getvalue()

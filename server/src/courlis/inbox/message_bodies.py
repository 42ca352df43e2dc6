"""Conversion of a stored body to the safe HTML that the app displays."""

import re
from dataclasses import dataclass
from html import unescape
from urllib.parse import unquote

from jinja2.utils import urlize
from markupsafe import escape

from courlis.inbox.thread_schemas import BodyPresentation
from courlis.mail.html_quotes import remove_quoted_nodes
from courlis.mail.models import Attachment, Message
from courlis.mail.quotes import remove_quoted_text
from courlis.mail.sanitizing import (
    HtmlLimitError,
    extract_style_sheet,
    parse_html,
    sanitize_document,
)
from courlis.tracking.restoration import remove_tracking, restore_links

MAX_INLINE_IMAGE_BYTES = 10 * 1024 * 1024
MAX_INLINE_IMAGE_COUNT = 20
# SVG is absent because it can hold script.
RASTER_IMAGE_TYPES = {f"image/{name}" for name in ("bmp", "gif", "jpeg", "jpg", "png", "webp")}
POSSIBLE_LINK_PATTERN = re.compile(r"[.:@]\S")

# These patterns read the sanitiser's output, whose quoting and case are normalised.
CONTENT_ID_PATTERN = re.compile(r' src="(cid:([^"]+))"', re.IGNORECASE)
REMOTE_IMAGE_PATTERN = re.compile(r' src="https?:|url\([^)]{0,8}https?:', re.IGNORECASE)
COLORED_BLOCK_PATTERN = re.compile(
    r'<(?:div|table|td|th|tr) [^<>]*(?:bgcolor="|background(?:-color|-image)?:)'
    r"(?!\s*(?:#fff\b|#ffffff|white|transparent|none|inherit|initial|rgba?\(255, ?255, ?255))",
    re.IGNORECASE,
)
LAYOUT_TABLE_PATTERN = re.compile(r'<table [^<>]*width(?:="|:\s*)[5-9]\d\d')


@dataclass(frozen=True)
class RenderedBody:
    html: str
    # None when the body quotes nothing.
    reply_html: str | None
    style_sheet: str = ""
    is_simplified: bool = False


def convert_line_to_html(line: str) -> str:
    """`urlize` tries several patterns on every word, so a line with no link is only escaped."""
    if POSSIBLE_LINK_PATTERN.search(line):
        return urlize(line, rel="noopener noreferrer")
    return str(escape(line))


def convert_text_to_html(text: str) -> str:
    linked_text = "\n".join(map(convert_line_to_html, text.strip().split("\n")))
    return f'<div dir="auto" style="white-space:pre-wrap">{linked_text}</div>'


def render_text(message: Message, is_simplified: bool = False) -> RenderedBody:
    text = restore_links(message.user_id, message.body_text, is_html=False)
    reply_text = remove_quoted_text(text)
    reply_html = None if reply_text == text else convert_text_to_html(reply_text)
    return RenderedBody(convert_text_to_html(text), reply_html, is_simplified=is_simplified)


def render_html(message: Message) -> RenderedBody:
    document = parse_html(remove_tracking(message.user_id, message.body_html))
    style_sheet = extract_style_sheet(document)
    full_html = sanitize_document(document)
    reply_html = sanitize_document(document) if remove_quoted_nodes(document) else None
    return RenderedBody(full_html, reply_html, style_sheet)


def render_body(message: Message) -> RenderedBody:
    if not message.body_html:
        return render_text(message)
    try:
        return render_html(message)
    except HtmlLimitError:
        return render_text(message, is_simplified=True)


def find_inline_images(message: Message, body: RenderedBody) -> dict[str, Attachment]:
    """Return the images of `body` by `src` attribute, up to MAX_INLINE_IMAGE_BYTES in total."""
    images_by_content_id = {
        attachment.content_id: attachment
        for attachment in message.attachments
        if attachment.content_type in RASTER_IMAGE_TYPES
    }
    images: dict[str, Attachment] = {}
    remaining_bytes = MAX_INLINE_IMAGE_BYTES
    for source, content_id in dict(CONTENT_ID_PATTERN.findall(body.html)).items():
        image = images_by_content_id.get(unquote(unescape(content_id)))
        if image and image.size <= remaining_bytes and len(images) < MAX_INLINE_IMAGE_COUNT:
            images[source] = image
            remaining_bytes -= image.size
    return images


def build_presentation(message: Message, body: RenderedBody) -> BodyPresentation:
    visible_html = body.reply_html or body.html
    is_designed = bool(
        COLORED_BLOCK_PATTERN.search(visible_html) or LAYOUT_TABLE_PATTERN.search(visible_html)
    )
    return BodyPresentation(
        reply_html=body.reply_html,
        is_designed=is_designed,
        style_sheet=body.style_sheet if is_designed else "",
        has_remote_images=bool(REMOTE_IMAGE_PATTERN.search(visible_html)),
        inline_image_ids=[image.id for image in find_inline_images(message, body).values()],
        is_simplified=body.is_simplified,
    )

"""Removing tracked URLs from mail that is shown or quoted."""

import re
from html import escape
from urllib.parse import quote
from uuid import UUID

from sqlalchemy import select

from courlis.core.database import db
from courlis.core.page_rendering import build_public_url
from courlis.tracking.instrumentation import LINK_PATH, PIXEL_PATH, TOKEN_PATTERN
from courlis.tracking.models import TrackedLink

IMAGE_TAG_PATTERN = re.compile(r"<img\b[^<>]*>", re.IGNORECASE)


def remove_pixels(html: str) -> str:
    pixel_prefix = build_public_url(PIXEL_PATH)
    # A webmail's image proxy can carry the URL percent-encoded inside its own.
    for marker in (pixel_prefix, quote(pixel_prefix, safe="")):
        if marker in html:
            html = remove_images(html, marker).replace(marker, "about:blank#")
    return html


def remove_images(html: str, marker: str) -> str:
    return IMAGE_TAG_PATTERN.sub(lambda tag: "" if marker in tag[0] else tag[0], html)


def restore_links(user_id: UUID, content: str, is_html: bool = True) -> str:
    """Replace the user's own rewritten links in HTML or plain text with their targets."""
    link_pattern = re.compile(re.escape(build_public_url(LINK_PATH)) + TOKEN_PATTERN)
    tokens = set(link_pattern.findall(content))
    if not tokens:
        return content
    statement = select(TrackedLink).where(
        TrackedLink.user_id == user_id, TrackedLink.token.in_(tokens)
    )
    targets = {
        link.token: escape(link.target_url) if is_html else link.target_url
        for link in db.session.scalars(statement)
    }
    return link_pattern.sub(lambda link: targets.get(link[1], link[0]), content)


def remove_tracking(user_id: UUID, html: str) -> str:
    """Return `html` without any Courlis pixel, and with the user's own links restored."""
    return restore_links(user_id, remove_pixels(html))

"""Removal of everything active from the HTML of a message."""

import nh3
from selectolax.lexbor import LexborHTMLParser

MAX_HTML_BYTES = 2 * 1024 * 1024
MAX_NESTING_DEPTH = 200
# Matches an element that is more than MAX_NESTING_DEPTH levels below <body>.
EXCESSIVE_DEPTH_SELECTOR = "body" + " > *" * (MAX_NESTING_DEPTH + 1)
MAX_UNCHUNKED_TAG_COUNT = 10_000
CHUNK_LENGTH = 32 * 1024

LAYOUT_ATTRIBUTES = {"align", "bgcolor", "class", "dir", "height", "style", "valign", "width"}
ALLOWED_ATTRIBUTES = {
    "*": LAYOUT_ATTRIBUTES | {"hidden", "lang", "title"},
    "a": {"href"},
    "blockquote": {"type"},
    "font": {"color", "face", "size"},
    "img": {"alt", "border", "src"},
    "ol": {"start", "type"},
    "table": {"border", "cellpadding", "cellspacing", "role"},
    "td": {"colspan", "rowspan"},
    "th": {"colspan", "rowspan"},
}
BOX_STYLE_PROPERTIES = {
    template.format(side)
    for template in (
        "margin{}",
        "padding{}",
        "border{}",
        "border{}-color",
        "border{}-style",
        "border{}-width",
    )
    for side in ("", "-top", "-right", "-bottom", "-left")
}
ALLOWED_STYLE_PROPERTIES = BOX_STYLE_PROPERTIES.union(
    {"background", "background-color", "background-image", "background-size", "color"},
    {"border-collapse", "border-radius", "border-spacing", "table-layout", "vertical-align"},
    {"box-sizing", "clear", "display", "float", "opacity", "overflow", "visibility"},
    {"height", "max-height", "max-width", "min-height", "min-width", "width"},
    {"font", "font-family", "font-size", "font-style", "font-weight", "letter-spacing"},
    {"direction", "line-height", "list-style", "list-style-type", "white-space", "word-break"},
    {"text-align", "text-decoration", "text-indent", "text-transform"},
)
URL_PREFIXES = {
    "href": ("https://", "http://", "mailto:", "tel:"),
    "src": ("https://", "http://", "cid:", "data:image/"),
}


class HtmlLimitError(ValueError):
    """The HTML exceeds MAX_HTML_BYTES or MAX_NESTING_DEPTH."""


def filter_attribute(_tag: str, attribute: str, value: str) -> str | None:
    if attribute not in URL_PREFIXES:
        return value
    url = value.strip()
    return url if url.lower().startswith(URL_PREFIXES[attribute]) else None


cleaner = nh3.Cleaner(
    tags=(nh3.ALLOWED_TAGS | {"address", "font", "main", "section", "tfoot"}) - {"area", "map"},
    clean_content_tags={"iframe", "noembed", "noframes", "noscript", "script", "style", "title"},
    attributes=ALLOWED_ATTRIBUTES,
    attribute_filter=filter_attribute,
    url_schemes={"cid", "data", "http", "https", "mailto", "tel"},
    filter_style_properties=ALLOWED_STYLE_PROPERTIES,
)


def parse_with_depth_limit(html: str) -> LexborHTMLParser:
    document = LexborHTMLParser(html)
    if document.css_first(EXCESSIVE_DEPTH_SELECTOR):
        raise HtmlLimitError(f"html must have at most {MAX_NESTING_DEPTH} levels of nesting")
    return document


def parse_html(html: str) -> LexborHTMLParser:
    """Parse untrusted `html`, or raise HtmlLimitError."""
    if len(html.encode()) > MAX_HTML_BYTES:
        raise HtmlLimitError(f"html must be at most {MAX_HTML_BYTES} bytes")
    # Parsing is quadratic in the depth, so a large document is first checked in short chunks.
    if html.count("<") > MAX_UNCHUNKED_TAG_COUNT:
        for offset in range(0, len(html), CHUNK_LENGTH):
            parse_with_depth_limit(html[offset : offset + CHUNK_LENGTH])
    return parse_with_depth_limit(html)


def sanitize_document(document: LexborHTMLParser) -> str:
    return cleaner.clean(document.html or "").strip()


def sanitize_html(html: str) -> str:
    """Return `html` as a fragment with no script, form or style sheet, or raise HtmlLimitError."""
    return sanitize_document(parse_html(html))


def extract_style_sheet(document: LexborHTMLParser) -> str:
    """Return the CSS of `document`, escaped so that it cannot close a <style> element."""
    css = "\n".join(element.text() for element in document.css("style"))
    return css.replace("<!--", "").replace("<", r"\3c ")

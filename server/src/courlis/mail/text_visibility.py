"""The styles with which HTML mail hides text from its reader."""

import re
from collections.abc import Iterator
from typing import NamedTuple

INVISIBLE_TAGS = {"script", "style", "title", "template", "iframe", "object", "xml"}

ZERO = r"(?:0+(?:\.0+)?|\.0+)[a-z%]{0,4}\s*(?:[;!]|$)"
HIDDEN_STYLE_PATTERN = re.compile(
    rf"(?<![\w-])(?:display\s*:\s*none|visibility\s*:\s*hidden|(?:opacity|max-height)\s*:\s*{ZERO}"
    r"|color\s*:\s*transparent|(?:left|top|text-indent)\s*:\s*-\d{4})"
)
FONT_SIZE_PATTERN = re.compile(rf"(?<![\w-])font-size\s*:\s*(?P<unreadable>{ZERO}|1p[xt])?")
COLOR_PATTERN = re.compile(r"(?<![\w-])(color|background(?:-color|-image)?)\s*:([^;!]+)")
WHITE_PATTERN = re.compile(r"^(?:white|#fff|rgb\(255,255,255\))$")
CSS_COMMENT_PATTERN = re.compile(r"/\*.*?(?:\*/|$)|<!--|-->", re.DOTALL)


class Element(NamedTuple):
    """An open element and the inherited properties that decide whether its text is visible."""

    tag: str = ""
    is_hidden: bool = False
    has_unreadable_font: bool = False
    color: str = ""
    background: str = "#ffffff"

    @property
    def is_text_visible(self) -> bool:
        return not (self.is_hidden or self.has_unreadable_font or self.color == self.background)


def build_element(tag: str, style: str, parent: Element) -> Element:
    font_size = FONT_SIZE_PATTERN.search(style)
    colors = {
        name.partition("-")[0]: WHITE_PATTERN.sub("#ffffff", value.replace(" ", ""))
        for name, value in COLOR_PATTERN.findall(style)
    }
    return Element(
        tag=tag,
        is_hidden=parent.is_hidden
        or tag in INVISIBLE_TAGS
        or bool(HIDDEN_STYLE_PATTERN.search(style)),
        has_unreadable_font=bool(font_size["unreadable"])
        if font_size
        else parent.has_unreadable_font,
        color=colors.get("color", parent.color),
        background=colors.get("background", parent.background),
    )


def list_hidden_selectors(style_sheet: str) -> Iterator[str]:
    """Yield the selectors of the rules that hide an element, except those inside an at-rule."""
    depth = 0
    for block in CSS_COMMENT_PATTERN.sub("", style_sheet).split("}"):
        *preludes, declarations = block.split("{")
        if depth == 0 and len(preludes) == 1 and HIDDEN_STYLE_PATTERN.search(declarations.lower()):
            yield from map(str.strip, preludes[0].split(","))
        depth = max(depth + len(preludes) - 1, 0)

"""The visible text of a message, for snippets, search and prompts."""

import re
from collections import Counter
from html.parser import HTMLParser

from courlis.mail.quotes import is_quoted, remove_quoted_text
from courlis.mail.text_visibility import Element, build_element, list_hidden_selectors

SNIPPET_LENGTH = 200
SNIPPET_SOURCE_LENGTH = 600

VOID_TAGS = {"area", "base", "br", "col", "embed", "hr", "img", "input", "link", "meta", "wbr"}
# A start tag of one of these ends an open element of the same name.
SELF_ENDING_TAGS = {"p", "li", "td", "th", "tr", "dd", "dt"}
PARAGRAPH_TAGS = {"p", "blockquote", "h1", "h2", "h3", "h4", "h5", "h6", "pre", "ul", "ol"}
LINE_TAGS = {"div", "li", "tr", "table", "hr", "dd", "dt", "section", "header", "footer", "center"}

# No character has such a number, and `int` raises on several thousand digits.
OVERLONG_REFERENCE_PATTERN = re.compile(r"&#\d{20,};?")
WHITESPACE_PATTERN = re.compile(r"\s+")
# A zero-width non-joiner after a letter is part of Persian spelling.
ZERO_WIDTH_PATTERN = re.compile(r"[\u00ad\u034f\u200b\u200c\ufeff](?<!\w\u200c)")
SIGNATURE_SEPARATOR = "\n-- \n"


class TextExtractor(HTMLParser):
    """Reads a token stream, because building an HTML5 tree is quadratic in the nesting depth."""

    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []
        self.open_elements = [Element()]
        self.open_tag_counts: Counter[str] = Counter()
        self.hidden_selectors = {"[hidden]"}
        self.pending_break = ""

    def get_style(self, tag: str, attributes: dict[str, str | None]) -> str:
        selectors = [f".{name}" for name in (attributes.get("class") or "").split()]
        selectors += [f"#{attributes.get('id')}", *(f"[{name}]" for name in attributes)]
        if any({selector, tag + selector} & self.hidden_selectors for selector in selectors):
            return "display:none"
        background = attributes.get("bgcolor") or attributes.get("background") or ""
        color = attributes.get("color") or ""
        return f"background:{background};color:{color};{attributes.get('style') or ''}".lower()

    def separate_element(self, element: Element) -> None:
        if element.is_hidden:
            return
        if element.tag in PARAGRAPH_TAGS:
            self.pending_break = "\n\n"
        elif element.tag in LINE_TAGS:
            self.pending_break = self.pending_break or "\n"
        elif element.tag == "br":
            self.fragments.append(self.pending_break)
            self.pending_break = "\n"
        elif element.tag in ("td", "th"):
            self.fragments.append(" ")

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in SELF_ENDING_TAGS and self.open_elements[-1].tag == tag:
            self.handle_endtag(tag)
        element = build_element(tag, self.get_style(tag, dict(attrs)), self.open_elements[-1])
        self.separate_element(element)
        if tag not in VOID_TAGS:
            self.open_elements.append(element)
            self.open_tag_counts[tag] += 1

    def handle_endtag(self, tag: str) -> None:
        while self.open_tag_counts[tag]:
            element = self.open_elements.pop()
            self.open_tag_counts[element.tag] -= 1
            self.separate_element(element)
            if element.tag == tag:
                return

    def handle_data(self, data: str) -> None:
        element = self.open_elements[-1]
        if element.tag == "style":
            self.hidden_selectors.update(list_hidden_selectors(data))
        if not element.is_text_visible or (self.pending_break and data.isspace()):
            return
        if self.pending_break:
            quote_marker = "> " if self.open_tag_counts["blockquote"] else ""
            self.fragments.append(self.pending_break + quote_marker)
            self.pending_break = ""
        is_preformatted = self.open_tag_counts["pre"]
        self.fragments.append(data if is_preformatted else WHITESPACE_PATTERN.sub(" ", data))


def convert_html_to_text(html: str) -> str:
    """Return the text that a reader of `html` sees. Quoted lines start with "> "."""
    extractor = TextExtractor()
    # HTML5 reads "<![" as a comment, where HTMLParser raises on an unknown section keyword.
    extractor.feed(OVERLONG_REFERENCE_PATTERN.sub("", html).replace("<![", "<! ["))
    # This flushes the last text. `close()` would too, but is quadratic on unterminated tags.
    extractor.feed("\n")
    lines = ZERO_WIDTH_PATTERN.sub("", "".join(extractor.fragments)).splitlines()
    text = "\n".join(" ".join(line.split()) for line in lines)
    return re.sub(r"\n{3,}", "\n\n", text).strip()


def build_snippet(text: str) -> str:
    """Return the start of `text` on one line, without quoted history unless there is only that."""
    reply_text = remove_quoted_text(text.lstrip()[:SNIPPET_SOURCE_LENGTH].replace("\r\n", "\n"))
    lines = reply_text.partition(SIGNATURE_SEPARATOR)[0].splitlines()
    source = " ".join(line for line in lines if not is_quoted(line)).strip() or reply_text
    return " ".join(ZERO_WIDTH_PATTERN.sub("", source).split())[:SNIPPET_LENGTH]

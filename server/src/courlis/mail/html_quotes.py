"""Removal of quoted history from HTML, by applying the rules for text to its rendered lines."""

from dataclasses import dataclass, field

from selectolax.lexbor import LexborHTMLParser, LexborNode

from courlis.mail.quotes import find_quote_range

BLOCK_TAGS = {"blockquote", "div", "h1", "h2", "h3", "h4", "hr", "li", "p", "pre", "table", "tr"}
UNRENDERED_TAGS = {"script", "style", "title"}


@dataclass
class RenderedLine:
    """The text of one line and the leaf nodes that produce it."""

    nodes: list[LexborNode] = field(default_factory=list)
    fragments: list[str] = field(default_factory=list)
    is_in_blockquote: bool = False

    def get_text(self) -> str:
        text = " ".join("".join(self.fragments).split())
        return f"> {text}" if text and self.is_in_blockquote else text


def collect_lines(parent: LexborNode, lines: list[RenderedLine], is_in_blockquote: bool) -> None:
    """Append the lines under `parent`. `parse_html` bounds the depth of the recursion."""
    for node in parent.iter(include_text=True):
        tag = node.tag
        if tag in BLOCK_TAGS and lines[-1].fragments:
            lines.append(RenderedLine())
        if node.first_child is None or tag in UNRENDERED_TAGS:
            append_leaf(lines[-1], node, is_in_blockquote)
        else:
            collect_lines(node, lines, is_in_blockquote or tag == "blockquote")
        if tag == "br" or (tag in BLOCK_TAGS and lines[-1].fragments):
            lines.append(RenderedLine())


def append_leaf(line: RenderedLine, node: LexborNode, is_in_blockquote: bool) -> None:
    line.nodes.append(node)
    text = node.text_content
    if text and (line.fragments or text.strip()):
        line.fragments.append(text)
        line.is_in_blockquote = is_in_blockquote


def remove_with_empty_ancestors(node: LexborNode) -> None:
    parent = node.parent
    node.decompose()
    if parent is not None and parent.tag != "body" and parent.first_child is None:
        remove_with_empty_ancestors(parent)


def remove_quoted_nodes(document: LexborHTMLParser) -> bool:
    """Remove the quoted history from `document` and return whether it had any."""
    if document.body is None:
        return False
    lines = [RenderedLine()]
    collect_lines(document.body, lines, is_in_blockquote=False)
    quote_range = find_quote_range([line.get_text() for line in lines])
    for index in quote_range:
        for node in lines[index].nodes:
            remove_with_empty_ancestors(node)
    return bool(quote_range)

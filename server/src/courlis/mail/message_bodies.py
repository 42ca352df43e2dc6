"""Assembling a message's text and HTML from its fetched parts."""

import html
from collections.abc import Mapping
from typing import NamedTuple

from courlis.mail.charsets import decode_text
from courlis.mail.mime_parts import HTML_TYPE, PLAIN_TYPE, decode_parameter, select_body_parts
from courlis.mail.plain_text import convert_html_to_text
from courlis.mail.transfer_encodings import decode_chunks
from courlis.service_interfaces.imap import BodyPart

# Transfer-encoded content by part number.
PartContents = Mapping[str, bytes]


class BodyContent(NamedTuple):
    text: str
    # Empty if the message has no HTML part.
    html: str


def join_flowed_lines(text: str, deletes_space: bool) -> str:
    """Undo the soft line breaks of RFC 3676."""
    fragments = []
    open_quote_depth = None
    for line in text.split("\n"):
        quote_depth = len(line) - len(line.lstrip(">"))
        content = line[quote_depth:].removeprefix(" ")
        if quote_depth != open_quote_depth:
            fragments.append(f"\n{'>' * quote_depth} " if quote_depth else "\n")
        is_flowed = content.endswith(" ") and content != "-- "
        fragments.append(content[:-1] if is_flowed and deletes_space else content)
        open_quote_depth = quote_depth if is_flowed else None
    return "".join(fragments)[1:]


def decode_part(part: BodyPart, contents: PartContents) -> str:
    content = b"".join(decode_chunks([contents.get(part.number, b"")], part.transfer_encoding))
    text = decode_text(content, decode_parameter(part.parameters, "charset"))
    if part.content_type == HTML_TYPE:
        return text
    text = text.replace("\r\n", "\n")
    if part.parameters.get("format", b"").lower() == b"flowed":
        return join_flowed_lines(text, part.parameters.get("delsp", b"").lower() == b"yes")
    return text


def render_part_as_text(part: BodyPart, contents: PartContents) -> str:
    text = decode_part(part, contents)
    return convert_html_to_text(text) if part.content_type == HTML_TYPE else text


def render_part_as_html(part: BodyPart, contents: PartContents) -> str:
    text = decode_part(part, contents)
    if part.content_type == HTML_TYPE:
        return text
    return "<div>{}</div>".format(html.escape(text).replace("\n", "<br>"))


def assemble_body(structure: BodyPart, contents: PartContents) -> BodyContent:
    plain_parts = select_body_parts(structure, PLAIN_TYPE)
    rich_parts = select_body_parts(structure, HTML_TYPE)
    text = "\n".join(render_part_as_text(part, contents) for part in plain_parts).strip()
    if all(part.content_type == PLAIN_TYPE for part in rich_parts):
        return BodyContent(text, "")
    body_html = "\n".join(render_part_as_html(part, contents) for part in rich_parts)
    return BodyContent(text or convert_html_to_text(body_html), body_html)

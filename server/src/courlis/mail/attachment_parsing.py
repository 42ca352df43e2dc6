"""Describing a message's attachments without downloading them."""

import re
from dataclasses import replace
from email.utils import unquote
from typing import TypedDict

from courlis.mail.headers import parse_headers
from courlis.mail.message_bodies import PartContents
from courlis.mail.mime_parts import get_file_name, list_attachment_parts
from courlis.mail.transfer_encodings import estimate_decoded_size
from courlis.service_interfaces.imap import BodyPart

MAX_MIME_HEADER_BYTES = 8192
MAX_MIME_HEADER_COUNT = 50
PARAMETER_PATTERN = re.compile(r';\s*([\w*-]+)\s*=\s*("(?:[^"\\]|\\.)*"|[^;]*)')


class AttachmentColumns(TypedDict):
    position: int
    name: str
    content_type: str
    size: int
    content_id: str | None
    is_inline: bool
    part_number: str
    transfer_encoding: str


def list_required_mime_headers(structure: BodyPart) -> dict[str, int]:
    """Return the header sections of parts with a non-ASCII name, which servers rewrite lossily."""
    parts = list_attachment_parts(structure) if structure.children else []
    sections = [f"{part.number}.MIME" for part in parts if not get_file_name(part).isascii()]
    return dict.fromkeys(sections[:MAX_MIME_HEADER_COUNT], MAX_MIME_HEADER_BYTES)


def parse_parameters(header_value: str) -> dict[str, bytes]:
    pairs = PARAMETER_PATTERN.findall(header_value)
    return {name.lower(): unquote(value.strip()).encode() for name, value in pairs}


def read_file_name(part: BodyPart, contents: PartContents) -> str:
    headers = parse_headers(contents.get(f"{part.number}.MIME", b""))
    original_part = replace(
        part,
        parameters=parse_parameters(headers.get("content-type", "")),
        disposition_parameters=parse_parameters(headers.get("content-disposition", "")),
    )
    return get_file_name(original_part) or get_file_name(part)


def list_attachments(
    structure: BodyPart, contents: PartContents, body_html: str
) -> list[AttachmentColumns]:
    return [
        AttachmentColumns(
            position=position,
            name=read_file_name(part, contents),
            content_type=part.content_type,
            size=estimate_decoded_size(part.size, part.transfer_encoding),
            content_id=part.content_id or None,
            is_inline=bool(part.content_id) and f"cid:{part.content_id}" in body_html,
            part_number=part.number,
            transfer_encoding=part.transfer_encoding,
        )
        for position, part in enumerate(list_attachment_parts(structure))
    ]

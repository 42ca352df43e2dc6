"""Which parts of a MIME structure are the body, a report or an attachment."""

import re
from collections.abc import Iterator, Mapping
from urllib.parse import unquote_to_bytes

from courlis.mail.charsets import decode_text
from courlis.mail.headers import decode_encoded_words
from courlis.service_interfaces.imap import BodyPart

PLAIN_TYPE = "text/plain"
HTML_TYPE = "text/html"
DELIVERY_STATUS_TYPES = {"message/delivery-status", "message/global-delivery-status"}
READ_RECEIPT_TYPES = {"message/disposition-notification", "message/global-disposition-notification"}
RETURNED_HEADER_TYPES = {"text/rfc822-headers", "message/global-headers"}
RETURNED_MESSAGE_TYPES = {"message/rfc822", "message/global", *RETURNED_HEADER_TYPES}
# Machine-readable reports, and renditions of the body that Courlis does not display.
UNLISTED_TYPES = {
    *DELIVERY_STATUS_TYPES,
    *READ_RECEIPT_TYPES,
    *RETURNED_HEADER_TYPES,
    "text/x-amp-html",
    "text/watch-html",
}
MAX_FILE_NAME_LENGTH = 255
CHARSET_PREFIX_PATTERN = re.compile(rb"([\w.:-]*)'[\w-]*'")


def decode_parameter(parameters: Mapping[str, bytes], name: str) -> str:
    """Return a parameter that may be split or encoded as in RFC 2231 or RFC 2047."""
    if not parameters:
        return ""
    plain_value = parameters.get(name, b"")
    keys = [key for key in parameters if key.startswith(f"{name}*")]
    # RFC 2231 sections supersede an ASCII approximation, but not an encoded value.
    if not keys or b"=?" in plain_value:
        return decode_encoded_words(decode_text(plain_value)) if plain_value else ""
    # Shorter section numbers come first, so that section 10 follows section 9.
    keys.sort(key=lambda key: (len(key.rstrip("*")), key))
    charset, content = "", b""
    for key in keys:
        value = parameters[key]
        if key.endswith("*"):
            if key == keys[0] and (prefix := CHARSET_PREFIX_PATTERN.match(value)):
                charset, value = prefix[1].decode(), value[prefix.end() :]
            value = unquote_to_bytes(value)
        content += value
    return decode_encoded_words(decode_text(content, charset))


def get_file_name(part: BodyPart) -> str:
    path = decode_parameter(part.disposition_parameters, "filename") or decode_parameter(
        part.parameters, "name"
    )
    return path.rpartition("\\")[2].replace("/", "_")[-MAX_FILE_NAME_LENGTH:]


def iterate_single_parts(part: BodyPart) -> Iterator[BodyPart]:
    if not part.content_type.startswith("multipart/"):
        yield part
    for child in part.children:
        yield from iterate_single_parts(child)


def is_body_part(part: BodyPart) -> bool:
    is_text = part.content_type in (PLAIN_TYPE, HTML_TYPE)
    return is_text and part.disposition != "attachment" and not get_file_name(part)


def select_body_parts(part: BodyPart, preferred_type: str) -> list[BodyPart]:
    """Return the text parts to display in order, choosing `preferred_type` among alternatives."""
    if not part.children:
        return [part] if part.size and is_body_part(part) else []
    selections = [select_body_parts(child, preferred_type) for child in part.children]
    if part.content_type != "multipart/alternative":
        return [body_part for selection in selections for body_part in selection]

    def rank_selection(selection: list[BodyPart]) -> tuple[bool, bool]:
        return any(item.content_type == preferred_type for item in selection), bool(selection)

    # RFC 2046 orders alternatives from the plainest to the richest.
    return max(reversed(selections), key=rank_selection)


def list_attachment_parts(structure: BodyPart) -> list[BodyPart]:
    return [
        part
        for part in iterate_single_parts(structure)
        if not is_body_part(part)
        and (part.content_type not in UNLISTED_TYPES or get_file_name(part))
    ]


def find_part(structure: BodyPart, content_types: set[str]) -> BodyPart | None:
    parts = iterate_single_parts(structure)
    return next((part for part in parts if part.content_type in content_types), None)

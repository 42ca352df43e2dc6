"""Message headers, parsed with `compat32`, which is many times faster than `policy.default`."""

import email.utils
import re
from collections.abc import Mapping
from datetime import UTC, datetime
from email.errors import HeaderParseError
from email.header import decode_header
from email.parser import HeaderParser

from courlis.mail.charsets import decode_text
from courlis.mail.models import Participant

# Unfolded values by lower-case name.
Headers = Mapping[str, str]

MAX_HEADER_LENGTH = 50_000
# Addresses and names are indexed, and PostgreSQL refuses an oversized index entry.
MAX_ADDRESS_LENGTH = 320
MAX_NAME_LENGTH = 200
REPEATABLE_HEADER_NAMES = ("to", "cc", "bcc")
ENCODED_WORD = r"=\?[!->@-~]+\?[bBqQ]\?[ ->@-~]*\?="
ENCODED_WORDS_PATTERN = re.compile(rf"{ENCODED_WORD}(?:[ \t]*{ENCODED_WORD})*")
# A Q-encoded word in which the sender left non-ASCII characters unencoded.
PARTLY_ENCODED_WORD_PATTERN = re.compile(r"(=\?[!->@-~]+\?[qQ]\?)([^?]*)\?=")
ASCII_RUN_PATTERN = re.compile(r"[ -~]+")
MESSAGE_ID_PATTERN = re.compile(r"<([^<>\s]{1,500})>")
BARE_MESSAGE_ID_PATTERN = re.compile(r"^[^<>\s]{1,250}@[^<>\s]{1,250}$")
# Where Python has strict parsing, it discards a whole header for one malformed address.
ADDRESS_OPTIONS = {"strict": False} if hasattr(email.utils, "supports_strict_parsing") else {}


def parse_headers(raw_headers: bytes) -> Headers:
    headers: dict[str, str] = {}
    for raw_name, raw_value in HeaderParser().parsestr(decode_text(raw_headers)).raw_items():
        name, value = raw_name.lower(), " ".join(raw_value.split())
        if name in headers and name in REPEATABLE_HEADER_NAMES:
            value = f"{headers.pop(name)}, {value}"
        headers.setdefault(name, value[:MAX_HEADER_LENGTH])
    return headers


def decode_adjacent_words(words: re.Match[str]) -> str:
    try:
        fragments = decode_header(words[0])
    except HeaderParseError:
        return words[0]
    # RFC 2231 allows a language after the charset: `utf-8*fr`.
    return "".join(
        decode_text(content, (charset or "").partition("*")[0]) for content, charset in fragments
    )


def split_partly_encoded_word(word: re.Match[str]) -> str:
    return ASCII_RUN_PATTERN.sub(lambda run: f"{word[1]}{run[0]}?=", word[2])


def decode_encoded_words(value: str) -> str:
    """Decode the RFC 2047 words of `value`, and return it on one line."""
    if not value.isascii():
        value = PARTLY_ENCODED_WORD_PATTERN.sub(split_partly_encoded_word, value)
    return " ".join(ENCODED_WORDS_PATTERN.sub(decode_adjacent_words, value).splitlines()).strip()


def decode_display_name(value: str) -> str:
    return decode_encoded_words(value).strip("'\" ")[:MAX_NAME_LENGTH]


def parse_participants(value: str | None) -> list[Participant]:
    if not value:
        return []
    return [
        Participant(name=decode_display_name(name), address=address.lower())
        for name, address in email.utils.getaddresses([value], **ADDRESS_OPTIONS)
        if "@" in address and len(address) <= MAX_ADDRESS_LENGTH
    ]


def parse_sender(value: str) -> Participant:
    """Return the first address of a From header. A header without one becomes the name."""
    senders = parse_participants(value)
    return senders[0] if senders else Participant(name=decode_display_name(value), address="")


def parse_message_ids(value: str) -> list[str]:
    return MESSAGE_ID_PATTERN.findall(value) or BARE_MESSAGE_ID_PATTERN.findall(value)


def parse_date(value: str) -> datetime | None:
    try:
        date = email.utils.parsedate_to_datetime(value)
        return date.replace(tzinfo=date.tzinfo or UTC).astimezone(UTC)
    except (ValueError, OverflowError):
        return None

"""A parser of FETCH responses. IMAPClient's reads one byte at a time, several times slower."""

import re
from collections.abc import Iterable
from itertools import zip_longest

from imapclient.exceptions import ProtocolError

# An atom, a string or a literal; NIL; or a parenthesised list.
Value = bytes | None | list["Value"]
# Values by upper-case item name.
FetchItems = dict[bytes, Value]
# imaplib cuts a response after each literal, and pairs the literal with the text before it.
Fragment = bytes | tuple[bytes, bytes]

QUOTED_STRING = rb'"[^"\\]*(?:\\.[^"\\]*)*"'
SECTION_NAME = rb"(?i:BODY)\[[\w.]*(?: \([^()]*\))?\](?:<\d+>)?"
TOKEN_PATTERN = re.compile(rb'[()]|%b|%b|[^\s()"]+|"' % (QUOTED_STRING, SECTION_NAME))
ESCAPE_PATTERN = re.compile(rb'\\([\\"])')
QUOTE = ord('"')


def append_tokens(text: bytes, open_lists: list[list[Value]]) -> None:
    """Append the values of `text` to the last of `open_lists`, which is a stack."""
    has_escapes = b"\\" in text
    for token in TOKEN_PATTERN.findall(text):
        if token == b"NIL":
            open_lists[-1].append(None)
        elif token == b"(":
            open_lists.append([])
        elif token == b")" and len(open_lists) > 1:
            closed_list = open_lists.pop()
            open_lists[-1].append(closed_list)
        elif token in (b")", b'"'):
            raise ProtocolError(f"FETCH response has an unmatched {token.decode()}")
        elif token[0] == QUOTE:
            content = token[1:-1]
            open_lists[-1].append(ESCAPE_PATTERN.sub(rb"\1", content) if has_escapes else content)
        else:
            open_lists[-1].append(token)


def parse_values(fragments: Iterable[Fragment]) -> list[Value]:
    open_lists: list[list[Value]] = [[]]
    for fragment in fragments:
        if isinstance(fragment, tuple):
            text, literal = fragment
            append_tokens(text.rpartition(b"{")[0], open_lists)
            open_lists[-1].append(literal)
        else:
            append_tokens(fragment, open_lists)
    if len(open_lists) > 1:
        raise ProtocolError("FETCH response has an unmatched (")
    return open_lists[0]


def parse_number(value: Value) -> int:
    if not isinstance(value, bytes) or not value.isdigit():
        raise ProtocolError("FETCH response has a sequence number or UID that is not a number")
    return int(value)


def parse_items(value: Value) -> FetchItems:
    if not isinstance(value, list) or len(value) % 2:
        raise ProtocolError("FETCH response is not a list of names and values")
    pairs = zip(value[::2], value[1::2], strict=True)
    return {name.upper(): item for name, item in pairs if isinstance(name, bytes)}


def parse_fetch_responses(fragments: Iterable[Fragment]) -> dict[int, FetchItems]:
    """Return the items by UID. A server can spread a message's items over several responses."""
    values = parse_values(fragments)
    items_by_uid: dict[int, FetchItems] = {}
    uids_by_sequence_number: dict[int, int] = {}
    for number, value in zip_longest(values[::2], values[1::2]):
        sequence_number, items = parse_number(number), parse_items(value)
        if b"UID" in items:
            uids_by_sequence_number[sequence_number] = parse_number(items[b"UID"])
        if uid := uids_by_sequence_number.get(sequence_number):
            items_by_uid.setdefault(uid, {}).update(items)
    return items_by_uid

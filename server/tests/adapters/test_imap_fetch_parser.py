import pytest
from hypothesis import given
from hypothesis import strategies as st
from imapclient.exceptions import ProtocolError

from courlis.adapters.imap_fetch_parser import parse_fetch_responses
from courlis.adapters.imap_responses import parse_overview

LINE_TEXTS = st.binary().filter(lambda text: b"\n" not in text)
NESTED_VALUES = st.recursive(st.none() | LINE_TEXTS, st.lists, max_leaves=20)


def serialize_value(value):
    if value is None:
        return b"NIL"
    if isinstance(value, list):
        return b"(%b)" % b" ".join(map(serialize_value, value))
    return b'"%b"' % value.replace(b"\\", b"\\\\").replace(b'"', b'\\"')


def parse_item(text):
    return parse_fetch_responses([b"1 (UID 7 ITEM %b)" % text])[7][b"ITEM"]


@given(NESTED_VALUES)
def test_serialized_value_is_parsed_unchanged(value):
    assert parse_item(serialize_value(value)) == value


def test_atoms_may_hold_backslashes_and_brackets():
    assert parse_item(rb"(\Inbox [Gmail]/Tout a[b 007)") == [
        rb"\Inbox",
        b"[Gmail]/Tout",
        b"a[b",
        b"007",
    ]


def test_literals_are_not_parsed():
    fragments = [
        (b"1 (UID 7 BODY[HEADER.FIELDS (From To)] {2}", b'("'),
        (b" body[1.2]<0> {3}", b"NIL"),
        b")",
    ]

    assert parse_fetch_responses(fragments) == {
        7: {b"UID": b"7", b"BODY[HEADER.FIELDS (FROM TO)]": b'("', b"BODY[1.2]<0>": b"NIL"}
    }


def test_responses_for_one_message_are_merged():
    responses = parse_fetch_responses([b"1 (UID 7 MODSEQ (4))", rb"1 (FLAGS (\Seen))"])

    assert responses == {7: {b"UID": b"7", b"MODSEQ": [b"4"], b"FLAGS": [rb"\Seen"]}}


def test_response_without_a_uid_is_left_out():
    assert parse_fetch_responses([rb"1 (FLAGS (\Seen))"]) == {}


@pytest.mark.parametrize(
    "response", [b"1 (UID 7", b"1 (UID 7))", b'1 (UID 7 A "b)', b"1 (UID)", b"1 (UID x)", b"1"]
)
def test_malformed_response_raises(response):
    with pytest.raises(ProtocolError):
        parse_fetch_responses([response])


def test_deeply_nested_structure_is_truncated():
    structure = b"(" * 5000 + b'("text" "plain" NIL NIL NIL "7bit" 5)' + b' "mixed")' * 5000
    responses = parse_fetch_responses([b"1 (UID 7 INTERNALDATE NIL BODYSTRUCTURE %b)" % structure])

    assert parse_overview(7, responses[7]).structure.content_type == "multipart/mixed"

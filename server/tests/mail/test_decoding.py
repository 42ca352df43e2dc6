import base64

import webencodings
from hypothesis import given
from hypothesis import strategies as st

from courlis.core.bulk_statements import split_into_batches
from courlis.mail.charsets import MAIL_ONLY_CODECS, decode_text
from courlis.mail.headers import decode_encoded_words
from courlis.mail.transfer_encodings import decode_chunks

WORD_FRAGMENTS = ["=?utf-8?q?", "=?utf-7?B?", "=?x?b?", "?=", "=00", "=0A", "=", " ", "é", "+2AA-"]


def is_storable(text):
    return b"\x00" not in text.encode()


@given(st.binary(max_size=20))
def test_every_charset_gives_storable_text(content):
    charsets = {*webencodings.LABELS.values(), *MAIL_ONLY_CODECS, "", "unknown"}

    assert all(is_storable(decode_text(content, charset)) for charset in charsets)


@given(st.lists(st.sampled_from(WORD_FRAGMENTS)))
def test_malformed_encoded_words_give_one_storable_line(fragments):
    text = decode_encoded_words("".join(fragments))

    assert is_storable(text)
    assert "\n" not in text


def test_character_split_across_encoded_words_is_joined():
    assert decode_encoded_words("=?utf-8?q?sign=C3?= =?utf-8?q?=A9?=") == "signé"


@given(st.binary(max_size=300), st.integers(1, 100))
def test_base64_is_decoded_whatever_the_chunk_size(content, chunk_size):
    chunks = split_into_batches(base64.encodebytes(content), chunk_size)

    assert b"".join(decode_chunks(chunks, "base64")) == content

"""The words of a message, as the search index stores them.

Words are split and folded here rather than by PostgreSQL's parser, so that indexing, querying and
highlighting share one definition of a word.
"""

import re
from collections.abc import Iterable
from functools import lru_cache
from typing import TypedDict
from zlib import crc32

from courlis.core.text import fold_text
from courlis.core.tsvector import TextSearchVector

MAX_INDEXED_CHARACTERS = 150_000
# Folding can lengthen the text. This keeps a vector below PostgreSQL's limit of 1 MB.
MAX_WORD_SEQUENCE_BYTES = 700_000
MAX_FIELD_WORD_COUNT = 300
MAX_WORD_LENGTH = 64

# Chinese and Japanese have no spaces, so each of their characters is a word.
CJK_RANGES = r"\u3040-\u30ff\u3400-\u9fff"
WORD_PATTERN = re.compile(rf"[^\W_{CJK_RANGES}]{{1,{MAX_WORD_LENGTH}}}|[{CJK_RANGES}]")
ASCII_SEPARATORS = bytes(code for code in range(128) if not chr(code).isalnum())
SEPARATORS_TO_SPACES = bytes.maketrans(ASCII_SEPARATORS, b" " * len(ASCII_SEPARATORS))


class SearchColumns(TypedDict):
    search_vector: TextSearchVector
    word_sequence: str
    word_hashes: bytes


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text[:MAX_INDEXED_CHARACTERS]))


def split_token(token: bytes) -> tuple[bytes, ...]:
    return tuple(map(str.encode, split_words(token.decode())))


split_short_token = lru_cache(maxsize=4096)(split_token)


def split_encoded_words(text: str) -> list[bytes]:
    """Return `split_words(text)` in UTF-8, in half the time: most tokens need no folding."""
    encoded_text = text[:MAX_INDEXED_CHARACTERS].encode()
    words: list[bytes] = []
    for token in encoded_text.lower().translate(SEPARATORS_TO_SPACES).split():
        if len(token) > MAX_WORD_LENGTH:
            words += split_token(token)
        elif token.isascii():
            words.append(token)
        else:
            words += split_short_token(token)
    return words


def build_field_lexemes(field_name: str, words: list[str]) -> list[str]:
    """Return the lexemes that an operator such as `from:` matches. No word has an underscore."""
    return [f"_{field_name}_{word}" for word in words[:MAX_FIELD_WORD_COUNT]]


def hash_words(words: Iterable[bytes]) -> bytes:
    """Return one byte for each word. Its high bit is set, so it is never a LIKE wildcard."""
    return bytes([checksum & 0xFF | 0x80 for checksum in map(crc32, words)])


def build_search_columns(
    subject: str,
    sender: str,
    recipients: Iterable[str],
    body_text: str,
    attachment_names: Iterable[str],
) -> SearchColumns:
    """Return the content of a message's SearchEntry.

    `sender` and each item of `recipients` hold a display name and an address, in any format.
    """
    recipient_text = " ".join(recipients)
    field_lexemes = [
        *build_field_lexemes("from", split_words(sender)),
        *build_field_lexemes("to", split_words(recipient_text)),
        *build_field_lexemes("subject", split_words(subject)),
    ]
    full_text = " ".join([subject, sender, recipient_text, *attachment_names, body_text])
    lexemes = [*map(str.encode, field_lexemes), *split_encoded_words(full_text)]
    word_sequence = b" ".join(lexemes)
    if len(word_sequence) > MAX_WORD_SEQUENCE_BYTES:
        word_sequence = word_sequence[:MAX_WORD_SEQUENCE_BYTES].rpartition(b" ")[0]
        lexemes = word_sequence.split()
    return SearchColumns(
        search_vector=TextSearchVector(set(lexemes)),
        word_sequence=f" {word_sequence.decode()} ",
        word_hashes=hash_words(lexemes),
    )

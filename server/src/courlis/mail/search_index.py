"""The words of a message, as the search index stores them.

Words are split and folded here rather than by PostgreSQL's parser, so that indexing, querying and
highlighting share one definition of a word.
"""

import re
from collections.abc import Iterable
from operator import add
from typing import TypedDict
from zlib import crc32

from courlis.core.text import fold_text

# Keeps a vector below PostgreSQL's limit of 1 MB.
MAX_INDEXED_CHARACTERS = 150_000
MAX_FIELD_WORD_COUNT = 300
MAX_POSITION = 16_383

# Chinese and Japanese have no spaces, so each of their characters is a word.
CJK_RANGES = r"\u3040-\u30ff\u3400-\u9fff"
WORD_PATTERN = re.compile(rf"[^\W_{CJK_RANGES}]{{1,64}}|[{CJK_RANGES}]")
POSITION_SUFFIXES = [f":{position}" for position in range(1, MAX_POSITION + 1)]


class SearchColumns(TypedDict):
    search_vector: str
    word_hashes: bytes


def split_words(text: str) -> list[str]:
    # Folding can lengthen the text, so the limit applies on both sides of it.
    return WORD_PATTERN.findall(fold_text(text[:MAX_INDEXED_CHARACTERS])[:MAX_INDEXED_CHARACTERS])


def build_field_lexemes(field_name: str, words: list[str]) -> list[str]:
    """Return the lexemes that an operator such as `from:` matches. No word has an underscore."""
    return [f"_{field_name}_{word}" for word in words[:MAX_FIELD_WORD_COUNT]]


def hash_words(words: list[str]) -> bytes:
    """Return one byte for each word. Its high bit is set, so it is never a LIKE wildcard."""
    return bytes([checksum & 0xFF | 0x80 for checksum in map(crc32, map(str.encode, words))])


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
    lexemes = [
        *build_field_lexemes("from", split_words(sender)),
        *build_field_lexemes("to", split_words(recipient_text)),
        *build_field_lexemes("subject", split_words(subject)),
        *split_words(" ".join([subject, sender, recipient_text, *attachment_names, body_text])),
    ]
    entries = [*map(add, lexemes, POSITION_SUFFIXES), *set(lexemes[MAX_POSITION:])]
    return SearchColumns(
        search_vector=" ".join(entries), word_hashes=hash_words(lexemes[:MAX_POSITION])
    )

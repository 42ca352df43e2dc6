"""PostgreSQL's binary format of a tsvector, which it reads ten times faster than the text one."""

from collections.abc import Sequence
from dataclasses import dataclass

from psycopg.adapt import Dumper
from psycopg.postgres import types
from psycopg.pq import Format

# PostgreSQL's limits on the position of a lexeme, and on the number of its positions.
MAX_POSITION = 16_383
MAX_POSITION_COUNT = 256

UINT16_SIZE = 2
ENCODED_POSITIONS = [position.to_bytes(UINT16_SIZE) for position in range(1, MAX_POSITION + 1)]
# What follows a lexeme, by the byte length of its positions: a NUL, then their number.
LEXEME_TERMINATORS = {
    count * UINT16_SIZE: b"\0" + count.to_bytes(UINT16_SIZE)
    for count in range(MAX_POSITION_COUNT + 1)
}


@dataclass(frozen=True)
class TextSearchVector:
    """A value for a TSVECTOR column. A lexeme past MAX_POSITION is stored without a position."""

    # UTF-8, in the order of the text.
    lexemes: Sequence[bytes]


class TextSearchVectorDumper(Dumper):
    format = Format.BINARY
    oid = types["tsvector"].oid

    def dump(self, vector: TextSearchVector) -> bytes:
        positions_by_lexeme = dict.fromkeys(vector.lexemes, b"")
        for lexeme, position in zip(vector.lexemes, ENCODED_POSITIONS, strict=False):
            positions_by_lexeme[lexeme] += position
        fields = [len(positions_by_lexeme).to_bytes(4)]
        for lexeme in sorted(positions_by_lexeme):
            positions = positions_by_lexeme[lexeme][: MAX_POSITION_COUNT * UINT16_SIZE]
            fields += (lexeme, LEXEME_TERMINATORS[len(positions)], positions)
        return b"".join(fields)

"""PostgreSQL's binary format of a tsvector, which it reads much faster than the text one."""

from collections.abc import Set
from dataclasses import dataclass

from psycopg.adapt import Dumper
from psycopg.postgres import types
from psycopg.pq import Format

# A NUL, then the number of the lexeme's positions in two bytes.
LEXEME_TERMINATOR = b"\0\0\0"


@dataclass(frozen=True)
class TextSearchVector:
    """A value for a TSVECTOR column: lexemes in UTF-8, without positions."""

    lexemes: Set[bytes]


class TextSearchVectorDumper(Dumper):
    format = Format.BINARY
    oid = types["tsvector"].oid

    def dump(self, vector: TextSearchVector) -> bytes:
        lexeme_count = len(vector.lexemes).to_bytes(4)
        return lexeme_count + LEXEME_TERMINATOR.join([*sorted(vector.lexemes), b""])

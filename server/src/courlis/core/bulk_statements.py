"""Building blocks of statements that cover a batch of rows."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any, TypeVar

from psycopg import sql
from sqlalchemy import ColumnElement, any_, insert, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from courlis.core.database import Base, db

Item = TypeVar("Item")


def match_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like IN, but with one array parameter, because a statement takes at most 65,535."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def insert_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which all have the same keys, without creating ORM objects."""
    if rows:
        db.session.connection().execute(insert(model), rows)


def copy_rows(model: type[Base], rows: Iterable[Mapping[str, object]]) -> None:
    """Insert `rows` with COPY, which stores each row while the next is being produced.

    A row has a value for every column, of a type that psycopg adapts without SQLAlchemy.
    """
    column_names = model.__table__.columns.keys()
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    with db.session.connection().connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row([row[name] for name in column_names])


def split_into_batches(items: Sequence[Item], batch_size: int) -> list[Sequence[Item]]:
    return [items[start : start + batch_size] for start in range(0, len(items), batch_size)]

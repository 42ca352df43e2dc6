"""Building blocks of statements that cover a batch of rows."""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any, TypeVar

from psycopg import sql
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Update, any_, cast, column, func, insert, literal, update
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import InstrumentedAttribute

from courlis.core.database import Base, Entity, db

Item = TypeVar("Item")


def match_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like IN, but with one array parameter, because a statement takes at most 65,535."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def insert_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which all have the same keys, without creating ORM objects."""
    if rows:
        db.session.connection().execute(insert(model), rows)


@cache
def get_column_type_names(model: type[Base]) -> dict[str, str]:
    """Return PostgreSQL's name of each column's type, without a length such as `(32)`."""
    return {
        name: table_column.type.compile(db.engine.dialect).lower().partition("(")[0]
        for name, table_column in model.__table__.columns.items()
    }


def copy_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows` with COPY, which is faster than `insert_rows`.

    A row has a value for every column, of a type that psycopg adapts without SQLAlchemy.
    """
    type_names = get_column_type_names(model)
    statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT BINARY)").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, type_names))
    )
    with db.session.connection().connection.cursor().copy(statement) as copy:
        copy.set_types(list(type_names.values()))
        for row in rows:
            copy.write_row([row[name] for name in type_names])


def build_bulk_update(model: type[Entity], rows: Sequence[Mapping[str, object]]) -> Update:
    """Return one UPDATE for `rows`, which all have the same keys, `id` among them."""
    columns = [column(name, model.__table__.columns[name].type) for name in rows[0]]
    new_values = (
        func.jsonb_to_recordset(cast(literal(to_json(rows).decode()), JSONB))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    return (
        update(model)
        .where(match_any(model.id, (row["id"] for row in rows)), model.id == new_values.c.id)
        .values({name: new_values.c[name] for name in rows[0] if name != "id"})
    )


def split_into_batches(items: Sequence[Item], batch_size: int) -> list[Sequence[Item]]:
    return [items[start : start + batch_size] for start in range(0, len(items), batch_size)]

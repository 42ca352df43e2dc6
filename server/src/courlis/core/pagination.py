"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from courlis.core.database import db
from courlis.core.errors import InvalidInputError
from courlis.core.schemas import ApiModel, RequestModel, check_storable_text

ItemT = TypeVar("ItemT")
SortColumns = Sequence[InstrumentedAttribute[Any]]


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=50, ge=1, le=200)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    statement: Select[ItemT], query: PageQuery, sort_columns: SortColumns, descending: bool = True
) -> tuple[list[ItemT], str | None]:
    """Return one page of `statement` and the next cursor.

    `sort_columns` must be non-nullable and unique together, so end them with the id.
    """
    if query.cursor:
        sort_key = tuple_(*sort_columns)
        cursor_key = decode_cursor(query.cursor, sort_columns)
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = list(db.session.scalars(statement.order_by(*ordering).limit(query.limit + 1)))
    if len(rows) <= query.limit:
        return rows, None
    page_rows = rows[: query.limit]
    return page_rows, encode_cursor([getattr(page_rows[-1], column.key) for column in sort_columns])


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[Any, ...]:
    adapter = get_cursor_adapter(tuple(column.type.python_type for column in sort_columns))
    try:
        values = adapter.validate_json(urlsafe_b64decode(cursor))
        check_storable_text(list(values))
    except ValueError as error:
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a nextCursor of this list"
        ) from error
    return values


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]

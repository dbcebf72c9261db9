"""Keyset pagination. A cursor holds the sort key of the last row of the previous page."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import Any, Generic, TypeVar

from marshmallow import fields, validate
from sqlalchemy import BindParameter, ColumnElement, Select, SQLColumnExpression, and_, bindparam, func, or_, select

from ortak.database import run_statement
from ortak.errors import InvalidFieldError
from ortak.fields import BoundedInteger
from ortak.schemas import RequestSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
STATEMENT_CACHE_SIZE = 128
EPOCH = datetime(1970, 1, 1)
MICROSECOND = timedelta(microseconds=1)

Item = TypeVar("Item")
AnySelect = Select[*tuple[Any, ...]]
SortColumns = tuple[SQLColumnExpression[Any], ...]


@dataclass
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageQuerySchema(RequestSchema):
    cursor = fields.String(load_default=None, validate=validate.Length(max=200))
    limit = BoundedInteger(1, MAX_PAGE_SIZE, load_default=DEFAULT_PAGE_SIZE)


@cache
def create_page_schema(item_schema: type[ResponseSchema]) -> type[ResponseSchema]:
    page_fields = {"items": fields.Nested(item_schema, many=True), "next_cursor": fields.String(allow_none=True)}
    return type(f"{item_schema.__name__.removesuffix('Schema')}PageSchema", (ResponseSchema,), page_fields)


def paginate(
    statement: AnySelect,
    *sort_columns: SQLColumnExpression[Any],
    cursor: str | None,
    limit: int,
    descending: bool = True,
    **parameters: Any,
) -> Page[Any]:
    """Return one page of the first column of `statement`, whose `bindparam`s take `parameters`.

    `sort_columns` are non-null integer or datetime columns that are unique together and end an index.
    """
    start_key = _decode_cursor(cursor, len(sort_columns))
    parameters |= {"row_limit": limit + 1, **{f"start_{index}": value for index, value in enumerate(start_key)}}
    rows = run_statement(_select_page(statement, sort_columns, bool(cursor), descending), parameters).all()
    next_cursor = _encode_cursor(rows[limit - 1][-len(sort_columns) :]) if len(rows) > limit else None
    return Page([row[0] for row in rows[:limit]], next_cursor)


def restrict_to_page(
    statement: AnySelect, *sort_columns: SQLColumnExpression[Any], has_cursor: bool, descending: bool = True
) -> AnySelect:
    """Return `statement` for the rows of a page, and one more that shows whether a next page exists.

    `paginate` binds the cursor and the limit, also in a subquery of the statement that it runs.
    """
    if has_cursor:
        statement = statement.where(_build_cursor_filter(sort_columns, descending))
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    return statement.order_by(*ordering).limit(bindparam("row_limit"))


def build_capped_count(statement: AnySelect, max_count: int) -> Select[int]:
    """Return the query that counts the rows of `statement` up to `max_count`, so that its cost is bounded."""
    return select(func.count()).select_from(statement.limit(max_count).subquery())


def _encode_cursor(values: tuple[int | datetime, ...]) -> str:
    return "_".join(
        f"t{(value - EPOCH) // MICROSECOND}" if isinstance(value, datetime) else str(int(value)) for value in values
    )


def _decode_cursor(cursor: str | None, column_count: int) -> list[int | datetime]:
    if not cursor:
        return []
    parts = cursor.split("_")
    if len(parts) != column_count:
        raise InvalidFieldError("cursor", "invalid")
    try:
        return [EPOCH + int(part[1:]) * MICROSECOND if part[:1] == "t" else int(part) for part in parts]
    except (ValueError, OverflowError) as error:
        raise InvalidFieldError("cursor", "invalid") from error


# For a statement that is a module constant, this saves building the page's statement and its cache key again.
@lru_cache(STATEMENT_CACHE_SIZE)
def _select_page(statement: AnySelect, sort_columns: SortColumns, has_cursor: bool, descending: bool) -> AnySelect:
    page_statement = restrict_to_page(statement, *sort_columns, has_cursor=has_cursor, descending=descending)
    return page_statement.add_columns(*sort_columns)


def _build_cursor_filter(sort_columns: SortColumns, descending: bool) -> ColumnElement[bool]:
    pairs: list[tuple[SQLColumnExpression[Any], BindParameter[Any]]] = [
        (column, bindparam(f"start_{index}")) for index, column in enumerate(sort_columns)
    ]
    # MySQL uses an index range for `a < x OR (a = x AND b < y)`, but not for `(a, b) < (x, y)`.
    alternatives = []
    for index, (column, value) in enumerate(pairs):
        ties = [tied_column == tied_value for tied_column, tied_value in pairs[:index]]
        alternatives.append(and_(*ties, column < value if descending else column > value))
    return or_(*alternatives)

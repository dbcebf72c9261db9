"""Keyset pagination. A cursor holds the sort key of the last row of the previous page."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from typing import Any, Generic, TypeVar

from marshmallow import fields, validate
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, or_, select

from ortak.database import db
from ortak.errors import InvalidFieldError
from ortak.fields import BoundedInteger
from ortak.schemas import RequestSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
EPOCH = datetime(1970, 1, 1)
MICROSECOND = timedelta(microseconds=1)

Item = TypeVar("Item")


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
    statement: Select[*tuple[Any, ...]],
    *sort_columns: SQLColumnExpression[Any],
    cursor: str | None,
    limit: int,
    descending: bool = True,
) -> Page[Any]:
    """Return one page of the first entity or column of `statement`.

    `sort_columns` are non-null integer or datetime columns that are unique together and end an index.
    """
    statement = restrict_to_page(statement, *sort_columns, cursor=cursor, limit=limit, descending=descending)
    rows = db.session.execute(statement.add_columns(*sort_columns)).all()
    next_cursor = _encode_cursor(rows[limit - 1][-len(sort_columns) :]) if len(rows) > limit else None
    return Page([row[0] for row in rows[:limit]], next_cursor)


def restrict_to_page(
    statement: Select[*tuple[Any, ...]],
    *sort_columns: SQLColumnExpression[Any],
    cursor: str | None,
    limit: int,
    descending: bool = True,
) -> Select[*tuple[Any, ...]]:
    """Return `statement` for the `limit` rows after `cursor`, and one more that shows whether a next page exists."""
    if cursor:
        statement = statement.where(_build_cursor_filter(sort_columns, cursor, descending))
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    return statement.order_by(*ordering).limit(limit + 1)


def build_capped_count(statement: Select[*tuple[Any, ...]], max_count: int) -> Select[int]:
    """Return the query that counts the rows of `statement` up to `max_count`, so that its cost is bounded."""
    return select(func.count()).select_from(statement.limit(max_count).subquery())


def count_rows(statement: Select[*tuple[Any, ...]], max_count: int) -> int:
    return db.session.execute(build_capped_count(statement, max_count)).scalar_one()


def _encode_cursor(values: tuple[int | datetime, ...]) -> str:
    return "_".join(
        f"t{(value - EPOCH) // MICROSECOND}" if isinstance(value, datetime) else str(int(value)) for value in values
    )


def _decode_cursor(cursor: str) -> list[int | datetime]:
    return [EPOCH + int(part[1:]) * MICROSECOND if part[:1] == "t" else int(part) for part in cursor.split("_")]


def _build_cursor_filter(
    sort_columns: tuple[SQLColumnExpression[Any], ...], cursor: str, descending: bool
) -> ColumnElement[bool]:
    try:
        pairs = list(zip(sort_columns, _decode_cursor(cursor), strict=True))
    except (ValueError, OverflowError) as error:
        raise InvalidFieldError("cursor", "invalid") from error
    # MySQL uses an index range for `a < x OR (a = x AND b < y)`, but not for `(a, b) < (x, y)`.
    alternatives = []
    for index, (column, value) in enumerate(pairs):
        ties = [tied_column == tied_value for tied_column, tied_value in pairs[:index]]
        alternatives.append(and_(*ties, column < value if descending else column > value))
    return or_(*alternatives)

"""Reading related records as rows and codes, which cost a fraction of mapped objects."""

from collections import namedtuple
from collections.abc import Callable, Sequence
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Row, ScalarSelect, Select, SQLColumnExpression, func, select
from sqlalchemy.orm import Bundle

RowProcessor = Callable[[Row[Any]], Any]


class RecordBundle(Bundle[Any]):
    """The columns of one record as a named tuple, whose attributes read ten times faster than those of a Row.

    The first column is not nullable, and the bundle is None where an outer join finds no record.
    """

    def create_row_processor(
        self, query: Select[Any], procs: Sequence[RowProcessor], labels: Sequence[str]
    ) -> RowProcessor:
        record_type = _create_record_type(tuple(labels))

        def build_record(row: Row[Any]) -> Any:
            values = [read_value(row) for read_value in procs]
            return None if values[0] is None else record_type._make(values)

        return build_record


@cache
def _create_record_type(labels: tuple[str, ...]) -> Any:
    return namedtuple("Record", labels)


def select_codes(
    code: SQLColumnExpression[str], condition: ColumnElement[bool], *, order_by: SQLColumnExpression[Any]
) -> ScalarSelect[str]:
    """Return the subquery for `code` of the child rows that meet `condition`, as one value for `split_codes`."""
    return select(func.aggregate_strings(code, ",").aggregate_order_by(order_by)).where(condition).scalar_subquery()


def split_codes(codes: str | None) -> list[str]:
    return codes.split(",") if codes else []

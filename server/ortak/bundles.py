"""Reading related records as rows and codes, which cost a fraction of mapped objects."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, ScalarSelect, Select, SQLColumnExpression, func, select
from sqlalchemy.orm import Bundle

RowProcessor = Callable[[Row[Any]], Any]


class RecordBundle(Bundle[Any]):
    """The columns of one record, its id first. It is None where an outer join finds no record."""

    def create_row_processor(
        self, query: Select[Any], procs: Sequence[RowProcessor], labels: Sequence[str]
    ) -> RowProcessor:
        build_record = super().create_row_processor(query, procs, labels)
        read_id = procs[0]
        return lambda row: None if read_id(row) is None else build_record(row)


def select_codes(
    code: SQLColumnExpression[str], condition: ColumnElement[bool], *, order_by: SQLColumnExpression[Any]
) -> ScalarSelect[str]:
    """Return the subquery for `code` of the child rows that meet `condition`, as one value for `split_codes`."""
    return select(func.aggregate_strings(code, ",").aggregate_order_by(order_by)).where(condition).scalar_subquery()


def split_codes(codes: str | None) -> list[str]:
    return codes.split(",") if codes else []

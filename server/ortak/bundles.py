"""Lists read related records as rows, which cost a fraction of mapped objects."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import Row, Select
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

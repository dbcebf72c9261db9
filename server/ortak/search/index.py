"""The interface through which a domain indexes and searches its records."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache
from typing import Any

from sqlalchemy import SQLColumnExpression, bindparam

from ortak.database import run_statement
from ortak.pagination import STATEMENT_CACHE_SIZE, AnySelect, Page
from ortak.search.scanning import scan_index
from ortak.search.statements import build_parameters, get_shape, select_matching_rows
from ortak.search.terms import Document, FilterValue, build_criteria
from ortak.search.writing import write_documents


@dataclass(frozen=True)
class SearchIndex:
    """The searchable records of one kind. `name` is unique and has at most 16 ASCII characters."""

    name: str
    # Suits goods, where трубы must find труба, but not people, where Алиева must not find Алиев.
    matches_inflections: bool = False

    def update(self, documents: Mapping[int, Document | None]) -> set[str]:
        """Store the documents by record id, removing those that are None. Return the terms that changed."""
        return write_documents(self.name, documents)

    def search(
        self,
        statement: AnySelect,
        id_column: SQLColumnExpression[int],
        *,
        q: str,
        cursor: str | None,
        limit: int,
        hs_code: str | None = None,
        parameters: Mapping[str, Any] | None = None,
        **filters: FilterValue,
    ) -> Page[Any]:
        """Return a page of the first column of `statement` for the records that match `q` and the filters.

        The conditions of `statement` apply to the page after it is found, so they suit rare exclusions such as
        blocks. A page may be short or empty: only a null cursor ends the list. `parameters` are the values of
        the `bindparam`s of `statement`.
        """
        criteria = build_criteria(q, filters, hs_code, matches_inflections=self.matches_inflections)
        page = scan_index(self.name, criteria, cursor=cursor, limit=limit)
        if not page.items:
            return page
        parameters = {**(parameters or {}), "record_ids": page.items}
        rows = run_statement(_select_by_ids(statement, id_column), parameters).all()
        record_by_id = {row[-1]: row[0] for row in rows}
        records = [record_by_id[record_id] for record_id in page.items if record_id in record_by_id]
        return Page(records, page.next_cursor)

    def restrict_to_matches(
        self, statement: AnySelect, id_column: SQLColumnExpression[int], q: str
    ) -> tuple[AnySelect, dict[str, Any]]:
        """Return `statement` for the rows whose record in `id_column` matches `q`, and the parameters that this adds.

        It costs one key lookup per row tested, so it suits bounded lists such as one member's conversations.
        """
        if not q:
            return statement, {}
        criteria = build_criteria(q, {}, None, matches_inflections=self.matches_inflections)
        return select_matching_rows(statement, id_column, get_shape(criteria)), build_parameters(self.name, criteria)


@lru_cache(STATEMENT_CACHE_SIZE)
def _select_by_ids(statement: AnySelect, id_column: SQLColumnExpression[int]) -> AnySelect:
    return statement.add_columns(id_column).where(id_column.in_(bindparam("record_ids")))


# The catalogue domain writes these three. Any domain may read them.
MEMBER_INDEX = SearchIndex("members")
COMPANY_INDEX = SearchIndex("companies")
PRODUCT_INDEX = SearchIndex("products", matches_inflections=True)

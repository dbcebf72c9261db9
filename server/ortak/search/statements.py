"""The SQL of a scan. Building it costs more than running it, so it is built once per shape of a query.

A shape is the number of prefixes of each criterion. The values are bound by `build_parameters`.
"""

from functools import lru_cache
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    literal,
    or_,
    select,
    union_all,
)

from ortak.pagination import STATEMENT_CACHE_SIZE, AnySelect
from ortak.search.models import SearchDocument, SearchPosting
from ortak.search.terms import Criterion

Shape = tuple[int, ...]

# MySQL turns these forms into index ranges, but neither a row comparison nor the negation of the other.
IS_AFTER_START = or_(
    SearchPosting.term > bindparam("start_term"),
    and_(SearchPosting.term == bindparam("start_term"), SearchPosting.negated_id > bindparam("start_id")),
)
IS_UP_TO_END = or_(
    SearchPosting.term < bindparam("end_term"),
    and_(SearchPosting.term == bindparam("end_term"), SearchPosting.negated_id <= bindparam("end_id")),
)


class PostingKey(NamedTuple):
    term: str
    negated_id: int


def get_shape(criteria: list[Criterion]) -> Shape:
    return tuple(map(len, criteria))


def build_parameters(index_name: str, criteria: list[Criterion]) -> dict[str, Any]:
    prefixes = {
        f"prefix_{criterion_index}_{position}": prefix
        for criterion_index, criterion in enumerate(criteria)
        for position, prefix in enumerate(criterion)
    }
    return {"index_name": index_name, **prefixes}


@lru_cache(STATEMENT_CACHE_SIZE)
def select_scan_ends(shape: Shape, criterion_indexes: tuple[int, ...]) -> CompoundSelect[*tuple[Any, ...]]:
    """Select, with its criterion's index, the posting at `offset` of each criterion that has that many."""
    return union_all(
        *(
            _select_postings(shape, index).add_columns(literal(index)).offset(bindparam("offset")).limit(1)
            for index in criterion_indexes
        )
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def select_matches(shape: Shape, scanned_index: int) -> Select[Any, Any]:
    """Select `limit` postings of the scanned criterion, up to `end_term` and `end_id`, that meet all criteria."""
    other_criteria = [_bind_prefixes(shape, index) for index in range(len(shape)) if index != scanned_index]
    # A record that meets the scanned criterion with several terms is listed at the first of them.
    earlier_terms = func.concat(
        func.substring_index(SearchDocument.terms, func.concat(" ", SearchPosting.term, " "), 1), " "
    )
    return (
        _select_postings(shape, scanned_index)
        .prefix_with("STRAIGHT_JOIN")
        .join(SearchDocument, SearchDocument.record_id == -SearchPosting.negated_id)
        .where(SearchDocument.index_name == bindparam("index_name"), IS_UP_TO_END)
        .where(*(_build_criterion_condition(SearchDocument.terms, prefixes) for prefixes in other_criteria))
        .where(~_build_criterion_condition(earlier_terms, _bind_prefixes(shape, scanned_index)))
        .limit(bindparam("limit"))
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def select_matching_rows(statement: AnySelect, id_column: SQLColumnExpression[int], shape: Shape) -> AnySelect:
    """Select the rows of `statement` whose record in `id_column` meets all criteria."""
    criteria = [_bind_prefixes(shape, index) for index in range(len(shape))]
    # Unlike EXISTS, a scalar subquery cannot become a join that starts from the whole index.
    matching_id = (
        select(SearchDocument.record_id)
        .where(SearchDocument.index_name == bindparam("index_name"), SearchDocument.record_id == id_column)
        .where(*(_build_criterion_condition(SearchDocument.terms, prefixes) for prefixes in criteria))
        .correlate_except(SearchDocument)
        .scalar_subquery()
    )
    return statement.where(matching_id.is_not(None))


def _build_criterion_condition(
    terms: SQLColumnExpression[str], prefixes: list[ColumnElement[str]]
) -> ColumnElement[bool]:
    """Return the condition that one of the space-separated `terms` starts with one of `prefixes`."""
    return or_(*(func.instr(terms, func.concat(" ", prefix)) > 0 for prefix in prefixes))


def _bind_prefixes(shape: Shape, criterion_index: int) -> list[ColumnElement[str]]:
    return [bindparam(f"prefix_{criterion_index}_{position}") for position in range(shape[criterion_index])]


def _select_postings(shape: Shape, criterion_index: int) -> Select[Any, Any]:
    """The collation of `term` ignores trailing spaces, so the range of a prefix that ends in one is a single term."""
    prefixes = _bind_prefixes(shape, criterion_index)
    return (
        select(SearchPosting.term, SearchPosting.negated_id)
        .where(SearchPosting.index_name == bindparam("index_name"), IS_AFTER_START)
        .where(or_(*(SearchPosting.term.between(prefix, func.concat(prefix, "~")) for prefix in prefixes)))
        .order_by(SearchPosting.term, SearchPosting.negated_id)
    )

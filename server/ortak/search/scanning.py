"""Finds one page of record ids at a cost that does not depend on the size of the index.

A scan reads the postings of the rarest criterion in key order and checks the other criteria against each
posting's document. It stops at a full page or after SCAN_LIMIT postings, so a page can be short, or empty, and
still have a next cursor.
"""

import re
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, literal, or_, select, union_all

from ortak.database import db
from ortak.errors import InvalidFieldError
from ortak.pagination import Page
from ortak.search.models import SearchDocument, SearchPosting
from ortak.search.terms import Criterion

SCAN_LIMIT = 600
MAX_PROBED_CRITERION_COUNT = 8
CURSOR_PATTERN = re.compile(r"([0-9])~([!-}]+)~(-[0-9]{1,18})")


class PostingKey(NamedTuple):
    term: str
    negated_id: int


def scan_index(index_name: str, criteria: list[Criterion], *, cursor: str | None, limit: int) -> Page[int]:
    if cursor:
        scanned_index, start = _decode_cursor(cursor, len(criteria))
        candidate_indexes = [scanned_index]
    else:
        start = None
        candidate_indexes = list(range(min(len(criteria), MAX_PROBED_CRITERION_COUNT)))
    # With one criterion every posting is a match, so `limit` alone bounds the scan.
    ends = _find_scan_ends(index_name, criteria, candidate_indexes, start) if len(criteria) > 1 else {}
    # The rarest criterion is one whose postings all fit in a scan, or else the one that reaches the oldest record.
    scanned_index = max(candidate_indexes, key=lambda index: ends[index].negated_id if index in ends else 0)
    end = ends.get(scanned_index)

    statement = _select_matches(index_name, criteria, scanned_index, start)
    if end:
        statement = statement.where(~_build_after_condition(end))
    keys = [PostingKey(*row) for row in db.session.connection().execute(statement.limit(limit + 1))]
    last_key = keys[limit - 1] if len(keys) > limit else end
    next_cursor = f"{scanned_index}~{last_key.term}~{last_key.negated_id}" if last_key else None
    return Page([-key.negated_id for key in keys[:limit]], next_cursor)


def build_criterion_condition(terms: SQLColumnExpression[str], criterion: Criterion) -> ColumnElement[bool]:
    """Return the condition that the space-separated `terms` meet `criterion`."""
    return or_(*(terms.contains(f" {prefix}", autoescape=True) for prefix in criterion))


def _decode_cursor(cursor: str, criterion_count: int) -> tuple[int, PostingKey]:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if not match or int(match[1]) >= criterion_count:
        raise InvalidFieldError("cursor", "invalid")
    return int(match[1]), PostingKey(match[2], int(match[3]))


def _find_scan_ends(
    index_name: str, criteria: list[Criterion], candidate_indexes: list[int], start: PostingKey | None
) -> dict[int, PostingKey]:
    """Return the key at which a scan would stop, for each candidate criterion that has SCAN_LIMIT postings left."""
    probes = [
        _select_postings(index_name, criteria[index], start).add_columns(literal(index)).offset(SCAN_LIMIT - 1).limit(1)
        for index in candidate_indexes
    ]
    rows = db.session.connection().execute(union_all(*probes))
    return {index: PostingKey(term, negated_id) for term, negated_id, index in rows}


def _select_postings(index_name: str, criterion: Criterion, start: PostingKey | None) -> Select[Any, Any]:
    statement = (
        select(SearchPosting.term, SearchPosting.negated_id)
        .where(SearchPosting.index_name == index_name)
        .where(or_(*(SearchPosting.term.between(prefix, f"{prefix}~") for prefix in criterion)))
        .order_by(SearchPosting.term, SearchPosting.negated_id)
    )
    return statement.where(_build_after_condition(start)) if start else statement


def _select_matches(
    index_name: str, criteria: list[Criterion], scanned_index: int, start: PostingKey | None
) -> Select[Any, Any]:
    other_criteria = criteria[:scanned_index] + criteria[scanned_index + 1 :]
    # A record that meets the scanned criterion with several terms is listed at the first of them.
    earlier_terms = func.substring_index(SearchDocument.terms, func.concat(" ", SearchPosting.term, " "), 1)
    return (
        _select_postings(index_name, criteria[scanned_index], start)
        .prefix_with("STRAIGHT_JOIN")
        .join(SearchDocument, SearchDocument.record_id == -SearchPosting.negated_id)
        .where(SearchDocument.index_name == index_name)
        .where(*(build_criterion_condition(SearchDocument.terms, criterion) for criterion in other_criteria))
        .where(~build_criterion_condition(earlier_terms, criteria[scanned_index]))
    )


def _build_after_condition(key: PostingKey) -> ColumnElement[bool]:
    same_term = and_(SearchPosting.term == key.term, SearchPosting.negated_id > key.negated_id)
    return or_(SearchPosting.term > key.term, same_term)

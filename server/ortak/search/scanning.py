"""Finds one page of record ids at a cost that does not depend on the size of the index.

A scan reads the postings of the rarest criterion in key order and checks the other criteria against each
posting's document. It stops at a full page or after SCAN_LIMIT postings, so a page can be short, or empty, and
still have a next cursor.
"""

import re
from typing import Any

from ortak.database import run_statement
from ortak.errors import InvalidFieldError
from ortak.pagination import Page
from ortak.search.statements import PostingKey, Shape, build_parameters, get_shape, select_matches, select_scan_ends
from ortak.search.terms import Criterion

SCAN_LIMIT = 400
MAX_PROBED_CRITERION_COUNT = 8
CURSOR_PATTERN = re.compile(r"([0-9])~([!-}]+)~(-[0-9]{1,18})")
# These sort before and after every posting.
FIRST_KEY = PostingKey("", 0)
LAST_KEY = PostingKey("~", 0)


def scan_index(index_name: str, criteria: list[Criterion], *, cursor: str | None, limit: int) -> Page[int]:
    shape = get_shape(criteria)
    candidate_indexes, start = _decode_cursor(cursor, len(criteria))
    parameters = build_parameters(index_name, criteria) | {"start_term": start.term, "start_id": start.negated_id}
    scanned_index, end = _plan_scan(shape, candidate_indexes, parameters)

    parameters |= {"end_term": end.term, "end_id": end.negated_id, "limit": limit + 1}
    rows = run_statement(select_matches(shape, scanned_index), parameters).all()
    last_key = PostingKey(*rows[limit - 1]) if len(rows) > limit else end
    next_cursor = None if last_key == LAST_KEY else f"{scanned_index}~{last_key.term}~{last_key.negated_id}"
    return Page([-negated_id for _, negated_id in rows[:limit]], next_cursor)


def _decode_cursor(cursor: str | None, criterion_count: int) -> tuple[tuple[int, ...], PostingKey]:
    """Return the indexes of the criteria that may be scanned, and the key to start after."""
    if not cursor:
        return tuple(range(min(criterion_count, MAX_PROBED_CRITERION_COUNT))), FIRST_KEY
    match = CURSOR_PATTERN.fullmatch(cursor)
    if not match or int(match[1]) >= criterion_count:
        raise InvalidFieldError("cursor", "invalid")
    return (int(match[1]),), PostingKey(match[2], int(match[3]))


def _plan_scan(shape: Shape, candidate_indexes: tuple[int, ...], parameters: dict[str, Any]) -> tuple[int, PostingKey]:
    """Return the index of the rarest candidate criterion, and the key at which its scan stops."""
    if len(shape) == 1:
        # Every posting is a match, so the page size bounds the scan.
        return 0, LAST_KEY
    statement = select_scan_ends(shape, candidate_indexes)
    rows = run_statement(statement, {**parameters, "offset": SCAN_LIMIT - 1})
    end_by_index = dict.fromkeys(candidate_indexes, LAST_KEY)
    end_by_index |= {index: PostingKey(term, negated_id) for term, negated_id, index in rows}
    # The rarest is one whose postings all fit in a scan, or else the one whose scan reaches the oldest record.
    return max(end_by_index.items(), key=lambda item: item[1].negated_id)

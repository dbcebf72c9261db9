"""Stores documents, writing only the postings that differ from the stored ones."""

from collections import defaultdict
from collections.abc import Mapping

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.mysql import insert

from ortak.database import run_statement
from ortak.search.models import SearchDocument, SearchPosting
from ortak.search.terms import Document, build_terms

LOCK_DOCUMENTS = (
    select(SearchDocument.record_id, SearchDocument.terms)
    .where(SearchDocument.index_name == bindparam("index_name"), SearchDocument.record_id.in_(bindparam("record_ids")))
    .with_for_update()
)
INSERT_DOCUMENT = insert(SearchDocument)
UPSERT_DOCUMENT = INSERT_DOCUMENT.on_duplicate_key_update(terms=INSERT_DOCUMENT.inserted.terms)
INSERT_POSTING = insert(SearchPosting).prefix_with("IGNORE")
DELETE_DOCUMENTS = delete(SearchDocument).where(
    SearchDocument.index_name == bindparam("index_name"), SearchDocument.record_id.in_(bindparam("record_ids"))
)
DELETE_POSTINGS = delete(SearchPosting).where(
    SearchPosting.index_name == bindparam("index_name"),
    SearchPosting.term.in_(bindparam("terms")),
    SearchPosting.negated_id.in_(bindparam("negated_ids")),
)


def write_documents(index_name: str, documents: Mapping[int, Document | None]) -> set[str]:
    """Store each document, or remove it if it is None. Return the terms that were added or removed."""
    stored_terms = _lock_stored_terms(index_name, list(documents))
    changed_terms: dict[int, set[str]] = {}
    added_postings: list[tuple[str, int]] = []
    ids_by_removed_terms: dict[frozenset[str], list[int]] = defaultdict(list)
    for record_id, document in documents.items():
        old_terms = stored_terms.get(record_id, set())
        new_terms = build_terms(document) if document else set()
        if new_terms != old_terms:
            changed_terms[record_id] = new_terms
            added_postings += [(term, -record_id) for term in new_terms - old_terms]
            ids_by_removed_terms[frozenset(old_terms - new_terms)].append(record_id)
    _store_terms(index_name, changed_terms)
    for terms, record_ids in ids_by_removed_terms.items():
        _delete_postings(index_name, terms, record_ids)
    _insert_postings(index_name, added_postings)
    return {term for term, _ in added_postings}.union(*ids_by_removed_terms)


def join_terms(terms: set[str]) -> str:
    return f" {' '.join(sorted(terms))} "


def _lock_stored_terms(index_name: str, record_ids: list[int]) -> dict[int, set[str]]:
    rows = run_statement(LOCK_DOCUMENTS, {"index_name": index_name, "record_ids": record_ids})
    return {record_id: set(terms.split()) for record_id, terms in rows}


def _store_terms(index_name: str, terms_by_id: dict[int, set[str]]) -> None:
    rows = [
        {"index_name": index_name, "record_id": record_id, "terms": join_terms(terms)}
        for record_id, terms in terms_by_id.items()
        if terms
    ]
    if rows:
        run_statement(UPSERT_DOCUMENT, rows)
    if removed_ids := [record_id for record_id, terms in terms_by_id.items() if not terms]:
        run_statement(DELETE_DOCUMENTS, {"index_name": index_name, "record_ids": removed_ids})


def _delete_postings(index_name: str, terms: frozenset[str], record_ids: list[int]) -> None:
    if terms:
        negated_ids = [-record_id for record_id in record_ids]
        run_statement(DELETE_POSTINGS, {"index_name": index_name, "terms": sorted(terms), "negated_ids": negated_ids})


def _insert_postings(index_name: str, postings: list[tuple[str, int]]) -> None:
    if postings:
        rows = [{"index_name": index_name, "term": term, "negated_id": key} for term, key in sorted(postings)]
        run_statement(INSERT_POSTING, rows)

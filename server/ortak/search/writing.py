"""Stores documents, writing only the postings that differ from the stored ones."""

from collections.abc import Mapping

from sqlalchemy import bindparam, delete, select, tuple_
from sqlalchemy.dialects.mysql import insert

from ortak.database import db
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


def write_documents(index_name: str, documents: Mapping[int, Document | None]) -> set[str]:
    """Store each document, or remove it if it is None. Return the terms that were added or removed."""
    stored_terms = _lock_stored_terms(index_name, list(documents))
    changed_terms: dict[int, set[str]] = {}
    added_postings: list[tuple[str, int]] = []
    removed_postings: list[tuple[str, int]] = []
    for record_id, document in documents.items():
        old_terms = stored_terms.get(record_id, set())
        new_terms = build_terms(document) if document else set()
        if new_terms != old_terms:
            changed_terms[record_id] = new_terms
            added_postings += [(term, -record_id) for term in new_terms - old_terms]
            removed_postings += [(term, -record_id) for term in old_terms - new_terms]
    _store_terms(index_name, changed_terms)
    _delete_postings(index_name, removed_postings)
    _insert_postings(index_name, added_postings)
    return {term for term, _ in added_postings + removed_postings}


def join_terms(terms: set[str]) -> str:
    return f" {' '.join(sorted(terms))} "


def _lock_stored_terms(index_name: str, record_ids: list[int]) -> dict[int, set[str]]:
    rows = db.session.execute(LOCK_DOCUMENTS, {"index_name": index_name, "record_ids": record_ids})
    return {record_id: set(terms.split()) for record_id, terms in rows}


def _store_terms(index_name: str, terms_by_id: dict[int, set[str]]) -> None:
    rows = [
        {"index_name": index_name, "record_id": record_id, "terms": join_terms(terms)}
        for record_id, terms in terms_by_id.items()
        if terms
    ]
    if rows:
        db.session.connection().execute(UPSERT_DOCUMENT, rows)
    if removed_ids := [record_id for record_id, terms in terms_by_id.items() if not terms]:
        db.session.connection().execute(DELETE_DOCUMENTS, {"index_name": index_name, "record_ids": removed_ids})


def _delete_postings(index_name: str, postings: list[tuple[str, int]]) -> None:
    if postings:
        key = tuple_(SearchPosting.index_name, SearchPosting.term, SearchPosting.negated_id)
        keys = [(index_name, *posting) for posting in postings]
        db.session.connection().execute(delete(SearchPosting).where(key.in_(keys)))


def _insert_postings(index_name: str, postings: list[tuple[str, int]]) -> None:
    if postings:
        rows = [{"index_name": index_name, "term": term, "negated_id": key} for term, key in sorted(postings)]
        db.session.connection().execute(INSERT_POSTING, rows)

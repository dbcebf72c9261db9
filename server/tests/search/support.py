from ortak.search.scanning import scan_index
from ortak.search.terms import Document, build_criteria, build_terms


def is_found(query, text):
    """Apply the index's matching rule without the database."""
    terms = [f"{term} " for term in build_terms(Document([text]))]
    return all(any(term.startswith(criterion) for term in terms) for criterion in build_criteria(query, {}, None))


def list_pages(index, q="", *, limit=20, **filters):
    """Return the record ids of every page of a search."""
    criteria = build_criteria(q, filters, None)
    pages = [scan_index(index.name, criteria, cursor=None, limit=limit)]
    while pages[-1].next_cursor:
        pages.append(scan_index(index.name, criteria, cursor=pages[-1].next_cursor, limit=limit))
    return [page.items for page in pages]


def list_ids(index, q="", **options):
    return [record_id for page in list_pages(index, q, **options) for record_id in page]

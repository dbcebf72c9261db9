"""The directory of listed organisations, and a member's own."""

from typing import Any

from sqlalchemy import bindparam, select

from ortak.organisations.models import (
    IS_LISTED_ORGANISATION,
    ORGANISATION_SUMMARY,
    Membership,
    Organisation,
)
from ortak.pagination import Page, paginate
from ortak.rows import Row, pack_row
from ortak.search.index import SearchIndex
from ortak.search.terms import Document
from ortak.users.current import Caller

ORGANISATION_INDEX = SearchIndex("organisations")

SELECT_LISTED_ORGANISATIONS = select(ORGANISATION_SUMMARY).where(IS_LISTED_ORGANISATION)
SELECT_MEMBERSHIPS = (
    select(pack_row(Membership.organisation_id, Membership.role, organisation=ORGANISATION_SUMMARY))
    .join_from(Membership, Organisation)
    .where(Membership.user_id == bindparam("user_id"))
)
SELECT_MEMBERSHIPS_IN_ROLE = SELECT_MEMBERSHIPS.where(Membership.role == bindparam("role"))


def build_organisation_document(organisation: Organisation) -> Document:
    return Document(
        primary_texts=[organisation.name],
        secondary_texts=[organisation.city, organisation.description],
        filters={"kind": organisation.kind, "country": organisation.country},
    )


def index_organisation(organisation: Organisation) -> None:
    document = build_organisation_document(organisation) if organisation.is_listed else None
    ORGANISATION_INDEX.update({organisation.id: document})


def search_organisations(*, q: str, cursor: str | None, limit: int, **filters: Any) -> Page[Row]:
    return ORGANISATION_INDEX.search(
        SELECT_LISTED_ORGANISATIONS, Organisation.id, q=q, cursor=cursor, limit=limit, **filters
    )


def list_own_memberships(user: Caller, *, role: str | None = None, cursor: str | None, limit: int) -> Page[Row]:
    statement = SELECT_MEMBERSHIPS_IN_ROLE if role else SELECT_MEMBERSHIPS
    sort_columns = (Membership.joined_at, Membership.organisation_id)
    return paginate(statement, *sort_columns, cursor=cursor, limit=limit, user_id=user.id, role=role)

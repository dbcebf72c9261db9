"""The directory, which lists the certified profiles of visible members."""

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from ortak.database import db
from ortak.errors import NotFoundError
from ortak.experts.models import ExpertProfile
from ortak.pagination import Page
from ortak.search.index import SearchIndex
from ortak.search.terms import Document
from ortak.users.blocks import build_block_condition
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User

EXPERT_INDEX = SearchIndex("experts")

LISTED_PROFILES = (
    select(ExpertProfile)
    .join(ExpertProfile.member)
    .where(User.expert_type.is_not(None), IS_VISIBLE_USER)
    .options(contains_eager(ExpertProfile.member).load_only(*MEMBER_SUMMARY_COLUMNS))
)


def build_expert_document(member: User, expert_type: str, languages: list[str], countries: list[str]) -> Document:
    return Document(
        primary_texts=[member.name],
        secondary_texts=[member.title, member.company_name, member.city],
        filters={"type": expert_type, "language": languages, "country": countries},
    )


def index_expert(profile: ExpertProfile) -> None:
    member = profile.member
    document = build_expert_document(member, profile.type, list(profile.languages), list(profile.countries))
    EXPERT_INDEX.update({member.id: document if profile.is_approved and member.is_visible else None})


def search_experts(viewer: User, *, q: str, cursor: str | None, limit: int, **filters: str) -> Page[ExpertProfile]:
    statement = LISTED_PROFILES.where(~build_block_condition(viewer.id, User.id)).options(
        selectinload(ExpertProfile.language_rows), selectinload(ExpertProfile.country_rows)
    )
    return EXPERT_INDEX.search(statement, ExpertProfile.user_id, q=q, cursor=cursor, limit=limit, **filters)


def get_listed_expert(viewer: User, user_id: int) -> ExpertProfile:
    statement = LISTED_PROFILES.where(User.id == user_id, ~build_block_condition(viewer.id, user_id)).options(
        joinedload(ExpertProfile.language_rows)
    )
    profile = db.session.scalars(statement).unique().one_or_none()
    if profile is None:
        raise NotFoundError("Expert", user_id)
    return profile

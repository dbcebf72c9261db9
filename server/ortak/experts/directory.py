"""The directory, which lists the certified profiles of visible members."""

from dataclasses import dataclass

from sqlalchemy import ScalarSelect, SQLColumnExpression, bindparam, func, select
from sqlalchemy.orm import contains_eager, joinedload, load_only, with_expression

from ortak.database import db
from ortak.errors import NotFoundError
from ortak.experts.models import ExpertCountry, ExpertLanguage, ExpertProfile
from ortak.pagination import Page
from ortak.search.index import SearchIndex
from ortak.search.terms import Document
from ortak.users.blocks import build_block_condition
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User

EXPERT_INDEX = SearchIndex("experts")

LISTED_PROFILES = (
    select(ExpertProfile)
    .join(ExpertProfile.member)
    .where(User.expert_type.is_not(None), IS_VISIBLE_USER, ~build_block_condition(bindparam("viewer_id"), User.id))
    .options(contains_eager(ExpertProfile.member).load_only(*MEMBER_SUMMARY_COLUMNS))
)
SELECT_PROFILE = LISTED_PROFILES.where(User.id == bindparam("user_id")).options(joinedload(ExpertProfile.language_rows))


def _select_codes(model: type[ExpertLanguage | ExpertCountry], code: SQLColumnExpression[str]) -> ScalarSelect[str]:
    codes = func.aggregate_strings(code, ",").aggregate_order_by(model.position)
    return select(codes).where(model.user_id == ExpertProfile.user_id).scalar_subquery()


DIRECTORY_PROFILES = LISTED_PROFILES.options(
    load_only(ExpertProfile.type),
    with_expression(ExpertProfile.language_codes, _select_codes(ExpertLanguage, ExpertLanguage.language)),
    with_expression(ExpertProfile.country_codes, _select_codes(ExpertCountry, ExpertCountry.country)),
)


@dataclass(frozen=True)
class ExpertSummary:
    user_id: int
    member: User
    type: str
    languages: list[str]
    countries: list[str]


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


def search_experts(viewer: User, *, q: str, cursor: str | None, limit: int, **filters: str) -> Page[ExpertSummary]:
    page = EXPERT_INDEX.search(
        DIRECTORY_PROFILES,
        ExpertProfile.user_id,
        q=q,
        cursor=cursor,
        limit=limit,
        parameters={"viewer_id": viewer.id},
        **filters,
    )
    return Page([_summarise_profile(profile) for profile in page.items], page.next_cursor)


def get_listed_expert(viewer: User, user_id: int) -> ExpertProfile:
    profile = db.session.scalars(SELECT_PROFILE, {"viewer_id": viewer.id, "user_id": user_id}).unique().one_or_none()
    if profile is None:
        raise NotFoundError("Expert", user_id)
    return profile


def _summarise_profile(profile: ExpertProfile) -> ExpertSummary:
    languages, countries = profile.language_codes.split(","), profile.country_codes.split(",")
    return ExpertSummary(profile.user_id, profile.member, profile.type, languages, countries)

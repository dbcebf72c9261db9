"""The directory, which lists the certified profiles of visible members."""

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import contains_eager, joinedload

from ortak.database import db
from ortak.errors import NotFoundError
from ortak.experts.models import ExpertCertificate, ExpertProfile
from ortak.media.models import MEDIA_COLUMNS
from ortak.pagination import Page
from ortak.rows import Row, pack_row
from ortak.search.index import SearchIndex
from ortak.search.terms import Document
from ortak.users.blocks import build_block_condition
from ortak.users.current import Caller
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User, pack_member

EXPERT_INDEX = SearchIndex("experts")

CERTIFICATES_OPTION = (
    joinedload(ExpertProfile.certificate_rows)
    .joinedload(ExpertCertificate.media, innerjoin=True)
    .load_only(*MEDIA_COLUMNS)
)
IS_LISTED = and_(
    User.expert_type.is_not(None), IS_VISIBLE_USER, ~build_block_condition(bindparam("viewer_id"), User.id)
)
SELECT_LISTED_PROFILE = (
    select(ExpertProfile)
    .join(ExpertProfile.member)
    .where(User.id == bindparam("user_id"), IS_LISTED)
    .options(contains_eager(ExpertProfile.member).load_only(*MEMBER_SUMMARY_COLUMNS), CERTIFICATES_OPTION)
)
SELECT_DIRECTORY = (
    select(
        pack_row(
            ExpertProfile.user_id,
            ExpertProfile.type,
            ExpertProfile.languages,
            ExpertProfile.countries,
            member=pack_member(),
        )
    )
    .join_from(ExpertProfile, User)
    .where(IS_LISTED)
)


def build_expert_document(member: User, expert_type: str, languages: list[str], countries: list[str]) -> Document:
    return Document(
        primary_texts=[member.name],
        secondary_texts=[member.title, member.company_name, member.city],
        filters={"type": expert_type, "language": languages, "country": countries},
    )


def index_expert(profile: ExpertProfile) -> None:
    member = profile.member
    document = build_expert_document(member, profile.type, profile.languages, profile.countries)
    EXPERT_INDEX.update({member.id: document if profile.is_approved and member.is_visible else None})


def search_experts(viewer: Caller, *, q: str, cursor: str | None, limit: int, **filters: str) -> Page[Row]:
    return EXPERT_INDEX.search(
        SELECT_DIRECTORY,
        ExpertProfile.user_id,
        q=q,
        cursor=cursor,
        limit=limit,
        parameters={"viewer_id": viewer.id},
        **filters,
    )


def get_listed_expert(viewer: Caller, user_id: int) -> ExpertProfile:
    parameters = {"viewer_id": viewer.id, "user_id": user_id}
    profile = db.session.scalars(SELECT_LISTED_PROFILE, parameters).unique().one_or_none()
    if profile is None:
        raise NotFoundError("Expert", user_id)
    return profile

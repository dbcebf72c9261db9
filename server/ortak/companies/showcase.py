"""A company as one member sees it."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.orm import load_only

from ortak.companies.access import get_company_profile
from ortak.companies.models import Company
from ortak.database import db
from ortak.users.blocks import build_block_condition
from ortak.users.models import IS_VISIBLE_USER, MEMBER_SUMMARY_COLUMNS, User

SELECT_CONTACT = (
    select(User)
    .where(User.company_id == bindparam("company_id"), User.company_role == "admin", IS_VISIBLE_USER)
    .where(~build_block_condition(bindparam("viewer_id"), User.id))
    .order_by(User.company_joined_at, User.id)
    .options(load_only(*MEMBER_SUMMARY_COLUMNS))
    .limit(1)
)


@dataclass(frozen=True)
class Showcase:
    """The attributes that depend on the viewer. All others are read from `company`."""

    company: Company
    contact: User | None
    viewer_role: str | None

    def __getattr__(self, name: str) -> Any:
        return getattr(self.company, name)

    @property
    def verification(self) -> str:
        """Only the team learns of a pending or rejected verification."""
        return self.company.verification if self.viewer_role or self.company.verified else "none"


def get_showcase(viewer: User, company_id: int) -> Showcase:
    return build_showcase(viewer, get_company_profile(company_id))


def build_showcase(viewer: User, company: Company) -> Showcase:
    return Showcase(company, find_contact(viewer, company.id), get_viewer_role(viewer, company.id))


def get_viewer_role(viewer: User, company_id: int) -> str | None:
    return viewer.company_role if viewer.company_id == company_id else None


def find_contact(viewer: User, company_id: int) -> User | None:
    """Return the longest-serving admin whom `viewer` can message."""
    return db.session.scalar(SELECT_CONTACT, {"company_id": company_id, "viewer_id": viewer.id})

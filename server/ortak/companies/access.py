"""Loading and locking a company, and who may act for it.

The company's lock orders all changes to it, its team and its products.
"""

from collections.abc import Iterable, Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from ortak.companies.models import Company
from ortak.database import db, get_record, run_statement
from ortak.errors import ForbiddenError, NotFoundError
from ortak.rows import Row, pack_row
from ortak.users.current import Caller
from ortak.users.models import User

PROFILE_OPTIONS = (joinedload(Company.sector_rows), joinedload(Company.export_country_rows))
LOCK_PROFILE = (
    select(Company)
    .filter_by(id=bindparam("company_id"), hidden_at=None)
    .options(*PROFILE_OPTIONS)
    .with_for_update()
    .execution_options(populate_existing=True)
)
LOCK_TEAM = (
    select(User)
    .filter_by(company_id=bindparam("company_id"))
    .order_by(User.company_joined_at, User.id)
    .options(joinedload(User.sector_rows))
    .with_for_update()
    .execution_options(populate_existing=True)
)
SELECT_TEAM_ROLES = select(pack_row(User.id, User.company_role)).where(User.company_id == bindparam("company_id"))
SELECT_ADMIN_IDS = select(User.id).where(User.company_id.in_(bindparam("company_ids")), User.company_role == "admin")


def get_administered_company_id(user: Caller) -> int:
    """Return the id of the company that `user` is an admin of, or refuse."""
    if user.company_id is None:
        raise ForbiddenError("company_required", f"Member {user.id} belongs to no company.")
    check_company_admin(user, user.company_id)
    return user.company_id


def check_company_admin(user: Caller, company_id: int) -> None:
    if user.company_id != company_id or not user.is_company_admin:
        raise _build_admin_required_error(user, company_id)


def get_visible_company(company_id: int, *, lock: bool = False) -> Company:
    company = get_record(Company, company_id, lock=lock)
    if company.hidden_at is not None:
        raise NotFoundError("Company", company_id)
    return company


def lock_profile_if_visible(company_id: int) -> Company | None:
    """Lock a company for a change that sends `company_changed`, whose receivers read its sectors and countries."""
    return db.session.scalars(LOCK_PROFILE, {"company_id": company_id}).unique().one_or_none()


def lock_company_profile(company_id: int) -> Company:
    company = lock_profile_if_visible(company_id)
    if company is None:
        raise NotFoundError("Company", company_id)
    return company


def lock_administered_company(user: Caller, company_id: int) -> tuple[Company, Sequence[Row]]:
    """Lock the company that `user` is an admin of, and return it with the result of `list_team_roles`."""
    company = lock_company_profile(company_id)
    # The lock's previous holder may have demoted or removed `user`.
    team = list_team_roles(company_id)
    _check_is_team_admin(user, company, team)
    return company, team


def lock_team(company: Company) -> list[User]:
    """Return the members of the locked `company`, the longest-serving first."""
    return list(db.session.scalars(LOCK_TEAM, {"company_id": company.id}).unique())


def lock_administered_team(user: Caller, company: Company) -> list[User]:
    """Return the members of the locked `company`, or refuse unless `user` is one of its admins."""
    team = lock_team(company)
    _check_is_team_admin(user, company, team)
    return team


def get_admin_ids(team: Iterable[User | Row]) -> list[int]:
    return [member.id for member in team if member.is_company_admin]


def list_admin_ids(company_ids: Iterable[int]) -> list[int]:
    return list(run_statement(SELECT_ADMIN_IDS, {"company_ids": list(company_ids)}).scalars())


def list_team_roles(company_id: int) -> Sequence[Row]:
    """Return the id and the role of each team member."""
    return run_statement(SELECT_TEAM_ROLES, {"company_id": company_id}).scalars().all()


def _check_is_team_admin(user: Caller, company: Company, team: Iterable[User | Row]) -> None:
    if user.id not in get_admin_ids(team):
        raise _build_admin_required_error(user, company.id)


def _build_admin_required_error(user: Caller, company_id: int) -> ForbiddenError:
    return ForbiddenError("admin_required", f"Member {user.id} is not an admin of company {company_id}.")

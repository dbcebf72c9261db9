"""Who may act for a company."""

from collections.abc import Iterable

from sqlalchemy import bindparam, select

from ortak.companies.models import Company
from ortak.database import db, get_record
from ortak.errors import ForbiddenError, NotFoundError
from ortak.users.models import User

SELECT_TEAM_IDS = select(User.id).where(User.company_id == bindparam("company_id"))


def get_administered_company_id(user: User) -> int:
    """Return the id of the company that `user` is an admin of, or refuse."""
    if user.company_id is None:
        raise ForbiddenError("company_required", f"Member {user.id} belongs to no company.")
    check_company_admin(user, user.company_id)
    return user.company_id


def check_company_admin(user: User, company_id: int) -> None:
    if user.company_id != company_id or not user.is_company_admin:
        raise ForbiddenError("admin_required", f"Member {user.id} is not an admin of company {company_id}.")


def get_visible_company(company_id: int, *, lock: bool = False) -> Company:
    company = get_record(Company, company_id, lock=lock)
    if company.hidden_at is not None:
        raise NotFoundError("Company", company_id)
    return company


def lock_administered_company(user: User, company_id: int) -> Company:
    """Lock the company that `user` is an admin of. This lock orders all changes to it, its team and its products."""
    company = get_visible_company(company_id, lock=True)
    # The lock's previous holder may have demoted or removed `user`.
    db.session.refresh(user, ["company_id", "company_role"])
    check_company_admin(user, company_id)
    return company


def list_admin_ids(company_ids: Iterable[int]) -> list[int]:
    statement = select(User.id).where(User.company_id.in_(list(company_ids)), User.company_role == "admin")
    return list(db.session.scalars(statement))


def list_team_ids(company_id: int) -> list[int]:
    return list(db.session.scalars(SELECT_TEAM_IDS, {"company_id": company_id}))

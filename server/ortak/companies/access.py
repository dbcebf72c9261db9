"""Who may act for a company."""

from collections.abc import Iterable

from sqlalchemy import select

from ortak.database import db
from ortak.errors import ForbiddenError
from ortak.users.models import User


def get_administered_company_id(user: User) -> int:
    """Return the id of the company that `user` is an admin of, or refuse."""
    if user.company_id is None:
        raise ForbiddenError("company_required", f"Member {user.id} belongs to no company.")
    check_company_admin(user, user.company_id)
    return user.company_id


def check_company_admin(user: User, company_id: int) -> None:
    if user.company_id != company_id or not user.is_company_admin:
        raise ForbiddenError("admin_required", f"Member {user.id} is not an admin of company {company_id}.")


def list_admin_ids(company_ids: Iterable[int]) -> list[int]:
    statement = select(User.id).where(User.company_id.in_(list(company_ids)), User.company_role == "admin")
    return list(db.session.scalars(statement))

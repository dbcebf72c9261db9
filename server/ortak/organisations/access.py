"""Who may see an organisation and act for it."""

from sqlalchemy import bindparam, select

from ortak.database import db, get_record, run_statement
from ortak.errors import ForbiddenError, NotFoundError
from ortak.organisations.models import Membership, Organisation
from ortak.users.current import Caller

# A member's memberships and join requests together, which bounds every query over them.
MAX_ORGANISATION_COUNT = 100
MAX_ADMIN_COUNT = 20

SELECT_MEMBERSHIP = select(Membership).filter_by(
    organisation_id=bindparam("organisation_id"), user_id=bindparam("user_id")
)
SELECT_ROLE = SELECT_MEMBERSHIP.with_only_columns(Membership.role)
SELECT_ADMIN_IDS = select(Membership.user_id).filter_by(organisation_id=bindparam("organisation_id"), role="admin")
SELECT_ORGANISATION_IDS = select(Membership.organisation_id).filter_by(user_id=bindparam("user_id"))


def list_organisation_ids(user_id: int) -> list[int]:
    """Return the ids of the organisations that `user_id` belongs to, in any role."""
    return list(run_statement(SELECT_ORGANISATION_IDS, {"user_id": user_id}).scalars())


def find_membership(organisation_id: int, user_id: int) -> Membership | None:
    return db.session.scalar(SELECT_MEMBERSHIP, {"organisation_id": organisation_id, "user_id": user_id})


def get_role(organisation_id: int, user_id: int) -> str | None:
    """Return `admin`, `member`, or None for anyone else."""
    return db.session.scalar(SELECT_ROLE, {"organisation_id": organisation_id, "user_id": user_id})


def list_admin_ids(organisation_id: int) -> list[int]:
    return list(run_statement(SELECT_ADMIN_IDS, {"organisation_id": organisation_id}).scalars())


def get_visible_organisation(viewer: Caller, organisation_id: int, *, lock: bool = False) -> Organisation:
    """Return the organisation. Only its members and moderators see one that is not listed.

    With `lock`, the row lock orders all changes to the organisation, its members and its join requests.
    """
    organisation = get_record(Organisation, organisation_id, lock=lock)
    may_see = organisation.is_listed or viewer.is_moderator or get_role(organisation_id, viewer.id) is not None
    if organisation.hidden_at is not None or not may_see:
        raise NotFoundError("Organisation", organisation_id)
    return organisation


def get_administered_organisation(user: Caller, organisation_id: int, *, lock: bool = False) -> Organisation:
    organisation = get_visible_organisation(user, organisation_id, lock=lock)
    if get_role(organisation_id, user.id) != "admin":
        message = f"Member {user.id} is not an admin of organisation {organisation_id}."
        raise ForbiddenError("organisation_admin_required", message)
    return organisation

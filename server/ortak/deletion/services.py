"""Deleting an account, and what that would do to the member's company and organisations."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from ortak.companies.models import Company
from ortak.database import db, get_record
from ortak.deletion.erasure import erase_account
from ortak.deletion.models import PendingPurge
from ortak.deletion.tasks import delete_notifications_about_member
from ortak.organisations.models import Membership, Organisation
from ortak.tasks import enqueue_task
from ortak.users.models import User

Outcome = Literal["continues", "changes_admin", "closes"]


@dataclass(frozen=True)
class Effect:
    type: Literal["company", "organisation"]
    id: int
    name: str
    outcome: Outcome


def delete_account(user: User) -> None:
    """Hide the member now and schedule the purge. This is never refused."""
    company_id = user.company_id
    erase_account(user)
    statement = insert(PendingPurge).values(user_id=user.id, company_id=company_id)
    db.session.execute(statement.on_duplicate_key_update(user_id=user.id))
    enqueue_task(delete_notifications_about_member, user.id)


def list_effects(user: User) -> list[Effect]:
    """Return the outcome for the member's company, then for each organisation that they administer."""
    return [*_list_company_effects(user), *_list_organisation_effects(user)]


def _list_company_effects(user: User) -> list[Effect]:
    if user.company_id is None:
        return []
    company = get_record(Company, user.company_id)
    statement = select(User.company_role).where(User.company_id == company.id, User.id != user.id).distinct()
    other_roles = db.session.scalars(statement).all()
    outcome = _get_outcome(has_other_member=bool(other_roles), has_other_admin="admin" in other_roles)
    return [Effect("company", company.id, company.name, outcome)]


def _list_organisation_effects(user: User) -> list[Effect]:
    administered_ids = select(Membership.organisation_id).filter_by(user_id=user.id, role="admin")
    other_admins = select(Membership.user_id).where(
        Membership.organisation_id == Organisation.id, Membership.role == "admin", Membership.user_id != user.id
    )
    statement = (
        select(Organisation.id, Organisation.name, Organisation.member_count, other_admins.exists())
        .where(Organisation.id.in_(administered_ids))
        .order_by(Organisation.id)
    )
    effects = []
    for organisation_id, name, member_count, has_other_admin in db.session.execute(statement):
        outcome = _get_outcome(has_other_member=member_count > 1, has_other_admin=has_other_admin)
        effects.append(Effect("organisation", organisation_id, name, outcome))
    return effects


def _get_outcome(*, has_other_member: bool, has_other_admin: bool) -> Outcome:
    if not has_other_member:
        return "closes"
    return "continues" if has_other_admin else "changes_admin"

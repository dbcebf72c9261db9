"""Deleting an account, and what that would do to the member's company and organisations."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from ortak.companies.models import Company
from ortak.database import db, run_statement
from ortak.deletion.erasure import erase_account
from ortak.deletion.models import PendingPurge
from ortak.deletion.tasks import delete_notifications_about_member
from ortak.notifications.removal import purge_notifications_about
from ortak.organisations.models import Membership, Organisation
from ortak.tasks import enqueue_task
from ortak.users.current import Caller
from ortak.users.models import User

Outcome = Literal["continues", "changes_admin", "closes"]

NOTIFICATION_BATCH_SIZE = 50

INSERT_PENDING_PURGE = insert(PendingPurge).on_duplicate_key_update(user_id=PendingPurge.user_id)
COLLEAGUES = select(User.id).where(User.company_id == Company.id, User.id != bindparam("user_id"))
SELECT_COMPANY_FACTS = select(
    Company.id, Company.name, COLLEAGUES.exists(), COLLEAGUES.where(User.company_role == "admin").exists()
).where(Company.id == bindparam("company_id"))
ADMINS = select(Membership.organisation_id).filter_by(role="admin")
SELECT_ORGANISATION_FACTS = (
    select(
        Organisation.id,
        Organisation.name,
        Organisation.member_count > 1,
        ADMINS.where(
            Membership.organisation_id == Organisation.id, Membership.user_id != bindparam("user_id")
        ).exists(),
    )
    .where(Organisation.id.in_(ADMINS.where(Membership.user_id == bindparam("user_id"))))
    .order_by(Organisation.id)
)
# Each selects an id, a name, whether there is another member, and whether there is another admin.
FACTS_BY_TYPE = {"company": SELECT_COMPANY_FACTS, "organisation": SELECT_ORGANISATION_FACTS}


@dataclass(frozen=True)
class Effect:
    type: str
    id: int
    name: str
    outcome: Outcome


def delete_account(user: Caller) -> None:
    """Hide the member now and schedule the purge. This is never refused."""
    company_id = user.company_id
    erase_account(user)
    run_statement(INSERT_PENDING_PURGE, {"user_id": user.id, "company_id": company_id})
    # Other members' notifications hold a copy of the name, so they do not wait for the purge.
    if purge_notifications_about(user.id, NOTIFICATION_BATCH_SIZE) == NOTIFICATION_BATCH_SIZE:
        enqueue_task(delete_notifications_about_member, user.id)


def list_effects(user: Caller) -> list[Effect]:
    """Return the outcome for the member's company, then for each organisation that they administer."""
    parameters = {"user_id": user.id, "company_id": user.company_id}
    return [
        Effect(effect_type, record_id, name, _get_outcome(has_other_member=has_member, has_other_admin=has_admin))
        for effect_type, statement in FACTS_BY_TYPE.items()
        for record_id, name, has_member, has_admin in db.session.execute(statement, parameters)
    ]


def _get_outcome(*, has_other_member: bool, has_other_admin: bool) -> Outcome:
    if not has_other_member:
        return "closes"
    return "continues" if has_other_admin else "changes_admin"

"""Tells companies of a change: every team member's screens refresh, and the admins are notified."""

from collections.abc import Collection

from sqlalchemy import bindparam, select, union_all

from ortak.companies.models import Company
from ortak.database import db
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.services import notify_users
from ortak.realtime import emit_records_changed
from ortak.trade import notifications
from ortak.trade.models import UNDECIDED_OFFER_STATUSES, Offer, RequestMatch, TradeRequest
from ortak.users.blocks import build_block_condition
from ortak.users.models import User

SELECT_TEAM_IDS = select(User.id).where(User.company_id.in_(bindparam("company_ids")))
SELECT_ADMIN_IDS = SELECT_TEAM_IDS.where(User.company_role == "admin")
SELECT_UNBLOCKED_ADMIN_IDS = SELECT_ADMIN_IDS.where(~build_block_condition(bindparam("owner_id"), User.id))
SELECT_READER_IDS = union_all(
    select(User.id).where(User.company_id == bindparam("buyer_company_id")),
    select(User.id)
    .join(RequestMatch, RequestMatch.company_id == User.company_id)
    .where(RequestMatch.request_id == bindparam("request_id")),
)
SELECT_NEGOTIATING_SUPPLIER_IDS = select(Offer.supplier_company_id).where(
    Offer.request_id == bindparam("request_id"), Offer.status.in_(UNDECIDED_OFFER_STATUSES)
)
# A closed company has no team, and gives one row without a member.
SELECT_TEAMS = (
    select(Company.id.label("company_id"), Company.name, User.id.label("user_id"), User.company_role)
    .outerjoin(User, User.company_id == Company.id)
    .where(Company.id.in_(bindparam("company_ids")))
)


def emit_request_changed(request: TradeRequest, company_ids: Collection[int]) -> None:
    member_ids = db.session.scalars(SELECT_TEAM_IDS, {"company_ids": list(company_ids)})
    emit_records_changed(member_ids, ("request", request.id), ("offer", None))


def emit_request_changed_to_readers(request: TradeRequest) -> None:
    parameters = {"request_id": request.id, "buyer_company_id": request.company_id}
    emit_records_changed(db.session.scalars(SELECT_READER_IDS, parameters), ("request", request.id), ("offer", None))


def list_negotiating_supplier_ids(request: TradeRequest) -> list[int]:
    return list(db.session.scalars(SELECT_NEGOTIATING_SUPPLIER_IDS, {"request_id": request.id}))


def notify_of_request(request: TradeRequest, kind: NotificationKind, company_ids: Collection[int]) -> None:
    if not company_ids:
        return
    # An admin who has a block with the request's owner still sees the match, but is not told of it.
    statement = SELECT_UNBLOCKED_ADMIN_IDS if kind is notifications.REQUEST_MATCHED else SELECT_ADMIN_IDS
    admin_ids = db.session.scalars(statement, {"company_ids": list(company_ids), "owner_id": request.owner_id}).all()
    parameters = {"company": request.company.name, "title": request.title}
    notify_users(admin_ids, kind, path=f"requests/{request.id}", actor_id=request.owner_id, **parameters)


def deliver_offer_change(offer: Offer, kind: NotificationKind, acting_side: str, actor: User | None) -> None:
    request = offer.request
    acting_company_id = offer.buyer_company_id if acting_side == "buyer" else offer.supplier_company_id
    rows = db.session.execute(SELECT_TEAMS, {"company_ids": offer.company_ids}).all()
    emit_records_changed((row.user_id for row in rows if row.user_id), ("offer", offer.id), ("request", request.id))
    notify_users(
        (row.user_id for row in rows if row.company_id != acting_company_id and row.company_role == "admin"),
        kind,
        path=f"offers/{offer.id}",
        actor_id=actor.id if actor else None,
        company=next(row.name for row in rows if row.company_id == acting_company_id),
        title=request.title,
    )

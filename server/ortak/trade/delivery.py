"""Tells companies of a change: every team member's screens refresh, and the admins are notified."""

from collections.abc import Collection

from sqlalchemy import bindparam, false, select

from ortak.companies.models import Company
from ortak.database import db
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.services import notify_users
from ortak.realtime import emit_records_changed
from ortak.trade import notifications
from ortak.trade.models import UNDECIDED_OFFER_STATUSES, Offer, RequestMatch, TradeRequest
from ortak.users.blocks import build_block_condition
from ortak.users.models import User

SELECT_TEAM_MEMBERS = select(User.id, User.company_id, User.company_role).where(
    User.company_id.in_(bindparam("company_ids"))
)
SELECT_COMPANY_NAME = select(Company.name).filter_by(id=bindparam("company_id"))


def emit_request_changed(request: TradeRequest, company_ids: Collection[int]) -> None:
    member_ids = db.session.scalars(SELECT_TEAM_MEMBERS, {"company_ids": list(company_ids)})
    emit_records_changed(member_ids, ("request", request.id), ("offer", None))


def emit_request_changed_to_readers(request: TradeRequest) -> None:
    supplier_ids = db.session.scalars(select(RequestMatch.company_id).filter_by(request_id=request.id))
    emit_request_changed(request, [request.company_id, *supplier_ids])


def list_negotiating_supplier_ids(request: TradeRequest) -> list[int]:
    statement = select(Offer.supplier_company_id).where(
        Offer.request_id == request.id, Offer.status.in_(UNDECIDED_OFFER_STATUSES)
    )
    return list(db.session.scalars(statement))


def notify_of_request(request: TradeRequest, kind: NotificationKind, company_ids: Collection[int]) -> None:
    if not company_ids:
        return
    # An admin who has a block with the request's owner still sees the match, but is not told of it.
    is_excluded = build_block_condition(request.owner_id, User.id) if kind is notifications.REQUEST_MATCHED else false()
    admin_ids = db.session.scalars(
        select(User.id).where(User.company_id.in_(company_ids), User.company_role == "admin", ~is_excluded)
    ).all()
    parameters = {"company": request.company.name, "title": request.title}
    notify_users(admin_ids, kind, path=f"requests/{request.id}", actor_id=request.owner_id, **parameters)


def deliver_offer_change(offer: Offer, kind: NotificationKind, acting_side: str, actor: User | None) -> None:
    request = offer.request
    acting_company_id = offer.buyer_company_id if acting_side == "buyer" else offer.supplier_company_id
    members = db.session.execute(SELECT_TEAM_MEMBERS, {"company_ids": offer.company_ids}).all()
    emit_records_changed((member.id for member in members), ("offer", offer.id), ("request", request.id))
    notify_users(
        (member.id for member in members if member.company_id != acting_company_id and member.company_role == "admin"),
        kind,
        path=f"offers/{offer.id}",
        actor_id=actor.id if actor else None,
        company=db.session.scalars(SELECT_COMPANY_NAME, {"company_id": acting_company_id}).one(),
        title=request.title,
    )

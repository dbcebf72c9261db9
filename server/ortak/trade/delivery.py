"""Tells companies of a change: every team member's screens refresh, and the admins are notified."""

from collections.abc import Collection

from sqlalchemy import JSON, bindparam, func, select, union_all

from ortak.companies.models import Company
from ortak.database import run_statement
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.push import RECIPIENT, RECIPIENT_COLUMNS
from ortak.notifications.services import notify_recipients
from ortak.realtime import emit_records_changed
from ortak.rows import pack_list, pack_row
from ortak.trade import notifications
from ortak.trade.models import IS_UNDECIDED_OFFER, Offer, RequestMatch, TradeRequest
from ortak.users.blocks import build_block_condition
from ortak.users.current import Caller
from ortak.users.models import User

IS_IN_COMPANIES = User.company_id.in_(bindparam("company_ids"))
# A hundred ids cost the driver less as one JSON array than as rows.
SELECT_TEAM_IDS = select(func.json_arrayagg(User.id, type_=JSON)).where(IS_IN_COMPANIES)
READERS = union_all(
    select(User.id).where(User.company_id == bindparam("buyer_company_id")),
    select(User.id)
    .join(RequestMatch, RequestMatch.company_id == User.company_id)
    .where(RequestMatch.request_id == bindparam("request_id")),
).subquery()
SELECT_READER_IDS = select(func.json_arrayagg(READERS.c.id, type_=JSON))
SELECT_ADMINS = select(RECIPIENT).where(IS_IN_COMPANIES, User.company_role == "admin")
SELECT_UNBLOCKED_ADMINS = SELECT_ADMINS.where(~build_block_condition(bindparam("owner_id"), User.id))
SELECT_COMPANY_NAME = select(Company.name).filter_by(id=bindparam("company_id"))
SELECT_NEGOTIATING_SUPPLIER_IDS = select(Offer.supplier_company_id).where(
    Offer.request_id == bindparam("request_id"), IS_UNDECIDED_OFFER
)
TEAM = pack_list(
    pack_row(User.id, User.company_role, *RECIPIENT_COLUMNS), User.company_id == Company.id, order_by=User.id
)
SELECT_TEAMS = select(pack_row(Company.id, Company.name, team=TEAM)).where(Company.id.in_(bindparam("company_ids")))


def emit_request_changed(request: TradeRequest, company_ids: Collection[int]) -> None:
    member_ids = run_statement(SELECT_TEAM_IDS, {"company_ids": list(company_ids)}).scalar()
    emit_records_changed(member_ids or [], ("request", request.id), ("offer", None))


def emit_request_changed_to_readers(request: TradeRequest) -> None:
    parameters = {"request_id": request.id, "buyer_company_id": request.company_id}
    member_ids = run_statement(SELECT_READER_IDS, parameters).scalar()
    emit_records_changed(member_ids or [], ("request", request.id), ("offer", None))


def list_negotiating_supplier_ids(request: TradeRequest) -> list[int]:
    return list(run_statement(SELECT_NEGOTIATING_SUPPLIER_IDS, {"request_id": request.id}).scalars())


def notify_of_request(request: TradeRequest, kind: NotificationKind, company_ids: Collection[int]) -> None:
    if not company_ids:
        return
    # An admin who has a block with the request's owner still sees the match, but is not told of it.
    statement = SELECT_UNBLOCKED_ADMINS if kind is notifications.REQUEST_MATCHED else SELECT_ADMINS
    admins = run_statement(statement, {"company_ids": list(company_ids), "owner_id": request.owner_id}).scalars().all()
    company_name = run_statement(SELECT_COMPANY_NAME, {"company_id": request.company_id}).scalar_one()
    parameters = {"company": company_name, "title": request.title}
    notify_recipients(admins, kind, path=f"requests/{request.id}", actor_id=request.owner_id, **parameters)


def deliver_offer_change(offer: Offer, kind: NotificationKind, acting_side: str, actor: Caller | None) -> None:
    companies = run_statement(SELECT_TEAMS, {"company_ids": offer.company_ids}).scalars()
    company_by_id = {company.id: company for company in companies}
    buyer, supplier = company_by_id[offer.buyer_company_id], company_by_id[offer.supplier_company_id]
    acting_company, other_company = (buyer, supplier) if acting_side == "buyer" else (supplier, buyer)
    member_ids = [member.id for member in buyer.team + supplier.team]
    emit_records_changed(member_ids, ("offer", offer.id), ("request", offer.request_id))
    notify_recipients(
        (member for member in other_company.team if member.is_company_admin),
        kind,
        path=f"offers/{offer.id}",
        actor_id=actor.id if actor else None,
        company=acting_company.name,
        title=offer.request.title,
    )

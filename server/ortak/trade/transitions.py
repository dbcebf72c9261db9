"""Status changes, with the stored stages and totals that follow from them. The request must be locked."""

from sqlalchemy import bindparam, func, or_, select, update

from ortak.clock import get_utc_now
from ortak.database import run_statement
from ortak.notifications.kinds import NotificationKind
from ortak.trade import delivery, notifications
from ortak.trade.models import (
    IS_UNDECIDED_OFFER,
    STAGE_BY_REQUEST_STATUS,
    Offer,
    RequestMatch,
    Revision,
    TradeRequest,
)
from ortak.users.current import Caller

SELECT_OFFER_TOTALS = (
    select(
        Offer.status, Revision.currency, func.count().label("offer_count"), func.min(Revision.unit_price).label("price")
    )
    .join(Offer.latest_revision)
    .where(Offer.request_id == bindparam("request_id"), or_(IS_UNDECIDED_OFFER, Offer.status == "accepted"))
    .group_by(Offer.status, Revision.currency)
)
UPDATE_MATCH_STAGES = (
    update(RequestMatch)
    .where(RequestMatch.request_id == bindparam("target_request_id"), RequestMatch.stage != "dismissed")
    .values(stage=bindparam("new_stage"), is_new=False)
)
UPDATE_OFFER_STAGES = (
    update(Offer)
    .where(Offer.request_id == bindparam("target_request_id"), IS_UNDECIDED_OFFER)
    .values(stage=bindparam("new_stage"), updated_at=bindparam("now"))
)
REJECT_OFFERS = UPDATE_OFFER_STAGES.values(status="rejected", decided_at=bindparam("now"))


def set_request_status(request: TradeRequest, status: str) -> None:
    previous_stage = request.stage
    request.status = status
    request.stage = STAGE_BY_REQUEST_STATUS[status]
    request.updated_at = get_utc_now()
    if previous_stage not in ("draft", request.stage):
        _set_supplier_stages(request, "active" if request.stage == "active" else "ended")


def end_request(request: TradeRequest, status: str) -> None:
    """Close or expire the request. Its undecided offers keep their status, so that an extension revives them."""
    recipient_ids = delivery.list_negotiating_supplier_ids(request)
    set_request_status(request, status)
    if status == "expired":
        delivery.notify_of_request(request, notifications.REQUEST_EXPIRED, [request.company_id, *recipient_ids])
    else:
        delivery.notify_of_request(request, notifications.REQUEST_CLOSED, recipient_ids)
    delivery.emit_request_changed_to_readers(request)


def set_offer_decision(offer: Offer, status: str, actor: Caller | None) -> None:
    offer.status = status
    offer.stage = "awarded" if status == "accepted" else "ended"
    offer.decided_by_id = actor.id if actor else None
    offer.decided_at = offer.updated_at = get_utc_now()


def reject_undecided_offers(request: TradeRequest) -> None:
    """Reject them without a deciding member, which is how an award to another offer is recorded."""
    run_statement(REJECT_OFFERS, {"target_request_id": request.id, "new_stage": "ended", "now": get_utc_now()})


def finish_offer_change(offer: Offer, kind: NotificationKind, acting_side: str, actor: Caller | None) -> None:
    update_offer_totals(offer.request)
    delivery.deliver_offer_change(offer, kind, acting_side, actor)


def _set_supplier_stages(request: TradeRequest, stage: str) -> None:
    parameters = {"target_request_id": request.id, "new_stage": stage}
    run_statement(UPDATE_MATCH_STAGES, parameters)
    run_statement(UPDATE_OFFER_STAGES, {**parameters, "now": request.updated_at})


def update_offer_totals(request: TradeRequest) -> None:
    groups = run_statement(SELECT_OFFER_TOTALS, {"request_id": request.id}).all()
    has_one_currency = len({group.currency for group in groups}) == 1
    request.undecided_offer_count = sum(group.offer_count for group in groups if group.status != "accepted")
    request.sent_offer_count = sum(group.offer_count for group in groups if group.status == "sent")
    request.lowest_price = min(group.price for group in groups) if has_one_currency else None
    request.lowest_price_currency = groups[0].currency if has_one_currency else None
    request.updated_at = get_utc_now()

"""Requests and offers as one member sees them: the record's own attributes, and those that depend on the reader."""

from typing import Any

from ortak.companies.models import Company
from ortak.trade.access import build_offer_context, build_request_context, get_counterpart_id
from ortak.trade.models import UNDECIDED_OFFER_STATUSES, Offer, RequestMatch, TradeRequest
from ortak.trade.rules import RESTRICTIONS, ActionContext, find_refusals
from ortak.users.models import User

# The side that has to answer the latest revision.
TURN_BY_OFFER_STATUS = {"sent": "buyer", "countered": "supplier"}


class RecordView:
    def __init__(self, record: TradeRequest | Offer, context: ActionContext) -> None:
        self.record = record
        self.side = context.side
        refusals = find_refusals(context)
        self.allowed_actions = [action for action, refusal in refusals.items() if refusal is None]
        self.restriction = next((refusal for refusal in refusals.values() if refusal in RESTRICTIONS), None)

    def __getattr__(self, name: str) -> Any:
        return getattr(self.record, name)


class OfferView(RecordView):
    def __init__(self, user: User, offer: Offer, blocked_ids: set[int]) -> None:
        is_blocked = get_counterpart_id(user, offer) in blocked_ids
        super().__init__(offer, build_offer_context(user, offer, is_blocked=is_blocked))
        self.is_your_turn = offer.request.is_active and TURN_BY_OFFER_STATUS.get(offer.status) == self.side
        self.contact: User | None = None

    @property
    def decision(self) -> dict[str, Any] | None:
        if self.status in UNDECIDED_OFFER_STATUSES:
            return None
        is_awarded_elsewhere = self.status == "rejected" and self.decided_by_id is None
        kind = "awarded_elsewhere" if is_awarded_elsewhere else self.status
        return {"kind": kind, "author": self.decided_by, "at": self.decided_at}


class RequestView(RecordView):
    """`progress` is the buyer's and `match` the supplier's, so that a supplier learns nothing of its competitors."""

    def __init__(self, user: User, request: TradeRequest, match: RequestMatch | None) -> None:
        super().__init__(request, build_request_context(user, request, match))
        self.progress: dict[str, Any] | None = None
        self.match: dict[str, Any] | None = None
        self.offers: list[OfferView] = []
        self.is_your_turn = False


def create_buyer_view(user: User, request: TradeRequest, first_suppliers: list[Company]) -> RequestView:
    view = RequestView(user, request, None)
    view.is_your_turn = request.is_active and request.sent_offer_count > 0
    view.progress = {
        "match_count": request.match_count,
        "offer_count": request.offer_count,
        "lowest_price": request.lowest_price,
        "lowest_price_currency": request.lowest_price_currency,
        "first_suppliers": first_suppliers,
        "preferred_company_id": request.preferred_company_id,
    }
    return view


def create_supplier_view(user: User, match: RequestMatch) -> RequestView:
    request, offer = match.request, match.offer
    view = RequestView(user, request, match)
    view.is_your_turn = request.is_active and offer is not None and TURN_BY_OFFER_STATUS.get(offer.status) == "supplier"
    view.match = {
        "is_new": match.is_new,
        "is_dismissed": match.stage == "dismissed",
        "offer_id": offer and offer.id,
        "offer_status": offer and offer.status,
    }
    return view

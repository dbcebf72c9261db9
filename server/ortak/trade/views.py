"""Requests and offers as one member sees them: the row's own values, and those that depend on the reader."""

from typing import Any

from ortak.rows import Row
from ortak.trade.access import build_offer_context, build_request_context
from ortak.trade.models import UNDECIDED_OFFER_STATUSES
from ortak.trade.rules import RESTRICTIONS, ActionContext, find_refusals
from ortak.users.current import Caller

# What the schemas of an offer and of a request dump.
OfferView = dict[str, Any]
RequestView = dict[str, Any]

# The side that has to answer the latest revision.
TURN_BY_OFFER_STATUS = {"sent": "buyer", "countered": "supplier"}


def build_offer_view(user: Caller, offer: Row, request: Row) -> OfferView:
    context = build_offer_context(user, offer, request, is_blocked=offer.has_block)
    return {
        **offer._asdict(),
        **_describe_actions(context),
        "is_your_turn": context.is_request_active and TURN_BY_OFFER_STATUS.get(offer.status) == context.side,
        "payment_terms_revision_id": offer.payment_terms_source.id,
        "payment_terms_lang": offer.payment_terms_source.source_lang,
    }


def describe_decision(offer: Row) -> dict[str, Any] | None:
    if offer.status in UNDECIDED_OFFER_STATUSES:
        return None
    is_awarded_elsewhere = offer.status == "rejected" and offer.decided_by is None
    kind = "awarded_elsewhere" if is_awarded_elsewhere else offer.status
    return {"kind": kind, "author": offer.decided_by, "at": offer.decided_at}


def build_buyer_view(user: Caller, request: Row, first_suppliers: list[Row]) -> RequestView:
    context = build_request_context(user, request, None)
    return {
        **_describe_request(request, context),
        "is_your_turn": context.is_request_active and request.sent_offer_count > 0,
        "progress": {
            "match_count": request.match_count,
            "offer_count": request.offer_count,
            "lowest_price": request.lowest_price,
            "lowest_price_currency": request.lowest_price_currency,
            "first_suppliers": first_suppliers,
            "preferred_company_id": request.preferred_company_id,
        },
        "match": None,
    }


def build_supplier_view(user: Caller, request: Row) -> RequestView:
    """A supplier gets no `progress`, so that it learns nothing of its competitors."""
    match, offer = request.match, request.match.offer
    context = build_request_context(user, request, match)
    offer_status = offer and offer.status
    return {
        **_describe_request(request, context),
        "is_your_turn": context.is_request_active and TURN_BY_OFFER_STATUS.get(offer_status) == "supplier",
        "progress": None,
        "match": {
            "is_new": match.is_new,
            "is_dismissed": context.is_dismissed,
            "offer_id": offer and offer.id,
            "offer_status": offer_status,
        },
    }


def _describe_request(request: Row, context: ActionContext) -> dict[str, Any]:
    return {**request._asdict(), **_describe_actions(context), "current_status": context.status}


def _describe_actions(context: ActionContext) -> dict[str, Any]:
    refusals = find_refusals(context)
    return {
        "side": context.side,
        "allowed_actions": [action for action, refusal in refusals.items() if refusal is None],
        "restriction": next((refusal for refusal in refusals.values() if refusal in RESTRICTIONS), None),
    }

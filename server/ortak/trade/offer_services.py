from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from ortak.clock import get_utc_now
from ortak.companies.models import CompanyDealCount
from ortak.database import db, run_statement
from ortak.errors import ConflictError, ForbiddenError
from ortak.rows import pack_row
from ortak.trade import delivery, notifications
from ortak.trade.access import check_request_action, get_side, lock_offer, lock_request_state
from ortak.trade.deadlines import calculate_expiry
from ortak.trade.models import UNDECIDED_OFFER_STATUSES, Offer, Revision
from ortak.trade.rows import TERMS_COLUMNS
from ortak.trade.rules import check_action
from ortak.trade.transitions import (
    finish_offer_change,
    reject_undecided_offers,
    set_offer_decision,
    set_request_status,
    update_offer_totals,
)
from ortak.translation.detection import detect_language
from ortak.users.current import Caller

SELECT_STORED_REVISION = select(pack_row(Revision.id, *TERMS_COLUMNS, Revision.note)).where(
    Revision.offer_id == bindparam("offer_id"), Revision.client_id == bindparam("client_id")
)
INSERT_DEAL_COUNT = insert(CompanyDealCount)
ADD_DEAL_COUNT = INSERT_DEAL_COUNT.on_duplicate_key_update(
    deal_count=CompanyDealCount.deal_count + INSERT_DEAL_COUNT.inserted.deal_count
)


def submit_offer(user: Caller, request_id: int, *, client_id: str, **terms: Any) -> Offer:
    request, match = lock_request_state(user, request_id)
    if match is None:
        raise ForbiddenError("own_request", f"Company {user.company_id} cannot offer on its own request {request_id}.")
    if match.offer and _is_retry(match.offer, client_id, terms):
        return _confirm_retry(match.offer)
    check_request_action(user, request, match, "offer")

    match.stage = "active"
    match.is_new = False
    offer = Offer(
        request=request,
        position=request.offer_count + 1,
        buyer_company_id=request.company_id,
        supplier_company_id=match.company_id,
        supplier_contact_id=user.id,
        revision_count=1,
    )
    db.session.add(offer)
    db.session.flush()
    db.session.expire(match, ["offer"])
    _insert_revision(user, offer, client_id, terms, previous=None)
    update_offer_totals(request)
    request.offer_count = offer.position
    set_request_status(request, "negotiating")
    delivery.deliver_offer_change(offer, notifications.OFFER_RECEIVED, "supplier", user)
    return offer


def counter_offer(user: Caller, offer_id: int, *, client_id: str, revision_number: int, **terms: Any) -> Offer:
    """Append a revision to the one numbered `revision_number`, which must be the latest."""
    offer, context = lock_offer(user, offer_id)
    if _is_retry(offer, client_id, terms):
        return _confirm_retry(offer)
    check_action(context, "counter")
    _check_latest_revision(offer, revision_number)

    side = context.side
    offer.status = "countered" if side == "buyer" else "sent"
    offer.revision_count += 1
    offer.updated_at = get_utc_now()
    if side == "supplier":
        offer.supplier_contact_id = user.id
    _insert_revision(user, offer, client_id, terms, previous=offer.latest_revision)
    finish_offer_change(offer, notifications.OFFER_REVISED, side, user)
    return offer


def accept_offer(user: Caller, offer_id: int, *, revision_number: int) -> Offer:
    """Agree to the revision numbered `revision_number`, award the request and reject its other offers."""
    offer, context = lock_offer(user, offer_id)
    request = offer.request
    if offer.status in UNDECIDED_OFFER_STATUSES:
        _check_latest_revision(offer, revision_number)
    check_action(context, "accept")

    run_statement(ADD_DEAL_COUNT, [{"company_id": id_, "deal_count": 1} for id_ in sorted(offer.company_ids)])
    set_offer_decision(offer, "accepted", user)
    other_supplier_ids = delivery.list_negotiating_supplier_ids(request)
    if other_supplier_ids:
        reject_undecided_offers(request)
    update_offer_totals(request)
    set_request_status(request, "awarded")

    delivery.deliver_offer_change(offer, notifications.OFFER_ACCEPTED, context.side, user)
    delivery.notify_of_request(request, notifications.AWARDED_ELSEWHERE, other_supplier_ids)
    delivery.emit_request_changed_to_readers(request)
    return offer


def reject_offer(user: Caller, offer_id: int) -> Offer:
    offer, context = lock_offer(user, offer_id)
    check_action(context, "reject")
    set_offer_decision(offer, "rejected", user)
    finish_offer_change(offer, notifications.OFFER_REJECTED, "buyer", user)
    return offer


def withdraw_offer(user: Caller, offer_id: int) -> Offer:
    offer, context = lock_offer(user, offer_id)
    check_action(context, "withdraw")
    record_withdrawal(offer, user)
    return offer


def record_withdrawal(offer: Offer, actor: Caller | None) -> None:
    set_offer_decision(offer, "withdrawn", actor)
    finish_offer_change(offer, notifications.OFFER_WITHDRAWN, "supplier", actor)


def _is_retry(offer: Offer, client_id: str, terms: dict[str, Any]) -> bool:
    """Return whether these terms are already stored. Other terms under a used `client_id` are not a retry."""
    revision = run_statement(SELECT_STORED_REVISION, {"offer_id": offer.id, "client_id": client_id}).scalar()
    return revision is not None and all(getattr(revision, name) == value for name, value in terms.items())


def _confirm_retry(offer: Offer) -> Offer:
    """Emit the change again, since the earlier attempt's process may have died between the commit and its event."""
    delivery.emit_request_changed(offer.request, offer.company_ids)
    return offer


def _check_latest_revision(offer: Offer, revision_number: int) -> None:
    if revision_number != offer.revision_count:
        raise ConflictError(
            "stale_revision",
            f"revisionNumber is {revision_number}, but the latest of offer {offer.id} is {offer.revision_count}.",
            details={"revisionNumber": offer.revision_count},
        )


def _insert_revision(
    user: Caller, offer: Offer, client_id: str, terms: dict[str, Any], *, previous: Revision | None
) -> None:
    valid_until = terms["valid_until"]
    revision = Revision(
        offer_id=offer.id,
        n=offer.revision_count,
        client_id=client_id,
        author_id=user.id,
        side=get_side(user, offer.request),
        expires_at=valid_until and calculate_expiry(valid_until, offer.request.company.country, "validUntil"),
        has_own_payment_terms=previous is None or previous.payment_terms != terms["payment_terms"],
        **terms,
    )
    revision.source_lang = detect_language("\n".join(revision.texts.values()), user.language)
    db.session.add(revision)

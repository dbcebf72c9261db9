from itertools import groupby
from typing import Any

from sqlalchemy import bindparam, select, update

from ortak.clock import get_utc_now
from ortak.companies.models import Company
from ortak.database import db
from ortak.errors import ConflictError, ForbiddenError
from ortak.trade import delivery, notifications
from ortak.trade.access import check_request_action, get_readable_request, get_side, lock_offer
from ortak.trade.deadlines import calculate_expiry
from ortak.trade.models import UNDECIDED_OFFER_STATUSES, Offer, RequestMatch, Revision
from ortak.trade.rules import check_action
from ortak.trade.transitions import finish_offer_change, set_offer_decision, set_request_status, update_offer_totals
from ortak.translation.detection import detect_language
from ortak.users.models import User

SELECT_UNDECIDED_OFFERS = select(Offer).where(
    Offer.request_id == bindparam("request_id"), Offer.status.in_(UNDECIDED_OFFER_STATUSES)
)
SELECT_STORED_REVISION = select(Revision).filter_by(offer_id=bindparam("offer_id"), client_id=bindparam("client_id"))
SELECT_MATCHED_IDS = select(RequestMatch.company_id).filter_by(request_id=bindparam("request_id"))
SELECT_COMPANY_IDS = select(Company.id).where(Company.id.in_(bindparam("company_ids"))).order_by(Company.id)
LOCK_COMPANIES = SELECT_COMPANY_IDS.with_for_update()
SHARE_LOCK_COMPANIES = SELECT_COMPANY_IDS.with_for_update(read=True)
COUNT_AWARDED_DEAL = (
    update(Company)
    .where(Company.id.in_(bindparam("company_ids")))
    .values(awarded_deal_count=Company.awarded_deal_count + 1)
    .execution_options(synchronize_session=False)
)


def submit_offer(user: User, request_id: int, *, client_id: str, **terms: Any) -> Offer:
    request, match = get_readable_request(user, request_id, lock=True)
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


def counter_offer(user: User, offer_id: int, *, client_id: str, revision_number: int, **terms: Any) -> Offer:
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


def accept_offer(user: User, offer_id: int, *, revision_number: int) -> Offer:
    """Agree to the revision numbered `revision_number`, award the request and reject its other offers."""
    offer, context = lock_offer(user, offer_id)
    request = offer.request
    if offer.status in UNDECIDED_OFFER_STATUSES:
        _check_latest_revision(offer, revision_number)
    check_action(context, "accept")

    _count_awarded_deal(offer)
    set_offer_decision(offer, "accepted", user)
    other_offers = db.session.scalars(SELECT_UNDECIDED_OFFERS, {"request_id": request.id}).all()
    for other_offer in other_offers:
        set_offer_decision(other_offer, "rejected", actor=None)
    update_offer_totals(request)
    set_request_status(request, "awarded")

    delivery.deliver_offer_change(offer, notifications.OFFER_ACCEPTED, context.side, user)
    other_supplier_ids = [other_offer.supplier_company_id for other_offer in other_offers]
    delivery.notify_of_request(request, notifications.AWARDED_ELSEWHERE, other_supplier_ids)
    delivery.emit_request_changed_to_readers(request)
    return offer


def reject_offer(user: User, offer_id: int) -> Offer:
    offer, context = lock_offer(user, offer_id)
    check_action(context, "reject")
    set_offer_decision(offer, "rejected", user)
    finish_offer_change(offer, notifications.OFFER_REJECTED, "buyer", user)
    return offer


def withdraw_offer(user: User, offer_id: int) -> Offer:
    offer, context = lock_offer(user, offer_id)
    check_action(context, "withdraw")
    record_withdrawal(offer, user)
    return offer


def record_withdrawal(offer: Offer, actor: User | None) -> None:
    set_offer_decision(offer, "withdrawn", actor)
    finish_offer_change(offer, notifications.OFFER_WITHDRAWN, "supplier", actor)


def _count_awarded_deal(offer: Offer) -> None:
    # Ending the request's matches takes a shared lock on each matched company, through the foreign key. Two awards
    # that had each locked only their own companies would deadlock there, so all are locked first, in id order.
    matched_ids = db.session.scalars(SELECT_MATCHED_IDS, {"request_id": offer.request_id})
    sorted_ids = sorted([offer.buyer_company_id, *matched_ids])
    for is_party, company_ids in groupby(sorted_ids, key=lambda company_id: company_id in offer.company_ids):
        db.session.execute(LOCK_COMPANIES if is_party else SHARE_LOCK_COMPANIES, {"company_ids": list(company_ids)})
    db.session.execute(COUNT_AWARDED_DEAL, {"company_ids": offer.company_ids})


def _is_retry(offer: Offer, client_id: str, terms: dict[str, Any]) -> bool:
    """Return whether these terms are already stored. Other terms under a used `client_id` are not a retry."""
    revision = db.session.scalar(SELECT_STORED_REVISION, {"offer_id": offer.id, "client_id": client_id})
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
    user: User, offer: Offer, client_id: str, terms: dict[str, Any], *, previous: Revision | None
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

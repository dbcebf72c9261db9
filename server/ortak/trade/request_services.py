from datetime import date
from typing import Any

from limits import RateLimitItemPerDay
from sqlalchemy import bindparam, select

from ortak.clock import get_utc_now
from ortak.companies.access import get_administered_company_id
from ortak.companies.models import Company
from ortak.database import assign_attributes, db, get_record
from ortak.errors import FieldIssue, InvalidFieldError, InvalidInputError
from ortak.media.services import release_media, replace_media, retain_media
from ortak.rate_limits import consume_rate_limit
from ortak.schemas import convert_to_camel_case
from ortak.trade import delivery, notifications
from ortak.trade.access import check_request_action, get_readable_request, lock_request_state
from ortak.trade.deadlines import calculate_expiry
from ortak.trade.matching import match_suppliers
from ortak.trade.models import RequestAttachment, TradeRequest
from ortak.trade.transitions import end_request, set_request_status
from ortak.translation.detection import detect_language
from ortak.translation.services import delete_translations
from ortak.users.current import Caller

PUBLISH_LIMIT = RateLimitItemPerDay(50)
FIELDS_REQUIRED_TO_PUBLISH = ("sector", "quantity", "unit", "currency", "delivery_country", "deadline")
REPEATED_FIELDS = (
    "title", "description", "source_lang", "sector", "quantity", "unit", "target_price", "currency",
    "delivery_country", "preferred_company_id",
)  # fmt: skip

SELECT_CREATED_REQUEST = select(TradeRequest).filter_by(
    company_id=bindparam("company_id"), client_id=bindparam("client_id")
)


def create_request(user: Caller, *, client_id: str, publish: bool, **values: Any) -> TradeRequest:
    """Create a draft, and publish it if `publish`. A repeated `client_id` updates the request that it created."""
    company_id = get_administered_company_id(user)
    existing_request = _find_request(company_id, client_id)
    if existing_request:
        return update_request(user, existing_request.id, publish=publish, **values)
    request = TradeRequest(client_id=client_id, company_id=company_id, attachment_rows=[])
    _save_draft(user, request, publish=publish, **values)
    return request


def update_request(user: Caller, request_id: int, *, publish: bool, **values: Any) -> TradeRequest:
    request, match = get_readable_request(user, request_id, lock=True)
    is_retry = (
        publish
        and request.status != "draft"
        and request.owner_id == user.id
        and all(getattr(request, name) == value for name, value in values.items())
    )
    if is_retry:
        # The earlier attempt's process may have died between the commit and its event.
        delivery.emit_request_changed_to_readers(request)
    else:
        check_request_action(user, request, match, "publish" if publish else "edit")
        delete_translations("request", [request.id])
        _save_draft(user, request, publish=publish, **values)
    return request


def delete_draft(user: Caller, request_id: int) -> None:
    request = _lock_request(user, request_id, "delete")
    delivery.emit_request_changed(request, [request.company_id])
    delete_request_row(request)


def delete_request_row(request: TradeRequest) -> None:
    release_media(request.attachment_ids)
    delete_translations("request", [request.id])
    db.session.delete(request)


def close_request(user: Caller, request_id: int) -> TradeRequest:
    request, match = lock_request_state(user, request_id)
    check_request_action(user, request, match, "close")
    end_request(request, "closed")
    return request


def extend_request(user: Caller, request_id: int, *, deadline: date) -> TradeRequest:
    """Move the deadline to a later day. An expired request becomes active again, with its undecided offers."""
    request = _lock_request(user, request_id, "extend")
    if request.deadline and deadline <= request.deadline:
        raise InvalidFieldError("deadline", "date_not_later")
    request.expires_at = calculate_expiry(deadline, request.company.country, "deadline")
    request.deadline = deadline
    request.reminded_at = None
    set_request_status(request, "negotiating" if request.offer_count else "open")
    delivery.notify_of_request(request, notifications.REQUEST_EXTENDED, delivery.list_negotiating_supplier_ids(request))
    match_suppliers(request)
    return request


def repeat_request(user: Caller, request_id: int, *, client_id: str) -> TradeRequest:
    """Copy an ended request to a new draft without a deadline."""
    original = _lock_request(user, request_id, "repeat")
    draft = _find_request(original.company_id, client_id)
    if draft is None:
        copied_values = {name: getattr(original, name) for name in REPEATED_FIELDS}
        draft = TradeRequest(client_id=client_id, company_id=original.company_id, owner_id=user.id, **copied_values)
        retain_media(original.attachment_ids)
        _set_attachments(draft, original.attachment_ids)
        db.session.add(draft)
        db.session.flush()
        delivery.emit_request_changed(draft, [draft.company_id])
    return draft


def mark_request_seen(user: Caller, request_id: int) -> None:
    """Take the request out of the supplier's New filter. A reader who cannot offer leaves it there for the admins."""
    request, match = get_readable_request(user, request_id)
    if match and match.is_new and user.is_company_admin:
        match.is_new = False
        delivery.emit_request_changed(request, [match.company_id])


def set_request_dismissed(user: Caller, request_id: int, *, is_dismissed: bool) -> None:
    request, match = lock_request_state(user, request_id)
    check_request_action(user, request, match, "dismiss" if is_dismissed else "restore")
    assert match, "Only a supplier passes the check."
    match.stage = "dismissed" if is_dismissed else "active"
    match.is_new = False
    delivery.emit_request_changed(request, [match.company_id])


def _find_request(company_id: int, client_id: str) -> TradeRequest | None:
    return db.session.scalar(SELECT_CREATED_REQUEST, {"company_id": company_id, "client_id": client_id})


def _lock_request(user: Caller, request_id: int, action: str) -> TradeRequest:
    request, match = get_readable_request(user, request_id, lock=True)
    check_request_action(user, request, match, action)
    return request


def _save_draft(
    user: Caller, request: TradeRequest, *, publish: bool, attachment_ids: list[str], **values: Any
) -> None:
    if values["preferred_company_id"] is not None:
        get_record(Company, values["preferred_company_id"])
    replace_media(user.id, request.attachment_ids, attachment_ids, "request_attachment")
    _set_attachments(request, attachment_ids)
    assign_attributes(request, values)
    request.owner_id = user.id
    request.source_lang = detect_language(f"{request.title}\n{request.description}", user.language)
    request.updated_at = get_utc_now()
    db.session.add(request)
    db.session.flush()
    if publish:
        _publish_draft(user, request)
    else:
        delivery.emit_request_changed(request, [request.company_id])


def _publish_draft(user: Caller, request: TradeRequest) -> None:
    missing_names = [
        convert_to_camel_case(name) for name in FIELDS_REQUIRED_TO_PUBLISH if getattr(request, name) is None
    ]
    if missing_names or request.deadline is None:
        raise InvalidInputError(
            "validation_failed",
            f"A published request needs {', '.join(missing_names)}.",
            fields=dict.fromkeys(missing_names, FieldIssue("required")),
        )
    request.expires_at = calculate_expiry(request.deadline, request.company.country, "deadline")
    consume_rate_limit(PUBLISH_LIMIT, "publish_request", user.id)
    request.published_at = get_utc_now()
    set_request_status(request, "open")
    match_suppliers(request)


def _set_attachments(request: TradeRequest, media_ids: list[str]) -> None:
    request.attachment_rows = [
        RequestAttachment(position=position, media_id=media_id) for position, media_id in enumerate(media_ids)
    ]

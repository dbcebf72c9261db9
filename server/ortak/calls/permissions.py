"""Who may call whom."""

from ortak.connections.queries import are_connected
from ortak.errors import ForbiddenError
from ortak.messaging.conversations import has_product_enquiry
from ortak.trade.offer_queries import has_offer_contact
from ortak.users.blocks import is_blocked
from ortak.users.models import User


def find_refusal(caller: User, callee: User) -> str | None:
    """Return the error code with which a call from `caller` to `callee` is refused, or None if it is allowed."""
    if callee.id == caller.id or not callee.is_visible:
        return "callee_unavailable"
    if is_blocked(caller.id, callee.id):
        return "blocked"
    has_contact = (
        are_connected(caller.id, callee.id)
        or has_product_enquiry(caller.id, callee.id)
        or has_offer_contact(caller, callee)
    )
    return None if has_contact else "call_needs_contact"


def check_may_call(caller: User, callee: User) -> None:
    if refusal := find_refusal(caller, callee):
        raise ForbiddenError(refusal, f"Member {caller.id} may not call member {callee.id}: {refusal}.")

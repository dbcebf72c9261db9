"""Who may call whom."""

from sqlalchemy import and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import load_only

from ortak.connections.queries import build_connected_condition
from ortak.database import db
from ortak.errors import ForbiddenError, NotFoundError
from ortak.messaging.models import Conversation
from ortak.trade.models import Offer
from ortak.users.blocks import build_block_condition
from ortak.users.current import Caller
from ortak.users.models import MEMBER_SUMMARY_COLUMNS, User

CALLER_ID = bindparam("caller_id", type_=User.id.type)
CALLEE_ID = bindparam("callee_id", type_=User.id.type)
# Null unless the caller is an admin.
CALLER_COMPANY_ID = bindparam("caller_company_id", type_=User.company_id.type)

# One of the two has sent the other a product of that other member's company.
HAS_PRODUCT_ENQUIRY = exists().where(
    Conversation.first_member_id == func.least(CALLER_ID, CALLEE_ID),
    Conversation.second_member_id == func.greatest(CALLER_ID, CALLEE_ID),
    Conversation.has_product_enquiry,
)
# The two are admins of companies of which one has made an offer to the other.
HAS_OFFER_CONTACT = and_(
    User.company_role == "admin",
    or_(
        exists().where(Offer.buyer_company_id == CALLER_COMPANY_ID, Offer.supplier_company_id == User.company_id),
        exists().where(Offer.buyer_company_id == User.company_id, Offer.supplier_company_id == CALLER_COMPANY_ID),
    ),
)
HAS_CONTACT = or_(build_connected_condition(CALLER_ID, CALLEE_ID), HAS_PRODUCT_ENQUIRY, HAS_OFFER_CONTACT)
SELECT_CALLEE = (
    select(User, build_block_condition(CALLER_ID, CALLEE_ID), HAS_CONTACT)
    .where(User.id == CALLEE_ID)
    .options(load_only(*MEMBER_SUMMARY_COLUMNS, User.suspended_at, User.language, User.muted_categories))
)


def find_refusal(caller: Caller, callee_id: int) -> str | None:
    """Return the error code with which a call from `caller` is refused, or None if it is allowed."""
    _callee, refusal = _load_callee(caller, callee_id)
    return refusal


def get_permitted_callee(caller: Caller, callee_id: int) -> User:
    callee, refusal = _load_callee(caller, callee_id)
    if refusal:
        raise ForbiddenError(refusal, f"Member {caller.id} may not call member {callee_id}: {refusal}.")
    return callee


def _load_callee(caller: Caller, callee_id: int) -> tuple[User, str | None]:
    """Return the member, with the columns that a call and its push read, and the refusal."""
    company_id = caller.company_id if caller.is_company_admin else None
    parameters = {"caller_id": caller.id, "callee_id": callee_id, "caller_company_id": company_id}
    row = db.session.execute(SELECT_CALLEE, parameters).one_or_none()
    if row is None:
        raise NotFoundError("User", callee_id)
    callee, is_blocked, has_contact = row
    if callee.id == caller.id or not callee.is_visible:
        return callee, "callee_unavailable"
    if is_blocked:
        return callee, "blocked"
    return callee, None if has_contact else "call_needs_contact"

"""Who may do what to a request or an offer. The checks and `allowedActions` both come from here."""

from typing import NamedTuple

from ortak.errors import ConflictError, ForbiddenError

REQUEST_ACTIONS = ("edit", "publish", "delete", "extend", "close", "repeat", "offer", "dismiss", "restore")
OFFER_ACTIONS = ("accept", "counter", "reject", "withdraw")

ACTIONS_BY_STATUS_AND_SIDE = {
    # Requests
    ("draft", "buyer"): ("edit", "publish", "delete"),
    ("open", "buyer"): ("extend", "close"),
    ("open", "supplier"): ("offer", "dismiss", "restore"),
    ("negotiating", "buyer"): ("extend", "close"),
    ("negotiating", "supplier"): ("offer", "dismiss", "restore"),
    ("expired", "buyer"): ("extend", "close", "repeat"),
    ("awarded", "buyer"): ("repeat",),
    ("closed", "buyer"): ("repeat",),
    # Offers
    ("sent", "buyer"): ("accept", "counter", "reject"),
    ("sent", "supplier"): ("counter", "withdraw"),
    ("countered", "buyer"): ("counter", "reject"),
    ("countered", "supplier"): ("accept", "counter", "withdraw"),
}

MAX_REVISION_COUNT = 200

# The refusals that the app explains beside the missing button, because the status does not.
RESTRICTIONS = ("admin_required", "blocked", "terms_expired", "revision_limit")
FORBIDDING_REFUSALS = ("admin_required", "blocked", "wrong_side")


class ActionContext(NamedTuple):
    """The facts about one member and one request or offer that decide the member's actions."""

    status: str
    side: str
    is_admin: bool
    is_request_active: bool
    is_blocked: bool = False
    has_offer: bool = False
    is_dismissed: bool = False
    are_terms_expired: bool = False
    revision_count: int = 0

    @property
    def table_actions(self) -> tuple[str, ...]:
        return ACTIONS_BY_STATUS_AND_SIDE.get((self.status, self.side), ())


def find_refusal(context: ActionContext, action: str) -> str | None:
    """Return the error code that refuses `action`, or None if it is allowed."""
    if action not in context.table_actions:
        return _explain_missing_action(context, action)
    if action in OFFER_ACTIONS and not context.is_request_active:
        return "request_ended"
    if action in ("offer", "dismiss") and context.has_offer:
        return "offer_exists"
    if action == ("dismiss" if context.is_dismissed else "restore"):
        return "action_unavailable"
    if not context.is_admin:
        return "admin_required"
    if action in ("offer", "counter", "accept") and context.is_blocked:
        return "blocked"
    if action == "accept" and context.are_terms_expired:
        return "terms_expired"
    if action == "counter" and context.revision_count >= MAX_REVISION_COUNT:
        return "revision_limit"
    return None


def find_refusals(context: ActionContext) -> dict[str, str | None]:
    """Return the result of `find_refusal` for each action that the table lists for the context."""
    return {action: find_refusal(context, action) for action in context.table_actions}


def check_action(context: ActionContext, action: str) -> None:
    refusal = find_refusal(context, action)
    if refusal:
        error_class = ForbiddenError if refusal in FORBIDDING_REFUSALS else ConflictError
        raise error_class(refusal, f"The {context.side} cannot {action} in status {context.status}: {refusal}.")


def _explain_missing_action(context: ActionContext, action: str) -> str:
    is_action_of_side = any(
        side == context.side and action in actions for (_, side), actions in ACTIONS_BY_STATUS_AND_SIDE.items()
    )
    if not is_action_of_side:
        return "wrong_side"
    if action in ACTIONS_BY_STATUS_AND_SIDE["draft", "buyer"]:
        return "request_published"
    if context.status in ("accepted", "rejected", "withdrawn"):
        return "offer_decided"
    if context.status != "draft" and not context.is_request_active:
        return "request_ended"
    return "own_revision" if action == "accept" else "action_unavailable"

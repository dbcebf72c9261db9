"""One-time codes: issuing, checking and the lock after repeated failures."""

import hmac
import logging
import math
import secrets
from datetime import datetime, timedelta

from limits import RateLimitItemPerHour
from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert

from ortak.auth.delivery import deliver_code
from ortak.auth.models import AuthCode
from ortak.auth.recipients import Recipient
from ortak.clock import get_utc_now
from ortak.config import get_config
from ortak.database import commit, db, get_record
from ortak.errors import ApiError, InvalidInputError, TooManyRequestsError, UnavailableError
from ortak.gateways.http import GatewayError
from ortak.rate_limits import consume_rate_limit

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
RESEND_DELAY = timedelta(seconds=60)
SEND_LIMIT = RateLimitItemPerHour(5)
MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)
STATE_LIFETIME = timedelta(days=1)


def send_code(recipient: Recipient, language: str) -> None:
    state = _lock_state(recipient)
    _check_not_locked(state)
    if state.sent_at and state.sent_at + RESEND_DELAY > get_utc_now():
        raise _build_wait_error("resend_too_soon", "A code was just sent.", state.sent_at + RESEND_DELAY)
    consume_rate_limit(SEND_LIMIT, "send_code", state.recipient_hash)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    previous_code = (state.code_hash, state.sent_at)
    state.code_hash, state.sent_at = _hash_code(recipient, code), get_utc_now()
    commit()
    try:
        deliver_code(recipient, code, language, CODE_LIFETIME // timedelta(minutes=1))
    except GatewayError as error:
        logger.error("A sign-in code was not delivered: %s", error)
        # The member can retry at once, and a code that was delivered earlier stays valid.
        state.code_hash, state.sent_at = previous_code
        commit()
        raise UnavailableError("code_not_sent", f"The code could not be sent by {recipient.channel}.") from error


def consume_code(recipient: Recipient, code: str) -> None:
    """Use up `code`, or raise the reason why it is refused."""
    state = _lock_state(recipient)
    _check_not_locked(state)
    if state.code_hash is None or state.sent_at is None or state.sent_at + CODE_LIFETIME <= get_utc_now():
        raise InvalidInputError("code_expired", "No unexpired code exists for this recipient.")
    if not hmac.compare_digest(state.code_hash, _hash_code(recipient, code)):
        raise _record_failure(state)
    state.code_hash = None
    state.sent_at = None
    state.failure_count = 0


def delete_idle_states() -> None:
    db.session.execute(delete(AuthCode).where(AuthCode.last_used_at < get_utc_now() - STATE_LIFETIME))


def _record_failure(state: AuthCode) -> ApiError:
    """Count a wrong code and return the error to raise. It commits, because raising rolls back."""
    state.failure_count += 1
    remaining_count = MAX_FAILURE_COUNT - state.failure_count
    if remaining_count > 0:
        commit()
        return InvalidInputError("code_wrong", "The code is wrong.", details={"remainingAttempts": remaining_count})
    state.failure_count = 0
    state.code_hash = None
    state.locked_until = get_utc_now() + LOCK_DURATION
    commit()
    return _build_lock_error(state.locked_until)


def _lock_state(recipient: Recipient) -> AuthCode:
    recipient_hash = _compute_hmac(f"recipient:{recipient.address}")
    statement = insert(AuthCode).values(recipient_hash=recipient_hash)
    db.session.execute(statement.on_duplicate_key_update(last_used_at=get_utc_now()))
    return get_record(AuthCode, recipient_hash, lock=True)


def _check_not_locked(state: AuthCode) -> None:
    if state.locked_until and state.locked_until > get_utc_now():
        raise _build_lock_error(state.locked_until)


def _build_lock_error(locked_until: datetime) -> ApiError:
    return _build_wait_error("sign_in_locked", f"{MAX_FAILURE_COUNT} wrong codes locked this recipient.", locked_until)


def _build_wait_error(code: str, message: str, retry_at: datetime) -> ApiError:
    seconds = math.ceil((retry_at - get_utc_now()).total_seconds())
    return TooManyRequestsError(code, f"{message} Retry in {seconds} s.", details={"retryAfterSeconds": seconds})


def _hash_code(recipient: Recipient, code: str) -> str:
    return _compute_hmac(f"code:{recipient.address}:{code}")


def _compute_hmac(text: str) -> str:
    return hmac.digest(get_config().secret_key.encode(), text.encode(), "sha256").hex()

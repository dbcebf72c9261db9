from typing import Any

from flask import request
from limits import RateLimitItemPerHour

from ortak.api import Blueprint, Body
from ortak.auth import codes, services
from ortak.auth.recipients import Recipient, parse_recipient
from ortak.auth.schemas import CodeRequestSchema, CodeVerificationSchema, SentCodeSchema, SignInSchema, TokenPairSchema
from ortak.auth.tokens import TokenPair
from ortak.claims import get_claims
from ortak.config import get_config
from ortak.rate_limits import consume_rate_limit

blueprint = Blueprint("auth", __name__)


@blueprint.operation("POST", "/auth/code", body=CodeRequestSchema, response=SentCodeSchema, token="none")
def request_code(body: Body) -> dict[str, Any]:
    """Send a one-time code. The reply is the same whether or not an account exists."""
    recipient = _read_recipient(body)
    _consume_address_limit("request_code")
    codes.send_code(recipient, body["language"])
    return {"recipient": recipient.address, "resend_after_seconds": codes.RESEND_DELAY.seconds}


@blueprint.operation("POST", "/auth/verify", body=CodeVerificationSchema, response=SignInSchema, token="none")
def verify_code(body: Body) -> services.SignIn:
    """Exchange a code for tokens, creating the account if it is new."""
    recipient = _read_recipient(body)
    _consume_address_limit("verify_code")
    return services.sign_in(recipient, body["code"], body["language"])


@blueprint.operation("POST", "/auth/refresh", response=TokenPairSchema, token="refresh")
def refresh_tokens() -> TokenPair:
    """Exchange the refresh token, sent as the bearer token, for a new pair."""
    claims = get_claims()
    return services.rotate_tokens(claims["session_id"], claims["jti"], claims["parent"])


@blueprint.operation("POST", "/auth/sign-out")
def sign_out() -> None:
    """Revoke this device's tokens and push token, and close its sockets."""
    services.revoke_session(get_claims()["session_id"])


def _read_recipient(body: Body) -> Recipient:
    return parse_recipient(phone=body.get("phone"), country=body.get("country"), email=body.get("email"))


def _consume_address_limit(action: str) -> None:
    limit = RateLimitItemPerHour(get_config().auth_requests_per_address_per_hour)
    consume_rate_limit(limit, action, request.remote_addr or "")

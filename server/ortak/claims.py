"""Verification of bearer tokens, for routes and sockets alike."""

import time
from collections.abc import Mapping
from functools import lru_cache
from typing import Any, cast

import jwt
from flask import current_app, g

from ortak.errors import UnauthorizedError

TOKEN_ALGORITHM = "HS256"

Claims = Mapping[str, Any]


def verify_token(token: str, expected_type: str) -> Claims:
    """Return the claims of an unexpired `access` or `refresh` token, and keep them for `get_claims`."""
    claims = _decode_signed_token(token)
    if claims["type"] != expected_type:
        raise UnauthorizedError("unauthorized", f"Expected a token of type {expected_type}, got {claims['type']}.")
    if claims["exp"] <= time.time():
        raise UnauthorizedError("token_expired", "The token has expired.")
    g.claims = claims
    return claims


def get_claims() -> Claims:
    return cast(Claims, g.claims)


# A phone sends one token for 15 minutes.
@lru_cache(maxsize=4096)
def _decode_signed_token(token: str) -> Claims:
    """Check the signature with PyJWT itself: Flask-JWT-Extended's `decode_token` parses a token three times."""
    try:
        return jwt.decode(token, current_app.extensions["token_key"], [TOKEN_ALGORITHM], {"verify_exp": False})
    except jwt.PyJWTError as error:
        raise UnauthorizedError("unauthorized", "The token is missing or invalid.") from error

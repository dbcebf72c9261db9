"""Media URLs. A public one is permanent and unguessable; a private one is signed and expires."""

import hmac
import time

from ortak.config import get_config

SIGNATURE_PERIOD_SECONDS = 30 * 60


def build_public_url(media_id: str, *, thumbnail: bool = False) -> str:
    return f"{get_config().public_url}/media/{media_id}{'/thumbnail' if thumbnail else ''}"


def build_signed_url(media_id: str, *, thumbnail: bool = False) -> str:
    """Return a URL that is valid for 30 to 60 minutes. It is constant within a period, so phones can cache it."""
    expires = (int(time.time()) // SIGNATURE_PERIOD_SECONDS + 2) * SIGNATURE_PERIOD_SECONDS
    return f"{build_public_url(media_id, thumbnail=thumbnail)}?expires={expires}&signature={_sign(media_id, expires)}"


def is_signature_valid(media_id: str, expires: int, signature: str) -> bool:
    return expires > time.time() and hmac.compare_digest(signature.encode(), _sign(media_id, expires).encode())


def _sign(media_id: str, expires: int) -> str:
    return hmac.digest(get_config().secret_key.encode(), f"media:{media_id}:{expires}".encode(), "sha256")[:16].hex()

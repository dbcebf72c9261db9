"""Credentials for the operator's coturn, in the format of its `use-auth-secret` option."""

import base64
import hmac
import time
from dataclasses import dataclass
from datetime import timedelta

from ortak.config import get_config

# An ICE restart allocates a new relay address with the same credential, so it must outlast a long call.
CREDENTIAL_LIFETIME = timedelta(hours=6)


@dataclass(frozen=True)
class IceServer:
    urls: list[str]
    username: str
    credential: str


def issue_ice_servers(user_id: int) -> list[IceServer]:
    """Return the servers of TURN_URLS with a time-limited credential, or none if the setting is empty."""
    config = get_config()
    if not config.turn_urls:
        return []
    username = f"{int(time.time() + CREDENTIAL_LIFETIME.total_seconds())}:{user_id}"
    urls = [url.strip() for url in config.turn_urls.split(",")]
    return [IceServer(urls, username, compute_credential(config.turn_secret, username))]


def compute_credential(secret: str, username: str) -> str:
    return base64.b64encode(hmac.digest(secret.encode(), username.encode(), "sha1")).decode()

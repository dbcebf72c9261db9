from dataclasses import dataclass, field
from typing import Protocol

from ortak.gateways.http import send_request


class SmsSender(Protocol):
    def send(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise GatewayError."""


@dataclass(frozen=True)
class HttpSmsSender:
    url: str
    token: str = field(repr=False)
    timeout_seconds: float = 10

    def send(self, phone: str, text: str) -> None:
        send_request(
            "SMS_GATEWAY_URL",
            "POST",
            self.url,
            json={"to": phone, "text": text},
            headers={"Authorization": f"Bearer {self.token}"},
            timeout=self.timeout_seconds,
        )

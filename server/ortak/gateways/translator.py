from dataclasses import dataclass, field
from typing import Protocol

from ortak.gateways.http import GatewayError, send_request

TIMEOUT_SECONDS = 10


class Translator(Protocol):
    def translate(self, text: str, source_language: str, target_language: str) -> str:
        """Return the translation of plain `text`, or raise GatewayError."""


@dataclass(frozen=True)
class LibreTranslator:
    """A client of a self-hosted LibreTranslate."""

    url: str
    api_key: str = field(repr=False)
    timeout_seconds: float = TIMEOUT_SECONDS

    def translate(self, text: str, source_language: str, target_language: str) -> str:
        response = send_request(
            "TRANSLATOR_URL",
            "POST",
            self.url and f"{self.url.rstrip('/')}/translate",
            # `source` is always sent, because LibreTranslate's detector does not know Azerbaijani.
            json={
                "q": text,
                "source": source_language,
                "target": target_language,
                "format": "text",
                "api_key": self.api_key,
            },
            timeout=self.timeout_seconds,
        )
        try:
            translated_text = response.json()["translatedText"]
        except (ValueError, KeyError, TypeError):
            translated_text = None
        if not isinstance(translated_text, str) or not translated_text.strip():
            raise GatewayError("The reply of TRANSLATOR_URL has no translatedText.")
        return translated_text

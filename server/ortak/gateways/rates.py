from dataclasses import dataclass, field
from typing import Any, Protocol

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from ortak.gateways.http import GatewayError, send_request
from ortak.reference import CURRENCIES

RatesSchema = Schema.from_dict(
    {currency: fields.Float(required=True, validate=validate.Range(1e-9, 1e9)) for currency in CURRENCIES}
)


@dataclass(frozen=True)
class RateQuote:
    """The units of each of CURRENCIES per USD, at `timestamp` in Unix seconds."""

    timestamp: int
    rates: dict[str, float]


class RateProvider(Protocol):
    def fetch_quote(self) -> RateQuote:
        """Return the current rates of all CURRENCIES, or raise GatewayError."""


class FeedSchema(Schema):
    base = fields.String(required=True)
    timestamp = fields.Integer(required=True, validate=validate.Range(min=0))
    rates = fields.Dict(required=True)


@dataclass(frozen=True)
class HttpRateProvider:
    url: str = field(repr=False)
    timeout_seconds: float = 10

    def fetch_quote(self) -> RateQuote:
        response = send_request("RATES_URL", "GET", self.url, timeout=self.timeout_seconds)
        try:
            feed = FeedSchema(unknown=EXCLUDE).load(response.json())
            # A feed may leave its own base out of the rates.
            rates: dict[str, Any] = RatesSchema(unknown=EXCLUDE).load({feed["base"]: 1, **feed["rates"]})
        except (ValueError, ValidationError) as error:
            raise GatewayError(f"The reply of RATES_URL is invalid: {error}") from error
        return RateQuote(feed["timestamp"], {currency: rate / rates["USD"] for currency, rate in rates.items()})

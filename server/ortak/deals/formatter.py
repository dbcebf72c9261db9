import json
from datetime import UTC, date, datetime
from decimal import Decimal, localcontext
from pathlib import Path

from babel.dates import format_date
from babel.numbers import format_decimal

from ortak.reference import TIME_ZONE_BY_COUNTRY
from ortak.rows import Row
from ortak.trade.models import TOTAL_CONTEXT
from ortak.users.models import User

LABELS_DIRECTORY = Path(__file__).with_name("labels")


class RecordFormatter:
    """Labels, numbers and times in the language and the time zone of one reader."""

    def __init__(self, reader: User) -> None:
        assert reader.country is not None
        self.language = reader.language
        self.time_zone = TIME_ZONE_BY_COUNTRY[reader.country]
        self.labels: dict[str, str] = json.loads((LABELS_DIRECTORY / f"{reader.language}.json").read_bytes())

    def format_money(self, amount: Decimal, currency: str) -> str:
        """Return the exact amount, with at least two decimals."""
        return f"{self._format_number(amount, '#,##0.00')}\u00a0{currency}"

    def format_unit_price(self, amount: Decimal, currency: str, unit: str) -> str:
        return f"{self.format_money(amount, currency)} / {self.labels[f'unit.{unit}']}"

    def format_quantity(self, quantity: Decimal, unit: str) -> str:
        return f"{self._format_number(quantity, '#,##0')}\u00a0{self.labels[f'unit.{unit}']}"

    def format_date(self, day: date) -> str:
        return format_date(day, "d MMM y", locale=self.language)

    def format_time(self, utc_time: datetime) -> str:
        local_time = utc_time.replace(tzinfo=UTC).astimezone(self.time_zone)
        return f"{self.format_date(local_time.date())}, {local_time:%H:%M}"

    def format_member_name(self, member: Row) -> str:
        return member.name or self.labels["deleted_member"]

    def _format_number(self, number: Decimal, pattern: str) -> str:
        with localcontext(TOTAL_CONTEXT):
            return format_decimal(number, pattern, locale=self.language, decimal_quantization=False)

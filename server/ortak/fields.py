"""The marshmallow fields that Ortak's schemas share."""

import re
import unicodedata
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, validate

from ortak.errors import FieldIssue
from ortak.reference import MAX_INTEGER_DIGITS, MAX_NAME_LENGTH, MAX_TEXT_LENGTH, PRICE_DECIMALS, QUANTITY_DECIMALS

ID_PATTERN = r"[0-9]{1,18}"
# Control characters except tab and line feed, lone surrogates, and bidirectional overrides.
UNPRINTABLE_PATTERN = re.compile("[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff\u200b\u202a-\u202e\u2066-\u2069\ufeff]")


def build_field_error(code: str, limit: int | str | None = None, *, field_name: str = "_schema") -> ValidationError:
    """Return the error that a field or a schema validator raises."""
    return ValidationError([FieldIssue(code, limit)], field_name)


def clean_text(text: str) -> str:
    text = "\n".join(text.splitlines())
    return unicodedata.normalize("NFC", UNPRINTABLE_PATTERN.sub("", text)).strip()


def clean_line(text: str) -> str:
    return " ".join(clean_text(text).split())


class Id(fields.Field[int]):
    """A record id: an integer in MySQL and a string in JSON."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string", "pattern": f"^{ID_PATTERN}$"}, **kwargs)

    def _serialize(self, value: int | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else str(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        if not isinstance(value, str) or not re.fullmatch(ID_PATTERN, value):
            raise build_field_error("invalid")
        return int(value)


class ClientId(fields.String):
    """A UUID that the app generates once per create, so that a retry takes effect once."""

    def __init__(self, **kwargs: Any) -> None:
        pattern = r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"
        super().__init__(validate=[validate.Regexp(pattern), validate.Length(equal=36)], **kwargs)


class Text(fields.String):
    """A member's multi-line text, trimmed and normalised. A required one must not be blank."""

    clean = staticmethod(clean_text)

    def __init__(self, *, max_length: int = MAX_TEXT_LENGTH, **kwargs: Any) -> None:
        super().__init__(metadata={"maxLength": max_length}, **kwargs)
        self.max_length = max_length

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = self.clean(super()._deserialize(value, *args, **kwargs))
        if self.required and not text:
            raise build_field_error("required")
        if len(text) > self.max_length:
            raise build_field_error("too_long", self.max_length)
        return text


class Line(Text):
    """A name or title: every run of white space, line breaks included, becomes one space."""

    clean = staticmethod(clean_line)

    def __init__(self, *, max_length: int = MAX_NAME_LENGTH, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)


class Choice(fields.String):
    def __init__(self, choices: Sequence[str], **kwargs: Any) -> None:
        super().__init__(validate=validate.OneOf(list(choices)), **kwargs)


class UniqueList(fields.List[Any]):
    """An ordered list whose duplicates are dropped on load."""

    def __init__(self, item: fields.Field[Any], *, min_count: int = 0, max_count: int, **kwargs: Any) -> None:
        super().__init__(item, metadata={"minItems": min_count, "maxItems": max_count}, **kwargs)
        self.min_count = min_count
        self.max_count = max_count

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        # Counted first, because validating each item of a very long list is slow.
        if isinstance(value, list) and len(value) > self.max_count:
            raise build_field_error("too_many", self.max_count)
        items = list(dict.fromkeys(super()._deserialize(value, *args, **kwargs)))
        if len(items) < self.min_count:
            raise build_field_error("too_few", self.min_count)
        return items


class DecimalString(fields.Field[Decimal]):
    """A positive decimal, written in JSON as a plain string without trailing zeros."""

    def __init__(self, *, decimals: int = PRICE_DECIMALS, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string", "format": "decimal"}, **kwargs)
        self.decimals = decimals

    def _serialize(self, value: Decimal | None, *args: Any, **kwargs: Any) -> str | None:
        if value is None:
            return None
        text = f"{value:f}"
        return text.rstrip("0").rstrip(".") if "." in text else text

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Decimal:
        if not isinstance(value, str) or not re.fullmatch(r"-?[0-9]+(\.[0-9]+)?", value):
            raise build_field_error("invalid")
        number = Decimal(value)
        if number <= 0:
            raise build_field_error("too_small", 0)
        if number >= 10**MAX_INTEGER_DIGITS:
            raise build_field_error("too_large", 10**MAX_INTEGER_DIGITS - 1)
        if number != round(number, self.decimals):
            raise build_field_error("too_precise", self.decimals)
        return round(number, self.decimals)


class Quantity(DecimalString):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(decimals=QUANTITY_DECIMALS, **kwargs)


class BoundedInteger(fields.Integer):
    """An integer whose refusal names the bound that it breaks."""

    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        super().__init__(metadata={"minimum": minimum, "maximum": maximum}, **kwargs)
        self.minimum = minimum
        self.maximum = maximum

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        number = super()._deserialize(value, *args, **kwargs)
        if isinstance(value, float) and value != number:
            raise build_field_error("invalid")
        if number < self.minimum:
            raise build_field_error("too_small", self.minimum - 1)
        if number > self.maximum:
            raise build_field_error("too_large", self.maximum)
        return number


class Timestamp(fields.DateTime):
    """A naive UTC datetime in a response, as ISO 8601 with milliseconds."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else value.isoformat(timespec="milliseconds") + "Z"

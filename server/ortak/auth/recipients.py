"""Phone numbers and e-mail addresses in the one form that identifies an account."""

from dataclasses import dataclass
from typing import Literal

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from ortak.errors import InvalidFieldError

# Northern Cyprus has no region code of its own; its numbers belong to the Turkish plan.
PHONE_REGION_BY_COUNTRY: dict[str | None, str] = {"CY-N": "TR"}


@dataclass(frozen=True)
class Recipient:
    channel: Literal["phone", "email"]
    address: str


def parse_recipient(*, phone: str | None = None, country: str | None = None, email: str | None = None) -> Recipient:
    if phone and email:
        raise InvalidFieldError("email", "invalid")
    if phone:
        return Recipient("phone", _normalize_phone(phone, country))
    if email:
        return Recipient("email", _normalize_email(email))
    raise InvalidFieldError("phone" if email is None else "email", "required")


def _normalize_phone(phone: str, country: str | None) -> str:
    try:
        number = phonenumbers.parse(phone, PHONE_REGION_BY_COUNTRY.get(country, country))
    except phonenumbers.NumberParseException as error:
        raise InvalidFieldError("phone", "invalid_phone") from error
    if not phonenumbers.is_valid_number(number):
        raise InvalidFieldError("phone", "invalid_phone")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _normalize_email(email: str) -> str:
    # A Turkish keyboard capitalises i as İ, which `lower` would turn into two code points.
    lower_case_email = email.replace("İ", "i").lower()
    try:
        result = validate_email(lower_case_email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise InvalidFieldError("email", "invalid_email") from error
    return result.ascii_email or result.normalized

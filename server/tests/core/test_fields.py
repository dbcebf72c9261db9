from decimal import Decimal

import pytest
from marshmallow import ValidationError

from ortak.errors import FieldIssue
from ortak.fields import DecimalString, Quantity, Text


@pytest.mark.parametrize(
    ("value", "expected_issue"),
    [
        ("-5", FieldIssue("too_small", 0)),
        ("0", FieldIssue("too_small", 0)),
        ("1e9", FieldIssue("invalid")),
        ("NaN", FieldIssue("invalid")),
        (4.75, FieldIssue("invalid")),
        ("0.00001", FieldIssue("too_precise", 4)),
        ("1000000000000", FieldIssue("too_large", 999_999_999_999)),
    ],
)
def test_invalid_price_is_refused(value, expected_issue):
    with pytest.raises(ValidationError) as error:
        DecimalString().deserialize(value)

    assert error.value.messages == [expected_issue]


def test_quantity_has_at_most_three_decimals():
    with pytest.raises(ValidationError) as error:
        Quantity().deserialize("0.1255")

    assert error.value.messages == [FieldIssue("too_precise", 3)]


@pytest.mark.parametrize(("stored", "expected"), [("1250.5000", "1250.5"), ("1000.0000", "1000"), ("1E+3", "1000")])
def test_decimal_is_written_without_trailing_zeros(stored, expected):
    assert DecimalString().serialize("price", {"price": Decimal(stored)}) == expected


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        (" a\r\nb ", "a\nb"),
        ("s\u0327irket", "şirket"),
        ("a\x00b\u202e", "ab"),
        ("<b>a</b>", "<b>a</b>"),
        ("👩‍💼", "👩‍💼"),
    ],
)
def test_text_is_normalised_and_stays_text(typed, expected):
    assert Text().deserialize(typed) == expected

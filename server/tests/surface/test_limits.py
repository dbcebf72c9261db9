"""The documented limits. The domains' own tests show each rate limit and each file limit at work."""

from dataclasses import replace

import pytest
from limits import parse

from ortak.calls.invitations import CALL_LIMIT
from ortak.companies.invitations import INVITATION_LIMIT
from ortak.feed.services import POST_LIMIT
from ortak.media.purposes import MEGABYTE, PURPOSES
from ortak.media.routes import UPLOAD_LIMIT
from ortak.messaging.services import MESSAGE_LIMIT, NEW_CONVERSATION_LIMIT
from ortak.reports.services import REPORT_LIMIT
from ortak.trade.request_services import PUBLISH_LIMIT
from ortak.translation.services import TRANSLATION_LIMIT
from tests.support.factories import create_user
from tests.support.files import upload_file
from tests.surface.examples import EXAMPLE_BY_KEY

LIMIT_BY_FIELD = {
    **dict.fromkeys(("name", "title", "city", "incotermLocation", "q"), 120),
    **dict.fromkeys(("description", "note", "text"), 5000),
    **dict.fromkeys(("photoIds", "attachmentIds"), 8),
    "documentIds": 5,
    "limit": 100,
}
LIMITED_FIELDS = [
    (key, name)
    for key, example in EXAMPLE_BY_KEY.items()
    for name, schema in example.operation.input_schema.get("properties", {}).items()
    if name in LIMIT_BY_FIELD and "properties" not in schema
]


def build_value(name, size):
    if name == "limit":
        return size
    return [f"{index:032x}" for index in range(size)] if name.endswith("Ids") else "я" * size


def get_field_issue(driver, key, name, size):
    example = EXAMPLE_BY_KEY[key]
    variant = replace(example, values={**example.values, name: build_value(name, size)})
    reply = driver.send(variant, example.roles.split()[0])
    return reply.body["fields"].get(name) if reply.error_code else None


@pytest.mark.parametrize(("key", "name"), LIMITED_FIELDS)
def test_field_is_refused_only_past_its_limit_which_the_refusal_names(driver, key, name):
    limit = LIMIT_BY_FIELD[name]

    assert get_field_issue(driver, key, name, limit) is None
    assert get_field_issue(driver, key, name, limit + 1)["limit"] == limit


def test_every_page_has_20_items_by_default():
    schemas = [EXAMPLE_BY_KEY[key].operation.input_schema for key, name in LIMITED_FIELDS if name == "limit"]

    assert {schema["properties"]["limit"]["default"] for schema in schemas} == {20}


@pytest.mark.parametrize("purpose", sorted(PURPOSES.keys() - {"post_video"}))
def test_file_over_10_mb_is_refused_with_the_limit(sign_in, purpose):
    error = upload_file(sign_in(create_user()), purpose, bytes(10 * MEGABYTE + 1)).json

    assert (error["code"], error["details"]) == ("file_too_large", {"limit": 10})


@pytest.mark.parametrize(
    ("rate_limit", "expected"),
    [
        (PUBLISH_LIMIT, "50/day"),
        (NEW_CONVERSATION_LIMIT, "100/day"),
        (INVITATION_LIMIT, "100/day"),
        (POST_LIMIT, "50/day"),
        (REPORT_LIMIT, "50/day"),
        (MESSAGE_LIMIT, "120/minute"),
        (TRANSLATION_LIMIT, "120/minute"),
        (UPLOAD_LIMIT, "60/minute"),
        (CALL_LIMIT, "10/minute"),
    ],
)
def test_rate_limit_has_its_documented_value(rate_limit, expected):
    assert rate_limit == parse(expected)

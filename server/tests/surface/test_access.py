import pytest

from tests.surface.dataset import ROLES
from tests.surface.examples import MEMBER_EXAMPLES, PUBLIC_EXAMPLES
from tests.surface.operations import OPERATIONS

SIGNED_OUT_ROLES = ("suspended", "deleted")

READERS_BY_PRIVATE_TEXT = {
    "owner@example.com": {"owner"},
    "+905320000001": {"owner"},
    "TAX1234567": {"owner", "moderator"},
    "Unreleased fabric": {"owner", "colleague"},
    "Unpublished request": {"owner", "colleague"},
    "Matched request": {"owner", "colleague", "party", "blocked"},
    "Confidential terms": {"owner", "colleague", "party"},
    "Private message": {"owner", "party"},
    "For members only": {"owner", "colleague"},
    "Unlisted chamber": {"owner", "moderator"},
    "Report comment": {"moderator"},
}


def is_read(example):
    return example.target.startswith("GET ")


def has_worked(example, reply):
    return reply.error_code is None and (is_read(example) or example.is_transient or bool(reply.changed_tables))


def test_every_route_and_event_has_an_example():
    assert {example.key for example in PUBLIC_EXAMPLES + MEMBER_EXAMPLES} == set(OPERATIONS)


@pytest.mark.parametrize("example", MEMBER_EXAMPLES, ids=lambda example: example.target)
def test_example_works_for_its_roles_only(driver, example):
    replies = {role: driver.send(example, role) for role in ROLES}

    assert {role for role, reply in replies.items() if has_worked(example, reply)} == set(example.roles.split())
    assert [role for role, reply in replies.items() if reply.error_code and reply.changed_tables] == []
    assert {replies[role].error_code for role in SIGNED_OUT_ROLES} == {"session_revoked"}
    assert [role for role, reply in replies.items() if reply.is_server_error] == []


@pytest.mark.parametrize("role", [role for role in ROLES if role not in SIGNED_OUT_ROLES])
def test_role_finds_only_its_own_private_texts_in_all_that_it_can_read(driver, role):
    readable_text = str([driver.send(example, role).body for example in MEMBER_EXAMPLES if is_read(example)])

    found_texts = {text for text in READERS_BY_PRIVATE_TEXT if text in readable_text}
    assert found_texts == {text for text, readers in READERS_BY_PRIVATE_TEXT.items() if role in readers}

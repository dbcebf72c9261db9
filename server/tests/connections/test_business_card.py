import pytest

from ortak.clock import get_utc_now
from ortak.connections.services import invite_member
from tests.connections.factories import create_connection
from tests.support.factories import create_block, create_company, create_product, create_user


def test_card_holds_the_member_and_the_company_in_one_statement(sign_in):
    company = create_company(verification="verified")
    create_product(company)
    member = create_user(company, title="Export manager", sectors=["apparel", "textiles"])

    response = sign_in(create_user()).get(f"/users/{member.id}")

    card = response.json
    assert (card["title"], card["sectors"], card["verified"]) == ("Export manager", ["apparel", "textiles"], True)
    assert (card["company"]["name"], card["company"]["activeProductCount"]) == ("Bursa Tekstil", 1)
    assert response.query_count == 2


def test_card_holds_no_phone_email_or_coordinates(sign_in):
    member = create_user(phone="+905320000099", email="elif@example.com", lat="40.19", lng="29.06")

    text = str(sign_in(create_user()).get(f"/users/{member.id}").json)

    assert [value for value in ("5320000099", "elif@", "40.19", "29.06") if value in text] == []


def test_card_shows_an_invitation_from_each_side(sign_in):
    inviter, invitee = create_user(), create_user()
    invite_member(inviter, invitee.id)

    assert sign_in(inviter).get(f"/users/{invitee.id}").json["connectionState"] == "sent"
    assert sign_in(invitee).get(f"/users/{inviter.id}").json["connectionState"] == "received"


def test_card_does_not_show_a_connection_between_other_members(sign_in):
    member = create_user()
    create_connection(member, create_user())

    assert sign_in(create_user()).get(f"/users/{member.id}").json["connectionState"] == "none"


def test_own_card_is_readable(sign_in):
    user = create_user()

    assert sign_in(user).get(f"/users/{user.id}").json["id"] == str(user.id)


def test_blocker_sees_the_card_as_blocked(sign_in):
    blocker, blocked = create_user(), create_user()
    create_block(blocker, blocked)

    assert sign_in(blocker).get(f"/users/{blocked.id}").json["isBlocked"] is True


def test_blocked_member_cannot_open_the_blockers_card(sign_in):
    blocker, blocked = create_user(), create_user()
    create_block(blocker, blocked)

    assert sign_in(blocked).get(f"/users/{blocker.id}").status_code == 404


@pytest.mark.parametrize("column", ["suspended_at", "deletion_requested_at"])
def test_card_of_a_hidden_member_is_not_found(sign_in, column):
    member = create_user(**{column: get_utc_now()})

    assert sign_in(create_user()).get(f"/users/{member.id}").status_code == 404

"""In every status, for both sides, an action succeeds exactly when `allowedActions` lists it."""

from datetime import timedelta

import pytest

from ortak.trade import offer_services, request_services
from ortak.trade.rules import OFFER_ACTIONS, REQUEST_ACTIONS
from tests.support.factories import create_client_id, create_user
from tests.trade.factories import (
    award_offer,
    build_terms_body,
    create_offer,
    create_request,
    create_revision,
    format_day,
)
from tests.trade.helpers import get_company


def perform_request_action(client, request_id, action):
    path = f"/requests/{request_id}"
    match action:
        case "edit" | "publish":
            return client.put(path, {"title": "Yarn", "publish": action == "publish"})
        case "delete":
            return client.delete(path)
        case "offer":
            return client.post(f"{path}/offers", build_terms_body())
    bodies = {"extend": {"deadline": format_day(30)}, "repeat": {"clientId": create_client_id()}}
    return client.post(f"{path}/{action}", bodies.get(action))


def perform_offer_action(client, offer, action):
    seen_revision = {"revisionNumber": offer["revisionCount"]}
    if action == "counter":
        return client.post(f"/offers/{offer['id']}/revisions", build_terms_body(**seen_revision))
    return client.post(f"/offers/{offer['id']}/{action}", seen_revision)


@pytest.fixture
def create_request_in(clock, buyer, supplier, other_supplier):
    def create_in_status(status):
        request = create_request(buyer, publish=status != "draft")
        if status in ("negotiating", "awarded"):
            offer = create_offer(request, other_supplier)
            if status == "awarded":
                award_offer(offer, buyer)
        if status == "closed":
            request_services.close_request(buyer, request.id)
        if status == "expired":
            clock.shift(timedelta(days=10))
        return request

    return create_in_status


@pytest.fixture
def move_offer_to(clock, buyer, supplier, offer):
    transitions = {
        "sent": lambda: None,
        "countered": lambda: create_revision(offer, buyer),
        "accepted": lambda: award_offer(offer, buyer),
        "rejected": lambda: offer_services.reject_offer(buyer, offer.id),
        "withdrawn": lambda: offer_services.withdraw_offer(supplier, offer.id),
        "request closed": lambda: request_services.close_request(buyer, offer.request_id),
        "request expired": lambda: clock.shift(timedelta(days=10)),
    }
    return lambda state: transitions[state]()


@pytest.mark.parametrize(
    ("status", "side", "expected_actions"),
    [
        ("draft", "buyer", {"edit", "publish", "delete"}),
        ("open", "buyer", {"extend", "close"}),
        ("open", "supplier", {"offer", "dismiss"}),
        ("negotiating", "buyer", {"extend", "close"}),
        ("negotiating", "supplier", {"offer", "dismiss"}),
        ("awarded", "buyer", {"repeat"}),
        ("awarded", "supplier", set()),
        ("closed", "buyer", {"repeat"}),
        ("closed", "supplier", set()),
        ("expired", "buyer", {"extend", "close", "repeat"}),
        ("expired", "supplier", set()),
    ],
)
def test_request_refuses_every_action_that_it_does_not_list(
    sign_in, buyer, supplier, create_request_in, status, side, expected_actions
):
    request_id = create_request_in(status).id
    client = sign_in(buyer if side == "buyer" else supplier)

    assert set(client.get(f"/requests/{request_id}").json["allowedActions"]) == expected_actions
    for action in set(REQUEST_ACTIONS) - expected_actions:
        assert perform_request_action(client, request_id, action).status_code in (403, 409), action


@pytest.mark.parametrize(
    ("state", "side", "expected_actions"),
    [
        ("sent", "buyer", {"accept", "counter", "reject"}),
        ("sent", "supplier", {"counter", "withdraw"}),
        ("countered", "buyer", {"counter", "reject"}),
        ("countered", "supplier", {"accept", "counter", "withdraw"}),
        *[
            (state, side, set())
            for state in ("accepted", "rejected", "withdrawn", "request closed", "request expired")
            for side in ("buyer", "supplier")
        ],
    ],
)
def test_offer_refuses_every_action_that_it_does_not_list(
    sign_in, buyer, supplier, offer, move_offer_to, state, side, expected_actions
):
    move_offer_to(state)
    client = sign_in(buyer if side == "buyer" else supplier)
    view = client.get(f"/offers/{offer.id}").json

    assert set(view["allowedActions"]) == expected_actions
    for action in set(OFFER_ACTIONS) - expected_actions:
        assert perform_offer_action(client, view, action).status_code in (403, 409), action


@pytest.mark.parametrize("side", ["buyer", "supplier"])
def test_team_member_reads_an_offer_but_cannot_act(sign_in, buyer, supplier, offer, side):
    client = sign_in(create_user(get_company(buyer if side == "buyer" else supplier), "member"))
    view = client.get(f"/offers/{offer.id}").json

    assert (view["allowedActions"], view["restriction"]) == ([], "admin_required")
    assert perform_offer_action(client, view, "counter").json["code"] == "admin_required"


@pytest.mark.parametrize(("side", "action"), [("buyer", "close"), ("supplier", "offer")])
def test_team_member_reads_a_request_but_cannot_act(sign_in, buyer, supplier, trade_request, side, action):
    client = sign_in(create_user(get_company(buyer if side == "buyer" else supplier), "member"))

    assert client.get(f"/requests/{trade_request.id}").json["allowedActions"] == []
    assert perform_request_action(client, trade_request.id, action).json["code"] == "admin_required"

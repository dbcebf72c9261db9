import pytest

from ortak.messaging.conversations import lock_conversation
from tests.messaging.factories import build_payload, create_message, list_conversations, list_history
from tests.support.factories import create_company, create_product, create_user
from tests.trade.factories import create_offer, create_request, create_revision


def test_product_card_shows_the_product(sign_in, sender, recipient, company):
    create_message(sender, recipient, type="product", ref_id=create_product(company, title="Denim, 12 oz").id)

    assert list_history(sign_in(recipient), sender)[0]["product"]["title"] == "Denim, 12 oz"


def test_card_of_a_product_that_was_hidden_since_is_empty(sign_in, sender, recipient, company):
    product = create_product(company)
    create_message(sender, recipient, type="product", ref_id=product.id)

    product.status = "hidden"

    assert list_history(sign_in(sender), recipient)[0]["product"] is None


def test_hidden_product_cannot_be_sent(socket, recipient, company):
    payload = build_payload(recipient, type="product", refId=str(create_product(company, status="hidden").id))

    assert socket.emit("message:send", payload)["error"]["code"] == "not_found"


def test_product_sent_to_its_seller_is_an_enquiry_for_both_members(sender, recipient, company):
    create_message(sender, recipient, type="product", ref_id=create_product(company).id)

    assert lock_conversation(sender.id, recipient.id).has_product_enquiry
    assert lock_conversation(recipient.id, sender.id).has_product_enquiry


def test_product_sent_by_its_seller_is_no_enquiry(sender, recipient, company):
    create_message(recipient, sender, type="product", ref_id=create_product(company).id)

    assert not lock_conversation(sender.id, recipient.id).has_product_enquiry


def test_product_of_a_third_company_is_no_enquiry(sender, recipient):
    create_message(sender, recipient, type="product", ref_id=create_product(create_company()).id)

    assert not lock_conversation(sender.id, recipient.id).has_product_enquiry


@pytest.fixture
def offer(buyer, supplier):
    return create_offer(create_request(buyer), supplier, unitPrice="3.2")


def test_offer_card_shows_the_latest_terms_to_the_other_company(sign_in, buyer, supplier, offer):
    create_message(supplier, buyer, None, type="offer", ref_id=offer.id)
    create_revision(offer, buyer, unitPrice="3.05")
    client = sign_in(buyer)

    assert list_history(client, supplier)[0]["offer"]["unitPrice"] == "3.05"
    assert list_conversations(client)[0]["lastMessage"]["offer"]["unitPrice"] == "3.05"


def test_offer_card_hides_its_terms_from_a_third_company(sign_in, supplier, offer):
    outsider = create_user(create_company())
    message = create_message(supplier, outsider, None, type="offer", ref_id=offer.id)
    client = sign_in(outsider)

    assert list_history(client, supplier)[0]["offer"] is None
    assert list_conversations(client)[0]["lastMessage"]["offer"] is None
    assert client.get(f"/messages/{message.id}").json["offer"] is None


def test_event_holds_the_terms_only_for_the_member_who_may_see_them(sign_in, supplier, offer):
    outsider = create_user()
    supplier_socket, outsider_socket = (sign_in(member).connect_socket() for member in (supplier, outsider))

    supplier_socket.emit("message:send", build_payload(outsider, type="offer", refId=str(offer.id)))

    assert [event["message"]["offer"]["unitPrice"] for event in supplier_socket.list_events("message:new")] == ["3.2"]
    assert [event["message"]["offer"] for event in outsider_socket.list_events("message:new")] == [None]


def test_offer_of_other_companies_cannot_be_sent(socket, buyer, offer):
    payload = build_payload(buyer, type="offer", refId=str(offer.id))

    assert socket.emit("message:send", payload)["error"]["code"] == "not_found"

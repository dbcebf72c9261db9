from ortak.clock import get_utc_now
from tests.messaging.factories import create_message
from tests.support.factories import create_block, create_company, create_product, create_user
from tests.trade.factories import create_buyer, create_offer, create_request, create_supplier
from tests.trade.helpers import get_company


def get_refusal(caller, callee):
    return caller.api.get(f"/users/{callee.user_id}/call-permission").json["refusal"]


def assert_refused(caller, callee, code):
    assert get_refusal(caller, callee) == code
    assert caller.invite(callee)["error"]["code"] == code
    assert callee.socket.list_events("call:incoming") == []


def test_connected_members_may_call(caller, callee):
    assert get_refusal(caller, callee) is None


def test_permission_query_count(caller, callee):
    assert caller.api.get(f"/users/{callee.user_id}/call-permission").query_count == 2


def test_stranger_may_not_call(caller, connect_device):
    assert_refused(caller, connect_device(create_user()), "call_needs_contact")


def test_pending_invitation_is_no_contact(caller, connect_device):
    invitee = connect_device(create_user())
    caller.api.post("/connections", {"userId": invitee.user_id})

    assert_refused(caller, invitee, "call_needs_contact")


def test_text_message_is_no_contact(caller, connect_device):
    recipient = connect_device(create_user())
    create_message(caller.user, recipient.user, "Merhaba")

    assert_refused(caller, recipient, "call_needs_contact")


def test_certified_expert_needs_a_contact_too(caller, connect_device):
    assert_refused(caller, connect_device(create_user(expert_type="translator")), "call_needs_contact")


def test_product_enquiry_lets_the_seller_call(caller, connect_device):
    company = create_company()
    seller = connect_device(create_user(company))
    create_message(caller.user, seller.user, "Price?", type="product", ref_id=create_product(company).id)

    assert seller.place_call(caller)["state"] == "ringing"


def test_match_alone_is_no_contact(connect_device):
    supplier, buyer = connect_device(create_supplier()), connect_device(create_buyer())
    create_request(buyer.user)

    assert_refused(supplier, buyer, "call_needs_contact")


def test_submitted_offer_lets_the_supplier_call(connect_device):
    supplier, buyer = connect_device(create_supplier()), connect_device(create_buyer())
    create_offer(create_request(buyer.user), supplier.user)

    assert supplier.place_call(buyer)["state"] == "ringing"


def test_submitted_offer_lets_the_buyer_call(connect_device):
    supplier, buyer = connect_device(create_supplier()), connect_device(create_buyer())
    create_offer(create_request(buyer.user), supplier.user)

    assert get_refusal(buyer, supplier) is None


def test_offer_is_no_contact_for_a_colleague_who_is_no_admin(connect_device):
    supplier, buyer = connect_device(create_supplier()), connect_device(create_buyer())
    colleague = connect_device(create_user(get_company(buyer.user), "member"))
    create_offer(create_request(buyer.user), supplier.user)

    assert_refused(supplier, colleague, "call_needs_contact")
    assert_refused(colleague, supplier, "call_needs_contact")


def test_block_refuses_calls_both_ways(caller, callee):
    create_block(callee.user, caller.user)

    assert_refused(caller, callee, "blocked")
    assert_refused(callee, caller, "blocked")


def test_suspended_member_cannot_be_called(caller, callee):
    callee.user.suspended_at = get_utc_now()

    assert_refused(caller, callee, "callee_unavailable")


def test_member_cannot_call_own_account(caller):
    assert_refused(caller, caller, "callee_unavailable")


def test_unknown_member_is_not_found(caller, callee):
    assert caller.invite(callee, calleeId="999999999")["error"]["code"] == "not_found"


def test_eleventh_call_in_a_minute_is_refused(caller, callee):
    for _ in range(10):
        caller.send("end", caller.place_call(callee))

    assert caller.invite(callee)["error"]["details"]["limit"] == 10

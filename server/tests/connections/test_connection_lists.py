from ortak.clock import get_utc_now
from ortak.connections.services import invite_member
from tests.connections.factories import create_connection
from tests.support.factories import create_user


def get_names(response):
    return [member["name"] for member in response.json["items"]]


def test_connections_are_listed_last_connected_first_whoever_invited(sign_in):
    user = create_user()
    create_connection(user, create_user(name="First"))
    create_connection(create_user(name="Second"), user)

    response = sign_in(user).get("/connections")

    assert get_names(response) == ["Second", "First"]
    assert response.query_count == 2


def test_connections_page_without_gap_when_times_are_equal(sign_in, clock):
    user = create_user()
    for name in "ABC":
        create_connection(user, create_user(name=name))
    client = sign_in(user)

    first_page = client.get("/connections", limit=2)
    second_page = client.get("/connections", limit=2, cursor=first_page.json["nextCursor"])

    assert get_names(first_page) + get_names(second_page) == ["C", "B", "A"]


def test_connections_are_searched_across_scripts(sign_in):
    user = create_user()
    create_connection(user, create_user(name="Нурлан Асанов"))
    create_connection(user, create_user(name="Kerem Demir"))
    create_user(name="Nurlan Aliyev")

    assert get_names(sign_in(user).get("/connections", q="nurlan")) == ["Нурлан Асанов"]


def test_invitations_are_listed_by_direction(sign_in):
    user = create_user()
    invite_member(user, create_user(name="Invitee").id)
    invite_member(create_user(name="Inviter"), user.id)
    client = sign_in(user)

    assert get_names(client.get("/connections/invitations", direction="received")) == ["Inviter"]
    assert get_names(client.get("/connections/invitations", direction="sent")) == ["Invitee"]


def test_counts_take_one_statement(sign_in):
    user = create_user()
    create_connection(user, create_user())
    for _ in range(2):
        invite_member(create_user(), user.id)

    response = sign_in(user).get("/connections/counts")

    assert response.json == {"connected": 1, "received": 2, "sent": 0}
    assert response.query_count == 2


def test_deleted_members_leave_lists_and_counts_at_once(sign_in):
    user, contact, inviter = create_user(), create_user(), create_user()
    create_connection(user, contact)
    invite_member(inviter, user.id)
    contact.deletion_requested_at = inviter.deletion_requested_at = get_utc_now()
    client = sign_in(user)

    assert get_names(client.get("/connections")) + get_names(client.get("/connections/invitations")) == []
    assert client.get("/connections/counts").json == {"connected": 0, "received": 0, "sent": 0}

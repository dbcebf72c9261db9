import pytest

from tests.messaging.factories import create_message, list_conversations
from tests.support.factories import create_user


@pytest.fixture(autouse=True)
def _send_three_messages(sender, recipient):
    for _ in range(3):
        create_message(sender, recipient)


def mark_read(client, peer, sequence):
    return client.post(f"/conversations/{peer.id}/read", {"sequence": sequence})


def test_messages_after_the_mark_stay_unread(sign_in, sender, recipient):
    client = sign_in(recipient)
    create_message(recipient, sender)

    mark_read(client, sender, 2)

    assert list_conversations(client)[0]["unreadCount"] == 1


def test_sender_sees_the_mark(sign_in, sender, recipient):
    mark_read(sign_in(recipient), sender, 2)

    assert sign_in(sender).get(f"/conversations/{recipient.id}").json["peerReadSequence"] == 2


def test_mark_never_moves_back(sign_in, sender, recipient):
    client = sign_in(recipient)

    mark_read(client, sender, 3)
    mark_read(client, sender, 1)

    assert client.get("/conversations/unread-count").json == {"count": 0}


def test_mark_stops_at_the_last_message(sign_in, sender, recipient):
    client = sign_in(recipient)

    mark_read(client, sender, 10**12)

    assert client.get(f"/conversations/{sender.id}").json["readSequence"] == 3


def test_status_reaches_the_sender_and_the_other_devices_of_the_reader(socket, sign_in, sender, recipient):
    other_device = sign_in(recipient).connect_socket()

    mark_read(sign_in(recipient), sender, 2)

    expected = {
        "readerId": str(recipient.id),
        "senderId": str(sender.id),
        "readSequence": 2,
        "lastSequence": 3,
        "unreadCount": 1,
    }
    assert socket.list_events("message:status") == other_device.list_events("message:status") == [expected]


def test_mark_without_a_conversation_is_not_found(sign_in, sender):
    assert mark_read(sign_in(create_user()), sender, 1).status_code == 404

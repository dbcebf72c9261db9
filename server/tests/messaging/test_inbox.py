import pytest

from ortak.clock import get_utc_now
from ortak.messaging.conversations import lock_conversation
from ortak.messaging.services import append_call_entry
from tests.messaging.factories import create_message, list_conversations
from tests.support.factories import create_block, create_company, create_media, create_user


def list_peer_names(client, **query):
    return [conversation["peer"]["name"] for conversation in list_conversations(client, **query)]


def test_conversation_with_the_newest_message_comes_first(sign_in, sender, recipient):
    create_message(sender, recipient)
    create_message(sender, create_user(name="Kerem Demir"))
    create_message(recipient, sender)

    assert list_peer_names(sign_in(sender)) == ["Elif Yılmaz", "Kerem Demir"]


def test_conversation_without_a_message_is_not_listed(sign_in, sender, recipient):
    lock_conversation(sender.id, recipient.id)

    assert list_conversations(sign_in(sender)) == []


def test_preview_holds_the_start_of_a_long_text(sign_in, sender, recipient):
    create_message(sender, recipient, "ş" * 5000)

    assert list_conversations(sign_in(sender))[0]["lastMessage"]["text"] == "ş" * 120


def test_preview_describes_an_attachment(sign_in, sender, recipient):
    media = create_media(sender, "voice_note", file_name="note.m4a", duration_seconds=42)
    create_message(sender, recipient, None, type="audio", attachment_id=media.id)

    preview = list_conversations(sign_in(recipient))[0]["lastMessage"]

    assert preview["attachment"] == {"fileName": "note.m4a", "durationSeconds": 42}


def test_list_costs_one_query_after_authentication(sign_in, sender):
    for _ in range(3):
        create_message(sender, create_user())

    assert sign_in(sender).get("/conversations").query_count == 2


def test_unread_filter_omits_conversations_without_unread_messages(sign_in, sender, recipient):
    create_message(recipient, sender)
    create_message(sender, create_user(name="Kerem Demir"))

    assert list_peer_names(sign_in(sender), isUnread=True) == ["Elif Yılmaz"]


def test_unread_total_adds_the_received_messages_of_all_conversations(sign_in, sender, recipient):
    create_message(sender, recipient)
    for peer in (recipient, recipient, create_user()):
        create_message(peer, sender)

    assert sign_in(sender).get("/conversations/unread-count").json == {"count": 3}


@pytest.mark.parametrize(("outcome", "expected_count"), [("missed", 1), ("declined", 0), ("ended", 0)])
def test_only_a_missed_call_is_unread(sign_in, sender, recipient, outcome, expected_count):
    append_call_entry(sender.id, recipient.id, kind="voice", outcome=outcome)

    assert list_conversations(sign_in(recipient))[0]["unreadCount"] == expected_count


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("yil elif", ["Elif Yılmaz"]),
        ("TEKSTIL", ["Elif Yılmaz"]),
        ("Nurlan Asanov", ["Нурлан Асанов"]),
        ("Элиф", ["Elif Yılmaz"]),
        ("maz", []),
        ("e_if", []),
    ],
)
def test_search_matches_word_starts_of_name_and_company(sign_in, sender, recipient, query, expected):
    create_message(sender, recipient)
    create_message(sender, create_user(create_company(name="Ала-Тоо"), name="Нурлан Асанов", sectors=["food"]))

    assert list_peer_names(sign_in(sender), q=query) == expected


def test_search_follows_a_change_of_name(sign_in, sender, recipient):
    create_message(sender, recipient)

    sign_in(recipient).patch("/users/me", {"name": "Elif Işık"})

    assert list_peer_names(sign_in(sender), q="isik") == ["Elif Işık"]
    assert list_peer_names(sign_in(sender), q="yilmaz") == []


def test_chat_opens_before_the_first_message(sign_in, sender, recipient):
    chat = sign_in(sender).get(f"/conversations/{recipient.id}").json

    assert (chat["peer"]["name"], chat["readSequence"], chat["restriction"]) == ("Elif Yılmaz", 0, None)


def test_chat_tells_the_blocker_from_the_blocked_member(sign_in, sender, recipient):
    create_block(sender, recipient)

    assert sign_in(sender).get(f"/conversations/{recipient.id}").json["restriction"] == "blocked_by_caller"
    assert sign_in(recipient).get(f"/conversations/{sender.id}").json["restriction"] == "blocked"


def test_chat_with_a_deleted_member_stays_readable(sign_in, sender, recipient):
    create_message(sender, recipient)
    recipient.deletion_requested_at = get_utc_now()

    chat = sign_in(sender).get(f"/conversations/{recipient.id}").json

    assert (chat["peer"]["isDeleted"], chat["restriction"]) == (True, "recipient_unavailable")


def test_chat_with_a_hidden_stranger_is_not_found(sign_in, sender):
    stranger = create_user(suspended_at=get_utc_now())

    assert sign_in(sender).get(f"/conversations/{stranger.id}").status_code == 404

from ortak.database import commit
from ortak.messaging.removal import purge_messages, remove_message
from ortak.translation.services import get_stored_translations
from tests.messaging.factories import create_message, list_conversations, list_history
from tests.support.factories import create_media


def test_removed_message_has_no_content_in_the_history_or_the_list(sign_in, sender, recipient):
    client = sign_in(recipient)

    remove_message(create_message(sender, recipient).id)

    for message in (list_history(client, sender)[0], list_conversations(client)[0]["lastMessage"]):
        assert (message["isRemoved"], message["text"]) == (True, None)


def test_removal_reaches_open_chats(socket, sender, recipient):
    remove_message(create_message(sender, recipient).id)
    commit()

    (event,) = socket.list_events("message:removed")
    assert (event["message"]["isRemoved"], event["message"]["text"]) == (True, None)


def test_purge_keeps_the_sequence_and_the_messages_of_the_other_member(sign_in, sender, recipient):
    create_message(sender, recipient, "Здравствуйте")
    create_message(recipient, sender, "Merhaba")
    create_message(sender, recipient, "Спасибо")

    purge_messages(sender.id, 100)

    history = list_history(sign_in(recipient), sender)
    assert [(message["sequence"], message["text"]) for message in history] == [(3, None), (2, "Merhaba"), (1, None)]


def test_purge_works_in_batches(sender, recipient):
    for _ in range(3):
        create_message(sender, recipient)

    assert [purge_messages(sender.id, 2) for _ in range(3)] == [2, 1, 0]


def test_purge_releases_a_file_that_was_sent_twice(sender, recipient):
    media = create_media(sender, "message_file")
    for _ in range(2):
        create_message(sender, recipient, None, type="file", attachment_id=media.id)

    purge_messages(sender.id, 100)

    assert media.reference_count == 0


def test_purge_deletes_translations(sign_in, sender, recipient):
    message = create_message(sender, recipient, "Здравствуйте")
    sign_in(recipient).get("/translations", sourceType="message", sourceId=message.id, language="tr")
    assert get_stored_translations("message", [message.id], "tr")

    purge_messages(sender.id, 100)

    assert get_stored_translations("message", [message.id], "tr") == {}

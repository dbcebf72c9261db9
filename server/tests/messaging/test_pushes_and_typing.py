from tests.messaging.factories import build_payload, create_message
from tests.support.factories import create_block, create_media


def test_push_names_the_sender_and_opens_the_chat(socket, recorder, sender, recipient):
    socket.emit("message:send", build_payload(recipient, text="Цена {price}?"))

    (push,) = recorder.list_entries("pushes")
    assert (push["userId"], push["title"], push["body"]) == (str(recipient.id), sender.name, "Цена {price}?")
    assert push["link"] == f"ortak://chats/{sender.id}"


def test_push_about_an_attachment_is_in_the_language_of_the_recipient(socket, recorder, sender, recipient):
    media = create_media(sender, "voice_note")

    socket.emit("message:send", build_payload(recipient, type="audio", attachmentId=media.id))

    assert recorder.list_entries("pushes")[0]["body"] == "Sesli mesaj"


def test_muted_recipient_gets_the_message_without_a_push(socket, sign_in, recorder, recipient):
    recipient.muted_categories = ["messages"]
    recipient_socket = sign_in(recipient).connect_socket()

    socket.emit("message:send", build_payload(recipient))

    assert len(recipient_socket.list_events("message:new")) == 1
    assert recorder.list_entries("pushes") == []


def test_failing_push_gateway_does_not_fail_the_send(socket, recorder, recipient):
    recorder.set_failing("push", True)

    assert "data" in socket.emit("message:send", build_payload(recipient))


def report_typing(socket, sign_in, recipient):
    """Return the typing events that reach `recipient`."""
    recipient_socket = sign_in(recipient).connect_socket()
    assert socket.emit("message:typing", {"recipientId": str(recipient.id)}) == {"data": None}
    return recipient_socket.list_events("message:typing")


def test_typing_reaches_the_other_member(socket, sign_in, sender, recipient):
    create_message(sender, recipient)

    assert report_typing(socket, sign_in, recipient) == [{"senderId": str(sender.id)}]


def test_typing_is_not_relayed_before_the_first_message(socket, sign_in, recipient):
    assert report_typing(socket, sign_in, recipient) == []


def test_typing_is_not_relayed_across_a_block(socket, sign_in, sender, recipient):
    create_message(sender, recipient)
    create_block(recipient, sender)

    assert report_typing(socket, sign_in, recipient) == []

from urllib.parse import urlsplit

from ortak.messaging.services import append_call_entry
from tests.messaging.factories import build_payload, create_message, list_history
from tests.support.factories import create_media, create_product, create_user
from tests.support.files import build_pdf, upload_file


def test_messages_sent_to_a_disconnected_reader_are_in_the_history_once_and_in_order(
    socket, sign_in, sender, recipient
):
    for text in ("bir", "iki", "üç"):
        socket.emit("message:send", build_payload(recipient, text=text))

    history = list_history(sign_in(recipient), sender)

    assert [(message["sequence"], message["text"]) for message in history] == [(3, "üç"), (2, "iki"), (1, "bir")]


def test_cursor_is_the_sequence_to_continue_below(sign_in, sender, recipient):
    for _ in range(5):
        create_message(sender, recipient)

    page = sign_in(sender).get(f"/conversations/{recipient.id}/messages", cursor="5", limit=2).json

    assert [message["sequence"] for message in page["items"]] == [4, 3]
    assert page["nextCursor"] == "3"


def test_history_is_empty_before_the_first_message(sign_in, sender, recipient):
    assert list_history(sign_in(sender), recipient) == []


def test_history_costs_one_query_per_kind_of_card(sign_in, sender, recipient, company):
    for _ in range(3):
        create_message(sender, recipient)
        create_message(sender, recipient, type="image", attachment_id=create_media(sender, "message_image").id)
        create_message(sender, recipient, type="product", ref_id=create_product(company).id)

    assert sign_in(sender).get(f"/conversations/{recipient.id}/messages").query_count == 3


def test_call_entry_has_its_kind_outcome_and_duration(sign_in, sender, recipient):
    append_call_entry(sender.id, recipient.id, kind="video", outcome="ended", duration_seconds=252)

    (entry,) = list_history(sign_in(recipient), sender)

    assert entry["call"] == {"kind": "video", "outcome": "ended", "durationSeconds": 252}


def test_third_member_cannot_read_the_history(sign_in, sender, recipient):
    create_message(sender, recipient)
    client = sign_in(create_user())

    assert list_history(client, sender) == list_history(client, recipient) == []


def test_third_member_cannot_read_a_message(sign_in, sender, recipient):
    message = create_message(sender, recipient)

    assert sign_in(create_user()).get(f"/messages/{message.id}").status_code == 404


def translate_message(client, message):
    return client.get("/translations", sourceType="message", sourceId=message.id, language="ru")


def test_recipient_can_translate_a_message(sign_in, sender, recipient):
    message = create_message(recipient, sender, "Numuneyi yarın gönderebiliriz.")

    assert translate_message(sign_in(sender), message).json["texts"] == {"text": "Можем отправить образец завтра."}


def test_third_member_cannot_translate_a_message(sign_in, sender, recipient):
    assert translate_message(sign_in(create_user()), create_message(sender, recipient)).status_code == 404


def send_pdf(sign_in, sender, recipient):
    media = upload_file(sign_in(sender), "message_file", build_pdf(), "Устав.pdf").json
    return create_message(sender, recipient, None, type="file", attachment_id=media["id"])


def test_recipient_downloads_a_file_through_its_signed_url(sign_in, anonymous, sender, recipient):
    message = send_pdf(sign_in, sender, recipient)

    url = urlsplit(sign_in(recipient).get(f"/messages/{message.id}").json["attachment"]["url"])

    assert anonymous.get(f"{url.path}?{url.query}").data.startswith(b"%PDF")


def test_third_member_cannot_download_a_file(sign_in, sender, recipient):
    message = send_pdf(sign_in, sender, recipient)

    assert sign_in(create_user()).get(f"/media/{message.media_id}").status_code == 403

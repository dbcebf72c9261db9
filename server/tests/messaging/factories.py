from ortak.messaging.services import NewMessage, send_message
from tests.support.factories import create_client_id


def build_payload(recipient, **values):
    """Return a `message:send` payload, by default of a text."""
    content = {} if "type" in values else {"type": "text", "text": "Merhaba"}
    return {"clientId": create_client_id(), "recipientId": str(recipient.id), **content, **values}


def create_message(sender, recipient, text="Merhaba", **values):
    defaults = {"client_id": create_client_id(), "type": "text"}
    return send_message(sender, NewMessage(recipient_id=recipient.id, text=text, **defaults | values))


def list_history(client, peer, **query):
    return client.get(f"/conversations/{peer.id}/messages", **query).json["items"]


def list_conversations(client, **query):
    return client.get("/conversations", **query).json["items"]

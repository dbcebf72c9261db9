from tests.connections.factories import create_connection
from tests.support.factories import create_client_id, create_user


class Device:
    """One signed-in device of a member, with an open socket."""

    def __init__(self, client, user):
        self.user = user
        self.user_id = str(user.id)
        self.api = client
        self.socket = client.connect_socket()

    def invite(self, callee, **values):
        payload = {"clientId": create_client_id(), "calleeId": callee.user_id, "kind": "voice", **values}
        return self.socket.emit("call:invite", payload)

    def place_call(self, callee, **values):
        return self.invite(callee, **values)["data"]["call"]

    def send(self, action, call, **values):
        return self.socket.emit(f"call:{action}", {"callId": call["id"], **values})

    def list_states(self):
        return [call["state"] for call in self.socket.list_events("call:updated")]

    def list_calls(self):
        return self.api.get("/calls").json["items"]

    def list_notification_kinds(self):
        items = self.api.get("/notifications").json["items"]
        return [item["kind"] for item in items if item["category"] == "calls"]


def create_contact(user, **values):
    contact = create_user(**values)
    create_connection(user, contact)
    return contact

from typing import Protocol, TypedDict

from ortak.realtime import get_user_room, socketio


class PushPayload(TypedDict):
    id: str
    category: str
    title: str
    body: str
    link: str


class PushGateway(Protocol):
    def register(self, token: str) -> None:
        """Make a device's `token` known to the gateway, or raise GatewayError."""

    def send(self, user_id: int, payload: PushPayload) -> None:
        """Deliver `payload` to the devices of `user_id`, or raise GatewayError.

        A request waits for this call, so an implementation that calls a remote service queues a task.
        """


class SocketPushGateway:
    """Delivers over the member's open sockets. It uses no vendor and so cannot wake a closed app."""

    def register(self, token: str) -> None:
        """A socket is addressed by its member's room, so this gateway needs no record of `token`."""

    def send(self, user_id: int, payload: PushPayload) -> None:
        socketio.emit("push", payload, to=get_user_room(user_id))

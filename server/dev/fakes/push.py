from dev.fakes.recorder import Recorder
from ortak.gateways.push import PushPayload, SocketPushGateway


class FakePushGateway:
    """Records each call, then delivers over the socket so that the app shows the notification."""

    def __init__(self, recorder: Recorder) -> None:
        self.recorder = recorder

    def register(self, token: str) -> None:
        self.recorder.check_not_failing("push")
        self.recorder.add_entry("push_tokens", {"token": token})

    def send(self, user_id: int, payload: PushPayload) -> None:
        self.recorder.check_not_failing("push")
        self.recorder.add_entry("pushes", {"userId": str(user_id), **payload})
        SocketPushGateway().send(user_id, payload)

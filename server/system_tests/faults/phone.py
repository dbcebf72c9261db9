"""A client that recovers as the app does: it reconnects, retries with the same client id, and catches up."""

import threading
import time
from contextlib import suppress

import requests
import socketio
from socketio.exceptions import SocketIOError

from tests.support.factories import create_client_id
from tests.support.processes import TIMEOUT_SECONDS, wait_until

ACK_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 0.5
HISTORY_PAGE_SIZE = 30
RETRYABLE_CODES = ("service_unavailable", "conflict")


class Phone:
    """Learns of a change only from an event or a reconnect, never by polling."""

    def __init__(self, url, member):
        self.url = url
        self.member = member
        self.peer_id = None
        self.message_by_sequence = {}
        self.screen_by_path = {}
        self.delivered_message_ids = []
        self.push_links = []
        self.is_connected = False
        self.is_closed = False
        self.client = None
        self.refetch_lock = threading.Lock()
        threading.Thread(target=self._stay_connected, daemon=True).start()

    def close(self):
        self.is_closed = True

    def wait_for_connection(self):
        wait_until(lambda: self.is_connected, "the socket to connect")

    def open_chat(self, peer):
        self.peer_id = peer.member.id

    def open_screen(self, path):
        with self.refetch_lock:
            self.screen_by_path[path] = self.request("GET", path)

    def wait_for_screen(self, path, **expected_fields):
        wait_until(lambda: self.screen_by_path[path].items() >= expected_fields.items(), f"{path} to be refetched")

    def wait_for_push(self, link):
        wait_until(lambda: link in self.push_links, f"the push of {link}")

    def list_chat_client_ids(self):
        return [message["clientId"] for _, message in sorted(self.message_by_sequence.copy().items())]

    def send_request(self, method, path, **options):
        """Make one attempt, and return its response."""
        return requests.request(
            method, self.url + path, headers=self.member.headers, timeout=TIMEOUT_SECONDS, **options
        )

    def request(self, method, path, *, accepted_statuses=(), **options):
        """Repeat a request while the server is unreachable or unavailable, and return the reply's JSON."""

        def attempt_request():
            response = self.send_request(method, path, **options)
            return response.status_code != 503 and [response]

        (response,) = wait_until(attempt_request, f"a reply to {method} {path}")
        assert response.ok or response.status_code in accepted_statuses, f"{method} {path}: {response.text}"
        return response.json() if response.content else None

    def send_message(self, text):
        """Send `text` to the open chat until it is acknowledged, and return the stored message."""
        payload = {"clientId": create_client_id(), "recipientId": self.peer_id, "type": "text", "text": text}
        message = wait_until(lambda: self._attempt_message(payload), "an ack of message:send")
        self.message_by_sequence[message["sequence"]] = message
        return message

    def _attempt_message(self, payload):
        if not self.is_connected:
            return None
        try:
            ack = self.client.call("message:send", payload, timeout=ACK_TIMEOUT_SECONDS)
        except SocketIOError:
            return None
        assert "data" in ack or ack["error"]["code"] in RETRYABLE_CODES, ack
        return ack.get("data")

    def _stay_connected(self):
        while not self.is_closed:
            with suppress(SocketIOError):
                self._run_connection()
            time.sleep(RECONNECT_DELAY_SECONDS)

    def _run_connection(self):
        disconnection = threading.Event()
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("disconnect", lambda _reason: disconnection.set())
        self.client.on("message:new", self._receive_message)
        self.client.on("records:changed", self._receive_changes)
        self.client.on("push", lambda payload: self.push_links.append(payload["link"]))
        auth = {"token": self.member.access_token}
        self.client.connect(self.url, auth=auth, transports=["websocket"], wait_timeout=ACK_TIMEOUT_SECONDS)
        self._catch_up_chat()
        self._refetch_screens()
        self.is_connected = True
        while not (disconnection.wait(RECONNECT_DELAY_SECONDS) or self.is_closed):
            pass
        self.is_connected = False
        self.client.disconnect()

    def _receive_message(self, event):
        self.delivered_message_ids.append(event["message"]["id"])
        self.message_by_sequence[event["message"]["sequence"]] = event["message"]

    def _receive_changes(self, event):
        changed_types = {record["type"] for record in event["records"]}
        if "conversation" in changed_types:
            self._catch_up_chat()
        if "request" in changed_types:
            self._refetch_screens()

    def _refetch_screens(self):
        for path in list(self.screen_by_path):
            self.open_screen(path)

    def _catch_up_chat(self):
        """Load pages from the newest down, until no sequence below them is missing."""
        query = {"limit": HISTORY_PAGE_SIZE}
        while self.peer_id:
            page = self.request("GET", f"/conversations/{self.peer_id}/messages", params=query)
            self.message_by_sequence.update({message["sequence"]: message for message in page["items"]})
            if not page["nextCursor"] or len(self.message_by_sequence) == max(self.message_by_sequence.copy()):
                return
            query["cursor"] = page["nextCursor"]

"""The load's members and sockets, and the times at which things were sent and received."""

import time
from collections import defaultdict
from contextlib import suppress
from functools import partial

import gevent
import requests
import socketio
from gevent.pool import Pool

from ortak.trade.listings import MAX_MATCH_COUNT as SUPPLIER_COUNT
from ortak.users.models import User
from system_tests.members import sign_in
from tests.support.factories import create_client_id, save
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.trade.factories import build_request_body, create_buyer, create_supplier

CONCURRENT_CONNECT_COUNT = 20
PUBLISH_INTERVAL_SECONDS = 15
MESSAGE_TEXT = "Could you send the price of 12,000 metres of denim, delivered to Almaty in March?"


def create_members(member_count):
    """Return the buyer, then the suppliers, then members without a company."""
    users = [create_buyer(), *(create_supplier() for _ in range(SUPPLIER_COUNT))]
    # Unlike `create_user`, this leaves out the search index, which would take minutes to fill.
    profile = {"name": "Elif Yılmaz", "country": "TR", "city": "Bursa", "language": "en", "sectors": ["textiles"]}
    users += [save(User(**profile)) for _ in range(member_count - len(users))]
    return [sign_in(user) for user in users]


class Workload:
    def __init__(self, api_urls, members):
        self.api_urls = api_urls
        self.members = members
        self.clients = []
        self.send_time_by_client_id = {}
        self.receipt_times_by_client_id = defaultdict(list)
        self.publish_time_by_link = {}
        self.push_times_by_link = defaultdict(list)
        self.stored_client_ids = set()
        self.refusal_count = 0
        self.disconnection_count = 0

    def connect_sockets(self):
        self.clients = Pool(CONCURRENT_CONNECT_COUNT).map(self._connect_socket, range(len(self.members)))

    def run(self, rate, seconds):
        """Send on a fixed schedule, which a slow server does not hold back, and wait for the last receipts."""
        publisher = gevent.spawn(_run_on_schedule, self._publish_request, 1 / PUBLISH_INTERVAL_SECONDS, seconds)
        _run_on_schedule(self._send_message, rate, seconds)
        publisher.get()
        with suppress(TimeoutError):
            wait_until(lambda: not any(self._count_outstanding().values()), "the last receipts")

    def list_message_latencies(self):
        receipts = self.receipt_times_by_client_id.items()
        return [times[0] - self.send_time_by_client_id[client_id] for client_id, times in receipts]

    def list_publish_latencies(self):
        return [
            self.push_times_by_link[link][-1] - publish_time
            for link, publish_time in self.publish_time_by_link.items()
            if len(self.push_times_by_link[link]) == SUPPLIER_COUNT
        ]

    def count_failures(self):
        return {
            **self._count_outstanding(),
            "refused": self.refusal_count,
            "repeated": sum(len(times) - 1 for times in self.receipt_times_by_client_id.values()),
            "disconnected": self.disconnection_count,
        }

    def _count_outstanding(self):
        return {
            "unacknowledged": len(self.send_time_by_client_id) - len(self.stored_client_ids) - self.refusal_count,
            "lost": len(self.stored_client_ids - self.receipt_times_by_client_id.keys()),
            "incomplete publishes": len(self.publish_time_by_link) - len(self.list_publish_latencies()),
        }

    def _connect_socket(self, index):
        member = self.members[index]
        client = socketio.Client(reconnection=False, handle_sigint=False)
        client.on("message:new", partial(self._receive_message, member))
        client.on("push", self._receive_push)
        client.on("disconnect", self._count_disconnection)
        url = self.api_urls[index % len(self.api_urls)]
        client.connect(url, auth={"token": member.access_token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        return client

    def _send_message(self, index, scheduled_time):
        """Members take turns to write to their neighbour, whose socket is on the next API process."""
        client = self.clients[index % len(self.clients)]
        recipient = self.members[(index + 1) % len(self.members)]
        payload = {"clientId": create_client_id(), "recipientId": recipient.id, "type": "text", "text": MESSAGE_TEXT}
        self.send_time_by_client_id[payload["clientId"]] = scheduled_time
        if client.connected:
            client.emit("message:send", payload, callback=self._receive_ack)

    def _publish_request(self, _index, scheduled_time):
        url = f"{self.api_urls[0]}/requests"
        response = requests.post(
            url, json=build_request_body(), headers=self.members[0].headers, timeout=TIMEOUT_SECONDS
        )
        response.raise_for_status()
        self.publish_time_by_link[f"ortak://requests/{response.json()['id']}"] = scheduled_time

    def _receive_ack(self, ack):
        if "error" in ack:
            self.refusal_count += 1
        else:
            self.stored_client_ids.add(ack["data"]["clientId"])

    def _receive_message(self, member, event):
        if event["message"]["senderId"] != member.id:
            self.receipt_times_by_client_id[event["message"]["clientId"]].append(time.monotonic())

    def _receive_push(self, payload):
        self.push_times_by_link[payload["link"]].append(time.monotonic())

    def _count_disconnection(self, _reason):
        self.disconnection_count += 1


def _run_on_schedule(action, rate, seconds):
    start_time = time.monotonic()
    for index in range(round(rate * seconds)):
        scheduled_time = start_time + index / rate
        time.sleep(max(0, scheduled_time - time.monotonic()))
        action(index, scheduled_time)

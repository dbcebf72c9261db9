"""Sends an Example as a role, over HTTP or the socket, and undoes its changes."""

import re
from dataclasses import dataclass
from io import BytesIO

from jsonschema import validate

from tests.surface.dataset import Dataset
from tests.surface.operations import EVENT
from tests.surface.snapshot import Snapshot

PLACEHOLDER_PATTERN = re.compile(r"{([a-z_]+)}")


@dataclass(frozen=True)
class Reply:
    error_code: str | None
    text: str
    changed_tables: list[str]


class Driver:
    def __init__(self, sign_in):
        self.dataset = Dataset(sign_in)
        self.snapshot = Snapshot()

    def send(self, example, role):
        """Return the reply, which has been checked against its schema."""
        method, target = self._insert_ids(example.actual_target or example.target).split(" ", 1)
        values, client = self._insert_ids(example.values), self.dataset.clients[role]
        try:
            if method == EVENT:
                error_code, text = _emit_event(client, target, values, example.operation)
            else:
                error_code, text = _send_request(client, method, target, values, example.operation)
        finally:
            changed_tables = self.snapshot.restore()
        return Reply(error_code, text, changed_tables)

    def _insert_ids(self, value):
        match value:
            case str():
                return PLACEHOLDER_PATTERN.sub(lambda match: self.dataset.ids.get(match[1], match[0]), value)
            case list():
                return [self._insert_ids(item) for item in value]
            case dict():
                return {name: self._insert_ids(item) for name, item in value.items()}
            case tuple((content, file_name)):
                return BytesIO(content), file_name
        return value


def _send_request(client, method, path, values, operation):
    token = client.issue_tokens().refresh_token if operation.token == "refreshToken" else None
    response = client.request(method, path, token=token, **{operation.location: values})
    with response:
        error_code = response.json["code"] if response.status_code >= 400 else None
        return error_code, response.text if response.is_json else ""


def _emit_event(client, name, payload, operation):
    socket = client.connect_socket()
    if not socket.is_connected():
        return "session_revoked", ""
    ack = socket.emit(name, payload)
    socket.disconnect()
    if "error" in ack:
        return ack["error"]["code"], str(ack)
    validate(ack["data"], operation.ack_schema)
    return None, str(ack)

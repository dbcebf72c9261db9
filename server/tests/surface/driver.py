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
    # The JSON of the response, or of the ack's `data` or `error`.
    body: object
    changed_tables: list[str]

    @property
    def is_server_error(self):
        return self.error_code in ("internal_error", "service_unavailable")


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
                error_code, body = _emit_event(client, target, values, example.operation)
            else:
                error_code, body = _send_request(client, method, target, values, example.operation)
        finally:
            changed_tables = self.snapshot.restore()
        return Reply(error_code, body, changed_tables)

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
        return error_code, response.get_json(silent=True)


def _emit_event(client, name, payload, operation):
    socket = client.connect_socket()
    if not socket.is_connected():
        return "session_revoked", None
    ack = socket.emit(name, payload)
    socket.disconnect()
    if "error" in ack:
        return ack["error"]["code"], ack["error"]
    validate(ack["data"], operation.ack_schema)
    return None, ack["data"]

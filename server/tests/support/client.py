"""Clients that call the API as the app does.

Each call first commits what the test has added to `db.session`, runs with its own application context and
session, and then expires the test's objects so that they show what the call stored.
"""

from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from threading import Barrier

from flask import has_app_context
from sqlalchemy import event
from werkzeug.exceptions import HTTPException

from ortak.auth.models import DeviceSession
from ortak.auth.tokens import issue_tokens
from ortak.database import commit, db
from ortak.realtime import socketio
from tests.support.contract import assert_matches_schema, check_response


def run_isolated(function, *args, **kwargs):
    """Call `function`, such as a Celery task, as another process would."""
    if has_app_context():
        commit()
    result = Context().run(function, *args, **kwargs)
    if has_app_context():
        db.session.expire_all()
    return result


def run_concurrently(*functions):
    """Start `functions` at the same moment, one thread each, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    def run_threads():
        with ThreadPoolExecutor(len(functions)) as executor:
            return list(executor.map(run_function, functions))

    return run_isolated(run_threads)


class ApiClient:
    """Calls routes as `user`, or anonymously. Each response has a `query_count` and matches openapi.json."""

    def __init__(self, app, user=None):
        self.app = app
        self.engine = db.engine
        self.session = None
        if user:
            session = DeviceSession(user_id=user.id)
            db.session.add(session)
            db.session.flush()
            db.session.expunge(session)
            self.session = session

    def issue_tokens(self):
        """Return tokens that are valid at the current, possibly controlled, time."""
        with self.app.app_context():
            return issue_tokens(self.session)

    def get(self, path, **query):
        return self.request("GET", path, query_string=query or None)

    def post(self, path, body=None, **options):
        return self.request("POST", path, json=body, **options)

    def put(self, path, body=None):
        return self.request("PUT", path, json=body)

    def patch(self, path, body=None):
        return self.request("PATCH", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def request(self, method, path, *, token=None, **options):
        token = token or (self.session and self.issue_tokens().access_token)
        headers = {**({"Authorization": f"Bearer {token}"} if token else {}), **options.pop("headers", {})}
        if options.get("json") is None:
            options.pop("json", None)
        if has_app_context():
            response = self._open_counting_queries(path, method=method, headers=headers, **options)
        else:
            response = self.app.test_client().open(path, method=method, headers=headers, **options)
        check_response(self._match_rule(response.request.path, method), method, response)
        return response

    def connect_socket(self):
        return SocketClient(self.app, {"token": self.issue_tokens().access_token})

    def _open_counting_queries(self, path, **options):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        commit()
        event.listen(self.engine, "before_cursor_execute", record_statement)
        try:
            response = run_isolated(self.app.test_client().open, path, **options)
        finally:
            event.remove(self.engine, "before_cursor_execute", record_statement)
        response.statements = statements
        response.query_count = len(statements)
        return response

    def _match_rule(self, path, method):
        try:
            return self.app.url_map.bind("").match(path, method, return_rule=True)[0]
        except HTTPException:
            return None


class SocketClient:
    def __init__(self, app, auth):
        self.client = run_isolated(socketio.test_client, app, auth=auth)
        self.received = []

    def is_connected(self):
        return self.client.is_connected()

    def disconnect(self):
        run_isolated(self.client.disconnect)

    def emit(self, event_name, payload):
        """Send an event and return its ack, `{data}` or `{error}`."""
        ack = run_isolated(self.client.emit, event_name, payload, callback=True)
        if "error" in ack:
            assert_matches_schema(ack["error"], "Error")
        return ack

    def list_events(self, event_name):
        """Return the payloads of all `event_name` events received so far."""
        self.received += self.client.get_received()
        return [packet["args"][0] for packet in self.received if packet["name"] == event_name]

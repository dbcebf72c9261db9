"""JSON log lines with a request id.

A request is logged by its route pattern, never by its URL or body. An exception is logged by its type and
traceback, never by its message, which can quote a code, a token or a member's text.
"""

import logging
import os
import secrets
import time
import traceback

import orjson
from flask import Flask, Response, g, has_app_context, request
from sqlalchemy.exc import DBAPIError

logger = logging.getLogger("ortak.requests")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": record.created,
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "requestId": g.get("request_id") if has_app_context() else None,
            **getattr(record, "context", {}),
        }
        if record.exc_info and (exception := record.exc_info[1]):
            # Celery also quotes the exception in its own message.
            entry["message"] = entry["message"].replace(repr(exception), type(exception).__name__)
            entry["exception"] = _format_exception(exception)
        return orjson.dumps(entry).decode()


def _format_exception(exception: BaseException) -> str:
    """Return the traceback and the type of `exception`, after those of its causes."""
    chain: list[BaseException] = []
    current: BaseException | None = exception
    while current is not None and current not in chain:
        chain.append(current)
        current = current.__cause__ if current.__suppress_context__ else current.__context__
    return "\n".join(
        "".join(traceback.format_tb(each.__traceback__)) + _describe_exception(each) for each in chain[::-1]
    )


def _describe_exception(exception: BaseException) -> str:
    name = type(exception).__name__
    match exception:
        case DBAPIError(orig=Exception(args=(int(number), *_)), statement=statement):
            return f"{name}: MySQL error {number} in: {statement}"
        case OSError(errno=int(number)):
            return f"{name}: {os.strerror(number)}"
        case _:
            return name


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    # Unless its logger has a level, each of these libraries adds a handler that bypasses the formatter.
    for name in ("socketio.server", "engineio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)


def init_request_logging(app: Flask) -> None:
    @app.before_request
    def start_request() -> None:
        g.request_id = secrets.token_hex(8)
        g.start_time = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        response.headers["X-Request-Id"] = g.request_id
        duration_ms = round((time.perf_counter() - g.start_time) * 1000, 1)
        context = {"status": response.status_code, "durationMs": duration_ms}
        logger.info("%s %s", request.method, request.url_rule, extra={"context": context})
        return response

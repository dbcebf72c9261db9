"""JSON log lines with a request id. A request is logged by its route pattern, never by its URL or body."""

import logging
import secrets
import time

import orjson
from flask import Flask, Response, g, has_app_context, request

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
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return orjson.dumps(entry).decode()


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=level, handlers=[handler])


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

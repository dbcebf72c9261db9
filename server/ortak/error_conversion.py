"""Turns the exceptions of libraries and backing services into the API's errors."""

import logging

from marshmallow import ValidationError
from pymysql.constants import ER
from redis import RedisError
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from ortak.errors import ApiError, ConflictError, FieldIssue, InvalidInputError, UnavailableError

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS = {404: "not_found", 405: "method_not_allowed"}


def convert_exception(exception: Exception) -> ApiError:
    """Return the reply for any exception, and log those that are the server's fault."""
    match exception:
        case ApiError():
            return exception
        case ValidationError():
            return _convert_validation_error(exception)
        case HTTPException(code=int(status)):
            return _build_error(status, CODE_BY_HTTP_STATUS.get(status, "bad_request"), f"{exception.name}.")
        case IntegrityError(orig=Exception(args=(ER.DUP_ENTRY, *_))):
            return ConflictError("conflict", "A simultaneous request created the same record.")
        case OperationalError() | PoolTimeoutError() | RedisError():
            logger.error("A backing service failed.", exc_info=exception)
            return UnavailableError("service_unavailable", "The database or Redis is unavailable.")
        case _:
            logger.error("Unhandled exception.", exc_info=exception)
            return _build_error(500, "internal_error", "Internal server error.")


def _build_error(status: int, code: str, message: str) -> ApiError:
    error = ApiError(code, message)
    error.status = status
    return error


def _convert_validation_error(error: ValidationError) -> ApiError:
    fields = {str(name): _get_first_issue(messages) for name, messages in error.normalized_messages().items()}
    summary = ", ".join(f"{name}: {issue.code}" for name, issue in fields.items())
    return InvalidInputError("validation_failed", f"Invalid fields {summary}.", fields=fields)


def _get_first_issue(messages: object) -> FieldIssue:
    match messages:
        case FieldIssue():
            return messages
        case list():
            return _get_first_issue(messages[0])
        case dict():
            return _get_first_issue(list(messages.values()))
        case _:
            return FieldIssue("required" if messages == "required" else "invalid")

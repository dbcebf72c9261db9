"""The one error format of routes and socket acks: `{code, message, fields, details}`."""

import logging
from dataclasses import dataclass
from typing import Any

from marshmallow import ValidationError
from pymysql.constants import ER
from redis import RedisError
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}


@dataclass(frozen=True)
class FieldIssue:
    """Why one input field was refused. The app translates `code` and shows `limit` in the text."""

    code: str
    limit: int | str | None = None


class ApiError(Exception):
    """A refusal. The app shows its own translation of `code`, filled with `details` (camelCase keys)."""

    status = 400

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: dict[str, FieldIssue] | None = None,
        details: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields or {}
        self.details = details or {}

    def to_dict(self) -> dict[str, Any]:
        fields = {name: {"code": issue.code, "limit": issue.limit} for name, issue in self.fields.items()}
        return {"code": self.code, "message": self.message, "fields": fields, "details": self.details}


class UnauthorizedError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    """The record does not exist, or the caller may not know that it does."""

    status = 404

    def __init__(self, record_name: str, record_id: object) -> None:
        super().__init__("not_found", f"{record_name} {record_id} was not found.")


class ConflictError(ApiError):
    status = 409


class InvalidInputError(ApiError):
    status = 422


class InvalidFieldError(InvalidInputError):
    """One field, named as in the request body, breaks a rule that its schema cannot check."""

    def __init__(self, field_name: str, code: str, limit: int | str | None = None) -> None:
        super().__init__(
            "validation_failed", f"Invalid field {field_name}: {code}.", fields={field_name: FieldIssue(code, limit)}
        )


class TooManyRequestsError(ApiError):
    status = 429


class UnavailableError(ApiError):
    status = 503


def build_field_error(code: str, limit: int | str | None = None, *, field_name: str = "_schema") -> ValidationError:
    """Return the error that a field or a schema validator raises."""
    return ValidationError([FieldIssue(code, limit)], field_name)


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

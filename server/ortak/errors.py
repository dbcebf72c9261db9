"""The one error format of routes and socket acks: `{code, message, fields, details}`."""

from dataclasses import dataclass
from typing import Any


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

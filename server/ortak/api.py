"""How a route is declared: authentication, validation, the transaction and its OpenAPI operation."""

from collections.abc import Callable
from functools import wraps
from typing import Any, Literal, NoReturn, TypeVar

import flask_smorest
from flask import Request, current_app, request
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser

from ortak.claims import verify_token
from ortak.database import run_in_transaction
from ortak.errors import ApiError
from ortak.schemas import convert_to_camel_case

View = TypeVar("View", bound=Callable[..., Any])
Body = dict[str, Any]
Query = dict[str, Any]

MAX_JSON_BODY_BYTES = 256 * 1024
FILE_RESPONSE = {"responses": {"200": {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}}}


class PayloadTooLargeError(ApiError):
    status = 413

    def __init__(self) -> None:
        limit = MAX_JSON_BODY_BYTES // 1024
        super().__init__("payload_too_large", f"The body exceeds {limit} KB.", details={"limit": limit})


class ArgumentParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        if (req.content_length or len(req.get_data())) > MAX_JSON_BODY_BYTES:
            raise PayloadTooLargeError
        return req.get_json()

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        """Raise the field errors without the location key that webargs puts around them."""
        (messages,) = error.messages_dict.values()
        raise ValidationError(messages)


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = ArgumentParser()

    def check_access(self) -> None:
        """Run for each operation after authentication and before validation. A subclass can require a role."""

    def operation(
        self,
        method: Literal["GET", "POST", "PUT", "PATCH", "DELETE"],
        path: str,
        *,
        query: type[Schema] | None = None,
        body: type[Schema] | Schema | None = None,
        response: type[Schema] | None = None,
        status: int | None = None,
        token: Literal["access", "refresh", "none"] = "access",
        openapi: dict[str, Any] | None = None,
    ) -> Callable[[View], View]:
        """Register a view, which receives the validated `query` and `body` as keyword arguments.

        The view's name becomes the operationId, and so the name of the app's endpoint. `status` defaults
        to 200, or to 204 without a `response`. `openapi` documents a body or response that is not JSON.
        """

        def register_view(view: View) -> View:
            handler = self.response(status or (200 if response else 204), response)(view)
            # Given a class, webargs would instantiate the schema on every request.
            if query:
                handler = self.arguments(query(), location="query", arg_name="query")(handler)
            if body:
                handler = self.arguments(body() if isinstance(body, type) else body, arg_name="body")(handler)
            security: list[dict[str, list[str]]] = [] if token == "none" else [{f"{token}Token": []}]
            operation_id = convert_to_camel_case(view.__name__)
            handler = self.doc(operationId=operation_id, security=security, **(openapi or {}))(handler)

            @wraps(handler)
            def handle_request(**path_arguments: Any) -> Any:
                def run_handler() -> Any:
                    if token != "none":
                        _authenticate_request(token)
                    self.check_access()
                    return handler(**path_arguments)

                return run_in_transaction(run_handler)

            self.route(path, methods=[method])(handle_request)
            return view

        return register_view


def _authenticate_request(token_type: str) -> None:
    claims = verify_token(request.headers.get("Authorization", "").removeprefix("Bearer "), token_type)
    # The auth domain provides this function, because its own routes are declared with this module.
    current_app.extensions["authenticate_session"](claims["session_id"])

import re
from typing import Any

from marshmallow import fields

from ortak.auth.codes import CODE_LENGTH
from ortak.fields import Choice, Line, build_field_error
from ortak.reference import COUNTRIES, LANGUAGES
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.users.schemas import AccountSchema


class OneTimeCode(Line):
    """Six digits, which may be pasted with spaces or hyphens between them."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        code = re.sub(r"[\s-]", "", super()._deserialize(value, *args, **kwargs))
        if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
            raise build_field_error("invalid")
        return code


class CodeRequestSchema(RequestSchema):
    """Either `phone`, with the `country` whose national format it uses, or `email`."""

    phone = Line(max_length=40)
    country = Choice(COUNTRIES)
    email = Line(max_length=254)
    language = Choice(LANGUAGES, load_default="en")


class CodeVerificationSchema(CodeRequestSchema):
    code = OneTimeCode(required=True)


class SentCodeSchema(ResponseSchema):
    recipient = fields.String()
    resend_after_seconds = fields.Integer()


class TokenPairSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()


class SignInSchema(TokenPairSchema):
    user = fields.Nested(AccountSchema)


class SocketTokenSchema(RequestSchema):
    token = Line(required=True, max_length=2000)

from marshmallow import fields

from ortak.auth.models import MAX_PUSH_TOKEN_LENGTH
from ortak.fields import Choice, Id, Line, Timestamp
from ortak.reference import NOTIFICATION_CATEGORIES
from ortak.schemas import RequestSchema, ResponseSchema


class NotificationSchema(ResponseSchema):
    id = Id()
    kind = fields.String()
    category = Choice(NOTIFICATION_CATEGORIES)
    title = fields.String()
    body = fields.String()
    link = fields.String()
    read_at = Timestamp(allow_none=True)
    created_at = Timestamp()


class NotificationReadSchema(RequestSchema):
    """`id` marks one notification, `link` those that lead to one screen, and neither marks all."""

    notification_id = Id(data_key="id")
    link = Line(max_length=200)


class PushTokenSchema(RequestSchema):
    token = Line(required=True, max_length=MAX_PUSH_TOKEN_LENGTH)

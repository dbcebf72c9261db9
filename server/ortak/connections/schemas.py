from marshmallow import fields

from ortak.companies.schemas import CompanyCardSchema
from ortak.connections.models import CONNECTION_STATUSES
from ortak.fields import Choice, Id, Timestamp
from ortak.pagination import PageQuerySchema
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.users.schemas import MemberSchema

CONNECTION_STATES = ("none", "sent", "received", "connected")


class BusinessCardSchema(MemberSchema):
    company = fields.Nested(CompanyCardSchema, allow_none=True)
    connection_state = Choice(CONNECTION_STATES)
    is_blocked = fields.Boolean()


class ConnectionSchema(ResponseSchema):
    id = Id()
    from_id = Id()
    to_id = Id()
    status = Choice(CONNECTION_STATUSES)
    at = Timestamp()


class ConnectionCreateSchema(RequestSchema):
    user_id = Id(required=True)


class ConnectionCountsSchema(ResponseSchema):
    connected = fields.Integer()
    received = fields.Integer()
    sent = fields.Integer()


class InvitationQuerySchema(PageQuerySchema):
    direction = Choice(("received", "sent"), load_default="received")

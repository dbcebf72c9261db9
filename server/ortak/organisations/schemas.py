from marshmallow import fields

from ortak.fields import Choice, ClientId, Id, Line, Text, Timestamp
from ortak.media.schemas import MediaIdField, PublicUrl
from ortak.organisations.models import ORGANISATION_ROLES, ORGANISATION_STATUSES
from ortak.pagination import PageQuerySchema
from ortak.reference import COUNTRIES, LANGUAGES, ORGANISATION_KINDS
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.search.schemas import SearchQuerySchema
from ortak.users.schemas import MemberSummarySchema


class OrganisationSummarySchema(ResponseSchema):
    id = Id()
    name = fields.String()
    kind = Choice(ORGANISATION_KINDS)
    country = Choice(COUNTRIES)
    city = fields.String()
    logo_url = PublicUrl("logo_id", thumbnail=True)
    member_count = fields.Integer()
    status = Choice(ORGANISATION_STATUSES)


class OrganisationSchema(OrganisationSummarySchema):
    logo_id = fields.String(allow_none=True, dump_only=True)
    description = fields.String()
    source_lang = Choice(LANGUAGES)
    version = fields.Integer()
    submitted_at = Timestamp()
    reject_reason = fields.String(allow_none=True)
    viewer_role = Choice(ORGANISATION_ROLES, allow_none=True)
    has_requested = fields.Boolean()
    first_members = fields.Nested(MemberSummarySchema, many=True)
    join_request_count = fields.Integer()
    created_at = Timestamp()


class OrganisationUpdateSchema(RequestSchema):
    name = Line(required=True)
    kind = Choice(ORGANISATION_KINDS, required=True)
    country = Choice(COUNTRIES, required=True)
    city = Line()
    logo_id = MediaIdField(allow_none=True)
    description = Text(required=True)


class OrganisationCreateSchema(OrganisationUpdateSchema):
    client_id = ClientId(required=True)


class OrganisationQuerySchema(SearchQuerySchema):
    kind = Choice(ORGANISATION_KINDS)
    country = Choice(COUNTRIES)


class OrganisationMemberSchema(ResponseSchema):
    id = Id(attribute="user_id")
    member = fields.Nested(MemberSummarySchema)
    role = Choice(ORGANISATION_ROLES)


class OwnMembershipSchema(ResponseSchema):
    id = Id(attribute="organisation_id")
    organisation = fields.Nested(OrganisationSummarySchema)
    role = Choice(ORGANISATION_ROLES)


class OwnMembershipQuerySchema(PageQuerySchema):
    role = Choice(ORGANISATION_ROLES)


class OrganisationRoleSchema(RequestSchema):
    role = Choice(ORGANISATION_ROLES, required=True)

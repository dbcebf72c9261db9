from marshmallow import fields

from ortak.companies.models import VERIFICATION_STATUSES
from ortak.fields import Choice, ClientId, Id, Line, Text, Timestamp, UniqueList
from ortak.media.schemas import MediaIdField, PublicUrl
from ortak.reference import COUNTRIES, LANGUAGES, MAX_SECTOR_COUNT, SECTORS
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.users.schemas import COMPANY_ROLES, MemberSummarySchema


class CompanySummarySchema(ResponseSchema):
    id = Id()
    name = fields.String()
    logo_url = PublicUrl("logo_id", thumbnail=True)
    country = Choice(COUNTRIES)
    city = fields.String()
    verified = fields.Boolean()


class CompanyCardSchema(CompanySummarySchema):
    active_product_count = fields.Integer()


class ShowcaseSchema(CompanyCardSchema):
    # Without `dump_only`, marshmallow refuses two fields that read one attribute.
    logo_id = fields.String(allow_none=True, dump_only=True)
    cover_id = fields.String(allow_none=True, dump_only=True)
    cover_url = PublicUrl("cover_id")
    description = fields.String()
    source_lang = Choice(LANGUAGES)
    sectors = fields.List(Choice(SECTORS))
    export_countries = fields.List(Choice(COUNTRIES))
    awarded_deal_count = fields.Integer()
    verification = Choice(VERIFICATION_STATUSES)
    verified_at = Timestamp(allow_none=True)
    created_at = Timestamp()
    contact = fields.Nested(MemberSummarySchema, allow_none=True)
    viewer_role = Choice(COMPANY_ROLES, allow_none=True)


class CompanyUpdateSchema(RequestSchema):
    name = Line(required=True)
    logo_id = MediaIdField(allow_none=True)
    cover_id = MediaIdField(allow_none=True)
    description = Text()
    country = Choice(COUNTRIES, required=True)
    city = Line(required=True)
    sectors = UniqueList(Choice(SECTORS), min_count=1, max_count=MAX_SECTOR_COUNT, required=True)


class CompanyCreateSchema(CompanyUpdateSchema):
    client_id = ClientId()


class TeamMemberSchema(MemberSummarySchema):
    company_role = Choice(COMPANY_ROLES)


class TeamRoleSchema(RequestSchema):
    role = Choice(COMPANY_ROLES, required=True)


class TeamRemovalQuerySchema(RequestSchema):
    close_company = fields.Boolean(load_default=False)


class TeamInvitationSchema(ResponseSchema):
    id = Id()
    company = fields.Nested(CompanyCardSchema)
    invitee = fields.Nested(MemberSummarySchema)
    inviter = fields.Nested(MemberSummarySchema)
    role = Choice(COMPANY_ROLES)
    created_at = Timestamp()


class TeamInvitationCreateSchema(RequestSchema):
    invitee_id = Id(required=True, data_key="userId")
    role = Choice(COMPANY_ROLES, load_default="member")

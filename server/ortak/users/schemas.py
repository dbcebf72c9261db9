from marshmallow import fields, validate

from ortak.fields import Choice, Id, Line, Timestamp, UniqueList
from ortak.media.schemas import MediaIdField, PublicUrl
from ortak.reference import (
    COUNTRIES,
    CURRENCIES,
    EXPERT_TYPES,
    LANGUAGES,
    MAX_SECTOR_COUNT,
    NOTIFICATION_CATEGORIES,
    SECTORS,
)
from ortak.schemas import RequestSchema, ResponseSchema

COMPANY_ROLES = ("admin", "member")


class MemberSummarySchema(ResponseSchema):
    """A member as others see them. It never holds a phone number, e-mail address or coordinates."""

    id = Id()
    name = fields.String(allow_none=True)
    title = fields.String()
    photo_url = PublicUrl("photo_id", thumbnail=True)
    country = Choice(COUNTRIES, allow_none=True)
    city = fields.String(allow_none=True)
    company_id = Id(allow_none=True)
    company_name = fields.String(allow_none=True)
    verified = fields.Boolean()
    expert_type = Choice(EXPERT_TYPES, allow_none=True)
    is_deleted = fields.Boolean()


class MemberSchema(MemberSummarySchema):
    sectors = fields.List(Choice(SECTORS))
    company_role = Choice(COMPANY_ROLES, allow_none=True)
    created_at = Timestamp()


class AccountSchema(MemberSchema):
    """The caller's own member record."""

    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    language = Choice(LANGUAGES)
    base_currency = Choice(CURRENCIES)
    muted_categories = fields.List(Choice(NOTIFICATION_CATEGORIES))
    roles = fields.List(Choice(("member", "company_admin", "expert", "moderator")))
    is_onboarded = fields.Boolean()


class PositionSchema(RequestSchema):
    lat = fields.Float(required=True, validate=validate.Range(-90, 90))
    lng = fields.Float(required=True, validate=validate.Range(-180, 180))


class AccountUpdateSchema(RequestSchema):
    """Loaded with `partial=True`: a required field may be absent, but not blank."""

    name = Line(required=True)
    title = Line()
    photo_id = MediaIdField(allow_none=True)
    country = Choice(COUNTRIES)
    city = Line(required=True)
    lat = fields.Float(allow_none=True, validate=validate.Range(-90, 90))
    lng = fields.Float(allow_none=True, validate=validate.Range(-180, 180))
    sectors = UniqueList(Choice(SECTORS), min_count=1, max_count=MAX_SECTOR_COUNT)
    language = Choice(LANGUAGES)
    base_currency = Choice(CURRENCIES)
    muted_categories = UniqueList(Choice(NOTIFICATION_CATEGORIES), max_count=len(NOTIFICATION_CATEGORIES))


class CitySchema(ResponseSchema):
    name = fields.String()
    country = Choice(COUNTRIES)
    lat = fields.Float()
    lng = fields.Float()

from marshmallow import fields

from ortak.fields import Choice, Id
from ortak.media.schemas import PublicUrl
from ortak.reference import COUNTRIES
from ortak.schemas import ResponseSchema


class CompanySummarySchema(ResponseSchema):
    id = Id()
    name = fields.String()
    logo_url = PublicUrl("logo_id", thumbnail=True)
    country = Choice(COUNTRIES)
    city = fields.String()
    verified = fields.Boolean()

from marshmallow import fields

from ortak.fields import Choice, DecimalString, Id, Quantity
from ortak.media.schemas import PublicUrl
from ortak.products.models import PRODUCT_STATUSES
from ortak.reference import CURRENCIES, UNITS
from ortak.schemas import ResponseSchema


class ProductSummarySchema(ResponseSchema):
    id = Id()
    company_id = Id()
    title = fields.String()
    thumbnail_url = PublicUrl("cover_photo_id", thumbnail=True)
    moq = Quantity()
    unit = Choice(UNITS)
    price_min = DecimalString(allow_none=True)
    price_max = DecimalString(allow_none=True)
    currency = Choice(CURRENCIES)
    status = Choice(PRODUCT_STATUSES)

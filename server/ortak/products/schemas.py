import re
from typing import Any

from marshmallow import fields

from ortak.companies.schemas import CompanyCardSchema
from ortak.fields import (
    Choice,
    ClientId,
    DecimalString,
    Id,
    Line,
    Quantity,
    Text,
    Timestamp,
    UniqueList,
    build_field_error,
)
from ortak.media.schemas import MediaIdField, MediaSchema, PublicUrl
from ortak.pagination import PageQuerySchema
from ortak.products.models import PRODUCT_STATUSES
from ortak.reference import COUNTRIES, CURRENCIES, LANGUAGES, MAX_ATTACHMENT_COUNT, SECTORS, UNITS
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.users.schemas import COMPANY_ROLES, MemberSummarySchema

EDITABLE_STATUSES = ("active", "hidden")


class HsCode(fields.String):
    """A tariff code of 4, or 6 to 12, digits. Separators are dropped, and a blank one is None."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        digits = re.sub(r"[\s.-]", "", super()._deserialize(value, *args, **kwargs))
        if digits and not re.fullmatch(r"[0-9]{4}|[0-9]{6,12}", digits):
            raise build_field_error("invalid_hs_code")
        return digits or None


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


class ProductSchema(ProductSummarySchema):
    description = fields.String()
    source_lang = Choice(LANGUAGES)
    photos = fields.Nested(MediaSchema, many=True)
    sector = Choice(SECTORS)
    hs_code = fields.String(allow_none=True)
    export_countries = fields.List(Choice(COUNTRIES))
    created_at = Timestamp()
    company = fields.Nested(CompanyCardSchema)
    contact = fields.Nested(MemberSummarySchema, allow_none=True)
    viewer_role = Choice(COMPANY_ROLES, allow_none=True)


class ProductUpdateSchema(RequestSchema):
    title = Line(required=True)
    description = Text()
    photo_ids = UniqueList(MediaIdField(), max_count=MAX_ATTACHMENT_COUNT)
    sector = Choice(SECTORS)
    hs_code = HsCode(allow_none=True)
    moq = Quantity(required=True)
    unit = Choice(UNITS, required=True)
    price_min = DecimalString(allow_none=True)
    price_max = DecimalString(allow_none=True)
    currency = Choice(CURRENCIES, required=True)
    export_countries = UniqueList(Choice(COUNTRIES), max_count=len(COUNTRIES))
    status = Choice(EDITABLE_STATUSES)


class ProductCreateSchema(ProductUpdateSchema):
    client_id = ClientId(required=True)


class CompanyProductQuerySchema(PageQuerySchema):
    status = Choice(EDITABLE_STATUSES, load_default="active")

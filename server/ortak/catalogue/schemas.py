import re
from typing import Any

from marshmallow import fields

from ortak.companies.schemas import CompanySummarySchema
from ortak.fields import Choice, Id, build_field_error
from ortak.products.schemas import ProductSummarySchema
from ortak.reference import COUNTRIES, SECTORS
from ortak.schemas import ResponseSchema
from ortak.search.schemas import SearchQuerySchema


class HsCodePrefix(fields.String):
    """The first 2 to 12 digits of an HS code, with or without dots and spaces."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        digits = re.sub(r"[.\s]", "", super()._deserialize(value, *args, **kwargs))
        if not re.fullmatch("[0-9]{2,12}", digits):
            raise build_field_error("invalid")
        return digits


class MemberQuerySchema(SearchQuerySchema):
    sector = Choice(SECTORS)
    country = Choice(COUNTRIES)
    verified = fields.Boolean(metadata={"description": "True lists only verified records."})


class CompanyQuerySchema(MemberQuerySchema):
    export_country = Choice(COUNTRIES)


class ProductQuerySchema(CompanyQuerySchema):
    hs_code = HsCodePrefix()


class CatalogueProductSchema(ProductSummarySchema):
    company = fields.Nested(CompanySummarySchema)


class SavedProductIdsSchema(ResponseSchema):
    product_ids = fields.List(Id())

import re
from typing import Any

from marshmallow import fields

from ortak.companies.models import VERIFICATION_STATUSES
from ortak.fields import Choice, Id, Line, Timestamp, UniqueList, build_field_error
from ortak.media.schemas import MediaIdField, MediaSchema
from ortak.reference import MAX_VERIFICATION_DOCUMENT_COUNT
from ortak.schemas import RequestSchema, ResponseSchema


class TaxNumber(Line):
    """5 to 20 digits and Latin letters. Separators are dropped, so that equal numbers compare equal."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        characters = re.sub(r"[\s./-]", "", super()._deserialize(value, *args, **kwargs))
        if not re.fullmatch(r"[0-9A-Za-z]{5,20}", characters):
            raise build_field_error("invalid_tax_number")
        return characters.upper()


class VerificationSubmissionSchema(RequestSchema):
    tax_number = TaxNumber(required=True)
    document_ids = UniqueList(MediaIdField(), min_count=1, max_count=MAX_VERIFICATION_DOCUMENT_COUNT, required=True)


class VerificationSchema(ResponseSchema):
    """For the company's admins and for moderators only: it holds signed URLs of the documents."""

    company_id = Id()
    version = fields.Integer()
    status = Choice(VERIFICATION_STATUSES)
    tax_number = fields.String(allow_none=True)
    documents = fields.Nested(MediaSchema, many=True)
    reject_reason = fields.String(allow_none=True)
    submitted_at = Timestamp(allow_none=True)
    decided_at = Timestamp(allow_none=True)

from marshmallow import fields

from ortak.experts.models import CERTIFICATION_STATUSES
from ortak.fields import Choice, Id, Timestamp, UniqueList
from ortak.media.schemas import MediaIdField, MediaSchema
from ortak.reference import COUNTRIES, EXPERT_LANGUAGES, EXPERT_TYPES, MAX_CERTIFICATE_COUNT
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.search.schemas import SearchQuerySchema
from ortak.users.schemas import MemberSummarySchema


class ExpertSummarySchema(ResponseSchema):
    user_id = Id()
    member = fields.Nested(MemberSummarySchema)
    type = Choice(EXPERT_TYPES)
    languages = fields.List(Choice(EXPERT_LANGUAGES))
    countries = fields.List(Choice(COUNTRIES))


class ExpertSchema(ExpertSummarySchema):
    cert_status = Choice(CERTIFICATION_STATUSES)
    certificates = fields.Nested(MediaSchema, many=True)
    decided_at = Timestamp(allow_none=True)


class ExpertCaseSchema(ExpertSchema):
    """For the expert and for moderators only."""

    version = fields.Integer()
    submitted_at = Timestamp()
    reject_reason = fields.String(allow_none=True)


class OwnExpertProfileSchema(ResponseSchema):
    profile = fields.Nested(ExpertCaseSchema, allow_none=True)


class ExpertApplicationSchema(RequestSchema):
    expert_type = Choice(EXPERT_TYPES, required=True, data_key="type")
    languages = UniqueList(Choice(EXPERT_LANGUAGES), min_count=1, max_count=len(EXPERT_LANGUAGES), required=True)
    countries = UniqueList(Choice(COUNTRIES), min_count=1, max_count=len(COUNTRIES), required=True)
    certificate_ids = UniqueList(MediaIdField(), min_count=1, max_count=MAX_CERTIFICATE_COUNT, required=True)


class ExpertQuerySchema(SearchQuerySchema):
    type = Choice(EXPERT_TYPES)
    country = Choice(COUNTRIES)
    language = Choice(EXPERT_LANGUAGES)

from marshmallow import fields

from ortak.fields import Choice, Id, Text, Timestamp
from ortak.reference import MAX_REASON_LENGTH, REPORT_REASONS
from ortak.reports.models import REPORT_STATUSES, TARGET_TYPES
from ortak.schemas import RequestSchema, ResponseSchema


class ReportCreateSchema(RequestSchema):
    target_type = Choice(TARGET_TYPES, required=True)
    target_id = Id(required=True)
    reason = Choice(REPORT_REASONS, required=True)
    comment = Text(max_length=MAX_REASON_LENGTH)


class ReportSchema(ResponseSchema):
    id = Id()
    target_type = Choice(TARGET_TYPES)
    target_id = Id()
    reporter_id = Id(allow_none=True)
    reason = Choice(REPORT_REASONS)
    comment = fields.String()
    status = Choice(REPORT_STATUSES)
    created_at = Timestamp()

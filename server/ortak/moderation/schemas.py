from typing import Any

from marshmallow import fields, validates_schema

from ortak.companies.models import VERIFICATION_STATUSES
from ortak.companies.schemas import CompanySummarySchema
from ortak.experts.schemas import ExpertCaseSchema
from ortak.fields import Choice, Id, Text, Timestamp, build_field_error
from ortak.media.schemas import MediaSchema
from ortak.moderation.models import CATEGORIES, OUTCOMES
from ortak.organisations.schemas import OrganisationSchema, OrganisationSummarySchema
from ortak.pagination import PageQuerySchema
from ortak.reference import EXPERT_TYPES, LANGUAGES, MAX_REASON_LENGTH, REPORT_REASONS
from ortak.reports.models import CASE_STATUSES, TARGET_TYPES
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.users.schemas import MemberSummarySchema
from ortak.verification.schemas import VerificationSchema


class QueueCountsSchema(ResponseSchema):
    verification = fields.Integer()
    certificate = fields.Integer()
    organisation = fields.Integer()
    report = fields.Integer()


class VerificationQueueItemSchema(ResponseSchema):
    id = Id(attribute="company_id")
    company = fields.Nested(CompanySummarySchema)
    tax_number = fields.String(allow_none=True)
    submitted_at = Timestamp()


class CertificateQueueItemSchema(ResponseSchema):
    id = Id(attribute="user_id")
    member = fields.Nested(MemberSummarySchema)
    type = Choice(EXPERT_TYPES)
    submitted_at = Timestamp()


class OrganisationQueueItemSchema(OrganisationSummarySchema):
    submitted_at = Timestamp()


class ReportQueueItemSchema(ResponseSchema):
    id = Id()
    target_type = Choice(TARGET_TYPES)
    target_id = Id()
    author = fields.Nested(MemberSummarySchema, allow_none=True)
    company = fields.Nested(CompanySummarySchema, allow_none=True)
    first_reason = Choice(REPORT_REASONS)
    report_count = fields.Integer()
    submitted_at = Timestamp()


class ReviewedCompanySchema(CompanySummarySchema):
    verification = Choice(VERIFICATION_STATUSES)
    created_at = Timestamp()


class VerificationCaseSchema(VerificationSchema):
    company = fields.Nested(ReviewedCompanySchema)
    submitter = fields.Nested(MemberSummarySchema)
    same_tax_number_companies = fields.Nested(ReviewedCompanySchema, many=True)
    is_own_case = fields.Boolean()


class CertificateCaseSchema(ExpertCaseSchema):
    is_own_case = fields.Boolean()


class OrganisationCaseSchema(OrganisationSchema):
    is_own_case = fields.Boolean()


class ModerationDecisionSchema(ResponseSchema):
    id = Id()
    category = Choice(CATEGORIES)
    outcome = Choice(OUTCOMES)
    reason = fields.String()
    moderator = fields.Nested(MemberSummarySchema, allow_none=True)
    member = fields.Nested(MemberSummarySchema, allow_none=True)
    company = fields.Nested(CompanySummarySchema, allow_none=True)
    organisation = fields.Nested(OrganisationSummarySchema, allow_none=True)
    report_case_id = Id(allow_none=True)
    target_type = Choice(TARGET_TYPES, allow_none=True)
    created_at = Timestamp()


class ReportSnapshotSchema(ResponseSchema):
    id = Id()
    title = fields.String()
    text = fields.String()
    source_lang = Choice(LANGUAGES)
    media = fields.Nested(MediaSchema, many=True)
    created_at = Timestamp()


class ReportEntrySchema(ResponseSchema):
    id = Id()
    reporter = fields.Nested(MemberSummarySchema, allow_none=True)
    reason = Choice(REPORT_REASONS)
    comment = fields.String()
    created_at = Timestamp()


class ReportCaseSchema(ReportQueueItemSchema):
    status = Choice(CASE_STATUSES)
    version = fields.Integer()
    snapshots = fields.Nested(ReportSnapshotSchema, many=True)
    reports = fields.Nested(ReportEntrySchema, many=True)
    decision = fields.Nested(ModerationDecisionSchema, allow_none=True)
    is_own_case = fields.Boolean()
    can_suspend_author = fields.Boolean()
    other_upheld_case_count = fields.Integer()


class SuspendedMemberSchema(MemberSummarySchema):
    suspended_at = Timestamp()


class DecisionQuerySchema(PageQuerySchema):
    category = Choice(CATEGORIES)


class ReasonSchema(RequestSchema):
    reason = Text(max_length=MAX_REASON_LENGTH, required=True)


class CaseDecisionSchema(RequestSchema):
    version = fields.Integer(required=True, strict=True)
    reason = Text(max_length=MAX_REASON_LENGTH)

    @validates_schema
    def check_reason(self, values: dict[str, Any], **_options: Any) -> None:
        """The member is told the reason of a decision against them."""
        if values["outcome"] in ("rejected", "upheld") and not values.get("reason"):
            raise build_field_error("required", field_name="reason")


class ApplicationDecisionSchema(CaseDecisionSchema):
    outcome = Choice(("approved", "rejected"), required=True)


class ReportDecisionSchema(CaseDecisionSchema):
    outcome = Choice(("upheld", "dismissed"), required=True)
    suspend_author = fields.Boolean()

from ortak.api import Blueprint, Body, Query
from ortak.errors import ForbiddenError
from ortak.experts import review as expert_review
from ortak.moderation import applications, log, queues, report_decisions, report_queue, schemas, suspensions
from ortak.moderation.applications import ApplicationView
from ortak.moderation.schemas import ApplicationDecisionSchema, ReasonSchema
from ortak.organisations import review as organisation_review
from ortak.pagination import Page, PageQuerySchema, create_page_schema
from ortak.rows import Row
from ortak.users.current import get_current_user
from ortak.verification import review as verification_review


class ModeratorBlueprint(Blueprint):
    def check_access(self) -> None:
        user = get_current_user()
        if not user.is_moderator:
            raise ForbiddenError("moderator_required", f"Member {user.id} is not a moderator.")


blueprint = ModeratorBlueprint("moderation", __name__, url_prefix="/moderation")

VerificationPageSchema = create_page_schema(schemas.VerificationQueueItemSchema)
CertificatePageSchema = create_page_schema(schemas.CertificateQueueItemSchema)
OrganisationPageSchema = create_page_schema(schemas.OrganisationQueueItemSchema)
ReportPageSchema = create_page_schema(schemas.ReportQueueItemSchema)
SuspendedMemberPageSchema = create_page_schema(schemas.SuspendedMemberSchema)
DecisionPageSchema = create_page_schema(schemas.ModerationDecisionSchema)


@blueprint.operation("GET", "/queues", response=schemas.QueueCountsSchema)
def get_queue_counts() -> dict[str, int]:
    """The number of waiting cases in each queue, up to 100."""
    return queues.count_cases(get_current_user())


@blueprint.operation("GET", "/verifications", query=PageQuerySchema, response=VerificationPageSchema)
def list_verification_cases(query: Query) -> Page[Row]:
    """Companies that wait for verification, oldest first. A case's id is its company's."""
    return verification_review.list_pending_cases(**query)


@blueprint.operation("GET", "/verifications/<id:case_id>", response=schemas.VerificationCaseSchema)
def get_verification_case(case_id: int) -> ApplicationView:
    """A company's documents, and the other companies with its tax number."""
    return applications.get_verification_case(get_current_user(), case_id)


@blueprint.operation("POST", "/verifications/<id:case_id>/decision", body=ApplicationDecisionSchema)
def decide_verification_case(case_id: int, body: Body) -> None:
    """Approve or reject a company's verification."""
    applications.decide_application(get_current_user(), "verification", case_id, **body)


@blueprint.operation("POST", "/verifications/<id:case_id>/revoke", body=ReasonSchema)
def revoke_verification(case_id: int, body: Body) -> None:
    """Take a company's verified badge away."""
    applications.revoke_verification(get_current_user(), case_id, **body)


@blueprint.operation("GET", "/certificates", query=PageQuerySchema, response=CertificatePageSchema)
def list_certificate_cases(query: Query) -> Page[Row]:
    """Experts who wait for certification, oldest first. A case's id is its member's."""
    return expert_review.list_pending_cases(**query)


@blueprint.operation("GET", "/certificates/<id:case_id>", response=schemas.CertificateCaseSchema)
def get_certificate_case(case_id: int) -> ApplicationView:
    """An expert's application, with the certificates."""
    return applications.get_certificate_case(get_current_user(), case_id)


@blueprint.operation("POST", "/certificates/<id:case_id>/decision", body=ApplicationDecisionSchema)
def decide_certificate_case(case_id: int, body: Body) -> None:
    """Approve or reject an expert's certificates."""
    applications.decide_application(get_current_user(), "certificate", case_id, **body)


@blueprint.operation("POST", "/certificates/<id:case_id>/revoke", body=ReasonSchema)
def revoke_certification(case_id: int, body: Body) -> None:
    """Take an expert's badge away."""
    applications.revoke_certification(get_current_user(), case_id, **body)


@blueprint.operation("GET", "/organisations", query=PageQuerySchema, response=OrganisationPageSchema)
def list_organisation_cases(query: Query) -> Page[Row]:
    """Chambers and associations that wait to be listed, oldest first."""
    return organisation_review.list_pending_cases(**query)


@blueprint.operation("GET", "/organisations/<id:case_id>", response=schemas.OrganisationCaseSchema)
def get_organisation_case(case_id: int) -> ApplicationView:
    """An organisation's page, for review."""
    return applications.get_organisation_case(get_current_user(), case_id)


@blueprint.operation("POST", "/organisations/<id:case_id>/decision", body=ApplicationDecisionSchema)
def decide_organisation_case(case_id: int, body: Body) -> None:
    """Approve or reject a chamber or an association."""
    applications.decide_application(get_current_user(), "organisation", case_id, **body)


@blueprint.operation("GET", "/reports", query=PageQuerySchema, response=ReportPageSchema)
def list_report_cases(query: Query) -> Page[Row]:
    """Targets with open reports, oldest first."""
    return report_queue.list_open_cases(get_current_user(), **query)


@blueprint.operation("GET", "/reports/<id:case_id>", response=schemas.ReportCaseSchema)
def get_report_case(case_id: int) -> report_queue.ReportCaseView:
    """The reports on one target, and its content as it was when reported."""
    return report_queue.get_case_view(get_current_user(), case_id)


@blueprint.operation("POST", "/reports/<id:case_id>/decision", body=schemas.ReportDecisionSchema)
def decide_report_case(case_id: int, body: Body) -> None:
    """Uphold the reports, which removes the content, or dismiss them."""
    report_decisions.decide_report_case(get_current_user(), case_id, **body)


@blueprint.operation("GET", "/suspensions", query=PageQuerySchema, response=SuspendedMemberPageSchema)
def list_suspended_members(query: Query) -> Page[Row]:
    """Suspended members, the last suspended first."""
    return suspensions.list_suspended_members(**query)


@blueprint.operation("POST", "/suspensions/<id:user_id>", body=ReasonSchema)
def suspend_member(user_id: int, body: Body) -> None:
    """Sign a member out everywhere, refuse their sign-in and hide them."""
    suspensions.suspend_member(get_current_user(), user_id, **body)


@blueprint.operation("POST", "/suspensions/<id:user_id>/lift", body=ReasonSchema)
def lift_suspension(user_id: int, body: Body) -> None:
    """End a member's suspension."""
    suspensions.lift_suspension(get_current_user(), user_id, **body)


@blueprint.operation("GET", "/decisions", query=schemas.DecisionQuerySchema, response=DecisionPageSchema)
def list_decisions(query: Query) -> Page[Row]:
    """The decision log, newest first."""
    return log.list_decisions(**query)

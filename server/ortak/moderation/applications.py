"""The cases that members submit: company verification, expert certificates, chambers and associations."""

from dataclasses import dataclass
from typing import Any

from ortak.companies.models import Company
from ortak.errors import NotFoundError
from ortak.experts import review as expert_review
from ortak.experts.services import get_profile as get_expert_profile
from ortak.moderation.log import log_decision
from ortak.organisations import review as organisation_review
from ortak.organisations.access import get_visible_organisation
from ortak.organisations.views import build_organisation_view
from ortak.users.current import Caller
from ortak.verification import review as verification_review
from ortak.verification.services import find_case as find_verification_case

REVIEW_BY_CATEGORY = {
    "verification": verification_review,
    "certificate": expert_review,
    "organisation": organisation_review,
}
SUBJECT_COLUMN_BY_CATEGORY = {
    "verification": "company_id",
    "certificate": "member_id",
    "organisation": "organisation_id",
}


@dataclass(frozen=True)
class ApplicationView:
    """Has the attributes of `record` too."""

    record: object
    is_own_case: bool

    def __getattr__(self, name: str) -> Any:
        return getattr(self.record, name)


@dataclass(frozen=True)
class VerificationView(ApplicationView):
    same_tax_number_companies: list[Company]


def get_verification_case(moderator: Caller, company_id: int) -> VerificationView:
    case = find_verification_case(company_id)
    if case is None:
        raise NotFoundError("VerificationCase", company_id)
    duplicates = verification_review.list_companies_with_same_tax_number(case.company)
    return VerificationView(case, verification_review.is_own_case(moderator, case), duplicates)


def get_certificate_case(moderator: Caller, user_id: int) -> ApplicationView:
    return ApplicationView(get_expert_profile(user_id), is_own_case=moderator.id == user_id)


def get_organisation_case(moderator: Caller, organisation_id: int) -> ApplicationView:
    view = build_organisation_view(moderator, get_visible_organisation(moderator, organisation_id))
    return ApplicationView(view, is_own_case=view.viewer_role is not None)


def decide_application(
    moderator: Caller, category: str, case_id: int, *, version: int, outcome: str, reason: str = ""
) -> None:
    """Approve or reject. The case's domain refuses a stale `version` and an own case, and notifies the applicant."""
    review = REVIEW_BY_CATEGORY[category]
    if outcome == "approved":
        review.approve_case(moderator, case_id, version=version)
    else:
        review.reject_case(moderator, case_id, version=version, reason=reason)
    log_decision(moderator, category, outcome, reason, **{SUBJECT_COLUMN_BY_CATEGORY[category]: case_id})


def revoke_verification(moderator: Caller, company_id: int, *, reason: str) -> None:
    verification_review.revoke_verification(moderator, company_id, reason=reason)
    log_decision(moderator, "verification", "revoked", reason, company_id=company_id)


def revoke_certification(moderator: Caller, user_id: int, *, reason: str) -> None:
    expert_review.revoke_certification(moderator, user_id, reason=reason)
    log_decision(moderator, "certificate", "revoked", reason, member_id=user_id)

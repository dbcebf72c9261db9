"""An organisation's page as one viewer sees it."""

from dataclasses import dataclass
from typing import Any

from ortak.database import db
from ortak.organisations.access import get_role
from ortak.organisations.joining import find_join_request, select_applicants
from ortak.organisations.members import select_shown_memberships
from ortak.organisations.models import Membership, Organisation
from ortak.pagination import count_rows
from ortak.users.models import User

MEMBER_PREVIEW_COUNT = 5
MAX_JOIN_REQUEST_COUNT = 100


@dataclass(frozen=True)
class OrganisationView:
    """Has the attributes of `organisation` too."""

    organisation: Organisation
    viewer_role: str | None
    has_requested: bool
    first_members: list[User]
    join_request_count: int
    reject_reason: str | None

    def __getattr__(self, name: str) -> Any:
        return getattr(self.organisation, name)


def build_organisation_view(viewer: User, organisation: Organisation) -> OrganisationView:
    role = get_role(organisation.id, viewer.id)
    is_admin = role == "admin"
    memberships = select_shown_memberships(viewer, organisation.id, is_admin=is_admin)
    first_memberships = db.session.scalars(memberships.order_by(Membership.joined_at).limit(MEMBER_PREVIEW_COUNT))
    applicant_ids = select_applicants(organisation.id).with_only_columns(User.id)
    return OrganisationView(
        organisation,
        viewer_role=role,
        has_requested=role is None and find_join_request(organisation.id, viewer.id) is not None,
        first_members=[membership.member for membership in first_memberships],
        join_request_count=count_rows(applicant_ids, MAX_JOIN_REQUEST_COUNT) if is_admin else 0,
        reject_reason=organisation.reject_reason if is_admin or viewer.is_moderator else None,
    )

"""An organisation's page as one viewer sees it."""

from dataclasses import dataclass
from typing import Any

from ortak.organisations.access import get_role
from ortak.organisations.joining import count_applicants, find_join_request
from ortak.organisations.members import list_shown_memberships
from ortak.organisations.models import Organisation
from ortak.rows import Row
from ortak.users.current import Caller

MEMBER_PREVIEW_COUNT = 5


@dataclass(frozen=True)
class OrganisationView:
    """Has the attributes of `organisation` too."""

    organisation: Organisation
    viewer_role: str | None
    has_requested: bool
    first_members: list[Row]
    join_request_count: int
    reject_reason: str | None

    def __getattr__(self, name: str) -> Any:
        return getattr(self.organisation, name)


def build_organisation_view(viewer: Caller, organisation: Organisation) -> OrganisationView:
    role = get_role(organisation.id, viewer.id)
    is_admin = role == "admin"
    first_page = list_shown_memberships(viewer, organisation.id, is_admin=is_admin, limit=MEMBER_PREVIEW_COUNT)
    return OrganisationView(
        organisation,
        viewer_role=role,
        has_requested=role is None and find_join_request(organisation.id, viewer.id) is not None,
        first_members=[membership.member for membership in first_page.items],
        join_request_count=count_applicants(organisation.id) if is_admin else 0,
        reject_reason=organisation.reject_reason if is_admin or viewer.is_moderator else None,
    )

from ortak.api import Blueprint, Body, Query
from ortak.companies import invitations, services, showcase, team
from ortak.companies.models import TeamInvitation
from ortak.companies.schemas import (
    CompanyCreateSchema,
    CompanyUpdateSchema,
    ShowcaseSchema,
    TeamInvitationCreateSchema,
    TeamInvitationSchema,
    TeamMemberSchema,
    TeamRemovalQuerySchema,
    TeamRoleSchema,
)
from ortak.companies.showcase import Showcase
from ortak.pagination import Page, PageQuerySchema, create_page_schema
from ortak.rows import Row
from ortak.users.current import get_current_user
from ortak.users.models import User

COMPANY_PATH = "/companies/<id:company_id>"
INVITATION_PATH = "/team-invitations/<id:invitation_id>"
InvitationPageSchema = create_page_schema(TeamInvitationSchema)

blueprint = Blueprint("companies", __name__)


@blueprint.operation("POST", "/companies", body=CompanyCreateSchema, response=ShowcaseSchema, status=201)
def create_company(body: Body) -> Showcase:
    """Create a company with the caller as its admin."""
    user = get_current_user()
    return showcase.get_showcase(user, services.create_company(user, body).id)


@blueprint.operation("GET", COMPANY_PATH, response=ShowcaseSchema)
def get_company(company_id: int) -> Showcase:
    """A company's showcase, with the admin whom the caller can message."""
    return showcase.get_showcase(get_current_user(), company_id)


@blueprint.operation("PATCH", COMPANY_PATH, body=CompanyUpdateSchema(partial=True), response=ShowcaseSchema)
def update_company(company_id: int, body: Body) -> Showcase:
    """Edit the showcase. A new name or country returns a verified company to pending."""
    user = get_current_user()
    return showcase.get_showcase(user, services.update_company(user, company_id, body).id)


@blueprint.operation(
    "GET", f"{COMPANY_PATH}/members", query=PageQuerySchema, response=create_page_schema(TeamMemberSchema)
)
def list_team_members(company_id: int, query: Query) -> Page[Row]:
    """The company's team, the longest-serving first."""
    return team.list_team_members(get_current_user(), company_id, **query)


@blueprint.operation("PATCH", f"{COMPANY_PATH}/members/<id:user_id>", body=TeamRoleSchema, response=TeamMemberSchema)
def change_team_role(company_id: int, user_id: int, body: Body) -> User:
    """Make a colleague an admin or a team member."""
    return team.change_team_role(get_current_user(), company_id, user_id, **body)


@blueprint.operation("DELETE", f"{COMPANY_PATH}/members/<id:user_id>", query=TeamRemovalQuerySchema)
def remove_team_member(company_id: int, user_id: int, query: Query) -> None:
    """Remove a colleague or, with the caller's own id, leave. The only member must also send `closeCompany`."""
    team.remove_team_member(get_current_user(), company_id, user_id, **query)


@blueprint.operation(
    "POST", f"{COMPANY_PATH}/invitations", body=TeamInvitationCreateSchema, response=TeamInvitationSchema, status=201
)
def invite_team_member(company_id: int, body: Body) -> TeamInvitation:
    """Invite a member who has no company."""
    return invitations.invite_team_member(get_current_user(), company_id, **body)


@blueprint.operation("GET", f"{COMPANY_PATH}/invitations", query=PageQuerySchema, response=InvitationPageSchema)
def list_sent_team_invitations(company_id: int, query: Query) -> Page[Row]:
    """The company's unanswered invitations, newest first."""
    return invitations.list_sent_invitations(get_current_user(), company_id, **query)


@blueprint.operation("GET", "/team-invitations", query=PageQuerySchema, response=InvitationPageSchema)
def list_received_team_invitations(query: Query) -> Page[Row]:
    """The invitations that await the caller's answer, newest first."""
    return invitations.list_received_invitations(get_current_user(), **query)


@blueprint.operation("POST", f"{INVITATION_PATH}/accept", response=ShowcaseSchema)
def accept_team_invitation(invitation_id: int) -> Showcase:
    """Join the company. The caller's other invitations are deleted."""
    user = get_current_user()
    return showcase.get_showcase(user, invitations.accept_invitation(user, invitation_id).id)


@blueprint.operation("POST", f"{INVITATION_PATH}/decline")
def decline_team_invitation(invitation_id: int) -> None:
    """Decline an invitation."""
    invitations.decline_invitation(get_current_user(), invitation_id)


@blueprint.operation("DELETE", INVITATION_PATH)
def cancel_team_invitation(invitation_id: int) -> None:
    """Cancel an invitation that the caller's company sent."""
    invitations.cancel_invitation(get_current_user(), invitation_id)

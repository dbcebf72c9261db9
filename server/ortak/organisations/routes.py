from ortak.api import Blueprint, Body, Query
from ortak.organisations import directory, joining, members, schemas, services
from ortak.organisations.access import get_visible_organisation
from ortak.organisations.schemas import OrganisationSchema
from ortak.organisations.views import OrganisationView, build_organisation_view
from ortak.pagination import Page, PageQuerySchema, create_page_schema
from ortak.rows import Row
from ortak.users.current import get_current_user
from ortak.users.schemas import MemberSummarySchema

ORGANISATION_PATH = "/organisations/<id:organisation_id>"
MEMBERS_PATH = f"{ORGANISATION_PATH}/members"
JOIN_REQUESTS_PATH = f"{ORGANISATION_PATH}/join-requests"

blueprint = Blueprint("organisations", __name__)

OrganisationPageSchema = create_page_schema(schemas.OrganisationSummarySchema)
MemberPageSchema = create_page_schema(schemas.OrganisationMemberSchema)
OwnMembershipPageSchema = create_page_schema(schemas.OwnMembershipSchema)


@blueprint.operation("GET", "/organisations", query=schemas.OrganisationQuerySchema, response=OrganisationPageSchema)
def list_organisations(query: Query) -> Page[Row]:
    """Search listed organisations. A page may be short or empty: only a null `nextCursor` ends the list."""
    get_current_user()
    return directory.search_organisations(**query)


@blueprint.operation("GET", "/memberships", query=schemas.OwnMembershipQuerySchema, response=OwnMembershipPageSchema)
def list_memberships(query: Query) -> Page[Row]:
    """The organisations that the caller belongs to, last joined first."""
    return directory.list_own_memberships(get_current_user(), **query)


@blueprint.operation(
    "POST", "/organisations", body=schemas.OrganisationCreateSchema, response=OrganisationSchema, status=201
)
def create_organisation(body: Body) -> OrganisationView:
    """Create an organisation. A chamber or an association is listed once a moderator approves it."""
    user = get_current_user()
    return build_organisation_view(user, services.create_organisation(user, **body))


@blueprint.operation("GET", ORGANISATION_PATH, response=OrganisationSchema)
def get_organisation(organisation_id: int) -> OrganisationView:
    """An organisation's page, with the caller's part in it."""
    user = get_current_user()
    return build_organisation_view(user, get_visible_organisation(user, organisation_id))


@blueprint.operation(
    "PATCH", ORGANISATION_PATH, body=schemas.OrganisationUpdateSchema(partial=True), response=OrganisationSchema
)
def update_organisation(organisation_id: int, body: Body) -> OrganisationView:
    """Edit an organisation. A new name, kind or country returns a chamber or an association to review."""
    user = get_current_user()
    return build_organisation_view(user, services.update_organisation(user, organisation_id, body))


@blueprint.operation("GET", MEMBERS_PATH, query=PageQuerySchema, response=MemberPageSchema)
def list_organisation_members(organisation_id: int, query: Query) -> Page[Row]:
    """The members, the longest-serving first."""
    return members.list_members(get_current_user(), organisation_id, **query)


@blueprint.operation("PATCH", f"{MEMBERS_PATH}/<id:user_id>", body=schemas.OrganisationRoleSchema)
def change_organisation_role(organisation_id: int, user_id: int, body: Body) -> None:
    """Appoint an admin, or make one an ordinary member."""
    members.change_role(get_current_user(), organisation_id, user_id, body["role"])


@blueprint.operation("DELETE", f"{MEMBERS_PATH}/<id:user_id>")
def remove_organisation_member(organisation_id: int, user_id: int) -> None:
    """Remove a member as an admin, or leave by naming the caller."""
    members.remove_member(get_current_user(), organisation_id, user_id)


@blueprint.operation("GET", JOIN_REQUESTS_PATH, query=PageQuerySchema, response=create_page_schema(MemberSummarySchema))
def list_join_requests(organisation_id: int, query: Query) -> Page[Row]:
    """The members who asked to join, oldest request first. For admins."""
    return joining.list_applicants(get_current_user(), organisation_id, **query)


@blueprint.operation("PUT", f"{JOIN_REQUESTS_PATH}/me")
def request_membership(organisation_id: int) -> None:
    """Ask to join."""
    joining.request_membership(get_current_user(), organisation_id)


@blueprint.operation("DELETE", f"{JOIN_REQUESTS_PATH}/me")
def cancel_join_request(organisation_id: int) -> None:
    """Withdraw the caller's request to join."""
    joining.cancel_join_request(get_current_user(), organisation_id)


@blueprint.operation("POST", f"{JOIN_REQUESTS_PATH}/<id:user_id>/approve")
def approve_join_request(organisation_id: int, user_id: int) -> None:
    """Make an applicant a member."""
    joining.approve_join_request(get_current_user(), organisation_id, user_id)


@blueprint.operation("POST", f"{JOIN_REQUESTS_PATH}/<id:user_id>/decline")
def decline_join_request(organisation_id: int, user_id: int) -> None:
    """Turn an applicant down."""
    joining.decline_join_request(get_current_user(), organisation_id, user_id)

from ortak.api import Blueprint, Body, Query
from ortak.connections import cards, queries, services
from ortak.connections.models import Connection
from ortak.connections.schemas import (
    BusinessCardSchema,
    ConnectionCountsSchema,
    ConnectionCreateSchema,
    ConnectionSchema,
    InvitationQuerySchema,
)
from ortak.pagination import Page, create_page_schema
from ortak.rows import Row
from ortak.search.schemas import SearchQuerySchema
from ortak.users.current import get_current_user
from ortak.users.schemas import MemberSummarySchema

blueprint = Blueprint("connections", __name__)

MemberPageSchema = create_page_schema(MemberSummarySchema)


@blueprint.operation("GET", "/users/<id:user_id>", response=BusinessCardSchema)
def get_business_card(user_id: int) -> cards.BusinessCard:
    """A member's card, with their company and their connection to the caller."""
    return cards.get_business_card(get_current_user(), user_id)


@blueprint.operation("GET", "/connections", query=SearchQuerySchema, response=MemberPageSchema)
def list_connections(query: Query) -> Page[Row]:
    """The members connected to the caller, last connected first."""
    return queries.list_connections(get_current_user(), **query)


@blueprint.operation("GET", "/connections/invitations", query=InvitationQuerySchema, response=MemberPageSchema)
def list_connection_invitations(query: Query) -> Page[Row]:
    """The other members of the caller's pending invitations, newest first."""
    return queries.list_invitations(get_current_user(), **query)


@blueprint.operation("GET", "/connections/counts", response=ConnectionCountsSchema)
def get_connection_counts() -> dict[str, int]:
    """The caller's numbers of connections and of pending invitations, each capped at 500."""
    return queries.count_connections(get_current_user())


@blueprint.operation("POST", "/connections", body=ConnectionCreateSchema, response=ConnectionSchema)
def invite_connection(body: Body) -> Connection:
    """Invite a member to connect. Two crossing invitations make one accepted connection."""
    return services.invite_member(get_current_user(), body["user_id"])


@blueprint.operation("POST", "/connections/<id:user_id>/accept", response=ConnectionSchema)
def accept_connection(user_id: int) -> Connection:
    """Accept a member's invitation."""
    return services.accept_invitation(get_current_user(), user_id)


@blueprint.operation("POST", "/connections/<id:user_id>/decline")
def decline_connection(user_id: int) -> None:
    """Decline a member's invitation."""
    services.decline_invitation(get_current_user(), user_id)


@blueprint.operation("POST", "/connections/<id:user_id>/cancel")
def cancel_connection(user_id: int) -> None:
    """Withdraw the caller's invitation to a member."""
    services.cancel_invitation(get_current_user(), user_id)


@blueprint.operation("DELETE", "/connections/<id:user_id>")
def remove_connection(user_id: int) -> None:
    """End the caller's connection with a member."""
    services.remove_connection(get_current_user(), user_id)

from ortak.api import Blueprint, Body, Query
from ortak.pagination import Page, PageQuerySchema, create_page_schema
from ortak.rows import Row
from ortak.users import blocks, cities, services
from ortak.users.current import get_current_account, get_current_user
from ortak.users.models import User
from ortak.users.schemas import AccountSchema, AccountUpdateSchema, CitySchema, MemberSummarySchema, PositionSchema

blueprint = Blueprint("users", __name__)


@blueprint.operation("GET", "/users/me", response=AccountSchema)
def get_account() -> User:
    """The caller's account."""
    return services.load_account(get_current_account().id)


@blueprint.operation("PATCH", "/users/me", body=AccountUpdateSchema(partial=True), response=AccountSchema)
def update_account(body: Body) -> User:
    """Complete onboarding, or change the caller's card and settings."""
    return services.update_account(get_current_account(), body)


@blueprint.operation("POST", "/cities/nearest", body=PositionSchema, response=CitySchema)
def find_nearest_city(body: Body) -> cities.City:
    """The listed city within 50 km of a position. The position travels in the body to stay out of logs."""
    return cities.find_nearest_city(**body)


@blueprint.operation("GET", "/blocks", query=PageQuerySchema, response=create_page_schema(MemberSummarySchema))
def list_blocked_members(query: Query) -> Page[Row]:
    """The members whom the caller has blocked, newest first."""
    return blocks.list_blocked_members(get_current_user(), **query)


@blueprint.operation("PUT", "/blocks/<id:user_id>")
def block_member(user_id: int) -> None:
    """Block a member."""
    blocks.block_member(get_current_user(), user_id)


@blueprint.operation("DELETE", "/blocks/<id:user_id>")
def unblock_member(user_id: int) -> None:
    """Lift the caller's block of a member."""
    blocks.unblock_member(get_current_user(), user_id)

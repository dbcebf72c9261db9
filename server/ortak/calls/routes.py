from ortak.api import Blueprint, Query
from ortak.calls import permissions, queries
from ortak.calls.schemas import CallPermissionSchema, CallSchema
from ortak.calls.views import CallView
from ortak.pagination import Page, create_page_schema
from ortak.search.schemas import SearchQuerySchema
from ortak.users.current import get_current_user

blueprint = Blueprint("calls", __name__)


@blueprint.operation("GET", "/calls", query=SearchQuerySchema, response=create_page_schema(CallSchema))
def list_calls(query: Query) -> Page[CallView]:
    """The caller's finished calls, newest first. `q` searches the other member's card."""
    return queries.list_calls(get_current_user(), **query)


@blueprint.operation("GET", "/users/<id:user_id>/call-permission", response=CallPermissionSchema)
def get_call_permission(user_id: int) -> dict[str, str | None]:
    """Why a call to this member would be refused. `refusal` is null when it is allowed."""
    return {"refusal": permissions.find_refusal(get_current_user(), user_id)}

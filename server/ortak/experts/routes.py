from ortak.api import Blueprint, Body, Query
from ortak.experts import directory, services
from ortak.experts.models import ExpertProfile
from ortak.experts.schemas import (
    ExpertApplicationSchema,
    ExpertCaseSchema,
    ExpertQuerySchema,
    ExpertSchema,
    ExpertSummarySchema,
    OwnExpertProfileSchema,
)
from ortak.pagination import Page, create_page_schema
from ortak.rows import Row
from ortak.users.current import get_current_user

blueprint = Blueprint("experts", __name__)


@blueprint.operation("GET", "/experts", query=ExpertQuerySchema, response=create_page_schema(ExpertSummarySchema))
def list_experts(query: Query) -> Page[Row]:
    """Search certified experts. A page may be short or empty: only a null `nextCursor` ends the list."""
    return directory.search_experts(get_current_user(), **query)


@blueprint.operation("GET", "/experts/<id:user_id>", response=ExpertSchema)
def get_expert(user_id: int) -> ExpertProfile:
    """A certified expert's profile with the certificates."""
    return directory.get_listed_expert(get_current_user(), user_id)


@blueprint.operation("GET", "/experts/me", response=OwnExpertProfileSchema)
def get_own_expert_profile() -> dict[str, ExpertProfile | None]:
    """The caller's expert profile in any status; null before the first application."""
    return {"profile": services.find_profile(get_current_user().id)}


@blueprint.operation("PUT", "/experts/me", body=ExpertApplicationSchema, response=ExpertCaseSchema)
def save_expert_profile(body: Body) -> ExpertProfile:
    """Apply as an expert, or change the profile. A changed type or certificate returns it to review."""
    return services.save_profile(get_current_user(), **body)


@blueprint.operation("DELETE", "/experts/me")
def delete_expert_profile() -> None:
    """Delete the caller's expert profile and certificates."""
    services.delete_profile(get_current_user())

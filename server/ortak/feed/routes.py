from ortak.api import Blueprint, Body, Query
from ortak.feed import queries, services, stories
from ortak.feed.access import get_readable_post
from ortak.feed.schemas import PostCreateSchema, PostQuerySchema, PostSchema, StoryRowSchema
from ortak.feed.stories import StoryGroup
from ortak.pagination import Page, create_page_schema
from ortak.rows import Row
from ortak.users.current import get_current_user

POST_PATH = "/posts/<id:post_id>"

blueprint = Blueprint("feed", __name__)


@blueprint.operation("GET", "/posts", query=PostQuerySchema, response=create_page_schema(PostSchema))
def list_posts(query: Query) -> Page[Row]:
    """Posts, newest first: of `organisationId`, else of `sector`, else the caller's own and followed ones."""
    return queries.list_posts(get_current_user(), **query)


@blueprint.operation("POST", "/posts", body=PostCreateSchema, response=PostSchema, status=201)
def create_post(body: Body) -> Row:
    """Publish a post or a story, with text, photos or one video. An organisation's admins may post in its name."""
    user = get_current_user()
    return get_readable_post(user, services.create_post(user, **body))


@blueprint.operation("GET", POST_PATH, response=PostSchema)
def get_post(post_id: int) -> Row:
    """A post, or a story that has not expired."""
    return get_readable_post(get_current_user(), post_id)


@blueprint.operation("DELETE", POST_PATH)
def delete_post(post_id: int) -> None:
    """Delete a post or a story, as its author or as an admin of its organisation."""
    services.delete_post(get_current_user(), post_id)


@blueprint.operation("GET", "/stories", response=StoryRowSchema)
def list_stories() -> dict[str, list[StoryGroup]]:
    """The live stories of the followed sectors by author: the caller, then those with an unseen story."""
    return {"items": stories.list_story_groups(get_current_user())}


@blueprint.operation("PUT", "/stories/<id:story_id>/view")
def mark_story_seen(story_id: int) -> None:
    """Record that the caller has seen a story."""
    stories.mark_story_seen(get_current_user(), story_id)

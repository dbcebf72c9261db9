from typing import Any
from uuid import uuid4

from ortak.database import db, get_record
from ortak.feed import services
from ortak.feed.models import Post
from ortak.users.models import User
from tests.support.client import ApiClient


def create_post(author: User, **values: Any) -> Post:
    """Publish a textiles post. `values` are arguments of `services.create_post`, such as `is_story`."""
    defaults = {"client_id": str(uuid4()), "sectors": ["textiles"], "text": "The spring collection is ready."}
    post_id = services.create_post(author, **(defaults | values))
    db.session.commit()
    return get_record(Post, post_id)


def create_story(author: User, **values: Any) -> Post:
    return create_post(author, is_story=True, **values)


def list_texts(client: ApiClient, **query: Any) -> list[str]:
    return [post["text"] for post in client.get("/posts", **query).json["items"]]

"""A conversation is addressed by the other member's id, so a chat opens the same way before its first message."""

from typing import Any

from ortak.api import Blueprint, Body, Query
from ortak.messaging import conversations, history, inbox
from ortak.messaging.schemas import (
    ChatSchema,
    ConversationQuerySchema,
    ConversationSchema,
    MessageSchema,
    ReadMarkSchema,
)
from ortak.messaging.views import MessageView, build_message_view
from ortak.pagination import Page, PageQuerySchema, create_page_schema
from ortak.schemas import CountSchema
from ortak.users.current import get_current_user

blueprint = Blueprint("messaging", __name__)


@blueprint.operation(
    "GET", "/conversations", query=ConversationQuerySchema, response=create_page_schema(ConversationSchema)
)
def list_conversations(query: Query) -> Page[dict[str, Any]]:
    """The caller's conversations, most recent first. `q` searches the other member's card."""
    return inbox.list_conversations(get_current_user(), **query)


@blueprint.operation("GET", "/conversations/unread-count", response=CountSchema)
def count_unread_messages() -> dict[str, int]:
    """The caller's unread messages, counted over at most 100 conversations."""
    return {"count": inbox.count_unread_messages(get_current_user())}


@blueprint.operation("GET", "/conversations/<id:user_id>", response=ChatSchema)
def get_chat(user_id: int) -> inbox.Chat:
    """The other member, what each side has read, and whether the caller may write."""
    return inbox.get_chat(get_current_user(), user_id)


@blueprint.operation(
    "GET", "/conversations/<id:user_id>/messages", query=PageQuerySchema, response=create_page_schema(MessageSchema)
)
def list_messages(user_id: int, query: Query) -> Page[MessageView]:
    """The messages between the caller and a member, newest first. The cursor is the sequence to continue below."""
    return history.list_messages(get_current_user(), user_id, **query)


@blueprint.operation("POST", "/conversations/<id:user_id>/read", body=ReadMarkSchema)
def mark_conversation_read(user_id: int, body: Body) -> None:
    """Mark the messages up to `sequence` as read."""
    conversations.mark_conversation_read(get_current_user(), user_id, body["sequence"])


@blueprint.operation("GET", "/messages/<id:message_id>", response=MessageSchema)
def get_message(message_id: int) -> MessageView:
    """One message, with a newly signed URL for its attachment."""
    reader = get_current_user()
    return build_message_view(history.get_message_for_reader(reader, message_id), reader.company_id)

"""Reading messages. Only the two members of a conversation can."""

from sqlalchemy import bindparam, select

from ortak.database import db
from ortak.errors import NotFoundError
from ortak.media.models import MEDIA_ROW
from ortak.messaging.models import MESSAGE_PREVIEW_COLUMNS, Message, Participant
from ortak.messaging.views import MessageView, build_message_views
from ortak.pagination import Page, paginate
from ortak.rows import pack_row
from ortak.users.current import Caller

IS_IN_CONVERSATION = Message.conversation_id == Participant.conversation_id
SELECT_MESSAGES = (
    select(
        pack_row(
            Message.id,
            *MESSAGE_PREVIEW_COLUMNS,
            Message.text,
            Message.conversation_id,
            Message.client_id,
            Message.source_lang,
            attachment=MEDIA_ROW,
        )
    )
    .join_from(Participant, Message, IS_IN_CONVERSATION)
    .outerjoin(Message.attachment)
    .where(Participant.user_id == bindparam("reader_id"), Participant.peer_id == bindparam("peer_id"))
)


def list_messages(reader: Caller, peer_id: int, *, cursor: str | None, limit: int) -> Page[MessageView]:
    """Return a page of the messages between `reader` and `peer_id`, newest first."""
    page = paginate(SELECT_MESSAGES, Message.sequence, cursor=cursor, limit=limit, reader_id=reader.id, peer_id=peer_id)
    return Page(build_message_views(page.items, reader.company_id), page.next_cursor)


def get_message_for_reader(reader: Caller, message_id: int) -> Message:
    statement = (
        select(Message)
        .join(Participant, IS_IN_CONVERSATION)
        .where(Message.id == message_id, Participant.user_id == reader.id)
    )
    message = db.session.scalar(statement)
    if message is None:
        raise NotFoundError("Message", message_id)
    return message

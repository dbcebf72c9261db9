from ortak.errors import NotFoundError
from ortak.messaging.history import get_message_for_reader
from ortak.translation.sources import Source, register_source
from ortak.users.current import Caller


@register_source("message")
def load_message_source(reader: Caller, message_id: int) -> Source:
    message = get_message_for_reader(reader, message_id)
    if message.text is None or message.source_lang is None:
        raise NotFoundError("The text of message", message_id)
    return Source(message.source_lang, {"text": message.text})

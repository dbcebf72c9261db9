"""Pushes about new messages. They are not stored: the conversation list is their record."""

from ortak.database import run_after_commit
from ortak.messaging.models import Message
from ortak.notifications.kinds import NotificationKind, define_kind
from ortak.notifications.push import push_to_user
from ortak.rows import Row
from ortak.users.current import Caller

MAX_PUSH_TEXT_LENGTH = 200


def _define_message_kind(message_type: str, **body_by_language: str) -> NotificationKind:
    templates = {language: ("{sender_name}", body) for language, body in body_by_language.items()}
    return define_kind(f"{message_type}_message", "messages", **templates)


KIND_BY_TYPE = {
    "text": _define_message_kind("text", tr="{text}", az="{text}", ru="{text}", en="{text}"),
    "image": _define_message_kind("image", tr="Fotoğraf", az="Şəkil", ru="Фото", en="Photo"),
    "file": _define_message_kind("file", tr="Belge", az="Sənəd", ru="Документ", en="Document"),
    "audio": _define_message_kind(
        "audio", tr="Sesli mesaj", az="Səsli mesaj", ru="Голосовое сообщение", en="Voice note"
    ),
    "product": _define_message_kind("product", tr="Ürün", az="Məhsul", ru="Товар", en="Product"),
    "offer": _define_message_kind("offer", tr="Teklif", az="Təklif", ru="Предложение", en="Offer"),
}


def push_message(message: Message, sender: Caller, recipient: Row) -> None:
    kind = KIND_BY_TYPE["text" if message.text else message.type]
    parameters = {"sender_name": sender.name or "", "text": (message.text or "")[:MAX_PUSH_TEXT_LENGTH]}
    run_after_commit(push_to_user, recipient, kind, f"ortak://chats/{sender.id}", parameters)

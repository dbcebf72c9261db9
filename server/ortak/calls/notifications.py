"""A ringing call is only pushed, and a missed one is also stored. Both link to the chat, so one replaces the other."""

from ortak.calls.models import Call
from ortak.database import run_after_commit
from ortak.notifications.kinds import NotificationKind, define_kind
from ortak.notifications.push import push_to_user
from ortak.notifications.services import notify_users
from ortak.users.current import Caller
from ortak.users.models import User


def _define_call_kind(name: str, **body_by_language: str) -> NotificationKind:
    return define_kind(name, "calls", **{language: ("{name}", body) for language, body in body_by_language.items()})


INCOMING_BY_CALL_KIND = {
    "voice": _define_call_kind(
        "incoming_voice_call",
        tr="Gelen sesli arama",
        az="Gələn səsli zəng",
        ru="Входящий аудиозвонок",
        en="Incoming voice call",
    ),
    "video": _define_call_kind(
        "incoming_video_call",
        tr="Gelen görüntülü arama",
        az="Gələn video zəng",
        ru="Входящий видеозвонок",
        en="Incoming video call",
    ),
}
MISSED_BY_CALL_KIND = {
    "voice": _define_call_kind(
        "missed_voice_call",
        tr="Cevapsız sesli arama",
        az="Buraxılmış səsli zəng",
        ru="Пропущенный аудиозвонок",
        en="Missed voice call",
    ),
    "video": _define_call_kind(
        "missed_video_call",
        tr="Cevapsız görüntülü arama",
        az="Buraxılmış video zəng",
        ru="Пропущенный видеозвонок",
        en="Missed video call",
    ),
}


def push_incoming_call(call: Call, caller: Caller, callee: User) -> None:
    kind = INCOMING_BY_CALL_KIND[call.kind]
    run_after_commit(push_to_user, callee, kind, f"ortak://chats/{caller.id}", {"name": caller.name or ""})


def notify_of_missed_call(call: Call) -> None:
    caller = call.get_participant(call.callee_id).peer
    kind = MISSED_BY_CALL_KIND[call.kind]
    notify_users([call.callee_id], kind, path=f"chats/{caller.id}", actor_id=caller.id, name=caller.name or "")

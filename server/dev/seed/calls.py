"""A call is also a chat entry, so the calls are seeded before and after the demo's messages, in time order."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from dev.seed.context import SeedContext, backdate
from ortak.calls.invitations import Invitation, place_call
from ortak.calls.transitions import answer_call, finish_call

NO_SESSION_ID = 0


class DemoCall(NamedTuple):
    hours_ago: float
    caller_key: str
    callee_key: str
    kind: str
    outcome: str
    duration_seconds: int = 0


EARLIER_CALLS = [
    DemoCall(412, "dilnoza", "elif", "video", "ended", 1134),
    DemoCall(340, "aigerim", "dilnoza", "video", "ended", 742),
    DemoCall(291, "elif", "resad", "voice", "ended", 386),
    DemoCall(266, "aigerim", "kerem", "voice", "declined"),
    DemoCall(265, "kerem", "aigerim", "voice", "ended", 205),
    DemoCall(242, "elif", "aigerim", "video", "ended", 252),
]
RECENT_CALLS = [
    DemoCall(0.4, "tural", "elif", "video", "missed"),
    DemoCall(0.3, "resad", "aigerim", "voice", "missed"),
]


def seed_earlier_calls(context: SeedContext) -> None:
    for demo in EARLIER_CALLS:
        create_call(context, demo)


def seed_recent_calls(context: SeedContext) -> None:
    for demo in RECENT_CALLS:
        create_call(context, demo)


def create_call(context: SeedContext, demo: DemoCall) -> None:
    invitation = Invitation(str(uuid4()), context.members[demo.callee_key].id, demo.kind)
    with backdate(hours=demo.hours_ago):
        call = place_call(context.members[demo.caller_key], NO_SESSION_ID, invitation).call
        if demo.outcome == "ended":
            answer_call(call, NO_SESSION_ID)
        finish_call(call, demo.outcome, ended_at=call.started_at + timedelta(seconds=demo.duration_seconds))

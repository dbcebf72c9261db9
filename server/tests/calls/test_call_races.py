from functools import partial

from ortak.calls.invitations import Invitation, place_call
from ortak.calls.services import accept_call
from ortak.database import db, transaction
from ortak.errors import ApiError
from ortak.users.models import User
from tests.support.client import run_concurrently
from tests.support.factories import create_client_id


def run_action(app, action, user_id, *arguments):
    """Return the call's state after `action`, or the code of its refusal."""
    try:
        with app.app_context(), transaction():
            return action(db.session.get(User, user_id), *arguments).call.state
    except ApiError as error:
        return error.code


def prepare_invite(app, caller, callee):
    invitation = Invitation(create_client_id(), callee.user.id, "voice")
    return partial(run_action, app, place_call, caller.user.id, caller.api.session.id, invitation)


def test_members_who_call_each_other_at_once_share_one_call(app, caller, callee):
    states = run_concurrently(prepare_invite(app, caller, callee), prepare_invite(app, callee, caller))

    assert sorted(states) == ["active", "ringing"]


def test_one_of_two_simultaneous_callers_gets_through(app, caller, callee, third_member):
    states = run_concurrently(prepare_invite(app, caller, callee), prepare_invite(app, third_member, callee))

    assert sorted(states) == ["missed", "ringing"]


def test_one_of_two_devices_answers(app, callee, ringing_call):
    accept = partial(run_action, app, accept_call, callee.user.id)

    results = run_concurrently(*(partial(accept, session_id, int(ringing_call["id"])) for session_id in (1, 2)))

    assert sorted(results) == ["active", "call_on_other_device"]

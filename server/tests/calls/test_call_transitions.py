from datetime import timedelta

from ortak.calls.removal import purge_calls
from ortak.clock import get_utc_now
from ortak.users.signals import member_changed
from tests.support.factories import create_block, create_client_id


def test_invite_rings_every_device_of_the_callee(caller, callee, connect_device):
    second_device = connect_device(callee.user)

    call = caller.place_call(callee, kind="video")

    for device in (callee, second_device):
        (incoming,) = device.socket.list_events("call:incoming")
        assert (incoming["id"], incoming["kind"], incoming["peer"]["name"]) == (call["id"], "video", "Elif Yılmaz")


def test_invite_pushes_to_the_callee(callee, ringing_call):
    push = callee.socket.list_events("push")[-1]

    assert (push["title"], push["body"]) == ("Elif Yılmaz", "Incoming voice call")


def test_repeated_invite_rings_once(caller, callee):
    client_id = create_client_id()

    calls = [caller.place_call(callee, clientId=client_id) for _ in range(2)]

    assert calls[0] == calls[1]
    assert len(callee.socket.list_events("call:incoming")) == 1


def test_accept_makes_the_call_active_for_both(caller, callee, active_call):
    assert caller.list_states() == callee.list_states() == ["active"]


def test_decline_logs_the_call_as_declined_without_a_notification(caller, callee, ringing_call):
    callee.send("decline", ringing_call)

    assert caller.list_states() == ["declined"]
    assert callee.list_notification_kinds() == []


def test_cancelled_call_is_missed_and_notified(caller, callee, ringing_call):
    caller.send("end", ringing_call)

    assert callee.list_states() == ["missed"]
    assert callee.list_notification_kinds() == ["missed_voice_call"]


def test_ended_call_is_logged_once_in_the_chat_with_its_duration(caller, callee, active_call, clock):
    clock.shift(timedelta(seconds=32))

    callee.send("end", active_call)
    caller.send("end", active_call)

    (entry,) = caller.api.get(f"/conversations/{callee.user_id}/messages").json["items"]
    assert entry["call"] == {"kind": "voice", "outcome": "ended", "durationSeconds": 32}


def test_caller_can_neither_accept_nor_decline(caller, ringing_call):
    assert caller.send("accept", ringing_call)["error"]["code"] == "forbidden"
    assert caller.send("decline", ringing_call)["error"]["code"] == "forbidden"


def test_accept_after_a_cancellation_returns_the_missed_call(caller, callee, ringing_call):
    caller.send("end", ringing_call)

    assert callee.send("accept", ringing_call)["data"]["call"]["state"] == "missed"


def test_second_device_cannot_take_or_end_an_answered_call(callee, active_call, connect_device):
    second_device = connect_device(callee.user)

    assert second_device.send("accept", active_call)["error"]["code"] == "call_on_other_device"
    assert second_device.send("end", active_call)["error"]["code"] == "call_on_other_device"
    assert second_device.send("decline", active_call)["data"]["state"] == "active"


def test_call_to_a_busy_member_is_missed_without_ringing(callee, third_member, active_call):
    call = third_member.place_call(callee)

    assert (call["state"], call["wasBusy"]) == ("missed", True)
    assert len(callee.socket.list_events("call:incoming")) == 1
    assert callee.list_notification_kinds() == ["missed_voice_call"]


def test_busy_member_stays_in_the_first_call(callee, third_member, active_call):
    third_member.place_call(callee)

    assert callee.socket.emit("call:sync", {})["data"]["call"]["id"] == active_call["id"]


def test_member_in_a_call_cannot_place_another(callee, third_member, active_call):
    assert callee.invite(third_member)["error"]["code"] == "already_in_call"


def test_calling_the_member_who_is_calling_answers_their_call(caller, callee, ringing_call):
    call = callee.place_call(caller)

    assert (call["id"], call["state"], call["isOutgoing"]) == (ringing_call["id"], "active", False)


def test_sync_tells_a_new_device_of_the_ringing_call(callee, ringing_call, connect_device):
    live_call = connect_device(callee.user).socket.emit("call:sync", {})["data"]

    assert (live_call["call"]["id"], live_call["isOnThisDevice"]) == (ringing_call["id"], False)


def test_sync_recognises_the_device_that_holds_the_call(caller, active_call):
    assert caller.socket.emit("call:sync", {})["data"]["isOnThisDevice"] is True


def test_block_ends_the_call(caller, callee, active_call):
    callee.api.put(f"/blocks/{caller.user_id}")

    assert caller.list_states() == ["active", "ended"]


def test_block_of_another_member_leaves_the_call(caller, callee, third_member, active_call):
    assert callee.api.put(f"/blocks/{third_member.user_id}").status_code == 204
    assert caller.list_states() == ["active"]


def test_accept_is_refused_after_a_block(caller, callee, ringing_call):
    create_block(caller.user, callee.user)

    assert callee.send("accept", ringing_call)["error"]["code"] == "blocked"


def test_suspension_ends_the_call(caller, callee, active_call):
    caller.user.suspended_at = get_utc_now()
    member_changed.send(caller.user)

    assert [call["state"] for call in callee.list_calls()] == ["ended"]


def test_purge_ends_and_deletes_only_the_members_calls(caller, callee, third_member):
    callee.send("decline", third_member.place_call(callee))
    caller.place_call(callee)

    assert purge_calls(caller.user.id, 10) == 1
    assert [call["peer"]["name"] for call in callee.list_calls()] == ["Kerem Demir"]
    assert callee.list_states() == ["declined", "missed"]

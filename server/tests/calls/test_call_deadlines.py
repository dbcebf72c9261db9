from datetime import timedelta
from unittest.mock import patch

from ortak.calls.tasks import expire_call, expire_overdue_calls
from tests.support.client import run_isolated


def test_invite_schedules_its_expiry_in_45_seconds(caller, callee):
    with patch.object(expire_call, "apply_async") as apply_async:
        call = caller.place_call(callee)

    apply_async.assert_called_once_with((int(call["id"]),), countdown=45)


def test_call_still_rings_just_before_45_seconds(caller, ringing_call, clock):
    clock.shift(timedelta(seconds=44.9))

    run_isolated(expire_call, int(ringing_call["id"]))

    assert caller.list_states() == []


def test_unanswered_call_is_missed_once_at_45_seconds(caller, callee, ringing_call, clock):
    clock.shift(timedelta(seconds=45))

    run_isolated(expire_call, int(ringing_call["id"]))
    run_isolated(expire_call, int(ringing_call["id"]))

    assert caller.list_states() == ["missed"]
    assert callee.list_notification_kinds() == ["missed_voice_call"]


def test_sweep_finds_a_call_whose_task_was_lost(caller, ringing_call, clock):
    clock.shift(timedelta(seconds=45))

    run_isolated(expire_overdue_calls)

    assert caller.list_states() == ["missed"]


def test_late_accept_finds_the_call_missed_without_a_worker(caller, callee, ringing_call, clock):
    clock.shift(timedelta(seconds=45))

    assert callee.send("accept", ringing_call)["data"]["call"]["state"] == "missed"
    assert caller.list_states() == ["missed"]


def test_overdue_call_does_not_keep_a_member_busy(callee, third_member, ringing_call, clock):
    clock.shift(timedelta(seconds=45))

    assert third_member.place_call(callee)["state"] == "ringing"


def test_heartbeat_does_not_prolong_ringing(caller, ringing_call, clock):
    clock.shift(timedelta(seconds=30))
    caller.send("heartbeat", ringing_call)
    clock.shift(timedelta(seconds=15))

    assert caller.send("heartbeat", ringing_call)["data"]["state"] == "missed"


def test_heartbeats_of_both_devices_keep_the_call_active(caller, callee, active_call, clock):
    for _ in range(4):
        clock.shift(timedelta(seconds=30))
        caller.send("heartbeat", active_call)
        callee.send("heartbeat", active_call)

    run_isolated(expire_overdue_calls)

    assert caller.list_states() == ["active"]


def test_call_ends_at_the_last_heartbeat_of_a_vanished_participant(caller, callee, active_call, clock):
    clock.shift(timedelta(seconds=20))
    callee.send("heartbeat", active_call)
    for _ in range(2):
        clock.shift(timedelta(seconds=20))
        caller.send("heartbeat", active_call)
    clock.shift(timedelta(seconds=5))

    run_isolated(expire_overdue_calls)

    (call,) = caller.list_calls()
    assert (call["state"], call["durationSeconds"]) == ("ended", 20)


def test_heartbeat_of_another_device_does_not_count(caller, callee, active_call, clock, connect_device):
    clock.shift(timedelta(seconds=30))
    caller.send("heartbeat", active_call)
    connect_device(callee.user).send("heartbeat", active_call)
    clock.shift(timedelta(seconds=15))

    assert caller.send("heartbeat", active_call)["data"]["state"] == "ended"

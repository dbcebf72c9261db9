from dataclasses import replace

import pytest

from ortak.calls.ice import compute_credential

OFFER = {"description": {"type": "offer", "sdp": "v=0\r\n", "offerNumber": 1}}
CANDIDATE = {"candidate": {"candidate": "candidate:1 1 udp 1 127.0.0.1 9 typ host", "sdpMid": "0", "sdpMLineIndex": 0}}


@pytest.fixture
def turn_settings(app, monkeypatch):
    config = replace(app.extensions["config"], turn_urls="turn:127.0.0.1:1, turns:127.0.0.1:2", turn_secret="secret")
    monkeypatch.setitem(app.extensions, "config", config)


@pytest.mark.parametrize(
    "signal", [OFFER, CANDIDATE, {"devices": {"isMuted": True, "isCameraOn": False}}, {"requestsRestart": True}]
)
def test_signal_reaches_only_the_other_participant(caller, callee, third_member, active_call, signal):
    caller.send("signal", active_call, **signal)

    assert callee.socket.list_events("call:signal") == [{"callId": active_call["id"], **signal}]
    assert caller.socket.list_events("call:signal") == third_member.socket.list_events("call:signal") == []


def test_third_member_cannot_inject_a_signal(caller, callee, third_member, active_call):
    assert third_member.send("signal", active_call, **OFFER)["error"]["code"] == "not_found"
    assert caller.socket.list_events("call:signal") == callee.socket.list_events("call:signal") == []


@pytest.mark.parametrize("action", ["accept", "decline", "end", "heartbeat"])
def test_third_member_cannot_act_on_a_call(caller, third_member, ringing_call, action):
    assert third_member.send(action, ringing_call)["error"]["code"] == "not_found"
    assert caller.list_states() == []


def test_device_that_did_not_answer_cannot_signal(callee, active_call, connect_device):
    assert connect_device(callee.user).send("signal", active_call, **OFFER)["error"]["code"] == "call_on_other_device"


def test_signal_is_refused_before_the_answer(caller, ringing_call):
    assert caller.send("signal", ringing_call, **CANDIDATE)["error"]["code"] == "call_not_active"


def test_signal_is_refused_after_the_end(caller, active_call):
    caller.send("end", active_call)

    assert caller.send("signal", active_call, **CANDIDATE)["error"]["code"] == "call_not_active"


@pytest.mark.parametrize(
    "signal", [{}, OFFER | CANDIDATE, {"description": OFFER["description"] | {"sdp": "a" * 70_000}}]
)
def test_malformed_signal_is_refused(caller, active_call, signal):
    assert caller.send("signal", active_call, **signal)["error"]["code"] == "validation_failed"


def test_credential_matches_the_format_of_coturn():
    assert compute_credential("test-secret", "1800000000:42") == "EhfYG37RqAFtvI+wM58DS9a3xBs="


def test_no_ice_server_is_issued_by_default(caller, callee):
    assert caller.invite(callee)["data"]["iceServers"] == []


@pytest.mark.usefixtures("turn_settings")
def test_participant_gets_a_credential_for_six_hours(callee, ringing_call):
    # 2027-03-01 15:00 UTC, six hours after the stopped clock.
    username = f"1803913200:{callee.user_id}"

    assert callee.send("accept", ringing_call)["data"]["iceServers"] == [
        {
            "urls": ["turn:127.0.0.1:1", "turns:127.0.0.1:2"],
            "username": username,
            "credential": compute_credential("secret", username),
        }
    ]


@pytest.mark.usefixtures("turn_settings")
def test_finished_call_issues_no_credential(callee, ringing_call):
    callee.send("decline", ringing_call)

    assert callee.send("accept", ringing_call)["data"]["iceServers"] == []

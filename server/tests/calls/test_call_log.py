def test_log_shows_each_side_its_direction_and_peer(caller, callee, ringing_call):
    callee.send("decline", ringing_call)

    (outgoing,), (incoming,) = caller.list_calls(), callee.list_calls()

    assert (outgoing["isOutgoing"], outgoing["peer"]["id"]) == (True, callee.user_id)
    assert (incoming["isOutgoing"], incoming["peer"]["id"]) == (False, caller.user_id)


def test_log_omits_a_live_call(caller, active_call):
    assert caller.list_calls() == []


def test_log_omits_the_calls_of_others(callee, third_member, ringing_call):
    callee.send("decline", ringing_call)

    assert third_member.list_calls() == []


def test_log_pages_newest_first_with_one_query(caller, callee):
    call_ids = [caller.send("end", caller.place_call(callee))["data"]["id"] for _ in range(3)]

    first_page = callee.api.get("/calls", limit=2)
    second_page = callee.api.get("/calls", limit=2, cursor=first_page.json["nextCursor"])

    assert [call["id"] for call in first_page.json["items"] + second_page.json["items"]] == call_ids[::-1]
    assert first_page.query_count == 2


def test_log_is_searched_by_the_other_members_name(caller, callee, third_member):
    for device in (caller, third_member):
        callee.send("decline", device.place_call(callee))

    assert [call["peer"]["name"] for call in callee.api.get("/calls", q="yilmaz").json["items"]] == ["Elif Yılmaz"]

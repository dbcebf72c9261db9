from ortak.users.blocks import is_blocked
from tests.support.factories import create_block, create_user


def test_block_acts_in_both_directions(sign_in):
    blocker, blocked = create_user(), create_user()

    sign_in(blocker).put(f"/blocks/{blocked.id}")

    assert is_blocked(blocker.id, blocked.id)
    assert is_blocked(blocked.id, blocker.id)


def test_repeated_block_takes_effect_once(sign_in):
    blocked = create_user()
    client = sign_in(create_user())

    client.put(f"/blocks/{blocked.id}")
    client.put(f"/blocks/{blocked.id}")

    assert [member["id"] for member in client.get("/blocks").json["items"]] == [str(blocked.id)]


def test_unblock_lifts_the_block(sign_in):
    blocker, blocked = create_user(), create_user()
    create_block(blocker, blocked)

    sign_in(blocker).delete(f"/blocks/{blocked.id}")

    assert not is_blocked(blocker.id, blocked.id)


def test_blocked_member_cannot_lift_the_block(sign_in):
    blocker, blocked = create_user(), create_user()
    create_block(blocker, blocked)

    sign_in(blocked).delete(f"/blocks/{blocker.id}")

    assert is_blocked(blocker.id, blocked.id)


def test_blocking_own_account_is_refused(sign_in):
    user = create_user()

    assert sign_in(user).put(f"/blocks/{user.id}").json["code"] == "cannot_block_self"


def test_block_list_pages_without_gap_or_repeat_when_times_are_equal(sign_in, clock):
    user = create_user()
    blocked_ids = [str(create_block(user, create_user()).blocked_id) for _ in range(3)]
    client = sign_in(user)

    first_page = client.get("/blocks", limit=2).json
    last_page = client.get("/blocks", limit=2, cursor=first_page["nextCursor"]).json

    assert [member["id"] for member in first_page["items"] + last_page["items"]] == blocked_ids[::-1]
    assert last_page["nextCursor"] is None


def test_block_list_takes_two_queries(sign_in):
    user = create_user()
    for _ in range(3):
        create_block(user, create_user())

    assert sign_in(user).get("/blocks").query_count == 2

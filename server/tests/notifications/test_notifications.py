from datetime import timedelta

from sqlalchemy import select

from ortak.auth.models import DeviceSession
from ortak.database import commit, db
from ortak.notifications.kinds import define_kind
from ortak.notifications.services import notify_users
from ortak.notifications.tasks import delete_old_notifications
from tests.support.client import run_isolated
from tests.support.factories import create_user

SAMPLE_KIND = define_kind(
    "sample",
    "offers",
    tr=("Teklif", "{name}"),
    az=("Təklif", "{name}"),
    ru=("Предложение", "{name}"),
    en=("Offer", "{name}"),
)


def send_sample(user, name="Bursa Tekstil", path="offers/1"):
    notify_users([user.id], SAMPLE_KIND, path=path, actor_id=None, name=name)
    commit()


def test_notification_is_listed_in_the_current_language(sign_in):
    user = create_user(language="tr")
    send_sample(user)
    user.language = "ru"

    (notification,) = sign_in(user).get("/notifications").json["items"]

    assert (notification["title"], notification["link"]) == ("Предложение", "ortak://offers/1")


def test_push_is_in_the_language_of_the_recipient(recorder):
    send_sample(create_user(language="az"))

    assert [push["title"] for push in recorder.list_entries("pushes")] == ["Təklif"]


def test_push_reaches_the_socket(sign_in):
    user = create_user()
    socket = sign_in(user).connect_socket()

    send_sample(user)

    assert [push["link"] for push in socket.list_events("push")] == ["ortak://offers/1"]


def test_braces_in_a_parameter_stay_text(recorder):
    send_sample(create_user(), name="{name.__class__}")

    assert recorder.list_entries("pushes")[0]["body"] == "{name.__class__}"


def test_muted_category_is_listed_but_not_pushed(sign_in, recorder):
    user = create_user(muted_categories=["offers"])

    send_sample(user)

    assert recorder.list_entries("pushes") == []
    assert sign_in(user).get("/notifications/unread-count").json == {"count": 1}


def test_notification_is_listed_while_the_gateway_fails(sign_in, recorder):
    user = create_user()
    recorder.set_failing("push", True)

    send_sample(user)

    assert len(sign_in(user).get("/notifications").json["items"]) == 1


def test_marking_all_read_clears_the_count(sign_in):
    user = create_user()
    send_sample(user)
    send_sample(user)
    client = sign_in(user)

    client.post("/notifications/read", {})

    assert client.get("/notifications/unread-count").json == {"count": 0}


def test_marking_a_link_read_leaves_other_links_unread(sign_in):
    user = create_user()
    send_sample(user, path="offers/1")
    send_sample(user, path="offers/2")
    client = sign_in(user)

    client.post("/notifications/read", {"link": "ortak://offers/1"})

    assert [item["link"] for item in client.get("/notifications").json["items"] if not item["readAt"]] == [
        "ortak://offers/2"
    ]


def test_another_member_cannot_mark_a_notification_read(sign_in):
    user = create_user()
    send_sample(user)
    client = sign_in(user)
    notification_id = client.get("/notifications").json["items"][0]["id"]

    sign_in(create_user()).post("/notifications/read", {"id": notification_id})

    assert client.get("/notifications/unread-count").json == {"count": 1}


def test_notification_list_takes_two_queries(sign_in):
    user = create_user()
    for _ in range(3):
        send_sample(user)

    assert sign_in(user).get("/notifications").query_count == 2


def test_notifications_are_deleted_after_180_days(sign_in, clock):
    user = create_user()
    send_sample(user, name="old")
    clock.shift(timedelta(days=181))
    send_sample(user, name="new")

    run_isolated(delete_old_notifications)

    assert [item["body"] for item in sign_in(user).get("/notifications").json["items"]] == ["new"]


def test_push_token_is_registered_with_the_gateway(sign_in, recorder):
    sign_in(create_user()).put("/notifications/push-token", {"token": "device-1"})

    assert recorder.list_entries("push_tokens") == [{"token": "device-1"}]


def test_sign_out_removes_the_push_token(sign_in):
    client = sign_in(create_user())
    client.put("/notifications/push-token", {"token": "device-1"})

    client.post("/auth/sign-out")

    assert db.session.scalars(select(DeviceSession.push_token)).all() == []

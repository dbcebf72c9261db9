from datetime import timedelta

import pytest

from ortak.feed.removal import remove_post
from ortak.reports.tasks import delete_expired_snapshots
from ortak.users.services import update_account
from tests.feed.factories import create_post
from tests.messaging.factories import create_message
from tests.moderation.helpers import decide_report, get_case
from tests.reports.factories import create_report
from tests.support.client import run_isolated
from tests.support.factories import create_company, create_media, create_product, create_user


def report_deleted_photo_post():
    author = create_user()
    photo = create_media(author, "post_photo")
    post = create_post(author, text="Cheap visas", photo_ids=[photo.id])
    report = create_report("post", post.id)
    remove_post(post.id)
    return report, photo


def test_case_keeps_the_text_and_files_of_a_deleted_post(client):
    report, photo = report_deleted_photo_post()

    (snapshot,) = get_case(client, report)["snapshots"]

    assert (snapshot["text"], [media["id"] for media in snapshot["media"]]) == ("Cheap visas", [photo.id])
    assert photo.delete_after is None


def test_case_has_one_snapshot_per_reported_version(client):
    product = create_product(create_company(), title="Branded jeans")
    report = create_report("product", product.id)
    create_report("product", product.id)
    product.title = "Jeans"
    create_report("product", product.id)

    assert [snapshot["title"] for snapshot in get_case(client, report)["snapshots"]] == ["Branded jeans", "Jeans"]


@pytest.mark.parametrize(("days", "is_kept"), [(89, True), (91, False)])
def test_snapshot_is_deleted_90_days_after_the_decision(client, clock, days, is_kept):
    report, photo = report_deleted_photo_post()
    decide_report(client, report, "upheld")

    clock.shift(timedelta(days=days))
    run_isolated(delete_expired_snapshots)

    assert bool(get_case(client, report)["snapshots"]) is is_kept
    assert (photo.delete_after is None) is is_kept


def translate_reported_message(reader_client, moderator_client):
    recipient = create_user()
    message = create_message(create_user(), recipient, "Fiyat listenizi yarın gönderebilir misiniz?")
    (snapshot,) = get_case(moderator_client, create_report("message", message.id, recipient))["snapshots"]
    return reader_client.get("/translations", sourceType="snapshot", sourceId=snapshot["id"], language="en")


def test_moderator_reads_a_snapshot_in_their_language(client):
    response = translate_reported_message(client, client)

    assert response.json["texts"]["text"] == "Can you send your price list tomorrow?"


def test_member_cannot_read_the_translation_of_a_snapshot(client, sign_in):
    assert translate_reported_message(sign_in(create_user()), client).status_code == 404


def test_removed_photo_needs_a_signed_url(client):
    member = create_user()
    photo = create_media(member, "avatar")
    update_account(member, {"photo_id": photo.id})
    report = create_report("member", member.id)

    decide_report(client, report, "upheld")

    assert client.get(f"/media/{photo.id}").status_code == 403
    assert "signature=" in get_case(client, report)["snapshots"][0]["media"][0]["url"]

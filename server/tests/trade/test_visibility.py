from datetime import timedelta

import pytest

from ortak.clock import get_utc_now
from tests.support.factories import create_media, create_user
from tests.trade.factories import award_offer, create_offer, create_request, create_revision, create_supplier
from tests.trade.helpers import get_company


@pytest.fixture
def outsider():
    return create_supplier(sectors=["food"])


def test_unmatched_company_can_read_neither_the_request_nor_its_attachment(sign_in, buyer, outsider):
    media = create_media(buyer, "request_attachment")
    request = create_request(buyer, attachmentIds=[media.id])

    client = sign_in(outsider)

    assert client.get(f"/requests/{request.id}").status_code == 404
    assert client.get(f"/media/{media.id}").status_code == 403


def test_matched_supplier_gets_a_signed_attachment_url(sign_in, buyer, supplier):
    request = create_request(buyer, attachmentIds=[create_media(buyer, "request_attachment").id])

    assert "signature=" in sign_in(supplier).get(f"/requests/{request.id}").json["attachments"][0]["url"]


def test_member_without_a_company_can_read_nothing(sign_in, offer):
    client = sign_in(create_user())

    assert client.get(f"/requests/{offer.request_id}").status_code == 404
    assert client.get(f"/offers/{offer.id}").status_code == 404
    assert [client.get(path).json["items"] for path in ("/requests", "/requests/incoming", "/offers")] == [[], [], []]


def test_competitor_can_neither_read_nor_decide_an_offer(sign_in, other_supplier, offer):
    client = sign_in(other_supplier)

    assert client.get(f"/offers/{offer.id}").status_code == 404
    assert client.post(f"/offers/{offer.id}/withdraw").status_code == 404


def test_supplier_sees_only_its_own_offer_and_no_totals(sign_in, other_supplier, offer):
    own_offer = create_offer(offer.request, other_supplier)

    view = sign_in(other_supplier).get(f"/requests/{offer.request_id}").json

    assert ([item["id"] for item in view["offers"]], view["progress"]) == ([str(own_offer.id)], None)


def test_losing_supplier_does_not_learn_who_won(sign_in, buyer, supplier, other_supplier, offer):
    losing_offer = create_offer(offer.request, other_supplier)
    create_revision(offer, buyer)
    award_offer(offer, supplier)

    decision = sign_in(other_supplier).get(f"/offers/{losing_offer.id}").json["decision"]

    assert (decision["kind"], decision["author"]) == ("awarded_elsewhere", None)


def test_thread_shows_every_revision_and_the_decision_with_author_and_time(sign_in, clock, buyer, supplier, offer):
    clock.shift(timedelta(hours=1))
    create_revision(offer, buyer, unitPrice="2.95")
    award_offer(offer, supplier)

    view = sign_in(buyer).get(f"/offers/{offer.id}").json

    assert [(item["n"], item["author"]["name"], item["unitPrice"], item["at"]) for item in view["revisions"]] == [
        (1, "Elif Yılmaz", "3.35", "2027-03-01T09:00:00.000Z"),
        (2, "Aigerim Saparova", "2.95", "2027-03-01T10:00:00.000Z"),
    ]
    assert (view["decision"]["kind"], view["decision"]["author"]["name"]) == ("accepted", "Elif Yılmaz")


def test_no_route_changes_or_deletes_an_offer_or_a_revision(app):
    rules = [rule for rule in app.url_map.iter_rules() if "/offers" in rule.rule or "revisions" in rule.rule]

    assert {method for rule in rules for method in rule.methods} == {"GET", "HEAD", "OPTIONS", "POST"}


def test_contact_is_the_counterpart(sign_in, buyer, supplier, offer):
    second_admin = create_user(get_company(supplier))
    create_revision(offer, second_admin)

    assert sign_in(buyer).get(f"/offers/{offer.id}").json["contact"]["id"] == str(second_admin.id)


def test_deleted_author_stays_on_the_record_and_another_admin_is_the_contact(sign_in, buyer, supplier, offer):
    successor = create_user(get_company(supplier))
    supplier.name, supplier.deletion_requested_at = None, get_utc_now()

    view = sign_in(buyer).get(f"/offers/{offer.id}").json

    assert (view["revisions"][0]["author"]["isDeleted"], view["contact"]["id"]) == (True, str(successor.id))


@pytest.mark.parametrize("source_type", ["request", "revision"])
def test_only_a_reader_gets_a_translation(sign_in, buyer, supplier, outsider, offer, source_type):
    source_id = offer.request_id if source_type == "request" else offer.latest_revision.id
    query = {"sourceType": source_type, "sourceId": source_id, "language": "ru"}

    status_codes = [sign_in(member).get("/translations", **query).status_code for member in (buyer, supplier, outsider)]

    assert status_codes == [200, 200, 404]


def test_editing_a_draft_drops_its_translation(sign_in, buyer):
    draft, client = create_request(buyer, publish=False), sign_in(buyer)
    query = {"sourceType": "request", "sourceId": draft.id, "language": "ru"}
    old_translation = client.get("/translations", **query).json

    client.put(f"/requests/{draft.id}", {"title": "Wool yarn for carpets"})

    assert client.get("/translations", **query).json != old_translation

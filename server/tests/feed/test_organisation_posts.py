import pytest

from ortak.database import db
from ortak.feed.models import Post
from ortak.feed.tasks import delete_expired_posts
from ortak.organisations.members import remove_deleted_member
from tests.feed.factories import create_post, list_texts
from tests.organisations.factories import create_organisation, create_organisation_member
from tests.support.client import run_isolated
from tests.support.factories import create_client_id, create_media, create_user


@pytest.fixture
def admin():
    return create_user()


@pytest.fixture
def organisation(admin):
    """An organisation with one public textiles post, and one for its members."""
    organisation = create_organisation(admin)
    create_post(admin, text="Public", organisation_id=organisation.id, is_public=True)
    create_post(admin, text="Private", organisation_id=organisation.id)
    return organisation


def test_member_sees_all_posts_in_discover_whatever_their_sectors(sign_in, organisation):
    member = create_organisation_member(organisation, sectors=["food"])

    assert list_texts(sign_in(member)) == ["Private", "Public"]


def test_sector_filter_applies_to_posts_for_members(sign_in, organisation):
    client = sign_in(create_organisation_member(organisation))

    assert list_texts(client, sector="textiles") == ["Private", "Public"]
    assert list_texts(client, sector="food") == []


def test_organisation_page_shows_all_posts_to_a_member(sign_in, organisation):
    client = sign_in(create_organisation_member(organisation))

    assert list_texts(client, organisationId=organisation.id) == ["Private", "Public"]


def test_non_member_sees_only_public_posts(sign_in, organisation):
    client = sign_in(create_user())

    assert list_texts(client) == list_texts(client, organisationId=organisation.id) == ["Public"]


def test_non_member_can_neither_open_nor_translate_a_post_for_members(sign_in, admin, organisation):
    post, client = create_post(admin, organisation_id=organisation.id), sign_in(create_user())

    assert client.get(f"/posts/{post.id}").status_code == 404
    assert client.get("/translations", sourceType="post", sourceId=post.id, language="ru").status_code == 404


def test_post_for_members_has_signed_urls(sign_in, admin, organisation):
    post = create_post(admin, organisation_id=organisation.id, photo_ids=[create_media(admin, "post_photo").id])

    assert "signature=" in sign_in(admin).get(f"/posts/{post.id}").json["media"][0]["url"]


def test_public_post_of_an_unapproved_chamber_is_not_listed(sign_in, admin):
    create_post(admin, organisation_id=create_organisation(admin, kind="chamber").id, is_public=True)

    assert list_texts(sign_in(create_user())) == []


def test_only_an_admin_posts_for_the_organisation(sign_in, organisation):
    body = {"clientId": create_client_id(), "text": "News", "sectors": ["food"], "organisationId": str(organisation.id)}

    response = sign_in(create_organisation_member(organisation)).post("/posts", body)

    assert response.json["code"] == "organisation_admin_required"


@pytest.mark.parametrize(("role", "expected_status"), [("admin", 204), ("member", 403)])
def test_only_an_admin_deletes_another_admins_post(sign_in, admin, organisation, role, expected_status):
    post_id = create_post(admin, organisation_id=organisation.id).id

    response = sign_in(create_organisation_member(organisation, role)).delete(f"/posts/{post_id}")

    assert response.status_code == expected_status


def test_admin_cannot_delete_a_post_of_another_organisation(sign_in, admin, organisation):
    post, other_admin = create_post(admin, organisation_id=organisation.id, is_public=True), create_user()
    create_organisation(other_admin)

    assert sign_in(other_admin).delete(f"/posts/{post.id}").status_code == 403


def test_posts_of_a_closed_organisation_are_deleted(admin, organisation):
    remove_deleted_member(admin)

    run_isolated(delete_expired_posts)

    assert db.session.query(Post).count() == 0

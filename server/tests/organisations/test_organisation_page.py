import pytest

from ortak.errors import ConflictError, ForbiddenError
from ortak.moderation.queues import count_cases
from ortak.organisations import review
from tests.organisations.factories import create_approved_chamber, create_organisation, create_organisation_member
from tests.support.factories import create_client_id, create_user
from tests.support.lists import list_names


@pytest.fixture
def admin():
    return create_user()


def build_body(**changes):
    body = {"name": "Denim Club", "kind": "community", "country": "TR", "description": "Kumaş üreticileri için."}
    return {"clientId": create_client_id(), **body, **changes}


def test_creator_is_the_first_admin(sign_in, admin):
    organisation = sign_in(admin).post("/organisations", build_body()).json

    assert (organisation["viewerRole"], organisation["memberCount"]) == ("admin", 1)


@pytest.mark.parametrize(
    ("kind", "expected_names"), [("community", ["Denim Club"]), ("chamber", []), ("association", [])]
)
def test_only_a_community_is_listed_without_approval(sign_in, admin, kind, expected_names):
    sign_in(admin).post("/organisations", build_body(kind=kind))

    assert list_names(sign_in(create_user()), "/organisations") == expected_names


def test_retried_create_takes_effect_once(sign_in, admin):
    client, body = sign_in(admin), build_body()

    assert client.post("/organisations", body).json["id"] == client.post("/organisations", body).json["id"]


def test_retried_create_keeps_a_correction(sign_in, admin):
    client, body = sign_in(admin), build_body()
    organisation_id = client.post("/organisations", body).json["id"]

    client.post("/organisations", {**body, "city": "Denizli"})

    assert client.get(f"/organisations/{organisation_id}").json["city"] == "Denizli"


def test_sixth_organisation_in_a_day_is_refused(sign_in, admin):
    for _ in range(5):
        create_organisation(admin)

    assert sign_in(admin).post("/organisations", build_body()).json["code"] == "rate_limited"


def test_pending_organisation_is_visible_to_its_members_and_moderators_only(sign_in, admin, moderator):
    path = f"/organisations/{create_organisation(admin, kind='chamber').id}"

    assert [sign_in(user).get(path).status_code for user in (admin, moderator, create_user())] == [200, 200, 404]


@pytest.mark.parametrize("query", [{"kind": "chamber"}, {"country": "KZ"}, {"q": "palata"}, {"q": "eksport"}])
def test_directory_is_filtered(sign_in, query):
    create_organisation()
    create_approved_chamber(name="Торговая палата", country="KZ", description="Поддержка экспорта")

    assert list_names(sign_in(create_user()), "/organisations", **query) == ["Торговая палата"]


def test_own_list_includes_a_pending_organisation(sign_in, admin):
    create_organisation(admin, kind="chamber")
    create_organisation()

    response = sign_in(admin).get("/memberships")

    assert [(item["role"], item["organisation"]["status"]) for item in response.json["items"]] == [("admin", "pending")]
    assert response.query_count == 2


def test_own_list_is_filtered_by_role(sign_in):
    member = create_organisation_member(create_organisation())

    assert sign_in(member).get("/memberships", role="admin").json["items"] == []


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"name": "Ministry of Trade"}, "pending"),
        ({"country": "AZ"}, "pending"),
        ({"kind": "association"}, "pending"),
        ({"kind": "community"}, "listed"),
        ({"name": "Denim Club", "description": "A new text."}, "listed"),
    ],
)
def test_status_of_an_approved_chamber_after_an_edit(sign_in, admin, changes, expected_status):
    organisation = create_approved_chamber(admin)

    assert sign_in(admin).patch(f"/organisations/{organisation.id}", changes).json["status"] == expected_status


def test_community_that_becomes_a_chamber_leaves_the_directory(sign_in, admin):
    client = sign_in(admin)

    client.patch(f"/organisations/{create_organisation(admin).id}", {"kind": "chamber"})

    assert list_names(client, "/organisations") == []


def test_ordinary_member_cannot_edit(sign_in):
    organisation = create_organisation()
    client = sign_in(create_organisation_member(organisation))

    assert client.patch(f"/organisations/{organisation.id}", {"name": "Mine"}).status_code == 403


def test_translation_follows_an_edited_description(sign_in, admin):
    organisation, client = create_organisation(admin), sign_in(admin)
    query = {"sourceType": "organisation", "sourceId": organisation.id, "language": "ru"}
    client.get("/translations", **query)

    client.patch(f"/organisations/{organisation.id}", {"description": "Please join our weekly meeting."})

    assert "weekly" in str(client.get("/translations", **query).json)


def test_queue_holds_pending_organisations_oldest_first():
    first, _community, second = (create_organisation(kind=kind) for kind in ("chamber", "community", "association"))

    cases = review.list_pending_cases(cursor=None, limit=20).items
    assert [case.id for case in cases] == [first.id, second.id]
    assert count_cases(create_user(is_moderator=True))["organisation"] == 2


def test_approval_notifies_the_admins(sign_in, admin):
    create_approved_chamber(admin)

    assert sign_in(admin).get("/notifications").json["items"][0]["kind"] == "organisation_approved"


def test_reject_reason_is_for_admins_only(sign_in, admin, moderator):
    organisation = create_organisation(admin, kind="chamber")
    member = create_organisation_member(organisation)

    review.reject_case(moderator, organisation.id, version=1, reason="Not registered")

    reasons = [sign_in(user).get(f"/organisations/{organisation.id}").json["rejectReason"] for user in (admin, member)]
    assert reasons == ["Not registered", None]


def test_saving_a_rejected_organisation_submits_it_again(sign_in, admin, moderator):
    organisation = create_organisation(admin, kind="chamber")
    review.reject_case(moderator, organisation.id, version=1, reason="Not registered")

    assert sign_in(admin).patch(f"/organisations/{organisation.id}", {}).json["status"] == "pending"


def test_decision_on_an_edited_organisation_conflicts(sign_in, admin, moderator):
    organisation = create_organisation(admin, kind="chamber")
    sign_in(admin).patch(f"/organisations/{organisation.id}", {"description": "Something else."})

    with pytest.raises(ConflictError, match="pending at version 2"):
        review.approve_case(moderator, organisation.id, version=1)


def test_moderator_cannot_review_their_own_organisation(moderator):
    with pytest.raises(ForbiddenError, match="is a member"):
        review.approve_case(moderator, create_organisation(moderator, kind="chamber").id, version=1)

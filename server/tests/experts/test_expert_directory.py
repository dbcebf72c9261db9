import pytest

from ortak.clock import get_utc_now
from ortak.users.signals import member_changed
from tests.experts.factories import create_application, create_expert
from tests.support.factories import create_block, create_user


def list_names(client, **query):
    return [expert["member"]["name"] for expert in client.get("/experts", **query).json["items"]]


def test_directory_lists_only_certified_experts(sign_in):
    create_expert(create_user(name="Certified"))
    create_application(create_user(name="Pending"))

    assert list_names(sign_in(create_user())) == ["Certified"]


@pytest.mark.parametrize("query", [{"type": "translator"}, {"country": "KZ"}, {"language": "ky"}, {"q": "aizada"}])
def test_directory_is_filtered(sign_in, query):
    create_expert(create_user(name="Rəşad"))
    create_expert(create_user(name="Айзада"), expert_type="translator", languages=["ky"], countries=["KG", "KZ"])

    assert list_names(sign_in(create_user()), **query) == ["Айзада"]


def test_directory_keeps_the_order_of_languages_and_countries(sign_in):
    create_expert(languages=["tr", "az"], countries=["TR", "CY-N"])

    (expert,) = sign_in(create_user()).get("/experts").json["items"]

    assert (expert["languages"], expert["countries"]) == (["tr", "az"], ["TR", "CY-N"])


def test_directory_query_count_does_not_grow_with_the_page(sign_in):
    client = sign_in(create_user())
    create_expert()
    expected_count = client.get("/experts").query_count
    for _ in range(3):
        create_expert()

    assert client.get("/experts").query_count == expected_count


def test_renamed_expert_is_found_by_the_new_name(sign_in):
    client = sign_in(create_expert().member)

    client.patch("/users/me", {"name": "Murat Öztürk"})

    assert list_names(client, q="ozturk") == ["Murat Öztürk"]


def test_suspended_expert_is_hidden(sign_in):
    member = create_expert().member
    member.suspended_at = get_utc_now()
    member_changed.send(member)
    client = sign_in(create_user())

    assert list_names(client) == []
    assert client.get(f"/experts/{member.id}").status_code == 404


def test_block_hides_the_expert(sign_in):
    member, viewer = create_expert().member, create_user()
    create_block(member, viewer)

    assert list_names(sign_in(viewer)) == []
    assert sign_in(viewer).get(f"/experts/{member.id}").status_code == 404


def test_members_see_the_certificates_of_a_certified_expert(sign_in):
    profile = create_expert()

    expert = sign_in(create_user()).get(f"/experts/{profile.user_id}").json

    assert [certificate["id"] for certificate in expert["certificates"]] == profile.certificate_ids


def test_members_cannot_open_a_pending_profile(sign_in):
    assert sign_in(create_user()).get(f"/experts/{create_application().user_id}").status_code == 404

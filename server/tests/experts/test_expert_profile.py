import pytest

from ortak.clock import get_utc_now
from ortak.database import db
from ortak.experts.review import reject_case
from ortak.experts.services import delete_profile
from ortak.media.models import Media
from tests.experts.factories import create_application, create_expert
from tests.support.factories import create_media, create_user


def build_body(profile, **changes):
    body = {
        "type": profile.type,
        "languages": list(profile.languages),
        "countries": list(profile.countries),
        "certificateIds": profile.certificate_ids,
    }
    return body | changes


def build_first_body(user, **changes):
    certificate_ids = [create_media(user, "certificate").id]
    return {"type": "translator", "languages": ["ky"], "countries": ["KG"], "certificateIds": certificate_ids} | changes


def test_profile_is_null_before_the_first_application(sign_in):
    assert sign_in(create_user()).get("/experts/me").json == {"profile": None}


def test_application_is_pending_and_gives_no_badge(sign_in):
    user = create_user()

    profile = sign_in(user).put("/experts/me", build_first_body(user)).json

    assert (profile["certStatus"], profile["member"]["expertType"]) == ("pending", None)


@pytest.mark.parametrize("field_name", ["languages", "countries", "certificateIds"])
def test_application_with_an_empty_list_is_refused(sign_in, field_name):
    user = create_user()

    error = sign_in(user).put("/experts/me", build_first_body(user, **{field_name: []})).json

    assert error["fields"] == {field_name: {"code": "too_few", "limit": 1}}


def test_another_members_upload_is_refused_as_a_certificate(sign_in):
    body = build_first_body(create_user())

    assert sign_in(create_user()).put("/experts/me", body).json["code"] == "media_not_found"


def test_repeated_application_keeps_its_version(sign_in):
    profile = create_application()

    assert sign_in(profile.member).put("/experts/me", build_body(profile)).json["version"] == 1


def test_changed_languages_and_countries_keep_the_certification(sign_in):
    profile = create_expert()
    client = sign_in(profile.member)

    client.put("/experts/me", build_body(profile, languages=["en", "ru", "az"], countries=["TR", "AZ"]))

    stored = client.get("/experts/me").json["profile"]
    assert (stored["languages"], stored["countries"]) == (["en", "ru", "az"], ["TR", "AZ"])
    assert stored["certStatus"] == "certified"


def test_changed_certificates_return_to_review_without_the_badge(sign_in):
    profile = create_expert()
    body = build_body(profile, certificateIds=[create_media(profile.member, "certificate").id])

    changed = sign_in(profile.member).put("/experts/me", body).json

    assert (changed["certStatus"], changed["member"]["expertType"]) == ("pending", None)
    assert [certificate["id"] for certificate in changed["certificates"]] == body["certificateIds"]


def test_changed_type_returns_to_review(sign_in):
    profile = create_expert()

    changed = sign_in(profile.member).put("/experts/me", build_body(profile, type="translator")).json

    assert changed["certStatus"] == "pending"


def test_rejected_profile_can_be_submitted_again(sign_in):
    profile = create_application()
    reject_case(create_user(is_moderator=True), profile.user_id, version=1, reason="Unreadable scan")

    resubmitted = sign_in(profile.member).put("/experts/me", build_body(profile)).json

    assert (resubmitted["certStatus"], resubmitted["rejectReason"]) == ("pending", None)


def test_deleting_the_profile_removes_the_badge_and_the_listing(sign_in):
    client = sign_in(create_expert().member)

    client.delete("/experts/me")

    assert client.get("/users/me").json["expertType"] is None
    assert client.get("/experts").json["items"] == []


def test_deleting_the_profile_releases_the_certificates(sign_in):
    profile = create_expert()
    (certificate_id,) = profile.certificate_ids

    sign_in(profile.member).delete("/experts/me")

    assert db.session.get(Media, certificate_id, populate_existing=True).reference_count == 0


def test_deleting_the_profile_keeps_the_members_unflushed_deletion_time():
    member = create_expert().member
    member.deletion_requested_at = get_utc_now()

    delete_profile(member)

    assert member.is_deleted

from decimal import Decimal

import pytest

from tests.support.factories import create_media, create_user

CARD = {"name": "Айгерим Сапарова", "country": "KZ", "city": "Алматы", "sectors": ["textiles", "food"]}


@pytest.fixture
def new_member(sign_in):
    return sign_in(create_user(name=None, country=None, city=None, sectors=[]))


def test_onboarding_completes_the_account(new_member):
    account = new_member.patch("/users/me", CARD).json

    assert (account["isOnboarded"], account["name"]) == (True, "Айгерим Сапарова")


def test_onboarding_takes_the_base_currency_from_the_country(new_member):
    assert new_member.patch("/users/me", CARD).json["baseCurrency"] == "KZT"


def test_onboarding_names_a_missing_field(new_member):
    assert list(new_member.patch("/users/me", {"name": "Elif", "country": "TR"}).json["fields"]) == ["city"]


def test_language_can_change_before_onboarding(new_member):
    assert new_member.patch("/users/me", {"language": "az"}).json["language"] == "az"


def test_other_features_need_onboarding(new_member):
    assert new_member.get("/blocks").json["code"] == "onboarding_required"


def test_sectors_can_be_partly_replaced(sign_in):
    client = sign_in(create_user(sectors=["textiles", "food"]))

    client.patch("/users/me", {"sectors": ["food", "metals"]})

    assert sorted(client.get("/users/me").json["sectors"]) == ["food", "metals"]


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"name": "  "}, {"name": {"code": "required", "limit": None}}),
        ({"name": "a" * 121}, {"name": {"code": "too_long", "limit": 120}}),
        ({"sectors": []}, {"sectors": {"code": "too_few", "limit": 1}}),
        (
            {"sectors": ["food", "metals", "energy", "mining", "leather", "tourism"]},
            {"sectors": {"code": "too_many", "limit": 5}},
        ),
        ({"country": "DE"}, {"country": {"code": "invalid", "limit": None}}),
        ({"isModerator": True}, {"isModerator": {"code": "invalid", "limit": None}}),
    ],
)
def test_invalid_change_names_the_field_and_its_limit(sign_in, changes, expected_fields):
    assert sign_in(create_user()).patch("/users/me", changes).json["fields"] == expected_fields


def test_line_break_in_a_name_becomes_a_space(sign_in):
    assert sign_in(create_user()).patch("/users/me", {"name": " Elif\r\nYılmaz "}).json["name"] == "Elif Yılmaz"


def test_emoji_survives_storage(sign_in):
    client = sign_in(create_user())

    client.patch("/users/me", {"title": "Hazır 📦"})

    assert client.get("/users/me").json["title"] == "Hazır 📦"


def test_position_is_stored_with_two_decimals(sign_in):
    user = create_user()

    sign_in(user).patch("/users/me", {"city": "Girne", "lat": 35.33634, "lng": 33.31729})

    assert (user.lat, user.lng) == (Decimal("35.34"), Decimal("33.32"))


def test_typing_another_city_forgets_the_position(sign_in):
    user = create_user(lat=Decimal("35.34"), lng=Decimal("33.32"))

    sign_in(user).patch("/users/me", {"city": "Mersin"})

    assert (user.lat, user.lng) == (None, None)


def test_position_gives_the_nearest_city(new_member):
    city = new_member.post("/cities/nearest", {"lat": 35.33634, "lng": 33.31729}).json

    assert (city["name"], city["country"]) == ("Girne", "CY-N")


def test_position_far_from_every_city_gives_none(new_member):
    assert new_member.post("/cities/nearest", {"lat": 52.52, "lng": 13.4}).status_code == 404


def test_photo_of_another_uploader_is_refused(sign_in):
    photo = create_media(create_user(), "avatar")

    assert sign_in(create_user()).patch("/users/me", {"photoId": photo.id}).json["code"] == "media_not_found"


def test_private_upload_cannot_become_a_photo(sign_in):
    user = create_user()
    document = create_media(user, "verification_document")

    assert sign_in(user).patch("/users/me", {"photoId": document.id}).json["code"] == "media_not_found"

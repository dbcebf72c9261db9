import pytest
from hypothesis import HealthCheck, example, given, seed, settings
from hypothesis import strategies as st

from ortak.clock import get_utc_now
from ortak.fields import clean_line
from ortak.users.signals import member_changed
from tests.support.factories import create_block, create_company, create_user
from tests.support.lists import list_names

NAMES = st.text(max_size=120).map(clean_line).filter(lambda name: 0 < len(name) <= 120)


@pytest.mark.parametrize("q", ["Nurlan Asanov", "Нурлан"])
def test_name_is_found_in_both_scripts(client, q):
    create_user(name="Нурлан Асанов")
    create_user(name="Nurlan Asanov")

    assert list_names(client, "/users", q=q) == ["Nurlan Asanov", "Нурлан Асанов"]


def test_word_prefixes_match_in_any_order(client):
    create_user(name="Elif Yılmaz")
    create_user(name="Elif Demir")

    assert list_names(client, "/users", q="yil elif") == ["Elif Yılmaz"]


def test_surname_does_not_find_its_shorter_form(client):
    create_user(name="Рашад Алиев")

    assert list_names(client, "/users", q="Алиева") == []


@seed(2027)
@settings(max_examples=100, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(name=NAMES)
@example(name="📦")
@example(name="ь")
@example(name="ﷺ" * 120)
@example(name="Qəxə " * 23 + "İ")
def test_any_stored_name_finds_itself(client, name):
    assert client.patch("/users/me", {"name": name}).status_code == 200

    assert list_names(client, "/users", q=name) == [name]


@pytest.mark.parametrize("q", ["food", "Gıda", "qida", "продукты питания", "Прод"])
def test_typed_sector_finds_its_members(client, q):
    create_user(name="Aigerim", sectors=["metals", "food"])
    create_user(name="Kerem", sectors=["metals"])

    assert list_names(client, "/users", q=q) == ["Aigerim"]


@pytest.mark.parametrize("q", ["Kazakhstan", "kazakistan", "Qazaxıstan", "Казахстан", "Қазақстан", "каза"])
def test_typed_country_finds_its_members(client, q):
    create_user(name="Aigerim", country="KZ")
    create_user(name="Kerem", country="TR")

    assert list_names(client, "/users", q=q) == ["Aigerim"]


def test_name_sector_and_country_combine(client):
    create_user(name="Elif Kaya", country="CY-N", sectors=["business_services"])
    create_user(name="Elif Demir", country="CY-N", sectors=["food"])
    create_user(name="Elif Ak", country="TR", sectors=["business_services"])

    assert list_names(client, "/users", q="elif северный кипр business") == ["Elif Kaya"]


@pytest.mark.parametrize("q", ["margilon", "директор", "Фергана"])
def test_member_is_found_by_company_title_and_city(client, q):
    create_user(create_company(name="Margilon Ipak"), name="Dilnoza", title="Direktor", city="Fergana")

    assert list_names(client, "/users", q=q) == ["Dilnoza"]


@pytest.mark.parametrize("query", [{"sector": "food"}, {"country": "AZ"}, {"verified": "true"}])
def test_filter_narrows_members(client, query):
    create_user(create_company(verification="verified"), name="Rəşad", country="AZ", sectors=["food"])
    create_user(name="Kerem")

    assert list_names(client, "/users", **query) == ["Rəşad"]


def test_renamed_member_is_not_found_by_former_name(client, sign_in):
    sign_in(create_user(name="Elif Yılmaz")).patch("/users/me", {"name": "Elif Demir"})

    assert list_names(client, "/users", q="yilmaz") == []


def test_block_hides_each_member_from_the_other(client, buyer, sign_in):
    seller = create_user(name="Kerem")
    create_block(buyer, seller)

    assert list_names(client, "/users", q="kerem") == []
    assert list_names(sign_in(seller), "/users", q="marat") == []


@pytest.mark.parametrize("attribute", ["suspended_at", "deletion_requested_at"])
def test_suspended_or_deleted_member_is_not_listed(client, attribute):
    user = create_user(name="Kerem")

    setattr(user, attribute, get_utc_now())
    member_changed.send(user)

    assert list_names(client, "/users") == ["Marat Ospanov"]


def test_member_is_not_found_by_email_or_phone(client):
    create_user(email="kerem@example.com", phone="+905320000000")

    assert [list_names(client, "/users", q=q) for q in ("kerem@example.com", "+905320000000")] == [[], []]


@pytest.mark.parametrize("path", ["/users", "/companies", "/products"])
def test_search_requires_onboarding(sign_in, path):
    assert sign_in(create_user(name=None)).get(path).json["code"] == "onboarding_required"


def test_member_search_runs_four_statements(client):
    for _ in range(5):
        create_user()

    assert client.get("/users", q="elif", country="TR").query_count == 4

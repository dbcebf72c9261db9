import pytest

from ortak.clock import get_utc_now
from ortak.companies.signals import company_changed
from ortak.products.signals import product_changed
from tests.support.factories import create_company, create_product
from tests.support.lists import list_names


@pytest.mark.parametrize(
    ("q", "title"),
    [
        ("iplik", "İPLİK"),
        ("IPLIK", "İPLİK"),
        ("isik", "Işık"),
        ("hali", "Halı"),
        ("Gence", "Gəncə"),
        ("Ganca", "Gəncə"),
        ("un", "Buğday unu"),
        ("hazir", "Hazır 📦"),
        ("100%", "100% pamuk"),
        ("a_b", "Model a_b"),
        ("a@b", "Model a@b"),
    ],
)
def test_query_finds_title(client, company, q, title):
    create_product(company, title=title)
    create_product(company, title="Denim")

    assert list_names(client, "/products", q=q) == [title]


@pytest.mark.parametrize(
    ("q", "title"),
    [
        ("iplik", "Pamuk ipliği"),
        ("iplik", "Pambıq ipliyi"),
        ("хлопок", "Хлопковая пряжа"),
        ("трубы стальные", "Стальная труба"),
        ("towels", "Bath towel"),
        ("borular", "Çelik boru"),
    ],
)
def test_query_finds_another_form_of_its_words(client, company, q, title):
    create_product(company, title=title)

    assert list_names(client, "/products", q=q) == [title]


@pytest.mark.parametrize("q", ["100%", "a_b", "a@b", '"', "%", "_", "\\", "*", "'"])
def test_punctuation_is_no_wildcard(client, company, q):
    create_product(company, title="axb", hs_code="100199")

    assert list_names(client, "/products", q=q) == []


def test_product_is_found_by_description(client, company):
    create_product(company, title="Denim", description="OEKO-TEX sertifikalı")

    assert list_names(client, "/products", q="oeko") == ["Denim"]


@pytest.mark.parametrize("parameter", ["q", "hsCode"])
@pytest.mark.parametrize("prefix", ["08", "0802", "0802.2", "0802.22", "0802 22", "080222"])
def test_hs_code_prefix_finds_product(client, company, parameter, prefix):
    create_product(company, title="Fındık", hs_code="08022200")
    create_product(company, title="Denim", hs_code="520802")

    assert list_names(client, "/products", **{parameter: prefix}) == ["Fındık"]


def test_hs_code_and_word_combine(client, company):
    create_product(company, title="Fındık", hs_code="080222")
    create_product(company, title="Ceviz", hs_code="080232")

    assert list_names(client, "/products", q="0802 ceviz") == ["Ceviz"]


@pytest.mark.parametrize("path", ["/products", "/companies"])
@pytest.mark.parametrize(
    "query", [{"sector": "food"}, {"country": "UZ"}, {"exportCountry": "KZ"}, {"verified": "true"}, {"q": "Узбекистан"}]
)
def test_filter_narrows_list(client, company, path, query):
    supplier = create_company(name="Samarqand", country="UZ", sectors=["food"], verification="verified")
    create_product(supplier, title="Samarqand", export_countries=["KG", "KZ"])
    create_product(company, export_countries=["KG"])

    assert list_names(client, path, **query) == ["Samarqand"]


def test_company_is_found_across_scripts(client, company):
    create_company(name="Алатау Трейд", city="Алматы", sectors=["food"])

    assert list_names(client, "/companies", q="alatau") == ["Алатау Трейд"]


def test_product_names_its_company(client):
    create_product(create_company(name="Malatya Kayısı", verification="verified"))

    company = client.get("/products").json["items"][0]["company"]

    assert (company["name"], company["verified"]) == ("Malatya Kayısı", True)


@pytest.mark.parametrize("status", ["hidden", "removed"])
def test_inactive_product_is_not_listed(client, company, status):
    product = create_product(company)

    product.status = status
    product_changed.send(product)

    assert list_names(client, "/products") == []


@pytest.mark.parametrize("path", ["/products", "/companies"])
def test_hidden_company_is_not_listed(client, company, path):
    create_product(company)

    company.hidden_at = get_utc_now()
    company_changed.send(company)

    assert list_names(client, path) == []


def test_cursor_continues_search(client, company):
    for title in ("Denim 1", "Denim 2", "Denim 3"):
        create_product(company, title=title)

    cursor = client.get("/products", q="denim", limit=2).json["nextCursor"]

    assert list_names(client, "/products", q="denim", limit=2, cursor=cursor) == ["Denim 1"]


@pytest.mark.parametrize(
    "query", [{"cursor": "1"}, {"cursor": "5~all;~-1"}, {"cursor": "0~ş~-1"}, {"q": "a" * 121}, {"hsCode": "08x"}]
)
def test_invalid_parameter_is_named(client, query):
    assert client.get("/products", **query).json["fields"].keys() == query.keys()


@pytest.mark.parametrize("path", ["/products", "/companies"])
def test_listing_runs_three_statements(client, path):
    for _ in range(5):
        create_product(create_company())

    assert client.get(path).query_count == 3

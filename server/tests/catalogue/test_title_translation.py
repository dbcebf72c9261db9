import pytest

from ortak.catalogue.tasks import translate_product_titles
from ortak.catalogue.titles import RETRY_DELAY, SOURCE_TYPE
from ortak.gateways import get_gateways
from ortak.products.signals import product_changed
from ortak.translation.services import get_stored_translations
from tests.support.client import run_isolated
from tests.support.factories import create_product
from tests.support.lists import list_names

TITLE = "Pamuk ipliği"
PHRASE = {"tr": TITLE, "az": "Pambıq ipliyi", "ru": "Пряжа, хлопок", "en": "Cotton yarn"}


@pytest.fixture
def product(company, monkeypatch):
    monkeypatch.setitem(get_gateways().translator.phrase_by_text, TITLE, PHRASE)
    return create_product(company, title=TITLE, description="Ring, penye", source_lang="tr")


def change_product(product, **values):
    for name, value in values.items():
        setattr(product, name, value)
    product_changed.send(product)


@pytest.mark.parametrize("q", ["хлопок", "pamuk", "pambıq", "cotton"])
def test_product_is_found_in_each_language(client, product, q):
    run_isolated(translate_product_titles)

    assert list_names(client, "/products", q=q) == [TITLE]


def test_title_is_translated_once_per_language(clock, product, recorder):
    run_isolated(translate_product_titles)
    change_product(product, description="Open end")
    clock.shift(RETRY_DELAY)

    run_isolated(translate_product_titles)

    calls = sorted((entry["target"], entry["text"]) for entry in recorder.list_entries("translations"))
    assert calls == [("az", TITLE), ("en", TITLE), ("ru", TITLE)]


def test_product_is_found_in_own_language_while_translator_fails(client, product, recorder):
    recorder.set_failing("translator", True)

    run_isolated(translate_product_titles)

    assert [list_names(client, "/products", q=q) for q in ("pamuk", "cotton")] == [[TITLE], []]


def test_failed_translation_is_retried(clock, client, product, recorder):
    recorder.set_failing("translator", True)
    run_isolated(translate_product_titles)
    recorder.set_failing("translator", False)
    clock.shift(RETRY_DELAY)

    run_isolated(translate_product_titles)

    assert list_names(client, "/products", q="cotton") == [TITLE]


def test_new_title_drops_former_translations(client, product):
    run_isolated(translate_product_titles)

    change_product(product, title="Keten ipliği")

    assert list_names(client, "/products", q="cotton") == []


def test_new_title_is_translated(client, product):
    change_product(product, title="Keten ipliği")
    run_isolated(translate_product_titles)
    change_product(product, title=TITLE)

    run_isolated(translate_product_titles)

    assert list_names(client, "/products", q="cotton") == [TITLE]


def test_product_shown_again_keeps_translations(client, product):
    run_isolated(translate_product_titles)

    change_product(product, status="hidden")
    change_product(product, status="active")

    assert list_names(client, "/products", q="cotton") == [TITLE]


def test_removal_deletes_translations(product):
    run_isolated(translate_product_titles)

    change_product(product, status="removed")

    assert get_stored_translations(SOURCE_TYPE, [product.id], "ru") == {}

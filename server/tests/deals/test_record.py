import json
from io import BytesIO

import pytest
from pypdf import PdfReader

from ortak.clock import get_utc_now
from ortak.deals.formatter import LABELS_DIRECTORY
from ortak.reference import COUNTRIES, LANGUAGES, UNITS
from tests.support.factories import create_user
from tests.trade.factories import (
    award_offer,
    create_offer,
    create_request,
    create_revision,
    create_supplier,
)

pytestmark = pytest.mark.usefixtures("clock")

TURKISH_NOTE = "Fiyat listenizi yarın gönderebilir misiniz?"


@pytest.fixture
def make_offer(buyer, supplier):
    return lambda **terms: create_offer(create_request(buyer), supplier, **terms)


@pytest.fixture
def read_pages(sign_in):
    def download_pages(reader, offer):
        content = sign_in(reader).get(f"/offers/{offer.id}/record").data
        return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(content)).pages]

    return download_pages


@pytest.fixture
def read_text(read_pages):
    return lambda reader, offer: " ".join(read_pages(reader, offer))


def test_record_names_both_companies_and_the_request(buyer, supplier, make_offer, read_text):
    text = read_text(supplier, make_offer())

    assert [part for part in ("Alatau Trade", "Bursa Tekstil", "Denim fabric, 12 oz") if part not in text] == []


def test_record_holds_each_of_40_revisions_with_its_author(buyer, supplier, make_offer, read_text):
    offer = make_offer(note="Note 1.")
    authors = {n: supplier if n % 2 else buyer for n in range(1, 41)}
    for n in range(2, 41):
        create_revision(offer, authors[n], note=f"Note {n}.")

    text = read_text(buyer, offer)

    assert [n for n, author in authors.items() if f"{n} · {author.name}" not in text or f"Note {n}." not in text] == []


def test_every_page_is_numbered(buyer, make_offer, read_pages):
    pages = read_pages(buyer, make_offer(note="Line\n" * 100))

    assert len(pages) > 1
    assert all(f"{number} / {len(pages)}" in page for number, page in enumerate(pages, start=1))


def test_times_are_in_the_zone_of_the_reader(buyer, make_offer, read_text):
    assert "1 Mar 2027, 14:00" in read_text(buyer, make_offer())


@pytest.mark.parametrize(
    ("unit_price", "quantity", "expected"),
    [
        ("0.1", "3", "Total 0.30 USD"),
        ("3.0525", "12000.125", "Total 36,630.3815625 USD"),
        ("999999999999.9999", "999999999999.999", "Total 999,999,999,999,998,900,000,000.0000001 USD"),
    ],
)
def test_agreed_terms_show_the_exact_total(buyer, make_offer, read_text, unit_price, quantity, expected):
    offer = make_offer(unitPrice=unit_price, quantity=quantity)
    award_offer(offer, buyer)

    agreed_terms = read_text(buyer, offer).partition("Agreed terms (revision 1)")[2]

    assert expected.replace(" ", "") in agreed_terms.replace(" ", "")


def test_decision_names_its_author(buyer, make_offer, read_text):
    offer = make_offer()
    award_offer(offer, buyer)

    assert "Offer accepted · Aigerim Saparova" in read_text(buyer, offer)


def test_undecided_offer_has_no_agreed_terms(buyer, make_offer, read_text):
    assert "Agreed terms" not in read_text(buyer, make_offer())


@pytest.mark.parametrize("note", ["Əə İı Ққ ₺ ₼ ₸ ₽", "<b>bold</b> **bold** {nb} (x) \\"])
def test_note_stays_text(buyer, make_offer, read_text, note):
    assert note in read_text(buyer, make_offer(note=note))


def test_emoji_is_spelled_out(buyer, make_offer, read_text):
    assert "Hazır :package:" in read_text(buyer, make_offer(note="Hazır 📦"))


def test_labels_are_in_the_language_of_the_reader(buyer, make_offer, read_text):
    offer = make_offer()
    buyer.language = "ru"

    assert "Протокол переговоров" in read_text(buyer, offer)


def test_stored_translation_follows_its_original_and_is_marked(buyer, make_offer, read_text, sign_in):
    offer = make_offer(note=TURKISH_NOTE)
    sign_in(buyer).get("/translations", sourceType="revision", sourceId=offer.revisions[0].id, language="en")

    assert f"{TURKISH_NOTE} Machine translation Can you send your price list tomorrow?" in read_text(buyer, offer)


def test_deleted_author_is_not_named(buyer, supplier, make_offer, read_text):
    offer = make_offer()
    supplier.name, supplier.deletion_requested_at = None, get_utc_now()

    assert "1 · Deleted member" in read_text(buyer, offer)


def test_team_member_can_download_the_record(buyer, make_offer, sign_in):
    offer = make_offer()

    assert (
        sign_in(create_user(offer.request.company, "member")).get(f"/offers/{offer.id}/record").mimetype
        == "application/pdf"
    )


def test_third_company_cannot_download_the_record(make_offer, sign_in):
    other_supplier = create_supplier()

    assert sign_in(other_supplier).get(f"/offers/{make_offer().id}/record").status_code == 404


@pytest.mark.parametrize("language", LANGUAGES)
def test_each_language_has_every_label(language):
    labels, english_labels = (json.loads((LABELS_DIRECTORY / f"{name}.json").read_bytes()) for name in (language, "en"))

    assert set(labels) == {
        *english_labels,
        *(f"unit.{unit}" for unit in UNITS),
        *(f"country.{code}" for code in COUNTRIES),
    }

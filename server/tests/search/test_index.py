from random import Random

import pytest
from sqlalchemy import func, literal, select, text

from ortak.database import db
from ortak.search import scanning
from ortak.search.index import SearchIndex
from ortak.search.models import SearchDocument, SearchPosting
from ortak.search.terms import MAX_SECONDARY_WORD_COUNT, Document, build_criteria
from tests.search.support import is_found, list_ids, list_pages

INDEX = SearchIndex("test")


@pytest.fixture
def short_scan(monkeypatch):
    monkeypatch.setattr(scanning, "SCAN_LIMIT", 5)


def store_texts(*titles):
    INDEX.update({record_id: Document([title]) for record_id, title in enumerate(titles, start=1)})


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def count_index_reads():
    return sum(int(count) for _, count in db.session.execute(text("SHOW SESSION STATUS LIKE 'Handler_read%'")))


def test_empty_query_lists_newest_first():
    store_texts("un", "bal", "yağ")

    assert list_pages(INDEX, limit=2) == [[3, 2], [1]]


def test_whole_word_precedes_longer_words():
    store_texts("Un", "Uniforma")

    assert list_ids(INDEX, "un") == [1, 2]


def test_primary_text_precedes_secondary_text_and_sector():
    INDEX.update(
        {
            1: Document(["Mobilya kumaşı"]),
            2: Document(["Kadife"], ["Mobilya için"]),
            3: Document(["Koltuk"], filters={"sector": "furniture"}),
        }
    )

    assert list_ids(INDEX, "mobilya") == [1, 2, 3]


def test_record_with_several_matching_words_is_listed_once():
    store_texts("Pamuk, pamuklu, pambıq", "Pamukkale")

    assert list_pages(INDEX, "pam", limit=1) == [[1], [2]]


@pytest.mark.parametrize("q", ["Баку", "Baku neft"])
def test_city_is_found_once_by_its_other_names_as_whole_words(q):
    store_texts("Bakı neft", "Bakır neft", "Baku neft", "Bakı Baku neft")

    assert sorted(list_ids(INDEX, q, limit=1)) == [1, 3, 4]


def test_update_replaces_former_words():
    store_texts("Denim kumaş")
    store_texts("Keten kumaş")

    assert [list_ids(INDEX, q) for q in ("denim", "keten", "kumas")] == [[], [1], [1]]


def test_removal_leaves_no_rows():
    store_texts("Denim kumaş")

    INDEX.update({1: None})

    assert (count_rows(SearchDocument), count_rows(SearchPosting)) == (0, 0)


def test_indexes_do_not_share_records():
    store_texts("Denim")

    assert list_ids(SearchIndex("other"), "denim") == []


def test_only_first_words_of_secondary_text_are_indexed():
    INDEX.update({1: Document(["Denim"], [" ".join(f"w{number}x" for number in range(100))])})

    assert list_ids(INDEX, f"w{MAX_SECONDARY_WORD_COUNT - 1}x") == [1]
    assert list_ids(INDEX, f"w{MAX_SECONDARY_WORD_COUNT}x") == []


@pytest.mark.usefixtures("short_scan")
def test_match_beyond_scan_limit_follows_empty_pages():
    store_texts("pamuk iplik", *["pamuk", "iplik"] * 12)

    assert list_pages(INDEX, "pamuk iplik") == [[], [], [1]]


@pytest.mark.usefixtures("short_scan")
def test_scan_does_not_read_past_its_limit():
    INDEX.update({n: Document([], filters={"country": "TR", "verified": n % 2 == 0}) for n in range(1, 1000)})
    criteria = build_criteria("", {"country": "TR", "verified": True}, None)
    previous_read_count = count_index_reads()

    scanning.scan_index(INDEX.name, criteria, cursor=None, limit=20)

    assert count_index_reads() - previous_read_count < 100


@pytest.mark.usefixtures("short_scan")
def test_rare_word_is_scanned_before_frequent_word():
    store_texts("pamuklu ip", *["pamuklu"] * 20)

    assert list_pages(INDEX, "pamuklu ip") == [[1]]


@pytest.mark.usefixtures("short_scan")
def test_rare_filter_is_scanned_before_frequent_word():
    INDEX.update({n: Document(["pamuk"], filters={"country": "TM" if n == 1 else "TR"}) for n in range(1, 20)})

    assert list_pages(INDEX, "pamuk", country="TM") == [[1]]


@pytest.mark.usefixtures("short_scan")
@pytest.mark.parametrize("limit", [1, 3, 20])
@pytest.mark.parametrize("q", ["p", "pam", "xal qal", "pamuk ip", "ip kal h"])
def test_pages_hold_each_match_exactly_once(q, limit):
    random = Random(7)
    words = ["pamuk", "pambıq", "iplik", "ipək", "xalça", "halı", "qalın", "kalem"]
    texts = [" ".join(random.sample(words, 4)) for _ in range(60)]
    store_texts(*texts)

    expected_ids = [record_id for record_id, title in enumerate(texts, start=1) if is_found(q, title)]
    assert expected_ids
    assert sorted(list_ids(INDEX, q, limit=limit)) == expected_ids


@pytest.mark.parametrize(("q", "expected"), [("йыл элиф", [1]), ("elif demir", [])])
def test_restricted_statement_keeps_only_the_rows_that_match(q, expected):
    store_texts("Elif Yılmaz", "Elif Demir")

    statement, parameters = INDEX.restrict_to_matches(select(literal(1)), literal(1), q)

    assert db.session.scalars(statement, parameters).all() == expected

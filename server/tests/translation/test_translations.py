from functools import partial
from threading import Event

import pytest

from ortak.database import commit, db
from ortak.errors import NotFoundError
from ortak.gateways import get_gateways
from ortak.translation.services import delete_translations, get_stored_translations
from ortak.translation.sources import Source, loader_by_source_type
from tests.support.client import run_concurrently
from tests.support.factories import create_user

TURKISH_TEXT = "Fiyat listenizi yarın gönderebilir misiniz?"
RUSSIAN_TEXT = "Можете завтра прислать ваш прайс-лист?"


@pytest.fixture
def sources(monkeypatch):
    """The readable records of the type `post`, by id."""
    records = {1: Source("tr", {"text": TURKISH_TEXT})}

    def load_source(_reader, source_id):
        if source_id not in records:
            raise NotFoundError("Post", source_id)
        return records[source_id]

    monkeypatch.setitem(loader_by_source_type, "post", load_source)
    return records


@pytest.fixture
def read_translation(sign_in, sources):
    return partial(sign_in(create_user()).get, "/translations", sourceType="post", sourceId="1", language="ru")


@pytest.fixture
def replace_translator(monkeypatch):
    return partial(monkeypatch.setattr, get_gateways().translator, "translate")


def test_text_is_translated_into_the_requested_language(read_translation):
    assert read_translation().json == {"language": "ru", "texts": {"text": RUSSIAN_TEXT}, "hasChangedNumbers": False}


def test_second_read_does_not_call_the_translator(read_translation, recorder):
    read_translation()
    read_translation()

    assert len(recorder.list_entries("translations")) == 1


def test_simultaneous_reads_call_the_translator_once(read_translation, recorder):
    responses = run_concurrently(*[read_translation] * 5)

    assert [response.json["texts"] for response in responses] == [{"text": RUSSIAN_TEXT}] * 5
    assert len(recorder.list_entries("translations")) == 1


def test_text_in_the_requested_language_does_not_call_the_translator(read_translation, recorder):
    assert read_translation(language="tr").json["texts"] == {"text": TURKISH_TEXT}
    assert recorder.list_entries("translations") == []


def test_failure_is_reported_as_unavailable(read_translation, recorder):
    recorder.set_failing("translator", True)

    assert read_translation().json["code"] == "translation_unavailable"


def test_failure_is_not_stored(read_translation, recorder):
    recorder.set_failing("translator", True)
    read_translation()
    recorder.set_failing("translator", False)

    assert read_translation().json["texts"] == {"text": RUSSIAN_TEXT}


def test_stored_translation_is_refused_without_access_to_the_source(read_translation, sources):
    read_translation()
    sources.clear()

    assert read_translation().status_code == 404


def test_deleted_translation_is_translated_again(read_translation, recorder):
    read_translation()
    delete_translations("post", [1])
    commit()

    read_translation()

    assert len(recorder.list_entries("translations")) == 2


def test_translation_of_a_text_edited_meanwhile_is_not_stored(read_translation, replace_translator, sources):
    def translate_during_edit(*_arguments):
        sources[1] = Source("tr", {"text": "Yeni metin"})
        return RUSSIAN_TEXT

    replace_translator(translate_during_edit)

    read_translation()

    assert get_stored_translations("post", [1], "ru") == {}


def test_no_database_connection_is_held_while_the_translator_works(read_translation, replace_translator):
    connection_counts = []

    def count_connections(*_arguments):
        connection_counts.append(db.engine.pool.checkedout())
        return RUSSIAN_TEXT

    replace_translator(count_connections)

    read_translation()

    assert connection_counts == [0]


def test_slow_translator_delays_no_other_request(read_translation, replace_translator, sign_in):
    translator_called, other_request_finished = Event(), Event()
    other_client = sign_in(create_user())

    def translate_after_other_request(*_arguments):
        translator_called.set()
        return RUSSIAN_TEXT if other_request_finished.wait(timeout=10) else "timeout"

    def send_other_request():
        translator_called.wait(timeout=10)
        other_client.get("/users/me")
        other_request_finished.set()

    replace_translator(translate_after_other_request)

    response, _ = run_concurrently(read_translation, send_other_request)

    assert response.json["texts"] == {"text": RUSSIAN_TEXT}


@pytest.mark.parametrize(
    ("original", "translated", "expected"),
    [
        ("18500 metre", "1850 метров", True),
        ("18500 metre", "метров", True),
        ("18.500 metre, 4,75 USD", "4.75 USD за 18 500 метров", False),
    ],
)
def test_changed_numbers_are_flagged(read_translation, replace_translator, sources, original, translated, expected):
    sources[1] = Source("tr", {"text": original})
    replace_translator(lambda *_arguments: translated)

    assert read_translation().json["hasChangedNumbers"] is expected


def test_translator_calls_are_limited_to_120_a_minute(read_translation, recorder):
    recorder.set_failing("translator", True)
    for _ in range(120):
        read_translation()

    assert read_translation().json["code"] == "rate_limited"

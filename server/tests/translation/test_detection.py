import pytest

from ortak.translation.detection import detect_language


@pytest.mark.parametrize(
    ("text", "author_language", "expected"),
    [
        ("Цена FOB Mersin 500 USD", "tr", "ru"),
        ("Qiymət nə qədərdir?", "ru", "az"),
        ("500 ton un lazım", "tr", "tr"),
        ("Fiyat listenizi yarın gönderebilir misiniz?", "en", "tr"),
        ("Fiyat listenizi yarın gönderebilir misiniz?", "az", "tr"),
        ("Please send your price list by Friday", "tr", "en"),
        ("Çox sağ olun", "ru", "az"),
        ("СРОЧНО НУЖНА МУКА", "tr", "ru"),
    ],
)
def test_text_decides_the_language(text, author_language, expected):
    assert detect_language(text, author_language) == expected


@pytest.mark.parametrize(
    ("text", "author_language"),
    [
        ("OK", "tr"),
        ("12.500", "tr"),
        ("👍", "ru"),
        ("Salam", "az"),
        ("Sabah gonderin zehmet olmasa", "az"),
        ("Denim fabric, 12 oz, indigo", "en"),
    ],
)
def test_ambiguous_text_takes_the_language_of_its_author(text, author_language):
    assert detect_language(text, author_language) == author_language


@pytest.mark.parametrize(
    "text",
    [
        "Can you ship this order to İstanbul?",
        "Please ask Нурлан about the price",
        "We will meet Rəşad tomorrow morning",
    ],
)
def test_name_does_not_decide_the_language(text):
    assert detect_language(text, "tr") == "en"

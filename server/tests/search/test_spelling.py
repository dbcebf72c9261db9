import unicodedata
from itertools import permutations

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from ortak.reference import COUNTRIES, SECTORS
from ortak.search.labels import CITY_NAMES, COUNTRY_NAMES, SECTOR_NAMES
from ortak.search.spelling import MAX_AMBIGUITY_COUNT, list_spellings
from tests.search.support import is_found

EQUIVALENT_SPELLINGS = [
    # Türkiye and Northern Cyprus
    ("Elif Yılmaz", "Элиф Йылмаз"),
    ("Ayşe Çelik", "Айше Челик"),
    ("Ayşe Çelik", "AYSE CELIK"),
    ("Ayşe Çelik", "Ayshe Chelik"),
    ("Cem Erdoğan", "Джем Эрдоган"),
    ("Gülşen Öztürk", "Гюльшен Озтюрк"),
    ("Gökçe", "Гёкче"),
    ("Yusuf Kaya", "Юсуф Кая"),
    ("Hüseyin İşçi", "Хюсейин Ишчи"),
    ("Gazimağusa", "Газимагуса"),
    # Azerbaijan
    ("Rəşad Məmmədov", "Рашад Мамедов"),
    ("Rəşad Məmmədov", "Rashad Mammadov"),
    ("Leyla Əliyeva", "Лейла Алиева"),
    ("Leyla Əliyeva", "Leila Alieva"),
    ("Cavid Quliyev", "Джавид Гулиев"),
    ("Cavid Quliyev", "Javid Guliyev"),
    ("Heydər Həsənov", "Гейдар Гасанов"),
    ("Xəzər", "Khazar"),
    ("Gəncə", "Гянджа"),
    ("Gəncə", "Ganja"),
    ("Naxçıvan", "Нахчыван"),
    # Kazakhstan
    ("Айгерім Сәрсенбаева", "Aigerim Sarsenbayeva"),
    ("Айгерім Сәрсенбаева", "Айгерим Сарсенбаева"),
    ("Ерлан Жұмабаев", "Yerlan Zhumabayev"),
    ("Ерлан Жұмабаев", "Erlan Jūmabaev"),
    ("Қайрат Өтеғұлов", "Qairat Öteğūlov"),
    ("Қайрат Өтеғұлов", "Кайрат Отегулов"),
    ("Шымкент", "Şymkent"),
    ("Жаңаөзен", "Zhanaozen"),
    ("Ыдырыс", "Ydyrys"),
    # Uzbekistan
    ("Oʻktam Gʻaniyev", "Ўктам Ғаниев"),
    ("Oʻktam Gʻaniyev", "Уктам Ганиев"),
    ("O‘ktam G`aniyev", "O'ktam Ganiev"),
    ("Shahnoza Qodirova", "Шаҳноза Қодирова"),
    ("Jasur Xoʻjayev", "Жасур Хўжаев"),
    ("Jasur Xoʻjayev", "Djasur Khodjaev"),
    ("Maʼruf Yoqubov", "Маъруф Ёқубов"),
    # Kyrgyzstan
    ("Чыңгыз Өмүрбеков", "Chyngyz Omurbekov"),
    ("Чыңгыз Өмүрбеков", "Çıngız Ömürbekov"),
    ("Жылдыз", "Jyldyz"),
    ("Ала-Тоо", "Ala Too"),
    # Turkmenistan
    ("Merdan Öwezow", "Мердан Овезов"),
    ("Maýa Çaryýewa", "Мая Чарыева"),
    ("Jeren Mämmedowa", "Джерен Мамедова"),
    ("Daşoguz", "Дашогуз"),
    # Russian names and loan words
    ("Сергей Щербаков", "Sergey Shcherbakov"),
    ("Дмитрий Цой", "Dmitry Tsoi"),
    ("Наталья", "Natalia"),
    ("Пётр", "Петр"),
    ("Максим", "Maxim"),
    ("Цемент", "sement"),
]
ALPHABETS = "abcçdeəfgğhxıijkqlmnoöprsştuüvwyzäňýžūñİIʻабвгғдеёжзийкқлмнңоөпрстуұүўфхҳһцчшщъыіьэюяә"


@pytest.mark.parametrize(("first", "second"), EQUIVALENT_SPELLINGS)
def test_spellings_of_one_name_find_each_other(first, second):
    assert is_found(first, second)
    assert is_found(second, first)


@pytest.mark.parametrize(
    ("query", "text"),
    [("Ali", "Elif"), ("deri", "darı"), ("yil", "İlker"), ("lik", "iplik"), ("wood", "вода"), ("100", "10")],
)
def test_different_words_do_not_match(query, text):
    assert not is_found(query, text)


def test_decomposed_letters_match_composed_ones():
    assert is_found(unicodedata.normalize("NFD", "Айгүл Çağlar"), "Айгүл Çağlar")


def test_word_with_many_ambiguous_letters_has_bounded_spellings():
    assert len(list_spellings("qəxə" * 30)) <= 2**MAX_AMBIGUITY_COUNT


@seed(2027)
@settings(max_examples=1000, deadline=None, database=None)
@given(st.text(ALPHABETS, min_size=1, max_size=14).filter(lambda word: word[0] not in "ʻъь"))
def test_word_is_found_at_every_keystroke(word):
    assert [word[:length] for length in range(1, len(word) + 1) if not is_found(word[:length], word)] == []


def test_every_sector_and_country_has_names():
    assert (tuple(SECTOR_NAMES), tuple(COUNTRY_NAMES)) == (SECTORS, COUNTRIES)


@pytest.mark.parametrize("names", CITY_NAMES)
def test_names_of_one_city_find_each_other(names):
    assert [pair for pair in permutations(names.split(", "), 2) if not is_found(*pair)] == []

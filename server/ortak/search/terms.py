"""The terms under which a record is stored, and the term prefixes that a query looks for.

A term is `<namespace>:<value>`. Results come in term order, so a match in the primary text (`1:`) precedes one in
the secondary text (`2:`), which precedes one in a filter (`country:`), and a whole word precedes its extensions.
"""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache

from ortak.search.labels import CITY_NAMES, COUNTRY_NAMES, SECTOR_NAMES
from ortak.search.spelling import list_spellings, remove_inflection, split_words

PRIMARY_NAMESPACE = "1"
SECONDARY_NAMESPACE = "2"
# Every record has this term, so that listing is a search too.
UNIVERSAL_TERM = "all;"
MAX_SECONDARY_WORD_COUNT = 50
MIN_LABEL_PREFIX_LENGTH = 4
# A chapter or a heading, or a longer code in groups: 08, 0802, 0802.22, 0802 22.
HS_CODE_PATTERN = re.compile(r"(?<!\S)(?:[0-9]{4}(?:[. ]?[0-9])*\.?|[0-9]{2,3})(?!\S)")

FilterValue = str | int | bool | None
DocumentFilters = Mapping[str, FilterValue | Iterable[str]]
# A record meets a criterion if one of its terms starts with one of these prefixes. A prefix that ends in a space
# matches only the whole term.
Criterion = tuple[str, ...]


@dataclass(frozen=True)
class Document:
    """What a record is found by. Filter names and values are short ASCII codes; None and False are left out."""

    primary_texts: Sequence[str | None]
    secondary_texts: Sequence[str | None] = ()
    filters: DocumentFilters = field(default_factory=dict)
    hs_code: str | None = None


def build_terms(document: Document) -> set[str]:
    primary_spellings = _collect_spellings(_split_texts(document.primary_texts))
    secondary_spellings = _collect_spellings(_split_texts(document.secondary_texts)[:MAX_SECONDARY_WORD_COUNT])
    terms = {UNIVERSAL_TERM}
    terms.update(f"{PRIMARY_NAMESPACE}:{spelling}" for spelling in primary_spellings)
    terms.update(f"{SECONDARY_NAMESPACE}:{spelling}" for spelling in secondary_spellings - primary_spellings)
    for name, values in document.filters.items():
        value_list = [values] if isinstance(values, FilterValue) else values
        terms.update(build_filter_term(name, value) for value in value_list if value)
    if document.hs_code:
        terms.add(_build_hs_code_term(document.hs_code))
    return terms


def build_criteria(
    text: str, filters: Mapping[str, FilterValue], hs_code: str | None, *, matches_inflections: bool = False
) -> list[Criterion]:
    """Return one criterion per filter that has a value and per word of `text`, longest word first."""
    hs_code_by_word = {
        word: re.sub("[. ]", "", typed_code)
        for typed_code in HS_CODE_PATTERN.findall(text)
        for word in split_words(typed_code)
    }
    words = sorted(split_words(text), key=len, reverse=True)
    criteria = [_build_word_criterion(word, hs_code_by_word.get(word), matches_inflections) for word in words]
    criteria += [(build_filter_term(name, value),) for name, value in filters.items() if value]
    if hs_code:
        criteria.append((_build_hs_code_term(hs_code),))
    return criteria or [(UNIVERSAL_TERM,)]


def build_filter_term(name: str, value: FilterValue) -> str:
    """The semicolon keeps one value from being a prefix of another."""
    return f"{name}:{value};"


def _build_hs_code_term(hs_code: str) -> str:
    return f"hs:{hs_code}"


def _split_texts(texts: Sequence[str | None]) -> list[str]:
    return list(dict.fromkeys(word for text in texts if text for word in split_words(text)))


def _collect_spellings(words: Iterable[str]) -> set[str]:
    return {spelling for word in words for spelling in list_spellings(word)}


def _build_word_criterion(word: str, hs_code: str | None, matches_inflections: bool) -> Criterion:
    prefixes = {_build_hs_code_term(hs_code)} if hs_code else set()
    spellings = _collect_spellings([word, remove_inflection(word)] if matches_inflections else [word])
    # Another name of a city must be a whole word, or Baku would find bakır through Bakı.
    spellings.update(f"{name} " for name in _list_city_spellings(word) - spellings)
    for spelling in spellings:
        prefixes.update((f"{PRIMARY_NAMESPACE}:{spelling}", f"{SECONDARY_NAMESPACE}:{spelling}"))
    for spelling in list_spellings(word):
        prefixes.update(_get_filter_terms_by_label_prefix().get(spelling, ()))
    return tuple(sorted(prefixes))


def _list_city_spellings(word: str) -> set[str]:
    """Return the spellings of all names of the city that `word` names, if it names one."""
    return {name for spelling in list_spellings(word) for name in _get_city_spellings_by_spelling().get(spelling, ())}


@cache
def _get_city_spellings_by_spelling() -> dict[str, set[str]]:
    spelling_sets = (_collect_spellings(split_words(names)) for names in CITY_NAMES)
    return {spelling: spellings for spellings in spelling_sets for spelling in spellings}


@cache
def _get_filter_terms_by_label_prefix() -> dict[str, set[str]]:
    """Map each word of a sector's or country's name, and its longer prefixes, to the filter terms that it names."""
    terms_by_prefix: dict[str, set[str]] = {}
    for filter_name, names_by_code in (("sector", SECTOR_NAMES), ("country", COUNTRY_NAMES)):
        for code, names in names_by_code.items():
            for spelling in _collect_spellings(split_words(names)):
                for length in range(min(MIN_LABEL_PREFIX_LENGTH, len(spelling)), len(spelling) + 1):
                    terms_by_prefix.setdefault(spelling[:length], set()).add(build_filter_term(filter_name, code))
    return terms_by_prefix

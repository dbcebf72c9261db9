"""The language of a member's text. Script and letters decide first, and the author's language is the fallback."""

import re
from functools import cache

from lingua import Language, LanguageDetector, LanguageDetectorBuilder

SAMPLE_LENGTH = 400
WORD_PATTERN = re.compile(r"[^\W\d_]{2,}")
SENTENCE_END_PATTERN = re.compile(r"[.!?]\s|\n")
CYRILLIC_PATTERN = re.compile("[\u0400-\u04ff]")
TURKIC_LETTER_PATTERN = re.compile("[çğıöşü]")
AZERBAIJANI_LETTER_PATTERN = re.compile("[əqx]")
MIN_ENGLISH_CONFIDENCE = 0.9
MAX_ENGLISH_CONFIDENCE_FOR_TURKIC = 0.01
# Below this length the absence of a letter, or the detector's choice of a Turkic language, proves nothing.
MIN_RELIABLE_WORD_COUNT = 5


def detect_language(text: str, author_language: str) -> str:
    words = _list_common_words(text[:SAMPLE_LENGTH])
    if not words:
        return author_language
    if 3 * sum(bool(CYRILLIC_PATTERN.search(word)) for word in words) >= len(words):
        return "ru"

    sample = " ".join(words).replace("İ", "i").lower()
    is_long = len(words) >= MIN_RELIABLE_WORD_COUNT
    if "ə" in sample:
        return "az"
    if TURKIC_LETTER_PATTERN.search(sample):
        # An author who types ş or ı would also have typed ə, q or x somewhere in a long Azerbaijani text.
        if is_long and not AZERBAIJANI_LETTER_PATTERN.search(sample):
            return "tr"
        return _choose_turkic_language(sample, author_language)

    english_confidence = load_detector().compute_language_confidence(sample, Language.ENGLISH)
    if english_confidence >= MIN_ENGLISH_CONFIDENCE:
        return "en"
    if is_long and english_confidence <= MAX_ENGLISH_CONFIDENCE_FOR_TURKIC:
        return _choose_turkic_language(sample, author_language)
    return author_language


def _list_common_words(text: str) -> list[str]:
    """Return the words without names and abbreviations, such as Mersin or FOB, unless nothing else is left."""
    common_words = []
    for sentence in SENTENCE_END_PATTERN.split(text):
        for index, word in enumerate(WORD_PATTERN.findall(sentence)):
            if word.islower() or (index == 0 and word.istitle()):
                common_words.append(word)
    return common_words or WORD_PATTERN.findall(text)


def _choose_turkic_language(sample: str, author_language: str) -> str:
    if author_language in ("tr", "az"):
        return author_language
    return "az" if AZERBAIJANI_LETTER_PATTERN.search(sample) else "tr"


@cache
def load_detector() -> LanguageDetector:
    # The high-accuracy models would add about 130 MB to each worker.
    builder = LanguageDetectorBuilder.from_languages(Language.TURKISH, Language.AZERBAIJANI, Language.ENGLISH)
    return builder.with_low_accuracy_mode().with_preloaded_language_models().build()

"""Reduces words to ASCII spellings that are the same in the Latin and Cyrillic alphabets of the seven countries."""

import re
import unicodedata
from functools import lru_cache
from itertools import product

from anyascii import anyascii

MAX_SPELLING_LENGTH = 24
MAX_AMBIGUITY_COUNT = 4

# Uzbek writes oʻ and gʻ with any of these.
APOSTROPHE_PATTERN = re.compile("[`´ʹʻʼ‘’]")
WORD_PATTERN = re.compile(r"[^\W_]+(?:'[^\W_]+)*'?")
DOUBLE_LETTER_PATTERN = re.compile(r"([b-df-np-tv-z])\1+")

VOWELS = "aeiouyәəäıöüýаеёиоуыэюяөұүіў"
CYRILLIC_CONSONANTS = "бвгджзклмнпрстфхцчшщғқңҳһҗҹҝ"

# Where several rules match, the first applies. A rule with two readings is an ambiguity, and a word has one
# spelling per combination. Letters without a rule go through anyascii, which drops diacritics.
# The first reading of a digraph starts with the first reading of its first letter, so that a word that is typed
# as far as that letter is still a prefix of one spelling.
RULES: tuple[tuple[str, tuple[str, ...]], ...] = (
    ("[əәä]", ("e", "a")),  # Gəncə: Gence, Ganja
    ("o'|ў", ("o", "u")),  # Oʻktam: Oktam, Уктам
    ("q", ("k", "g")),  # Qodirov: Кодиров; Quliyev: Гулиев
    ("x", ("h", "ks")),  # Xəzər: Хазар; textil: текстиль
    ("kh", ("kh", "h")),
    ("zh", ("zh", "c")),
    ("dzh", ("dzh", "c")),
    ("dj|дж", ("dc", "c")),
    ("ц", ("ts", "s")),
    ("^г(?=ас[ае]н|усейн|ейдар|аджи|амид|абиб|ашим|умбат)", ("g", "h")),  # Гасанов: Həsənov
    # A final k softens before a suffix: iplik, ipliği, ipliyi.
    (f"(?<=..[{VOWELS}])ğ(?=[ıiuü])", ("g", "k")),
    ("(?<=..[iəü])y(?=[iü])", ("i", "k")),
    ("shch|sh|[шщ]", ("s",)),
    ("ch|[jžчжҗҹ]", ("c",)),  # Turkish c is дж, and ç is typed as c
    ("gh|[ғҝ]", ("g",)),
    ("[хҳһ]", ("h",)),
    ("қ", ("k",)),
    ("[ңŋ]", ("n",)),
    ("w", ("v",)),
    ("ө", ("o",)),
    ("[ұү]", ("u",)),
    ("['ъь]", ("",)),
    # Cyrillic vowels that carry a y, which a consonant before them absorbs: Гюль is Gül.
    (f"(?<=[{CYRILLIC_CONSONANTS}])я", ("a", "ia")),
    (f"(?<=[{CYRILLIC_CONSONANTS}])ю", ("u", "iu")),
    (f"(?<=[{CYRILLIC_CONSONANTS}])ё", ("e", "o")),
    ("^я", ("ya",)),
    ("^ю", ("yu",)),
    ("^ё", ("yo", "e")),
    ("^е", ("e", "ye")),  # Ерлан: Erlan, Yerlan
    ("я", ("ia",)),
    ("ю", ("iu",)),
    ("ё", ("io", "e")),
    (f"(?<=[{VOWELS}ъь])(?:[yý]e|е)", ("ie", "e")),  # Nazarbayev, Nazarbaev, Назарбаев
    # The letter y is a consonant at the start of a word, and elsewhere not told apart from i.
    (f"^y(?=[^{VOWELS}])", ("y", "i")),
    ("^[yýйј]", ("y",)),
    ("[yýйјы]", ("i",)),
    (".", ()),
)
RULE_PATTERN = re.compile("|".join(f"({pattern})" for pattern, _ in RULES))

MIN_STEM_LENGTH = 4
# Russian noun and adjective endings, the vowel that drops out of хлопок, and Turkic and English plurals.
INFLECTION_PATTERN = re.compile(r"(?:[аяоеыи]е|[ая]я|[ыио]й|[аеиоыя]|l[aeə]r|(?<!s)s)$|[ое](?=к$)")


def split_words(text: str) -> list[str]:
    """Return the distinct lower-case words of `text`. Text without letters or digits is split at white space."""
    text = unicodedata.normalize("NFKC", APOSTROPHE_PATTERN.sub("'", text)).casefold()
    # Case folding leaves the dot of İ as a combining mark, which would end a word, as would a stress accent.
    text = "".join(
        character for character in unicodedata.normalize("NFC", text) if not unicodedata.combining(character)
    )
    return list(dict.fromkeys(WORD_PATTERN.findall(text) or text.split()))


def remove_inflection(word: str) -> str:
    """Return the stem that the other forms of `word` start with, or `word` if that stem would be short."""
    stem = INFLECTION_PATTERN.sub("", word)
    return stem if len(stem) >= MIN_STEM_LENGTH else word


@lru_cache(maxsize=20_000)
def list_spellings(word: str) -> tuple[str, ...]:
    """Return the spellings of a word from `split_words`: at least one, each of ASCII letters and digits."""
    if not WORD_PATTERN.fullmatch(word):
        return (_encode_symbols(word),)
    combinations = product(*_list_readings(word[: 2 * MAX_SPELLING_LENGTH]))
    spellings = {DOUBLE_LETTER_PATTERN.sub(r"\1", "".join(parts))[:MAX_SPELLING_LENGTH] for parts in combinations}
    return tuple(sorted(spellings - {""})) or (_encode_symbols(word),)


def _list_readings(word: str) -> list[tuple[str, ...]]:
    readings_by_position = []
    ambiguity_count = 0
    for match in RULE_PATTERN.finditer(word):
        _, readings = RULES[(match.lastindex or 0) - 1]
        readings = readings or (re.sub("[^a-z0-9]", "", anyascii(match.group()).lower()),)
        ambiguity_count += len(readings) > 1
        readings_by_position.append(readings if ambiguity_count <= MAX_AMBIGUITY_COUNT else readings[:1])
    return readings_by_position


def _encode_symbols(word: str) -> str:
    """Spell a word that has no transliteration in upper-case hex, which no other spelling can start with."""
    return f"X{word.encode(errors='replace').hex().upper()}"[:MAX_SPELLING_LENGTH]

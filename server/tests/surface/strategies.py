"""Hypothesis strategies that change a valid Example by its JSON Schema, mostly within it and at its bounds."""

from dataclasses import replace

from hypothesis import strategies as st

from tests.support.files import damage_file
from tests.surface.driver import PLACEHOLDER_PATTERN

TEXTS = ["", " ", "\n", "\x00", "📦", "İıŞəҚ", "ǅ\u0301", "مرحبا", "<b>", "{0}", "%s", "100%_\\", "'\"", "..", "a@b"]
NUMBERS = [0, -1, 1, 2, 2**31, 2**63 - 1, -(2**63), 1.5, 1e308]
DECIMALS = ["0", "0.0001", "0.001", "1", "999999999999", "999999999999.999", "1e3", "٣", "0." + "0" * 60 + "1"]
DATES = ["0001-01-01", "1970-01-01", "2027-02-28", "2027-03-01", "2027-06-01", "9999-12-31", "2027-02-30", "2027-W10"]
CURSORS = ["1", "-1", "1_1", "t1", "t1_1", "1_t1", "t-9999999999999999_1", "9" * 100, "0~a~-1", f"0~{'a' * 150}~-1"]
UNKNOWN_IDS = ["0", "9" * 18, "9" * 19, "f" * 32]
WRONG_TYPES = st.sampled_from([None, True, 7, 1.5, "", "x", [], [None], [[]], [{}], {}, {"a": 1}])
# Letters that grow when they are normalised, transliterated or encoded.
FILLERS = ["a", "я", "📦", "ﷺ", "щ ", "İ", "a\n"]
FILE_NAMES = ["photo.jpg", "a" * 300, "%00", "%ff.pdf", "..", "📦"]


def build_id_strategy(dataset, template):
    """Return ids of the same kind of record as `template`, or of any kind if it is no placeholder."""
    match = PLACEHOLDER_PATTERN.search(str(template))
    names = [name for name, kind in dataset.kinds.items() if match is None or kind == dataset.kinds[match[1]]]
    return st.sampled_from([*(f"{{{name}}}" for name in names), *UNKNOWN_IDS])


def build_string_strategy(schema, name):
    special_values = {"decimal": DECIMALS, "date": DATES}.get(schema.get("format"), CURSORS if name == "cursor" else [])
    if special_values:
        return st.sampled_from(special_values)
    max_length = schema.get("maxLength", 300)
    longest_texts = [(filler * max_length)[:max_length] for filler in FILLERS]
    return st.sampled_from([*TEXTS, *longest_texts, "a" * (max_length + 1)]) | st.text(max_size=20)


def build_value_strategy(dataset, schema, name, template=None):
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    if schema.get("format") == "binary":
        return st.tuples(damage_file(template[0]), st.sampled_from(FILE_NAMES))
    if "properties" in schema:
        properties = schema["properties"].items()
        return st.fixed_dictionaries({key: build_value_strategy(dataset, value, key) for key, value in properties})
    if "items" in schema:
        items = build_value_strategy(dataset, schema["items"], name, template)
        return st.lists(items, max_size=schema.get("maxItems", 3) + 1)
    if "pattern" in schema and name != "clientId":
        return build_id_strategy(dataset, template)
    if "boolean" in schema["type"]:
        return st.booleans()
    if "string" in schema["type"]:
        return build_string_strategy(schema, name)
    return st.sampled_from([*NUMBERS, *(schema[bound] for bound in ("minimum", "maximum") if bound in schema)])


@st.composite
def draw_variant(draw, dataset, example):
    """Return `example` with up to three fields replaced or dropped, and sometimes another record in its path."""
    properties = example.operation.input_schema.get("properties", {})
    values = dict(example.values)
    for name in draw(st.lists(st.sampled_from(sorted(properties)), min_size=1, max_size=3)) if properties else []:
        change = draw(st.sampled_from([*["by_schema"] * 8, "wrong_type", "drop"]))
        if change == "drop":
            values.pop(name, None)
        elif change == "wrong_type" and example.operation.location != "data":
            values[name] = draw(WRONG_TYPES)
        else:
            values[name] = draw(build_value_strategy(dataset, properties[name], name, example.values.get(name)))
    target = example.target
    if not properties or draw(st.sampled_from([False, False, False, True])):
        target = PLACEHOLDER_PATTERN.sub(lambda match: draw(build_id_strategy(dataset, match[0])), target)
    return replace(example, actual_target=target, values=values)

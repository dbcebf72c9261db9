"""The kinds of record that can be translated. Each domain registers its own in its receivers.py."""

from collections.abc import Callable
from dataclasses import dataclass

from ortak.users.current import Caller

SOURCE_TYPES = ("message", "product", "company", "request", "revision", "organisation", "post", "snapshot")


@dataclass(frozen=True)
class Source:
    """A record's `source_lang`, and its translatable texts by their camelCase field name."""

    language: str
    texts: dict[str, str]


SourceLoader = Callable[[Caller, int], Source]

loader_by_source_type: dict[str, SourceLoader] = {}


def register_source(source_type: str) -> Callable[[SourceLoader], SourceLoader]:
    """Register `loader(reader, source_id)`, which raises NotFoundError unless `reader` may read the record."""

    def register_loader(loader: SourceLoader) -> SourceLoader:
        loader_by_source_type[source_type] = loader
        return loader

    return register_loader

"""The parts of a negotiation record. The process that renders them imports no models."""

from dataclasses import dataclass, field

LabelledText = tuple[str, str]


@dataclass(frozen=True)
class Block:
    """A heading with a note at its right, a grid of short facts, and paragraphs."""

    heading: str
    aside: str = ""
    facts: list[LabelledText] = field(default_factory=list)
    paragraphs: list[LabelledText] = field(default_factory=list)
    is_highlighted: bool = False


@dataclass(frozen=True)
class Party:
    role: str
    name: str
    details: str


@dataclass(frozen=True)
class RecordContent:
    title: str
    subtitle: str
    footer: str
    language: str
    parties: list[Party]
    blocks_by_section: dict[str, list[Block]]

"""Kinds of notification. Each domain defines its own in its notifications.py."""

from dataclasses import dataclass
from typing import NamedTuple


class Template(NamedTuple):
    """`str.format` templates, filled with the notification's parameters."""

    title: str
    body: str


@dataclass(frozen=True)
class NotificationKind:
    name: str
    category: str
    templates: dict[str, Template]

    def render(self, language: str, parameters: dict[str, str]) -> Template:
        template = self.templates[language]
        return Template(template.title.format_map(parameters), template.body.format_map(parameters))


kind_by_name: dict[str, NotificationKind] = {}


def define_kind(
    name: str, category: str, *, tr: tuple[str, str], az: tuple[str, str], ru: tuple[str, str], en: tuple[str, str]
) -> NotificationKind:
    """Register a kind with its (title, body) in each language. Stored rows refer to `name` and its placeholders."""
    templates = {"tr": Template(*tr), "az": Template(*az), "ru": Template(*ru), "en": Template(*en)}
    kind_by_name[name] = NotificationKind(name, category, templates)
    return kind_by_name[name]

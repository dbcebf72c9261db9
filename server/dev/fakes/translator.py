"""A translator that knows the demo's texts, from the model-written translations in translations/*.json."""

import json
from pathlib import Path

from dev.fakes.recorder import Recorder

TRANSLATIONS_DIRECTORY = Path(__file__).with_name("translations")
STAND_IN_LABEL_BY_LANGUAGE = {
    "tr": "Deneme çevirisi",
    "az": "Sınaq tərcüməsi",
    "ru": "Тестовый перевод",
    "en": "Stand-in translation",
}


class FakeTranslator:
    def __init__(self, recorder: Recorder) -> None:
        self.recorder = recorder
        self.phrase_by_text = {
            text: phrase
            for path in sorted(TRANSLATIONS_DIRECTORY.glob("*.json"))
            for phrase in json.loads(path.read_text(encoding="utf-8"))
            for text in phrase.values()
        }

    def translate(self, text: str, source_language: str, target_language: str) -> str:
        self.recorder.check_not_failing("translator")
        self.recorder.add_entry("translations", {"text": text, "source": source_language, "target": target_language})
        phrase = self.phrase_by_text.get(text, {})
        return phrase.get(target_language, f"[{STAND_IN_LABEL_BY_LANGUAGE[target_language]}] {text}")

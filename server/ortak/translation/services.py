import logging
import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass

from limits import RateLimitItemPerMinute
from sqlalchemy import bindparam, delete, select

from ortak.database import commit, db, run_statement
from ortak.errors import UnavailableError
from ortak.fields import clean_text
from ortak.gateways import get_gateways
from ortak.gateways.http import GatewayError
from ortak.gateways.translator import TIMEOUT_SECONDS
from ortak.rate_limits import consume_rate_limit
from ortak.redis_client import get_redis
from ortak.translation.models import Translation
from ortak.translation.sources import Source, loader_by_source_type
from ortak.users.current import Caller

logger = logging.getLogger(__name__)

TRANSLATION_LIMIT = RateLimitItemPerMinute(120)
LOCK_LIFETIME_SECONDS = 6 * TIMEOUT_SECONDS
DIGIT_SEPARATOR_PATTERN = re.compile(r"(?<=\d)(?:[.,]|\s(?=\d{3}\b))(?=\d)")

DELETE_TRANSLATIONS = delete(Translation).where(
    Translation.source_type == bindparam("source_type"), Translation.source_id.in_(bindparam("source_ids"))
)


@dataclass(frozen=True)
class TranslatedSource:
    language: str
    texts: dict[str, str]
    has_changed_numbers: bool


class TranslationUnavailableError(UnavailableError):
    def __init__(self, reason: str) -> None:
        super().__init__("translation_unavailable", f"No translation is available: {reason}.")


def translate_for_reader(reader: Caller, source_type: str, source_id: int, language: str) -> TranslatedSource:
    load_source = loader_by_source_type[source_type]
    source = load_source(reader, source_id)
    texts = source.texts if source.language == language else _get_stored_texts(source_type, source_id, language)
    if texts is None:
        consume_rate_limit(TRANSLATION_LIMIT, "translate", reader.id)
        texts = translate_source(source_type, source_id, language, lambda: load_source(reader, source_id))
    has_changed_numbers = any(_list_numbers(source.texts.get(name, "")) != _list_numbers(texts[name]) for name in texts)
    return TranslatedSource(language, texts, has_changed_numbers)


def translate_source(
    source_type: str, source_id: int, language: str, load_source: Callable[[], Source]
) -> dict[str, str]:
    """Return the record's texts in `language`, calling the translator once even for simultaneous callers.

    It commits and expires the session, so that no database connection is held while the translator works.
    """
    commit()
    lock = get_redis().lock(
        f"translation:{source_type}:{source_id}:{language}",
        timeout=LOCK_LIFETIME_SECONDS,
        blocking_timeout=TIMEOUT_SECONDS,
    )
    if not lock.acquire():
        raise TranslationUnavailableError("another request is still translating this record")
    try:
        stored_texts = _get_stored_texts(source_type, source_id, language)
        return (
            _translate_and_store(source_type, source_id, language, load_source)
            if stored_texts is None
            else stored_texts
        )
    finally:
        lock.release()


def get_stored_translations(source_type: str, source_ids: Iterable[int], language: str) -> dict[int, dict[str, str]]:
    """Return the texts that are already translated into `language`, by source id."""
    statement = select(Translation.source_id, Translation.texts).where(
        Translation.source_type == source_type, Translation.source_id.in_(source_ids), Translation.language == language
    )
    return {row.source_id: row.texts for row in db.session.execute(statement)}


def delete_translations(source_type: str, source_ids: Sequence[int]) -> None:
    """Drop the translations of records that were edited, removed or purged."""
    run_statement(DELETE_TRANSLATIONS, {"source_type": source_type, "source_ids": source_ids})


def _get_stored_texts(source_type: str, source_id: int, language: str) -> dict[str, str] | None:
    return get_stored_translations(source_type, [source_id], language).get(source_id)


def _translate_and_store(
    source_type: str, source_id: int, language: str, load_source: Callable[[], Source]
) -> dict[str, str]:
    source = load_source()
    commit()
    texts = {name: _translate_text(text, source.language, language) for name, text in source.texts.items()}
    db.session.add(Translation(source_type=source_type, source_id=source_id, language=language, texts=texts))
    db.session.flush()
    # An edit or a purge during the translator's call found no row to delete, so the source is read again.
    db.session.expire_all()
    if load_source() != source:
        raise TranslationUnavailableError("the record changed during the translation")
    commit()
    return texts


def _translate_text(text: str, source_language: str, target_language: str) -> str:
    if not text or source_language == target_language:
        return text
    try:
        return clean_text(get_gateways().translator.translate(text, source_language, target_language))
    except GatewayError as error:
        logger.warning("A translation from %s to %s failed: %s", source_language, target_language, error)
        raise TranslationUnavailableError("the translator failed") from error


def _list_numbers(text: str) -> list[str]:
    """Return the numbers' digits, ignoring their order and their separators, which differ between languages."""
    return sorted(re.findall(r"\d+", DIGIT_SEPARATOR_PATTERN.sub("", text)))

from ortak.database import get_record
from ortak.errors import NotFoundError
from ortak.moderation.removal import erase_reasons
from ortak.moderation.report_queue import get_visible_case
from ortak.organisations.models import Organisation
from ortak.organisations.signals import organisation_hidden
from ortak.reports.models import Snapshot
from ortak.translation.sources import Source, register_source
from ortak.users.current import Caller


@register_source("snapshot")
def load_snapshot_source(reader: Caller, snapshot_id: int) -> Source:
    if not reader.is_moderator:
        raise NotFoundError("Snapshot", snapshot_id)
    snapshot = get_record(Snapshot, snapshot_id)
    get_visible_case(reader, snapshot.case_id)
    return Source(snapshot.source_lang, {"title": snapshot.title, "text": snapshot.text})


@organisation_hidden.connect
def erase_organisation_reasons(organisation: Organisation) -> None:
    erase_reasons(organisation_id=organisation.id)

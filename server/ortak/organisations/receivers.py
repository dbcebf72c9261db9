from ortak.organisations.access import get_visible_organisation
from ortak.translation.sources import Source, register_source
from ortak.users.current import Caller


@register_source("organisation")
def load_organisation_source(reader: Caller, organisation_id: int) -> Source:
    organisation = get_visible_organisation(reader, organisation_id)
    return Source(organisation.source_lang, {"description": organisation.description})

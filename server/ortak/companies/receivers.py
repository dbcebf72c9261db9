from ortak.companies.access import get_visible_company
from ortak.companies.invitation_removal import delete_pair_invitations
from ortak.translation.sources import Source, register_source
from ortak.users.current import Caller
from ortak.users.signals import member_blocked


@register_source("company")
def load_company_source(_reader: Caller, company_id: int) -> Source:
    company = get_visible_company(company_id)
    return Source(company.source_lang, {"description": company.description})


@member_blocked.connect
def delete_blocked_invitations(blocker: Caller, *, blocked_id: int) -> None:
    delete_pair_invitations(blocker.id, blocked_id)

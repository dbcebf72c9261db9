"""Creating, editing and closing a company."""

from typing import Any

from ortak.clock import get_utc_now
from ortak.companies.access import lock_administered_team, lock_company_profile, lock_profile_if_visible, lock_team
from ortak.companies.membership import add_to_team, check_has_no_company, remove_from_team, sync_member
from ortak.companies.models import Company
from ortak.companies.signals import company_changed, company_hidden, company_identity_changed
from ortak.database import assign_attributes, db, get_record
from ortak.media.services import release_media, replace_media
from ortak.realtime import emit_records_changed
from ortak.translation.detection import detect_language
from ortak.translation.services import delete_translations
from ortak.users.current import Caller
from ortak.users.models import User
from ortak.users.services import lock_account


def create_company(user: Caller, values: dict[str, Any]) -> Company:
    """Create a company with `user` as its admin. A repeated `client_id` updates the company that it created."""
    user = lock_account(user.id)
    if user.company_id is not None and "client_id" in values:
        existing_company = get_record(Company, user.company_id)
        if existing_company.client_id == values["client_id"]:
            return update_company(user, existing_company.id, values)
    check_has_no_company(user)

    company = Company(description="", source_lang=user.language, export_country_rows=[])
    _apply_changes(user, company, values)
    db.session.add(company)
    db.session.flush()
    add_to_team(company, user, "admin")
    company_changed.send(company)
    return company


def update_company(user: Caller, company_id: int, changes: dict[str, Any]) -> Company:
    company = lock_company_profile(company_id)
    team = lock_administered_team(user, company)
    previous_identity, previous_description = (company.name, company.country), company.description
    _apply_changes(user, company, changes)
    if company.description != previous_description:
        delete_translations("company", [company.id])
    if (company.name, company.country) != previous_identity:
        company_identity_changed.send(company, editor=user)
    publish_company_change(company, team)
    return company


def publish_company_change(company: Company, team: list[User]) -> None:
    """Carry a change of the locked `company` to its locked `team`, the other domains and the team's apps."""
    for member in team:
        if (member.company_name, member.verified) != (company.name, company.verified):
            sync_member(member, company)
    company_changed.send(company)
    emit_records_changed([member.id for member in team], ("company", company.id))


def hide_company(company_id: int) -> None:
    """Close a company unless it is closed already. The caller has checked access."""
    if company := lock_profile_if_visible(company_id):
        hide_locked_company(company, lock_team(company))


def hide_locked_company(company: Company, team: list[User]) -> None:
    """Close a company for good: release its locked `team` and erase its showcase."""
    _erase_showcase(company)
    company.hidden_at = get_utc_now()
    company_hidden.send(company)
    for member in team:
        remove_from_team(company, member)
    company_changed.send(company)


def _apply_changes(user: Caller, company: Company, changes: dict[str, Any]) -> None:
    for attribute, purpose in (("logo_id", "logo"), ("cover_id", "cover")):
        if attribute in changes:
            replace_media(user.id, [getattr(company, attribute)], [changes[attribute]], purpose)
    if changes.get("description", company.description) != company.description:
        company.source_lang = detect_language(changes["description"], user.language)
    assign_attributes(company, changes)


def _erase_showcase(company: Company) -> None:
    """Keep only the name and the country, which negotiation records show."""
    delete_translations("company", [company.id])
    release_media([company.logo_id, company.cover_id])
    company.logo_id = company.cover_id = company.tax_number = company.verified_at = None
    company.description = company.city = ""
    company.verification = "none"
    company.sector_rows.clear()

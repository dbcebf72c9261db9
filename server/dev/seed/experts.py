"""Two demo experts are certified, and one waits for the moderator."""

from dev.seed.context import SeedContext, backdate, upload_demo_file
from dev.seed.moderation import approve_demo_case
from dev.seed.verification import render_document
from ortak.experts.models import ExpertProfile
from ortak.experts.services import save_profile

# Expert type, languages, countries and certificate titles, by member key.
APPLICATION_BY_KEY = {
    "murat": ("trade_consultant", "tr en ru", "TR CY-N KZ UZ", ["Dış ticaret uzmanlık belgesi"]),
    "resad": ("customs_broker", "az tr ru en", "AZ TR KZ TM", ["Gömrük təmsilçisi lisenziyası", "İxtisas sertifikatı"]),
    "aizada": ("translator", "ky ru tr uz", "KG KZ UZ", ["Диплом переводчика"]),
}


def seed_experts(context: SeedContext) -> None:
    with backdate(days=90):
        for key in ("murat", "resad"):
            profile = submit_demo_application(context, key)
            approve_demo_case(context, "certificate", profile.user_id)
    with backdate(days=1, hours=6):
        submit_demo_application(context, "aizada")


def submit_demo_application(context: SeedContext, key: str) -> ExpertProfile:
    member = context.members[key]
    expert_type, languages, countries, titles = APPLICATION_BY_KEY[key]
    lines = [member.name or "", member.city or ""]
    certificate_ids = [
        upload_demo_file(member, "certificate", f"{title}.pdf", render_document(title, lines)) for title in titles
    ]
    return save_profile(
        member,
        expert_type=expert_type,
        languages=languages.split(),
        countries=countries.split(),
        certificate_ids=certificate_ids,
    )

from ortak.companies.models import TeamInvitation
from tests.support.factories import create_company, create_user, save


def create_admin(**company_values):
    """Create a company and return its only admin."""
    return create_user(create_company(**company_values))


def create_invitation(inviter, invitee, role="member"):
    return save(TeamInvitation(company_id=inviter.company_id, inviter=inviter, invitee=invitee, role=role))

from ortak.organisations import services
from ortak.organisations.membership import add_member
from ortak.organisations.review import approve_case
from tests.support.factories import create_client_id, create_user


def create_organisation(admin=None, **values):
    """Create a community, which is listed at once. With another `kind` it is pending."""
    defaults = {"name": "Denim Club", "kind": "community", "country": "TR", "description": "We meet every month."}
    return services.create_organisation(admin or create_user(), client_id=create_client_id(), **defaults | values)


def create_approved_chamber(admin=None, **values):
    organisation = create_organisation(admin, kind="chamber", **values)
    return approve_case(create_user(is_moderator=True), organisation.id, version=organisation.version)


def create_organisation_member(organisation, role="member", **values):
    member = create_user(**values)
    add_member(organisation, member.id, role)
    return member

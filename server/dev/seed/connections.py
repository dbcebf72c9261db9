"""Every demo login has connections and an invitation to answer."""

from dev.seed.context import SeedContext, backdate
from ortak.connections.services import accept_invitation, invite_member

CONTACTS_BY_INVITER = {
    "aigerim": "yerlan madina kerem dilnoza resad elif",
    "elif": "burak murat leyla tural dilnoza resad",
    "dilnoza": "jasur aizada nurlan",
    "resad": "gunel tural leyla murat",
    "selin": "murat deniz",
}
INVITEES_BY_INVITER = {
    "nurlan": "aigerim elif",
    "deniz": "elif",
    "merdan": "resad dilnoza",
    "kerem": "selin",
    "aigerim": "zeynep",
}


def seed_connections(context: SeedContext) -> None:
    members = context.members
    with backdate(days=85):
        for inviter_key, contact_keys in CONTACTS_BY_INVITER.items():
            for key in contact_keys.split():
                invite_member(members[inviter_key], members[key].id)
                accept_invitation(members[key], members[inviter_key].id)
    with backdate(hours=5):
        for inviter_key, invitee_keys in INVITEES_BY_INVITER.items():
            for key in invitee_keys.split():
                invite_member(members[inviter_key], members[key].id)

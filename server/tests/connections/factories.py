from ortak.connections.services import accept_invitation, invite_member


def create_connection(inviter, invitee):
    invite_member(inviter, invitee.id)
    return accept_invitation(invitee, inviter.id)

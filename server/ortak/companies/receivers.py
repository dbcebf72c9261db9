from sqlalchemy import and_

from ortak.companies.membership import delete_invitations
from ortak.companies.models import TeamInvitation
from ortak.users.models import User
from ortak.users.signals import member_blocked


@member_blocked.connect
def delete_blocked_invitations(blocker: User, *, blocked_id: int) -> None:
    member_ids = (blocker.id, blocked_id)
    delete_invitations(and_(TeamInvitation.inviter_id.in_(member_ids), TeamInvitation.invitee_id.in_(member_ids)))

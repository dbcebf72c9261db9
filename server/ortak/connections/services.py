"""Inviting, answering and removing. Each action names the other member, and repeating it changes nothing."""

import math
from datetime import timedelta

from sqlalchemy import bindparam, delete, or_, select

from ortak.clock import get_utc_now
from ortak.companies.invitations import INVITATION_LIMIT
from ortak.connections import notifications
from ortak.connections.models import Connection, Contact
from ortak.connections.queries import build_pair_condition, get_connection_state
from ortak.database import db, run_statement
from ortak.errors import ConflictError, InvalidInputError
from ortak.notifications.kinds import NotificationKind
from ortak.notifications.services import notify_users
from ortak.rate_limits import consume_rate_limit
from ortak.realtime import emit_records_changed
from ortak.users.blocks import check_not_blocked
from ortak.users.current import Caller
from ortak.users.services import get_visible_user, lock_member

REINVITATION_DELAY = timedelta(days=7)

IS_PAIR = build_pair_condition(bindparam("first_id"), bindparam("second_id"))
SELECT_CONNECTION = select(Connection).where(IS_PAIR)
DELETE_CONNECTION = delete(Connection).where(IS_PAIR, Connection.status != "declined")


def invite_member(user: Caller, member_id: int) -> Connection:
    """Invite `member_id`. If that member has already invited `user`, the two are connected at once."""
    if member_id == user.id:
        raise InvalidInputError("cannot_invite_self", "A member cannot connect with their own account.")
    connection = _lock_connection(user.id, member_id)
    get_visible_user(member_id)
    check_not_blocked(user.id, member_id)
    if connection is None:
        connection = Connection(lower_id=min(user.id, member_id), higher_id=max(user.id, member_id))
        _send_invitation(connection, user, member_id)
    elif connection.status == "declined":
        _check_may_invite_again(connection, user)
        _send_invitation(connection, user, member_id)
    elif get_connection_state(user.id, connection) == "received":
        _accept_connection(connection, user)
    return connection


def accept_invitation(user: Caller, inviter_id: int) -> Connection:
    connection = _lock_connection(user.id, inviter_id)
    get_visible_user(inviter_id)
    state = get_connection_state(user.id, connection)
    if connection is None or state not in ("received", "connected"):
        raise ConflictError("invitation_withdrawn", f"Member {inviter_id} has no pending invitation to the caller.")
    if state == "received":
        _accept_connection(connection, user)
    return connection


def decline_invitation(user: Caller, inviter_id: int) -> None:
    connection = _lock_connection(user.id, inviter_id)
    if connection and get_connection_state(user.id, connection) == "received":
        _set_status(connection, "declined")


def cancel_invitation(user: Caller, invitee_id: int) -> None:
    connection = _lock_connection(user.id, invitee_id)
    state = get_connection_state(user.id, connection)
    if state == "connected":
        raise ConflictError("invitation_accepted", f"Member {invitee_id} has already accepted the invitation.")
    if state == "sent":
        delete_connection(user.id, invitee_id)


def remove_connection(user: Caller, member_id: int) -> None:
    if get_connection_state(user.id, _lock_connection(user.id, member_id)) == "connected":
        delete_connection(user.id, member_id)


def delete_connection(first_id: int, second_id: int) -> None:
    """Delete the pair's connection or pending invitation. A declined one stays, for REINVITATION_DELAY."""
    if run_statement(DELETE_CONNECTION, {"first_id": first_id, "second_id": second_id}).rowcount:
        _emit_connection_changed(first_id, second_id)


def purge_connections(user_id: int, batch_size: int) -> int:
    """Delete up to `batch_size` connections and invitations of a deleted account, and return how many."""
    involves_user = or_(Connection.from_id == user_id, Connection.to_id == user_id)
    connection_ids = db.session.scalars(select(Connection.id).where(involves_user).limit(batch_size)).all()
    db.session.execute(delete(Connection).where(Connection.id.in_(connection_ids)))
    return len(connection_ids)


def _lock_connection(first_id: int, second_id: int) -> Connection | None:
    """Lock the member with the lower id, which orders the pair's actions before their row exists.

    Inserting a block needs a shared lock on the same member, so a block cannot pass an invitation unseen.
    """
    lock_member(min(first_id, second_id))
    return db.session.scalar(SELECT_CONNECTION, {"first_id": first_id, "second_id": second_id})


def _check_may_invite_again(declined_connection: Connection, user: Caller) -> None:
    remaining_time = declined_connection.at + REINVITATION_DELAY - get_utc_now()
    if declined_connection.from_id == user.id and remaining_time > timedelta(0):
        day_count = math.ceil(remaining_time / timedelta(days=1))
        message = f"The invitation was declined and can be repeated in {day_count} days."
        raise ConflictError("invitation_declined", message, details={"dayCount": day_count})


def _send_invitation(connection: Connection, inviter: Caller, invitee_id: int) -> None:
    consume_rate_limit(INVITATION_LIMIT, "invitation", inviter.id)
    connection.from_id, connection.to_id = inviter.id, invitee_id
    _set_status(connection, "pending")
    db.session.add(connection)
    db.session.flush()
    _notify_member(invitee_id, notifications.INVITATION_RECEIVED, inviter)


def _accept_connection(connection: Connection, invitee: Caller) -> None:
    _set_status(connection, "accepted")
    db.session.add_all(
        Contact(user_id=user_id, contact_id=contact_id, connection_id=connection.id, connected_at=connection.at)
        for user_id, contact_id in ((connection.from_id, connection.to_id), (connection.to_id, connection.from_id))
    )
    _notify_member(connection.from_id, notifications.INVITATION_ACCEPTED, invitee)


def _set_status(connection: Connection, status: str) -> None:
    connection.status, connection.at = status, get_utc_now()
    _emit_connection_changed(connection.from_id, connection.to_id)


def _emit_connection_changed(first_id: int, second_id: int) -> None:
    emit_records_changed([first_id], ("connection", second_id))
    emit_records_changed([second_id], ("connection", first_id))


def _notify_member(recipient_id: int, kind: NotificationKind, actor: Caller) -> None:
    notify_users([recipient_id], kind, path=f"users/{actor.id}", actor_id=actor.id, name=actor.name or "")

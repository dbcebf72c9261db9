"""Signals are sent inside the transaction, so a receiver's writes commit with the change."""

from blinker import Signal

# Sender: the User whose card, company or visibility changed.
member_changed = Signal()

# Sender: the blocking User. Argument: `blocked_id`.
member_blocked = Signal()

from blinker import Signal

# Sender: the Organisation that was edited, listed or unlisted.
organisation_changed = Signal()

# Sender: the Organisation that closed for good because its last member left.
organisation_hidden = Signal()

from blinker import Signal

# Sender: the Company that was created, or whose profile, verification, visibility or export countries changed,
# or that got its first active product or lost its last.
company_changed = Signal()

# Sender: the Company whose name or country changed, before `company_changed`. Argument: `editor`, a User.
company_identity_changed = Signal()

# Sender: the Company that is being closed for good, while its team is still on it and before `company_changed`.
company_hidden = Signal()

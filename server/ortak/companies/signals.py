from blinker import Signal

# Sender: the Company that was created, or whose profile, verification, visibility, active product count or
# export countries changed.
company_changed = Signal()

from blinker import Signal

# Sender: the Organisation that closed for good because its last member left.
organisation_hidden = Signal()

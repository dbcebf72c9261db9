from blinker import Signal

# Sender: the Product that was created, edited, hidden, shown or removed.
product_changed = Signal()

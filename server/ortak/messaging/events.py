from ortak.api import Body
from ortak.auth.sockets import socket_event
from ortak.messaging import services
from ortak.messaging.schemas import MessageSchema, NewMessageSchema, TypingSchema
from ortak.messaging.views import MessageView, build_message_view
from ortak.users.current import get_current_user


@socket_event("message:send", payload=NewMessageSchema, response=MessageSchema)
def send_message(payload: Body) -> MessageView:
    """Store a message and deliver it. A repeated `clientId` returns the stored message."""
    sender = get_current_user()
    return build_message_view(services.send_message(sender, services.NewMessage(**payload)), sender.company_id)


@socket_event("message:typing", payload=TypingSchema)
def report_typing(payload: Body) -> None:
    """Tell the recipient that the caller is typing."""
    services.report_typing(get_current_user(), payload["recipient_id"])

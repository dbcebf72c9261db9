from typing import Any

from marshmallow import fields, validate, validates_schema

from ortak.fields import Choice, ClientId, DecimalString, Id, Line, Quantity, Text, Timestamp, build_field_error
from ortak.media.schemas import MediaIdField, MediaSchema
from ortak.messaging.models import (
    CALL_KINDS,
    CALL_OUTCOMES,
    CARD_TYPES,
    MEDIA_PURPOSE_BY_TYPE,
    MESSAGE_TYPES,
    SENDABLE_TYPES,
)
from ortak.pagination import PageQuerySchema
from ortak.products.schemas import ProductSummarySchema
from ortak.reference import CURRENCIES, LANGUAGES, UNITS
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.trade.models import OFFER_STATUSES
from ortak.users.schemas import MemberSummarySchema

RESTRICTIONS = ("blocked", "blocked_by_caller", "recipient_unavailable")


class CallEntrySchema(ResponseSchema):
    kind = Choice(CALL_KINDS)
    outcome = Choice(CALL_OUTCOMES)
    duration_seconds = fields.Integer()


class AttachedOfferSchema(ResponseSchema):
    """An offer with the terms of its latest revision."""

    id = Id()
    request_title = fields.String()
    status = Choice(OFFER_STATUSES)
    unit_price = DecimalString()
    currency = Choice(CURRENCIES)
    quantity = Quantity()
    unit = Choice(UNITS)


class AttachmentPreviewSchema(ResponseSchema):
    file_name = fields.String()
    duration_seconds = fields.Float(allow_none=True)


class MessagePreviewSchema(ResponseSchema):
    """What the conversation list shows of a message, with the start of its text."""

    id = Id()
    sequence = fields.Integer()
    sender_id = Id()
    type = Choice(MESSAGE_TYPES)
    text = fields.String(allow_none=True)
    attachment = fields.Nested(AttachmentPreviewSchema, allow_none=True)
    # Null also when the reader is in neither of the offer's companies.
    offer = fields.Nested(AttachedOfferSchema, allow_none=True)
    call = fields.Nested(CallEntrySchema, allow_none=True)
    is_removed = fields.Boolean()
    sent_at = Timestamp()


class MessageSchema(MessagePreviewSchema):
    conversation_id = Id()
    client_id = fields.String(allow_none=True)
    source_lang = Choice(LANGUAGES, allow_none=True)
    attachment = fields.Nested(MediaSchema, allow_none=True)
    # Null also when the product is no longer listed.
    product = fields.Nested(ProductSummarySchema, allow_none=True)


class ConversationSchema(ResponseSchema):
    id = Id()
    peer = fields.Nested(MemberSummarySchema)
    last_message = fields.Nested(MessagePreviewSchema)
    unread_count = fields.Integer()
    peer_read_sequence = fields.Integer()


class ChatSchema(ResponseSchema):
    peer = fields.Nested(MemberSummarySchema)
    read_sequence = fields.Integer()
    peer_read_sequence = fields.Integer()
    # Why the caller cannot write, if so.
    restriction = Choice(RESTRICTIONS, allow_none=True)


class ConversationQuerySchema(PageQuerySchema):
    q = Line(load_default="")
    is_unread = fields.Boolean(load_default=False)


class ReadMarkSchema(RequestSchema):
    sequence = fields.Integer(required=True, strict=True, validate=validate.Range(min=1))


class TypingSchema(RequestSchema):
    recipient_id = Id(required=True)


class NewMessageSchema(RequestSchema):
    """`text` is the message itself, or the caption of an attachment or a card."""

    client_id = ClientId(required=True)
    recipient_id = Id(required=True)
    type = Choice(SENDABLE_TYPES, required=True)
    text = Text(allow_none=True)
    attachment_id = MediaIdField(allow_none=True)
    ref_id = Id(allow_none=True)

    @validates_schema
    def check_content(self, values: dict[str, Any], **_options: Any) -> None:
        if values["type"] == "text" and not values.get("text"):
            raise build_field_error("required", field_name="text")
        for name, types in (("attachment_id", MEDIA_PURPOSE_BY_TYPE), ("ref_id", CARD_TYPES)):
            is_required = values["type"] in types
            if is_required != (values.get(name) is not None):
                raise build_field_error("required" if is_required else "invalid", field_name=name)

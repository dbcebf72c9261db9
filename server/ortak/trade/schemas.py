from marshmallow import fields

from ortak.companies.schemas import CompanySummarySchema
from ortak.fields import (
    BoundedInteger,
    Choice,
    ClientId,
    DecimalString,
    Id,
    Line,
    Quantity,
    Text,
    Timestamp,
    UniqueList,
)
from ortak.media.schemas import MediaIdField, MediaSchema
from ortak.pagination import PageQuerySchema
from ortak.reference import (
    COUNTRIES,
    CURRENCIES,
    INCOTERMS,
    LANGUAGES,
    MAX_ATTACHMENT_COUNT,
    MAX_LEAD_TIME_DAYS,
    MAX_PAYMENT_TERMS_LENGTH,
    SECTORS,
    UNITS,
)
from ortak.schemas import RequestSchema, ResponseSchema
from ortak.trade.models import OFFER_STATUSES, REQUEST_STATUSES, SIDES
from ortak.trade.rules import OFFER_ACTIONS, REQUEST_ACTIONS, RESTRICTIONS
from ortak.users.schemas import MemberSummarySchema


class RequestUpdateSchema(RequestSchema):
    """The whole draft. With `publish`, all but the description, target price and attachments are required."""

    title = Line(required=True)
    description = Text(load_default="")
    sector = Choice(SECTORS, load_default=None)
    quantity = Quantity(load_default=None)
    unit = Choice(UNITS, load_default=None)
    target_price = DecimalString(load_default=None)
    currency = Choice(CURRENCIES, load_default=None)
    delivery_country = Choice(COUNTRIES, load_default=None)
    deadline = fields.Date(load_default=None)
    attachment_ids = UniqueList(MediaIdField(), max_count=MAX_ATTACHMENT_COUNT, load_default=list)
    preferred_company_id = Id(load_default=None)
    publish = fields.Boolean(load_default=False)


class RequestCreateSchema(RequestUpdateSchema):
    client_id = ClientId(required=True)


class RequestRepeatSchema(RequestSchema):
    client_id = ClientId(required=True)


class RequestExtensionSchema(RequestSchema):
    deadline = fields.Date(required=True)


class OfferCreateSchema(RequestSchema):
    client_id = ClientId(required=True)
    unit_price = DecimalString(required=True)
    currency = Choice(CURRENCIES, required=True)
    quantity = Quantity(required=True)
    lead_time_days = BoundedInteger(0, MAX_LEAD_TIME_DAYS, required=True)
    incoterm = Choice(INCOTERMS, required=True)
    incoterm_location = Line(load_default="")
    payment_terms = Line(max_length=MAX_PAYMENT_TERMS_LENGTH, load_default="")
    valid_until = fields.Date(load_default=None)
    note = Text(load_default="")


class AcceptanceSchema(RequestSchema):
    """`revisionNumber` is the `n` of the latest revision that the member saw."""

    revision_number = fields.Integer(required=True, strict=True)


class CounterSchema(OfferCreateSchema, AcceptanceSchema):
    pass


class OwnRequestsQuerySchema(PageQuerySchema):
    stage = Choice(("active", "draft", "awarded", "ended"), load_default="active")


class IncomingRequestsQuerySchema(PageQuerySchema):
    stage = Choice(("active", "new", "ended", "dismissed"), load_default="active")


class OwnOffersQuerySchema(PageQuerySchema):
    stage = Choice(("active", "awarded", "ended"), load_default="active")


class ReachQuerySchema(RequestSchema):
    sector = Choice(SECTORS, required=True)
    preferred_company_id = Id(load_default=None)


class ReachSchema(ResponseSchema):
    supplier_count = fields.Integer()
    verified_count = fields.Integer()
    includes_preferred_company = fields.Boolean()


class PendingActionCountsSchema(ResponseSchema):
    request_count = fields.Integer()
    incoming_count = fields.Integer()
    offer_count = fields.Integer()


class RequestStateSchema(ResponseSchema):
    """The reply to the buyer's write."""

    id = Id()
    status = Choice(REQUEST_STATUSES, attribute="current_status")
    match_count = fields.Integer()


class OfferStateSchema(ResponseSchema):
    """The reply to a write."""

    id = Id()
    request_id = Id()
    status = Choice(OFFER_STATUSES)
    revision_count = fields.Integer()


class ReaderStateSchema(ResponseSchema):
    """`restriction` says why the reader lacks an action that the status would allow."""

    side = Choice(SIDES)
    is_your_turn = fields.Boolean()
    restriction = Choice(RESTRICTIONS, allow_none=True)


class TermsSchema(ResponseSchema):
    id = Id()
    n = fields.Integer()
    side = Choice(SIDES)
    unit_price = DecimalString()
    currency = Choice(CURRENCIES)
    quantity = Quantity()
    total = DecimalString()
    lead_time_days = fields.Integer()
    incoterm = Choice(INCOTERMS)
    incoterm_location = fields.String()
    payment_terms = fields.String()
    valid_until = fields.Date(allow_none=True)
    is_expired = fields.Boolean()
    source_lang = Choice(LANGUAGES)
    at = Timestamp(attribute="created_at")


class RevisionSchema(TermsSchema):
    author = fields.Nested(MemberSummarySchema)
    note = fields.String()
    has_own_payment_terms = fields.Boolean()


class DecisionSchema(ResponseSchema):
    kind = Choice(("accepted", "rejected", "withdrawn", "awarded_elsewhere"))
    author = fields.Nested(MemberSummarySchema, allow_none=True)
    at = Timestamp()


class RequestHeadingSchema(ResponseSchema):
    id = Id()
    title = fields.String()
    status = Choice(REQUEST_STATUSES, attribute="current_status")
    unit = Choice(UNITS, allow_none=True)
    currency = Choice(CURRENCIES, allow_none=True)
    deadline = fields.Date(allow_none=True)
    expires_at = Timestamp(allow_none=True)
    company = fields.Nested(CompanySummarySchema)


class OfferSummarySchema(OfferStateSchema, ReaderStateSchema):
    supplier = fields.Nested(CompanySummarySchema)
    latest_revision = fields.Nested(TermsSchema)
    # The revision that wrote the latest payment terms, from which they are translated, and its language.
    payment_terms_revision_id = Id()
    payment_terms_lang = Choice(LANGUAGES)
    allowed_actions = fields.List(Choice(OFFER_ACTIONS))
    updated_at = Timestamp()


class OfferEntrySchema(OfferSummarySchema):
    request = fields.Nested(RequestHeadingSchema)


class OfferSchema(OfferEntrySchema):
    revisions = fields.Nested(RevisionSchema, many=True)
    decision = fields.Nested(DecisionSchema, allow_none=True)
    contact = fields.Nested(MemberSummarySchema, allow_none=True)


class RequestProgressSchema(ResponseSchema):
    match_count = fields.Integer()
    offer_count = fields.Integer()
    lowest_price = DecimalString(allow_none=True)
    lowest_price_currency = Choice(CURRENCIES, allow_none=True)
    first_suppliers = fields.Nested(CompanySummarySchema, many=True)
    preferred_company_id = Id(allow_none=True)


class RequestMatchSchema(ResponseSchema):
    is_new = fields.Boolean()
    is_dismissed = fields.Boolean()
    offer_id = Id(allow_none=True)
    offer_status = Choice(OFFER_STATUSES, allow_none=True)


class TradeRequestSummarySchema(RequestHeadingSchema, ReaderStateSchema):
    """`progress` is null for a supplier, and `match` for the buyer."""

    sector = Choice(SECTORS, allow_none=True)
    quantity = Quantity(allow_none=True)
    target_price = DecimalString(allow_none=True)
    delivery_country = Choice(COUNTRIES, allow_none=True)
    source_lang = Choice(LANGUAGES)
    progress = fields.Nested(RequestProgressSchema, allow_none=True)
    match = fields.Nested(RequestMatchSchema, allow_none=True)
    allowed_actions = fields.List(Choice(REQUEST_ACTIONS))


class TradeRequestSchema(TradeRequestSummarySchema):
    description = fields.String()
    attachments = fields.Nested(MediaSchema, many=True)
    offers = fields.Nested(OfferSummarySchema, many=True)
    published_at = Timestamp(allow_none=True)

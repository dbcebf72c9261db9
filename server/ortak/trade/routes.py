from ortak.api import Blueprint, Body, Query
from ortak.pagination import Page, create_page_schema
from ortak.trade import listings, offer_queries, offer_services, request_queries, request_services, schemas
from ortak.trade.models import Offer, TradeRequest
from ortak.trade.schemas import OfferStateSchema, RequestStateSchema
from ortak.trade.views import OfferView, RequestView
from ortak.users.current import get_current_user

blueprint = Blueprint("trade", __name__)

RequestPageSchema = create_page_schema(schemas.TradeRequestSummarySchema)
OfferPageSchema = create_page_schema(schemas.OfferEntrySchema)


@blueprint.operation("GET", "/requests", query=schemas.OwnRequestsQuerySchema, response=RequestPageSchema)
def list_own_requests(query: Query) -> Page[RequestView]:
    """The requests of the caller's company, by latest activity."""
    return request_queries.list_own_requests(get_current_user(), **query)


@blueprint.operation("GET", "/requests/incoming", query=schemas.IncomingRequestsQuerySchema, response=RequestPageSchema)
def list_incoming_requests(query: Query) -> Page[RequestView]:
    """The requests that were matched to the caller's company, newest first."""
    return request_queries.list_incoming_requests(get_current_user(), **query)


@blueprint.operation("GET", "/requests/counts", response=schemas.PendingActionCountsSchema)
def count_pending_trade_actions() -> dict[str, int]:
    """How many requests, new matches and offers wait for the caller's company."""
    return request_queries.count_pending_actions(get_current_user())


@blueprint.operation("GET", "/requests/reach", query=schemas.ReachQuerySchema, response=schemas.ReachSchema)
def estimate_reach(query: Query) -> dict[str, int | bool]:
    """How many suppliers a request in this sector would be matched to now."""
    return listings.estimate_reach(get_current_user().company_id, **query)


@blueprint.operation("POST", "/requests", body=schemas.RequestCreateSchema, response=RequestStateSchema, status=201)
def create_request(body: Body) -> TradeRequest:
    """Save a draft, or with `publish` open the request and match suppliers."""
    return request_services.create_request(get_current_user(), **body)


@blueprint.operation("GET", "/requests/<id:request_id>", response=schemas.TradeRequestSchema)
def get_request(request_id: int) -> RequestView:
    """A request, with all offers for the buyer and its own offer for a supplier."""
    return request_queries.get_request_view(get_current_user(), request_id)


@blueprint.operation("PUT", "/requests/<id:request_id>", body=schemas.RequestUpdateSchema, response=RequestStateSchema)
def update_request(request_id: int, body: Body) -> TradeRequest:
    """Replace a draft, and with `publish` open it and match suppliers."""
    return request_services.update_request(get_current_user(), request_id, **body)


@blueprint.operation("DELETE", "/requests/<id:request_id>")
def delete_draft(request_id: int) -> None:
    """Delete a draft."""
    request_services.delete_draft(get_current_user(), request_id)


@blueprint.operation("POST", "/requests/<id:request_id>/close", response=RequestStateSchema)
def close_request(request_id: int) -> TradeRequest:
    """End a request without an award."""
    return request_services.close_request(get_current_user(), request_id)


@blueprint.operation(
    "POST", "/requests/<id:request_id>/extend", body=schemas.RequestExtensionSchema, response=RequestStateSchema
)
def extend_request(request_id: int, body: Body) -> TradeRequest:
    """Move the deadline to a later day, also after expiry."""
    return request_services.extend_request(get_current_user(), request_id, **body)


@blueprint.operation(
    "POST",
    "/requests/<id:request_id>/repeat",
    body=schemas.RequestRepeatSchema,
    response=RequestStateSchema,
    status=201,
)
def repeat_request(request_id: int, body: Body) -> TradeRequest:
    """Copy an ended request to a new draft."""
    return request_services.repeat_request(get_current_user(), request_id, **body)


@blueprint.operation("POST", "/requests/<id:request_id>/seen")
def mark_request_seen(request_id: int) -> None:
    """Take an incoming request out of the New filter."""
    request_services.mark_request_seen(get_current_user(), request_id)


@blueprint.operation("POST", "/requests/<id:request_id>/dismiss")
def dismiss_request(request_id: int) -> None:
    """Move an incoming request to the Dismissed filter. The buyer is not told."""
    request_services.set_request_dismissed(get_current_user(), request_id, is_dismissed=True)


@blueprint.operation("POST", "/requests/<id:request_id>/restore")
def restore_request(request_id: int) -> None:
    """Undo a dismissal."""
    request_services.set_request_dismissed(get_current_user(), request_id, is_dismissed=False)


@blueprint.operation(
    "POST", "/requests/<id:request_id>/offers", body=schemas.OfferCreateSchema, response=OfferStateSchema, status=201
)
def submit_offer(request_id: int, body: Body) -> Offer:
    """Make the company's one offer on a request."""
    return offer_services.submit_offer(get_current_user(), request_id, **body)


@blueprint.operation("GET", "/offers", query=schemas.OwnOffersQuerySchema, response=OfferPageSchema)
def list_own_offers(query: Query) -> Page[OfferView]:
    """The offers that the caller's company has made, by latest activity."""
    return offer_queries.list_own_offers(get_current_user(), **query)


@blueprint.operation("GET", "/offers/<id:offer_id>", response=schemas.OfferSchema)
def get_offer(offer_id: int) -> OfferView:
    """The negotiation record: every revision and the decision."""
    return offer_queries.get_offer_thread(get_current_user(), offer_id)


@blueprint.operation(
    "POST", "/offers/<id:offer_id>/revisions", body=schemas.CounterSchema, response=OfferStateSchema, status=201
)
def counter_offer(offer_id: int, body: Body) -> Offer:
    """Append a revision."""
    return offer_services.counter_offer(get_current_user(), offer_id, **body)


@blueprint.operation("POST", "/offers/<id:offer_id>/accept", body=schemas.AcceptanceSchema, response=OfferStateSchema)
def accept_offer(offer_id: int, body: Body) -> Offer:
    """Accept the other side's latest revision, which awards the request and rejects its other offers."""
    return offer_services.accept_offer(get_current_user(), offer_id, **body)


@blueprint.operation("POST", "/offers/<id:offer_id>/reject", response=OfferStateSchema)
def reject_offer(offer_id: int) -> Offer:
    """Reject an offer, as the buyer."""
    return offer_services.reject_offer(get_current_user(), offer_id)


@blueprint.operation("POST", "/offers/<id:offer_id>/withdraw", response=OfferStateSchema)
def withdraw_offer(offer_id: int) -> Offer:
    """Withdraw an offer, as the supplier."""
    return offer_services.withdraw_offer(get_current_user(), offer_id)

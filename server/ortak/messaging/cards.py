"""The products and offers that messages refer to. A card always shows the record's current state."""

from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import Row, bindparam, select

from ortak.database import db
from ortak.products.models import PRODUCT_SUMMARY_COLUMNS, Product
from ortak.trade.access import IS_READABLE_OFFER
from ortak.trade.models import Offer, Revision, TradeRequest
from ortak.users.models import User

CardById = dict[int | None, Row[Any]]

SELECT_PRODUCT_CARDS = select(Product.id, *PRODUCT_SUMMARY_COLUMNS).where(
    Product.id.in_(bindparam("ids")), Product.status == "active"
)
SELECT_OFFER_CARDS = (
    select(
        Offer.id,
        Offer.status,
        TradeRequest.title.label("request_title"),
        TradeRequest.unit,
        Revision.unit_price,
        Revision.currency,
        Revision.quantity,
    )
    .join(Offer.request)
    .join(Offer.latest_revision)
    .where(Offer.id.in_(bindparam("ids")), IS_READABLE_OFFER)
)


def list_ref_ids(messages: Iterable[Any], card_type: str) -> list[int]:
    return [message.ref_id for message in messages if message.type == card_type and message.ref_id]


def load_product_cards(product_ids: Sequence[int]) -> CardById:
    """Return those of `product_ids` that are active."""
    if not product_ids:
        return {}
    return {card.id: card for card in db.session.execute(SELECT_PRODUCT_CARDS, {"ids": product_ids})}


def load_offer_cards(offer_ids: Sequence[int], reader: User) -> CardById:
    """Return those of `offer_ids` whose buyer or supplier is the company of `reader`."""
    if not offer_ids:
        return {}
    cards = db.session.execute(SELECT_OFFER_CARDS, {"ids": offer_ids, "reader_company_id": reader.company_id})
    return {card.id: card for card in cards}

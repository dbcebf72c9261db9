"""The products and offers that messages refer to. A card always shows the record's current state."""

from collections.abc import Iterable, Sequence

from sqlalchemy import bindparam, select

from ortak.database import run_statement
from ortak.products.models import PRODUCT_SUMMARY, Product
from ortak.rows import Row, pack_row
from ortak.trade.access import IS_READABLE_OFFER
from ortak.trade.models import Offer, Revision, TradeRequest

CardById = dict[int | None, Row]

SELECT_PRODUCT_CARDS = select(PRODUCT_SUMMARY).where(Product.id.in_(bindparam("ids")), Product.status == "active")
SELECT_OFFER_CARDS = (
    select(
        pack_row(
            Offer.id,
            Offer.status,
            TradeRequest.unit,
            Revision.unit_price,
            Revision.currency,
            Revision.quantity,
            request_title=TradeRequest.title,
        )
    )
    .join_from(Offer, TradeRequest)
    .join(Offer.latest_revision)
    .where(Offer.id.in_(bindparam("ids")), IS_READABLE_OFFER)
)


def list_ref_ids(messages: Iterable[Row], card_type: str) -> list[int]:
    return [message.ref_id for message in messages if message.type == card_type and message.ref_id]


def load_product_cards(product_ids: Sequence[int]) -> CardById:
    """Return those of `product_ids` that are active."""
    if not product_ids:
        return {}
    return {card.id: card for card in run_statement(SELECT_PRODUCT_CARDS, {"ids": product_ids}).scalars()}


def load_offer_cards(offer_ids: Sequence[int], reader_company_id: int | None) -> CardById:
    """Return those of `offer_ids` whose buyer or supplier is the reader's company."""
    if not offer_ids:
        return {}
    cards = run_statement(SELECT_OFFER_CARDS, {"ids": offer_ids, "reader_company_id": reader_company_id}).scalars()
    return {card.id: card for card in cards}

"""Requests in every status, with their negotiations. The texts are in fakes/translations/trade.json."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.seed.context import SeedContext, backdate, upload_demo_file
from dev.seed.verification import render_document
from ortak.clock import get_utc_now
from ortak.trade import offer_services, request_services
from ortak.trade.models import TradeRequest
from ortak.trade.schemas import OfferCreateSchema, RequestCreateSchema
from ortak.trade.transitions import end_request

HOURS_BETWEEN_REVISIONS = 7.3


@dataclass(frozen=True)
class DemoRevision:
    author: str
    price: str
    lead_time_days: int
    delivery: str
    note: str = ""
    payment_terms: str = ""
    quantity: str | None = None


@dataclass(frozen=True)
class DemoRequest:
    key: str
    buyer: str
    title: str
    sector: str
    amount: str
    target_price: str | None
    age_days: int
    duration_days: int
    description: str = ""
    # Each negotiation begins with the supplier's revision. An awarded request goes to the first.
    negotiations: tuple[tuple[DemoRevision, ...], ...] = ()
    status: str = "open"
    attachment_lines: tuple[str, ...] = ()


# fmt: off
DEMO_REQUESTS = [
    DemoRequest("hazelnuts", "aigerim", "Ядро фундука, 13-15 мм", "food", "4 tonne", "7000", 40, 14, status="expired",
                negotiations=((DemoRevision("gunel", "7600 USD", 12, "FCA Zaqatala"),),)),
    DemoRequest("travertine", "aigerim", "Травертиновая плитка для фасада", "construction", "1800 square_metre", "17", 30, 14, status="awarded",
                negotiations=((DemoRevision("kerem", "19.5 USD", 30, "CPT Almaty", "Ahşap kasalarda, kırılmaya karşı sigortalı olarak gönderiyoruz."),
                               DemoRevision("aigerim", "18 USD", 25, "CPT Almaty", payment_terms="Аккредитив по предъявлении")),
                              (DemoRevision("yerlan", "10400 KZT", 40, "DAP Алматы"),))),
    DemoRequest("ikat", "deniz", "Perakende için ipek ikat kumaş", "textiles", "600 metre", "10", 26, 10, status="awarded",
                negotiations=((DemoRevision("dilnoza", "11 USD", 20, "CIP Girne"),), (DemoRevision("elif", "13.4 USD", 12, "DAP Girne"),))),
    DemoRequest("polypropylene", "deniz", "Polipropilen granül, rafya tipi", "plastics", "40 tonne", "1000", 22, 20, status="awarded",
                negotiations=((DemoRevision("merdan", "1040 USD", 25, "CFR Gazimağusa"),),)),
    DemoRequest("boxes", "merdan", "Гофрокороба с печатью", "packaging", "30000 piece", None, 15, 20, status="closed"),
    DemoRequest("rebar", "jasur", "Арматура А500, 16 мм", "metals", "240 tonne", "560", 7, 21,
                negotiations=((DemoRevision("yerlan", "295000 KZT", 14, "DAP Toshkent"),),)),
    DemoRequest("forklift", "aigerim", "Электропогрузчик, 2,5 тонны", "machinery", "2 piece", None, 6, 26),
    DemoRequest("apricots", "aigerim", "Курага, калибр 2, в коробах по 12,5 кг", "food", "18 tonne", "4900", 5, 17,
                "Новый урожай. Нужны фитосанитарный сертификат и маркировка на русском языке."),
    DemoRequest("denim", "aigerim", "Джинсовая ткань, 12 унций, индиго", "textiles", "12000 metre", "3.2", 3, 9,
                "100% хлопок, ширина 150 см, санфоризованная. Для пошива спецодежды. До заказа нужен образец 2 метра.",
                attachment_lines=("Состав: 100% хлопок", "Плотность: 12 унций", "Ширина: 150 см", "Усадка: не более 3%"),
                negotiations=((DemoRevision("elif", "3.35 USD", 28, "FCA Bursa", payment_terms="%30 peşin, kalanı yüklemeden önce"),
                               DemoRevision("aigerim", "2.95 USD", 21, "FCA Bursa", "Планируем заказывать каждый квартал.", "%30 peşin, kalanı yüklemeden önce"),
                               DemoRevision("elif", "3.05 USD", 21, "FCA Bursa", "Bu bizim son fiyatımız. Numuneyi yarın gönderebiliriz.", "%30 peşin, kalanı yüklemeden önce")),
                              (DemoRevision("dilnoza", "41500 UZS", 9, "DAP Алматы", "Ткань есть на складе, доставим своим транспортом."),
                               DemoRevision("aigerim", "39400 UZS", 9, "DAP Алматы")),
                              (DemoRevision("leyla", "5.8 AZN", 30, "CPT Aktau", payment_terms="Təqdim edildikdə ödənilən akkreditiv"),))),
    DemoRequest("towels", "tural", "Otel üçün dəsmal, 500 q/m²", "textiles", "8000 piece", "2.4", 2, 5,
                "Ağ, 70×140 sm, loqo tikməsi ilə. Sənaye yumasına davamlı olmalıdır.",
                negotiations=((DemoRevision("elif", "2.7 USD", 18, "DAP Bakı"),
                               DemoRevision("tural", "2.45 USD", 18, "DAP Bakı", "Miqdarı artırsaq, bu qiymət mümkündürmü?", quantity="10000")),
                              (DemoRevision("leyla", "4.3 AZN", 10, "DAP Bakı"),))),
    DemoRequest("yarn", "nurlan", "Пряжа хлопковая Ne 30/1, гребенная", "textiles", "20 tonne", None, 1, 23),
    DemoRequest("honey", "aigerim", "Горный мёд в банках по 500 г", "food", "3000 piece", "3", 1, 21, status="draft"),
]
# fmt: on


def seed_trade(context: SeedContext) -> None:
    for demo in DEMO_REQUESTS:
        with backdate(days=demo.age_days):
            request = create_demo_request(context, demo)
        for index, revisions in enumerate(demo.negotiations):
            seed_negotiation(context, demo, request, revisions, start_hour=2.4 + 3.1 * index)
        if demo.status == "awarded":
            with backdate(days=demo.age_days - 2):
                award_first_offer(context, demo)
        elif demo.status in ("closed", "expired"):
            with backdate(days=demo.age_days - min(demo.duration_days + 1, demo.age_days - 1)):
                end_request(request, demo.status)


def create_demo_request(context: SeedContext, demo: DemoRequest) -> TradeRequest:
    buyer = context.members[demo.buyer]
    quantity, unit = demo.amount.split()
    body: dict[str, Any] = {
        "clientId": str(uuid4()),
        "title": demo.title,
        "description": demo.description,
        "sector": demo.sector,
        "quantity": quantity,
        "unit": unit,
        "targetPrice": demo.target_price,
        "currency": "USD",
        "deliveryCountry": buyer.country,
        "deadline": (get_utc_now() + timedelta(days=demo.duration_days)).date().isoformat(),
        "publish": demo.status != "draft",
    }
    if demo.attachment_lines:
        content = render_document(demo.title, list(demo.attachment_lines))
        body["attachmentIds"] = [upload_demo_file(buyer, "request_attachment", "Спецификация.pdf", content)]
    return request_services.create_request(buyer, **RequestCreateSchema().load(body))


def seed_negotiation(
    context: SeedContext,
    demo: DemoRequest,
    request: TradeRequest,
    revisions: tuple[DemoRevision, ...],
    start_hour: float,
) -> None:
    offer_key = f"{demo.key}/{revisions[0].author}"
    for index, revision in enumerate(revisions):
        author, terms = context.members[revision.author], load_terms(demo, revision)
        with backdate(days=demo.age_days, hours=-(start_hour + index * HOURS_BETWEEN_REVISIONS)):
            if index == 0:
                context.offers[offer_key] = offer_services.submit_offer(author, request.id, **terms)
            else:
                offer_services.counter_offer(author, context.offers[offer_key].id, revision_number=index, **terms)


def load_terms(demo: DemoRequest, revision: DemoRevision) -> dict[str, Any]:
    unit_price, currency = revision.price.split()
    incoterm, location = revision.delivery.split()
    return OfferCreateSchema().load(
        {
            "clientId": str(uuid4()),
            "unitPrice": unit_price,
            "currency": currency,
            "quantity": revision.quantity or demo.amount.split()[0],
            "leadTimeDays": revision.lead_time_days,
            "incoterm": incoterm,
            "incotermLocation": location,
            "paymentTerms": revision.payment_terms,
            "note": revision.note,
        }
    )


def award_first_offer(context: SeedContext, demo: DemoRequest) -> None:
    supplier_key = demo.negotiations[0][0].author
    offer = context.offers[f"{demo.key}/{supplier_key}"]
    acceptor = context.members[demo.buyer if offer.status == "sent" else supplier_key]
    offer_services.accept_offer(acceptor, offer.id, revision_number=offer.revision_count)

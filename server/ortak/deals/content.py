"""What the negotiation record says, as text that is ready to lay out."""

from ortak.clock import get_utc_now
from ortak.companies.models import Company
from ortak.database import get_record
from ortak.deals.formatter import RecordFormatter
from ortak.deals.parts import Block, LabelledText, Party, RecordContent
from ortak.rows import Row
from ortak.trade.models import TradeRequest
from ortak.trade.views import OfferView
from ortak.translation.services import get_stored_translations
from ortak.users.current import Caller
from ortak.users.models import User


def build_record_content(reader: Caller, offer: OfferView) -> RecordContent:
    formatter = RecordFormatter(get_record(User, reader.id))
    labels = formatter.labels
    request = get_record(TradeRequest, offer["request_id"])
    translations = get_stored_translations(
        "revision", [revision.id for revision in offer["revisions"]], reader.language
    )
    revision_blocks = [
        _describe_revision(formatter, request, revision, translations.get(revision.id, {}))
        for revision in offer["revisions"]
    ]
    return RecordContent(
        title=labels["title"],
        subtitle=labels["numbers"].format(request_id=request.id, offer_id=offer["id"]),
        footer=labels["footer"].format(time=formatter.format_time(get_utc_now()), zone=formatter.time_zone),
        language=reader.language,
        parties=[
            _describe_party(formatter, "buyer", request.company),
            _describe_party(formatter, "supplier", offer["supplier"]),
        ],
        blocks_by_section={
            labels["request"]: [_describe_request(formatter, request)],
            labels["revisions"]: revision_blocks,
            labels["decision"]: _describe_outcome(formatter, request, offer),
        },
    )


def _describe_party(formatter: RecordFormatter, side: str, company: Company | Row) -> Party:
    labels = formatter.labels
    location = ", ".join(filter(None, [company.city, labels[f"country.{company.country}"]]))
    return Party(labels[side], company.name, f"{location} · {labels['verified']}" if company.verified else location)


def _describe_request(formatter: RecordFormatter, request: TradeRequest) -> Block:
    # A request that has an offer was published, and so is complete.
    assert request.quantity and request.unit and request.currency and request.deadline and request.published_at  # noqa: PT018
    labels = formatter.labels
    target_price = request.target_price and formatter.format_unit_price(
        request.target_price, request.currency, request.unit
    )
    translation = get_stored_translations("request", [request.id], formatter.language).get(request.id, {})
    return Block(
        heading=request.title,
        aside=formatter.format_time(request.published_at),
        facts=[
            (labels["quantity"], formatter.format_quantity(request.quantity, request.unit)),
            (labels["target_price"], target_price or "—"),
            (labels["delivery_country"], labels[f"country.{request.delivery_country}"]),
            (labels["deadline"], formatter.format_date(request.deadline)),
        ],
        paragraphs=_drop_empty(
            ("", request.description),
            (
                labels["machine_translation"],
                "\n".join(translation.get(name, "") for name in ("title", "description")).strip(),
            ),
            (labels["attachments"], ", ".join(media.file_name for media in request.attachments)),
        ),
    )


def _describe_revision(
    formatter: RecordFormatter, request: TradeRequest, revision: Row, translation: dict[str, str]
) -> Block:
    labels = formatter.labels
    return Block(
        heading=f"{revision.n} · {formatter.format_member_name(revision.author)} ({labels[revision.side]})",
        aside=formatter.format_time(revision.created_at),
        facts=_list_terms(formatter, request, revision),
        paragraphs=_drop_empty(
            (labels["payment_terms"], revision.payment_terms),
            (labels["machine_translation"], translation.get("paymentTerms", "")),
            (labels["note"], revision.note),
            (labels["machine_translation"], translation.get("note", "")),
        ),
    )


def _describe_outcome(formatter: RecordFormatter, request: TradeRequest, offer: OfferView) -> list[Block]:
    labels = formatter.labels
    decision = offer["decision"]
    if decision is None:
        return [Block(labels["undecided"])]
    author_name = decision["author"] and formatter.format_member_name(decision["author"])
    decision_block = Block(
        " · ".join(filter(None, [labels[decision["kind"]], author_name])), formatter.format_time(decision["at"])
    )
    if decision["kind"] != "accepted":
        return [decision_block]
    revision = offer["revisions"][-1]
    agreed_terms = Block(
        heading=labels["agreed_terms"].format(n=revision.n),
        facts=_list_terms(formatter, request, revision),
        paragraphs=_drop_empty((labels["payment_terms"], revision.payment_terms)),
        is_highlighted=True,
    )
    return [decision_block, agreed_terms]


def _list_terms(formatter: RecordFormatter, request: TradeRequest, revision: Row) -> list[LabelledText]:
    assert request.unit is not None
    labels = formatter.labels
    return _drop_empty(
        (labels["unit_price"], formatter.format_unit_price(revision.unit_price, revision.currency, request.unit)),
        (labels["quantity"], formatter.format_quantity(revision.quantity, request.unit)),
        (labels["lead_time"], str(revision.lead_time_days)),
        (labels["incoterm"], f"{revision.incoterm} {revision.incoterm_location}".strip()),
        (labels["total"], formatter.format_money(revision.total, revision.currency)),
        (labels["valid_until"], formatter.format_date(revision.valid_until) if revision.valid_until else ""),
    )


def _drop_empty(*entries: LabelledText) -> list[LabelledText]:
    return [(label, text) for label, text in entries if text]

"""Selin's work: two open report cases, a dismissed one, and a suspended spammer."""

from uuid import uuid4

from dev.seed.context import SeedContext, backdate, upload_demo_file
from ortak.database import db
from ortak.feed.services import create_post
from ortak.moderation.applications import decide_application
from ortak.moderation.report_decisions import decide_report_case
from ortak.reports.models import ReportCase
from ortak.reports.services import create_report
from ortak.users.models import User
from ortak.users.services import update_account

# A reporter's member key, reason and comment.
DemoReport = tuple[str, str, str]


def approve_demo_case(context: SeedContext, category: str, case_id: int) -> None:
    decide_application(context.members["selin"], category, case_id, version=1, outcome="approved")


def seed_moderation(context: SeedContext) -> None:
    moderator = context.members["selin"]
    with backdate(days=9):
        case = report_target(context, "product", context.products["marble"].id, [("yerlan", "other", "Цена занижена.")])
        note = "A low price is not a breach of the rules."
        decide_report_case(moderator, case.id, version=case.version, outcome="dismissed", reason=note)
    with backdate(days=4):
        post_id = publish_post(
            create_author("Orhan Kaya", "Yatırım danışmanı"), "Ayda %40 garantili kazanç! Bana yazın."
        )
        case = report_target(context, "post", post_id, [("kerem", "spam", ""), ("zeynep", "fraud", "")])
        reason = "Garantili kazanç vaat eden yatırım ilanlarına izin verilmez."
        decide_report_case(moderator, case.id, version=2, outcome="upheld", reason=reason, suspend_author=True)
    with backdate(hours=26):
        comment = "Bu fotoğrafı başka bir üreticinin sitesinde gördüm."
        report_target(context, "product", context.products["felt_rug"].id, [("deniz", "impersonation", comment)])
    with backdate(hours=3):
        text = "Арматура на 45% ниже рынка! Только сегодня, 100% предоплата на личную карту. Документы потом."
        post_id = publish_post(create_author("Виктор Ким", "Поставки металла"), text, "steel_rebar.jpg")
        reports = [
            ("yerlan", "fraud", "Это фото нашего склада. Такой цены не бывает."),
            ("jasur", "fraud", "Просит предоплату на карту без договора."),
            ("kerem", "spam", ""),
        ]
        report_target(context, "post", post_id, reports)


def create_author(name: str, title: str) -> User:
    user = User(email=f"{uuid4().hex}@example.com", language="ru")
    db.session.add(user)
    db.session.flush()
    card = {"name": name, "title": title, "country": "TR", "city": "İstanbul", "sectors": ["metals"]}
    return update_account(user, card)


def publish_post(author: User, text: str, *photo_names: str) -> int:
    photo_ids = [upload_demo_file(author, "post_photo", name) for name in photo_names]
    return create_post(author, client_id=str(uuid4()), sectors=["metals"], text=text, photo_ids=photo_ids)


def report_target(context: SeedContext, target_type: str, target_id: int, reports: list[DemoReport]) -> ReportCase:
    for key, reason, comment in reports:
        report = create_report(
            context.members[key], target_type=target_type, target_id=target_id, reason=reason, comment=comment
        )
    return report.case

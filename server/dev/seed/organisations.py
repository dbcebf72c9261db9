"""The demo's organisations, all fictional. One waits for the moderator."""

from dataclasses import dataclass
from uuid import uuid4

from dev.seed.context import SeedContext, backdate
from dev.seed.moderation import approve_demo_case
from ortak.organisations.joining import approve_join_request, request_membership
from ortak.organisations.models import Organisation
from ortak.organisations.services import create_organisation


@dataclass(frozen=True)
class DemoOrganisation:
    key: str
    name: str
    kind: str
    # Member keys; the first is the admin.
    members: str
    applicants: str
    description: str
    is_pending: bool = False


# fmt: off
DEMO_ORGANISATIONS = [
    DemoOrganisation("bursa_textile", "Uludağ Dokuma İhracatçıları Birliği", "association",
                     "elif burak leyla dilnoza murat kerem", "nurlan zeynep",
                     "Bursa ve çevresindeki kumaş, iplik ve ev tekstili ihracatçılarını bir araya getiriyoruz. "
                     "Orta Asya'ya ticaret heyetleri ve ortak fuar stantları düzenliyoruz."),
    DemoOrganisation("almaty_chamber", "Торговая палата «Жетысу»", "chamber",
                     "aigerim yerlan madina jasur", "aizada",
                     "Помогаем компаниям Алматы находить поставщиков, оформлять сертификаты происхождения и "
                     "выходить на новые рынки."),
    DemoOrganisation("silk_road", "Middle Corridor Shippers", "community",
                     "murat resad elif aigerim dilnoza merdan deniz yerlan selin", "",
                     "A community of those who ship along the Middle Corridor. We share freight rates, border "
                     "waiting times and reliable carriers."),
    DemoOrganisation("baku_exporters", "Xəzər İxracatçılar Assosiasiyası", "association",
                     "resad gunel leyla tural", "dilnoza",
                     "Azərbaycanın qida və kənd təsərrüfatı ixracatçılarına gömrük, sertifikatlaşdırma və "
                     "logistika məsələlərində dəstək veririk."),
    DemoOrganisation("kyrgyz_crafts", "Ассоциация ремесленников «Шырдак»", "association",
                     "nurlan", "",
                     "Представляем мастеров войлока, ковров и вышивки Кыргызстана и помогаем им находить "
                     "покупателей за рубежом.",
                     is_pending=True),
]
# fmt: on


def seed_organisations(context: SeedContext) -> None:
    for demo in DEMO_ORGANISATIONS:
        with backdate(days=1 if demo.is_pending else 80):
            organisation = context.organisations[demo.key] = create_demo_organisation(context, demo)
        with backdate(hours=20):
            for key in demo.applicants.split():
                request_membership(context.members[key], organisation.id)


def create_demo_organisation(context: SeedContext, demo: DemoOrganisation) -> Organisation:
    admin, *members = (context.members[key] for key in demo.members.split())
    values = {"name": demo.name, "kind": demo.kind, "description": demo.description}
    organisation = create_organisation(admin, client_id=str(uuid4()), country=admin.country, city=admin.city, **values)
    if organisation.is_pending and not demo.is_pending:
        approve_demo_case(context, "organisation", organisation.id)
    for member in members:
        request_membership(member, organisation.id)
        approve_join_request(admin, organisation.id, member.id)
    return organisation

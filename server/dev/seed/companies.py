"""The demo's companies, all fictional. A company has the key of its admin, and is in that member's city."""

from dataclasses import dataclass

from dev.seed.context import SeedContext, backdate, upload_demo_file
from ortak.companies.invitations import accept_invitation, invite_team_member
from ortak.companies.services import create_company


@dataclass(frozen=True)
class DemoCompany:
    key: str
    name: str
    sectors: str
    cover_file_name: str | None
    description: str


# fmt: off
DEMO_COMPANIES = [
    DemoCompany("aigerim", "Алатау Трейд", "textiles food construction", "cover_warehouse.jpg",
                "Оптовый импортёр в Алматы. С 2012 года поставляем ткани, продукты и стройматериалы фабрикам и торговым сетям Казахстана."),
    DemoCompany("elif", "Bursa Tekstil", "textiles apparel", "cover_fabric_rolls.jpg",
                "1994'ten beri denim, havlu ve iplik üretiyoruz. Kendi boyahanemizle aylık 400.000 metre kapasiteye sahibiz; numuneleri üç günde gönderiyoruz."),
    DemoCompany("dilnoza", "Margilon Ipak", "textiles apparel", "cover_fabric_rolls.jpg",
                "Семейная ткацкая мануфактура в Маргилане. Адрас и атлас ткём вручную, хлопковые ткани выпускаем на своей фабрике."),
    DemoCompany("kerem", "Afyon Mermer", "construction mining", "cover_containers.jpg",
                "İscehisar'daki iki ocağımızdan blok, plaka ve fayans üretiyoruz. Yüklemeleri İzmir Limanı'ndan yapıyoruz."),
    DemoCompany("zeynep", "Malatya Kayısı", "food agriculture", "cover_warehouse.jpg",
                "300 üreticiyle çalışan kuru meyve ihracatçısıyız. Tesisimizde lazerli ayıklama ve soğuk depo bulunur."),
    DemoCompany("leyla", "Gəncə Pambıq", "textiles agriculture", "cover_fabric_rolls.jpg",
                "Azərbaycan pambığını tarladan parçaya qədər emal edirik. Dəmir yolu ilə Orta Asiyaya və Türkiyəyə göndəririk."),
    DemoCompany("tural", "Xəzər Otelləri", "tourism textiles food", "cover_containers.jpg",
                "Bakı və Qəbələdə altı otel idarə edirik. Tekstil və ərzaq üzrə uzunmüddətli təchizatçılar axtarırıq."),
    DemoCompany("gunel", "Zaqatala Fındığı", "food agriculture", None,
                "Böyük Qafqazın ətəklərindəki öz bağlarımızdan fındıq və bal."),
    DemoCompany("yerlan", "Сарыарқа Металл", "metals construction", "cover_steel_yard.jpg",
                "Прокатный завод и металлобаза в Караганде. На складе 8 000 тонн; отгружаем вагонами и автотранспортом."),
    DemoCompany("madina", "Қостанай Астық", "agriculture food", "cover_containers.jpg",
                "Экспортёр зерна с собственным элеватором и подъездными путями. Каждую партию проверяем в аккредитованной лаборатории."),
    DemoCompany("jasur", "Toshkent Kabel", "metals electronics energy", "cover_steel_yard.jpg",
                "Выпускаем силовой кабель из узбекской меди и алюминиевый профиль для строительства."),
    DemoCompany("nurlan", "Ала-Тоо Кийиз", "textiles food", None,
                "Кооператив из 40 мастеров по войлоку и пчеловодов Нарынской области."),
    DemoCompany("merdan", "Hazar Polimer", "plastics chemicals", "cover_containers.jpg",
                "Поставляем полипропилен и полиэтилен через порт Туркменбаши и по железной дороге."),
    DemoCompany("deniz", "Girne Ambalaj", "packaging food", "cover_warehouse.jpg",
                "Narenciye ve gıda ihracatçıları için baskılı oluklu mukavva koli üretiyoruz."),
]
# fmt: on


def seed_companies(context: SeedContext) -> None:
    with backdate(days=110):
        for company in DEMO_COMPANIES:
            admin = context.members[company.key]
            values = {
                "name": company.name,
                "description": company.description,
                "country": admin.country,
                "city": admin.city,
                "sectors": company.sectors.split(),
                "cover_id": company.cover_file_name and upload_demo_file(admin, "cover", company.cover_file_name),
            }
            context.companies[company.key] = create_company(admin, values)

    with backdate(days=100):
        admin, colleague = context.members["elif"], context.members["burak"]
        invitation = invite_team_member(admin, context.companies["elif"].id, invitee_id=colleague.id, role="member")
        accept_invitation(colleague, invitation.id)

    with backdate(days=1):
        invitee_id = context.members["resad"].id
        invite_team_member(
            context.members["leyla"], context.companies["leyla"].id, invitee_id=invitee_id, role="member"
        )

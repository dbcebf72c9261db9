"""The demo's members, all fictional. Those with a `login_description` are offered on the preview page."""

from dataclasses import dataclass

from dev.seed.context import SeedContext, backdate
from ortak.database import db
from ortak.users.models import User
from ortak.users.services import update_account


@dataclass(frozen=True)
class DemoMember:
    key: str
    name: str
    title: str
    country: str
    city: str
    language: str
    sectors: str
    phone: str | None = None
    login_description: str | None = None

    @property
    def email(self) -> str:
        return f"{self.key}@example.com"

    def describe_login(self) -> dict[str, str | None]:
        return {
            "name": self.name,
            "description": self.login_description,
            "phone": self.phone,
            "email": self.email,
            "country": self.country,
            "language": self.language,
        }


# fmt: off
DEMO_MEMBERS = [
    DemoMember("aigerim", "Айгерим Сапарова", "Директор по закупкам", "KZ", "Алматы", "ru", "textiles food construction",
               "+77010000001", "Buyer in Almaty with open negotiations"),
    DemoMember("elif", "Elif Yılmaz", "İhracat müdürü", "TR", "Bursa", "tr", "textiles apparel logistics",
               "+905320000001", "Verified textile supplier in Bursa"),
    DemoMember("dilnoza", "Dilnoza Karimova", "Основатель", "UZ", "Marg‘ilon", "ru", "textiles apparel",
               "+998900000001", "Textile supplier in Margilan"),
    DemoMember("resad", "Rəşad Məmmədov", "Gömrük brokeri", "AZ", "Bakı", "az", "logistics business_services",
               "+994502000001", "Certified customs broker in Baku"),
    DemoMember("selin", "Selin Aydın", "Trust and safety lead", "TR", "İstanbul", "en", "business_services",
               "+905320000002", "Moderator"),
    DemoMember("burak", "Burak Şahin", "Satış uzmanı", "TR", "Bursa", "tr", "textiles"),
    DemoMember("kerem", "Kerem Demir", "Satış müdürü", "TR", "Afyonkarahisar", "tr", "construction mining"),
    DemoMember("zeynep", "Zeynep Işık", "Genel müdür", "TR", "Malatya", "tr", "food agriculture"),
    DemoMember("murat", "Murat Öztürk", "Dış ticaret danışmanı", "TR", "Mersin", "tr", "business_services logistics"),
    DemoMember("leyla", "Leyla Əliyeva", "İxrac üzrə menecer", "AZ", "Gəncə", "az", "textiles agriculture"),
    DemoMember("tural", "Tural Hüseynov", "Satınalma rəhbəri", "AZ", "Bakı", "az", "tourism textiles food"),
    DemoMember("gunel", "Günel Quliyeva", "Təsisçi", "AZ", "Zaqatala", "az", "food agriculture"),
    DemoMember("yerlan", "Ерлан Жақсыбеков", "Коммерческий директор", "KZ", "Қарағанды", "ru", "metals construction"),
    DemoMember("madina", "Мадина Оспанова", "Менеджер по экспорту", "KZ", "Қостанай", "ru", "agriculture food"),
    DemoMember("jasur", "Jasur Toshmatov", "Директор по продажам", "UZ", "Toshkent", "ru", "metals electronics energy"),
    DemoMember("nurlan", "Нурлан Асанов", "Директор", "KG", "Бишкек", "ru", "textiles food"),
    DemoMember("aizada", "Айзада Токтогулова", "Переводчик", "KG", "Ош", "ru", "business_services"),
    DemoMember("merdan", "Merdan Annaýew", "Начальник отдела экспорта", "TM", "Aşgabat", "ru", "plastics chemicals"),
    DemoMember("deniz", "Deniz Özkan", "Kurucu ortak", "CY-N", "Girne", "tr", "packaging food"),
]
# fmt: on


def seed_members(context: SeedContext) -> None:
    with backdate(days=120):
        for member in DEMO_MEMBERS:
            user = User(phone=member.phone, email=member.email, language=member.language)
            db.session.add(user)
            db.session.flush()
            card = {"name": member.name, "title": member.title, "country": member.country, "city": member.city}
            context.members[member.key] = update_account(user, {**card, "sectors": member.sectors.split()})
    context.members["selin"].is_moderator = True

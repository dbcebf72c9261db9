"""The demo's posts and stories, all fictional."""

from dataclasses import dataclass
from uuid import uuid4

from dev.seed.context import SeedContext, backdate, upload_demo_file
from ortak.database import get_record
from ortak.feed.models import Post
from ortak.feed.services import create_post


@dataclass(frozen=True)
class DemoPost:
    key: str
    author: str
    age_hours: int
    sectors: str
    file_names: str
    text: str
    is_story: bool = False
    organisation: str | None = None
    is_public: bool = True


# Oldest first, because feeds are ordered by id.
# fmt: off
DEMO_POSTS = [
    DemoPost("rebar", "yerlan", 70, "metals construction", "steel_rebar.jpg cover_steel_yard.jpg",
             "Арматура А500С снова на складе. Отгружаем вагонами из Караганды, от 60 тонн."),
    DemoPost("polymer", "merdan", 52, "plastics chemicals packaging", "polymer_granules.jpg",
             "Открыли приём заказов на полипропилен на второй квартал. Отгрузка из порта Туркменбаши."),
    DemoPost("corridor", "murat", 46, "logistics business_services", "cover_containers.jpg",
             "The wait for the Baku–Aktau ferry is 3 days this week. Book your container slots early.",
             organisation="silk_road"),
    DemoPost("hazelnuts", "gunel", 40, "food agriculture", "hazelnuts.jpg",
             "Zaqatala fındığının yeni məhsulu çeşidləndi. Nümunələri pulsuz göndəririk."),
    DemoPost("boxes", "deniz", 31, "packaging food", "cardboard_boxes.jpg cover_warehouse.jpg",
             "Girne'deki yeni baskı hattımız devrede. Logolu ihracat kolilerini 10 günde teslim ediyoruz."),
    DemoPost("customs", "resad", 27, "logistics business_services textiles", "",
             "İlk dəfə ixrac edənlər üçün üç məsləhət:\n\n1. HS kodunu müqavilədən əvvəl dəqiqləşdirin.\n2. "
             "Fakturada və qablaşdırma vərəqində çəkilər eyni olsun.\n3. Mənşə sertifikatını yükləmədən əvvəl "
             "alın.\n\nSərhəddəki gecikmələrin çoxu bu üç səbəbdən yaranır. Suallarınızı mənə yaza bilərsiniz."),
    DemoPost("chamber", "aigerim", 22, "food construction textiles", "",
             "Семинар по сертификатам происхождения для членов палаты пройдёт в пятницу в 10:00.",
             organisation="almaty_chamber", is_public=False),
    DemoPost("felt", "nurlan", 19, "textiles", "felt_rug.jpg kilim_carpet.jpg",
             "Наши мастерицы из Нарына подготовили 40 шырдаков на экспорт. Натуральная шерсть, ручная работа."),
    DemoPost("delegation", "elif", 14, "textiles apparel", "cover_fabric_rolls.jpg",
             "Taşkent ticaret heyetimiz için başvurular başladı. 12 firmalık yerimiz var.",
             organisation="bursa_textile"),
    DemoPost("loom", "elif", 9, "textiles apparel", "video_fabric.mp4",
             "Yeni sezon kumaşlarımız dokumadan çıktı. Kartela isteyenler bize yazabilir."),
    DemoPost("showroom", "leyla", 5, "textiles", "cotton_yarn.jpg denim_fabric.jpg cotton_towels.jpg",
             "Gəncədəki fabrikimizdə iplikdən parçaya qədər hər şeyi özümüz istehsal edirik. Ziyarətə "
             "gözləyirik."),
    DemoPost("adras", "dilnoza", 2, "textiles apparel", "ikat_silk.jpg",
             "Весенняя коллекция адраса готова. Образцы отправляем в Бурсу и Алматы."),
    DemoPost("pipes_story", "yerlan", 8, "metals construction", "steel_pipes.jpg",
             "Трубы сегодня уходят в Бишкек.",
             is_story=True),
    DemoPost("port_story", "resad", 7, "logistics textiles", "cover_containers.jpg",
             "Ələt limanında bu gün növbə yoxdur.",
             is_story=True),
    DemoPost("apricots_story", "zeynep", 6, "food agriculture", "dried_apricots.jpg",
             "Günün ilk partisi paketlemeye hazır.",
             is_story=True),
    DemoPost("marble_story", "kerem", 4, "construction mining", "marble_slab.jpg travertine_tiles.jpg",
             "Ocaktan yeni çıkan bloklardan kestiğimiz plakalar.",
             is_story=True),
    DemoPost("ikat_story", "dilnoza", 3, "textiles apparel", "ikat_silk.jpg",
             "Новый узор. Как вам?",
             is_story=True),
    DemoPost("fair_story", "dilnoza", 1, "textiles apparel", "",
             "Завтра мы на выставке в Ташкенте, стенд B14. Приходите!",
             is_story=True),
]
# fmt: on


def seed_feed(context: SeedContext) -> None:
    for demo in DEMO_POSTS:
        with backdate(hours=demo.age_hours):
            context.posts[demo.key] = get_record(Post, create_demo_post(context, demo))


def create_demo_post(context: SeedContext, demo: DemoPost) -> int:
    author = context.members[demo.author]
    has_video = demo.file_names.endswith(".mp4")
    purpose = "post_video" if has_video else "post_photo"
    media_ids = [upload_demo_file(author, purpose, file_name) for file_name in demo.file_names.split()]
    return create_post(
        author,
        client_id=str(uuid4()),
        sectors=demo.sectors.split(),
        text=demo.text,
        photo_ids=None if has_video else media_ids,
        video_id=media_ids[0] if has_video else None,
        is_story=demo.is_story,
        organisation_id=context.organisations[demo.organisation].id if demo.organisation else None,
        is_public=demo.is_public,
    )

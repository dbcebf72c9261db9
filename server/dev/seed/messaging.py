"""Demo conversations, oldest first. Their translations are in dev/fakes/translations/messaging.json."""

from dataclasses import dataclass
from io import BytesIO
from typing import Any
from uuid import uuid4

from PIL import Image

from dev.seed.context import DEMO_MEDIA_DIRECTORY, SeedContext, backdate, upload_demo_file
from ortak.messaging.conversations import mark_conversation_read
from ortak.messaging.services import NewMessage, send_message
from ortak.users.models import User


@dataclass(frozen=True)
class DemoMessage:
    """`subject` is the key of a product or an offer, or the name of a file."""

    hours_ago: float
    sender: str
    recipient: str
    text: str | None
    type: str = "text"
    subject: str = ""
    is_unread: bool = False


# fmt: off
DEMO_MESSAGES = [
    DemoMessage(210, "aigerim", "merdan", "Когда партия гранул будет готова к отгрузке?"),
    DemoMessage(150, "aigerim", "kerem", "Пришлите, пожалуйста, актуальные цены на травертин."),
    DemoMessage(148, "kerem", "aigerim", None, "file", "Traverten kataloğu.pdf"),
    DemoMessage(75, "aigerim", "nurlan", "Отправила договор по электронной почте."),
    DemoMessage(74, "nurlan", "aigerim", "Спасибо, договор получил."),
    DemoMessage(50, "tural", "elif", "Otelimiz üçün 3000 dəsmala ehtiyacımız var.", "product", "towels", is_unread=True),
    DemoMessage(30, "aigerim", "resad", "Какие документы нужны для транзита через Баку?"),
    DemoMessage(29, "resad", "aigerim", "İnvoys, qablaşdırma vərəqi, CMR və mənşə sertifikatı lazımdır."),
    DemoMessage(27, "aigerim", "elif", "Здравствуйте! Можете отправить образец в Алматы?", "product", "denim"),
    DemoMessage(26.8, "elif", "aigerim", "Merhaba! Elbette, hangi renkleri istersiniz?"),
    DemoMessage(26.7, "aigerim", "elif", "Тёмно-синий и чёрный, по 2 метра."),
    DemoMessage(26.5, "elif", "aigerim", "Lacivert topumuz bu.", "image", "denim_fabric.jpg"),
    DemoMessage(1.2, "dilnoza", "aigerim", "Добрый день! Наше предложение действует 15 дней.", "offer", "denim/dilnoza", is_unread=True),
    DemoMessage(0.5, "elif", "aigerim", "Numuneyi yarın gönderebiliriz.", is_unread=True),
    DemoMessage(0.49, "elif", "aigerim", "Adresinizi yazar mısınız?", is_unread=True),
]
# fmt: on


def seed_messaging(context: SeedContext) -> None:
    for demo in DEMO_MESSAGES:
        sender, recipient = context.members[demo.sender], context.members[demo.recipient]
        with backdate(hours=demo.hours_ago):
            content = prepare_content(context, sender, demo)
            message = send_message(sender, NewMessage(str(uuid4()), recipient.id, demo.type, demo.text, **content))
            if not demo.is_unread:
                mark_conversation_read(recipient, sender.id, message.sequence)


def prepare_content(context: SeedContext, sender: User, demo: DemoMessage) -> dict[str, Any]:
    match demo.type:
        case "product":
            return {"ref_id": context.products[demo.subject].id}
        case "offer":
            return {"ref_id": context.offers[demo.subject].id}
        case "image":
            return {"attachment_id": upload_demo_file(sender, "message_image", demo.subject)}
        case "file":
            return {"attachment_id": upload_demo_file(sender, "message_file", demo.subject, build_catalogue_pdf())}
        case _:
            return {}


def build_catalogue_pdf() -> bytes:
    output = BytesIO()
    with Image.open(DEMO_MEDIA_DIRECTORY / "travertine_tiles.jpg") as page:
        page.save(output, "PDF")
    return output.getvalue()

"""Most demo companies are verified. Two wait for the moderator, and two have not applied."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from dev.config import PROJECT_DIRECTORY
from dev.seed.context import SeedContext, backdate, upload_demo_file
from dev.seed.moderation import approve_demo_case
from ortak.verification.models import VerificationCase
from ortak.verification.services import submit_verification

FONT_PATH = PROJECT_DIRECTORY / "assets" / "fonts" / "Inter-Medium.ttf"
PAGE_SIZE = (620, 877)
DOCUMENT_TITLE_BY_LANGUAGE = {"tr": "Vergi levhası", "az": "Reyestrdən çıxarış", "ru": "Справка о регистрации"}
# fmt: off
VERIFIED_TAX_NUMBER_BY_KEY = {
    "aigerim": "120340000001", "elif": "1900000002", "dilnoza": "300000003", "kerem": "0080000004",
    "zeynep": "6110000005", "tural": "1400000061", "yerlan": "090540000007", "madina": "150740000008",
    "jasur": "200000009", "deniz": "MS10010",
}
# fmt: on
PENDING_TAX_NUMBER_BY_KEY = {"gunel": "4100000111", "merdan": "101201000012"}


def seed_verification(context: SeedContext) -> None:
    with backdate(days=95):
        for key, tax_number in VERIFIED_TAX_NUMBER_BY_KEY.items():
            case = submit_demo_case(context, key, tax_number)
            approve_demo_case(context, "verification", case.company_id)
    for index, (key, tax_number) in enumerate(PENDING_TAX_NUMBER_BY_KEY.items()):
        with backdate(days=2 - index):
            submit_demo_case(context, key, tax_number)


def submit_demo_case(context: SeedContext, key: str, tax_number: str) -> VerificationCase:
    admin, company = context.members[key], context.companies[key]
    title = DOCUMENT_TITLE_BY_LANGUAGE[admin.language]
    content = render_document(title, [company.name, company.city, f"№ {tax_number}"])
    document_id = upload_demo_file(admin, "verification_document", f"{title}.pdf", content)
    return submit_verification(admin, company.id, tax_number=tax_number, document_ids=[document_id])


def render_document(title: str, lines: list[str]) -> bytes:
    """Return a one-page PDF that looks like a scanned certificate and is marked as a sample."""
    width, height = PAGE_SIZE
    page = Image.new("RGB", PAGE_SIZE, "ivory")
    draw = ImageDraw.Draw(page)
    draw.rectangle((30, 30, width - 30, height - 30), outline="slategray", width=3)
    draw.text((width / 2, 160), title, "black", ImageFont.truetype(FONT_PATH, 34), anchor="mm")
    font = ImageFont.truetype(FONT_PATH, 24)
    draw.multiline_text((width / 2, 360), "\n".join(lines), "black", font, anchor="mm", spacing=24, align="center")
    draw.circle((width - 170, height - 190), 80, outline="royalblue", width=4)
    draw.text((width - 170, height - 190), "DEMO", "royalblue", font, anchor="mm")
    output = BytesIO()
    page.save(output, "PDF", quality=90)
    return output.getvalue()

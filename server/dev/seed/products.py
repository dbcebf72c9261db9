"""The demo's products, oldest first. Their translations are in dev/fakes/translations/companies.json."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import uuid4

from dev.seed.context import SeedContext, backdate, upload_demo_file
from ortak.products.services import create_product

HIDDEN_PRODUCT_KEYS = {"poplin"}


@dataclass(frozen=True)
class DemoProduct:
    key: str
    company_key: str
    photo_names: str
    sector: str
    hs_code: str
    moq: str
    unit: str
    prices: str
    currency: str
    export_countries: str
    title: str
    description: str


# fmt: off
DEMO_PRODUCTS = [
    DemoProduct("poplin", "elif", "cover_fabric_rolls", "textiles", "520832", "2000", "metre", "1.6 1.9", "EUR", "AZ",
                "Boyalı poplin, yaz koleksiyonu", "Gömleklik kumaş, 24 renk."),
    DemoProduct("kilim", "elif", "kilim_carpet", "textiles", "570210", "50", "square_metre", "28 42", "USD", "KZ AZ UZ",
                "El dokuması yün kilim", "Kök boyalı, Anadolu desenli. Özel ölçü dokunur."),
    DemoProduct("lentils", "madina", "red_lentils", "agriculture", "071340", "22", "tonne", "540 610", "USD", "TR AZ UZ",
                "Чечевица красная, очищенная", "Чистота 99,5%. В биг-бэгах или навалом."),
    DemoProduct("ganja_towels", "leyla", "cotton_towels", "textiles", "630260", "1000", "piece", "3.2 4.4", "AZN", "KZ TM",
                "Pambıq hamam dəsmalı, 70×140", "Yerli pambıqdan, səkkiz rəngdə."),
    DemoProduct("turkish_lentils", "zeynep", "red_lentils", "agriculture", "071340", "1", "container_20ft", "21000 23500", "USD", "AZ CY-N",
                "Kırmızı mercimek, futbol tipi", "Kabuksuz, 25 kg'lık çuvallarda."),
    DemoProduct("ceramic_tiles", "kerem", "ceramic_tiles", "construction", "690723", "300", "square_metre", "11 16", "EUR", "AZ TM CY-N",
                "Desenli seramik karo, 20×20", "Sırlı duvar karosu. Ahşap palette sevk edilir."),
    DemoProduct("yarn", "elif", "cotton_yarn", "textiles", "520523", "2", "tonne", "3400 3750", "USD", "KZ AZ UZ KG",
                "Penye pamuk ipliği, Ne 30/1", "Örme için ring iplik, ham veya boyalı. 1,9 kg'lık bobinlerde."),
    DemoProduct("polyethylene", "merdan", "polymer_granules", "plastics", "390120", "20", "tonne", "980", "USD", "TR UZ",
                "Полиэтилен высокой плотности, плёночный", "Первичная гранула, мешки по 25 кг."),
    DemoProduct("honey", "nurlan", "honey_jars", "food", "040900", "200", "kilogram", "480 620", "KGS", "KZ UZ TR",
                "Горный мёд из Ат-Баши", "Эспарцетовый мёд, собран на высоте 2 000 метров."),
    DemoProduct("aluminium", "jasur", "aluminium_profiles", "metals", "760421", "3", "tonne", "", "USD", "KZ KG",
                "Алюминиевый профиль для окон и фасадов", "Анодированный или с порошковой окраской. Изготовим матрицу по вашему чертежу."),
    DemoProduct("sunflower_oil", "madina", "sunflower_oil", "food", "151219", "18000", "litre", "1.1 1.3", "USD", "UZ KG TM",
                "Масло подсолнечное рафинированное, 1 л", "Срок годности 18 месяцев. Разольём под вашей маркой."),
    DemoProduct("pipes", "yerlan", "steel_pipes cover_steel_yard", "metals", "730630", "20", "tonne", "720 810", "USD", "UZ KG TM AZ",
                "Труба стальная электросварная, 57–219 мм", "По ГОСТ 10704, длина 12 метров."),
    DemoProduct("chestnut_honey", "gunel", "honey_jars", "food", "040900", "100", "kilogram", "24 30", "AZN", "TR KZ",
                "Şabalıd balı", "Süzmə, qızdırılmamış. Şüşə bankada və ya vedrədə."),
    DemoProduct("ganja_denim", "leyla", "denim_fabric", "textiles", "520942", "1500", "metre", "5.4 6.1", "AZN", "KZ TR",
                "İş geyimi üçün denim, 13 oz", "Sıx toxunuşlu, sürtünməyə davamlı. Eni 160 sm."),
    DemoProduct("turkish_hazelnuts", "zeynep", "hazelnuts", "food", "080221", "3", "tonne", "165000 182000", "TRY", "KZ UZ",
                "Kabuklu fındık, tombul", "Yeni mahsul, aflatoksin analiz raporuyla."),
    DemoProduct("travertine", "kerem", "travertine_tiles", "construction", "680291", "400", "square_metre", "18 26", "USD", "KZ AZ UZ TM",
                "Traverten fayans, honlu, 40×60", "Dolgulu, dona dayanıklı. Cephe ve zemin için uygundur."),
    DemoProduct("uzbek_denim", "dilnoza", "denim_fabric", "textiles", "520942", "800", "metre", "37000 42000", "UZS", "KZ KG",
                "Деним стрейч, 10 oz", "Ферганский хлопок и 2% эластана. Доставка в Алматы за пять дней."),
    DemoProduct("towels", "elif", "cotton_towels", "textiles", "630260", "500", "piece", "2.1 2.8", "USD", "KZ AZ CY-N",
                "Otel havlusu, 500 g/m², penye pamuk", "Çift dikişli, endüstriyel yıkamaya dayanıklı. Logonuz nakışla işlenir."),
    DemoProduct("boxes", "deniz", "cardboard_boxes cover_warehouse", "packaging", "481910", "3000", "piece", "14 22", "TRY", "TR AZ",
                "Oluklu mukavva koli, 5 katlı", "İstediğiniz ölçüde, üç renge kadar baskılı."),
    DemoProduct("polypropylene", "merdan", "polymer_granules cover_containers", "plastics", "390210", "20", "tonne", "890 960", "USD", "TR AZ UZ KZ",
                "Полипропилен в гранулах, рафия", "Гомополимер для производства мешков и нитей."),
    DemoProduct("felt_rug", "nurlan", "felt_rug", "textiles", "570490", "10", "piece", "120 260", "USD", "KZ TR AZ",
                "Шырдак, войлочный ковёр", "Из овечьей шерсти, сшит вручную. Каждый ковёр уникален."),
    DemoProduct("cable", "jasur", "copper_cable", "electronics", "854449", "5000", "metre", "11500 13200", "UZS", "KZ KG TM AZ",
                "Кабель медный ВВГнг, 3×2,5 мм²", "Негорючая ПВХ-изоляция. На барабанах или в бухтах."),
    DemoProduct("wheat", "madina", "wheat_grain", "agriculture", "100199", "68", "tonne", "235 260", "USD", "UZ KG TM AZ TR",
                "Пшеница мягкая, 3 класс", "Клейковина от 25%. Отгрузка вагонами-зерновозами."),
    DemoProduct("rebar", "yerlan", "steel_rebar cover_steel_yard", "metals", "721420", "60", "tonne", "285000 310000", "KZT", "UZ KG TM",
                "Арматура А500С, 10–32 мм", "С заводским сертификатом, отгрузка вагонами."),
    DemoProduct("hazelnuts", "gunel", "hazelnuts", "food", "080222", "1", "tonne", "7200 7900", "USD", "TR KZ UZ",
                "Fındıq ləpəsi, Ata-baba, 13–15 mm", "Nəmlik ən çox 6%. 25 kq-lıq vakuum qablaşdırmada."),
    DemoProduct("ganja_yarn", "leyla", "cotton_yarn", "textiles", "520512", "5", "tonne", "2650 2900", "USD", "TR KZ UZ",
                "Kard pambıq ipliyi, Ne 20/1", "Toxuculuq üçün. Hər partiyaya laboratoriya hesabatı verilir."),
    DemoProduct("apricots", "zeynep", "dried_apricots cardboard_boxes", "food", "081310", "2", "tonne", "4700 5300", "USD", "KZ AZ UZ TM",
                "Malatya kuru kayısı, 2 numara", "Yeni hasat, 12,5 kg'lık kolilerde. Her partiyle bitki sağlık sertifikası verilir."),
    DemoProduct("marble", "kerem", "marble_slab travertine_tiles", "construction", "680221", "200", "square_metre", "38 55", "USD", "KZ AZ UZ TM",
                "Afyon beyaz mermer plaka, 2 cm", "Cilalı ve fileli. Her bandılın fotoğrafını yüklemeden önce gönderiyoruz."),
    DemoProduct("ikat", "dilnoza", "ikat_silk cover_fabric_rolls", "textiles", "500720", "120", "metre", "9 14", "USD", "TR KZ AZ KG",
                "Адрас ручного ткачества, шёлк и хлопок", "Шёлк и хлопок поровну, ширина 40 см. В наличии 60 узоров."),
    DemoProduct("denim", "elif", "denim_fabric cover_fabric_rolls cotton_yarn", "textiles", "520942", "1000", "metre", "3 3.6", "USD", "KZ AZ UZ KG",
                "Denim kumaş, 12 oz, indigo", "%100 pamuk, 150 cm en, sanforlu. 100 metrelik toplar hâlinde sevk edilir."),
]
# fmt: on


def seed_products(context: SeedContext) -> None:
    for index, product in enumerate(DEMO_PRODUCTS):
        admin = context.members[product.company_key]
        with backdate(days=90 - index):
            photo_ids = [
                upload_demo_file(admin, "product_photo", f"{name}.jpg") for name in product.photo_names.split()
            ]
            values = {
                "client_id": str(uuid4()),
                "title": product.title,
                "description": product.description,
                "photo_ids": photo_ids,
                "sector": product.sector,
                "hs_code": product.hs_code,
                "moq": Decimal(product.moq),
                "unit": product.unit,
                "currency": product.currency,
                "export_countries": product.export_countries.split(),
                "status": "hidden" if product.key in HIDDEN_PRODUCT_KEYS else "active",
                **dict(zip(("price_min", "price_max"), map(Decimal, product.prices.split()), strict=False)),
            }
            context.products[product.key] = create_product(admin, values)

"""Codes and limits shared with the app, which receives them through `x-reference` in openapi.json."""

from zoneinfo import ZoneInfo

TIME_ZONE_BY_COUNTRY = {
    "TR": ZoneInfo("Europe/Istanbul"),
    "AZ": ZoneInfo("Asia/Baku"),
    "KZ": ZoneInfo("Asia/Almaty"),
    "UZ": ZoneInfo("Asia/Tashkent"),
    "KG": ZoneInfo("Asia/Bishkek"),
    "TM": ZoneInfo("Asia/Ashgabat"),
    "CY-N": ZoneInfo("Asia/Famagusta"),
}
CURRENCY_BY_COUNTRY = {"TR": "TRY", "AZ": "AZN", "KZ": "KZT", "UZ": "UZS", "KG": "KGS", "TM": "TMT", "CY-N": "TRY"}
COUNTRIES = tuple(TIME_ZONE_BY_COUNTRY)
LANGUAGES = ("tr", "az", "ru", "en")
CURRENCIES = ("TRY", "AZN", "KZT", "UZS", "KGS", "TMT", "RUB", "EUR", "USD")
INCOTERMS = ("EXW", "FCA", "FAS", "FOB", "CFR", "CIF", "CPT", "CIP", "DAP", "DPU", "DDP")
SECTORS = (
    "textiles", "apparel", "leather", "food", "agriculture", "construction", "metals", "machinery",
    "automotive", "chemicals", "plastics", "energy", "mining", "furniture", "electronics", "medical",
    "cosmetics", "packaging", "logistics", "tourism", "software", "business_services",
)  # fmt: skip
UNITS = (
    "piece", "set", "kilogram", "tonne", "metre", "square_metre", "cubic_metre", "litre", "box", "pallet",
    "container_20ft", "container_40ft",
)  # fmt: skip
EXPERT_TYPES = ("customs_broker", "trade_consultant", "translator", "other")
EXPERT_LANGUAGES = ("tr", "az", "kk", "uz", "ky", "tk", "ru", "en", "zh", "ar", "fa", "de")
ORGANISATION_KINDS = ("chamber", "association", "community")
NOTIFICATION_CATEGORIES = ("requests", "offers", "messages", "calls", "connections", "community", "account")
REPORT_REASONS = ("spam", "fraud", "impersonation", "prohibited", "abuse", "other")

MAX_NAME_LENGTH = 120
MAX_TEXT_LENGTH = 5000
MAX_ATTACHMENT_COUNT = 8
MAX_SECTOR_COUNT = 5
MAX_VERIFICATION_DOCUMENT_COUNT = 5
MAX_CERTIFICATE_COUNT = 5
MAX_DEADLINE_DAYS = 365
MAX_LEAD_TIME_DAYS = 999
MAX_PAYMENT_TERMS_LENGTH = 300
MAX_REASON_LENGTH = 500
MAX_INTEGER_DIGITS = 12
PRICE_DECIMALS = 4
QUANTITY_DECIMALS = 3

// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const COUNTRIES = [
  "TR",
  "AZ",
  "KZ",
  "UZ",
  "KG",
  "TM",
  "CY-N"
];

export const LANGUAGES = [
  "tr",
  "az",
  "ru",
  "en"
];

export const CURRENCIES = [
  "TRY",
  "AZN",
  "KZT",
  "UZS",
  "KGS",
  "TMT",
  "RUB",
  "EUR",
  "USD"
];

export const SECTORS = [
  "textiles",
  "apparel",
  "leather",
  "food",
  "agriculture",
  "construction",
  "metals",
  "machinery",
  "automotive",
  "chemicals",
  "plastics",
  "energy",
  "mining",
  "furniture",
  "electronics",
  "medical",
  "cosmetics",
  "packaging",
  "logistics",
  "tourism",
  "software",
  "business_services"
];

export const UNITS = [
  "piece",
  "set",
  "kilogram",
  "tonne",
  "metre",
  "square_metre",
  "cubic_metre",
  "litre",
  "box",
  "pallet",
  "container_20ft",
  "container_40ft"
];

export const INCOTERMS = [
  "EXW",
  "FCA",
  "FAS",
  "FOB",
  "CFR",
  "CIF",
  "CPT",
  "CIP",
  "DAP",
  "DPU",
  "DDP"
];

export const EXPERT_TYPES = [
  "customs_broker",
  "trade_consultant",
  "translator",
  "other"
];

export const EXPERT_LANGUAGES = [
  "tr",
  "az",
  "kk",
  "uz",
  "ky",
  "tk",
  "ru",
  "en",
  "zh",
  "ar",
  "fa",
  "de"
];

export const ORGANISATION_KINDS = [
  "chamber",
  "association",
  "community"
];

export const NOTIFICATION_CATEGORIES = [
  "requests",
  "offers",
  "messages",
  "calls",
  "connections",
  "community",
  "account"
];

export const REPORT_REASONS = [
  "spam",
  "fraud",
  "impersonation",
  "prohibited",
  "abuse",
  "other"
];

export const MEDIA_PURPOSES = {
  "avatar": {
    "mimeTypes": [
      "image/jpeg",
      "image/png",
      "image/webp"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "logo": {
    "mimeTypes": [
      "image/jpeg",
      "image/png",
      "image/webp"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "cover": {
    "mimeTypes": [
      "image/jpeg",
      "image/png",
      "image/webp"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "product_photo": {
    "mimeTypes": [
      "image/jpeg",
      "image/png",
      "image/webp"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "request_attachment": {
    "mimeTypes": [
      "application/pdf",
      "image/jpeg",
      "image/png",
      "image/webp",
      "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
      "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "verification_document": {
    "mimeTypes": [
      "application/pdf",
      "image/jpeg",
      "image/png",
      "image/webp"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "certificate": {
    "mimeTypes": [
      "application/pdf",
      "image/jpeg",
      "image/png",
      "image/webp"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "message_image": {
    "mimeTypes": [
      "image/jpeg",
      "image/png",
      "image/webp"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "message_file": {
    "mimeTypes": [
      "application/pdf",
      "image/jpeg",
      "image/png",
      "image/webp",
      "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
      "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "voice_note": {
    "mimeTypes": [
      "audio/mp4"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": 300
  },
  "post_photo": {
    "mimeTypes": [
      "image/jpeg",
      "image/png",
      "image/webp"
    ],
    "maxBytes": 10485760,
    "maxDurationSeconds": null
  },
  "post_video": {
    "mimeTypes": [
      "video/mp4",
      "video/quicktime"
    ],
    "maxBytes": 104857600,
    "maxDurationSeconds": 60
  }
};

export const LIMITS = {
  "nameLength": 120,
  "textLength": 5000,
  "attachmentCount": 8,
  "sectorCount": 5,
  "certificateCount": 5,
  "verificationDocumentCount": 5,
  "deadlineDays": 365,
  "leadTimeDays": 999,
  "paymentTermsLength": 300,
  "reasonLength": 500,
  "integerDigits": 12,
  "priceDecimals": 4,
  "quantityDecimals": 3
};

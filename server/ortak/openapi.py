"""The OpenAPI document, which is generated from the routes and their schemas."""

from typing import Any

import flask_smorest
from flask import Flask
from werkzeug.routing import BaseConverter

from ortak import reference
from ortak.fields import ID_PATTERN
from ortak.media.purposes import describe_purposes
from ortak.schemas import ErrorSchema

BEARER_SCHEME = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class IdConverter(BaseConverter):
    """`<id:name>` in a path: a string in the API and an integer in the view."""

    regex = ID_PATTERN

    def to_python(self, value: str) -> int:
        return int(value)


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    app.url_map.converters["id"] = IdConverter
    api = Api(
        app,
        spec_kwargs={"title": "Ortak", "version": "1", "openapi_version": "3.1.0", "x-reference": _build_reference()},
    )
    api.register_converter(IdConverter, lambda _converter: {"type": "string", "pattern": f"^{ID_PATTERN}$"})
    api.spec.components.security_scheme("accessToken", BEARER_SCHEME)
    api.spec.components.security_scheme("refreshToken", BEARER_SCHEME)
    app.extensions["api"] = api
    return api


def _build_reference() -> dict[str, Any]:
    return {
        "COUNTRIES": reference.COUNTRIES,
        "LANGUAGES": reference.LANGUAGES,
        "CURRENCIES": reference.CURRENCIES,
        "SECTORS": reference.SECTORS,
        "UNITS": reference.UNITS,
        "INCOTERMS": reference.INCOTERMS,
        "EXPERT_TYPES": reference.EXPERT_TYPES,
        "EXPERT_LANGUAGES": reference.EXPERT_LANGUAGES,
        "ORGANISATION_KINDS": reference.ORGANISATION_KINDS,
        "NOTIFICATION_CATEGORIES": reference.NOTIFICATION_CATEGORIES,
        "REPORT_REASONS": reference.REPORT_REASONS,
        "MEDIA_PURPOSES": describe_purposes(),
        "LIMITS": {
            "nameLength": reference.MAX_NAME_LENGTH,
            "textLength": reference.MAX_TEXT_LENGTH,
            "attachmentCount": reference.MAX_ATTACHMENT_COUNT,
            "sectorCount": reference.MAX_SECTOR_COUNT,
            "certificateCount": reference.MAX_CERTIFICATE_COUNT,
            "verificationDocumentCount": reference.MAX_VERIFICATION_DOCUMENT_COUNT,
            "deadlineDays": reference.MAX_DEADLINE_DAYS,
            "leadTimeDays": reference.MAX_LEAD_TIME_DAYS,
            "paymentTermsLength": reference.MAX_PAYMENT_TERMS_LENGTH,
            "reasonLength": reference.MAX_REASON_LENGTH,
            "integerDigits": reference.MAX_INTEGER_DIGITS,
            "priceDecimals": reference.PRICE_DECIMALS,
            "quantityDecimals": reference.QUANTITY_DECIMALS,
        },
    }

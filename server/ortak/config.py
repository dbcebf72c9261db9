"""Server settings. Each field is read from the environment variable of the same name in upper case."""

from collections.abc import Mapping
from dataclasses import MISSING, dataclass, fields
from typing import Any, cast

from flask import current_app

MIN_SECRET_KEY_LENGTH = 32
S3_SETTINGS = ("s3_endpoint_url", "s3_access_key_id", "s3_secret_access_key")


@dataclass(frozen=True, repr=False)
class Config:
    database_url: str
    redis_url: str
    secret_key: str
    public_url: str
    terms_url: str
    privacy_url: str
    support_email: str
    trusted_proxy_count: int = 0
    auth_requests_per_address_per_hour: int = 100

    media_directory: str = ""
    s3_bucket: str = ""
    s3_endpoint_url: str = ""
    s3_region: str = "us-east-1"
    s3_access_key_id: str = ""
    s3_secret_access_key: str = ""

    sms_gateway_url: str = ""
    sms_gateway_token: str = ""

    translator_url: str = ""
    translator_api_key: str = ""

    turn_urls: str = ""
    turn_secret: str = ""
    rates_url: str = ""

    mail_server: str = ""
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str = ""
    mail_password: str = ""
    mail_sender: str = ""


def load_config(environment: Mapping[str, str]) -> Config:
    """Build the settings from `environment`, or exit with the name of the setting that is wrong."""
    values: dict[str, Any] = {}
    for setting in fields(Config):
        name = setting.name.upper()
        if environment.get(name):
            values[setting.name] = _parse_setting(name, environment[name], setting.type)
        elif setting.default is MISSING:
            raise SystemExit(f"Missing required setting {name}.")
    if len(values["secret_key"]) < MIN_SECRET_KEY_LENGTH:
        raise SystemExit(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")
    for name in S3_SETTINGS if "s3_bucket" in values else ("media_directory",):
        if name not in values:
            raise SystemExit(f"Missing required setting {name.upper()}.")
    if "turn_urls" in values and "turn_secret" not in values:
        raise SystemExit("Missing required setting TURN_SECRET.")
    values["public_url"] = values["public_url"].rstrip("/")
    return Config(**values)


def _parse_setting(name: str, text: str, setting_type: object) -> str | int | bool:
    if setting_type is bool:
        if text not in ("true", "false"):
            raise SystemExit(f"{name} must be true or false, got {text!r}.")
        return text == "true"
    if setting_type is int:
        if not text.isdecimal():
            raise SystemExit(f"{name} must be a non-negative integer, got {text!r}.")
        return int(text)
    return text


def get_config() -> Config:
    return cast(Config, current_app.extensions["config"])

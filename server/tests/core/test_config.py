import pytest

from ortak.config import load_config

ENVIRONMENT = {
    "DATABASE_URL": "mysql+pymysql://ortak@127.0.0.1/ortak",
    "REDIS_URL": "redis://127.0.0.1/0",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://api.example.com/",
    "TERMS_URL": "https://example.com/terms",
    "PRIVACY_URL": "https://example.com/privacy",
    "SUPPORT_EMAIL": "support@example.com",
    "MEDIA_DIRECTORY": "/var/lib/ortak/media",
}


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_setting_is_named(name):
    with pytest.raises(SystemExit, match=name):
        load_config({**ENVIRONMENT, name: ""})


@pytest.mark.parametrize(("name", "value"), [("SECRET_KEY", "short"), ("MAIL_PORT", "x"), ("MAIL_USE_TLS", "yes")])
def test_invalid_setting_is_named(name, value):
    with pytest.raises(SystemExit, match=name):
        load_config({**ENVIRONMENT, name: value})


def test_public_url_loses_its_trailing_slash():
    assert load_config(ENVIRONMENT).public_url == "https://api.example.com"


def test_bucket_needs_its_own_address_and_keys():
    with pytest.raises(SystemExit, match="S3_ENDPOINT_URL"):
        load_config({**ENVIRONMENT, "S3_BUCKET": "media"})


def test_turn_server_needs_its_secret():
    with pytest.raises(SystemExit, match="TURN_SECRET"):
        load_config({**ENVIRONMENT, "TURN_URLS": "turn:turn.example.com"})

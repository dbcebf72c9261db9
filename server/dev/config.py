"""Development settings: the production ones, with defaults for a local machine."""

import os
from pathlib import Path

from ortak.config import Config, load_config

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]


def load_dev_config(**overrides: str) -> Config:
    return load_config(build_dev_environment(**overrides))


def build_dev_environment(**overrides: str) -> dict[str, str]:
    api_port = int(os.environ.get("API_PORT", "8000"))
    public_url = f"http://{os.environ.get('DEV_HOST', '127.0.0.1')}:{api_port}"
    defaults = {
        "DATABASE_URL": "mysql+pymysql://root@127.0.0.1:3306/ortak_dev",
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "PUBLIC_URL": public_url,
        "TERMS_URL": f"{public_url}/dev/pages/terms",
        "PRIVACY_URL": f"{public_url}/dev/pages/privacy",
        "SUPPORT_EMAIL": "support@example.com",
        "MEDIA_DIRECTORY": str(PROJECT_DIRECTORY / ".local" / "media"),
        "AUTH_REQUESTS_PER_ADDRESS_PER_HOUR": "100000",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(api_port + 3),
        "MAIL_USE_TLS": "false",
        "MAIL_SENDER": "Ortak <no-reply@example.com>",
    }
    return {**defaults, **os.environ, **overrides}

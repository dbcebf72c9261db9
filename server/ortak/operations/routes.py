from marshmallow import fields
from sqlalchemy import select

from ortak.api import Blueprint
from ortak.config import Config, get_config
from ortak.database import db
from ortak.redis_client import get_redis
from ortak.schemas import ResponseSchema

blueprint = Blueprint("operations", __name__)


class AboutSchema(ResponseSchema):
    terms_url = fields.String()
    privacy_url = fields.String()
    support_email = fields.String()


@blueprint.operation("GET", "/about", response=AboutSchema, token="none")
def get_about() -> Config:
    """The operator's terms, privacy notice and support address."""
    return get_config()


@blueprint.operation("GET", "/health", token="none")
def check_health() -> None:
    """Succeeds while the process serves requests."""


@blueprint.operation("GET", "/ready", token="none")
def check_readiness() -> None:
    """Succeeds while MySQL and Redis answer, and gives 503 otherwise."""
    db.session.execute(select(1))
    get_redis().ping()

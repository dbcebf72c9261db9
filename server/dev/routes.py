"""Routes for the preview page and the browser tests. Production does not have them."""

from typing import Any

from flask import Blueprint, request

from dev.fakes.recorder import Recorder
from dev.seed.members import DEMO_MEMBERS
from dev.seed.rates import store_rate_history
from ortak.auth.recipients import parse_recipient
from ortak.auth.schemas import SignInSchema
from ortak.auth.services import start_session
from ortak.database import get_record, transaction
from ortak.users.models import User


def create_dev_blueprint(recorder: Recorder) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/auth-codes")
    def list_auth_codes() -> list[dict[str, Any]]:
        return [
            {"recipient": entry["recipient"], "code": entry["code"]} for entry in recorder.list_entries("auth_codes")
        ]

    @blueprint.get("/pushes")
    def list_pushes() -> list[dict[str, Any]]:
        return recorder.list_entries("pushes")

    @blueprint.get("/logins")
    def list_logins() -> list[dict[str, Any]]:
        return [member.describe_login() for member in DEMO_MEMBERS if member.login_description]

    @blueprint.put("/gateways/<gateway_name>")
    def set_gateway_failing(gateway_name: str) -> tuple[str, int]:
        recorder.set_failing(gateway_name, request.json["isFailing"])
        return "", 204

    @blueprint.post("/sessions")
    def create_session() -> dict[str, Any]:
        body = request.json
        recipient = parse_recipient(phone=body.get("phone"), country=body.get("country"), email=body.get("email"))
        with transaction():
            return SignInSchema().dump(start_session(recipient, body.get("language", "en")))

    @blueprint.post("/moderators")
    def appoint_moderator() -> tuple[str, int]:
        with transaction():
            get_record(User, int(request.json["userId"])).is_moderator = True
        return "", 204

    @blueprint.post("/rates")
    def create_rate_history() -> tuple[str, int]:
        with transaction():
            store_rate_history()
        return "", 204

    @blueprint.get("/pages/<any(terms, privacy):page_name>")
    def get_legal_page(page_name: str) -> str:
        return (
            '<meta name="viewport" content="width=device-width"><body style="font-family: sans-serif; padding: 16px">'
            f"<p>In production this page is the operator's {page_name.upper()}_URL.</p>"
        )

    return blueprint

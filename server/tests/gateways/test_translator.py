from threading import Event

import pytest
from werkzeug import Response

from ortak.gateways.http import GatewayError
from ortak.gateways.translator import LibreTranslator


@pytest.fixture
def translator(httpserver):
    return LibreTranslator(httpserver.url_for("/"), "secret-key")


def test_request_follows_the_contract(httpserver, translator):
    expected_body = {"q": "Salam", "source": "az", "target": "ru", "format": "text", "api_key": "secret-key"}
    httpserver.expect_request("/translate", method="POST", json=expected_body).respond_with_json(
        {"translatedText": "Привет"}
    )

    assert translator.translate("Salam", "az", "ru") == "Привет"


@pytest.mark.parametrize("status", [400, 403, 429, 500])
def test_error_status_is_a_gateway_error(httpserver, translator, status):
    httpserver.expect_request("/translate").respond_with_json({"error": "Hata"}, status=status)

    with pytest.raises(GatewayError, match=f"status {status}"):
        translator.translate("Salam", "az", "ru")


@pytest.mark.parametrize("body", ["<html>", "[]", "{}", '{"translatedText": " "}', '{"translatedText": 1}'])
def test_reply_without_text_is_a_gateway_error(httpserver, translator, body):
    httpserver.expect_request("/translate").respond_with_data(body)

    with pytest.raises(GatewayError, match="no translatedText"):
        translator.translate("Salam", "az", "ru")


def test_timeout_is_a_gateway_error(httpserver):
    call_ended = Event()
    httpserver.expect_request("/translate").respond_with_handler(lambda _request: Response(str(call_ended.wait(10))))

    with pytest.raises(GatewayError, match="Timeout"):
        LibreTranslator(httpserver.url_for("/"), "", timeout_seconds=0.05).translate("Salam", "az", "ru")
    call_ended.set()


def test_missing_address_is_a_gateway_error():
    with pytest.raises(GatewayError, match="TRANSLATOR_URL is not set"):
        LibreTranslator("", "").translate("Salam", "az", "ru")

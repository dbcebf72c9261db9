import pytest

from ortak.gateways.http import GatewayError
from ortak.gateways.sms import HttpSmsSender


def test_message_is_posted_with_the_bearer_token(httpserver):
    httpserver.expect_request("/sms", method="POST").respond_with_data(status=202)

    HttpSmsSender(httpserver.url_for("/sms"), "secret-token").send("+905320000000", "Kod: 123456")

    ((request, _response),) = httpserver.log
    assert request.json == {"to": "+905320000000", "text": "Kod: 123456"}
    assert request.headers["Authorization"] == "Bearer secret-token"


@pytest.mark.parametrize("status", [302, 401, 500])
def test_status_other_than_2xx_is_a_gateway_error(httpserver, status):
    httpserver.expect_request("/sms").respond_with_data(status=status)

    with pytest.raises(GatewayError, match=f"status {status}"):
        HttpSmsSender(httpserver.url_for("/sms"), "").send("+905320000000", "Kod")


def test_error_does_not_quote_the_url(httpserver):
    httpserver.expect_request("/sms").respond_with_data(status=500)

    with pytest.raises(GatewayError) as error:
        HttpSmsSender(httpserver.url_for("/sms?key=secret"), "").send("+905320000000", "Kod")

    assert "secret" not in str(error.value)

from typing import Any

import requests


class GatewayError(Exception):
    """An outside service is not configured, is unreachable or refused the call."""


def send_request(setting_name: str, method: str, url: str, *, timeout: float, **options: Any) -> requests.Response:
    """Call `url`, the value of `setting_name`, and raise GatewayError unless it answers 2xx.

    A URL can hold a key, so the error names the setting and drops the cause, which quotes the URL.
    """
    if not url:
        raise GatewayError(f"{setting_name} is not set.")
    try:
        response = requests.request(method, url, timeout=timeout, allow_redirects=False, **options)
    except requests.RequestException as error:
        raise GatewayError(f"The request to {setting_name} failed with {type(error).__name__}.") from None
    if not 200 <= response.status_code < 300:
        raise GatewayError(f"{setting_name} answered with status {response.status_code}.")
    return response

"""Outside services. The entry point hands `create_app` the real ones or their fakes."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from ortak.config import Config
from ortak.gateways.push import PushGateway, SocketPushGateway
from ortak.gateways.rates import HttpRateProvider, RateProvider
from ortak.gateways.sms import HttpSmsSender, SmsSender
from ortak.gateways.translator import LibreTranslator, Translator


@dataclass(frozen=True)
class Gateways:
    sms_sender: SmsSender
    push_gateway: PushGateway
    translator: Translator
    rate_provider: RateProvider


def create_gateways(config: Config) -> Gateways:
    return Gateways(
        sms_sender=HttpSmsSender(config.sms_gateway_url, config.sms_gateway_token),
        push_gateway=SocketPushGateway(),
        translator=LibreTranslator(config.translator_url, config.translator_api_key),
        rate_provider=HttpRateProvider(config.rates_url),
    )


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])

from dev.fakes.push import FakePushGateway
from dev.fakes.rates import FakeRateProvider
from dev.fakes.recorder import Recorder
from dev.fakes.sms import FakeSmsSender
from dev.fakes.translator import FakeTranslator
from ortak.gateways import Gateways


def create_fake_gateways(recorder: Recorder) -> Gateways:
    return Gateways(
        sms_sender=FakeSmsSender(recorder),
        push_gateway=FakePushGateway(recorder),
        translator=FakeTranslator(recorder),
        rate_provider=FakeRateProvider(recorder),
    )

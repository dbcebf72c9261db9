import re

from dev.fakes.recorder import Recorder


def record_code(recorder: Recorder, recipient: str, text: str) -> None:
    (code,) = re.findall(r"\d{6}", text)
    recorder.add_entry("auth_codes", {"recipient": recipient, "code": code, "text": text})


class FakeSmsSender:
    def __init__(self, recorder: Recorder) -> None:
        self.recorder = recorder

    def send(self, phone: str, text: str) -> None:
        self.recorder.check_not_failing("sms")
        record_code(self.recorder, phone, text)

"""A local SMTP server that records the sign-in codes it receives: `python -m dev.mail_server`."""

import contextlib
import email
import email.policy
import threading

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.config import load_dev_config
from dev.fakes.recorder import Recorder
from dev.fakes.sms import record_code


class RecordingHandler:
    def __init__(self, recorder: Recorder) -> None:
        self.recorder = recorder

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        record_code(self.recorder, envelope.rcpt_tos[0], message.get_body().get_content().strip())
        return "250 OK"


def create_mail_server(recorder: Recorder, port: int) -> Controller:
    return Controller(RecordingHandler(recorder), hostname="127.0.0.1", port=port, ready_timeout=30)


if __name__ == "__main__":
    config = load_dev_config()
    create_mail_server(Recorder(config.redis_url), config.mail_port).start()
    with contextlib.suppress(KeyboardInterrupt):
        threading.Event().wait()

"""E-mail by SMTP, through Flask-Mail."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from ortak.config import Config, get_config
from ortak.gateways.http import GatewayError

TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = get_config()
        host = smtplib.SMTP(config.mail_server, config.mail_port, timeout=TIMEOUT_SECONDS)
        if config.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if config.mail_username:
            host.login(config.mail_username, config.mail_password)
        return host


def init_mail(app: Flask, config: Config) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=config.mail_sender, MAIL_SUPPRESS_SEND=False)
    Mail(app)


def send_email(address: str, subject: str, text: str) -> None:
    """Send a plain-text message, or raise GatewayError."""
    config = get_config()
    if not (config.mail_server and config.mail_sender):
        raise GatewayError("MAIL_SERVER or MAIL_SENDER is not set.")
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[address], body=text))
    except OSError as error:
        # The cause can quote the recipient's address, which must not reach the log.
        raise GatewayError(f"Sending through MAIL_SERVER failed with {type(error).__name__}.") from None

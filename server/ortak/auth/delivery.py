"""Sends a one-time code in the member's language."""

from ortak.auth.recipients import Recipient
from ortak.gateways import get_gateways
from ortak.gateways.mail import send_email

SUBJECT_BY_LANGUAGE = {
    "tr": "Ortak giriş kodunuz",
    "az": "Ortak giriş kodunuz",
    "ru": "Код для входа в Ortak",
    "en": "Your Ortak sign-in code",
}
# Each text fits one 70-character SMS segment.
TEXT_BY_LANGUAGE = {
    "tr": "Ortak kodunuz: {code}. {minutes} dakika geçerlidir. Kimseyle paylaşmayın.",
    "az": "Ortak kodunuz: {code}. {minutes} dəqiqə etibarlıdır. Heç kimlə paylaşmayın.",
    "ru": "Код Ortak: {code}. Действует {minutes} минут. Никому его не сообщайте.",
    "en": "Your Ortak code is {code}. Valid for {minutes} minutes. Do not share it.",
}


def deliver_code(recipient: Recipient, code: str, language: str, lifetime_minutes: int) -> None:
    text = TEXT_BY_LANGUAGE[language].format(code=code, minutes=lifetime_minutes)
    if recipient.channel == "phone":
        get_gateways().sms_sender.send(recipient.address, text)
    else:
        send_email(recipient.address, SUBJECT_BY_LANGUAGE[language], text)

"""How a command-line argument names a member."""

import click
from sqlalchemy import select

from ortak.auth.recipients import parse_recipient
from ortak.database import db
from ortak.errors import InvalidFieldError
from ortak.users.models import User


def get_member_by_address(address: str) -> User:
    """Return the member who signs in with `address`, an e-mail address or a phone number with its country code."""
    try:
        recipient = parse_recipient(email=address) if "@" in address else parse_recipient(phone=address)
    except InvalidFieldError as error:
        message = f"{address!r} is neither an e-mail address nor a phone number with a country code."
        raise click.ClickException(message) from error
    member = db.session.scalar(select(User).filter_by(**{str(recipient.channel): recipient.address}))
    if member is None:
        raise click.ClickException(f"No member signs in with {recipient.address}.")
    return member

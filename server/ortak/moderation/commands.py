import click
from flask.cli import AppGroup
from sqlalchemy import select

from ortak.auth.cli import get_member_by_address
from ortak.database import db, transaction
from ortak.users.models import User
from ortak.users.services import emit_account_changed

commands = AppGroup("moderators", help="Appoint, dismiss and list moderators.")


@commands.command("appoint")
@click.argument("address")
def appoint_moderator(address: str) -> None:
    """Make a member a moderator. ADDRESS is their e-mail address, or their phone number with its country code."""
    member = _set_moderator_role(address, is_moderator=True)
    click.echo(f"Member {member.id} ({member.name}) is a moderator.")


@commands.command("dismiss")
@click.argument("address")
def dismiss_moderator(address: str) -> None:
    """Take the role away from the member with ADDRESS, from their next request on."""
    member = _set_moderator_role(address, is_moderator=False)
    click.echo(f"Member {member.id} ({member.name}) is not a moderator.")


@commands.command("list")
def list_moderators() -> None:
    """Print the id, name and address of each moderator."""
    statement = select(User).filter_by(is_moderator=True, deletion_requested_at=None).order_by(User.id)
    for member in db.session.scalars(statement):
        click.echo(f"{member.id}\t{member.name}\t{member.email or member.phone}")


def _set_moderator_role(address: str, *, is_moderator: bool) -> User:
    with transaction():
        member = get_member_by_address(address)
        if not member.is_onboarded:
            raise click.ClickException(f"Member {member.id} has not completed their profile.")
        member.is_moderator = is_moderator
        emit_account_changed(member.id)
    return member

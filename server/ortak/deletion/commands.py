import click
from flask.cli import AppGroup

from ortak.auth.cli import get_member_by_address
from ortak.database import transaction
from ortak.deletion import services

commands = AppGroup("accounts", help="Delete an account at its owner's request.")


@commands.command("delete")
@click.argument("address")
@click.confirmation_option(prompt="The deletion cannot be undone. Continue?")
def delete_account(address: str) -> None:
    """Delete the account that signs in with ADDRESS, for a member who is suspended or has lost that address."""
    with transaction():
        member = get_member_by_address(address)
        services.delete_account(member)
    click.echo(f"Member {member.id} is deleted.")

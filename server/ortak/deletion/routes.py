from ortak.api import Blueprint
from ortak.deletion import services
from ortak.deletion.schemas import DeletionPreviewSchema
from ortak.users.current import get_current_account

blueprint = Blueprint("deletion", __name__)


@blueprint.operation("GET", "/users/me/deletion-preview", response=DeletionPreviewSchema)
def get_deletion_preview() -> dict[str, list[services.Effect]]:
    """What deleting the account would do to the caller's company and to the organisations that they administer."""
    return {"effects": services.list_effects(get_current_account())}


@blueprint.operation("DELETE", "/users/me")
def delete_account() -> None:
    """Delete the caller's account for good, and revoke its tokens on every device."""
    services.delete_account(get_current_account())

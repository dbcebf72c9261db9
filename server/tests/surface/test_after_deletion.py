import pytest

from ortak.deletion.tasks import purge_account
from tests.support.client import run_isolated
from tests.surface.examples import MEMBER_EXAMPLES
from tests.surface.snapshot import Snapshot


@pytest.mark.parametrize(
    ("deleted_role", "name", "other_roles"),
    [("owner", "Leyla Aliyeva", ("colleague", "party")), ("party", "Kerem Demir", ("owner",))],
    ids=["company_continues", "company_closes"],
)
def test_every_example_answers_others_without_the_name_of_a_purged_member(
    driver, monkeypatch, deleted_role, name, other_roles
):
    driver.dataset.clients[deleted_role].delete("/users/me")
    run_isolated(purge_account, int(driver.dataset.ids[deleted_role]))
    monkeypatch.setattr(driver, "snapshot", Snapshot())

    for example in MEMBER_EXAMPLES:
        for role in ["moderator"] if example.roles == "moderator" else other_roles:
            reply = driver.send(example, role)

            assert not reply.is_server_error, example.target
            assert name not in str(reply.body), example.target

from tests.support.client import run_isolated
from tests.support.factories import create_user


def run_command(app, *arguments):
    return run_isolated(app.test_cli_runner().invoke, args=["moderators", *arguments])


def test_appoint_accepts_an_unnormalised_phone_number(app, sign_in):
    client = sign_in(create_user(email=None, phone="+905320000000"))

    run_command(app, "appoint", "+90 532 000 00 00")

    assert client.get("/moderation/queues").status_code == 200


def test_dismiss_takes_effect_on_an_existing_session(app, client, moderator):
    run_command(app, "dismiss", moderator.email)

    assert client.get("/moderation/queues").status_code == 403


def test_list_prints_only_moderators(app, moderator):
    create_user()

    assert run_command(app, "list").output == f"{moderator.id}\tSelin Aydın\t{moderator.email}\n"


def test_unknown_address_fails_with_a_message(app):
    result = run_command(app, "appoint", "nobody@example.com")

    assert result.exit_code == 1
    assert "No member signs in with nobody@example.com" in result.output

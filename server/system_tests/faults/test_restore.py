"""The back-up and restore commands of docs/deployment.md."""

import shutil
import subprocess

import flask_migrate
import pytest
import requests

from dev.databases import create_database
from system_tests.deployment import DATABASE_NAME
from tests.support.files import build_pdf

MULTILINGUAL_TEXT = "Şəki ipəyi, İğdır, Қазақстан 🤝"


@pytest.fixture
def lose_and_restore_data(deployment, tmp_path):
    config = deployment.app.extensions["config"]
    client_options = [*deployment.mysql_client_options, "--default-character-set=utf8mb4"]

    def run_commands():
        dump = subprocess.check_output(["mysqldump", *client_options, "--single-transaction", DATABASE_NAME])
        subprocess.run(["rsync", "-a", f"{config.media_directory}/", f"{tmp_path}/"], check=True)
        with deployment.apis[0].killed(), deployment.apis[1].killed():
            create_database(config.database_url, reset=True)
            shutil.rmtree(config.media_directory)

            subprocess.run(["mysql", *client_options, DATABASE_NAME], input=dump, check=True)
            subprocess.run(["rsync", "-a", f"{tmp_path}/", f"{config.media_directory}/"], check=True)
            with deployment.app.app_context():
                flask_migrate.upgrade()

    return run_commands


def test_restore_brings_back_messages_offers_and_files(partners, lose_and_restore_data):
    buyer = partners.buyer
    buyer.send_message(MULTILINGUAL_TEXT)
    offer_id = partners.submit_offer(partners.publish_request())
    paths = [f"/conversations/{buyer.peer_id}/messages", f"/offers/{offer_id}"]
    expected_replies = [buyer.request("GET", path) for path in paths]
    content = build_pdf()
    media = buyer.request("POST", "/media", data={"purpose": "certificate"}, files={"file": ("a.pdf", content)})

    lose_and_restore_data()

    assert [buyer.request("GET", path) for path in paths] == expected_replies
    assert requests.get(media["url"]).content == content

"""Two API processes that share a SeaweedFS bucket. `weed` must be on PATH."""

import json
from urllib.parse import urlsplit

import pytest
import requests
from botocore.exceptions import BotoCoreError, ClientError
from werkzeug.http import parse_options_header

from dev.config import load_dev_config
from ortak.media.s3_storage import S3Storage
from system_tests.members import sign_in_by_email
from tests.support.files import build_pdf, build_video
from tests.support.processes import Service, create_api_service, find_free_port, prepare_database
from tests.support.services import get_database_url, get_redis_url

CREDENTIALS = {"accessKey": "test-access-key", "secretKey": "test-secret-key"}


def is_bucket_writable(storage):
    try:
        if not storage.client.list_buckets()["Buckets"]:
            storage.client.create_bucket(Bucket=storage.bucket)
        return storage.client.put_object(Bucket=storage.bucket, Key="probe", Body=b"probe")
    except (BotoCoreError, ClientError):
        return False


@pytest.fixture(scope="module")
def environment():
    return {
        "DATABASE_URL": get_database_url("_s3"),
        "REDIS_URL": get_redis_url(),
        "S3_BUCKET": "media",
        "S3_ENDPOINT_URL": f"http://127.0.0.1:{find_free_port()}",
        "S3_ACCESS_KEY_ID": CREDENTIALS["accessKey"],
        "S3_SECRET_ACCESS_KEY": CREDENTIALS["secretKey"],
    }


@pytest.fixture(scope="module")
def storage(environment):
    return S3Storage(load_dev_config(**environment))


@pytest.fixture(scope="module")
def seaweedfs(environment, storage, tmp_path_factory):
    directory = tmp_path_factory.mktemp("seaweedfs")
    identity = {"name": "ortak", "credentials": [CREDENTIALS], "actions": ["Admin", "Read", "Write", "List"]}
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    port_names = ("master.port", "volume.port", "filer.port")
    arguments = [
        *("weed", "server", "-s3", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false"),
        *(f"-dir={directory}", f"-s3.config={directory / 's3.json'}", "-master.volumeSizeLimitMB=64"),
        *(f"-s3.port={urlsplit(environment['S3_ENDPOINT_URL']).port}", "-s3.port.iceberg=0"),
        *(f"-{name}={find_free_port()}" for name in port_names),
        *(f"-{name}.grpc={find_free_port()}" for name in (*port_names, "s3.port")),
    ]
    with Service(arguments, directory / "weed.log", is_ready=lambda: is_bucket_writable(storage)) as service:
        yield service


@pytest.fixture(scope="module")
def upload(environment, seaweedfs, tmp_path_factory):
    """Uploads through one API process and returns the URL at which the other one serves the file."""
    upload_port, download_port = find_free_port(), find_free_port()
    log_path = tmp_path_factory.mktemp("api") / "api.log"
    api_environment = {**environment, "PUBLIC_URL": f"http://127.0.0.1:{download_port}"}
    prepare_database(api_environment)
    with (
        create_api_service(upload_port, log_path, api_environment),
        create_api_service(download_port, log_path, api_environment),
    ):
        member = sign_in_by_email(f"http://127.0.0.1:{upload_port}", "a@example.com")

        def upload_file(purpose, content, file_name="file"):
            return requests.post(
                f"http://127.0.0.1:{upload_port}/media",
                data={"purpose": purpose},
                files={"file": (file_name, content)},
                headers=member.headers,
            ).json()

        yield upload_file


def test_file_uploaded_to_one_process_is_served_by_the_other(upload):
    content = build_pdf()

    assert requests.get(upload("certificate", content)["url"]).content == content


def test_document_is_downloaded_under_its_own_name(upload):
    headers = requests.get(upload("certificate", build_pdf(), "Устав.pdf")["url"]).headers

    assert parse_options_header(headers["Content-Disposition"]) == ("attachment", {"filename": "Устав.pdf"})


def test_range_request_gets_that_part_of_the_video(upload):
    media = upload("post_video", build_video())

    response = requests.get(media["url"], headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
    assert response.headers["Content-Range"] == f"bytes 4-7/{media['size']}"


def test_range_past_the_end_is_refused(upload):
    url = upload("post_video", build_video())["url"]

    assert requests.get(url, headers={"Range": "bytes=9999999-"}).status_code == 416


def test_deleted_file_is_not_found(upload, storage):
    media = upload("certificate", build_pdf())

    storage.delete(media["id"])

    assert requests.get(media["url"]).status_code == 404


def test_upload_is_refused_as_unavailable_while_the_storage_is_down(upload, seaweedfs):
    seaweedfs.kill()

    error = upload("certificate", build_pdf())

    seaweedfs.start()
    assert error["code"] == "service_unavailable"

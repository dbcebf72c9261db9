import logging
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import boto3
from botocore.config import Config as BotocoreConfig
from botocore.exceptions import BotoCoreError, ClientError
from flask import Response, request, send_file
from werkzeug.exceptions import NotFound, RequestedRangeNotSatisfiable

from ortak.config import Config
from ortak.errors import UnavailableError

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 10


class S3Storage:
    """An S3-compatible bucket. It stays private: the API checks each download and streams the object."""

    def __init__(self, config: Config) -> None:
        self.bucket = config.s3_bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=config.s3_endpoint_url,
            region_name=config.s3_region,
            aws_access_key_id=config.s3_access_key_id,
            aws_secret_access_key=config.s3_secret_access_key,
            config=BotocoreConfig(
                connect_timeout=TIMEOUT_SECONDS,
                read_timeout=TIMEOUT_SECONDS,
                retries={"total_max_attempts": 2},
                max_pool_connections=100,
            ),
        )

    def save(self, stored_name: str, source_path: Path) -> None:
        with _convert_errors(), source_path.open("rb") as file:
            self.client.put_object(Bucket=self.bucket, Key=stored_name, Body=file)

    def delete(self, stored_name: str) -> None:
        with _convert_errors():
            self.client.delete_object(Bucket=self.bucket, Key=stored_name)

    def send(self, stored_name: str, *, mime_type: str, download_name: str | None) -> Response:
        range_option = {"Range": request.range.to_header()} if request.range else {}
        with _convert_errors():
            stored_object = self.client.get_object(Bucket=self.bucket, Key=stored_name, **range_option)
        response = send_file(
            stored_object["Body"],
            mimetype=mime_type,
            as_attachment=download_name is not None,
            download_name=download_name,
            conditional=False,
        )
        response.content_length = stored_object["ContentLength"]
        response.accept_ranges = "bytes"
        if "ContentRange" in stored_object:
            response.status_code = 206
            response.headers["Content-Range"] = stored_object["ContentRange"]
        return response


@contextmanager
def _convert_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        code = error.response["Error"]["Code"] if isinstance(error, ClientError) else type(error).__name__
        if code == "NoSuchKey":
            raise NotFound from error
        if code == "InvalidRange":
            raise RequestedRangeNotSatisfiable from error
        logger.error("The request to S3_ENDPOINT_URL failed with %s.", code)
        raise UnavailableError("service_unavailable", "The media storage is unavailable.") from error

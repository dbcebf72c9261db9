"""Where the bytes of media are kept."""

import shutil
from pathlib import Path
from typing import Protocol, cast

from flask import Flask, Response, current_app, send_from_directory

from ortak.config import Config


class Storage(Protocol):
    def save(self, stored_name: str, source_path: Path) -> None: ...

    def delete(self, stored_name: str) -> None:
        """Delete the file; a missing one is not an error."""

    def send(self, stored_name: str, *, mime_type: str, download_name: str | None) -> Response:
        """Answer the current request, range requests included. A `download_name` makes it an attachment."""


class DirectoryStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory.resolve()

    def save(self, stored_name: str, source_path: Path) -> None:
        path = self._get_path(stored_name)
        path.parent.mkdir(parents=True, exist_ok=True)
        shutil.copyfile(source_path, path)

    def delete(self, stored_name: str) -> None:
        self._get_path(stored_name).unlink(missing_ok=True)

    def send(self, stored_name: str, *, mime_type: str, download_name: str | None) -> Response:
        return send_from_directory(
            self._get_path(stored_name).parent,
            stored_name,
            mimetype=mime_type,
            as_attachment=download_name is not None,
            download_name=download_name,
        )

    def _get_path(self, stored_name: str) -> Path:
        return self.directory / stored_name[:2] / stored_name


def init_storage(app: Flask, config: Config) -> None:
    if config.s3_bucket:
        # Imported here so that boto3 costs no memory in a deployment that does not use it.
        from ortak.media.s3_storage import S3Storage

        app.extensions["storage"] = S3Storage(config)
    else:
        app.extensions["storage"] = DirectoryStorage(Path(config.media_directory))


def get_storage() -> Storage:
    return cast(Storage, current_app.extensions["storage"])

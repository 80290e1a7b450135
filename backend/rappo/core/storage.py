"""File storage in the directory or S3 bucket that `STORAGE_URL` names."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import BinaryIO

import fsspec
from botocore.exceptions import BotoCoreError  # type: ignore[import-untyped]

from rappo.core.errors import ApiError
from rappo.core.settings import get_settings

logger = logging.getLogger(__name__)


class StorageUnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__("service_unavailable", "file storage is unavailable")


@contextmanager
def open_file(storage_key: str, mode: str = "rb") -> Iterator[BinaryIO]:
    """Open a stored file. Only reading a missing one raises `FileNotFoundError` and not a 503."""
    try:
        with fsspec.open(_build_url(storage_key), mode) as file:
            yield file
    except (OSError, BotoCoreError) as error:
        if mode == "rb" and isinstance(error, FileNotFoundError):
            raise
        logger.exception("storage_key %s failed in mode %s", storage_key, mode)
        raise StorageUnavailableError from error


def delete_file(storage_key: str) -> None:
    """Delete the file or directory at `storage_key`, if it exists."""
    file_system, path = fsspec.url_to_fs(_build_url(storage_key))
    with suppress(FileNotFoundError):
        file_system.rm(path, recursive=True)


def _build_url(storage_key: str) -> str:
    return f"{get_settings().storage_url.rstrip('/')}/{storage_key}"

"""File storage in the directory or S3 bucket that `STORAGE_URL` names.

In the API, all I/O runs on native threads. In a greenlet, disk I/O would block every other request,
and s3fs would reject the call because its event loop runs in the same thread.
"""

import hashlib
import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from typing import BinaryIO

import fsspec
from botocore.exceptions import BotoCoreError  # type: ignore[import-untyped]
from fsspec.implementations.local import LocalFileSystem
from gevent.fileobject import FileObjectThread  # type: ignore[import-untyped]

from rappo.core.errors import ApiError
from rappo.core.settings import get_settings
from rappo.core.threads import SilentThreadPool, run_in_thread

logger = logging.getLogger(__name__)


class StorageUnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__("service_unavailable", "file storage is unavailable")


@contextmanager
def open_file(storage_key: str, mode: str = "rb") -> Iterator[BinaryIO]:
    """Open a stored file. Only reading a missing one raises `FileNotFoundError` and not a 503."""
    file_system, root_path = _get_file_system(get_settings().storage_url)
    try:
        raw_file = run_in_thread(file_system.open, f"{root_path}/{storage_key}", mode)
        with FileObjectThread(raw_file, mode, threadpool=SilentThreadPool()) as file:
            yield file
            if mode == "wb" and isinstance(file_system, LocalFileSystem):
                # The file must be on disk before the row that refers to it is committed.
                file.flush()
                run_in_thread(_sync_file, raw_file)
    except (OSError, BotoCoreError) as error:
        if mode == "rb" and isinstance(error, FileNotFoundError):
            raise
        logger.exception("storage_key %s failed in mode %s", storage_key, mode)
        raise StorageUnavailableError from error


def calculate_file_hash(storage_key: str) -> str | None:
    """Return the SHA-256 of a stored file, or None if the file is missing."""
    try:
        with open_file(storage_key) as file:
            return hashlib.sha256(file.read()).hexdigest()
    except FileNotFoundError:
        return None


def delete_file(storage_key: str) -> None:
    """Delete the file or directory at `storage_key`, if it exists."""
    file_system, root_path = _get_file_system(get_settings().storage_url)
    path = f"{root_path}/{storage_key}"
    if run_in_thread(file_system.exists, path):
        run_in_thread(file_system.rm, path, recursive=True)


@cache
def _get_file_system(storage_url: str) -> tuple[fsspec.AbstractFileSystem, str]:
    # A cached listing would hide the files that other processes write.
    file_system, root_path = fsspec.url_to_fs(storage_url, use_listings_cache=False)
    # Not an argument above, because s3fs has no directories and rejects it.
    file_system.auto_mkdir = True
    return file_system, root_path.rstrip("/")


def _sync_file(file: BinaryIO) -> None:
    file.flush()
    os.fsync(file.fileno())

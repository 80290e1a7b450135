"""ZIP output that holds no file in memory."""

import re
from collections.abc import Iterable
from shutil import copyfileobj
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from rappo.core.dates import SWISS_TIME_ZONE, get_now
from rappo.core.storage import open_file
from rappo.exports.spreadsheets import Sheet, write_workbook

COPY_CHUNK_BYTES = 1024 * 1024
MAX_NAME_BYTES = 120
RESERVED_NAME_CHARACTERS = re.compile(r'[\x00-\x1f\x7f<>:"/\\|?*#%]')


def sanitize_file_name(name: str) -> str:
    """Return `name` as one path segment that Windows, macOS and Linux accept."""
    name = " ".join(RESERVED_NAME_CHARACTERS.sub(" ", name).split())
    return name.encode()[:MAX_NAME_BYTES].decode(errors="ignore").strip(". ") or "_"


def open_member(archive: ZipFile, path: str, compression: int = ZIP_DEFLATED) -> IO[bytes]:
    """Open a new file in `archive` for writing."""
    member = ZipInfo(path, get_now().astimezone(SWISS_TIME_ZONE).timetuple()[:6])
    member.compress_type = compression
    return archive.open(member, "w")


def add_workbook(archive: ZipFile, path: str, sheets: Iterable[Sheet]) -> None:
    with open_member(archive, path) as member:
        write_workbook(member, sheets)


def add_stored_file(archive: ZipFile, path: str, storage_key: str) -> None:
    """Copy a file from storage without compression, because photos and PDFs are compressed."""
    with open_file(storage_key) as source, open_member(archive, path, ZIP_STORED) as member:
        copyfileobj(source, member, COPY_CHUNK_BYTES)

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
MISSING_FILES_PATH = "missing-files.txt"
RESERVED_NAME_CHARACTERS = re.compile(r'[\x00-\x1f\x7f<>:"/\\|?*#%]')


def sanitize_file_name(name: str) -> str:
    """Return `name` as one path segment that Windows, macOS and Linux accept."""
    name = " ".join(RESERVED_NAME_CHARACTERS.sub(" ", name).split())
    return name.encode()[:MAX_NAME_BYTES].decode(errors="ignore").strip(". ") or "_"


def open_member(
    archive: ZipFile, path: str, compression: int = ZIP_DEFLATED, *, force_zip64: bool = False
) -> IO[bytes]:
    """Open a new file in `archive` for writing. It can exceed 2 GiB only with `force_zip64`."""
    member = ZipInfo(path, get_now().astimezone(SWISS_TIME_ZONE).timetuple()[:6])
    member.compress_type = compression
    return archive.open(member, "w", force_zip64=force_zip64)


def add_workbook(archive: ZipFile, path: str, sheets: Iterable[Sheet]) -> None:
    with open_member(archive, path) as member:
        write_workbook(member, sheets)


def add_stored_files(archive: ZipFile, paths_and_keys: Iterable[tuple[str, str]]) -> None:
    """Copy files from storage, and list those that it lacks in `MISSING_FILES_PATH`."""
    missing_paths = []
    for path, storage_key in paths_and_keys:
        try:
            # Photos and PDFs are already compressed.
            with open_file(storage_key) as source, open_member(archive, path, ZIP_STORED) as member:
                copyfileobj(source, member, COPY_CHUNK_BYTES)
        except FileNotFoundError:
            missing_paths.append(path)
    if missing_paths:
        archive.writestr(MISSING_FILES_PATH, "\n".join(missing_paths))

"""A ZIP of database rows and uploaded files, which holds one batch of rows in memory."""

import json
from collections.abc import Iterator, Mapping
from mimetypes import guess_extension
from pathlib import PurePosixPath
from typing import Any, BinaryIO
from zipfile import ZipFile

from sqlalchemy import Row, Select

from rappo.core.database import session
from rappo.core.serialization import convert_to_json_value
from rappo.documents.models import Document
from rappo.exports.archives import add_stored_file, open_member, sanitize_file_name
from rappo.exports.context import ExportContext

RowStatement = Select[*tuple[Any, ...]]

ROW_BATCH_SIZE = 1000
RECORDS_PROGRESS_PCT = 30
FILE_COLUMNS = Document.__table__.c["id", "purpose", "folder", "name", "mime", "storage_key"]


def write_data_archive(
    context: ExportContext, file: BinaryIO, statements: Mapping[str, RowStatement]
) -> None:
    """Write each statement's rows to `records/<key>.json`, and the files of the key `document`."""
    with ZipFile(file, "w") as archive:
        for index, name in enumerate(sorted(statements)):
            with open_member(archive, f"records/{name}.json") as member:
                for chunk in _generate_json_chunks(statements[name]):
                    member.write(chunk.encode())
                    # Without a report per chunk, a large table would make the export look stalled.
                    context.report_progress(RECORDS_PROGRESS_PCT * index // len(statements))
        documents = session.execute(statements["document"].with_only_columns(*FILE_COLUMNS)).all()
        missing_paths = []
        for document in context.track_progress(documents, start_pct=RECORDS_PROGRESS_PCT):
            path = _build_file_path(document)
            try:
                add_stored_file(archive, path, document.storage_key)
            except FileNotFoundError:
                # The document was deleted after the export's snapshot was taken.
                missing_paths.append(path)
        if missing_paths:
            archive.writestr("missing-files.txt", "\n".join(missing_paths))


def _generate_json_chunks(statement: RowStatement) -> Iterator[str]:
    """Yield a JSON array with one row per line, in one chunk per batch of rows."""
    result = session.execute(statement, execution_options={"yield_per": ROW_BATCH_SIZE})
    yield "["
    for index, batch in enumerate(result.partitions()):
        records = convert_to_json_value([row._asdict() for row in batch])
        lines = (json.dumps(record, ensure_ascii=False) for record in records)
        yield (",\n" if index else "\n") + ",\n".join(lines)
    yield "\n]\n"


def _build_file_path(document: Row[*tuple[Any, ...]]) -> str:
    """The id keeps the paths of documents with the same name apart."""
    directories = [sanitize_file_name(name) for name in document.folder.split("/") if name]
    stem = sanitize_file_name(PurePosixPath(document.name).stem)
    file_name = f"{stem} {document.id}{guess_extension(document.mime)}"
    return "/".join(["files", document.purpose, *directories, file_name])

"""A ZIP of database rows and uploaded files, which holds one batch of rows in memory."""

import re
from collections.abc import Iterator, Mapping
from mimetypes import guess_extension
from typing import Any, BinaryIO
from zipfile import ZipFile

from sqlalchemy import Numeric, Row, Select, Text, cast, func, select

from rappo.core.database import session
from rappo.documents.models import Document
from rappo.exports.archives import add_stored_files, open_member, sanitize_file_name
from rappo.exports.context import ExportContext

RowStatement = Select[*tuple[Any, ...]]

ROW_BATCH_SIZE = 1000
RECORDS_PROGRESS_PCT = 30
FILE_EXTENSION = re.compile(r"\.(pdf|jpe?g|png|hei[cf])$", re.IGNORECASE)
FILE_COLUMNS = Document.__table__.c["id", "purpose", "folder", "name", "mime", "storage_key"]


def write_data_archive(
    context: ExportContext, file: BinaryIO, statements: Mapping[str, RowStatement]
) -> None:
    """Write each statement's rows to `records/<key>.json`, and the files of the key `document`."""
    with ZipFile(file, "w") as archive:
        for index, name in enumerate(sorted(statements)):
            with open_member(archive, f"records/{name}.json", force_zip64=True) as member:
                for chunk in _generate_json_chunks(statements[name]):
                    member.write(chunk.encode())
                    # Without a report per chunk, a large table would make the export look stalled.
                    context.report_progress(RECORDS_PROGRESS_PCT * index // len(statements))
        documents = session.execute(statements["document"].with_only_columns(*FILE_COLUMNS))
        files = [(_build_file_path(document), document.storage_key) for document in documents]
        add_stored_files(archive, context.track_progress(files, RECORDS_PROGRESS_PCT))


def _generate_json_chunks(statement: RowStatement) -> Iterator[str]:
    """Yield a JSON array with one row per line, in one chunk per batch of rows."""
    lines = session.scalars(_select_json(statement).execution_options(yield_per=ROW_BATCH_SIZE))
    yield "["
    for index, batch in enumerate(lines.partitions()):
        yield (",\n" if index else "\n") + ",\n".join(batch)
    yield "\n]\n"


def _select_json(statement: RowStatement) -> Select[str]:
    """Let PostgreSQL serialize each row. Decimals are strings, as in the API."""
    columns = [
        cast(column, Text).label(column.name) if isinstance(column.type, Numeric) else column
        for column in statement.selected_columns
    ]
    rows = statement.with_only_columns(*columns).subquery()
    return select(cast(func.row_to_json(rows.table_valued()), Text))


def _build_file_path(document: Row[*tuple[Any, ...]]) -> str:
    """The id keeps the paths of documents with the same name apart."""
    directories = [sanitize_file_name(name) for name in document.folder.split("/") if name]
    stem = sanitize_file_name(FILE_EXTENSION.sub("", document.name))
    file_name = f"{stem} {document.id}{guess_extension(document.mime)}"
    return "/".join(["files", document.purpose, *directories, file_name])

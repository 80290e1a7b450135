"""The ZIP of the accounting export."""

from collections.abc import Mapping, Sequence
from mimetypes import guess_extension
from typing import BinaryIO
from uuid import UUID
from zipfile import ZipFile

from rappo.core.database import session
from rappo.core.translations import translate_section
from rappo.documents.models import Document
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor
from rappo.exports.accounting import sheets
from rappo.exports.accounting.banana import write_banana_journal
from rappo.exports.accounting.journal import JournalBuilder
from rappo.exports.accounting.postings import JournalEntry
from rappo.exports.archives import add_stored_files, add_workbook, open_member, sanitize_file_name
from rappo.exports.context import ExportContext

SPREADSHEET_PROGRESS_PCT = 10


def write_accounting_archive(context: ExportContext, file: BinaryIO) -> None:
    actor, period = context.actor, context.period
    texts = translate_section("rappo.exports.accounting", "texts", actor.user.language)
    entries = JournalBuilder(actor, period, texts).build_entries()
    documents = _fetch_documents(actor, entries)
    receipt_names = _build_receipt_names(entries, documents)
    journal_sheets = [
        sheets.build_journal_sheet(entries, receipt_names, texts),
        sheets.build_cash_balance_sheet(actor, period, texts),
        sheets.build_voided_entry_sheet(actor, period, texts),
    ]
    vat_sheet = sheets.build_vat_sheet(entries, texts)
    open_creditor_sheet = sheets.build_open_creditor_sheet(actor, period, texts)
    with ZipFile(file, "w") as archive:
        add_workbook(archive, f"{texts['journal']}.xlsx", journal_sheets)
        with open_member(archive, f"{texts['journal']} Banana.txt") as member:
            write_banana_journal(member, entries)
        for sheet in (vat_sheet, open_creditor_sheet):
            add_workbook(archive, f"{sheet.title}.xlsx", [sheet])
        files = [
            (f"{texts['receipts']}/{name}", documents[document_id].storage_key)
            for document_id, name in receipt_names.items()
        ]
        add_stored_files(archive, context.track_progress(files, SPREADSHEET_PROGRESS_PCT))


def _fetch_documents(actor: Actor, entries: Sequence[JournalEntry]) -> dict[UUID, Document]:
    document_ids = {entry.document_id for entry in entries if entry.document_id}
    statement = select_visible_documents(actor).where(Document.id.in_(document_ids))
    return {document.id: document for document in session.scalars(statement)}


def _build_receipt_names(
    entries: Sequence[JournalEntry], documents: Mapping[UUID, Document]
) -> dict[UUID, str]:
    """Name each document by its first entry's number, which two suppliers may share."""
    names: dict[UUID, str] = {}
    name_counts: dict[str, int] = {}
    for entry in entries:
        if entry.document_id is None or entry.document_id in names:
            continue
        stem = sanitize_file_name(entry.number)
        name_count = name_counts[stem.casefold()] = name_counts.get(stem.casefold(), 0) + 1
        suffix = f" ({name_count})" if name_count > 1 else ""
        extension = guess_extension(documents[entry.document_id].mime)
        names[entry.document_id] = f"{stem}{suffix}{extension}"
    return names

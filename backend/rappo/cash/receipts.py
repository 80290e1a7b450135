from uuid import UUID

from sqlalchemy import select, update

from rappo.accounting.month_locks import check_month_open
from rappo.cash import ledger
from rappo.cash.models import CashBook, CashEntry
from rappo.cash.queries import select_visible_cash_entries
from rappo.core.database import session
from rappo.core.errors import NotFoundError
from rappo.core.records import apply_changes
from rappo.documents.claims import claim_document
from rappo.documents.models import Document, DocumentPurpose
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.permissions import Permission, Role


def claim_receipt(actor: Actor, book: CashBook, document_id: UUID) -> None:
    claim_document(
        actor,
        document_id,
        purpose=DocumentPurpose.RECEIPT,
        visible_roles=[Role.ADMIN, Role.TRUSTEE, Role.MANAGER],
        location_id=book.location_id,
    )


def attach_receipt(actor: Actor, entry_id: UUID, *, document_id: UUID) -> CashEntry:
    """Attach a receipt, also in a closed month. Replacing one counts as an edit."""
    entry = get_visible_record(actor, select_visible_cash_entries, entry_id)
    if entry.document_id == document_id:
        return entry
    if entry.document_id:
        if not actor.has_permission(Permission.MANAGE_ACCOUNTING):
            raise NotFoundError
        check_month_open(actor.entity_id, entry.date)
        entry.reviewed_by_id = entry.reviewed_at = None
    ledger.check_not_voided(entry)
    book = session.get_one(CashBook, entry.cash_book_id)
    claim_receipt(actor, book, document_id)
    changes = apply_changes(entry, {"document_id": document_id})
    ledger.record_entry_event(actor, entry, "receipt_attached", changes=changes)
    ledger.publish_cash_change(book)
    return entry


def update_receipt_locations(book: CashBook) -> None:
    """Make the book's receipts visible to the managers of its current location only."""
    document_ids = select(CashEntry.document_id).where(CashEntry.cash_book_id == book.id)
    session.execute(
        update(Document).where(Document.id.in_(document_ids)).values(location_id=book.location_id)
    )

"""Entries that follow another record: a revenue day's cash, or an invoice paid in cash."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select

from rappo.accounting.month_locks import check_month_open
from rappo.cash import ledger
from rappo.cash.models import CashEntry, CashEntrySource, build_amount_values
from rappo.cash.queries import IS_NOT_VOIDED
from rappo.core.database import session
from rappo.entities.actor import Actor

POSTED_ENTRY_STATEMENT = select(CashEntry).where(
    CashEntry.entity_id == bindparam("entity_id"),
    CashEntry.source == bindparam("source"),
    CashEntry.source_id == bindparam("source_id"),
    IS_NOT_VOIDED,
)


def post_cash_entry(
    actor: Actor,
    cash_book_id: UUID,
    *,
    source: CashEntrySource,
    source_id: UUID,
    day: date,
    signed_amount: Decimal,
    description: str,
) -> CashEntry | None:
    """Create, change or, at a `signed_amount` of 0, void the one entry of `source_id`."""
    check_month_open(actor.entity_id, day)
    book = ledger.lock_cash_book(actor, cash_book_id)
    parameters = {"entity_id": actor.entity_id, "source": source, "source_id": source_id}
    entry = session.scalar(POSTED_ENTRY_STATEMENT, parameters)
    if entry:
        check_month_open(actor.entity_id, entry.date)
    if entry and (entry.cash_book_id != book.id or not signed_amount):
        previous_book, entry = ledger.lock_open_entry(actor, entry.id)
        ledger.void_entry(actor, previous_book, entry)
        ledger.finish_write(actor, previous_book)
        entry = None
    if not signed_amount:
        return None
    values = {"date": day, "description": description, **build_amount_values(signed_amount)}
    if entry is None:
        entry = ledger.insert_entry(actor, book, source=source, source_id=source_id, **values)
    else:
        ledger.change_entry(actor, book, entry, **values)
    ledger.finish_write(actor, book)
    return entry

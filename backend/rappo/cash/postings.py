"""Entries that follow another record: a revenue day's cash, or an invoice paid in cash."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from rappo.accounting.month_locks import check_month_open
from rappo.cash import ledger
from rappo.cash.models import CashEntry, CashEntrySource, build_amount_values
from rappo.cash.queries import IS_NOT_VOIDED
from rappo.core.database import session
from rappo.entities.actor import Actor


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
    entry = session.scalar(
        select(CashEntry).where(
            CashEntry.entity_id == actor.entity_id,
            CashEntry.source == source,
            CashEntry.source_id == source_id,
            IS_NOT_VOIDED,
        )
    )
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
        if entry.date < day:
            check_month_open(actor.entity_id, entry.date)
        ledger.change_entry(actor, book, entry, **values)
    ledger.finish_write(actor, book)
    return entry

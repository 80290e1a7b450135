"""The steps that every write to a cash book shares.

A write locks in this order: the entity's month lock (shared), the book, the entry.
"""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select

from rappo.accounting.month_locks import check_month_open
from rappo.audit.services import record_audit_event
from rappo.cash.models import CashBook, CashEntry
from rappo.cash.month_totals import check_balances, refresh_month_totals
from rappo.cash.queries import select_visible_cash_books, select_visible_cash_entries
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.errors import ConflictError, NotFoundError
from rappo.core.records import apply_changes, check_version, get_record, insert_record
from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.permissions import Role

LAST_NUMBER_STATEMENT = select(func.max(CashEntry.number)).where(
    CashEntry.cash_book_id == bindparam("book_id")
)


def lock_cash_book(actor: Actor, cash_book_id: UUID | None) -> CashBook:
    """Lock the book, or without an id the first one, so that its writes run one at a time."""
    books = select_visible_cash_books(actor)
    if cash_book_id is None:
        book_ids = books.with_only_columns(CashBook.id)
        cash_book_id = session.scalar(book_ids.order_by(CashBook.is_archived, CashBook.position))
    if cash_book_id is None:
        raise NotFoundError("no cash_book is visible to the caller")
    book = get_record(books, cash_book_id, lock=True)
    if book.is_archived:
        raise ConflictError("cash_book_archived", f"cash_book {book.id} is archived")
    return book


def lock_open_entry(actor: Actor, entry_id: UUID) -> tuple[CashBook, CashEntry]:
    """Lock an entry that is neither in a closed month nor voided, and its book."""
    entries = select_visible_cash_entries(actor)
    entry = get_record(entries, entry_id)
    checked_version = entry.version
    check_month_open(actor.entity_id, entry.date)
    book = lock_cash_book(actor, entry.cash_book_id)
    # The entry, and with it its date, may have changed while this request waited for the locks.
    entry = get_record(entries, entry_id, lock=True)
    check_version(entry.version, checked_version)
    check_not_voided(entry)
    return book, entry


def check_not_voided(entry: CashEntry) -> None:
    if entry.voided_at:
        raise ConflictError("cash_entry_voided", f"cash_entry {entry.id} is voided")


def insert_entry(actor: Actor, book: CashBook, **values: Any) -> CashEntry:
    _check_not_before_opening(book, values["date"])
    last_number = session.scalar(LAST_NUMBER_STATEMENT, {"book_id": book.id})
    entry = insert_record(
        CashEntry(
            entity_id=actor.entity_id,
            cash_book_id=book.id,
            number=(last_number or 0) + 1,
            created_by_id=actor.user_id,
            **values,
        )
    )
    refresh_month_totals(book, [entry.date])
    record_entry_event(actor, entry, "created")
    return entry


def change_entry(actor: Actor, book: CashBook, entry: CashEntry, **values: Any) -> None:
    """Write `values` to `entry`. A change withdraws its review."""
    previous_date = entry.date
    if changes := apply_changes(entry, values):
        _check_not_before_opening(book, entry.date)
        entry.reviewed_by_id = entry.reviewed_at = None
        refresh_month_totals(book, [previous_date, entry.date])
        record_entry_event(actor, entry, "updated", changes=changes)


def void_entry(actor: Actor, book: CashBook, entry: CashEntry, reason: str = "") -> None:
    entry.voided_by_id = actor.user_id
    entry.voided_at = get_now()
    entry.void_reason = reason
    refresh_month_totals(book, [entry.date])
    record_entry_event(actor, entry, "voided", comment=reason)


def finish_write(actor: Actor, book: CashBook) -> None:
    """Check the balances after the last change of a request, and publish the live event."""
    check_balances(book)
    publish_cash_change(book)


def publish_cash_change(book: CashBook) -> None:
    publish_change(book.entity_id, "cash", build_book_audience(book))


def build_book_audience(book: CashBook) -> Audience:
    return Audience(
        roles=[Role.ADMIN, Role.TRUSTEE],
        manager_location_ids=[book.location_id] if book.location_id else [],
    )


def record_entry_event(actor: Actor, entry: CashEntry, action: str, **payload: Any) -> None:
    names = ("cash_book_id", "number", "date", "direction", "amount", "description")
    record_audit_event(
        actor, entry, action, **{name: getattr(entry, name) for name in names}, **payload
    )


def _check_not_before_opening(book: CashBook, day: date) -> None:
    if book.opening_date and day < book.opening_date:
        message = f"date is {day}, expected >= opening_date {book.opening_date}"
        raise ConflictError("before_opening_balance", message, opening_date=book.opening_date)

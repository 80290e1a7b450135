import datetime
from collections.abc import Callable
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from rappo.accounting.list_items import create_list_item, update_list_item
from rappo.accounting.month_locks import check_month_open
from rappo.audit.services import record_audit_event
from rappo.cash import ledger
from rappo.cash.balances import calculate_balance
from rappo.cash.models import CASH_ACCOUNT_NUMBER, CashBook, CashEntry
from rappo.cash.queries import IS_NOT_VOIDED, select_visible_cash_books
from rappo.cash.receipts import update_receipt_locations
from rappo.core.database import session
from rappo.core.errors import ConflictError, FieldError, NotFoundError
from rappo.core.money import round_cash_amount
from rappo.core.records import acquire_lock, apply_changes, insert_record
from rappo.core.translations import translate_section
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.models import Location
from rappo.entities.permissions import Permission
from rappo.entities.queries import check_locations_visible, select_visible_locations


def create_first_cash_book(founder: Actor) -> None:
    name = translate_section("rappo.cash", "names", founder.user.language)["first_book"]
    insert_record(
        CashBook(
            entity_id=founder.entity_id, name=name, account_number=CASH_ACCOUNT_NUMBER, position=0
        )
    )


def assign_first_cash_book(actor: Actor, location: Location) -> None:
    """Give the first book to `location` if that is the entity's only location."""
    # Two locations that are created concurrently must not both count as the only one.
    acquire_lock(f"first_location:{actor.entity_id}")
    if session.scalar(select_visible_locations(actor).where(Location.id != location.id).limit(1)):
        return
    statement = select_visible_cash_books(actor).where(~CashBook.is_archived)
    books = session.scalars(statement.order_by(CashBook.position)).all()
    if books and not any(book.location_id for book in books):
        update_cash_book(actor, books[0].id, version=books[0].version, location_id=location.id)


def create_cash_book(
    actor: Actor, *, account_number: str = CASH_ACCOUNT_NUMBER, **values: Any
) -> CashBook:
    _check_location(actor, values.get("location_id"))
    return create_list_item(actor, CashBook, account_number=account_number, **values)


def update_cash_book(actor: Actor, cash_book_id: UUID, **values: Any) -> CashBook:
    """Update a book. Archiving needs a balance of 0, and frees the location for another book."""
    book = get_visible_record(actor, select_visible_cash_books, cash_book_id, lock=True)
    if values.get("is_archived", book.is_archived):
        if balance := calculate_balance(book, datetime.date.max):
            message = f"balance is {balance}, expected 0.00"
            raise ConflictError("cash_book_not_empty", message, balance=balance)
        values["location_id"] = None
    _check_location(actor, values.get("location_id"))
    previous_location_id = book.location_id
    update_list_item(actor, CashBook, book.id, **values)
    if book.location_id != previous_location_id:
        update_receipt_locations(book)
    return book


def set_opening_balance(
    actor: Actor,
    cash_book_id: UUID,
    *,
    date: datetime.date,
    amount: Decimal,
    on_moved_earlier: Callable[[Actor, CashBook, datetime.date], None] | None = None,
) -> CashBook:
    """Set the cash at the start of `date`. A manager may enter it, but not change it.

    `on_moved_earlier` gets the previous opening date, and may add entries before the balance check.
    """
    check_month_open(actor.entity_id, date)
    book = ledger.lock_cash_book(actor, cash_book_id)
    amount = round_cash_amount(amount)
    if (book.opening_date, book.opening_balance) == (date, amount):
        return book
    if book.opening_date:
        if not actor.has_permission(Permission.MANAGE_ACCOUNTING):
            raise NotFoundError
        check_month_open(actor.entity_id, book.opening_date)
    first_entry_date = session.scalar(
        select(func.min(CashEntry.date)).where(CashEntry.cash_book_id == book.id, IS_NOT_VOIDED)
    )
    if first_entry_date and date > first_entry_date:
        message = f"date is {date}, expected <= date of the first entry {first_entry_date}"
        raise FieldError("date", "after_first_entry", message, date=first_entry_date)
    previous_date = book.opening_date
    changes = apply_changes(book, {"opening_date": date, "opening_balance": amount})
    record_audit_event(
        actor, book, "opening_balance_set", name=book.name, amount=amount, changes=changes
    )
    if on_moved_earlier and previous_date and date < previous_date:
        on_moved_earlier(actor, book, previous_date)
    ledger.finish_write(actor, book)
    return book


def _check_location(actor: Actor, location_id: UUID | None) -> None:
    if location_id:
        check_locations_visible(actor, [location_id])

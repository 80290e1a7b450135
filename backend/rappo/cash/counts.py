"""Cash counts. A count is an entry for the difference between counted cash and balance."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select, tuple_

from rappo.accounting.month_locks import check_month_open
from rappo.cash import ledger
from rappo.cash.balances import calculate_balance
from rappo.cash.models import CashBook, CashEntry, CashEntrySource, build_amount_values
from rappo.cash.queries import IS_NOT_VOIDED, select_visible_cash_entries
from rappo.core.database import session
from rappo.core.dates import get_today
from rappo.core.errors import NotFoundError
from rappo.core.money import round_cash_amount
from rappo.core.records import find_created_record
from rappo.core.translations import translate_section
from rappo.entities.actor import Actor


def create_cash_count(
    actor: Actor, cash_book_id: UUID, *, counted_amount: Decimal, id: UUID | None = None
) -> CashEntry:
    if created_count := find_created_record(select_visible_cash_entries(actor), id):
        return created_count
    today = get_today()
    check_month_open(actor.entity_id, today)
    book = ledger.lock_cash_book(actor, cash_book_id)
    counted_amount = round_cash_amount(counted_amount)
    count = ledger.insert_entry(
        actor,
        book,
        id=id,
        source=CashEntrySource.COUNT,
        date=today,
        description=translate_section("rappo.cash", "names", actor.user.language)["count"],
        counted_amount=counted_amount,
        **build_amount_values(counted_amount - calculate_balance(book, today)),
    )
    ledger.finish_write(actor, book)
    return count


def correct_cash_count(actor: Actor, entry_id: UUID) -> CashEntry:
    book, count = ledger.lock_open_entry(actor, entry_id)
    _recalculate_difference(actor, book, count)
    ledger.finish_write(actor, book)
    return count


def correct_next_counts(actor: Actor, book: CashBook, number: int, days: Collection[date]) -> None:
    """Correct the first count that follows the entry with `number` on each of `days`."""
    for day in sorted(set(days)):
        count = session.scalar(
            select(CashEntry)
            .where(
                CashEntry.cash_book_id == book.id,
                CashEntry.source == CashEntrySource.COUNT,
                tuple_(CashEntry.date, CashEntry.number) > (day, number),
                IS_NOT_VOIDED,
            )
            .order_by(CashEntry.date, CashEntry.number)
            .limit(1)
        )
        if count:
            _recalculate_difference(actor, book, count)


def _recalculate_difference(actor: Actor, book: CashBook, count: CashEntry) -> None:
    """Change the difference so that the balance after `count` is the counted amount again."""
    if count.counted_amount is None:
        raise NotFoundError(f"cash_entry {count.id} is not a cash count")
    book_balance = calculate_balance(book, count.date, last_number=count.number - 1)
    difference = count.counted_amount - book_balance
    ledger.change_entry(actor, book, count, **build_amount_values(difference))

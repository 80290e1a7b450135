"""The cash book entry that follows a revenue day's cash."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select

from rappo.cash import ledger
from rappo.cash.models import CashBook, CashEntry, CashEntrySource, build_amount_values
from rappo.cash.postings import post_cash_entry
from rappo.cash.queries import IS_NOT_VOIDED
from rappo.core.database import session
from rappo.core.translations import translate_section
from rappo.entities.actor import Actor
from rappo.revenue.models import RevenueDay

POSTED_BOOK_ID = select(CashEntry.cash_book_id).where(
    CashEntry.source == CashEntrySource.REVENUE,
    CashEntry.source_id == bindparam("day_id"),
    IS_NOT_VOIDED,
)
LOCATION_BOOK_ID = select(CashBook.id).where(
    CashBook.location_id == bindparam("location_id"),
    ~CashBook.is_archived,
    CashBook.opening_date.is_(None) | (CashBook.opening_date <= bindparam("date")),
)
CASH_BOOK_STATEMENT = select(
    func.coalesce(POSTED_BOOK_ID.scalar_subquery(), LOCATION_BOOK_ID.scalar_subquery())
)


def post_cash_takings(actor: Actor, day: RevenueDay, cash_amount: Decimal) -> None:
    cash_book_id = None if day.is_imported else _find_cash_book_id(day)
    if cash_book_id is None:
        return
    post_cash_entry(
        actor,
        cash_book_id,
        source=CashEntrySource.REVENUE,
        source_id=day.id,
        day=day.date,
        signed_amount=cash_amount,
        description=_get_description(actor),
    )


def post_earlier_takings(actor: Actor, book: CashBook, previous_opening_date: date) -> None:
    """Post the days that `book` covers since its opening date was moved back."""
    statement = select(RevenueDay).where(
        RevenueDay.location_id == book.location_id,
        RevenueDay.date >= book.opening_date,
        RevenueDay.date < previous_opening_date,
        ~RevenueDay.is_imported,
    )
    for day in session.scalars(statement.order_by(RevenueDay.date)).all():
        if day.cash_amount and _find_cash_book_id(day) == book.id:
            ledger.insert_entry(
                actor,
                book,
                source=CashEntrySource.REVENUE,
                source_id=day.id,
                date=day.date,
                description=_get_description(actor),
                **build_amount_values(day.cash_amount),
            )


def _get_description(actor: Actor) -> str:
    return translate_section("rappo.revenue", "cash_takings", actor.user.language)["description"]


def _find_cash_book_id(day: RevenueDay) -> UUID | None:
    """Return the book that holds the day's entry, or else the location's if it was open by then."""
    parameters = {"day_id": day.id, "location_id": day.location_id, "date": day.date}
    return session.scalar(CASH_BOOK_STATEMENT, parameters)

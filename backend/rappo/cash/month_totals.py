"""Maintenance of `CashMonth`, and the rule that no day closes below 0."""

from collections.abc import Collection
from datetime import date

from sqlalchemy import Date, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from rappo.cash.models import CashBook, CashEntry, CashMonth
from rappo.cash.queries import IS_NOT_VOIDED
from rappo.core.database import session
from rappo.core.dates import get_month_end
from rappo.core.errors import ConflictError

BOOK_ID = bindparam("book_id", type_=Uuid)
FIRST_DAY = bindparam("first_day", type_=Date)

# Each day of one month that has entries, with the change since the start of that month.
DAYS = (
    select(
        CashEntry.date,
        func.sum(func.greatest(CashEntry.cash_amount, 0)).label("income"),
        func.sum(CashEntry.cash_amount).label("net_change"),
        func.sum(func.sum(CashEntry.cash_amount)).over(order_by=CashEntry.date).label("change"),
    )
    .where(
        CashEntry.cash_book_id == BOOK_ID,
        CashEntry.date.between(FIRST_DAY, bindparam("last_day")),
        IS_NOT_VOIDED,
    )
    .group_by(CashEntry.date)
    .subquery()
)
TOTALS = {
    "income": func.sum(DAYS.c.income),
    "net_change": func.sum(DAYS.c.net_change),
    "lowest_change": func.min(DAYS.c.change),
}
INSERT_TOTALS = insert(CashMonth).from_select(
    ["cash_book_id", "month", *TOTALS],
    select(BOOK_ID, FIRST_DAY, *(func.coalesce(total, 0) for total in TOTALS.values())),
)
UPSERT_TOTALS = INSERT_TOTALS.on_conflict_do_update(
    index_elements=["cash_book_id", "month"],
    set_={name: INSERT_TOTALS.excluded[name] for name in TOTALS},
)

# Each month of one book, with the change of all months before it.
MONTHS = (
    select(
        CashMonth.month,
        CashMonth.lowest_change,
        (
            func.sum(CashMonth.net_change).over(order_by=CashMonth.month) - CashMonth.net_change
        ).label("earlier_change"),
    )
    .where(CashMonth.cash_book_id == BOOK_ID)
    .subquery()
)
SELECT_FIRST_NEGATIVE_MONTH = (
    select(MONTHS.c.month, MONTHS.c.earlier_change)
    .where(MONTHS.c.earlier_change + MONTHS.c.lowest_change + bindparam("opening_balance") < 0)
    .order_by(MONTHS.c.month)
    .limit(1)
)


def refresh_month_totals(book: CashBook, days: Collection[date]) -> None:
    """Recalculate the months of `days` from their entries. The caller holds the book's lock."""
    session.flush()
    for month in {day.replace(day=1) for day in days}:
        session.connection().execute(UPSERT_TOTALS, _build_parameters(book, month))


def check_balances(book: CashBook) -> None:
    """Raise `negative_balance` for the first day that closes below 0."""
    parameters = {"book_id": book.id, "opening_balance": book.opening_balance}
    negative_month = session.execute(SELECT_FIRST_NEGATIVE_MONTH, parameters).first()
    if negative_month is None:
        return
    day_balance = DAYS.c.change + book.opening_balance + negative_month.earlier_change
    day, balance = session.execute(
        select(DAYS.c.date, day_balance).where(day_balance < 0).order_by(DAYS.c.date).limit(1),
        _build_parameters(book, negative_month.month),
    ).one()
    raise ConflictError(
        "negative_balance",
        f"balance on {day} would be {balance}, expected >= 0.00",
        date=day,
        shortfall=-balance,
    )


def _build_parameters(book: CashBook, month: date) -> dict[str, object]:
    return {"book_id": book.id, "first_day": month, "last_day": get_month_end(month)}

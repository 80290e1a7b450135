"""Balances, from the stored totals of earlier months and the entries of one month."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Executable,
    RowMapping,
    Select,
    and_,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.orm import aliased
from sqlalchemy.orm.attributes import set_committed_value

from rappo.cash.models import CashBook, CashEntry, CashMonth
from rappo.cash.queries import ENTRY_FILTERS, IS_NOT_VOIDED, select_visible_cash_books
from rappo.core.database import session
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor

EarlierMonth = aliased(CashMonth)
SUMMARY_MONTH = bindparam("summary_month", type_=Date)


def _build_next_month(month: Any) -> ColumnElement[date]:
    return cast(cast(month, Date) + literal_column("interval '1 month'"), Date)


def _build_month_filter(month: Any, book_id: Any = CashBook.id) -> ColumnElement[bool]:
    """Match a book's entries in `month`. Both arguments are SQL expressions."""
    return and_(
        CashEntry.cash_book_id == book_id,
        CashEntry.date >= month,
        CashEntry.date < _build_next_month(month),
    )


def _build_start_balance(month: Any) -> ColumnElement[Decimal]:
    """Return the balance of the enclosing query's book before the entries of `month`."""
    earlier_change = (
        select(func.coalesce(func.sum(EarlierMonth.net_change), 0))
        .where(EarlierMonth.cash_book_id == CashBook.id, EarlierMonth.month < month)
        .correlate_except(EarlierMonth)
        .scalar_subquery()
    )
    is_opened = CashBook.opening_date < _build_next_month(month)
    return earlier_change + case((is_opened, CashBook.opening_balance), else_=0)


def calculate_balance(book: CashBook, day: date, *, last_number: int | None = None) -> Decimal:
    """Return the balance at the end of `day`, or after its entry with `last_number`."""
    parameters = {
        "book_id": book.id,
        "month": day.replace(day=1),
        "day": day,
        "number": last_number,
    }
    return session.scalars(_select_balance(), parameters).one()


@cache
def _select_balance() -> Select[Decimal]:
    month = bindparam("month", type_=Date)
    last_key = tuple_(bindparam("day"), func.coalesce(bindparam("number"), CashEntry.number))
    change = select(func.coalesce(func.sum(CashEntry.cash_amount), 0)).where(
        _build_month_filter(month),
        tuple_(CashEntry.date, CashEntry.number) <= last_key,
        IS_NOT_VOIDED,
    )
    balance = _build_start_balance(month) + change.scalar_subquery()
    return select(balance).where(CashBook.id == bindparam("book_id"))


@cache
def _select_running_balances() -> Select[UUID, Decimal]:
    month_key = tuple_(CashMonth.cash_book_id, CashMonth.month)
    # Materialized, so that each month's start balance is calculated once and not per entry.
    months = (
        select(CashBook.id, CashMonth.month, _build_start_balance(CashMonth.month).label("start"))
        .join(CashMonth)
        .where(month_key.in_(bindparam("month_keys", expanding=True)))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    change = func.sum(CashEntry.cash_amount).over(order_by=(CashEntry.date, CashEntry.number))
    entries = (
        select(CashEntry.id, change.label("change"))
        .where(_build_month_filter(months.c.month, months.c.id), IS_NOT_VOIDED)
        .lateral()
    )
    return (
        select(entries.c.id, months.c.start + entries.c.change)
        .join_from(months, entries, true())
        .where(entries.c.id.in_(bindparam("entry_ids", expanding=True)))
    )


def load_running_balances(entries: Sequence[CashEntry]) -> None:
    """Set `balance` on each entry that is not voided."""
    if not entries:
        return
    entries_by_id = {entry.id: entry for entry in entries}
    month_keys = {(entry.cash_book_id, entry.date.replace(day=1)) for entry in entries}
    parameters = {"month_keys": list(month_keys), "entry_ids": list(entries_by_id)}
    for entry_id, balance in session.execute(_select_running_balances(), parameters):
        set_committed_value(entries_by_id[entry_id], "balance", balance)


def _build_summary_columns() -> list[ColumnElement[Any]]:
    opening_balance = _build_start_balance(SUMMARY_MONTH)
    income = func.coalesce(CashMonth.income, 0)
    net_change = func.coalesce(CashMonth.net_change, 0)
    entry_count = select(func.count()).where(_build_month_filter(SUMMARY_MONTH))
    return [
        CashBook.id.label("cash_book_id"),
        opening_balance.label("opening_balance"),
        income.label("income"),
        (income - net_change).label("expenses"),
        (opening_balance + net_change).label("closing_balance"),
        *(
            entry_count.where(criterion).label(f"{name}_count")
            for name, criterion in ENTRY_FILTERS.items()
        ),
    ]


def summarize_month(actor: Actor, month: date) -> Sequence[RowMapping]:
    """Return the figures of `month` for each visible book."""
    return execute_for_actor(actor, _select_summaries, summary_month=month).mappings().all()


def _select_summaries(actor: Actor) -> Executable:
    return (
        select_visible_cash_books(actor)
        .with_only_columns(*_build_summary_columns(), maintain_column_froms=True)
        .outerjoin(
            CashMonth, (CashMonth.cash_book_id == CashBook.id) & (CashMonth.month == SUMMARY_MONTH)
        )
        .order_by(CashBook.position)
    )

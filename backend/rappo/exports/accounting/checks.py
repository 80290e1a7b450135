"""What a period's journal lacks, found before the export runs."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, literal, select, union_all

from rappo.accounting.models import Category, ListItem
from rappo.accounting.queries import select_visible_list_items
from rappo.cash.models import CashBook, CashEntry, CashEntrySource
from rappo.cash.queries import select_visible_cash_books
from rappo.core.database import session
from rappo.core.errors import UnprocessableError
from rappo.creditors.models import CreditorInvoice
from rappo.entities.actor import Actor
from rappo.exports.accounting import queries
from rappo.exports.periods import Period
from rappo.revenue.models import PaymentType, RevenueDay, RevenueLine, RevenueType

LIST_MODELS: list[type[ListItem]] = [CashBook, Category, RevenueType, PaymentType]


@dataclass(frozen=True)
class MissingAccount:
    # The table of the list item that lacks an account number.
    type: str
    name: str
    id: UUID


def check_account_numbers(actor: Actor, period: Period) -> None:
    if missing_accounts := list_missing_accounts(actor, period):
        raise UnprocessableError(
            "account_numbers_missing",
            f"account_number is empty for {len(missing_accounts)} list items used in the period",
            names=", ".join(item.name for item in missing_accounts),
        )


def list_missing_accounts(actor: Actor, period: Period) -> list[MissingAccount]:
    """List the items that have no account number and are used in `period`."""
    statements = [
        select_visible_list_items(actor, model)
        .where(model.account_number == "")
        .with_only_columns(literal(model.__tablename__).label("type"), model.name, model.id)
        for model in LIST_MODELS
    ]
    rows = session.execute(union_all(*statements).order_by("type", "name")).all()
    used_ids = _fetch_used_item_ids(actor, period) if rows else set()
    return [MissingAccount(*row) for row in rows if row.id in used_ids]


def count_uncategorized_records(actor: Actor, period: Period) -> int:
    entries = queries.select_booked_cash_entries(actor, period).where(
        CashEntry.source == CashEntrySource.MANUAL, CashEntry.category_id.is_(None)
    )
    invoices = queries.select_booked_invoices(actor, period).where(
        CreditorInvoice.category_id.is_(None)
    )
    entry_count = entries.with_only_columns(func.count()).scalar_subquery()
    invoice_count = invoices.with_only_columns(func.count()).scalar_subquery()
    return int(session.scalars(select(entry_count + invoice_count)).one())


def _fetch_used_item_ids(actor: Actor, period: Period) -> set[UUID]:
    opened_books = select_visible_cash_books(actor).where(CashBook.opening_date.between(*period))
    entries = queries.select_booked_cash_entries(actor, period)
    invoices = queries.select_booked_invoices(actor, period)
    lines = queries.select_booked_revenue_days(actor, period).join(RevenueDay.lines)
    statements: list[Select[Any]] = [
        opened_books.with_only_columns(CashBook.id),
        entries.with_only_columns(CashEntry.cash_book_id),
        entries.with_only_columns(CashEntry.category_id),
        invoices.with_only_columns(CreditorInvoice.category_id),
        lines.with_only_columns(RevenueLine.revenue_type_id),
        lines.with_only_columns(RevenueLine.payment_type_id),
    ]
    return set(session.scalars(union_all(*(statement.distinct() for statement in statements))))

from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import undefer_group

from rappo.accounting.models import Category
from rappo.accounting.queries import select_visible_list_items
from rappo.cash.models import DERIVED_FIELDS, CashBook, CashEntry, CashEntrySource
from rappo.core.database import session
from rappo.core.dates import get_month_end
from rappo.core.search import build_search_filter
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission


class EntryFilter(StrEnum):
    MISSING_RECEIPT = auto()
    UNREVIEWED = auto()


IS_NOT_VOIDED = CashEntry.voided_at.is_(None)
# The evidence for a posted entry is its revenue day or invoice, so it is in neither filter.
ENTRY_FILTERS = {
    EntryFilter.MISSING_RECEIPT: IS_NOT_VOIDED
    & (CashEntry.source == CashEntrySource.MANUAL)
    & CashEntry.document_id.is_(None),
    EntryFilter.UNREVIEWED: IS_NOT_VOIDED
    & CashEntry.source_id.is_(None)
    & CashEntry.reviewed_at.is_(None),
}


def select_visible_cash_books(actor: Actor) -> Select[CashBook]:
    statement = select_visible_list_items(actor, CashBook)
    if actor.has_permission(Permission.MANAGE_ACCOUNTING):
        return statement
    location_ids = actor.location_ids if actor.has_permission(Permission.USE_CASH_BOOK) else []
    return statement.where(CashBook.location_id.in_(location_ids))


def fetch_cash_books(actor: Actor) -> list[CashBook]:
    statement = select_visible_cash_books(actor).options(undefer_group(DERIVED_FIELDS))
    return list(session.scalars(statement.order_by(CashBook.position)))


def select_visible_cash_entries(actor: Actor) -> Select[CashEntry]:
    statement = select(CashEntry).where(CashEntry.entity_id == actor.entity_id)
    if actor.has_permission(Permission.MANAGE_ACCOUNTING):
        return statement
    book_ids = select_visible_cash_books(actor).with_only_columns(CashBook.id)
    return statement.where(CashEntry.cash_book_id.in_(book_ids))


def filter_cash_entries(
    actor: Actor,
    *,
    cash_book_id: UUID | None = None,
    month: date | None = None,
    from_date: date | None = None,
    to_date: date | None = None,
    entry_filter: EntryFilter | None = None,
    search: str = "",
) -> Select[CashEntry]:
    statement = select_visible_cash_entries(actor).options(undefer_group(DERIVED_FIELDS))
    if cash_book_id:
        statement = statement.where(CashEntry.cash_book_id == cash_book_id)
    if month:
        statement = statement.where(CashEntry.date.between(month, get_month_end(month)))
    if from_date:
        statement = statement.where(CashEntry.date >= from_date)
    if to_date:
        statement = statement.where(CashEntry.date <= to_date)
    if entry_filter:
        statement = statement.where(ENTRY_FILTERS[entry_filter])
    if search:
        # Amounts are typed as they are displayed, such as 1'234,50.
        number_search = search.translate(
            str.maketrans(",", ".", "'\N{RIGHT SINGLE QUOTATION MARK}")
        )
        statement = statement.where(
            or_(*(build_search_filter(text, CashEntry) for text in {search, number_search}))
        )
    return statement


def build_supplier_key(supplier: str) -> str:
    return "".join(filter(str.isalnum, supplier.casefold()))


def find_last_category_id(actor: Actor, *, supplier: str) -> UUID | None:
    """Return the unarchived category that the entity last chose for `supplier`."""
    return session.scalar(
        select(CashEntry.category_id)
        .join(Category)
        .where(
            CashEntry.entity_id == actor.entity_id,
            CashEntry.supplier_key == build_supplier_key(supplier),
            IS_NOT_VOIDED,
            ~Category.is_archived,
        )
        .order_by(CashEntry.category_chosen_at.desc())
        .limit(1)
    )

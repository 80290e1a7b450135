"""Creation, editing and voiding of manual entries."""

import datetime
from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import func

from rappo.accounting.models import Category
from rappo.accounting.month_locks import check_month_open
from rappo.accounting.queries import select_visible_categories
from rappo.accounting.vat_lines import build_vat_lines
from rappo.cash import ledger
from rappo.cash.counts import correct_next_counts
from rappo.cash.models import CashEntry, CashEntrySource, Direction, build_amount_values
from rappo.cash.queries import build_supplier_key, select_visible_cash_entries
from rappo.cash.receipts import claim_receipt
from rappo.core.database import session
from rappo.core.dates import get_now, get_today
from rappo.core.errors import ConflictError, FieldError
from rappo.core.records import check_version, find_created_record, get_record
from rappo.entities.actor import Actor

MAX_LEAD_TIME = datetime.timedelta(days=365)


def create_cash_entry(
    actor: Actor,
    *,
    id: UUID | None = None,
    cash_book_id: UUID | None = None,
    document_id: UUID | None = None,
    category_id: UUID | None = None,
    category: str | None = None,
    supplier: str | None = None,
    correct_count: bool = False,
    **fields: Any,
) -> CashEntry:
    """Create a manual entry. `fields` are the arguments of `_build_values`."""
    if created_entry := find_created_record(select_visible_cash_entries(actor), id):
        return created_entry
    check_month_open(actor.entity_id, fields["date"])
    book = ledger.lock_cash_book(actor, cash_book_id)
    if document_id:
        claim_receipt(actor, book, document_id)
    entry = ledger.insert_entry(
        actor,
        book,
        id=id,
        source=CashEntrySource.MANUAL,
        document_id=document_id,
        supplier_key=build_supplier_key(supplier or fields["description"]),
        **_resolve_category(actor, category_id, category),
        **_build_values(**fields),
    )
    if correct_count:
        correct_next_counts(actor, book, entry.number, [entry.date])
    ledger.finish_write(actor, book)
    return entry


def update_cash_entry(
    actor: Actor,
    entry_id: UUID,
    *,
    version: int,
    category_id: UUID | None = None,
    category: str | None = None,
    correct_count: bool = False,
    **fields: Any,
) -> CashEntry:
    check_month_open(actor.entity_id, fields["date"])
    book, entry = ledger.lock_open_entry(actor, entry_id)
    _check_source(entry, [CashEntrySource.MANUAL])
    check_version(entry.version, version)
    previous_date = entry.date
    values = _build_values(**fields)
    if category_id is None or category_id != entry.category_id:
        values |= _resolve_category(actor, category_id, category)
        entry.category_chosen_at = get_now()
    if entry.supplier_key == build_supplier_key(entry.description):
        entry.supplier_key = build_supplier_key(fields["description"])
    ledger.change_entry(actor, book, entry, **values)
    if correct_count:
        correct_next_counts(actor, book, entry.number, [previous_date, entry.date])
    ledger.finish_write(actor, book)
    return entry


def void_cash_entry(
    actor: Actor, entry_id: UUID, *, comment: str, correct_count: bool = False
) -> CashEntry:
    book, entry = ledger.lock_open_entry(actor, entry_id)
    _check_source(entry, [CashEntrySource.MANUAL, CashEntrySource.COUNT])
    ledger.void_entry(actor, book, entry, comment)
    if correct_count:
        correct_next_counts(actor, book, entry.number, [entry.date])
    ledger.finish_write(actor, book)
    return entry


def _check_source(entry: CashEntry, sources: Sequence[CashEntrySource]) -> None:
    if entry.source not in sources:
        message = f"source is {entry.source}, expected {' or '.join(sources)}"
        raise ConflictError("cash_entry_not_editable", message)


def _build_values(
    *,
    date: datetime.date,
    direction: Direction,
    amount: Decimal,
    description: str,
    vat_rate: Decimal | None = None,
    vat_lines: Sequence[dict[str, Decimal]] = (),
) -> dict[str, Any]:
    last_day = get_today() + MAX_LEAD_TIME
    if date > last_day:
        message = f"date is {date}, expected <= {last_day}"
        raise FieldError("date", "date_too_late", message, date=last_day)
    lines = vat_lines or [{"rate": vat_rate or Decimal(0), "amount": amount}]
    return {
        "date": date,
        "description": description,
        "vat_lines": build_vat_lines(lines, amount),
        **build_amount_values(amount if direction is Direction.IN else -amount),
    }


def _resolve_category(actor: Actor, category_id: UUID | None, text: str | None) -> dict[str, Any]:
    """Return the category columns. `text` may be a name, the extractor's key, or free text."""
    categories = select_visible_categories(actor)
    category = None
    if category_id:
        category = get_record(categories, category_id)
    elif text:
        has_name = func.lower(Category.name) == func.lower(text)
        category = session.scalar(
            categories.where(has_name | (Category.key == text)).order_by(has_name.desc())
        )
    if category is None:
        return {"category_id": None, "category": text or ""}
    return {"category_id": category.id, "category": category.name}

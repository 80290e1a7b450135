import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    Numeric,
    UniqueConstraint,
    func,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import (
    Mapped,
    MappedSQLExpression,
    column_property,
    mapped_column,
    query_expression,
    relationship,
)

from rappo.accounting.models import ListItem, MonthClose
from rappo.accounting.vat_lines import sum_included_vat
from rappo.accounts.models import User
from rappo.comments.models import CommentParentType
from rappo.comments.queries import build_comment_count
from rappo.core.database import Base
from rappo.core.dates import get_now
from rappo.core.money import ZERO_AMOUNT, round_cash_amount
from rappo.core.records import EntityRecord, Versioned
from rappo.core.search import build_search_index
from rappo.extraction.models import AiStatus, Extraction

CASH_ACCOUNT_NUMBER = "1000"


class CashBook(ListItem):
    __tablename__ = "cash_book"
    resource = "cash"

    location_id: Mapped[UUID | None] = mapped_column(ForeignKey("location.id"))
    # The cash at the start of `opening_date`. No entry may be dated before that day.
    opening_balance: Mapped[Decimal] = mapped_column(Numeric(12, 2), default=ZERO_AMOUNT)
    opening_date: Mapped[datetime.date | None]


Index(
    "uq_cash_book_location",
    CashBook.location_id,
    unique=True,
    info={"reason_code": "location_has_cash_book"},
)


class CashMonth(Base):
    """The totals of a book's month, so that no balance needs the entries of earlier months."""

    __tablename__ = "cash_month"

    cash_book_id: Mapped[UUID] = mapped_column(ForeignKey("cash_book.id"), primary_key=True)
    month: Mapped[datetime.date] = mapped_column(primary_key=True)
    income: Mapped[Decimal] = mapped_column(Numeric(18, 2))
    net_change: Mapped[Decimal] = mapped_column(Numeric(18, 2))
    # The lowest closing balance of a day, relative to the balance at the start of the month.
    lowest_change: Mapped[Decimal] = mapped_column(Numeric(18, 2))


class Direction(StrEnum):
    IN = auto()
    OUT = auto()


class CashEntrySource(StrEnum):
    MANUAL = auto()
    COUNT = auto()
    REVENUE = auto()
    CREDITOR = auto()


class CashEntry(Versioned, EntityRecord):
    __tablename__ = "cash_entry"
    search_column_names = ("description", "category", "number", "amount", "cash_amount")
    __table_args__ = (
        build_search_index(__tablename__, search_column_names),
        UniqueConstraint("cash_book_id", "number"),
        CheckConstraint("amount > 0 OR (amount = 0 AND source = 'count')", name="amount"),
        Index(None, "cash_book_id", "date", "number"),
        Index(None, "entity_id", "date", "number", "id"),
        Index(
            "ix_cash_entry_unreviewed",
            "entity_id",
            "date",
            postgresql_where=text(
                "source_id IS NULL AND reviewed_at IS NULL AND voided_at IS NULL"
            ),
        ),
        Index(
            "ix_cash_entry_missing_receipt",
            "entity_id",
            "date",
            postgresql_where=text(
                "source = 'manual' AND document_id IS NULL AND voided_at IS NULL"
            ),
        ),
        Index(
            "ix_cash_entry_count",
            "cash_book_id",
            "date",
            "number",
            postgresql_where=text("source = 'count' AND voided_at IS NULL"),
        ),
        Index(
            "ix_cash_entry_supplier",
            "entity_id",
            "supplier_key",
            "category_chosen_at",
            postgresql_where=text("category_id IS NOT NULL AND voided_at IS NULL"),
        ),
        Index(
            "uq_cash_entry_source",
            "source_id",
            "source",
            unique=True,
            postgresql_where=text("source_id IS NOT NULL AND voided_at IS NULL"),
            info={"reason_code": "version_conflict"},
        ),
    )

    cash_book_id: Mapped[UUID] = mapped_column(ForeignKey("cash_book.id"))
    number: Mapped[int]
    date: Mapped[datetime.date]
    direction: Mapped[Direction]
    amount: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    # The change of the balance: `amount` rounded to 0.05, negative for an expense.
    cash_amount: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    description: Mapped[str]
    # `{rate, amount}` with gross amounts that add up to `amount`. Empty without VAT.
    vat_lines: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("category.id"))
    # The category's name when it was chosen, or a client's text that matches no category.
    category: Mapped[str] = mapped_column(default="")
    category_chosen_at: Mapped[datetime.datetime] = mapped_column(default=get_now)
    supplier_key: Mapped[str] = mapped_column(default="")
    document_id: Mapped[UUID | None] = mapped_column(ForeignKey("document.id"), index=True)
    source: Mapped[CashEntrySource]
    # The revenue day or invoice that posted the entry.
    source_id: Mapped[UUID | None]
    counted_amount: Mapped[Decimal | None] = mapped_column(Numeric(12, 2))
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_now)
    reviewed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    reviewed_at: Mapped[datetime.datetime | None]
    voided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    voided_at: Mapped[datetime.datetime | None]
    void_reason: Mapped[str] = mapped_column(default="")

    created_by: Mapped[User] = relationship(foreign_keys=created_by_id)
    reviewed_by: Mapped[User | None] = relationship(foreign_keys=reviewed_by_id)
    voided_by: Mapped[User | None] = relationship(foreign_keys=voided_by_id)
    # The book's balance after this entry. `load_running_balances` sets it.
    balance: Mapped[Decimal | None] = query_expression()

    @property
    def vat_rate(self) -> Decimal | None:
        """The entry's only rate, or None if it is split across rates."""
        if len(self.vat_lines) > 1:
            return None
        return Decimal(self.vat_lines[0]["rate"] if self.vat_lines else 0)

    @property
    def vat_amount(self) -> Decimal:
        return sum_included_vat(self.vat_lines)


def build_amount_values(signed_amount: Decimal) -> dict[str, Direction | Decimal]:
    """Return the three amount columns of an entry. `signed_amount` is negative for an expense."""
    return {
        "direction": Direction.OUT if signed_amount < 0 else Direction.IN,
        "amount": abs(signed_amount),
        "cash_amount": round_cash_amount(signed_amount) or ZERO_AMOUNT,
    }


# Derived fields of API responses. They load together, on first access or with `undefer_group`.
DERIVED_FIELDS = "derived_fields"


def _define_derived_field(expression: ColumnElement[Any]) -> MappedSQLExpression[Any]:
    return column_property(expression, deferred=True, group=DERIVED_FIELDS)


CashEntry.comment_count = _define_derived_field(
    build_comment_count(CommentParentType.CASH_ENTRY, CashEntry.id)
)
CashEntry.ai_status = _define_derived_field(
    func.coalesce(
        select(Extraction.ai_status)
        .where(Extraction.document_id == CashEntry.document_id)
        .scalar_subquery(),
        AiStatus.NONE.value,
    )
)
CashEntry.month_locked = _define_derived_field(
    select(MonthClose.id)
    .where(
        MonthClose.entity_id == CashEntry.entity_id,
        MonthClose.month >= func.date(func.date_trunc("month", CashEntry.date)),
    )
    .exists()
)
CashBook.balance = _define_derived_field(
    CashBook.opening_balance
    + select(func.coalesce(func.sum(CashMonth.net_change), 0))
    .where(CashMonth.cash_book_id == CashBook.id)
    .scalar_subquery()
)
_last_entry = (
    select(CashEntry.date)
    .where(CashEntry.cash_book_id == CashBook.id, CashEntry.voided_at.is_(None))
    .order_by(CashEntry.date.desc(), CashEntry.number.desc())
    .limit(1)
)
_last_count = _last_entry.where(CashEntry.source == CashEntrySource.COUNT)
CashBook.last_entry_date = _define_derived_field(_last_entry.scalar_subquery())
CashBook.last_count_date = _define_derived_field(_last_count.scalar_subquery())
CashBook.last_count_number = _define_derived_field(
    _last_count.with_only_columns(CashEntry.number).scalar_subquery()
)

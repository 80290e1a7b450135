import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounting.models import ListItem
from rappo.core.money import ZERO_AMOUNT
from rappo.core.records import EntityRecord, Record, Versioned


class RevenueType(ListItem):
    __tablename__ = "revenue_type"
    resource = "revenue"

    vat_rate: Mapped[Decimal] = mapped_column(Numeric(3, 1))
    # False for takings that are not sales, such as tips and vouchers sold.
    is_sales: Mapped[bool] = mapped_column(default=True)


class PaymentType(ListItem):
    __tablename__ = "payment_type"
    resource = "revenue"

    is_cash: Mapped[bool] = mapped_column(default=False)


class LineKind(StrEnum):
    REVENUE = auto()
    PAYMENT = auto()


class RevenueLine(Record):
    """Keeps the name, VAT rate and flags that its type had when the line was first saved."""

    __tablename__ = "revenue_line"
    __table_args__ = (
        CheckConstraint("num_nonnulls(revenue_type_id, payment_type_id) = 1", name="one_type"),
    )

    revenue_day_id: Mapped[UUID] = mapped_column(
        ForeignKey("revenue_day.id", ondelete="CASCADE"), index=True
    )
    revenue_type_id: Mapped[UUID | None] = mapped_column(ForeignKey("revenue_type.id"))
    payment_type_id: Mapped[UUID | None] = mapped_column(ForeignKey("payment_type.id"))
    position: Mapped[int]
    kind: Mapped[LineKind]
    type_name: Mapped[str]
    amount: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    vat_rate: Mapped[Decimal | None] = mapped_column(Numeric(3, 1))
    is_sales: Mapped[bool] = mapped_column(default=False)
    is_cash: Mapped[bool] = mapped_column(default=False)

    @property
    def type_id(self) -> UUID | None:
        return self.revenue_type_id or self.payment_type_id


class RevenueDay(Versioned, EntityRecord):
    """A day without lines records that the location was closed."""

    __tablename__ = "revenue_day"
    __table_args__ = (
        UniqueConstraint("location_id", "date", info={"reason_code": "revenue_day_exists"}),
        Index(None, "entity_id", "date", "location_id"),
        Index(
            "ix_revenue_day_entered",
            "location_id",
            "date",
            postgresql_where=text("NOT is_imported"),
        ),
    )

    location_id: Mapped[UUID] = mapped_column(ForeignKey("location.id"))
    date: Mapped[datetime.date]
    sales_amount: Mapped[Decimal] = mapped_column(Numeric(14, 2))
    entered_by: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    # An imported day serves the reports alone: it ignores month locks and is never booked.
    is_imported: Mapped[bool] = mapped_column(default=False)

    lines: Mapped[list[RevenueLine]] = relationship(
        order_by=RevenueLine.position, cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def cash_amount(self) -> Decimal:
        return sum((line.amount for line in self.lines if line.is_cash), ZERO_AMOUNT)


class RevenueMonthTotal(Record):
    """The sum of a location's lines of one month and type, so that a report need not read them."""

    __tablename__ = "revenue_month_total"
    __table_args__ = (Index(None, "location_id", "month"),)

    location_id: Mapped[UUID] = mapped_column(ForeignKey("location.id"))
    month: Mapped[datetime.date]
    kind: Mapped[LineKind]
    type_name: Mapped[str]
    is_sales: Mapped[bool]
    amount: Mapped[Decimal] = mapped_column(Numeric(18, 2))

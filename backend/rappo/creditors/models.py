from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from rappo.core.dates import get_now
from rappo.core.records import EntityRecord, Versioned
from rappo.core.search import build_search_index
from rappo.extraction.models import AiStatus


class InvoiceStatus(StrEnum):
    """An invoice in the state `extracted` is only an `Extraction`, and has no row here."""

    TO_CHECK = auto()
    APPROVED = auto()
    PAID = auto()
    VOIDED = auto()


OPEN_STATUSES = (InvoiceStatus.TO_CHECK, InvoiceStatus.APPROVED)


def build_match_key(text: str | None) -> str:
    """Return `text` without case and spacing."""
    return "".join((text or "").casefold().split())


class CreditorInvoice(Versioned, EntityRecord):
    __tablename__ = "creditor_invoice"
    search_column_names = ("supplier", "invoice_no", "amount")
    __table_args__ = (
        build_search_index(__tablename__, search_column_names),
        Index(
            "ix_creditor_invoice_open",
            "entity_id",
            "status",
            "due_date",
            "booking_date",
            "amount",
            postgresql_where=text("status IN ('to_check', 'approved')"),
        ),
        Index(None, "entity_id", "invoice_date", "id"),
        Index(None, "entity_id", "status", "payment_date", "id"),
        Index(None, "entity_id", "supplier_key", "invoice_no_key"),
        Index(None, "entity_id", "supplier_key", "created_at"),
        Index(None, "entity_id", "document_sha256"),
        CheckConstraint("(status = 'paid') = (payment_date IS NOT NULL)", name="paid_has_date"),
    )

    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.TO_CHECK)
    document_id: Mapped[UUID] = mapped_column(ForeignKey("document.id"), index=True)
    document_sha256: Mapped[str]
    ai_status: Mapped[AiStatus]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    supplier: Mapped[str]
    supplier_key: Mapped[str]
    # Holds street, building_number, postal_code, town and country.
    supplier_address: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    invoice_no: Mapped[str] = mapped_column(default="")
    invoice_no_key: Mapped[str] = mapped_column(default="")
    invoice_date: Mapped[date]
    due_date: Mapped[date | None]
    iban: Mapped[str | None]
    # A QR reference or an ISO 11649 (RF) reference.
    qr_reference: Mapped[str | None]

    # The invoice date, or the first open day if that month was already closed.
    booking_date: Mapped[date]
    # Negative for a credit note.
    amount: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    vat_amount: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    vat_lines: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("category.id"))

    duplicate_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("creditor_invoice.id"))
    # The supplier's last known IBAN, if `iban` was new when the invoice was saved.
    previous_iban: Mapped[str | None]

    payment_date: Mapped[date | None]
    # Null for a payment by bank.
    cash_book_id: Mapped[UUID | None] = mapped_column(ForeignKey("cash_book.id"))

    @validates("supplier", "invoice_no")
    def _update_match_key(self, attribute_name: str, text: str) -> str:
        setattr(self, f"{attribute_name}_key", build_match_key(text))
        return text

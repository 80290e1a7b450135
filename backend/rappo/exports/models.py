from datetime import date, datetime
from enum import StrEnum, auto
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.database import Base
from rappo.core.dates import get_now
from rappo.core.records import Record
from rappo.entities.permissions import Permission


class ExportKind(StrEnum):
    ACCOUNTING = auto()
    PAYROLL = auto()
    PAYMENTS = auto()
    ENTITY_DATA = auto()
    PERSONAL_DATA = auto()


# Anyone may export their personal data.
EXPORT_PERMISSIONS = {
    ExportKind.ACCOUNTING: Permission.MANAGE_ACCOUNTING,
    ExportKind.PAYROLL: Permission.READ_PAYROLL,
    ExportKind.PAYMENTS: Permission.MANAGE_ACCOUNTING,
    ExportKind.ENTITY_DATA: Permission.MANAGE_ENTITY,
}
MIME_TYPES = {
    ".zip": "application/zip",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ".xml": "application/xml",
}


class ExportStatus(StrEnum):
    PENDING = auto()
    RUNNING = auto()
    DONE = auto()
    FAILED = auto()
    # The file is deleted. The row stays as the record of which invoices were exported.
    EXPIRED = auto()


class Export(Record):
    __tablename__ = "export"
    __table_args__ = (
        CheckConstraint("(kind = 'personal_data') = (entity_id IS NULL)", name="entity"),
        Index(None, "user_id", "expires_at"),
        Index(None, "entity_id", "created_at", postgresql_where=text("kind = 'payments'")),
        Index(None, "status", "expires_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    entity_id: Mapped[UUID | None] = mapped_column(ForeignKey("entity.id"))
    kind: Mapped[ExportKind]
    # The period of an accounting or payroll export.
    first_day: Mapped[date | None]
    last_day: Mapped[date | None]
    # The account and day from which a payment file pays.
    debtor_iban: Mapped[str | None]
    execution_date: Mapped[date | None]

    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    progress_pct: Mapped[int] = mapped_column(default=0)
    file_name: Mapped[str]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()

    @property
    def storage_key(self) -> str:
        return f"exports/{self.id}"

    @property
    def mime(self) -> str:
        return MIME_TYPES[PurePosixPath(self.file_name).suffix]


class ExportedInvoice(Base):
    """An invoice in a payment file."""

    __tablename__ = "exported_invoice"

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("creditor_invoice.id"), primary_key=True)
    export_id: Mapped[UUID] = mapped_column(ForeignKey("export.id"), primary_key=True, index=True)

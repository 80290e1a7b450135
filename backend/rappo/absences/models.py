from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.database import Base
from rappo.core.dates import get_now
from rappo.core.records import EntityRecord, Versioned
from rappo.employees.models import Employee


class ReportType(StrEnum):
    ILLNESS = auto()
    ACCIDENT = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    SUBMITTED = auto()
    ACKNOWLEDGED = auto()


class Report(Versioned, EntityRecord):
    __tablename__ = "report"
    __table_args__ = (
        CheckConstraint("to_date >= from_date", name="date_order"),
        CheckConstraint("unfit_pct BETWEEN 0 AND 100", name="unfit_pct"),
        Index(None, "entity_id", "is_unread", "from_date", "id"),
        Index(None, "employee_id", "to_date"),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employee.id"))
    type: Mapped[ReportType]
    from_date: Mapped[date]
    # Null while the end is open.
    to_date: Mapped[date | None]
    unfit_pct: Mapped[int]
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.SUBMITTED)
    # A column, so that an index can sort unread reports first.
    is_unread: Mapped[bool] = mapped_column(Computed("status = 'submitted'", persisted=True))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # The latest acknowledgement stays on record when a change makes the report unread again.
    acknowledged_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    acknowledged_at: Mapped[datetime | None]

    employee: Mapped[Employee] = relationship()
    acknowledged_by: Mapped[User | None] = relationship()


class ReportCertificate(Base):
    """Links a document to its only report. A long absence has follow-up certificates."""

    __tablename__ = "report_certificate"

    document_id: Mapped[UUID] = mapped_column(ForeignKey("document.id"), primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("report.id"), index=True)


class LeaveType(StrEnum):
    """Each value is also an `AbsenceKind`."""

    VACATION = auto()
    HOLIDAY_LEAVE = auto()
    COMPENSATION = auto()
    MILITARY = auto()
    PAID_LEAVE = auto()
    UNPAID_LEAVE = auto()


class LeaveStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()


class LeaveRequest(EntityRecord):
    __tablename__ = "leave_request"
    __table_args__ = (
        CheckConstraint("to_date >= from_date", name="date_order"),
        Index(None, "entity_id", "is_pending", "from_date", "id"),
        Index(None, "employee_id", "to_date"),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employee.id"))
    type: Mapped[LeaveType]
    from_date: Mapped[date]
    to_date: Mapped[date]
    is_first_day_half: Mapped[bool]
    is_last_day_half: Mapped[bool]
    note: Mapped[str]
    status: Mapped[LeaveStatus] = mapped_column(default=LeaveStatus.PENDING)
    # A column, so that an index can sort pending requests first.
    is_pending: Mapped[bool] = mapped_column(Computed("status = 'pending'", persisted=True))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # The last three columns describe the latest decision or the cancellation.
    comment: Mapped[str] = mapped_column(default="")
    decided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    decided_at: Mapped[datetime | None]

    employee: Mapped[Employee] = relationship()
    decided_by: Mapped[User | None] = relationship()


class LeaveAccount(StrEnum):
    """The types of leave that have a balance."""

    VACATION = auto()
    HOLIDAY_LEAVE = auto()


class LeaveAdjustmentKind(StrEnum):
    OPENING = auto()
    CORRECTION = auto()


class LeaveAdjustment(EntityRecord):
    """An opening replaces the days carried into `year`. A correction adds to that year."""

    __tablename__ = "leave_adjustment"
    __table_args__ = (
        Index(
            "uq_leave_adjustment_opening",
            "employee_id",
            "account",
            "year",
            unique=True,
            postgresql_where=text("kind = 'opening'"),
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employee.id"), index=True)
    account: Mapped[LeaveAccount]
    kind: Mapped[LeaveAdjustmentKind]
    year: Mapped[int]
    days: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    reason: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

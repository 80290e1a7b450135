from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Integer,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.accounts.models import User
from rappo.core.database import Base
from rappo.core.dates import count_minutes, format_week, get_now
from rappo.core.records import EntityRecord, Record, Versioned
from rappo.employees.models import Employee


class WeekStatus(StrEnum):
    OPEN = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    RETURNED = auto()


UNAPPROVED_STATUSES = (WeekStatus.OPEN, WeekStatus.SUBMITTED, WeekStatus.RETURNED)


class Week(Versioned, Base):
    """The status and stored totals of an employee's ISO week. An untouched week has no row."""

    __tablename__ = "week"
    __table_args__ = (
        Index(None, "entity_id", "status", "start_date", "employee_id"),
        Index(
            "ix_week_unapproved",
            "entity_id",
            "start_date",
            postgresql_where=text("status IN ('open', 'submitted', 'returned')"),
        ),
        Index(
            "ix_week_outdated",
            "entity_id",
            "start_date",
            "employee_id",
            postgresql_where=text("is_outdated"),
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employee.id"), primary_key=True)
    start_date: Mapped[date] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(ForeignKey("entity.id"))
    status: Mapped[WeekStatus]
    daily_worked_minutes: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    daily_warnings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    manual_entry_count: Mapped[int]
    late_entry_count: Mapped[int]
    # The serialized `WeekFigures` at the time of approval.
    approved_figures: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Whether `approved_figures` differed from a recalculation at the last checkpoint refresh.
    is_outdated: Mapped[bool] = mapped_column(default=False, server_default=false())
    comment: Mapped[str]
    decided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    decided_at: Mapped[datetime | None]

    employee: Mapped[Employee] = relationship()
    decided_by: Mapped[User | None] = relationship()

    @property
    def id(self) -> str:
        return f"{self.employee_id}_{format_week(self.start_date)}"


class TimeEntrySource(StrEnum):
    CLOCK = auto()
    MANUAL = auto()


class Pause(Record):
    """While its entry is running, a pause keeps its seconds for the timer."""

    __tablename__ = "pause"

    time_entry_id: Mapped[UUID] = mapped_column(
        ForeignKey("time_entry.id", ondelete="CASCADE"), index=True
    )
    start: Mapped[datetime]
    end: Mapped[datetime | None]


class TimeEntry(Versioned, EntityRecord):
    __tablename__ = "time_entry"
    __table_args__ = (
        ForeignKeyConstraint(
            ["employee_id", "week_start_date"], ["week.employee_id", "week.start_date"]
        ),
        ExcludeConstraint(
            ("employee_id", "="),
            (text('tstzrange(start, coalesce("end", start))'), "&&"),
            name="ex_time_entry_overlap",
        ),
        CheckConstraint("\"end\" BETWEEN start AND start + interval '24 hours'", name="duration"),
        Index(
            "uq_time_entry_running",
            "employee_id",
            unique=True,
            postgresql_where=text('"end" IS NULL'),
            info={"reason_code": "clock_already_running"},
        ),
        Index(None, "employee_id", "start"),
        Index(None, "entity_id", "start", "id"),
    )

    employee_id: Mapped[UUID]
    week_start_date: Mapped[date]
    start: Mapped[datetime]
    end: Mapped[datetime | None]
    # The time of the start event, before it was truncated to the minute.
    clocked_in_at: Mapped[datetime | None]
    source: Mapped[TimeEntrySource]
    reason: Mapped[str | None]
    is_late: Mapped[bool] = mapped_column(default=False)

    week: Mapped[Week] = relationship()
    pauses: Mapped[list[Pause]] = relationship(
        order_by=Pause.start, cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def pause_min(self) -> int:
        return sum(count_minutes(pause.start, pause.end) for pause in self.pauses if pause.end)

    @property
    def worked_minutes(self) -> int:
        return count_minutes(self.start, self.end) - self.pause_min if self.end else 0

    @property
    def open_pause(self) -> Pause | None:
        return next((pause for pause in self.pauses if pause.end is None), None)


class ClockAction(StrEnum):
    START = auto()
    PAUSE = auto()
    RESUME = auto()
    STOP = auto()


class ClockEvent(EntityRecord):
    __tablename__ = "clock_event"

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employee.id"), index=True)
    # No foreign key: the event stays on record when its entry is deleted.
    time_entry_id: Mapped[UUID]
    action: Mapped[ClockAction]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_now)


class AdjustmentKind(StrEnum):
    OPENING = auto()
    PAYOUT = auto()
    CORRECTION = auto()


class BalanceAdjustment(Versioned, EntityRecord):
    """Signed `minutes` that count from `day`. The balance starts on the day of the opening one."""

    __tablename__ = "balance_adjustment"
    __table_args__ = (
        Index(None, "employee_id", "day", "id"),
        Index(
            "uq_balance_adjustment_opening",
            "employee_id",
            unique=True,
            postgresql_where=text("kind = 'opening'"),
            info={"reason_code": "opening_adjustment_exists"},
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employee.id"))
    kind: Mapped[AdjustmentKind]
    day: Mapped[date]
    minutes: Mapped[int]
    note: Mapped[str]


class BalanceCheckpoint(Base):
    """The cached overtime from `start_date` to the Sunday before `week_start`.

    It is valid while `start_date` is the employee's, and up to their `schedule_change_date`.
    """

    __tablename__ = "balance_checkpoint"

    employee_id: Mapped[UUID] = mapped_column(
        ForeignKey("employee.id", ondelete="CASCADE"), primary_key=True
    )
    week_start: Mapped[date] = mapped_column(primary_key=True)
    overtime_minutes: Mapped[int]
    start_date: Mapped[date | None]

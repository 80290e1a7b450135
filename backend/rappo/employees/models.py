from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from itertools import pairwise
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, Numeric, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rappo.core.dates import get_today
from rappo.core.records import EntityRecord, Versioned
from rappo.entities.models import Membership, MembershipStatus
from rappo.entities.permissions import Role


class HolidayRule(StrEnum):
    CANTONAL = auto()
    LEAVE_DAYS = auto()


class PayType(StrEnum):
    MONTHLY = auto()
    HOURLY = auto()


class MaritalStatus(StrEnum):
    SINGLE = auto()
    MARRIED = auto()
    REGISTERED_PARTNERSHIP = auto()
    SEPARATED = auto()
    DIVORCED = auto()
    WIDOWED = auto()


class PayrollField(StrEnum):
    """The columns of `Employee` whose change is flagged for an admin."""

    ADDRESS = auto()
    IBAN = auto()
    MARITAL_STATUS = auto()
    CHILD_COUNT = auto()


class WorkingTimeTerms:
    """The columns that a new contract takes from its working-time model."""

    weekly_hours: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    max_weekly_hours: Mapped[int]
    # ISO weekdays: 1 is Monday.
    workdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    vacation_weeks: Mapped[Decimal] = mapped_column(Numeric(4, 2))


class Season(EntityRecord):
    """A date range in which `weekly_hours` replaces that of every contract with the model."""

    __tablename__ = "season"
    __table_args__ = (CheckConstraint("last_day >= first_day", name="date_range"),)

    working_time_model_id: Mapped[UUID] = mapped_column(
        ForeignKey("working_time_model.id"), index=True
    )
    name: Mapped[str]
    first_day: Mapped[date]
    last_day: Mapped[date]
    weekly_hours: Mapped[Decimal] = mapped_column(Numeric(4, 2))


class WorkingTimeModel(WorkingTimeTerms, Versioned, EntityRecord):
    __tablename__ = "working_time_model"
    __table_args__ = (
        Index(
            "uq_working_time_model_default",
            "entity_id",
            unique=True,
            postgresql_where=text("is_default"),
        ),
        Index(
            "uq_working_time_model_name",
            "entity_id",
            text("lower(name)"),
            unique=True,
            info={"reason_code": "name_taken"},
        ),
    )

    name: Mapped[str]
    holiday_rule: Mapped[HolidayRule]
    is_default: Mapped[bool] = mapped_column(default=False)

    seasons: Mapped[list[Season]] = relationship(
        order_by=Season.first_day, cascade="all, delete-orphan"
    )


class HolidayOverride(EntityRecord):
    """Adds `day` to the entity's holidays in `canton`, or strikes it."""

    __tablename__ = "holiday_override"
    __table_args__ = (UniqueConstraint("entity_id", "canton", "day", "is_yearly"),)

    canton: Mapped[str]
    day: Mapped[date]
    # Ignored for a holiday that the `holidays` package names.
    name: Mapped[str]
    is_observed: Mapped[bool]
    # Also applies to the same holiday in every later year.
    is_yearly: Mapped[bool]


class EmploymentContract(WorkingTimeTerms, EntityRecord):
    """Applies from `valid_from` until the next contract starts, or through `valid_until`."""

    __tablename__ = "employment_contract"
    __table_args__ = (
        UniqueConstraint("employee_id", "valid_from"),
        CheckConstraint("workload_pct BETWEEN 1 AND 100", name="workload_pct"),
        CheckConstraint("max_weekly_hours IN (45, 50)", name="max_weekly_hours"),
        CheckConstraint("valid_until >= valid_from", name="validity"),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employee.id"))
    working_time_model_id: Mapped[UUID] = mapped_column(ForeignKey("working_time_model.id"))
    valid_from: Mapped[date]
    # Set only on a contract with which an employment ends.
    valid_until: Mapped[date | None]
    workload_pct: Mapped[int]
    pay_type: Mapped[PayType]


class Employee(Versioned, EntityRecord):
    __tablename__ = "employee"
    __table_args__ = (Index(None, "entity_id"),)

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("membership.id"), unique=True)
    first_name: Mapped[str] = mapped_column(default="")
    last_name: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(server_default="")
    phone: Mapped[str] = mapped_column(server_default="")
    iban: Mapped[str] = mapped_column(server_default="")
    emergency_contact: Mapped[str] = mapped_column(server_default="")
    marital_status: Mapped[MaritalStatus | None]
    birth_date: Mapped[date | None]
    ahv_number: Mapped[str] = mapped_column(server_default="")
    child_count: Mapped[int] = mapped_column(server_default="0")
    # The `location_ids` that applied before each `move_date`, a Monday. The first match counts.
    earlier_locations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    # The first day whose cached target or credits are invalid. See `mark_schedule_changed`.
    schedule_change_date: Mapped[date | None]

    membership: Mapped[Membership] = relationship()
    contracts: Mapped[list[EmploymentContract]] = relationship(
        order_by=EmploymentContract.valid_from, cascade="all, delete-orphan"
    )

    @property
    def name(self) -> str:
        """The full name, or the local part of the address while an invite has no name."""
        full_name = f"{self.first_name} {self.last_name}".strip()
        return full_name or self.membership.email.partition("@")[0]

    @property
    def status(self) -> MembershipStatus:
        """The status of the membership. A leaver who returns as a trustee is still a leaver."""
        if self.membership.role is Role.TRUSTEE:
            return MembershipStatus.REMOVED
        return self.membership.effective_status

    @property
    def start_date(self) -> date:
        """The first day of the latest employment."""
        rehire_dates = [
            contract.valid_from
            for previous_contract, contract in pairwise(self.contracts)
            if previous_contract.valid_until
        ]
        return max(rehire_dates, default=self.contracts[0].valid_from)

    @property
    def end_date(self) -> date | None:
        return self.contracts[-1].valid_until

    @property
    def current_contract(self) -> EmploymentContract:
        return self.get_nearest_contract(get_today())

    def get_nearest_contract(self, day: date) -> EmploymentContract:
        """Return the last contract that started by `day`, or else the first one."""
        for contract in reversed(self.contracts):
            if contract.valid_from <= day:
                return contract
        return self.contracts[0]

    def find_contract(self, day: date) -> EmploymentContract | None:
        """Return the contract in force on `day`, or None outside the employment."""
        contract = self.get_nearest_contract(day)
        return contract if contract.valid_from <= day <= (contract.valid_until or day) else None


class ProfileChange(EntityRecord):
    __tablename__ = "profile_change"
    __table_args__ = (
        Index(
            "ix_profile_change_unacknowledged",
            "entity_id",
            "changed_at",
            postgresql_where=text("acknowledged_at IS NULL"),
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employee.id", ondelete="CASCADE"))
    field: Mapped[PayrollField]
    old_value: Mapped[str]
    new_value: Mapped[str]
    changed_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]

    employee: Mapped[Employee] = relationship()

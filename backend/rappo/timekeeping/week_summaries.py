"""Weeks as the API presents them: with figures, balance, warnings and the actor's rights."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Any

from rappo.core.dates import list_week_dates
from rappo.employees.access import is_own_record
from rappo.employees.models import EmploymentContract
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission
from rappo.timekeeping.balances import Balance, calculate_balance, load_balance_bases
from rappo.timekeeping.calculations.legal_limits import WarningCode
from rappo.timekeeping.calculations.supplement_minutes import (
    count_night_minutes,
    count_sunday_minutes,
)
from rappo.timekeeping.calculations.week_figures import WeekFigures
from rappo.timekeeping.calculations.weeks import get_week_end
from rappo.timekeeping.credit_totals import CreditTotal, sum_credits
from rappo.timekeeping.figures import FigureCalculator
from rappo.timekeeping.jobs import enqueue_checkpoint_refresh
from rappo.timekeeping.models import TimeEntry, Week, WeekStatus
from rappo.timekeeping.queries import EmployeeDate, list_entries_between
from rappo.timekeeping.week_access import can_decide_week, can_edit_week, is_transition_allowed
from rappo.timekeeping.week_totals import build_shifts


@dataclass(frozen=True)
class WeekSummary:
    actor: Actor
    week: Week
    contract: EmploymentContract
    figures: WeekFigures
    # Set for an admin, if the week is approved and would have other figures now.
    changed_figures: WeekFigures | None
    balance: Balance

    @property
    def dates(self) -> list[date]:
        return list_week_dates(self.week.start_date)

    @cached_property
    def entries(self) -> list[TimeEntry]:
        return list_entries_between([self.week.employee], self.dates[0], self.dates[-1])

    @property
    def night_minutes(self) -> int:
        return sum(map(count_night_minutes, build_shifts(self.entries)))

    @property
    def sunday_minutes(self) -> int:
        return sum(map(count_sunday_minutes, build_shifts(self.entries)))

    @property
    def credits(self) -> list[CreditTotal]:
        return sum_credits(self.actor, self.week.employee, self.figures.credits)

    @property
    def figures_if_reopened(self) -> dict[str, Any] | None:
        if self.changed_figures is None:
            return None
        totals = sum_credits(self.actor, self.week.employee, self.changed_figures.credits)
        return {"figures": self.changed_figures, "credits": totals}

    @property
    def days(self) -> list[dict[str, Any]]:
        return [
            {
                "date": day,
                "target_minutes": self.figures.daily_target_minutes[index],
                "worked_minutes": self.figures.daily_worked_minutes[index],
                "credited_minutes": self.figures.daily_credited_minutes[index],
            }
            for index, day in enumerate(self.dates)
        ]

    @property
    def warnings(self) -> list[dict[str, Any]]:
        if not self.figures.statutory_overtime_minutes:
            return self.week.daily_warnings
        weekly_warning = {
            "code": WarningCode.WEEKLY_MAXIMUM_EXCEEDED,
            "date": None,
            "minutes": self.figures.statutory_overtime_minutes,
            "limit_minutes": self.figures.max_weekly_minutes,
        }
        return [weekly_warning, *self.week.daily_warnings]

    @property
    def can_edit(self) -> bool:
        return can_edit_week(self.actor, self.week)

    @property
    def can_submit(self) -> bool:
        return (
            is_own_record(self.actor, self.week.employee)
            and self.can_edit
            and is_transition_allowed(self.week, WeekStatus.SUBMITTED)
        )

    @property
    def can_approve(self) -> bool:
        return can_decide_week(self.actor, self.week, WeekStatus.APPROVED)

    @property
    def can_return(self) -> bool:
        return can_decide_week(self.actor, self.week, WeekStatus.RETURNED)

    @property
    def can_reopen(self) -> bool:
        is_admin = self.actor.has_permission(Permission.MANAGE_ENTITY)
        return is_admin and self.week.status is WeekStatus.APPROVED


def summarize_weeks(actor: Actor, keys: Sequence[EmployeeDate]) -> list[WeekSummary]:
    """Summarize the week of each visible employee and Monday in `keys`."""
    bases = load_balance_bases([(employee, get_week_end(monday)) for employee, monday in keys])
    enqueue_checkpoint_refresh(bases)
    all_keys = set(keys).union(*(basis.remaining_weeks for basis in bases))
    calculator = FigureCalculator(actor.entity, all_keys)
    is_admin = actor.has_permission(Permission.MANAGE_ENTITY)
    weeks = [calculator.weeks[key] for key in keys]
    return [
        WeekSummary(
            actor=actor,
            week=week,
            contract=basis.employee.get_nearest_contract(basis.day),
            figures=calculator.get_figures(week),
            changed_figures=calculator.find_changed_figures(week) if is_admin else None,
            balance=calculate_balance(basis, calculator),
        )
        for week, basis in zip(weeks, bases, strict=True)
    ]

"""A month as the API presents it to one reader."""

from datetime import date
from decimal import Decimal
from typing import Any

from rappo.absences.vacation import LeaveBalance, calculate_leave_balances
from rappo.core.dates import get_month_end
from rappo.employees.models import Employee
from rappo.entities.actor import Actor
from rappo.timekeeping.credit_totals import sum_credits
from rappo.timekeeping.month_figures import DayFigures, MonthFigures, calculate_month_figures
from rappo.timekeeping.week_access import can_edit_week, is_week_relevant


def summarize_month(actor: Actor, employee: Employee, month: date) -> dict[str, Any]:
    [figures] = calculate_month_figures(actor.entity, [employee], month)
    return _build_summary(actor, figures)


def build_statement(actor: Actor, employee: Employee, month: date) -> dict[str, Any]:
    """Return the month's summary, with the year's leave that is not taken by its last day."""
    [figures] = calculate_month_figures(actor.entity, [employee], month)
    leave_balances = calculate_leave_balances([employee], figures.calendar, get_month_end(month))
    return _build_summary(actor, figures) | {
        "vacation_days_left": _count_days_left(leave_balances[employee.id].vacation),
        "holiday_leave_days_left": _count_days_left(leave_balances[employee.id].holiday_leave),
    }


def _count_days_left(balance: LeaveBalance | None) -> Decimal | None:
    return balance.total_days - balance.taken_days if balance else None


def _build_summary(actor: Actor, figures: MonthFigures) -> dict[str, Any]:
    weeks = filter(is_week_relevant, dict.fromkeys(day.week for day in figures.days))
    return {
        **figures.totals._asdict(),
        "figures": figures,
        "balance": figures.balance,
        "credits": sum_credits(actor, figures.employee, figures.credits),
        "days": [_summarize_day(actor, figures, day) for day in figures.days],
        "weeks": [
            {"week": week.start_date, "status": week.status, "can_edit": can_edit_week(actor, week)}
            for week in weeks
        ],
    }


def _summarize_day(actor: Actor, month: MonthFigures, figures: DayFigures) -> dict[str, Any]:
    language = actor.user.language
    return {
        **figures.totals._asdict(),
        "date": figures.day,
        "holiday_name": month.calendar.get_holiday_name(month.employee, figures.day, language),
        "credits": sum_credits(actor, month.employee, figures.credits),
        "entries": figures.entries,
        "is_missing": figures.is_missing,
    }

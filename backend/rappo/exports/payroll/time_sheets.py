"""The sheets that repeat the figures of the monthly statements."""

from collections.abc import Iterator, Sequence
from datetime import date
from decimal import Decimal

from rappo.absences.models import LeaveAccount
from rappo.absences.vacation import LeaveHistory
from rappo.core.dates import ONE_DAY, get_month_end
from rappo.employees.models import PayType
from rappo.entities.actor import Actor
from rappo.exports.payroll.layout import EmployeeRow, Texts, build_employee_sheet
from rappo.exports.spreadsheets import Row, Sheet
from rappo.timekeeping.credit_totals import sum_credits
from rappo.timekeeping.models import AdjustmentKind, WeekStatus
from rappo.timekeeping.month_figures import MonthFigures

HOURS_COLUMNS = (
    "pay_type",
    "workload",
    "target",
    "worked",
    "credited",
    "overtime",
    "statutory_overtime",
    "night",
    "sunday",
    "previous_balance",
    "counted_overtime",
    "paid_out",
    "corrections",
    "balance",
    "unapproved_weeks",
)
ABSENCE_COLUMNS = ("type", "days", "credited")
VACATION_COLUMNS = (
    "type",
    "carried_days",
    "entitled_days",
    "adjusted_days",
    "taken_in_month",
    "taken_in_year",
    "days_left",
)


def build_hours_sheet(texts: Texts, months: Sequence[MonthFigures]) -> Sheet:
    rows = [(month.employee, _build_hours_row(texts, month)) for month in months]
    return build_employee_sheet(texts, "hours_sheet", HOURS_COLUMNS, rows)


def build_absence_sheet(texts: Texts, actor: Actor, months: Sequence[MonthFigures]) -> Sheet:
    rows = [
        (month.employee, (texts[total.kind], total.days, _convert_to_hours(total.minutes)))
        for month in months
        for total in sum_credits(actor, month.employee, month.credits)
    ]
    return build_employee_sheet(texts, "absence_sheet", ABSENCE_COLUMNS, rows)


def build_vacation_sheet(texts: Texts, histories: Sequence[LeaveHistory], month: date) -> Sheet:
    rows = [row for history in histories for row in _list_leave_rows(texts, history, month)]
    return build_employee_sheet(texts, "vacation", VACATION_COLUMNS, rows)


def _build_hours_row(texts: Texts, month: MonthFigures) -> Row:
    totals = month.totals
    adjusted_minutes = sum(adjustment.minutes for adjustment in month.adjustments)
    paid_out_minutes = -sum(
        adjustment.minutes
        for adjustment in month.adjustments
        if adjustment.kind is AdjustmentKind.PAYOUT
    )
    minutes = (
        totals.target_minutes,
        totals.worked_minutes,
        totals.credited_minutes,
        totals.overtime_minutes,
        totals.statutory_overtime_minutes,
        totals.night_minutes,
        totals.sunday_minutes,
        month.previous_balance.minutes,
        month.counted_overtime_minutes,
        paid_out_minutes,
        adjusted_minutes + paid_out_minutes,
        month.balance.minutes,
    )
    return (
        texts[month.contract.pay_type],
        month.contract.workload_pct if month.contract.pay_type is PayType.MONTHLY else None,
        *map(_convert_to_hours, minutes),
        _count_unapproved_weeks(month),
    )


def _count_unapproved_weeks(month: MonthFigures) -> int:
    weeks = {day.week for day in month.days if day.entries or day.totals.target_minutes}
    return sum(week.status is not WeekStatus.APPROVED for week in weeks)


def _list_leave_rows(texts: Texts, history: LeaveHistory, month: date) -> Iterator[EmployeeRow]:
    for account in LeaveAccount:
        previous_balance = history.calculate_balance(account, month.year, month - ONE_DAY)
        balance = history.calculate_balance(account, month.year, get_month_end(month))
        if balance and previous_balance:
            row = (
                texts[account],
                balance.carried_days,
                balance.entitled_days,
                balance.adjusted_days,
                balance.taken_days - previous_balance.taken_days,
                balance.taken_days,
                balance.total_days - balance.taken_days,
            )
            yield history.employee, row


def _convert_to_hours(minutes: int) -> Decimal:
    return round(Decimal(minutes) / 60, 2)

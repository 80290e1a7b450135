"""The payroll workbook of a month. docs/payroll-export.md describes its sheets."""

from typing import BinaryIO

from rappo.absences.vacation import load_leave_histories
from rappo.core.database import session
from rappo.core.translations import translate_section
from rappo.employees.models import Employee
from rappo.employees.queries import select_visible_employees
from rappo.employees.work_calendar import load_work_calendar
from rappo.exports.context import ExportContext
from rappo.exports.payroll.change_sheets import build_employment_sheet, build_profile_sheet
from rappo.exports.payroll.time_sheets import (
    build_absence_sheet,
    build_hours_sheet,
    build_vacation_sheet,
)
from rappo.exports.spreadsheets import write_workbook
from rappo.timekeeping.month_figures import MonthFigures, calculate_month_figures


def write_payroll(context: ExportContext, file: BinaryIO) -> None:
    actor = context.actor
    first_day, last_day = context.period
    texts = translate_section("rappo.exports.payroll", "workbook", context.user.language)
    employees = session.scalars(
        select_visible_employees(actor).order_by(
            Employee.last_name, Employee.first_name, Employee.id
        )
    ).all()
    months = list(
        filter(_is_on_payroll, calculate_month_figures(actor.entity, employees, first_day))
    )
    leave_histories = load_leave_histories(
        [month.employee for month in months], load_work_calendar(actor.entity), first_day.year
    )
    context.report_progress(50)
    sheets = [
        build_hours_sheet(texts, months),
        build_absence_sheet(texts, actor, months),
        build_vacation_sheet(texts, leave_histories, first_day),
        build_employment_sheet(texts, employees, first_day, last_day),
        build_profile_sheet(texts, actor, first_day, last_day),
    ]
    write_workbook(file, sheets)


def _is_on_payroll(month: MonthFigures) -> bool:
    """A leaver can still have work or a payout after their last day."""
    return bool(month.adjustments) or any(
        day.entries or month.employee.find_contract(day.day) for day in month.days
    )

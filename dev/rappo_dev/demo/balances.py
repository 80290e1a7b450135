"""The hours that the staff brought along on the first day, and two payouts."""

from datetime import date

from rappo.core.dates import ONE_DAY
from rappo.employees.queries import get_employee
from rappo.timekeeping.adjustments import create_adjustment
from rappo.timekeeping.models import AdjustmentKind
from rappo_dev.demo.clock import FIRST_DAY, TODAY, travel_to
from rappo_dev.demo.companies import Demo, DemoCompany

OPENING_MINUTES = {"Luca": 1890, "Marta": 855, "Jonas": 360, "Arben": -150, "Tiago": 2460}
LAST_MONTH_END = TODAY.replace(day=1) - ONE_DAY


def load_balances(demo: Demo) -> None:
    for company in (demo.restaurant, demo.builder):
        for first_name in sorted(company.members.keys() & OPENING_MINUTES.keys()):
            minutes = OPENING_MINUTES[first_name]
            _adjust_balance(company, first_name, AdjustmentKind.OPENING, FIRST_DAY, minutes)
    for first_name, minutes in [("Luca", -1200), ("Marta", -600)]:
        _adjust_balance(demo.restaurant, first_name, AdjustmentKind.PAYOUT, LAST_MONTH_END, minutes)


def _adjust_balance(
    company: DemoCompany, first_name: str, kind: AdjustmentKind, day: date, minutes: int
) -> None:
    employee = get_employee(company.members[first_name], None)
    note = "With the salary" if kind is AdjustmentKind.PAYOUT else ""
    with travel_to(day, "16:20"):
        create_adjustment(
            company.admin, employee_id=employee.id, kind=kind, day=day, minutes=minutes, note=note
        )

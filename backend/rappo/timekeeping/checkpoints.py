"""Maintains the `BalanceCheckpoint` rows, and `Week.is_outdated` along with them.

Checkpoints only shorten a calculation. A balance is the same with or without them.
"""

from datetime import date
from itertools import accumulate
from uuid import UUID

from sqlalchemy import Select, delete, insert, select, update

from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_current_week_start, get_today, get_week_start
from rappo.employees.live import publish_employee_change
from rappo.employees.models import Employee
from rappo.employees.schedule_changes import clear_schedule_change
from rappo.timekeeping.balances import BalanceBasis, list_remaining_overtime, load_balance_bases
from rappo.timekeeping.figures import FigureCalculator
from rappo.timekeeping.models import BalanceCheckpoint, Week, WeekStatus


def get_latest_checkpoint_date() -> date:
    """Return the last Monday before today, so that clock skew cannot cover the current week."""
    return get_week_start(get_today() - ONE_DAY)


def select_employee_ids_to_refresh() -> Select[UUID]:
    latest_checkpoint = select(BalanceCheckpoint).where(
        BalanceCheckpoint.employee_id == Employee.id,
        BalanceCheckpoint.week_start == get_latest_checkpoint_date(),
    )
    has_changed_schedule = Employee.schedule_change_date.is_not(None)
    return select(Employee.id).where(has_changed_schedule | ~latest_checkpoint.exists())


def invalidate_checkpoints(week: Week) -> None:
    """Delete the checkpoints that include `week`. The caller must hold the employee's lock."""
    if week.start_date < get_current_week_start():
        _delete_checkpoints_after(week.employee_id, week.start_date)


def refresh_checkpoints(employee_id: UUID) -> None:
    """Add the employee's missing checkpoints, and replace the invalid ones."""
    # All inputs are read after the lock, so that none is older than `schedule_change_date`.
    session.expire_all()
    employee = session.get(Employee, employee_id, with_for_update={"key_share": True})
    if employee is None:
        return
    latest_date = get_latest_checkpoint_date()
    [basis] = load_balance_bases([(employee, latest_date)])
    if basis.checkpoint_date == latest_date and employee.schedule_change_date is None:
        return
    last_valid_date = basis.checkpoint_date or date.min
    approved_weeks = session.scalars(
        select(Week).where(
            Week.employee_id == employee.id,
            Week.start_date >= last_valid_date,
            Week.status == WeekStatus.APPROVED,
        )
    ).all()
    keys = {*basis.remaining_weeks, *((employee, week.start_date) for week in approved_weeks)}
    calculator = FigureCalculator(employee.membership.entity, keys)
    _delete_checkpoints_after(employee.id, last_valid_date)
    if basis.checkpoint_date != latest_date:
        _insert_checkpoints(basis, calculator)
    if employee.schedule_change_date:
        clear_schedule_change(employee)
    misflagged_dates = [
        week.start_date
        for week in approved_weeks
        if week.is_outdated != bool(calculator.find_changed_figures(week))
    ]
    if misflagged_dates:
        _toggle_outdated_flags(employee, misflagged_dates)


def _delete_checkpoints_after(employee_id: UUID, day: date) -> None:
    session.execute(
        delete(BalanceCheckpoint).where(
            BalanceCheckpoint.employee_id == employee_id, BalanceCheckpoint.week_start > day
        ),
        execution_options={"synchronize_session": False},
    )


def _insert_checkpoints(basis: BalanceBasis, calculator: FigureCalculator) -> None:
    """Insert a row for each Monday after `basis.checkpoint_date`, up to the Monday `basis.day`."""
    # An employee whose balance has not started gets one row, which marks them as refreshed.
    week_starts = [week_start for _, week_start in basis.remaining_weeks] or [basis.day]
    weekly_minutes = list_remaining_overtime(basis, calculator)
    totals = accumulate(weekly_minutes[:-1], initial=basis.checkpoint_minutes)
    rows = [
        {
            "employee_id": basis.employee.id,
            "week_start": week_start,
            "overtime_minutes": minutes,
            "start_date": basis.start_date,
        }
        for week_start, minutes in zip(week_starts, totals, strict=True)
        if week_start != basis.checkpoint_date
    ]
    session.execute(insert(BalanceCheckpoint), rows)


def _toggle_outdated_flags(employee: Employee, week_starts: list[date]) -> None:
    # A bulk UPDATE leaves `Week.version` as it is.
    session.execute(
        update(Week)
        .where(Week.employee_id == employee.id, Week.start_date.in_(week_starts))
        .values(is_outdated=~Week.is_outdated)
    )
    publish_employee_change(employee, "time")

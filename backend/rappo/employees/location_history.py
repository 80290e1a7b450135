"""An employee's first location decides their holidays. After a move, earlier weeks keep theirs."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from rappo.core.dates import ONE_WEEK, get_current_week_start, get_today, get_week_start
from rappo.employees.models import Employee
from rappo.employees.schedule_changes import mark_schedule_changed
from rappo.entities.models import MembershipStatus


def record_location_change(employee: Employee, new_location_ids: Sequence[UUID]) -> None:
    """Call this before changing the locations, role or status of the employee's membership."""
    previous_ids = employee.membership.location_ids[:1]
    if previous_ids == list(new_location_ids[:1]):
        return
    move_date = _find_move_date(employee)
    if move_date:
        period = {"location_ids": list(map(str, previous_ids)), "move_date": move_date.isoformat()}
        employee.earlier_locations = [*employee.earlier_locations, period]
    mark_schedule_changed(employee, move_date or date.min)


def _find_move_date(employee: Employee) -> date | None:
    """Return the Monday from which new locations apply, or None before the first employment."""
    if employee.status is MembershipStatus.ACTIVE:
        return get_current_week_start()
    end_dates = [
        contract.valid_until
        for contract in employee.contracts
        if contract.valid_until and contract.valid_until <= get_today()
    ]
    return get_week_start(max(end_dates)) + ONE_WEEK if end_dates else None

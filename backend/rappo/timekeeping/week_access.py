"""What may be done with a week of an employee whom the actor sees."""

from rappo.core.dates import get_current_week_start
from rappo.employees.access import can_approve_for, can_enter_for
from rappo.entities.actor import Actor
from rappo.timekeeping.models import Week, WeekStatus
from rappo.timekeeping.schedules import is_employed_in_week


def is_transition_allowed(week: Week, new_status: WeekStatus) -> bool:
    if week.status is WeekStatus.APPROVED or new_status is WeekStatus.OPEN:
        return week.status is WeekStatus.APPROVED and new_status is WeekStatus.OPEN
    if new_status is week.status:
        return False
    if new_status is WeekStatus.SUBMITTED:
        return week.start_date <= get_current_week_start()
    return week.status is WeekStatus.SUBMITTED or week.start_date < get_current_week_start()


def is_week_relevant(week: Week) -> bool:
    """Return whether the week is stored or lies in the employment."""
    return week.version > 0 or is_employed_in_week(week.employee, week.start_date)


def can_edit_week(actor: Actor, week: Week) -> bool:
    return (
        can_enter_for(actor, week.employee)
        and week.status is not WeekStatus.APPROVED
        and week.start_date <= get_current_week_start()
        and is_week_relevant(week)
    )


def can_decide_week(actor: Actor, week: Week, new_status: WeekStatus) -> bool:
    return is_transition_allowed(week, new_status) and can_approve_for(actor, week.employee)

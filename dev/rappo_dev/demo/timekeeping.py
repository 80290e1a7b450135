"""Clocked shifts since the first day. Last week is submitted, and earlier weeks are approved."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import uuid4

import time_machine
from sqlalchemy import update

from rappo.absences.periods import load_absence_periods
from rappo.core.database import session
from rappo.core.dates import ONE_WEEK, build_timestamp, get_week_start, list_dates, list_week_dates
from rappo.employees.models import Employee
from rappo.employees.queries import get_employee
from rappo.employees.work_calendar import load_work_calendar
from rappo.entities.actor import Actor
from rappo.notifications.models import Notification
from rappo.timekeeping.clock import record_clock_event
from rappo.timekeeping.models import ClockAction
from rappo.timekeeping.time_entries import create_time_entry
from rappo.timekeeping.week_approval import WeekKey, approve_week, submit_week
from rappo_dev.demo.clock import FIRST_DAY, NOW, TODAY, travel_to
from rappo_dev.demo.companies import Demo, DemoCompany

LAST_WEEK_START = get_week_start(TODAY) - ONE_WEEK


@dataclass(frozen=True)
class ShiftPattern:
    weekdays: list[int]
    start: time
    worked_minutes: int
    pause_minutes: int


SHIFT_PATTERNS = {
    "Luca": ShiftPattern([2, 3, 4, 5, 6], time(13, 30), 504, 45),
    "Marta": ShiftPattern([1, 2, 4, 6], time(9), 504, 30),
    "Jonas": ShiftPattern([3, 4, 5, 6, 7], time(10), 504, 60),
    "Camille": ShiftPattern([4, 5, 6], time(17), 345, 20),
    "Arben": ShiftPattern([1, 3, 5], time(8, 30), 504, 30),
    "Tiago": ShiftPattern([1, 2, 3, 4, 5], time(7), 486, 60),
    "Simon": ShiftPattern([1, 2, 3, 4, 5], time(7), 486, 60),
}
# Days on which someone forgot to clock, which the month calendar marks as missing.
FORGOTTEN_DAYS = {"Jonas": LAST_WEEK_START + timedelta(days=3)}


def load_timekeeping(demo: Demo) -> None:
    _add_manual_entries(demo.restaurant)
    for company in (demo.restaurant, demo.builder):
        for first_name in sorted(company.members.keys() & SHIFT_PATTERNS.keys()):
            _load_weeks(company.admin, company.members[first_name], SHIFT_PATTERNS[first_name])
    _mark_approved_submissions_read()


def _add_manual_entries(restaurant: DemoCompany) -> None:
    """Add a Sunday banquet to last week, which gives Luca's week its warnings."""
    sunday = list_week_dates(LAST_WEEK_START)[-1]
    for first_name, start, end, pause_min in [("Luca", 8, 18, 30), ("Marta", 11, 15, 0)]:
        with travel_to(sunday, "19:00"):
            create_time_entry(
                restaurant.members[first_name],
                start=build_timestamp(sunday, time(start)),
                end=build_timestamp(sunday, time(end)),
                pause_min=pause_min,
                reason="Catering",
            )


def _load_weeks(admin: Actor, actor: Actor, pattern: ShiftPattern) -> None:
    employee = get_employee(actor, None)
    skipped_days = [*_list_days_off(employee), FORGOTTEN_DAYS.get(employee.first_name)]
    week_start = FIRST_DAY
    while week_start <= TODAY:
        for day in list_week_dates(week_start):
            if day.isoweekday() in pattern.weekdays and day not in skipped_days:
                _clock_shift(actor, day, pattern)
        key = WeekKey(employee.id, week_start)
        with travel_to(week_start + ONE_WEEK, "08:15"):
            if week_start <= LAST_WEEK_START:
                submit_week(actor, key)
            if week_start < LAST_WEEK_START:
                approve_week(admin, key)
        week_start += ONE_WEEK


def _list_days_off(employee: Employee) -> list[date]:
    calendar = load_work_calendar(employee.membership.entity)
    absences = load_absence_periods([employee.id], FIRST_DAY, TODAY)[employee.id]
    return [
        day
        for day in list_dates(FIRST_DAY, TODAY)
        if calendar.is_holiday(employee, day)
        or any(absence.contains_day(day) for absence in absences)
    ]


def _mark_approved_submissions_read() -> None:
    session.execute(
        update(Notification)
        .where(
            Notification.kind == "week_submitted",
            Notification.created_at < build_timestamp(get_week_start(TODAY)),
        )
        .values(read_at=Notification.created_at, is_digest_pending=False)
    )


def _clock_shift(actor: Actor, day: date, pattern: ShiftPattern) -> None:
    for action, occurred_at in _build_events(Random(f"{actor.user.email}{day}"), day, pattern):
        if occurred_at <= NOW:
            with time_machine.travel(occurred_at):
                record_clock_event(actor, id=uuid4(), action=action, occurred_at=occurred_at)


def _build_events(
    random: Random, day: date, pattern: ShiftPattern
) -> list[tuple[ClockAction, datetime]]:
    start = build_timestamp(day, pattern.start) + timedelta(minutes=random.randint(-8, 8))
    pause_offset = random.randint(170, 230)
    worked_minutes = pattern.worked_minutes + 3 * random.randint(-6, 10)
    offsets = {
        ClockAction.START: 0,
        ClockAction.PAUSE: pause_offset,
        ClockAction.RESUME: pause_offset + pattern.pause_minutes,
        ClockAction.STOP: worked_minutes + pattern.pause_minutes,
    }
    return [(action, start + timedelta(minutes=offset)) for action, offset in offsets.items()]

"""Validation and storage of an entry's times, for clocked and manual entries."""

from uuid import UUID

from rappo.core.errors import FieldError, UnprocessableError
from rappo.employees.models import Employee
from rappo.timekeeping.calculations.intervals import Shift, has_valid_pauses
from rappo.timekeeping.errors import OverlapError
from rappo.timekeeping.models import Pause, TimeEntry
from rappo.timekeeping.queries import MAX_ENTRY_DURATION, find_overlapping_entry


def check_shift(employee: Employee, shift: Shift, entry_id: UUID | None) -> None:
    """Raise unless `shift` can be stored as the entry with `entry_id`."""
    if shift.end - shift.start > MAX_ENTRY_DURATION:
        message = f"duration is {shift.minutes} min, expected <= {MAX_ENTRY_DURATION}"
        raise UnprocessableError("time_entry_too_long", message)
    if not has_valid_pauses(shift):
        message = "pauses must lie between start and end, without overlapping"
        raise FieldError("pauses", "pause_outside_entry", message)
    other_entry = find_overlapping_entry(employee, shift.start, shift.end, entry_id)
    if other_entry and shift.minutes:
        raise OverlapError(other_entry)


def set_entry_times(entry: TimeEntry, shift: Shift) -> None:
    entry.start = shift.start
    entry.end = shift.end
    intervals = [interval for interval in shift.pauses if interval.minutes]
    # Reusing the stored rows saves a DELETE and an INSERT.
    pauses = entry.pauses[: len(intervals)]
    pauses += [Pause() for _ in intervals[len(pauses) :]]
    for pause, interval in zip(pauses, intervals, strict=True):
        pause.start, pause.end = interval.start, interval.end
    entry.pauses = pauses

"""Time intervals, and the pauses within a shift."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from itertools import pairwise

from rappo.core.dates import count_minutes, get_local_date, truncate_to_minute


@dataclass(frozen=True, order=True)
class Interval:
    start: datetime
    end: datetime

    @property
    def minutes(self) -> int:
        return count_minutes(self.start, self.end)


@dataclass(frozen=True)
class Shift(Interval):
    """The times of a finished entry."""

    pauses: Sequence[Interval] = ()

    @cached_property
    def day(self) -> date:
        return get_local_date(self.start)

    @cached_property
    def worked_minutes(self) -> int:
        return self.minutes - sum(pause.minutes for pause in self.pauses)


def truncate_interval(start: datetime, end: datetime) -> Interval:
    return Interval(truncate_to_minute(start), truncate_to_minute(end))


def center_pause(interval: Interval, pause_minutes: int) -> Interval:
    start = interval.start + timedelta(minutes=(interval.minutes - pause_minutes) // 2)
    return Interval(start, start + timedelta(minutes=pause_minutes))


def has_valid_pauses(shift: Shift) -> bool:
    """Return whether the pauses lie in order within the shift, without overlapping."""
    pause_bounds = [bound for pause in shift.pauses for bound in (pause.start, pause.end)]
    return all(
        first <= second for first, second in pairwise([shift.start, *pause_bounds, shift.end])
    )

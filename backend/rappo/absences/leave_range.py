"""The days of a leave request, of which the first and the last may be half days."""

from dataclasses import dataclass
from datetime import date
from fractions import Fraction

from rappo.absences.kinds import AbsenceKind, AbsencePeriod
from rappo.core.dates import ONE_DAY

HALF_DAY = Fraction(1, 2)
WHOLE_DAY = Fraction(1)


@dataclass(frozen=True)
class LeaveRange:
    from_date: date
    to_date: date
    is_first_day_half: bool = False
    is_last_day_half: bool = False

    def list_periods(self, kind: AbsenceKind, *, is_tentative: bool = False) -> list[AbsencePeriod]:
        """Return a period for each half day, and one for the whole days between them."""
        fractions_by_range = {}
        first_whole_day, last_whole_day = self.from_date, self.to_date
        if self.is_first_day_half:
            fractions_by_range[self.from_date, self.from_date] = HALF_DAY
            first_whole_day += ONE_DAY
        if self.is_last_day_half:
            fractions_by_range[self.to_date, self.to_date] = HALF_DAY
            last_whole_day -= ONE_DAY
        if first_whole_day <= last_whole_day:
            fractions_by_range[first_whole_day, last_whole_day] = WHOLE_DAY
        return [
            AbsencePeriod(kind, first_day, last_day, fraction, is_tentative)
            for (first_day, last_day), fraction in sorted(fractions_by_range.items())
        ]

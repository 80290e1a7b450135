"""The form in which calculations read reports and leave."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from fractions import Fraction


class AbsenceKind(StrEnum):
    ILLNESS = auto()
    ACCIDENT = auto()
    OTHER_REPORT = auto()
    VACATION = auto()
    HOLIDAY_LEAVE = auto()
    COMPENSATION = auto()
    MILITARY = auto()
    PAID_LEAVE = auto()
    UNPAID_LEAVE = auto()
    # Replaces the kind of a report for a reader who may not know it.
    ABSENT = auto()


INCAPACITY_KINDS = frozenset({AbsenceKind.ILLNESS, AbsenceKind.ACCIDENT})
REPORT_KINDS = INCAPACITY_KINDS | {AbsenceKind.OTHER_REPORT}


@dataclass(frozen=True)
class AbsencePeriod:
    """Consecutive days, of each of which the employee is absent for `fraction`.

    Periods may overlap: two reports, a report and leave, or two half days of leave.
    """

    kind: AbsenceKind
    first_day: date
    last_day: date
    fraction: Fraction
    # True for pending leave, and for the days after today of a report with an open end.
    is_tentative: bool = False

    def contains_day(self, day: date) -> bool:
        return self.first_day <= day <= self.last_day

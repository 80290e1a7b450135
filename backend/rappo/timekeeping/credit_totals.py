"""Credits summed by kind, as one reader may see them."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from rappo.absences.kinds import AbsenceKind
from rappo.absences.periods import mask_absence_kind
from rappo.employees.models import Employee
from rappo.entities.actor import Actor
from rappo.timekeeping.calculations.credits import Credit, CreditKind


@dataclass(frozen=True)
class CreditTotal:
    kind: CreditKind
    days: Decimal
    minutes: int


def sum_credits(
    actor: Actor, employee: Employee, day_credits: Iterable[Credit]
) -> list[CreditTotal]:
    """Sum `day_credits` by the kind that `actor` may know. Every response must go through here."""
    pct_by_kind: dict[CreditKind, int] = defaultdict(int)
    minutes_by_kind: dict[CreditKind, int] = defaultdict(int)
    for credit in day_credits:
        kind = credit.kind
        if isinstance(kind, AbsenceKind):
            kind = mask_absence_kind(actor, employee, kind)
        elif not credit.minutes:
            # For hourly staff, a holiday or a day outside the employment is not an absence.
            continue
        pct_by_kind[kind] += credit.day_pct
        minutes_by_kind[kind] += credit.minutes
    return [
        CreditTotal(kind, Decimal(pct) / 100, minutes_by_kind[kind])
        for kind, pct in pct_by_kind.items()
    ]

"""Sales series and their comparison with the previous year."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto
from itertools import pairwise

from rappo.core.dates import get_week_start, list_dates
from rappo.core.money import ZERO_AMOUNT

# 52 weeks, so that a day is compared with the same weekday.
PREVIOUS_YEAR_OFFSET = timedelta(days=364)

# An item per day or period of a range. None is a gap, and not 0.
Amounts = Sequence[Decimal | None]


class ReportInterval(StrEnum):
    DAY = auto()
    WEEK = auto()


@dataclass(frozen=True)
class Comparison:
    """The last two totals cover only the days that both years have."""

    total: Decimal = ZERO_AMOUNT
    compared_total: Decimal = ZERO_AMOUNT
    compared_previous_total: Decimal = ZERO_AMOUNT

    def __add__(self, other: "Comparison") -> "Comparison":
        return Comparison(
            self.total + other.total,
            self.compared_total + other.compared_total,
            self.compared_previous_total + other.compared_previous_total,
        )

    @property
    def previous_total(self) -> Decimal | None:
        return self.compared_previous_total or None

    @property
    def change_pct(self) -> Decimal | None:
        if not self.previous_total:
            return None
        change_pct = (self.compared_total / self.previous_total - 1) * 100
        return change_pct.quantize(Decimal("0.1"), ROUND_HALF_UP)


def compare_with_previous_year(amounts: Amounts, previous_amounts: Amounts) -> Comparison:
    total = compared_total = previous_total = ZERO_AMOUNT
    for amount, previous_amount in zip(amounts, previous_amounts, strict=True):
        if amount is not None:
            total += amount
            if previous_amount is not None:
                compared_total += amount
                previous_total += previous_amount
    return Comparison(total, compared_total, previous_total)


def list_period_starts(from_date: date, to_date: date, interval: ReportInterval) -> list[date]:
    if interval is ReportInterval.DAY:
        return list_dates(from_date, to_date)
    return list_dates(get_week_start(from_date), to_date)[::7]


def sum_by_period(daily_amounts: Amounts, from_date: date, period_starts: list[date]) -> Amounts:
    start_indexes = [max(0, (period_start - from_date).days) for period_start in period_starts]
    totals = []
    for start_index, end_index in pairwise([*start_indexes, len(daily_amounts)]):
        amounts = [amount for amount in daily_amounts[start_index:end_index] if amount is not None]
        totals.append(sum(amounts, ZERO_AMOUNT) if amounts else None)
    return totals

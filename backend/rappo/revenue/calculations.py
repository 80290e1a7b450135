"""Sales series and their comparison with the previous year."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto

from rappo.core.dates import get_week_start
from rappo.core.money import ZERO_AMOUNT

# 52 weeks, so that a day is compared with the same weekday.
PREVIOUS_YEAR_OFFSET = timedelta(days=364)

DailyAmounts = Mapping[date, Decimal]


class ReportInterval(StrEnum):
    DAY = auto()
    WEEK = auto()


@dataclass(frozen=True)
class Sales:
    """One location's sales. `previous` is keyed by the day with which each amount is compared."""

    current: DailyAmounts
    previous: DailyAmounts


@dataclass(frozen=True)
class Comparison:
    """A missing day is a gap and not 0, so the last two cover only days that both years have."""

    total: Decimal
    previous_total: Decimal | None = None
    change_pct: Decimal | None = None


def compare_with_previous_year(location_sales: Sequence[Sales]) -> Comparison:
    total = compared_total = previous_total = ZERO_AMOUNT
    for sales in location_sales:
        total += sum(sales.current.values())
        for day in sales.current.keys() & sales.previous.keys():
            compared_total += sales.current[day]
            previous_total += sales.previous[day]
    if not previous_total:
        return Comparison(total)
    change_pct = (compared_total / previous_total - 1) * 100
    return Comparison(total, previous_total, change_pct.quantize(Decimal("0.1"), ROUND_HALF_UP))


def get_period_start(day: date, interval: ReportInterval) -> date:
    return get_week_start(day) if interval is ReportInterval.WEEK else day


def sum_by_period(
    amounts: DailyAmounts, period_starts: Sequence[date], interval: ReportInterval
) -> list[Decimal | None]:
    """Return each period's sum, or None for a period without any day."""
    totals: dict[date, Decimal] = defaultdict(Decimal)
    for day, amount in amounts.items():
        totals[get_period_start(day, interval)] += amount
    return [totals.get(period_start) for period_start in period_starts]

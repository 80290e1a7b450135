"""The revenue report: sales per location, the split by type, and the days that are missing."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Executable, Row, bindparam, func, type_coerce
from sqlalchemy.types import NullType

from rappo.core.dates import ONE_DAY, get_today, list_dates
from rappo.core.errors import FieldError
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor
from rappo.entities.models import Location
from rappo.entities.queries import select_visible_locations
from rappo.revenue.calculations import (
    PREVIOUS_YEAR_OFFSET,
    Amounts,
    Comparison,
    ReportInterval,
    compare_with_previous_year,
    list_period_starts,
    sum_by_period,
)
from rappo.revenue.models import RevenueDay
from rappo.revenue.queries import build_first_expected_date, select_visible_revenue_days
from rappo.revenue.type_totals import fetch_type_totals

MAX_REPORT_DAYS = 5 * 366


@dataclass(frozen=True)
class LocationReport:
    id: UUID
    name: str
    comparison: Comparison
    amounts: Amounts
    previous_amounts: Amounts
    missing_dates: list[date]


@dataclass(frozen=True)
class RevenueReport:
    period_starts: list[date]
    locations: list[LocationReport]
    type_totals: Sequence[Row[Any]]

    @property
    def comparison(self) -> Comparison:
        return sum((location.comparison for location in self.locations), Comparison())


def build_revenue_report(
    actor: Actor, *, from_date: date, to_date: date, interval: ReportInterval
) -> RevenueReport:
    _check_range(from_date, to_date)
    today = get_today()
    dates = list_dates(from_date, to_date)
    period_starts = list_period_starts(from_date, to_date, interval)
    sales = _fetch_sales(actor, from_date, len(dates))
    previous_sales = _fetch_sales(actor, from_date - PREVIOUS_YEAR_OFFSET, len(dates))
    no_amounts = [None] * len(dates)
    location_reports = []
    for location_id, name, first_expected_date in execute_for_actor(actor, _select_locations):
        if not (first_expected_date or location_id in sales or location_id in previous_sales):
            continue
        amounts = sales.get(location_id, no_amounts)
        previous_amounts = previous_sales.get(location_id, no_amounts)
        location_reports.append(
            LocationReport(
                id=location_id,
                name=name,
                comparison=compare_with_previous_year(amounts, previous_amounts),
                amounts=sum_by_period(amounts, from_date, period_starts),
                previous_amounts=sum_by_period(previous_amounts, from_date, period_starts),
                missing_dates=[
                    day
                    for day, amount in zip(dates, amounts, strict=True)
                    if amount is None and (first_expected_date or today) <= day < today
                ],
            )
        )
    type_totals = fetch_type_totals(actor, from_date, to_date)
    return RevenueReport(period_starts, location_reports, type_totals)


def _check_range(from_date: date, to_date: date) -> None:
    if to_date < from_date:
        raise FieldError("to", "end_before_start", f"to is {to_date}, expected >= from {from_date}")
    max_date = from_date + MAX_REPORT_DAYS * ONE_DAY
    if to_date > max_date:
        raise FieldError(
            "to", "date_too_late", f"to is {to_date}, expected <= {max_date}", date=max_date
        )


def _fetch_sales(actor: Actor, from_date: date, day_count: int) -> dict[UUID, Amounts]:
    """Return the daily amounts by the id of each location that has a day in the range."""
    rows = execute_for_actor(actor, _select_sales, from_date=from_date, day_count=day_count)
    sales: dict[UUID, Amounts] = {}
    for location_id, day_indexes, amounts in rows:
        amounts_by_index = dict(zip(day_indexes, amounts, strict=True))
        sales[location_id] = list(map(amounts_by_index.get, range(day_count)))
    return sales


def _select_sales(actor: Actor) -> Executable:
    from_date = bindparam("from_date", type_=Date)
    # Arrays are read faster than a row per day, and `NullType` skips a Python call per item.
    arrays = [
        type_coerce(func.array_agg(column), NullType)
        for column in (RevenueDay.date - from_date, RevenueDay.sales_amount)
    ]
    return (
        select_visible_revenue_days(actor)
        .where(RevenueDay.date >= from_date, RevenueDay.date < from_date + bindparam("day_count"))
        .with_only_columns(RevenueDay.location_id, *arrays)
        .group_by(RevenueDay.location_id)
    )


def _select_locations(actor: Actor) -> Executable:
    return (
        select_visible_locations(actor)
        .with_only_columns(Location.id, Location.name, build_first_expected_date())
        .order_by(Location.name)
    )

"""The revenue report: sales per location, the split by type, and the days that are missing."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Date, Executable, any_, bindparam, func, select

from rappo.core.dates import ONE_DAY, get_today, list_dates
from rappo.core.errors import FieldError
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor
from rappo.entities.models import Location
from rappo.entities.queries import select_visible_locations
from rappo.revenue.calculations import (
    PREVIOUS_YEAR_OFFSET,
    Comparison,
    ReportInterval,
    Sales,
    compare_with_previous_year,
    get_period_start,
    sum_by_period,
)
from rappo.revenue.models import LineKind, RevenueDay, RevenueLine
from rappo.revenue.queries import (
    build_first_expected_date,
    select_visible_revenue_days,
)

MAX_REPORT_DAYS = 5 * 366

FROM_DATE = bindparam("from_date", type_=Date)
TO_DATE = bindparam("to_date", type_=Date)
IS_IN_RANGE = RevenueDay.date.between(FROM_DATE, TO_DATE)


@dataclass(frozen=True)
class LocationReport:
    id: UUID
    name: str
    comparison: Comparison
    amounts: list[Decimal | None]
    previous_amounts: list[Decimal | None]
    missing_dates: list[date]


@dataclass(frozen=True)
class TypeTotal:
    kind: LineKind
    type_name: str
    is_sales: bool
    amount: Decimal


@dataclass(frozen=True)
class RevenueReport:
    period_starts: list[date]
    comparison: Comparison
    locations: list[LocationReport]
    type_totals: list[TypeTotal]


def build_revenue_report(
    actor: Actor, *, from_date: date, to_date: date, interval: ReportInterval
) -> RevenueReport:
    _check_range(from_date, to_date)
    period_starts = sorted(
        {get_period_start(day, interval) for day in list_dates(from_date, to_date)}
    )
    sales_by_location = _fetch_sales(actor, from_date, to_date)
    locations = execute_for_actor(actor, _select_locations)
    location_reports = []
    for location_id, name, first_expected_date in locations:
        if first_expected_date is None and location_id not in sales_by_location:
            continue
        sales = sales_by_location.get(location_id, Sales({}, {}))
        expected_dates = list_expected_dates(first_expected_date, from_date, to_date)
        location_reports.append(
            LocationReport(
                id=location_id,
                name=name,
                comparison=compare_with_previous_year([sales]),
                amounts=sum_by_period(sales.current, period_starts, interval),
                previous_amounts=sum_by_period(sales.previous, period_starts, interval),
                missing_dates=[day for day in expected_dates if day not in sales.current],
            )
        )
    type_rows = execute_for_actor(actor, _select_type_totals, from_date=from_date, to_date=to_date)
    return RevenueReport(
        period_starts=period_starts,
        comparison=compare_with_previous_year(list(sales_by_location.values())),
        locations=location_reports,
        type_totals=[TypeTotal(*row) for row in type_rows],
    )


def list_expected_dates(
    first_expected_date: date | None, from_date: date, to_date: date
) -> list[date]:
    """Return the days of the range for which a location must have an entry: those before today."""
    if first_expected_date is None:
        return []
    return list_dates(max(first_expected_date, from_date), min(to_date, get_today() - ONE_DAY))


def _check_range(from_date: date, to_date: date) -> None:
    if to_date < from_date:
        raise FieldError("to", "end_before_start", f"to is {to_date}, expected >= from {from_date}")
    max_date = from_date + MAX_REPORT_DAYS * ONE_DAY
    if to_date > max_date:
        raise FieldError(
            "to", "date_too_late", f"to is {to_date}, expected <= {max_date}", date=max_date
        )


def _fetch_sales(actor: Actor, from_date: date, to_date: date) -> dict[UUID, Sales]:
    last_previous_date = to_date - PREVIOUS_YEAR_OFFSET
    location_rows = execute_for_actor(actor, _select_sales, from_date=from_date, to_date=to_date)
    sales_by_location = {}
    for location_id, dates, amounts in location_rows:
        rows = list(zip(dates, amounts, strict=True))
        sales_by_location[location_id] = Sales(
            current={day: amount for day, amount in rows if day >= from_date},
            previous={
                day + PREVIOUS_YEAR_OFFSET: amount
                for day, amount in rows
                if day <= last_previous_date
            },
        )
    return sales_by_location


def _select_sales(actor: Actor) -> Executable:
    offset = PREVIOUS_YEAR_OFFSET.days
    # Arrays are read faster than a row per day.
    columns = (func.array_agg(RevenueDay.date), func.array_agg(RevenueDay.sales_amount))
    return (
        select_visible_revenue_days(actor)
        .where(IS_IN_RANGE | RevenueDay.date.between(FROM_DATE - offset, TO_DATE - offset))
        .with_only_columns(RevenueDay.location_id, *columns)
        .group_by(RevenueDay.location_id)
    )


def _select_locations(actor: Actor) -> Executable:
    return (
        select_visible_locations(actor)
        .with_only_columns(Location.id, Location.name, build_first_expected_date())
        .order_by(Location.name)
    )


def _select_type_totals(actor: Actor) -> Executable:
    type_columns = (RevenueLine.kind, RevenueLine.type_name, RevenueLine.is_sales)
    amount = func.sum(RevenueLine.amount)
    day_ids = select_visible_revenue_days(actor).where(IS_IN_RANGE).with_only_columns(RevenueDay.id)
    # For a join, PostgreSQL would read the lines of all entities. An array goes through the index.
    return (
        select(*type_columns, amount)
        .where(RevenueLine.revenue_day_id == any_(func.array(day_ids.scalar_subquery())))
        .group_by(*type_columns)
        .order_by(amount.desc(), RevenueLine.type_name)
    )

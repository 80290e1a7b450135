"""The split by type: from `RevenueMonthTotal` for whole months, and from the lines otherwise."""

from collections.abc import Sequence
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Executable,
    Row,
    Select,
    any_,
    bindparam,
    cast,
    delete,
    func,
    insert,
    select,
    union_all,
)

from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_month_end
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor, get_visible_record
from rappo.entities.models import Location
from rappo.entities.queries import select_visible_locations
from rappo.revenue.models import RevenueDay, RevenueLine, RevenueMonthTotal
from rappo.revenue.queries import select_visible_revenue_days

TYPE_COLUMN_NAMES = ("kind", "type_name", "is_sales")
LINE_TYPE_COLUMNS = RevenueLine.__table__.c[TYPE_COLUMN_NAMES]
FROM_DATE = bindparam("from_date", type_=Date)
TO_DATE = bindparam("to_date", type_=Date)
# The first and the last day of the whole months in a range.
MONTHS_START = bindparam("months_start", type_=Date)
MONTHS_END = bindparam("months_end", type_=Date)


def lock_location(actor: Actor, location_id: UUID) -> Location:
    """Serialize the changes to the location's month totals until the commit."""
    return get_visible_record(actor, select_visible_locations, location_id, lock=True)


def refresh_type_totals(location: Location, first_day: date, last_day: date) -> None:
    """Recalculate the months from `first_day` to `last_day`, after `lock_location`."""
    parameters = {
        "location": location.id,
        "months_start": first_day.replace(day=1),
        "months_end": get_month_end(last_day),
    }
    session.flush()
    session.connection().execute(_build_refresh_statement(), parameters)


def fetch_type_totals(actor: Actor, from_date: date, to_date: date) -> Sequence[Row[Any]]:
    """Return the `amount` of each type, the highest first."""
    return execute_for_actor(
        actor,
        _select_type_totals,
        from_date=from_date,
        to_date=to_date,
        months_start=get_month_end(from_date - ONE_DAY) + ONE_DAY,
        months_end=(to_date + ONE_DAY).replace(day=1) - ONE_DAY,
    ).all()


@cache
def _build_refresh_statement() -> Executable:
    keys = (
        RevenueDay.location_id,
        cast(func.date_trunc("month", RevenueDay.date), Date),
        *LINE_TYPE_COLUMNS,
    )
    is_in_range = (RevenueDay.location_id == bindparam("location")) & RevenueDay.date.between(
        MONTHS_START, MONTHS_END
    )
    new_totals = (
        select(func.gen_random_uuid(), *keys, func.sum(RevenueLine.amount))
        .join_from(RevenueDay, RevenueLine)
        .where(is_in_range, _build_line_filter(select(RevenueDay).where(is_in_range)))
        .group_by(*keys)
    )
    old_totals = delete(RevenueMonthTotal).where(
        RevenueMonthTotal.location_id == bindparam("location"),
        RevenueMonthTotal.month.between(MONTHS_START, MONTHS_END),
    )
    column_names = ["id", "location_id", "month", *TYPE_COLUMN_NAMES, "amount"]
    return insert(RevenueMonthTotal).from_select(column_names, new_totals).add_cte(old_totals.cte())


def _select_type_totals(actor: Actor) -> Executable:
    location_ids = select_visible_locations(actor).with_only_columns(Location.id)
    month_amounts = select(*RevenueMonthTotal.__table__.c[*TYPE_COLUMN_NAMES, "amount"]).where(
        RevenueMonthTotal.location_id.in_(location_ids),
        RevenueMonthTotal.month.between(MONTHS_START, MONTHS_END),
    )
    other_days = select_visible_revenue_days(actor).where(
        RevenueDay.date.between(FROM_DATE, func.least(TO_DATE, MONTHS_START - 1))
        | RevenueDay.date.between(func.greatest(FROM_DATE, MONTHS_END + 1), TO_DATE)
    )
    line_amounts = select(*LINE_TYPE_COLUMNS, RevenueLine.amount).where(
        _build_line_filter(other_days)
    )
    amounts = union_all(month_amounts, line_amounts).subquery()
    total = func.sum(amounts.c.amount).label("amount")
    return (
        select(*amounts.c[TYPE_COLUMN_NAMES], total)
        .group_by(*amounts.c[TYPE_COLUMN_NAMES])
        .order_by(total.desc(), amounts.c.type_name)
    )


def _build_line_filter(days: Select[RevenueDay]) -> ColumnElement[bool]:
    """For a join, PostgreSQL would read the lines of all entities. An array uses the index."""
    day_ids = func.array(days.with_only_columns(RevenueDay.id).correlate(None).scalar_subquery())
    return RevenueLine.revenue_day_id == any_(day_ids)

"""The restaurant's revenue days: entered since the first day, and imported for the time before."""

from datetime import date, timedelta
from decimal import Decimal
from random import Random

from rappo.core.dates import ONE_DAY, list_dates
from rappo.core.money import ZERO_AMOUNT, round_cash_amount
from rappo.entities.actor import Actor
from rappo.entities.models import Location
from rappo.revenue.calculations import PREVIOUS_YEAR_OFFSET
from rappo.revenue.lines import LineInput, LineType, build_line
from rappo.revenue.models import LineKind, RevenueLine
from rappo.revenue.services import add_imported_days, create_revenue_day
from rappo.revenue.suggested_types import add_suggested_payment_types, add_suggested_revenue_types
from rappo_dev.demo.clock import FIRST_DAY, TODAY, travel_to
from rappo_dev.demo.companies import Demo

AVERAGE_SALES = {"Lakeside": 2400, "Old Town": 1450}
REVENUE_SHARES = {"Küche": "0.58", "Getränke": "0.33", "Take-away": "0.09"}
PAYMENT_SHARES = {"Bar": "0.18", "Karte": "0.61", "TWINT": "0.21"}
WEEKDAY_FACTORS = [0.78, 0.84, 0.92, 1.0, 1.2, 1.3, 1.02]
# Old Town has not entered yesterday yet.
LAST_ENTERED_DAYS = {"Lakeside": TODAY - ONE_DAY, "Old Town": TODAY - 2 * ONE_DAY}


def load_revenue_history(demo: Demo) -> None:
    admin = demo.restaurant.admin
    first_reported_day = FIRST_DAY - timedelta(weeks=3)
    imported_days = [
        *list_dates(first_reported_day - PREVIOUS_YEAR_OFFSET, TODAY - PREVIOUS_YEAR_OFFSET),
        *list_dates(first_reported_day, FIRST_DAY - ONE_DAY),
    ]
    with travel_to(FIRST_DAY):
        line_types = [*add_suggested_revenue_types(admin), *add_suggested_payment_types(admin)]
    for location in demo.restaurant.locations.values():
        days = [(day, _build_lines(line_types, location, day)) for day in imported_days]
        add_imported_days(admin, location.id, days)


def enter_revenue_day(actor: Actor, location: Location, day: date) -> Decimal:
    """Enter `day` if `location` has revenue for it, and return the cash takings."""
    if location.name not in AVERAGE_SALES or day > LAST_ENTERED_DAYS[location.name]:
        return ZERO_AMOUNT
    lines = _build_line_inputs(location, day)
    with travel_to(day, "23:00"):
        return create_revenue_day(actor, location_id=location.id, date=day, lines=lines).cash_amount


def _build_lines(line_types: list[LineType], location: Location, day: date) -> list[RevenueLine]:
    types_by_name = {line_type.name: line_type for line_type in line_types}
    inputs = _build_line_inputs(location, day)
    return [build_line(types_by_name[line.type_name], line.amount) for line in inputs]


def _build_line_inputs(location: Location, day: date) -> list[LineInput]:
    random = Random(f"{location.name}{day}")
    growth = 1 + (day - TODAY).days / 5000
    average = AVERAGE_SALES[location.name] * WEEKDAY_FACTORS[day.weekday()] * growth
    total = round_cash_amount(Decimal(average * random.uniform(0.88, 1.12)))
    return [
        *_split_total(total, LineKind.REVENUE, REVENUE_SHARES),
        *_split_total(total, LineKind.PAYMENT, PAYMENT_SHARES),
    ]


def _split_total(total: Decimal, kind: LineKind, shares: dict[str, str]) -> list[LineInput]:
    """The last type takes the rounding difference."""
    amounts = [round_cash_amount(total * Decimal(share)) for share in shares.values()]
    amounts[-1] += total - sum(amounts)
    return [LineInput(kind, name, amount) for name, amount in zip(shares, amounts, strict=True)]

"""The restaurant's revenue days: entered since the first day, and imported for the time before."""

from datetime import date, timedelta
from decimal import Decimal
from random import Random

from rappo.accounting.models import Category, CategoryKey
from rappo.accounting.queries import select_visible_categories
from rappo.cash.entries import create_cash_entry
from rappo.cash.models import CashBook, Direction
from rappo.cash.queries import select_visible_cash_books
from rappo.core.database import session
from rappo.core.dates import ONE_DAY, list_dates
from rappo.core.money import round_cash_amount
from rappo.entities.actor import Actor
from rappo.entities.models import Location
from rappo.revenue.calculations import PREVIOUS_YEAR_OFFSET
from rappo.revenue.lines import LineInput, LineType, build_line
from rappo.revenue.models import RevenueLine
from rappo.revenue.services import add_imported_days, create_revenue_day
from rappo.revenue.suggested_types import add_suggested_payment_types, add_suggested_revenue_types
from rappo_dev.demo.clock import FIRST_DAY, TODAY, travel_to
from rappo_dev.demo.companies import Demo

AVERAGE_SALES = {"Lakeside": 2400, "Old Town": 1450}
WEEKDAY_FACTORS = [0.78, 0.84, 0.92, 1.0, 1.2, 1.3, 1.02]
# Old Town has not entered yesterday yet.
LAST_ENTERED_DAYS = {"Lakeside": TODAY - ONE_DAY, "Old Town": TODAY - 2 * ONE_DAY}


def load_revenue(demo: Demo) -> None:
    admin = demo.restaurant.admin
    line_types = [*add_suggested_revenue_types(admin)[:3], *add_suggested_payment_types(admin)[:3]]
    first_reported_day = FIRST_DAY - timedelta(weeks=3)
    imported_days = [
        *list_dates(first_reported_day - PREVIOUS_YEAR_OFFSET, TODAY - PREVIOUS_YEAR_OFFSET),
        *list_dates(first_reported_day, FIRST_DAY - ONE_DAY),
    ]
    for location in demo.restaurant.locations.values():
        days = [(day, _build_lines(line_types, location, day)) for day in imported_days]
        add_imported_days(admin, location.id, days)
        _enter_days(admin, line_types, location)


def _enter_days(admin: Actor, line_types: list[LineType], location: Location) -> None:
    unbanked_amount = Decimal(0)
    for day in list_dates(FIRST_DAY, LAST_ENTERED_DAYS[location.name]):
        lines = _build_lines(line_types, location, day)
        inputs = [LineInput(line.kind, line.type_name, line.amount) for line in lines]
        with travel_to(day, "23:00"):
            revenue_day = create_revenue_day(admin, location_id=location.id, date=day, lines=inputs)
            unbanked_amount += revenue_day.cash_amount
            if day.isoweekday() == 3:
                _deposit_takings(admin, location, day, unbanked_amount // 100 * 100)
                unbanked_amount %= 100


def _build_lines(line_types: list[LineType], location: Location, day: date) -> list[RevenueLine]:
    random = Random(f"{location.name}{day}")
    growth = 1 + (day - TODAY).days / 5000
    average = AVERAGE_SALES[location.name] * WEEKDAY_FACTORS[day.weekday()] * growth
    total = round_cash_amount(Decimal(average * random.uniform(0.88, 1.12)))
    amounts = [*_split_amount(total, "0.58", "0.33"), *_split_amount(total, "0.18", "0.64")]
    return [build_line(*pair) for pair in zip(line_types, amounts, strict=True)]


def _split_amount(total: Decimal, *shares: str) -> list[Decimal]:
    parts = [round_cash_amount(total * Decimal(share)) for share in shares]
    return [*parts, total - sum(parts)]


def _deposit_takings(admin: Actor, location: Location, day: date, amount: Decimal) -> None:
    books = select_visible_cash_books(admin).where(CashBook.location_id == location.id)
    categories = select_visible_categories(admin).where(Category.key == CategoryKey.TRANSFER)
    create_cash_entry(
        admin,
        cash_book_id=session.scalars(books).one().id,
        category_id=session.scalars(categories).one().id,
        date=day,
        direction=Direction.OUT,
        amount=amount,
        description="Bankeinzahlung",
    )

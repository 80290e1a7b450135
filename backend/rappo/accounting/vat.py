"""Swiss VAT rates in percent."""

from datetime import date
from decimal import Decimal

# The standard, reduced, accommodation and zero rate by first day of validity, newest first.
VAT_RATES_BY_START_DATE = {
    date(2024, 1, 1): ("8.1", "2.6", "3.8", "0"),
    date(2018, 1, 1): ("7.7", "2.5", "3.7", "0"),
    date.min: ("8", "2.5", "3.8", "0"),
}


def get_vat_rates(day: date) -> list[Decimal]:
    start_date = next(start_date for start_date in VAT_RATES_BY_START_DATE if start_date <= day)
    return [Decimal(rate) for rate in VAT_RATES_BY_START_DATE[start_date]]


def format_vat_rate(rate: Decimal) -> str:
    return f"{rate.normalize():f}"


ALL_VAT_RATES = {rate for day in VAT_RATES_BY_START_DATE for rate in get_vat_rates(day)}

"""Postal addresses that are written as two lines."""

import re

from rappo.extraction.proposal import Address

BUILDING_NUMBER = r"\d{1,4} ?[a-zA-Z]?(?:[-/]\d{1,4})?"
NUMBER_LAST_PATTERN = re.compile(rf"(?P<street>\D+?),? ?(?P<number>{BUILDING_NUMBER})")
NUMBER_FIRST_PATTERN = re.compile(r"(?P<number>\d{1,4}[a-zA-Z]?),? (?P<street>\D+)")
TOWN_PATTERN = re.compile(
    r"(?:(?P<country>[A-Z]{1,2})[- ])?(?P<postal_code>\d{4,5}) (?P<town>[^\W\d][^\d,|]+)"
)
COUNTRIES_BY_VEHICLE_CODE = {"A": "AT", "D": "DE", "F": "FR", "I": "IT", "FL": "LI"}


def parse_address(street_line: str, town_line: str, country: str) -> Address:
    """Split both lines. `country` applies unless the postal code has a prefix."""
    street = NUMBER_LAST_PATTERN.fullmatch(street_line) or NUMBER_FIRST_PATTERN.fullmatch(
        street_line
    )
    town = TOWN_PATTERN.fullmatch(town_line)
    if town and town["country"]:
        country = COUNTRIES_BY_VEHICLE_CODE.get(town["country"], town["country"])
    return Address(
        street=street["street"] if street else street_line,
        building_number=street["number"] if street else "",
        postal_code=town["postal_code"] if town else "",
        town=town["town"] if town else town_line,
        country=country,
    )

from typing import Any

from rappo.cash.books import assign_first_cash_book
from rappo.entities.actor import Actor
from rappo.entities.models import Location
from rappo.entities.services import create_location


def set_up_location(actor: Actor, **values: Any) -> Location:
    location = create_location(actor, **values)
    assign_first_cash_book(actor, location)
    return location

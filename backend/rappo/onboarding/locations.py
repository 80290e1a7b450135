from typing import Any

from rappo.entities.actor import Actor
from rappo.entities.models import Location
from rappo.entities.services import create_location


def set_up_location(actor: Actor, **values: Any) -> Location:
    return create_location(actor, **values)

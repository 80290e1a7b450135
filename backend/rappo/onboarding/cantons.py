"""Updates of an entity or a location. A new canton changes the holidays of its employees."""

from typing import Any
from uuid import UUID

from rappo.core.records import get_record
from rappo.employees.schedule_changes import mark_calendar_changed
from rappo.entities import services
from rappo.entities.actor import Actor
from rappo.entities.models import Entity, Location
from rappo.entities.queries import select_visible_locations


def update_entity(actor: Actor, **values: Any) -> Entity:
    previous_canton = actor.entity.canton
    entity = services.update_entity(actor, **values)
    if entity.canton != previous_canton:
        mark_calendar_changed(actor.entity_id)
    return entity


def update_location(actor: Actor, location_id: UUID, **values: Any) -> Location:
    location = get_record(select_visible_locations(actor), location_id)
    previous_canton = location.canton
    services.update_location(actor, location, **values)
    if location.canton != previous_canton:
        mark_calendar_changed(actor.entity_id)
    return location

from typing import Any
from uuid import UUID

from rappo.audit.services import record_audit_event
from rappo.core.records import (
    apply_changes,
    check_version,
    find_created_record,
    insert_record,
)
from rappo.entities.actor import Actor
from rappo.entities.live import publish_change
from rappo.entities.models import Entity, Location
from rappo.entities.queries import select_visible_locations


def update_entity(actor: Actor, *, version: int, **values: Any) -> Entity:
    check_version(actor.entity.version, version)
    if changes := apply_changes(actor.entity, values):
        record_audit_event(actor, actor.entity, "updated", changes=changes)
        publish_change(actor.entity_id, "memberships")
    return actor.entity


def create_location(
    actor: Actor, *, name: str, canton: str | None = None, id: UUID | None = None
) -> Location:
    if created_location := find_created_record(select_visible_locations(actor), id):
        return created_location
    location = insert_record(Location(id=id, entity_id=actor.entity_id, name=name, canton=canton))
    record_audit_event(actor, location, "created", name=name)
    publish_change(actor.entity_id, "locations")
    return location


def update_location(actor: Actor, location: Location, *, version: int, **values: Any) -> None:
    check_version(location.version, version)
    if changes := apply_changes(location, values):
        record_audit_event(actor, location, "updated", name=location.name, changes=changes)
        publish_change(actor.entity_id, "locations")

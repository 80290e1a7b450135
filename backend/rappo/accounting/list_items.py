"""Services for any subclass of `ListItem`."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import case, update

from rappo.accounting.live import publish_accounting_change
from rappo.accounting.queries import ListItemT, fetch_list_items, select_visible_list_items
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.errors import ConflictError, NotFoundError
from rappo.core.records import acquire_lock, apply_changes, check_version, get_record, insert_record
from rappo.entities.actor import Actor

MAX_LIST_LENGTH = 200


def create_list_item(
    actor: Actor, model: type[ListItemT], *, id: UUID | None = None, **values: Any
) -> ListItemT:
    items = _lock_list(actor, model)
    if created_item := next((item for item in items if item.id == id), None):
        return created_item
    item = _insert_item(actor, model, id=id, position=len(items), **values)
    publish_accounting_change(actor, model.resource)
    return item


def add_suggested_items(
    actor: Actor, model: type[ListItemT], suggestions: Sequence[Mapping[str, Any]]
) -> list[ListItemT]:
    """Append the `suggestions` whose `name` is not taken, and return the whole list."""
    items = _lock_list(actor, model)
    names = {item.name.lower() for item in items}
    for values in suggestions:
        if values["name"].lower() not in names:
            items.append(_insert_item(actor, model, position=len(items), **values))
    publish_accounting_change(actor, model.resource)
    return items


def update_list_item(
    actor: Actor, model: type[ListItemT], item_id: UUID, *, version: int, **values: Any
) -> ListItemT:
    item = get_record(select_visible_list_items(actor, model), item_id)
    check_version(item.version, version)
    if changes := apply_changes(item, values):
        record_audit_event(actor, item, "updated", name=item.name, changes=changes)
        publish_accounting_change(actor, model.resource)
    return item


def reorder_list_items(actor: Actor, model: type[ListItemT], *, ids: Sequence[UUID]) -> None:
    """Put the items with `ids` first, in that order. The others keep their relative order."""
    current_ids = [item.id for item in _lock_list(actor, model)]
    if missing_ids := set(ids) - set(current_ids):
        raise NotFoundError(f"{model.__tablename__} {missing_ids.pop()} not found")
    ordered_ids = dict.fromkeys([*ids, *current_ids])
    positions = {item_id: position for position, item_id in enumerate(ordered_ids)}
    # A bulk UPDATE keeps each `version`, so reordering does not conflict with an open edit.
    session.execute(
        update(model)
        .where(model.entity_id == actor.entity_id)
        .values(position=case(positions, value=model.id))
    )
    publish_accounting_change(actor, model.resource)


def _lock_list(actor: Actor, model: type[ListItemT]) -> list[ListItemT]:
    acquire_lock(f"{model.__tablename__}:{actor.entity_id}")
    return fetch_list_items(actor, model)


def _insert_item(
    actor: Actor, model: type[ListItemT], *, position: int, **values: Any
) -> ListItemT:
    if position >= MAX_LIST_LENGTH:
        message = f"item count would be {position + 1}, expected <= {MAX_LIST_LENGTH}"
        raise ConflictError("list_full", message, max=MAX_LIST_LENGTH)
    item = insert_record(model(entity_id=actor.entity_id, position=position, **values))
    record_audit_event(actor, item, "created", name=item.name)
    return item

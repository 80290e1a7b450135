from typing import Any
from uuid import UUID

from rappo.accounting.list_items import update_list_item
from rappo.accounting.queries import ListItemT, select_visible_list_items
from rappo.core.errors import NotFoundError
from rappo.core.records import check_version, get_record
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission


def update_line_type(
    actor: Actor, model: type[ListItemT], type_id: UUID, *, version: int, **values: Any
) -> ListItemT:
    """Update a revenue or payment type. A trustee may change only its `account_number`."""
    if not actor.has_permission(Permission.MANAGE_ENTITY):
        line_type = get_record(select_visible_list_items(actor, model), type_id)
        check_version(line_type.version, version)
        changed_names = {
            name for name, value in values.items() if getattr(line_type, name) != value
        }
        if changed_names - {"account_number"}:
            raise NotFoundError
    return update_list_item(actor, model, type_id, version=version, **values)

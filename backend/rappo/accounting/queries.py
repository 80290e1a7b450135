from typing import TypeVar

from sqlalchemy import Select, select

from rappo.accounting.models import Category, ListItem
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor

ListItemT = TypeVar("ListItemT", bound=ListItem)


def select_visible_list_items(actor: Actor, model: type[ListItemT]) -> Select[ListItemT]:
    return select(model).where(model.entity_id == actor.entity_id)


def select_visible_categories(actor: Actor) -> Select[Category]:
    return select_visible_list_items(actor, Category)


def fetch_list_items(actor: Actor, model: type[ListItemT]) -> list[ListItemT]:
    """Return the whole list in its order, including archived items."""
    return list(execute_for_actor(actor, _select_ordered_items, model).scalars())


def _select_ordered_items(actor: Actor, model: type[ListItemT]) -> Select[ListItemT]:
    return select_visible_list_items(actor, model).order_by(model.position)

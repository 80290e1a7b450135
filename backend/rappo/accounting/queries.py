from typing import TypeVar

from sqlalchemy import Select, select

from rappo.accounting.models import Category, ListItem
from rappo.core.database import session
from rappo.entities.actor import Actor

ListItemT = TypeVar("ListItemT", bound=ListItem)


def select_visible_list_items(actor: Actor, model: type[ListItemT]) -> Select[ListItemT]:
    return select(model).where(model.entity_id == actor.entity_id)


def select_visible_categories(actor: Actor) -> Select[Category]:
    return select_visible_list_items(actor, Category)


def fetch_list_items(actor: Actor, model: type[ListItemT]) -> list[ListItemT]:
    """Return the whole list in its order, including archived items."""
    return list(session.scalars(select_visible_list_items(actor, model).order_by(model.position)))

"""The counts that Home and the drawer show."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import Select, func, select

from rappo.core.database import session
from rappo.entities.actor import Actor
from rappo.timekeeping.queries import select_weeks_to_approve

COUNTED_QUERIES: dict[str, Callable[[Actor], Select[Any]]] = {
    "weeks_to_approve": select_weeks_to_approve,
}


def count_open_items(actor: Actor) -> dict[str, int]:
    counts = [
        select_items(actor)
        .with_only_columns(func.count(), maintain_column_froms=True)
        .scalar_subquery()
        .label(name)
        for name, select_items in COUNTED_QUERIES.items()
    ]
    return session.execute(select(*counts)).one()._asdict()

"""Statements on `select_visible_*` queries that take longer to build than to run."""

from collections.abc import Callable
from datetime import date
from functools import lru_cache
from types import SimpleNamespace
from typing import Any

from sqlalchemy import Executable, Result, bindparam

from rappo.core.database import session
from rappo.core.dates import get_today
from rappo.entities.actor import Actor
from rappo.entities.permissions import ROLE_PERMISSIONS, Role

StatementBuilder = Callable[[Actor], Executable]


def execute_for_actor(
    actor: Actor, build_statement: StatementBuilder, **parameters: Any
) -> Result[*tuple[Any, ...]]:
    """Run `build_statement(actor)`, but build it only once per role and day.

    `build_statement` must be a module-level function. It receives an actor whose ids are bound
    parameters, and takes any other value as a `bindparam` named in `parameters`.
    """
    actor_parameters = {
        "actor_user_id": actor.user_id,
        "actor_membership_id": actor.membership.id,
        "actor_entity_id": actor.entity_id,
        "actor_location_ids": actor.location_ids,
    }
    statement = _build_for_role(build_statement, actor.role, get_today())
    return session.execute(statement, actor_parameters | parameters)


@lru_cache(maxsize=256)
def _build_for_role(build_statement: StatementBuilder, role: Role, _today: date) -> Executable:
    user: Any = SimpleNamespace(id=bindparam("actor_user_id"))
    membership: Any = SimpleNamespace(
        id=bindparam("actor_membership_id"),
        entity_id=bindparam("actor_entity_id"),
        location_ids=bindparam("actor_location_ids"),
        role=role,
        permissions=ROLE_PERMISSIONS[role],
    )
    return build_statement(Actor(user, membership))

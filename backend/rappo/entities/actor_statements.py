"""Statements on `select_visible_*` queries, which take longer to build than to run."""

from collections.abc import Callable, Hashable
from datetime import date
from functools import lru_cache
from types import SimpleNamespace
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Result, Select, bindparam

from rappo.core.database import session
from rappo.core.dates import get_today
from rappo.core.records import RecordT, build_not_found_error, select_record
from rappo.entities.actor import Actor
from rappo.entities.permissions import ROLE_PERMISSIONS, Role


def execute_for_actor(
    actor: Actor, build_statement: Callable[..., Executable], *options: Hashable, **parameters: Any
) -> Result[*tuple[Any, ...]]:
    """Run `build_statement(actor, *options)`, but build it only once per role, options and day.

    `build_statement` must be a module-level function. It receives an actor whose ids are bound
    parameters, and takes any other value as a `bindparam` named in `parameters`.
    """
    actor_parameters = {
        "actor_user_id": actor.user_id,
        "actor_membership_id": actor.membership.id,
        "actor_entity_id": actor.entity_id,
        "actor_location_ids": actor.location_ids,
    }
    statement = _build_for_role(build_statement, options, actor.role, get_today())
    return session.execute(statement, actor_parameters | parameters)


def find_visible_record(
    actor: Actor,
    select_records: Callable[[Actor], Select[RecordT]],
    record_id: UUID | None,
    *,
    lock: bool = False,
) -> RecordT | None:
    """Return the row of `select_records(actor)` with `record_id`, through `execute_for_actor`."""
    if record_id is None:
        return None
    result = execute_for_actor(actor, _select_by_id, select_records, lock, record_id=record_id)
    return result.scalar_one_or_none()


def get_visible_record(
    actor: Actor,
    select_records: Callable[[Actor], Select[RecordT]],
    record_id: UUID,
    *,
    lock: bool = False,
) -> RecordT:
    record = find_visible_record(actor, select_records, record_id, lock=lock)
    if record is None:
        raise build_not_found_error(select_records(actor), record_id)
    return record


def _select_by_id(
    actor: Actor, select_records: Callable[[Actor], Select[RecordT]], lock: bool
) -> Select[RecordT]:
    return select_record(select_records(actor), bindparam("record_id"), lock=lock)


@lru_cache(maxsize=1024)
def _build_for_role(
    build_statement: Callable[..., Executable],
    options: tuple[Hashable, ...],
    role: Role,
    _today: date,
) -> Executable:
    user: Any = SimpleNamespace(id=bindparam("actor_user_id"))
    membership: Any = SimpleNamespace(
        id=bindparam("actor_membership_id"),
        entity_id=bindparam("actor_entity_id"),
        location_ids=bindparam("actor_location_ids"),
        role=role,
        permissions=ROLE_PERMISSIONS[role],
    )
    return build_statement(Actor(user, membership), *options)

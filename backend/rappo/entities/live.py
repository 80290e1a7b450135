"""Live events. An event names an entity and a resource kind, and the app refetches.

Each socket joins only the room of its session. Recipients are looked up for every event, after
the commit, so a socket whose session or membership has ended receives nothing more.
"""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from flask_socketio import join_room
from sqlalchemy import BindParameter, Select, bindparam, select

from rappo.accounts.models import UserSession
from rappo.accounts.sessions import find_session
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.live import emit_event, socket_server
from rappo.core.redis_access import publish_after_commit
from rappo.entities.audiences import ALL_MEMBERS, AUDIENCE_USER_IDS, Audience


def _select_session_ids(user_ids: Select[Any] | BindParameter[Any]) -> Select[UUID]:
    return select(UserSession.id).where(
        UserSession.user_id.in_(user_ids),
        UserSession.expires_at > bindparam("now", callable_=get_now),
    )


AUDIENCE_SESSIONS_STATEMENT = _select_session_ids(AUDIENCE_USER_IDS)
USER_SESSIONS_STATEMENT = _select_session_ids(bindparam("user_ids"))


@socket_server.on("connect")
def authenticate_socket(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    user_session = find_session(token) if isinstance(token, str) else None
    if user_session is None:
        return False
    join_room(str(user_session.id))
    return True


def publish_change(entity_id: UUID, resource: str, audience: Audience = ALL_MEMBERS) -> None:
    """Publish one event per resource and transaction, to the union of its audiences."""
    audiences = session.info.setdefault("live_audiences", {})
    key = (entity_id, resource)

    def emit_to_audience() -> None:
        parameters = {"audience_entity_id": entity_id} | audiences[key].build_parameters()
        _emit_change(AUDIENCE_SESSIONS_STATEMENT, parameters, resource, str(entity_id))

    if key not in audiences:
        publish_after_commit(emit_to_audience)
    audiences[key] = audiences.get(key, Audience()) | audience


def publish_user_change(user_ids: Collection[UUID], resource: str) -> None:
    """Publish a change to a resource that belongs to users and not to one entity."""
    recipient_ids = session.info.setdefault("live_user_ids", {}).setdefault(resource, set())

    def emit_to_users() -> None:
        _emit_change(USER_SESSIONS_STATEMENT, {"user_ids": list(recipient_ids)}, resource)

    if user_ids and not recipient_ids:
        publish_after_commit(emit_to_users)
    recipient_ids.update(user_ids)


def _emit_change(
    statement: Select[UUID],
    parameters: dict[str, Any],
    resource: str,
    entity_id: str | None = None,
) -> None:
    with session.get_bind().engine.connect() as connection:
        rooms = [str(session_id) for session_id in connection.scalars(statement, parameters)]
    emit_event("changed", {"entity_id": entity_id, "resource": resource}, rooms)

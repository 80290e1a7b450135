"""Live events. An event names an entity and a resource kind, and the app refetches.

Each socket joins only the room of its session. Recipients are looked up for every event, so a
socket whose session or membership has ended receives nothing more.
"""

from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from flask_socketio import join_room
from sqlalchemy import BindParameter, Select, bindparam, select

from rappo.accounts.models import UserSession
from rappo.accounts.sessions import find_session
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.live import emit_after_commit, socket_server
from rappo.entities.audiences import ALL_MEMBERS, AUDIENCE_USER_IDS, Audience


def select_session_ids(user_ids: Select[Any] | BindParameter[Any]) -> Select[UUID]:
    return select(UserSession.id).where(
        UserSession.user_id.in_(user_ids),
        UserSession.expires_at > bindparam("now", callable_=get_now),
    )


AUDIENCE_SESSIONS_STATEMENT = select_session_ids(AUDIENCE_USER_IDS)
USER_SESSIONS_STATEMENT = select_session_ids(bindparam("user_ids"))


@socket_server.on("connect")
def authenticate_socket(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    user_session = find_session(token) if isinstance(token, str) else None
    if user_session is None:
        return False
    join_room(str(user_session.id))
    return True


def publish_change(entity_id: UUID, resource: str, audience: Audience = ALL_MEMBERS) -> None:
    session_ids = session.scalars(AUDIENCE_SESSIONS_STATEMENT, audience.build_parameters(entity_id))
    emit_change(session_ids, resource, str(entity_id))


def publish_user_change(user_ids: Collection[UUID], resource: str) -> None:
    """Publish a change to a resource that belongs to users and not to one entity."""
    emit_change(session.scalars(USER_SESSIONS_STATEMENT, {"user_ids": list(user_ids)}), resource)


def emit_change(session_ids: Iterable[UUID], resource: str, entity_id: str | None = None) -> None:
    rooms = [str(session_id) for session_id in session_ids]
    emit_after_commit("changed", {"entity_id": entity_id, "resource": resource}, rooms)

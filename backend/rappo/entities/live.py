"""Live events. An event names an entity and a resource kind, and the app refetches.

Each socket joins only the room of its session. Recipients are looked up for every event, so a
socket whose session or membership has ended receives nothing more.
"""

from collections.abc import Collection
from uuid import UUID

from flask_socketio import join_room
from sqlalchemy import ColumnElement, or_, select, true

from rappo.accounts.models import UserSession
from rappo.accounts.sessions import find_session
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.live import emit_after_commit, socket_server
from rappo.entities.models import Membership
from rappo.entities.permissions import Role
from rappo.entities.queries import build_active_membership_filter

ALL_MEMBERS = true()


@socket_server.on("connect")
def authenticate_socket(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    user_session = find_session(token) if isinstance(token, str) else None
    if user_session is None:
        return False
    join_room(str(user_session.id))
    return True


def build_audience(
    *,
    roles: Collection[Role] = (),
    user_ids: Collection[UUID | None] = (),
    manager_location_ids: Collection[UUID] = (),
) -> ColumnElement[bool]:
    """Match the members with one of `roles` or `user_ids`, and the managers of the locations."""
    return or_(
        Membership.role.in_(roles),
        Membership.user_id.in_(user_ids),
        (Membership.role == Role.MANAGER)
        & Membership.location_ids.overlap(list(manager_location_ids)),
    )


def publish_change(
    entity_id: UUID, resource: str, audience: ColumnElement[bool] = ALL_MEMBERS
) -> None:
    user_ids = select(Membership.user_id).where(
        Membership.entity_id == entity_id, build_active_membership_filter(), audience
    )
    _emit_change(UserSession.user_id.in_(user_ids), str(entity_id), resource)


def publish_user_change(user_ids: Collection[UUID], resource: str) -> None:
    """Publish a change to a resource that belongs to users and not to one entity."""
    _emit_change(UserSession.user_id.in_(user_ids), None, resource)


def _emit_change(recipients: ColumnElement[bool], entity_id: str | None, resource: str) -> None:
    session_ids = session.scalars(
        select(UserSession.id).where(recipients, UserSession.expires_at > get_now())
    )
    rooms = [str(session_id) for session_id in session_ids]
    emit_after_commit("changed", {"entity_id": entity_id, "resource": resource}, rooms)

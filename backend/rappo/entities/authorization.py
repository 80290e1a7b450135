"""The check that runs before every view, and resolves the request to an `Actor`."""

from collections.abc import Callable
from uuid import UUID

from flask import current_app, g, request

from rappo.accounts.sessions import get_current_user
from rappo.core.api import ENTITY_HEADER
from rappo.core.errors import NotFoundError
from rappo.core.route_access import AccessLevel, ViewT, get_access_level
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission
from rappo.entities.queries import find_actor


def require_permission(permission: Permission) -> Callable[[ViewT], ViewT]:
    def mark_view(view: ViewT) -> ViewT:
        vars(view)["required_permission"] = permission
        return view

    return mark_view


def authorize_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    access_level = get_access_level(view)
    if access_level is AccessLevel.ANONYMOUS:
        return
    user = get_current_user()
    if access_level is AccessLevel.USER:
        return
    entity_id = request.headers.get(ENTITY_HEADER, type=UUID)
    actor = find_actor(user, entity_id) if entity_id else None
    if actor is None:
        raise NotFoundError(f"entity in header {ENTITY_HEADER} not found")
    permission = getattr(view, "required_permission", None)
    if permission and not actor.has_permission(permission):
        raise NotFoundError
    g.actor = actor


def get_actor() -> Actor:
    actor: Actor = g.actor
    return actor

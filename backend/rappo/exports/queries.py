from sqlalchemy import Select, or_, select, tuple_

from rappo.accounts.models import User
from rappo.core.dates import get_now
from rappo.entities.actor import Actor
from rappo.entities.models import Membership
from rappo.entities.permissions import ROLE_PERMISSIONS
from rappo.entities.queries import select_user_memberships
from rappo.exports.models import EXPORT_PERMISSIONS, Export

EXPORT_SORT_COLUMNS = (Export.created_at, Export.id)
IS_REQUESTER_DELETED = Export.user.has(User.email == "")
ALLOWED_ROLES_AND_KINDS = [
    (role, kind)
    for role, permissions in ROLE_PERMISSIONS.items()
    for kind, permission in EXPORT_PERMISSIONS.items()
    if permission in permissions
]


def select_visible_exports(user: User) -> Select[Export]:
    """Select the unexpired exports that `user` requested and could still request."""
    permitting_memberships = select_user_memberships(user).where(
        Membership.entity_id == Export.entity_id,
        tuple_(Membership.role, Export.kind).in_(ALLOWED_ROLES_AND_KINDS),
    )
    return select(Export).where(
        Export.user_id == user.id,
        Export.expires_at > get_now(),
        or_(Export.entity_id.is_(None), permitting_memberships.exists()),
    )


def select_recent_exports(actor: Actor) -> Select[Export]:
    """Select the visible exports of the actor's entity and of their personal data."""
    return select_visible_exports(actor.user).where(
        or_(Export.entity_id.is_(None), Export.entity_id == actor.entity_id)
    )

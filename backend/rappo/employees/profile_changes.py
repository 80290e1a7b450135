"""Changes of payroll data, which stay flagged until an admin acknowledges them."""

from sqlalchemy import Select, false, select

from rappo.employees.models import ProfileChange
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission


def select_unacknowledged_profile_changes(actor: Actor) -> Select[ProfileChange]:
    """Select the changes that `actor` can acknowledge: none unless it is an admin."""
    statement = select(ProfileChange).where(
        ProfileChange.entity_id == actor.entity_id, ProfileChange.acknowledged_at.is_(None)
    )
    return statement if actor.has_permission(Permission.MANAGE_ENTITY) else statement.where(false())

"""Changes to a member's role and access."""

from datetime import date
from uuid import UUID

from sqlalchemy import select

from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import get_today
from rappo.core.errors import ConflictError, NotFoundError
from rappo.core.records import acquire_lock
from rappo.entities.actor import Actor
from rappo.entities.live import publish_change, publish_user_change
from rappo.entities.models import Membership, MembershipStatus
from rappo.entities.permissions import Role
from rappo.entities.queries import select_visible_members


def lock_memberships(entity_id: UUID) -> None:
    """Serialize the changes to the entity's memberships until the commit. Take it first.

    Two admins who demote each other would otherwise both pass `check_other_admin_remains`.
    """
    acquire_lock(f"memberships:{entity_id}")


def check_other_admin_remains(membership: Membership) -> None:
    """Raise if `membership` is the last admin. An invited admin or a leaver does not count."""
    if membership.role is not Role.ADMIN:
        return
    other_admins = select(Membership).where(
        Membership.entity_id == membership.entity_id,
        Membership.id != membership.id,
        Membership.role == Role.ADMIN,
        Membership.status == MembershipStatus.ACTIVE,
        Membership.access_end_date.is_(None),
    )
    if not session.scalar(select(other_admins.exists())):
        raise ConflictError("last_admin", f"membership {membership.id} is the last admin")


def end_access(membership: Membership, end_date: date) -> None:
    """End the access at once, or after a future `end_date`."""
    check_other_admin_remains(membership)
    if end_date > get_today():
        membership.access_end_date = end_date
    else:
        membership.status = MembershipStatus.REMOVED
        membership.access_end_date = None


def publish_membership_change(membership: Membership) -> None:
    publish_change(membership.entity_id, "employees")
    if membership.user_id:
        publish_user_change([membership.user_id], "memberships")


def remove_trustee(actor: Actor, user_id: UUID) -> None:
    lock_memberships(actor.entity_id)
    trustees = select_visible_members(actor).where(Membership.role == Role.TRUSTEE)
    membership = session.scalar(trustees.where(Membership.user_id == user_id))
    if membership is None:
        raise NotFoundError(f"trustee with user_id {user_id} not found")
    end_access(membership, get_today())
    record_audit_event(actor, membership, "removed", email=membership.email, role=membership.role)
    publish_membership_change(membership)

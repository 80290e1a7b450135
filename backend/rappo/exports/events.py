from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.entities.actor import Actor
from rappo.entities.live import publish_user_change
from rappo.entities.models import Membership
from rappo.entities.queries import select_user_memberships
from rappo.exports.models import Export


def audit_export(export: Export, action: str) -> None:
    """Record `action` in the exported entity, or for personal data in each of the user's."""
    memberships = select_user_memberships(export.user)
    if export.entity_id:
        memberships = memberships.where(Membership.entity_id == export.entity_id)
    for membership in session.scalars(memberships):
        actor = Actor(export.user, membership)
        record_audit_event(actor, export, action, kind=export.kind, file_name=export.file_name)


def publish_export_change(export: Export) -> None:
    publish_user_change([export.user_id], "exports")

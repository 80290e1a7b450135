"""Invites as the admin handles them. An invite is a membership with the status `invited`."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from rappo.absences.reports import end_previous_open_reports
from rappo.accounts.link_tokens import create_link, revoke_link_tokens
from rappo.accounts.models import LinkPurpose
from rappo.accounts.queries import find_user_by_email
from rappo.audit.models import AuditEvent
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import get_now, get_today, get_week_start
from rappo.core.errors import ConflictError
from rappo.core.mail.services import enqueue_mail
from rappo.core.records import find_record, get_record, insert_record
from rappo.core.translations import Language, translate_section
from rappo.employees.employment import cancel_employment, end_employment, start_employment
from rappo.employees.location_history import record_location_change
from rappo.employees.queries import find_employee_by_membership
from rappo.entities.actor import Actor
from rappo.entities.live import publish_change
from rappo.entities.memberships import lock_memberships
from rappo.entities.models import Membership, MembershipStatus
from rappo.entities.permissions import Role
from rappo.entities.queries import check_locations_visible
from rappo.onboarding.queries import select_visible_invites
from rappo.timekeeping.queries import has_entries_since


def create_invite(
    actor: Actor,
    *,
    email: str,
    role: Role,
    location_ids: Sequence[UUID] = (),
    language: Language | None = None,
    id: UUID | None = None,
    **employment_terms: Any,
) -> Membership:
    """Invite `email`. `employment_terms` are the arguments of `start_employment`."""
    lock_memberships(actor.entity_id)
    if id and (created_invite := find_record(select_visible_invites(actor), id)):
        return created_invite
    membership = session.scalar(
        select(Membership).filter_by(entity_id=actor.entity_id, email=email)
    )
    if membership is None:
        membership = Membership(id=id, entity_id=actor.entity_id, email=email)
    elif id and _is_invite_recorded(membership, id):
        return membership
    elif membership.effective_status is not MembershipStatus.REMOVED:
        raise ConflictError("already_member", f"membership {membership.id} has this email")
    check_locations_visible(actor, location_ids)
    location_ids = [] if role is Role.TRUSTEE else list(dict.fromkeys(location_ids))
    leaver = find_employee_by_membership(membership) if membership in session else None
    if leaver:
        record_location_change(leaver, location_ids)
    membership.role = role
    membership.status = MembershipStatus.INVITED
    membership.location_ids = location_ids
    membership.access_end_date = None
    membership.invite_language = language or actor.user.language
    insert_record(membership)
    if role is not Role.TRUSTEE:
        start_employment(membership, **employment_terms)
        if leaver:
            end_previous_open_reports(actor, leaver)
    _send_invite_mail(actor, membership)
    _record_change(actor, membership, "invited", invite_id=id)
    return membership


def resend_invite(actor: Actor, invite_id: UUID) -> Membership:
    membership = _lock_invite(actor, invite_id)
    _send_invite_mail(actor, membership)
    _record_change(actor, membership, "invite_resent")
    return membership


def revoke_invite(actor: Actor, invite_id: UUID) -> None:
    membership = _lock_invite(actor, invite_id)
    membership.status = MembershipStatus.REMOVED
    if membership.role is not Role.TRUSTEE and (
        employee := find_employee_by_membership(membership)
    ):
        if has_entries_since(employee, get_week_start(employee.start_date)):
            end_employment(employee, get_today())
        else:
            cancel_employment(employee)
    _record_change(actor, membership, "invite_revoked")


def _lock_invite(actor: Actor, invite_id: UUID) -> Membership:
    """Lock the invite and invalidate its links. Accepting takes the locks in the same order."""
    revoke_link_tokens(LinkPurpose.INVITE, get_record(select_visible_invites(actor), invite_id).id)
    lock_memberships(actor.entity_id)
    return get_record(select_visible_invites(actor), invite_id, lock=True)


def _is_invite_recorded(membership: Membership, invite_id: UUID) -> bool:
    """A former member keeps their membership id, so only the audit event holds `invite_id`."""
    events = select(AuditEvent).where(
        AuditEvent.entity_id == membership.entity_id,
        AuditEvent.object_id == str(membership.id),
        AuditEvent.payload.contains({"invite_id": str(invite_id)}),
    )
    return session.scalars(select(events.exists())).one()


def _send_invite_mail(actor: Actor, membership: Membership) -> None:
    recipient = find_user_by_email(membership.email)
    language = recipient.language if recipient else membership.invite_language or Language.DE
    texts = translate_section(
        "rappo.onboarding",
        "invite_mail",
        language,
        inviter=actor.user.name,
        entity=actor.entity.name,
    )
    enqueue_mail(membership.email, language, texts, create_link(LinkPurpose.INVITE, membership.id))
    membership.invited_at = get_now()


def _record_change(actor: Actor, membership: Membership, action: str, **payload: Any) -> None:
    record_audit_event(
        actor, membership, action, email=membership.email, role=membership.role, **payload
    )
    publish_change(actor.entity_id, "employees")

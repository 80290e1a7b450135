"""Deletion of an account. Its row stays, because the entities' records refer to it."""

from sqlalchemy import delete, select

from rappo.accounts.link_tokens import revoke_link_tokens
from rappo.accounts.models import LinkPurpose, User
from rappo.accounts.passwords import verify_password
from rappo.accounts.sessions import delete_sessions
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.errors import ConflictError, FieldError
from rappo.employees.profile_changes import ADMINS
from rappo.employees.queries import find_employee_by_membership
from rappo.entities.actor import Actor
from rappo.entities.live import publish_change
from rappo.entities.memberships import check_other_admin_remains, lock_memberships
from rappo.entities.models import Membership, MembershipStatus
from rappo.entities.permissions import Role
from rappo.entities.queries import select_visible_members
from rappo.notifications.models import Notification, NotificationSettings
from rappo.notifications.services import notify_members
from rappo.onboarding.queries import select_visible_invites


def delete_account(user: User, *, password: str) -> None:
    if user.has_password and not verify_password(password, user.password_hash):
        raise FieldError("password", "incorrect_password", "password is incorrect")
    for purpose in (LinkPurpose.MAGIC, LinkPurpose.RESET):
        revoke_link_tokens(purpose, user.id)
    memberships = _lock_all_memberships(user)
    for membership in memberships:
        if membership.effective_status is MembershipStatus.ACTIVE:
            _leave_entity(Actor(user, membership))
        membership.status = MembershipStatus.REMOVED
        membership.access_end_date = None
        # An invite to the same address would otherwise reopen this employee's records.
        membership.email = ""
    if not memberships:
        user.first_name = user.last_name = ""
    user.email = ""
    user.password_hash = None
    delete_sessions(user)
    session.execute(delete(Notification).where(Notification.user_id == user.id))
    session.execute(delete(NotificationSettings).where(NotificationSettings.user_id == user.id))


def _lock_all_memberships(user: User) -> list[Membership]:
    """Return the memberships of every status. Locking in sorted order prevents a deadlock."""
    statement = select(Membership).where(Membership.user_id == user.id)
    memberships = list(session.scalars(statement.order_by(Membership.entity_id)))
    for membership in memberships:
        lock_memberships(membership.entity_id)
        session.refresh(membership)
    return memberships


def _leave_entity(actor: Actor) -> None:
    other_members = select_visible_members(actor).where(Membership.id != actor.membership.id)
    if session.scalar(select(other_members.exists())):
        _check_not_last_admin(actor)
        _notify_admins(actor)
    else:
        # Whoever accepted one of these would join an entity without an admin.
        for invite in session.scalars(select_visible_invites(actor)):
            invite.status = MembershipStatus.REMOVED
    record_audit_event(actor, actor.membership, "account_deleted", role=actor.role)
    publish_change(actor.entity_id, "employees")


def _check_not_last_admin(actor: Actor) -> None:
    try:
        check_other_admin_remains(actor.membership)
    except ConflictError as error:
        raise ConflictError(
            "account_is_last_admin", error.message, entity_name=actor.entity.name
        ) from error


def _notify_admins(actor: Actor) -> None:
    employee = find_employee_by_membership(actor.membership)
    if employee and actor.role is not Role.TRUSTEE:
        link = {"purpose": "employee", "id": employee.id, "tab": "employment"}
        notify_members(actor, ADMINS, "employee_account_deleted", link)

"""Invites as their recipient handles them."""

from dataclasses import dataclass

from rappo.absences.certificates import grant_certificate_access
from rappo.accounts.link_tokens import get_link_token, redeem_link_token
from rappo.accounts.models import LinkPurpose, User
from rappo.accounts.queries import find_user_by_email
from rappo.accounts.services import create_user, has_trusted_credentials, set_password, verify_email
from rappo.accounts.sessions import Credentials, create_session
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.errors import FieldError, UnauthorizedError
from rappo.core.translations import Language
from rappo.employees.queries import find_employee_by_membership
from rappo.entities.actor import Actor
from rappo.entities.live import publish_change, publish_user_change
from rappo.entities.memberships import lock_memberships
from rappo.entities.models import Membership, MembershipStatus


@dataclass(frozen=True)
class InvitePreview:
    membership: Membership
    first_name: str
    last_name: str
    has_account: bool
    needs_password: bool


def preview_invite(caller: User | None, *, token: str) -> InvitePreview:
    membership = session.get_one(Membership, get_link_token(LinkPurpose.INVITE, token).subject_id)
    _check_invite_pending(membership)
    user = find_user_by_email(membership.email)
    employee = find_employee_by_membership(membership)
    return InvitePreview(
        membership=membership,
        first_name=employee.first_name if employee else "",
        last_name=employee.last_name if employee else "",
        has_account=user is not None,
        needs_password=user is None or not has_trusted_credentials(user, caller),
    )


def accept_invite(
    caller: User | None, *, token: str, language: Language | None = None, **account_values: str
) -> Credentials:
    """Activate the membership. `account_values` are `password`, `first_name` and `last_name`."""
    membership = session.get_one(Membership, redeem_link_token(LinkPurpose.INVITE, token))
    lock_memberships(membership.entity_id)
    session.refresh(membership)
    _check_invite_pending(membership)
    user = find_user_by_email(membership.email)
    if user is None:
        language = language or membership.invite_language or Language.DE
        user = _create_invited_user(membership.email, language, account_values)
    elif not has_trusted_credentials(user, caller):
        _claim_unverified_user(user, **account_values)
    user.is_email_verified = True
    activate_membership(membership, user)
    return create_session(user)


def activate_membership(membership: Membership, user: User) -> None:
    membership.user = user
    membership.status = MembershipStatus.ACTIVE
    if employee := find_employee_by_membership(membership):
        employee.first_name = user.first_name
        employee.last_name = user.last_name
        grant_certificate_access(employee.id, user.id)
    actor = Actor(user, membership)
    record_audit_event(actor, membership, "invite_accepted", role=membership.role)
    publish_change(membership.entity_id, "employees")
    publish_user_change([user.id], "memberships")


def _check_invite_pending(membership: Membership) -> None:
    if membership.effective_status is not MembershipStatus.INVITED:
        raise UnauthorizedError("link_invalid", "invite is no longer pending")


def _create_invited_user(email: str, language: Language, account_values: dict[str, str]) -> User:
    for field_name in ("first_name", "last_name", "password"):
        if not account_values.get(field_name):
            raise FieldError(field_name, "required", "field is required for a new account")
    return create_user(email=email, language=language, **account_values)


def _claim_unverified_user(
    user: User, *, password: str = "", first_name: str = "", last_name: str = ""
) -> None:
    verify_email(user, caller=None)
    if password:
        set_password(user, password)
    user.first_name = first_name or user.first_name
    user.last_name = last_name or user.last_name

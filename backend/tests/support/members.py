"""Creates members through the services, which is several times faster than through the API."""

from datetime import date
from uuid import UUID

from flask import jsonify

from rappo.accounts.schemas import UserSchema
from rappo.accounts.services import create_user
from rappo.accounts.sessions import create_session
from rappo.core.database import commit_transaction, session
from rappo.core.translations import Language
from rappo.employees.employment import start_employment
from rappo.entities.models import Membership, MembershipStatus
from rappo.entities.permissions import Role
from rappo.entities.schemas import EntityCreateSchema
from rappo.onboarding.entity_creation import create_entity
from rappo.onboarding.queries import list_user_memberships
from tests.support.accounts import build_signup
from tests.support.api import ApiClient

START_DATE = date(2027, 1, 4)
ENTITY_SCHEMA = EntityCreateSchema()
USER_SCHEMA = UserSchema()


def insert_founder(app, **entity_values):
    """Create an entity, and return the client of its admin."""
    with app.app_context():
        user = create_user(language=Language.DE, **build_signup())
        create_entity(user, **ENTITY_SCHEMA.load(entity_values))
        [row] = list_user_memberships(user)
        return _commit_and_sign_in(app, row.membership, row.employee_id)


def insert_member(app, entity_id, role, name, location_ids=()):
    """Add an active member without an invite, and return their client."""
    names = dict(zip(("first_name", "last_name"), name.split(), strict=True))
    with app.app_context():
        user = create_user(language=Language.DE, **build_signup(**names))
        user.is_email_verified = True
        membership = Membership(
            entity_id=UUID(entity_id),
            user=user,
            email=user.email,
            role=Role(role),
            status=MembershipStatus.ACTIVE,
            location_ids=list(map(UUID, location_ids)),
        )
        session.add(membership)
        if membership.role is Role.TRUSTEE:
            return _commit_and_sign_in(app, membership, employee_id=None)
        employee = start_employment(membership, start_date=START_DATE, weekly_hours=42, **names)
        return _commit_and_sign_in(app, membership, employee.id)


def _commit_and_sign_in(app, membership, employee_id):
    token = create_session(membership.user).token
    commit_transaction()
    client = ApiClient(app, token, jsonify(USER_SCHEMA.dump(membership.user)).json)
    client.entity_id = str(membership.entity_id)
    client.membership_id = str(membership.id)
    client.employee_id = employee_id and str(employee_id)
    return client

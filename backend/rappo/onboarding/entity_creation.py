from uuid import UUID

from rappo.accounts.models import User
from rappo.audit.services import create_audit_chain, record_audit_event
from rappo.cash.books import create_first_cash_book
from rappo.core.records import find_created_record, insert_record
from rappo.employees.employment import start_employment
from rappo.employees.models import PayType
from rappo.employees.working_time_models import create_default_working_time_model
from rappo.entities.actor import Actor
from rappo.entities.live import publish_user_change
from rappo.entities.models import Entity, Industry, Membership, MembershipStatus
from rappo.entities.permissions import Role
from rappo.entities.queries import select_user_entities


def create_entity(
    founder: User,
    *,
    name: str,
    canton: str,
    uid_number: str = "",
    industry: Industry = Industry.OTHER,
    id: UUID | None = None,
) -> Entity:
    if created_entity := find_created_record(select_user_entities(founder), id):
        return created_entity
    entity = insert_record(
        Entity(id=id, name=name, canton=canton, uid_number=uid_number, industry=industry)
    )
    membership = insert_record(
        Membership(
            entity=entity,
            user=founder,
            email=founder.email,
            role=Role.ADMIN,
            status=MembershipStatus.ACTIVE,
        )
    )
    create_audit_chain(entity.id)
    create_default_working_time_model(entity)
    # An hourly contract lets the founder use the clock without building up a deficit.
    start_employment(
        membership,
        first_name=founder.first_name,
        last_name=founder.last_name,
        pay_type=PayType.HOURLY,
    )
    actor = Actor(founder, membership)
    create_first_cash_book(actor)
    record_audit_event(actor, entity, "created", name=name)
    publish_user_change([founder.id], "memberships")
    return entity

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from rappo.accounts.models import User
from rappo.core.database import session
from rappo.employees.models import Employee
from rappo.entities.actor import Actor
from rappo.entities.models import Entity, Membership, MembershipStatus
from rappo.entities.permissions import Role
from rappo.entities.queries import build_status_filter, select_user_memberships


@dataclass(frozen=True)
class UserMembership:
    membership: Membership
    employee_id: UUID | None


def list_user_memberships(user: User) -> list[UserMembership]:
    statement = (
        select_user_memberships(user)
        .add_columns(Employee.id)
        .join(Membership.entity)
        .outerjoin(
            Employee, (Employee.membership_id == Membership.id) & (Membership.role != Role.TRUSTEE)
        )
        .options(contains_eager(Membership.entity))
        .order_by(Entity.name)
    )
    return [UserMembership(*row) for row in session.execute(statement)]


def select_visible_invites(actor: Actor) -> Select[Membership]:
    return select(Membership).where(
        Membership.entity_id == actor.entity_id, build_status_filter(MembershipStatus.INVITED)
    )

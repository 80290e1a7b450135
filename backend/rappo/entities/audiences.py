"""The members of an entity to whom a live event or a notification goes."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, any_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from rappo.core.database import session
from rappo.entities.models import Membership
from rappo.entities.permissions import Role
from rappo.entities.queries import build_active_membership_filter


@dataclass(frozen=True, kw_only=True)
class Audience:
    """The active members with one of `roles` or `user_ids`, and the managers of the locations."""

    roles: Collection[Role] = ()
    user_ids: Collection[UUID | None] = ()
    manager_location_ids: Collection[UUID] = ()

    def __or__(self, other: "Audience") -> "Audience":
        return Audience(
            roles={*self.roles, *other.roles},
            user_ids={*self.user_ids, *other.user_ids},
            manager_location_ids={*self.manager_location_ids, *other.manager_location_ids},
        )

    def build_parameters(self, entity_id: UUID) -> dict[str, Any]:
        """Return the parameters of `AUDIENCE_USER_IDS`."""
        return {
            "audience_entity_id": entity_id,
            "roles": list(self.roles),
            "user_ids": list(self.user_ids),
            "manager_location_ids": list(self.manager_location_ids),
        }


ALL_MEMBERS = Audience(roles=list(Role))

AUDIENCE_USER_IDS = select(Membership.user_id).where(
    Membership.entity_id == bindparam("audience_entity_id"),
    build_active_membership_filter(),
    or_(
        Membership.role == any_(bindparam("roles", type_=ARRAY(Text))),
        Membership.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))),
        (Membership.role == Role.MANAGER)
        & Membership.location_ids.overlap(bindparam("manager_location_ids")),
    ),
)


def filter_audience(
    entity_id: UUID, audience: Audience, criterion: ColumnElement[bool]
) -> Audience:
    """Return the members of `audience` whose `Membership` matches `criterion`."""
    statement = AUDIENCE_USER_IDS.where(criterion)
    return Audience(user_ids=session.scalars(statement, audience.build_parameters(entity_id)).all())

"""The members of an entity to whom a live event or a notification goes."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, any_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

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

    def build_parameters(self, prefix: str = "audience") -> dict[str, Any]:
        """Return the parameters of `build_audience_filter(prefix)`."""
        return {f"{prefix}_{name}": list(values) for name, values in vars(self).items()}


def build_audience_filter(prefix: str = "audience") -> ColumnElement[bool]:
    return or_(
        Membership.role == any_(bindparam(f"{prefix}_roles", type_=ARRAY(Text))),
        Membership.user_id == any_(bindparam(f"{prefix}_user_ids", type_=ARRAY(Uuid))),
        (Membership.role == Role.MANAGER)
        & Membership.location_ids.overlap(bindparam(f"{prefix}_manager_location_ids")),
    )


ALL_MEMBERS = Audience(roles=list(Role))

AUDIENCE_USER_IDS = select(Membership.user_id).where(
    Membership.entity_id == bindparam("audience_entity_id"),
    build_active_membership_filter(),
    build_audience_filter(),
)

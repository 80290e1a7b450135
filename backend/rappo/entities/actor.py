from dataclasses import dataclass
from uuid import UUID

from rappo.accounts.models import User
from rappo.entities.models import Entity, Membership
from rappo.entities.permissions import Permission, Role


@dataclass(frozen=True)
class Actor:
    """A user who acts in one entity through an active membership."""

    user: User
    membership: Membership

    @property
    def user_id(self) -> UUID:
        return self.user.id

    @property
    def entity(self) -> Entity:
        return self.membership.entity

    @property
    def entity_id(self) -> UUID:
        return self.membership.entity_id

    @property
    def role(self) -> Role:
        return self.membership.role

    @property
    def location_ids(self) -> list[UUID]:
        return self.membership.location_ids

    def has_permission(self, permission: Permission) -> bool:
        return permission in self.membership.permissions

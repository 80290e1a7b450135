from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, bindparam, or_, select
from sqlalchemy.orm import contains_eager, joinedload

from rappo.accounts.models import User
from rappo.core.array_parameters import build_id_filter
from rappo.core.database import session
from rappo.core.dates import get_today
from rappo.core.errors import NotFoundError
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor
from rappo.entities.models import Entity, Location, Membership, MembershipStatus
from rappo.entities.permissions import Role

# Evaluated when a statement runs, so that one built at import stays correct.
TODAY = bindparam("today", callable_=get_today, type_=Date)


def build_status_filter(status: MembershipStatus) -> ColumnElement[bool]:
    """Match the memberships with `status` whose `access_end_date` has not passed."""
    return (Membership.status == status) & or_(
        Membership.access_end_date.is_(None), Membership.access_end_date >= TODAY
    )


def build_active_membership_filter() -> ColumnElement[bool]:
    return build_status_filter(MembershipStatus.ACTIVE)


def select_user_memberships(user: User) -> Select[Membership]:
    return select(Membership).where(Membership.user_id == user.id, build_active_membership_filter())


def select_user_entities(user: User) -> Select[Entity]:
    entity_ids = select_user_memberships(user).with_only_columns(Membership.entity_id)
    return select(Entity).where(Entity.id.in_(entity_ids))


def find_actor(user: User, entity_id: UUID) -> Actor | None:
    membership = session.scalar(
        select_user_memberships(user)
        .where(Membership.entity_id == entity_id)
        .options(joinedload(Membership.entity, innerjoin=True))
    )
    return Actor(user, membership) if membership else None


def select_visible_members(actor: Actor) -> Select[Membership]:
    """Select the active members, with whom `actor` may share and to whom it may assign."""
    return (
        select(Membership)
        .join(Membership.user)
        .options(contains_eager(Membership.user))
        .where(Membership.entity_id == actor.entity_id, build_active_membership_filter())
    )


def load_visible_users(actor: Actor, user_ids: Collection[UUID]) -> dict[UUID, User]:
    """Return the users by id, or raise unless each is a visible member."""
    members = execute_for_actor(actor, _select_members_by_user, user_ids=user_ids).scalars()
    users_by_id = {member.user_id: member.user for member in members}
    if missing_ids := set(user_ids) - set(users_by_id):
        raise NotFoundError(f"member with user_id {missing_ids.pop()} not found")
    return users_by_id


def check_members_visible(actor: Actor, user_ids: Collection[UUID]) -> None:
    load_visible_users(actor, user_ids)


def _select_members_by_user(actor: Actor) -> Select[Membership]:
    return select_visible_members(actor).where(build_id_filter(Membership.user_id, "user_ids"))


def select_visible_locations(actor: Actor) -> Select[Location]:
    statement = select(Location).where(Location.entity_id == actor.entity_id)
    if actor.role in (Role.ADMIN, Role.TRUSTEE):
        return statement
    return statement.where(Location.id.in_(actor.location_ids))


def check_locations_visible(actor: Actor, location_ids: Collection[UUID]) -> None:
    statement = select_visible_locations(actor).where(Location.id.in_(location_ids))
    if missing_ids := set(location_ids) - {location.id for location in session.scalars(statement)}:
        raise NotFoundError(f"location {missing_ids.pop()} not found")

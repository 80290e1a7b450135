from datetime import date
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, select

from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.models import Location
from rappo.entities.permissions import Role
from rappo.entities.queries import select_visible_locations
from rappo.revenue.models import RevenueDay


def select_visible_revenue_days(actor: Actor) -> Select[RevenueDay]:
    statement = select(RevenueDay).where(RevenueDay.entity_id == actor.entity_id)
    if actor.role in (Role.ADMIN, Role.TRUSTEE):
        return statement
    return statement.where(RevenueDay.location_id.in_(actor.location_ids))


def filter_revenue_days(
    actor: Actor,
    *,
    from_date: date = date.min,
    to_date: date = date.max,
    location_id: UUID | None = None,
) -> Select[RevenueDay]:
    statement = select_visible_revenue_days(actor).where(
        RevenueDay.date.between(from_date, to_date)
    )
    if location_id is None:
        return statement
    location = get_visible_record(actor, select_visible_locations, location_id)
    return statement.where(RevenueDay.location_id == location.id)


def build_first_expected_date() -> ScalarSelect[date]:
    """Select the day since which the enclosing query's `Location` must enter every day's revenue.

    That is its first entered day. It is null for a closed location and for one without entries.
    """
    return (
        select(RevenueDay.date)
        .where(RevenueDay.location_id == Location.id, ~RevenueDay.is_imported, Location.active)
        .order_by(RevenueDay.date)
        .limit(1)
        .correlate(Location)
        .scalar_subquery()
    )

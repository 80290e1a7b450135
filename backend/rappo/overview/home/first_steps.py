"""The set-up steps through which Home leads the admin of a new entity."""

from datetime import timedelta

from sqlalchemy import select

from rappo.accounting.queries import select_visible_categories
from rappo.cash.models import CashBook
from rappo.cash.queries import select_visible_cash_books
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.entities.actor import Actor
from rappo.entities.models import Membership, MembershipStatus
from rappo.entities.permissions import Permission, Role
from rappo.entities.queries import select_visible_locations

SETUP_PERIOD = timedelta(days=30)


def get_first_steps(actor: Actor) -> dict[str, bool] | None:
    """Return whether each step is done, or None once all are or `SETUP_PERIOD` has passed."""
    is_new_entity = get_now() - actor.entity.created_at < SETUP_PERIOD
    if not (is_new_entity and actor.has_permission(Permission.MANAGE_ENTITY)):
        return None
    other_members = select(Membership).where(
        Membership.entity_id == actor.entity_id,
        Membership.id != actor.membership.id,
        Membership.status != MembershipStatus.REMOVED,
    )
    opened_books = select_visible_cash_books(actor).where(CashBook.opening_date.is_not(None))
    statement = select(
        select_visible_locations(actor).exists().label("has_location"),
        other_members.where(Membership.role != Role.TRUSTEE).exists().label("has_staff"),
        other_members.where(Membership.role == Role.TRUSTEE).exists().label("has_trustee"),
        select_visible_categories(actor).exists().label("has_categories"),
        opened_books.exists().label("has_opening_balance"),
    )
    steps = session.execute(statement).one()._asdict()
    return None if all(steps.values()) else steps

import datetime
from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm.attributes import flag_modified

from rappo.accounting.month_locks import check_month_open
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import get_today
from rappo.core.errors import FieldError
from rappo.core.money import ZERO_AMOUNT
from rappo.core.records import check_version, find_created_record
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.models import Location
from rappo.entities.permissions import Role
from rappo.revenue.cash_takings import post_cash_takings
from rappo.revenue.lines import LineInput, resolve_lines, set_lines
from rappo.revenue.models import RevenueDay, RevenueLine
from rappo.revenue.queries import select_visible_revenue_days
from rappo.revenue.type_totals import lock_location, refresh_type_totals

# Each flush waits for PostgreSQL, which lets the process serve other requests.
FLUSH_BATCH_SIZE = 50


def create_revenue_day(
    actor: Actor,
    *,
    location_id: UUID,
    date: datetime.date,
    lines: Sequence[LineInput],
    id: UUID | None = None,
) -> RevenueDay:
    if created_day := find_created_record(select_visible_revenue_days(actor), id):
        return created_day
    check_month_open(actor.entity_id, date)
    location = lock_location(actor, location_id)
    if date > get_today():
        message = f"date is {date}, expected <= {get_today()}"
        raise FieldError("date", "date_too_late", message, date=get_today())
    day = RevenueDay(
        id=id,
        entity_id=actor.entity_id,
        location_id=location.id,
        date=date,
        entered_by=actor.user_id,
    )
    set_lines(day, resolve_lines(actor, lines))
    session.add(day)
    _record_change(actor, location, day, "created", day.cash_amount)
    return day


def add_imported_days(
    actor: Actor, location_id: UUID, days: Iterable[tuple[datetime.date, list[RevenueLine]]]
) -> None:
    """Add `days`, which holds at least one date with its lines."""
    location = lock_location(actor, location_id)
    dates = []
    for date, lines in days:
        day = RevenueDay(
            entity_id=actor.entity_id,
            location_id=location.id,
            date=date,
            entered_by=actor.user_id,
            is_imported=True,
        )
        set_lines(day, lines)
        session.add(day)
        dates.append(date)
        if len(dates) % FLUSH_BATCH_SIZE == 0:
            session.flush()
    refresh_type_totals(location, min(dates), max(dates))


def update_revenue_day(
    actor: Actor, day_id: UUID, *, version: int, lines: Sequence[LineInput]
) -> RevenueDay:
    location, day = _lock_editable_day(actor, day_id)
    check_version(day.version, version)
    set_lines(day, resolve_lines(actor, lines, day.lines))
    day.entered_by = actor.user_id
    # Increment the version even if only the lines, which are rows of their own, change.
    flag_modified(day, "entered_by")
    _record_change(actor, location, day, "updated", day.cash_amount)
    return day


def delete_revenue_day(actor: Actor, day_id: UUID) -> None:
    location, day = _lock_editable_day(actor, day_id)
    session.delete(day)
    _record_change(actor, location, day, "deleted", ZERO_AMOUNT)


def _lock_editable_day(actor: Actor, day_id: UUID) -> tuple[Location, RevenueDay]:
    day = get_visible_record(actor, select_visible_revenue_days, day_id, lock=True)
    if not day.is_imported:
        check_month_open(actor.entity_id, day.date)
    return lock_location(actor, day.location_id), day


def _record_change(
    actor: Actor, location: Location, day: RevenueDay, action: str, cash_amount: Decimal
) -> None:
    refresh_type_totals(location, day.date, day.date)
    post_cash_takings(actor, day, cash_amount)
    record_audit_event(
        actor,
        day,
        action,
        location=location.name,
        date=day.date,
        amount=day.sales_amount,
        lines=[[line.kind, line.type_name, line.amount] for line in day.lines],
    )
    audience = Audience(roles=[Role.ADMIN, Role.TRUSTEE], manager_location_ids=[day.location_id])
    publish_change(actor.entity_id, "revenue", audience)

import datetime
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm.attributes import flag_modified

from rappo.accounting.month_locks import check_month_open
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import get_today
from rappo.core.errors import FieldError
from rappo.core.money import ZERO_AMOUNT
from rappo.core.records import check_version, find_created_record, get_record, insert_record
from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
from rappo.entities.models import Location
from rappo.entities.permissions import Role
from rappo.entities.queries import select_visible_locations
from rappo.revenue.cash_takings import post_cash_takings
from rappo.revenue.lines import LineInput, resolve_lines, set_lines
from rappo.revenue.models import RevenueDay, RevenueLine
from rappo.revenue.queries import select_visible_revenue_days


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
    location = get_record(select_visible_locations(actor), location_id)
    check_month_open(actor.entity_id, date)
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
    insert_record(day)
    _record_change(actor, day, "created", day.cash_amount)
    return day


def add_imported_day(
    actor: Actor, location_id: UUID, date: datetime.date, lines: list[RevenueLine]
) -> None:
    day = RevenueDay(
        entity_id=actor.entity_id,
        location_id=location_id,
        date=date,
        entered_by=actor.user_id,
        is_imported=True,
    )
    set_lines(day, lines)
    session.add(day)


def update_revenue_day(
    actor: Actor, day_id: UUID, *, version: int, lines: Sequence[LineInput]
) -> RevenueDay:
    day = _lock_editable_day(actor, day_id)
    check_version(day.version, version)
    set_lines(day, resolve_lines(actor, lines, day.lines))
    day.entered_by = actor.user_id
    # Increment the version even if only the lines, which are rows of their own, change.
    flag_modified(day, "entered_by")
    session.flush()
    _record_change(actor, day, "updated", day.cash_amount)
    return day


def delete_revenue_day(actor: Actor, day_id: UUID) -> None:
    day = _lock_editable_day(actor, day_id)
    _record_change(actor, day, "deleted", ZERO_AMOUNT)
    session.delete(day)


def _lock_editable_day(actor: Actor, day_id: UUID) -> RevenueDay:
    day = get_record(select_visible_revenue_days(actor), day_id, lock=True)
    if not day.is_imported:
        check_month_open(actor.entity_id, day.date)
    return day


def _record_change(actor: Actor, day: RevenueDay, action: str, cash_amount: Decimal) -> None:
    post_cash_takings(actor, day, cash_amount)
    record_audit_event(
        actor,
        day,
        action,
        location=session.get_one(Location, day.location_id).name,
        date=day.date,
        amount=day.sales_amount,
        lines=[[line.kind, line.type_name, line.amount] for line in day.lines],
    )
    audience = Audience(roles=[Role.ADMIN, Role.TRUSTEE], manager_location_ids=[day.location_id])
    publish_change(actor.entity_id, "revenue", audience)

"""Closing and reopening of months. A lock covers all cash books and revenue days of an entity."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select

from rappo.accounting.live import publish_accounting_change
from rappo.accounting.models import MonthClose
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.dates import ONE_DAY, format_month, get_month_end, get_today
from rappo.core.errors import ConflictError
from rappo.core.records import acquire_lock, insert_record
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission

LAST_CLOSED_MONTH_STATEMENT = select(func.max(MonthClose.month)).where(
    MonthClose.entity_id == bindparam("entity_id")
)


def get_first_open_day(entity_id: UUID) -> date | None:
    """Return the day after the last closed month, or None if no month is closed."""
    last_closed_month = session.scalar(LAST_CLOSED_MONTH_STATEMENT, {"entity_id": entity_id})
    return get_month_end(last_closed_month) + ONE_DAY if last_closed_month else None


def lock_first_open_day(entity_id: UUID) -> date | None:
    """Return `get_first_open_day`, and block closing and reopening until the transaction ends."""
    first_open_days: dict[UUID, date | None] = session.info.setdefault("first_open_days", {})
    if entity_id not in first_open_days:
        acquire_lock(_build_lock_key(entity_id), shared=True)
        first_open_days[entity_id] = get_first_open_day(entity_id)
    return first_open_days[entity_id]


def check_month_open(entity_id: UUID, day: date) -> None:
    """Raise `month_closed` for a locked `day`. Call it before other checks and row locks."""
    first_open_day = lock_first_open_day(entity_id)
    if first_open_day and day < first_open_day:
        message = f"date is {day}, expected >= first open day {first_open_day}"
        raise ConflictError("month_closed", message, first_open_day=first_open_day)


def find_month_close(entity_id: UUID, month: date) -> MonthClose | None:
    """Return the close that locked `month`, which may be that of a later month."""
    return session.scalar(
        select(MonthClose)
        .where(MonthClose.entity_id == entity_id, MonthClose.month >= month)
        .order_by(MonthClose.month)
        .limit(1)
    )


def is_last_closed(entity_id: UUID, month: date) -> bool:
    return get_first_open_day(entity_id) == get_month_end(month) + ONE_DAY


def can_close_month(actor: Actor, month: date) -> bool:
    """Any past month can be closed, and the current one by an admin."""
    if actor.has_permission(Permission.MANAGE_ENTITY):
        return month <= get_today()
    return get_month_end(month) < get_today()


def close_month(actor: Actor, month: date) -> MonthClose:
    _lock_for_change(actor.entity_id)
    if month_close := find_month_close(actor.entity_id, month):
        return month_close
    if not can_close_month(actor, month):
        raise ConflictError("month_not_ended", f"month {format_month(month)} has not ended")
    month_close = insert_record(
        MonthClose(entity_id=actor.entity_id, month=month, closed_by=actor.user)
    )
    record_audit_event(actor, month_close, "closed", month=format_month(month))
    publish_accounting_change(actor)
    return month_close


def reopen_month(actor: Actor, month: date, *, comment: str) -> None:
    """Reopen the last closed month. The months before it stay locked."""
    _lock_for_change(actor.entity_id)
    month_close = find_month_close(actor.entity_id, month)
    if month_close is None:
        return
    if not is_last_closed(actor.entity_id, month):
        message = f"month is {format_month(month)}, expected the last closed month"
        raise ConflictError("later_month_closed", message)
    record_audit_event(actor, month_close, "reopened", month=format_month(month), comment=comment)
    previous_month = (month - ONE_DAY).replace(day=1)
    if find_month_close(actor.entity_id, previous_month) is month_close:
        month_close.month = previous_month
    else:
        session.delete(month_close)
    publish_accounting_change(actor)


def _lock_for_change(entity_id: UUID) -> None:
    acquire_lock(_build_lock_key(entity_id))
    session.info.pop("first_open_days", None)


def _build_lock_key(entity_id: UUID) -> str:
    return f"month_close:{entity_id}"

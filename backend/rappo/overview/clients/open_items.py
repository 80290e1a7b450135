"""Counts of open items, for many entities in one query.

The query takes entity ids and not an actor. Callers pass only entities in which the user is admin
or trustee, the roles that see all of these records.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    Date,
    Select,
    Uuid,
    any_,
    bindparam,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from rappo.approvals.models import ApprovalRequest, ApprovalStatus
from rappo.cash.models import CashEntry
from rappo.cash.queries import ENTRY_FILTERS, EntryFilter
from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_current_week_start, get_today
from rappo.creditors.models import CreditorInvoice, InvoiceStatus
from rappo.creditors.queries import build_due_filter
from rappo.employees.models import ProfileChange
from rappo.entities.models import Location
from rappo.revenue.models import RevenueDay
from rappo.revenue.queries import build_first_expected_date
from rappo.tasks.models import Task
from rappo.tasks.queries import UNFINISHED_STATUSES
from rappo.timekeeping.models import UNAPPROVED_STATUSES, Week

ENTITY_IDS = any_(bindparam("entity_ids", type_=ARRAY(Uuid)))
USER_ID = bindparam("user_id", type_=Uuid)
FIRST_DAY = bindparam("first_day", type_=Date)
LAST_DAY = bindparam("last_day", type_=Date)
YESTERDAY = bindparam("yesterday", type_=Date)
CURRENT_WEEK_START = bindparam("current_week_start", type_=Date)


class OpenItemKind(StrEnum):
    """In order of urgency."""

    INVOICES_OVERDUE = auto()
    APPROVALS_TO_DECIDE = auto()
    WEEKS_NOT_APPROVED = auto()
    REVENUE_DAYS_MISSING = auto()
    RECEIPTS_MISSING = auto()
    INVOICES_TO_CHECK = auto()
    PROFILE_CHANGES = auto()
    RECEIPTS_UNREVIEWED = auto()
    TASKS_ASSIGNED = auto()


@dataclass(frozen=True)
class OpenItem:
    kind: OpenItemKind
    count: int = 0


def fetch_open_items(
    user_id: UUID, entity_ids: Sequence[UUID], first_day: date, last_day: date
) -> dict[UUID, dict[OpenItemKind, OpenItem]]:
    """Return each entity's non-zero counts. The days limit weeks, revenue days and receipts."""
    parameters = {
        "entity_ids": list(entity_ids),
        "user_id": user_id,
        "first_day": first_day,
        "last_day": last_day,
        "yesterday": get_today() - ONE_DAY,
        "current_week_start": get_current_week_start(),
    }
    items: dict[UUID, dict[OpenItemKind, OpenItem]] = defaultdict(dict)
    for entity_id, kind, count in session.execute(_build_statement(), parameters):
        if count > 0:
            items[entity_id][OpenItemKind(kind)] = OpenItem(OpenItemKind(kind), int(count))
    return items


@cache
def _build_statement() -> CompoundSelect[*tuple[Any, ...]]:
    return union_all(
        _count_records(OpenItemKind.INVOICES_OVERDUE, CreditorInvoice).where(
            build_due_filter(YESTERDAY)
        ),
        _count_records(OpenItemKind.APPROVALS_TO_DECIDE, ApprovalRequest).where(
            ApprovalRequest.status == ApprovalStatus.PENDING,
            ApprovalRequest.open_approver_id == USER_ID,
        ),
        _count_records(OpenItemKind.WEEKS_NOT_APPROVED, Week).where(
            Week.status.in_(UNAPPROVED_STATUSES),
            Week.start_date.between(FIRST_DAY - 6, LAST_DAY),
            Week.start_date < CURRENT_WEEK_START,
        ),
        _count_missing_revenue_days(),
        _count_cash_entries(OpenItemKind.RECEIPTS_MISSING, EntryFilter.MISSING_RECEIPT),
        _count_records(OpenItemKind.INVOICES_TO_CHECK, CreditorInvoice).where(
            CreditorInvoice.status == InvoiceStatus.TO_CHECK,
            CreditorInvoice.booking_date <= LAST_DAY,
        ),
        _count_records(OpenItemKind.PROFILE_CHANGES, ProfileChange).where(
            ProfileChange.acknowledged_at.is_(None)
        ),
        _count_cash_entries(OpenItemKind.RECEIPTS_UNREVIEWED, EntryFilter.UNREVIEWED),
        _count_records(OpenItemKind.TASKS_ASSIGNED, Task).where(
            Task.status.in_(UNFINISHED_STATUSES), Task.assignee_id == USER_ID
        ),
    )


def _count_records(kind: OpenItemKind, model: Any) -> Select[*tuple[Any, ...]]:
    return (
        select(model.entity_id, literal(kind.value), func.count())
        .where(model.entity_id == ENTITY_IDS)
        .group_by(model.entity_id)
    )


def _count_cash_entries(kind: OpenItemKind, entry_filter: EntryFilter) -> Select[*tuple[Any, ...]]:
    return _count_records(kind, CashEntry).where(
        CashEntry.date.between(FIRST_DAY, LAST_DAY), ENTRY_FILTERS[entry_filter]
    )


def _count_missing_revenue_days() -> Select[*tuple[Any, ...]]:
    """Count each location's expected days, less those that it has entered."""
    locations = (
        select(Location.id, Location.entity_id, build_first_expected_date().label("since"))
        .where(Location.entity_id == ENTITY_IDS)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    first_day = func.greatest(locations.c.since, FIRST_DAY, type_=Date)
    last_day = func.least(LAST_DAY, YESTERDAY, type_=Date)
    entered_count = (
        select(func.count())
        .where(
            RevenueDay.location_id == locations.c.id, RevenueDay.date.between(first_day, last_day)
        )
        .scalar_subquery()
    )
    kind = literal(OpenItemKind.REVENUE_DAYS_MISSING.value)
    return (
        select(locations.c.entity_id, kind, func.sum(last_day - first_day + 1 - entered_count))
        .where(locations.c.since <= last_day)
        .group_by(locations.c.entity_id)
    )

"""The counts that Home and the drawer show."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import Executable, Select, func, select

from rappo.absences.queries import select_leave_requests_to_decide, select_unread_reports
from rappo.approvals.queries import select_pending_approvals
from rappo.creditors.queries import select_invoices_to_check
from rappo.employees.profile_changes import select_unacknowledged_profile_changes
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor
from rappo.entities.permissions import Permission
from rappo.tasks.queries import select_open_tasks
from rappo.timekeeping.queries import select_weeks_to_approve

# Each count's query, and the permission to act on its rows. Without it, the count is 0.
COUNTED_QUERIES: dict[str, tuple[Callable[[Actor], Select[Any]], Permission | None]] = {
    "open_tasks": (select_open_tasks, None),
    "pending_approvals": (select_pending_approvals, None),
    "weeks_to_approve": (select_weeks_to_approve, Permission.APPROVE_TIME),
    "leave_requests_to_decide": (select_leave_requests_to_decide, Permission.APPROVE_TIME),
    "unread_reports": (select_unread_reports, Permission.MANAGE_ENTITY),
    "profile_changes": (select_unacknowledged_profile_changes, Permission.MANAGE_ENTITY),
    "invoices_to_check": (select_invoices_to_check, Permission.MANAGE_ACCOUNTING),
}


def count_open_items(actor: Actor) -> dict[str, int]:
    counts = execute_for_actor(actor, _select_counts).one()
    return dict.fromkeys(COUNTED_QUERIES, 0) | counts._asdict()


def _select_counts(actor: Actor) -> Executable:
    counts = [
        select_items(actor)
        .with_only_columns(func.count(), maintain_column_froms=True)
        .scalar_subquery()
        .label(name)
        for name, (select_items, permission) in COUNTED_QUERIES.items()
        if permission is None or actor.has_permission(permission)
    ]
    return select(*counts)

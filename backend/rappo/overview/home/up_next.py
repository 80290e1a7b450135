"""The records that wait for the actor, most urgent first."""

from collections.abc import Sequence
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import (
    Date,
    Executable,
    Numeric,
    Row,
    Select,
    Text,
    cast,
    column,
    func,
    literal,
    select,
    union_all,
)

from rappo.approvals.models import ApprovalRequest
from rappo.approvals.queries import select_approvals_to_decide
from rappo.core.dates import ONE_WEEK, get_today
from rappo.creditors.models import CreditorInvoice
from rappo.creditors.queries import build_due_filter, select_visible_invoices
from rappo.employees.models import Employee
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor
from rappo.entities.permissions import Permission
from rappo.tasks.models import Task
from rappo.tasks.queries import select_open_tasks
from rappo.timekeeping.models import Week, WeekStatus

MAX_ITEM_COUNT = 5
# Keeps one kind, such as a pile of overdue invoices, from hiding the others.
MAX_ITEM_COUNT_PER_KIND = 3


class UpNextKind(StrEnum):
    APPROVAL = auto()
    INVOICE = auto()
    TASK = auto()
    WEEK = auto()


def list_up_next(actor: Actor) -> Sequence[Row[Any]]:
    """Return rows of `kind`, `id`, `title`, `due` and `amount`. A week's `id` is its ISO week."""
    return execute_for_actor(actor, _select_up_next).all()


def _select_up_next(actor: Actor) -> Executable:
    statements = [_select_approvals(actor), _select_tasks(actor)]
    if actor.has_permission(Permission.TRACK_TIME):
        statements.append(_select_returned_weeks(actor))
    if actor.has_permission(Permission.MANAGE_ACCOUNTING):
        statements.append(_select_due_invoices(actor))
    return union_all(*statements).order_by(column("due"), column("kind")).limit(MAX_ITEM_COUNT)


def _select_items(
    records: Select[Any], kind: UpNextKind, *, id: Any, title: Any, due: Any, amount: Any = None
) -> Select[Any]:
    columns: list[Any] = [
        literal(kind.value).label("kind"),
        cast(id, Text).label("id"),
        cast(title, Text).label("title"),
        cast(due, Date).label("due"),
        cast(amount, Numeric).label("amount"),
    ]
    return records.with_only_columns(*columns).order_by("due", "id").limit(MAX_ITEM_COUNT_PER_KIND)


def _select_approvals(actor: Actor) -> Select[Any]:
    return _select_items(
        select_approvals_to_decide(actor),
        UpNextKind.APPROVAL,
        id=ApprovalRequest.id,
        title=ApprovalRequest.title,
        due=get_today(),
    )


def _select_tasks(actor: Actor) -> Select[Any]:
    tasks = select_open_tasks(actor).where(Task.assignee_id == actor.user_id)
    return _select_items(tasks, UpNextKind.TASK, id=Task.id, title=Task.title, due=Task.due)


def _select_returned_weeks(actor: Actor) -> Select[Any]:
    weeks = (
        select(Week)
        .join(Week.employee)
        .where(
            Week.entity_id == actor.entity_id,
            Week.status == WeekStatus.RETURNED,
            Employee.membership_id == actor.membership.id,
        )
    )
    iso_week = func.to_char(Week.start_date, 'IYYY-"W"IW')
    return _select_items(weeks, UpNextKind.WEEK, id=iso_week, title=Week.comment, due=get_today())


def _select_due_invoices(actor: Actor) -> Select[Any]:
    invoices = select_visible_invoices(actor).where(build_due_filter(get_today() + ONE_WEEK))
    return _select_items(
        invoices,
        UpNextKind.INVOICE,
        id=CreditorInvoice.id,
        title=CreditorInvoice.supplier,
        due=CreditorInvoice.due_date,
        amount=CreditorInvoice.amount,
    )

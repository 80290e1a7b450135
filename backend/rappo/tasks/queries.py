from enum import StrEnum, auto

from sqlalchemy import ColumnElement, Select, or_, select, true
from sqlalchemy.orm import with_expression

from rappo.comments.models import CommentParentType
from rappo.comments.queries import build_comment_count
from rappo.core.dates import get_today
from rappo.core.pagination import Page, fetch_page
from rappo.core.search import build_search_filter
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission
from rappo.tasks.models import Task, TaskStatus

UNFINISHED_STATUSES = (TaskStatus.OPEN, TaskStatus.IN_PROGRESS, TaskStatus.WAITING)


class TaskFilter(StrEnum):
    ALL = auto()
    MINE = auto()
    CREATED = auto()
    OVERDUE = auto()


def select_visible_tasks(actor: Actor) -> Select[Task]:
    statement = select(Task).where(Task.entity_id == actor.entity_id)
    if actor.has_permission(Permission.READ_ALL_TASKS):
        return statement
    return statement.where(or_(Task.creator_id == actor.user_id, Task.assignee_id == actor.user_id))


def select_open_tasks(actor: Actor) -> Select[Task]:
    """Select the visible tasks that are not done."""
    return select_visible_tasks(actor).where(Task.status.in_(UNFINISHED_STATUSES))


def fetch_tasks(
    actor: Actor,
    *,
    status: TaskStatus | None,
    task_filter: TaskFilter,
    search: str,
    cursor: str | None,
    limit: int,
) -> Page[Task]:
    comment_count = build_comment_count(CommentParentType.TASK, Task.id)
    statement = (
        select_visible_tasks(actor)
        .where(
            _build_filter_criterion(actor, task_filter),
            build_search_filter(search, Task),
        )
        .options(with_expression(Task.comment_count, comment_count))
    )
    if status:
        statement = statement.where(Task.status == status)
    if status in UNFINISHED_STATUSES:
        return fetch_page(statement, [Task.due_sort_key, Task.created_at, Task.id], cursor, limit)
    return fetch_page(statement, [Task.updated_at, Task.id], cursor, limit, descending=True)


def can_assign_task(actor: Actor, task: Task) -> bool:
    """Return whether `actor` may change the assignee: only if that cannot end their access."""
    return task.creator_id == actor.user_id or actor.has_permission(Permission.READ_ALL_TASKS)


def can_delete_task(actor: Actor, task: Task) -> bool:
    return task.creator_id == actor.user_id or actor.has_permission(Permission.MANAGE_ENTITY)


def _build_filter_criterion(actor: Actor, task_filter: TaskFilter) -> ColumnElement[bool]:
    match task_filter:
        case TaskFilter.ALL:
            return true()
        case TaskFilter.MINE:
            return Task.assignee_id == actor.user_id
        case TaskFilter.CREATED:
            return Task.creator_id == actor.user_id
        case TaskFilter.OVERDUE:
            return Task.status.in_(UNFINISHED_STATUSES) & (Task.due_sort_key < get_today())

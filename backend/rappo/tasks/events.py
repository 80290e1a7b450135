"""The live events and notifications of a task, and their recipients."""

from uuid import UUID

from sqlalchemy import ColumnElement

from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import select_comments
from rappo.entities.actor import Actor
from rappo.entities.live import publish_change
from rappo.entities.models import Membership
from rappo.entities.permissions import ROLE_PERMISSIONS, Permission, Role
from rappo.notifications.services import notify_members
from rappo.tasks.models import Task, TaskStatus

READERS_OF_ALL_TASKS = Membership.role.in_(
    [role for role in Role if Permission.READ_ALL_TASKS in ROLE_PERMISSIONS[role]]
)


def publish_task_change(task: Task, previous_assignee_id: UUID | None = None) -> None:
    user_ids = [task.creator_id, task.assignee_id, previous_assignee_id]
    publish_change(task.entity_id, "tasks", READERS_OF_ALL_TASKS | Membership.user_id.in_(user_ids))


def notify_assignment(actor: Actor, task: Task) -> None:
    if task.assignee_id:
        _notify_about_task(actor, task, Membership.user_id == task.assignee_id, "task_assigned")


def notify_status_change(actor: Actor, task: Task, previous_status: TaskStatus) -> None:
    if task.status is TaskStatus.DONE:
        _notify_about_task(actor, task, _build_participant_filter(task), "task_done")
    elif previous_status is TaskStatus.DONE:
        _notify_about_task(actor, task, _build_participant_filter(task), "task_reopened")


def notify_comment(actor: Actor, task: Task) -> None:
    """Notify the creator, the assignee, and the authors in the thread who still see the task."""
    comments = select_comments(CommentParentType.TASK, task.id)
    is_author = Membership.user_id.in_(comments.with_only_columns(Comment.author_id))
    audience = _build_participant_filter(task) | (is_author & READERS_OF_ALL_TASKS)
    _notify_about_task(actor, task, audience, "task_commented")


def _build_participant_filter(task: Task) -> ColumnElement[bool]:
    return Membership.user_id.in_([task.creator_id, task.assignee_id])


def _notify_about_task(actor: Actor, task: Task, audience: ColumnElement[bool], kind: str) -> None:
    notify_members(actor, audience, kind, {"purpose": "task", "id": task.id}, title=task.title)

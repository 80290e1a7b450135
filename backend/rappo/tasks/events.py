"""The live events and notifications of a task, and their recipients."""

from uuid import UUID

from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import select_comments
from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience, filter_audience
from rappo.entities.live import publish_change
from rappo.entities.models import Membership
from rappo.entities.permissions import ROLE_PERMISSIONS, Permission, Role
from rappo.notifications.services import notify_members
from rappo.tasks.models import Task, TaskStatus

ROLES_READING_ALL_TASKS = [
    role for role in Role if Permission.READ_ALL_TASKS in ROLE_PERMISSIONS[role]
]


def publish_task_change(task: Task, previous_assignee_id: UUID | None = None) -> None:
    audience = _build_reader_audience(task) | Audience(user_ids=[previous_assignee_id])
    publish_change(task.entity_id, "tasks", audience)


def notify_assignment(actor: Actor, task: Task) -> None:
    if task.assignee_id:
        _notify_about_task(actor, task, Audience(user_ids=[task.assignee_id]), "task_assigned")


def notify_status_change(actor: Actor, task: Task, previous_status: TaskStatus) -> None:
    if task.status is TaskStatus.DONE:
        _notify_about_task(actor, task, _build_participant_audience(task), "task_done")
    elif previous_status is TaskStatus.DONE:
        _notify_about_task(actor, task, _build_participant_audience(task), "task_reopened")


def notify_comment(actor: Actor, task: Task) -> None:
    """Notify the creator, the assignee, and the authors in the thread who still see the task."""
    comments = select_comments(CommentParentType.TASK, task.id)
    is_author = Membership.user_id.in_(comments.with_only_columns(Comment.author_id))
    is_participant = Membership.user_id.in_(_build_participant_audience(task).user_ids)
    readers = _build_reader_audience(task)
    audience = filter_audience(task.entity_id, readers, is_participant | is_author)
    _notify_about_task(actor, task, audience, "task_commented")


def _build_participant_audience(task: Task) -> Audience:
    return Audience(user_ids=[task.creator_id, task.assignee_id])


def _build_reader_audience(task: Task) -> Audience:
    return _build_participant_audience(task) | Audience(roles=ROLES_READING_ALL_TASKS)


def _notify_about_task(actor: Actor, task: Task, audience: Audience, kind: str) -> None:
    notify_members(actor, audience, kind, {"purpose": "task", "id": task.id}, title=task.title)

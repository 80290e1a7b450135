"""The live events and notifications of a task, and their recipients."""

from uuid import UUID

from rappo.comments.models import CommentParentType
from rappo.comments.queries import load_author_audience
from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change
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
    authors = load_author_audience(CommentParentType.TASK, task.id)
    _notify_about_task(actor, task, _build_participant_audience(task) | authors, "task_commented")


def _build_participant_audience(task: Task) -> Audience:
    return Audience(user_ids=[task.creator_id, task.assignee_id])


def _build_reader_audience(task: Task) -> Audience:
    return _build_participant_audience(task) | Audience(roles=ROLES_READING_ALL_TASKS)


def _notify_about_task(actor: Actor, task: Task, audience: Audience, kind: str) -> None:
    link = {"purpose": "task", "id": task.id}
    readers = _build_reader_audience(task)
    notify_members(actor, audience, kind, link, readers=readers, title=task.title)

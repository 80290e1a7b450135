from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy.orm.attributes import flag_modified

from rappo.audit.services import record_audit_event
from rappo.comments.models import Comment, CommentParentType
from rappo.comments.services import create_comment, delete_comments
from rappo.core.database import session
from rappo.core.errors import NotFoundError
from rappo.core.records import (
    apply_changes,
    check_version,
    find_created_record,
    insert_record,
)
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.queries import check_members_visible
from rappo.tasks.document_links import set_linked_documents
from rappo.tasks.events import (
    notify_assignment,
    notify_comment,
    notify_status_change,
    publish_task_change,
)
from rappo.tasks.models import Task
from rappo.tasks.queries import can_assign_task, can_delete_task, select_visible_tasks


def create_task(
    actor: Actor,
    *,
    id: UUID | None = None,
    assignee_id: UUID | None = None,
    document_ids: Collection[UUID] = (),
    **values: Any,
) -> Task:
    if created_task := find_created_record(select_visible_tasks(actor), id):
        return created_task
    if assignee_id:
        check_members_visible(actor, [assignee_id])
    task = insert_record(
        Task(
            id=id, entity_id=actor.entity_id, creator=actor.user, assignee_id=assignee_id, **values
        )
    )
    if document_ids:
        set_linked_documents(actor, task, document_ids)
    notify_assignment(actor, task)
    record_audit_event(actor, task, "created", title=task.title)
    publish_task_change(task)
    return task


def update_task(
    actor: Actor,
    task_id: UUID,
    *,
    version: int,
    document_ids: Collection[UUID] | None = None,
    **values: Any,
) -> Task:
    """Change the given fields, and keep all others."""
    task = get_visible_record(actor, select_visible_tasks, task_id, lock=True)
    check_version(task.version, version)
    previous_assignee_id = task.assignee_id
    if values.get("assignee_id", previous_assignee_id) != previous_assignee_id:
        _check_reassignment(actor, task, values["assignee_id"])
    has_link_changes = document_ids is not None and set_linked_documents(actor, task, document_ids)
    if has_link_changes:
        # Increment the version even if only the links, which are rows of their own, change.
        flag_modified(task, "title")
    changes = apply_changes(task, values)
    if "assignee_id" in changes:
        session.expire(task, ["assignee"])
        notify_assignment(actor, task)
    if "status" in changes:
        notify_status_change(actor, task, changes["status"]["old"])
    if changes or has_link_changes:
        action = f"moved_to_{task.status}" if "status" in changes else "updated"
        record_audit_event(actor, task, action, title=task.title, fields=list(changes))
        publish_task_change(task, previous_assignee_id)
    return task


def delete_task(actor: Actor, task_id: UUID) -> None:
    task = get_visible_record(actor, select_visible_tasks, task_id, lock=True)
    if not can_delete_task(actor, task):
        raise NotFoundError("only the creator or an admin can delete a task")
    record_audit_event(actor, task, "deleted", title=task.title)
    publish_task_change(task)
    delete_comments(CommentParentType.TASK, task.id)
    session.delete(task)


def create_task_comment(actor: Actor, task_id: UUID, **values: Any) -> Comment:
    # Lock the task row so that a concurrent deletion cannot leave the comment without a parent.
    task = get_visible_record(actor, select_visible_tasks, task_id, lock=True)

    def publish_comment() -> None:
        notify_comment(actor, task)
        publish_task_change(task)

    return create_comment(
        actor, CommentParentType.TASK, task.id, on_created=publish_comment, **values
    )


def _check_reassignment(actor: Actor, task: Task, assignee_id: UUID | None) -> None:
    if not can_assign_task(actor, task):
        raise NotFoundError("only the creator, an admin or a trustee can change assignee_id")
    if assignee_id:
        check_members_visible(actor, [assignee_id])

"""The documents of a task. A member sees and changes only links to documents they can open."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, delete

from rappo.accounts.models import User
from rappo.core.database import session
from rappo.core.errors import NotFoundError
from rappo.documents.models import Document
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.queries import find_actor
from rappo.tasks.models import Task, TaskDocument


@dataclass(frozen=True)
class MissingAccess:
    """Linked documents that `user` cannot open."""

    user: User
    document_ids: list[UUID]


@dataclass(frozen=True)
class LinkedDocuments:
    documents: Sequence[Document]
    missing_access: list[MissingAccess]


def load_linked_documents(actor: Actor, task: Task) -> LinkedDocuments:
    """Return the documents that `actor` sees, and those of them that a participant cannot open."""
    statement = _select_linked_documents(actor, task).order_by(Document.name, Document.id)
    documents = session.scalars(statement).all()
    if not documents:
        return LinkedDocuments([], [])
    missing_access = []
    for participant in _list_other_participants(actor, task):
        visible_ids = _fetch_ids(_select_linked_documents(participant, task))
        if hidden_ids := [document.id for document in documents if document.id not in visible_ids]:
            missing_access.append(MissingAccess(participant.user, hidden_ids))
    return LinkedDocuments(documents, missing_access)


def set_linked_documents(actor: Actor, task: Task, document_ids: Collection[UUID]) -> bool:
    """Replace the links that `actor` sees with `document_ids`, and return whether any changed."""
    new_ids = _fetch_ids(select_visible_documents(actor).where(Document.id.in_(document_ids)))
    if missing_ids := set(document_ids) - new_ids:
        raise NotFoundError(f"document {missing_ids.pop()} not found")
    old_ids = _fetch_ids(_select_linked_documents(actor, task))
    if removed_ids := old_ids - new_ids:
        session.execute(
            delete(TaskDocument).where(
                TaskDocument.task_id == task.id, TaskDocument.document_id.in_(removed_ids)
            )
        )
    session.add_all(
        TaskDocument(task_id=task.id, document_id=document_id) for document_id in new_ids - old_ids
    )
    return new_ids != old_ids


def _select_linked_documents(actor: Actor, task: Task) -> Select[Document]:
    return select_visible_documents(actor).join(TaskDocument).where(TaskDocument.task_id == task.id)


def _fetch_ids(statement: Select[Document]) -> set[UUID]:
    return set(session.scalars(statement.with_only_columns(Document.id)))


def _list_other_participants(actor: Actor, task: Task) -> list[Actor]:
    """List the assignee and the creator, without `actor` and members whose access has ended."""
    users = {task.assignee, task.creator} - {actor.user}
    participants = [find_actor(user, actor.entity_id) for user in users if user]
    return sorted(filter(None, participants), key=lambda participant: participant.user.name)

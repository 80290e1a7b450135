from collections.abc import Callable
from uuid import UUID

from sqlalchemy import delete

from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import select_comments
from rappo.core.database import session
from rappo.core.records import find_created_record, insert_record
from rappo.entities.actor import Actor


def create_comment(
    actor: Actor,
    parent_type: CommentParentType,
    parent_id: UUID,
    *,
    body: str,
    id: UUID | None = None,
    on_created: Callable[[], object] | None = None,
) -> Comment:
    """Add a comment to a parent that the caller has resolved for `actor`.

    `on_created` is not called when a retry repeats `id`, so it is the place to notify members.
    """
    if created_comment := find_created_record(select_comments(parent_type, parent_id), id):
        return created_comment
    comment = insert_record(
        Comment(
            id=id,
            entity_id=actor.entity_id,
            parent_type=parent_type,
            parent_id=parent_id,
            author=actor.user,
            body=body,
        )
    )
    if on_created:
        on_created()
    return comment


def delete_comments(parent_type: CommentParentType, parent_id: UUID) -> None:
    session.execute(delete(Comment).filter_by(parent_type=parent_type, parent_id=parent_id))

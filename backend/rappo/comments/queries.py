from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, func, select

from rappo.comments.models import Comment, CommentParentType
from rappo.core.database import session
from rappo.core.pagination import Page, fetch_page
from rappo.entities.audiences import Audience


def select_comments(parent_type: CommentParentType, parent_id: Any) -> Select[Comment]:
    """`parent_id` is an id, or the id column of an enclosing query."""
    return select(Comment).where(Comment.parent_type == parent_type, Comment.parent_id == parent_id)


def fetch_comments(
    parent_type: CommentParentType, parent_id: UUID, *, cursor: str | None, limit: int
) -> Page[Comment]:
    """Return a page of the thread, oldest first."""
    statement = select_comments(parent_type, parent_id)
    return fetch_page(statement, [Comment.created_at, Comment.id], cursor, limit)


def load_author_audience(parent_type: CommentParentType, parent_id: UUID) -> Audience:
    statement = select_comments(parent_type, parent_id).with_only_columns(Comment.author_id)
    return Audience(user_ids=session.scalars(statement.distinct()).all())


def build_comment_count(parent_type: CommentParentType, id_column: Any) -> ScalarSelect[int]:
    """Return a subquery that counts the comments of each row of the enclosing query."""
    statement = select_comments(parent_type, id_column).with_only_columns(func.count())
    return statement.correlate_except(Comment).scalar_subquery()

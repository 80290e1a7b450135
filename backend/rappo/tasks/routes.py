from uuid import UUID

from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import fetch_comments
from rappo.comments.schemas import CommentSchema
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema
from rappo.core.records import get_record
from rappo.entities.authorization import get_actor
from rappo.tasks import queries

blueprint = Blueprint("tasks", __name__)


@blueprint.get("/tasks/<uuid:task_id>/comments")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(CommentSchema))
def list_task_comments(query: Payload, task_id: UUID) -> Page[Comment]:
    task = get_record(queries.select_visible_tasks(get_actor()), task_id)
    return fetch_comments(CommentParentType.TASK, task.id, **query)

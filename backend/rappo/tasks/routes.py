from uuid import UUID

from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import fetch_comments
from rappo.comments.schemas import CommentCreateSchema, CommentSchema
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.authorization import get_actor
from rappo.tasks import queries, schemas, services
from rappo.tasks.document_links import LinkedDocuments, load_linked_documents
from rappo.tasks.models import Task

blueprint = Blueprint("tasks", __name__)


@blueprint.get("/tasks")
@blueprint.arguments(schemas.TaskQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.TaskSummarySchema))
def list_tasks(query: Payload) -> Page[Task]:
    """List tasks by due date if `status` is an unfinished one, and otherwise by last change."""
    return queries.fetch_tasks(get_actor(), **query)


@blueprint.post("/tasks")
@blueprint.arguments(schemas.TaskCreateSchema)
@blueprint.response(201, schemas.TaskSchema)
def create_task(payload: Payload) -> Task:
    return services.create_task(get_actor(), **payload)


@blueprint.get("/tasks/<uuid:task_id>")
@blueprint.response(200, schemas.TaskSchema)
def get_task(task_id: UUID) -> Task:
    return _get_visible_task(task_id)


@blueprint.patch("/tasks/<uuid:task_id>")
@blueprint.arguments(schemas.TaskUpdateSchema)
@blueprint.response(200, schemas.TaskSchema)
def update_task(payload: Payload, task_id: UUID) -> Task:
    return services.update_task(get_actor(), task_id, **payload)


@blueprint.delete("/tasks/<uuid:task_id>")
@blueprint.response(204)
def delete_task(task_id: UUID) -> None:
    services.delete_task(get_actor(), task_id)


@blueprint.get("/tasks/<uuid:task_id>/documents")
@blueprint.response(200, schemas.LinkedDocumentsSchema)
def list_task_documents(task_id: UUID) -> LinkedDocuments:
    return load_linked_documents(get_actor(), _get_visible_task(task_id))


@blueprint.get("/tasks/<uuid:task_id>/comments")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(CommentSchema))
def list_task_comments(query: Payload, task_id: UUID) -> Page[Comment]:
    return fetch_comments(CommentParentType.TASK, _get_visible_task(task_id).id, **query)


@blueprint.post("/tasks/<uuid:task_id>/comments")
@blueprint.arguments(CommentCreateSchema)
@blueprint.response(201, CommentSchema)
def create_task_comment(payload: Payload, task_id: UUID) -> Comment:
    return services.create_task_comment(get_actor(), task_id, **payload)


def _get_visible_task(task_id: UUID) -> Task:
    return get_visible_record(get_actor(), queries.select_visible_tasks, task_id)

from marshmallow import fields

from rappo.accounts.schemas import UserReferenceSchema
from rappo.core.fields import Choice, Date, List, Text, Version, build_validation_error
from rappo.core.pagination import PageQuerySchema
from rappo.core.schemas import Schema
from rappo.documents.schemas import DocumentSchema
from rappo.entities.authorization import get_actor
from rappo.tasks.models import Task, TaskStatus
from rappo.tasks.queries import TaskFilter, can_assign_task, can_delete_task

MAX_DOCUMENT_COUNT = 20


def validate_not_blank(text: str) -> None:
    if not text:
        raise build_validation_error("required", "text is blank")


class TaskQuerySchema(PageQuerySchema):
    status = Choice(TaskStatus, load_default=None)
    task_filter = Choice(TaskFilter, data_key="filter", load_default=TaskFilter.ALL)
    search = Text(100, load_default="")


class TaskFieldsSchema(Schema):
    title = Text(required=True)
    description = Text(10_000, multiline=True)
    assignee_id = fields.UUID(allow_none=True)
    due = Date(allow_none=True)
    status = Choice(TaskStatus)


class TaskInputSchema(TaskFieldsSchema):
    document_ids = List(fields.UUID(), MAX_DOCUMENT_COUNT)


class TaskCreateSchema(TaskInputSchema):
    id = fields.UUID()


class TaskUpdateSchema(TaskInputSchema):
    title = Text(validate=validate_not_blank)
    version = Version()


class TaskRecordSchema(TaskFieldsSchema):
    id = fields.UUID()
    entity_id = fields.UUID()
    version = fields.Integer()
    assignee = fields.Nested(UserReferenceSchema, allow_none=True)
    creator_id = fields.UUID()
    updated_at = fields.DateTime()


class TaskSummarySchema(TaskRecordSchema):
    comment_count = fields.Integer()


class TaskSchema(TaskRecordSchema):
    creator = fields.Nested(UserReferenceSchema)
    created_at = fields.DateTime()
    can_assign = fields.Method("is_assignable", metadata={"type": "boolean"})
    can_delete = fields.Method("is_deletable", metadata={"type": "boolean"})

    def is_assignable(self, task: Task) -> bool:
        return can_assign_task(get_actor(), task)

    def is_deletable(self, task: Task) -> bool:
        return can_delete_task(get_actor(), task)


class MissingAccessSchema(Schema):
    user = fields.Nested(UserReferenceSchema)
    document_ids = fields.List(fields.UUID())


class LinkedDocumentsSchema(Schema):
    documents = fields.Nested(DocumentSchema, many=True, data_key="items")
    missing_access = fields.Nested(MissingAccessSchema, many=True)

from typing import Any

from flask_smorest.fields import Upload
from marshmallow import fields, validate

from rappo.accounts.schemas import UserReferenceSchema
from rappo.core.fields import Choice, List, Text, Version, build_validation_error
from rappo.core.links import build_link_url
from rappo.core.pagination import PageQuerySchema
from rappo.core.schemas import Schema
from rappo.documents.folders import MAX_PATH_LENGTH
from rappo.documents.models import Document, DocumentPurpose, PreviewStatus
from rappo.documents.queries import can_edit_document
from rappo.documents.uploads import MAX_NAME_LENGTH
from rappo.entities.authorization import get_actor
from rappo.entities.permissions import Permission, Role


class FolderPath(Text):
    """Folder names joined by slashes, loaded without blank names or spaces around a slash."""

    def __init__(self, **options: Any) -> None:
        super().__init__(MAX_PATH_LENGTH, **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        names = super()._deserialize(value, *args, **kwargs).split("/")
        path = "/".join(name.strip() for name in names if name.strip())
        if self.required and not path:
            raise build_validation_error("required", "path has no folder name")
        return path


class QueryRoles(List):
    """Roles in a query string, as a repeated parameter or separated by commas."""

    def __init__(self) -> None:
        super().__init__(Choice(Role), len(Role))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        role_names = " ".join(value).replace(",", " ").split()
        return super()._deserialize(role_names, *args, **kwargs)


class DocumentSchema(Schema):
    id = fields.UUID()
    entity_id = fields.UUID()
    version = fields.Integer()
    purpose = Choice(DocumentPurpose)
    folder = fields.String()
    name = fields.String()
    mime = fields.String()
    size_bytes = fields.Integer()
    sha256 = fields.String()
    storage_key = fields.String()
    visible_roles = fields.List(fields.String(metadata={"enum": [role.value for role in Role]}))
    visible_user_ids = fields.List(fields.UUID())
    approver_ids = fields.List(fields.UUID())
    uploaded_by = fields.UUID()
    uploader = fields.Nested(UserReferenceSchema)
    uploaded_at = fields.DateTime()
    preview_status = Choice(PreviewStatus)
    page_count = fields.Integer()
    preview_page_count = fields.Integer()
    link = fields.Method("build_link", metadata={"type": "string"})
    can_edit = fields.Method("is_editable", metadata={"type": "boolean"})
    can_delete = fields.Method("is_deletable", metadata={"type": "boolean"})

    def build_link(self, document: Document) -> str:
        return build_link_url("document", id=document.id, entity_id=document.entity_id)

    def is_editable(self, document: Document) -> bool:
        return can_edit_document(get_actor(), document)

    def is_deletable(self, _document: Document) -> bool:
        return get_actor().has_permission(Permission.MANAGE_ENTITY)


class DocumentQuerySchema(PageQuerySchema):
    folder = FolderPath(load_default=None)
    search = Text(100, load_default="")


class UploadQuerySchema(Schema):
    id = fields.UUID()
    # Replaces the file name of the multipart body, which React Native percent-encodes.
    name = Text(1000)
    purpose = Choice(DocumentPurpose)
    folder = FolderPath()
    visible_roles = QueryRoles()


class UploadSchema(Schema):
    file = Upload(required=True)


class DocumentUpdateSchema(Schema):
    version = Version()
    name = Text(MAX_NAME_LENGTH, validate=validate.Length(min=1))
    folder = FolderPath()
    visible_roles = List(Choice(Role), len(Role))
    visible_user_ids = List(fields.UUID(), 500)


class FolderSchema(Schema):
    path = fields.String()
    parent_path = fields.String()
    name = fields.String()
    document_count = fields.Integer()
    can_edit = fields.Boolean()


class FolderInputSchema(Schema):
    path = FolderPath(required=True)


class FolderMoveSchema(FolderInputSchema):
    new_path = FolderPath(required=True)

from uuid import UUID

from flask import Response, request

from rappo.core.api import Blueprint, Payload
from rappo.core.downloads import BINARY_SCHEMA, stream_file
from rappo.core.errors import NotFoundError
from rappo.core.pagination import Page, build_page_schema, fetch_page
from rappo.documents import folders, queries, schemas, services, uploads
from rappo.documents.commands import verify_document_files
from rappo.documents.errors import FileTooLargeError
from rappo.documents.models import Document
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission

MAX_UPLOAD_BODY_BYTES = uploads.MAX_FILE_BYTES + 64 * 1024

blueprint = Blueprint("documents", __name__)
blueprint.cli.add_command(verify_document_files)


@blueprint.before_request
def apply_upload_limit() -> None:
    """Allow an upload the size of its file plus the multipart envelope."""
    if request.endpoint == "documents.create_document":
        request.max_content_length = MAX_UPLOAD_BODY_BYTES
        if (request.content_length or 0) > MAX_UPLOAD_BODY_BYTES:
            raise FileTooLargeError(uploads.MAX_FILE_BYTES)


@blueprint.get("/documents")
@blueprint.arguments(schemas.DocumentQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.DocumentSchema))
def list_documents(query: Payload) -> Page[Document]:
    """List the documents of `folder`, or without it of all folders, newest first."""
    statement = queries.select_general_documents(
        get_actor(), folder=query.pop("folder"), search=query.pop("search")
    )
    return fetch_page(statement, queries.DOCUMENT_SORT_COLUMNS, descending=True, **query)


@blueprint.post("/documents")
@blueprint.arguments(schemas.UploadQuerySchema, location="query")
@blueprint.arguments(schemas.UploadSchema, location="files")
@blueprint.response(201, schemas.DocumentSchema)
def create_document(query: Payload, files: Payload) -> Document:
    query.setdefault("name", files["file"].filename)
    return uploads.create_document(get_actor(), stream=files["file"].stream, **query)


@blueprint.get("/documents/<uuid:document_id>")
@blueprint.response(200, schemas.DocumentSchema)
def get_document(document_id: UUID) -> Document:
    return _get_visible_document(document_id)


@blueprint.patch("/documents/<uuid:document_id>")
@blueprint.arguments(schemas.DocumentUpdateSchema)
@blueprint.response(200, schemas.DocumentSchema)
def update_document(payload: Payload, document_id: UUID) -> Document:
    return services.update_document(get_actor(), document_id, **payload)


@blueprint.delete("/documents/<uuid:document_id>")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.response(204)
def delete_document(document_id: UUID) -> None:
    services.delete_document(get_actor(), document_id)


@blueprint.get("/documents/<uuid:document_id>/file")
@blueprint.response(200, BINARY_SCHEMA, content_type="*/*")
def get_document_file(document_id: UUID) -> Response:
    document = _get_visible_document(document_id)
    return stream_file(document.storage_key, document.mime, document.name, document.size_bytes)


@blueprint.get("/documents/<uuid:document_id>/thumbnail")
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
def get_document_thumbnail(document_id: UUID) -> Response:
    document = _get_document_with_page(document_id, 1)
    return stream_file(document.thumbnail_key, "image/jpeg", "thumbnail.jpg")


@blueprint.get("/documents/<uuid:document_id>/pages/<int:page_number>")
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
def get_document_page(document_id: UUID, page_number: int) -> Response:
    document = _get_document_with_page(document_id, page_number)
    return stream_file(document.get_page_key(page_number), "image/jpeg", f"{page_number}.jpg")


@blueprint.get("/document-folders")
@blueprint.response(200, build_page_schema(schemas.FolderSchema))
def list_folders() -> Page[folders.Folder]:
    """List the whole visible folder tree, in one page."""
    return Page(list(folders.load_folders(get_actor()).values()))


@blueprint.post("/document-folders")
@blueprint.arguments(schemas.FolderInputSchema)
@blueprint.response(201, schemas.FolderSchema)
def create_folder(payload: Payload) -> folders.Folder:
    return folders.create_folder(get_actor(), **payload)


@blueprint.post("/document-folders/move")
@blueprint.arguments(schemas.FolderMoveSchema)
@blueprint.response(200, schemas.FolderSchema)
def move_folder(payload: Payload) -> folders.Folder:
    return folders.move_folder(get_actor(), **payload)


@blueprint.delete("/document-folders")
@blueprint.arguments(schemas.FolderInputSchema, location="query")
@blueprint.response(204)
def delete_folder(query: Payload) -> None:
    folders.delete_folder(get_actor(), **query)


def _get_visible_document(document_id: UUID) -> Document:
    return get_visible_record(get_actor(), queries.select_visible_documents, document_id)


def _get_document_with_page(document_id: UUID, page_number: int) -> Document:
    document = _get_visible_document(document_id)
    if not 1 <= page_number <= document.preview_page_count:
        raise NotFoundError(f"page {page_number} of document {document_id} not found")
    return document

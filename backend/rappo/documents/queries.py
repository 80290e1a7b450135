from sqlalchemy import ColumnElement, Select, Uuid, cast, or_, select, true
from sqlalchemy.dialects.postgresql import array

from rappo.core.search import build_search_filter
from rappo.documents.models import Document, DocumentFolder, DocumentPurpose
from rappo.entities.actor import Actor
from rappo.entities.permissions import Role

DOCUMENT_SORT_COLUMNS = (Document.uploaded_at, Document.id)


def select_visible_documents(actor: Actor) -> Select[Document]:
    statement = select(Document).where(Document.entity_id == actor.entity_id)
    if actor.role is Role.ADMIN:
        return statement
    user_ids = array([cast(actor.user_id, Uuid)])
    is_shared_with_role = Document.visible_roles.contains([actor.role])
    if actor.role is Role.MANAGER:
        is_shared_with_role &= ~Document.is_claimed | Document.location_id.in_(actor.location_ids)
    return statement.where(
        or_(
            (Document.uploaded_by == actor.user_id) & ~Document.is_claimed,
            is_shared_with_role,
            Document.visible_user_ids.contains(user_ids),
            Document.approver_ids.contains(user_ids),
        )
    )


def select_general_documents(
    actor: Actor, *, folder: str | None = None, search: str = ""
) -> Select[Document]:
    """Select the visible documents of `folder`, or of the whole tree if it is None."""
    statement = select_visible_documents(actor).where(
        Document.purpose == DocumentPurpose.GENERAL,
        build_search_filter(search, Document),
    )
    return statement if folder is None else statement.where(Document.folder == folder)


def select_visible_folder_records(actor: Actor) -> Select[DocumentFolder]:
    statement = select(DocumentFolder).where(DocumentFolder.entity_id == actor.entity_id)
    if actor.role is Role.ADMIN:
        return statement
    return statement.where(DocumentFolder.created_by == actor.user_id)


def can_edit_document(actor: Actor, document: Document) -> bool:
    """Return whether `actor` may rename, move and share `document`."""
    is_owner = actor.role is Role.ADMIN or document.uploaded_by == actor.user_id
    return is_owner and document.purpose is DocumentPurpose.GENERAL


def build_editable_filter(actor: Actor) -> ColumnElement[bool]:
    """Match the general documents for which `can_edit_document` is true."""
    return true() if actor.role is Role.ADMIN else Document.uploaded_by == actor.user_id

"""The folder tree. A member sees the folders that they created or that hold a visible document."""

import unicodedata
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.errors import ConflictError, FieldError, NotFoundError
from rappo.documents.live import RESOURCE, build_document_audience
from rappo.documents.models import Document, DocumentFolder
from rappo.documents.queries import (
    build_editable_filter,
    select_general_documents,
    select_visible_folder_records,
)
from rappo.entities.actor import Actor
from rappo.entities.audiences import Audience
from rappo.entities.live import publish_change

MAX_PATH_LENGTH = 400


@dataclass
class Folder:
    """`document_count` and `can_edit` cover the visible documents of all subfolders too."""

    path: str
    document_count: int = 0
    can_edit: bool = True

    @property
    def name(self) -> str:
        return self.path.rpartition("/")[2]

    @property
    def parent_path(self) -> str:
        return self.path.rpartition("/")[0]


def load_folders(actor: Actor) -> dict[str, Folder]:
    """Return all visible folders by path, each directly before its subfolders."""
    document_groups = session.execute(
        select_general_documents(actor)
        .with_only_columns(
            Document.folder, func.count(), func.bool_and(build_editable_filter(actor))
        )
        .group_by(Document.folder)
    )
    created_paths = session.scalars(
        select_visible_folder_records(actor).with_only_columns(DocumentFolder.path)
    )
    leaves = [*(Folder(*group) for group in document_groups), *map(Folder, created_paths)]
    folders: dict[str, Folder] = {}
    for leaf in leaves:
        path = leaf.path
        while path:
            folder = folders.setdefault(path, Folder(path))
            folder.document_count += leaf.document_count
            folder.can_edit &= leaf.can_edit
            path = folder.parent_path
    return {path: folders[path] for path in sorted(folders, key=_build_sort_key)}


def create_folder(actor: Actor, *, path: str) -> Folder:
    """Create a folder, or return the existing one."""
    _insert_folder_record(actor.entity_id, actor.user_id, path)
    _publish_folder_change(actor, [actor.user_id])
    return load_folders(actor)[path]


def move_folder(actor: Actor, *, path: str, new_path: str) -> Folder:
    """Rename or move a folder. Documents that `actor` cannot see keep their path."""
    folders = load_folders(actor)
    folder = _get_editable_folder(folders, path)
    if new_path == path:
        return folder
    if new_path.startswith(f"{path}/"):
        raise FieldError("new_path", "invalid", f"new_path is inside path {path!r}")
    if new_path in folders:
        raise ConflictError("folder_exists", f"folder {new_path!r} exists")
    documents = session.scalars(
        select_general_documents(actor)
        .where(build_editable_filter(actor), _build_subtree_filter(Document.folder, path))
        .order_by(Document.id)
        .with_for_update(of=Document, key_share=True)
    ).all()
    for document in documents:
        change = {"old": document.folder, "new": _replace_prefix(document.folder, path, new_path)}
        document.folder = change["new"]
        record_audit_event(actor, document, "moved", name=document.name, changes={"folder": change})
    records = _delete_folder_records(actor, path)
    for record in records:
        record_path = _replace_prefix(record.path, path, new_path)
        _insert_folder_record(actor.entity_id, record.created_by, record_path)
    _publish_folder_change(actor, [record.created_by for record in records], documents)
    return Folder(new_path, folder.document_count)


def delete_folder(actor: Actor, *, path: str) -> None:
    if document_count := _get_editable_folder(load_folders(actor), path).document_count:
        raise ConflictError("folder_not_empty", f"document_count is {document_count}, expected 0")
    records = _delete_folder_records(actor, path)
    _publish_folder_change(actor, [record.created_by for record in records])


def _build_sort_key(path: str) -> list[tuple[str, str]]:
    return [(unicodedata.normalize("NFD", name.casefold()), name) for name in path.split("/")]


def _get_editable_folder(folders: dict[str, Folder], path: str) -> Folder:
    if path not in folders or not folders[path].can_edit:
        raise NotFoundError(f"folder {path!r} not found")
    return folders[path]


def _build_subtree_filter(column: InstrumentedAttribute[str], path: str) -> ColumnElement[bool]:
    return (column == path) | column.startswith(f"{path}/", autoescape=True)


def _replace_prefix(path: str, old_prefix: str, new_prefix: str) -> str:
    new_path = new_prefix + path.removeprefix(old_prefix)
    if len(new_path) > MAX_PATH_LENGTH:
        message = f"length of a subfolder's path is {len(new_path)}, expected <= {MAX_PATH_LENGTH}"
        raise FieldError("new_path", "too_long", message, max=MAX_PATH_LENGTH)
    return new_path


def _insert_folder_record(entity_id: UUID, creator_id: UUID, path: str) -> None:
    session.execute(
        insert(DocumentFolder)
        .values(id=uuid4(), entity_id=entity_id, created_by=creator_id, path=path)
        .on_conflict_do_nothing()
    )


def _delete_folder_records(actor: Actor, path: str) -> Collection[DocumentFolder]:
    is_in_subtree = _build_subtree_filter(DocumentFolder.path, path)
    statement = select_visible_folder_records(actor).where(is_in_subtree).with_for_update()
    records = session.scalars(statement).all()
    for record in records:
        session.delete(record)
    session.flush()
    return records


def _publish_folder_change(
    actor: Actor, creator_ids: Collection[UUID], documents: Collection[Document] = ()
) -> None:
    audience = Audience(user_ids=creator_ids) | build_document_audience(documents)
    publish_change(actor.entity_id, RESOURCE, audience)

import hashlib
import unicodedata
from collections.abc import Collection
from pathlib import PurePosixPath
from typing import IO
from uuid import UUID, uuid4

import magic

from rappo.audit.services import record_audit_event
from rappo.core.fields import CONTROL_CHARACTERS
from rappo.core.jobs import enqueue_job
from rappo.core.records import find_created_record, insert_record
from rappo.core.storage import open_file
from rappo.documents.errors import FileTooLargeError, UnsupportedFileTypeError
from rappo.documents.jobs import render_preview
from rappo.documents.live import publish_document_change
from rappo.documents.models import PDF_MIME_TYPE, Document, DocumentPurpose
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.permissions import Role

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_NAME_LENGTH = 200
MAX_EXTENSION_LENGTH = 5
TYPE_DETECTION_BYTES = 2048
MIME_TYPES = (PDF_MIME_TYPE, "image/jpeg", "image/png", "image/heic")
MIME_TYPE_ALIASES = {"image/heif": "image/heic"}


def create_document(
    actor: Actor,
    *,
    name: str,
    stream: IO[bytes],
    purpose: DocumentPurpose = DocumentPurpose.GENERAL,
    folder: str = "",
    visible_roles: Collection[Role] = (),
    id: UUID | None = None,
) -> Document:
    """Store an upload for its uploader, the admins and `visible_roles`.

    Trustees see an invoice from its upload, because they may confirm it.
    """
    if created_document := find_created_record(select_visible_documents(actor), id):
        return created_document
    data = stream.read(MAX_FILE_BYTES + 1)
    if len(data) > MAX_FILE_BYTES:
        raise FileTooLargeError(MAX_FILE_BYTES)
    document = Document(
        id=id,
        entity_id=actor.entity_id,
        purpose=purpose,
        folder=folder,
        name=_normalize_name(name),
        mime=_detect_mime_type(data),
        size_bytes=len(data),
        sha256=hashlib.sha256(data).hexdigest(),
        storage_key=f"{actor.entity_id}/{uuid4()}",
        uploader=actor.user,
        visible_roles=[Role.TRUSTEE] if purpose is DocumentPurpose.INVOICE else list(visible_roles),
    )
    # Write the file first: a failure then leaves at worst a file without a row.
    with open_file(document.storage_key, "wb") as file:
        file.write(data)
    insert_record(document)
    if purpose is DocumentPurpose.GENERAL:
        # The file may still become a certificate, whose name can hold a health detail.
        record_audit_event(actor, document, "uploaded", sha256=document.sha256)
    publish_document_change(document)
    enqueue_job(render_preview, str(document.id))
    return document


def _detect_mime_type(data: bytes) -> str:
    detected_type = magic.from_buffer(data[:TYPE_DETECTION_BYTES], mime=True)
    mime_type = MIME_TYPE_ALIASES.get(detected_type, detected_type)
    if mime_type not in MIME_TYPES:
        raise UnsupportedFileTypeError(mime_type)
    return mime_type


def _normalize_name(file_name: str) -> str:
    """Return `file_name` as one NFC line. A long name is truncated before its extension."""
    words = CONTROL_CHARACTERS.sub("", unicodedata.normalize("NFC", file_name)).split()
    name = " ".join(words) or "document"
    if len(name) <= MAX_NAME_LENGTH:
        return name
    extension = PurePosixPath(name).suffix[:MAX_EXTENSION_LENGTH]
    return name[: MAX_NAME_LENGTH - len(extension)] + extension

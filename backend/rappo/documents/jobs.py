from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import ColumnElement, select, update

from rappo.core.database import commit_transaction, session
from rappo.core.dates import get_now
from rappo.core.jobs import define_job, enqueue_job
from rappo.core.storage import delete_file
from rappo.documents.claims import UNCLAIMED_RETENTION
from rappo.documents.decoding import UnreadableDocumentError
from rappo.documents.errors import DocumentInUseError
from rappo.documents.live import publish_document_change
from rappo.documents.models import Document, DocumentPurpose, PreviewStatus
from rappo.documents.previews import write_preview
from rappo.documents.services import purge_document

MAX_PREVIEW_ATTEMPT_COUNT = 5
PREVIEW_RETRY_DELAY = timedelta(minutes=3)
BATCH_SIZE = 200


@define_job(timeout_seconds=90)
def render_preview(document_id: str) -> None:
    document = _start_preview_attempt(UUID(document_id))
    if document is None:
        return
    status, page_count = _run_preview_attempt(document)
    # A plain UPDATE keeps `version`, so that rendering never conflicts with a user's edit.
    updated_document = session.scalar(
        update(Document)
        .where(Document.id == document.id)
        .values(preview_status=status, page_count=page_count)
        .returning(Document)
        .execution_options(populate_existing=True)
    )
    if updated_document:
        publish_document_change(updated_document)
    else:
        delete_file(document.preview_directory_key)


@define_job(interval=timedelta(minutes=1))
def enqueue_due_previews() -> None:
    """Enqueue the previews whose message was lost or whose last attempt did not finish."""
    statement = select(Document.id).where(_build_due_filter()).limit(BATCH_SIZE)
    for document_id in session.scalars(statement):
        enqueue_job(render_preview, str(document_id))


@define_job(interval=timedelta(hours=1))
def delete_unclaimed_documents() -> None:
    statement = (
        select(Document)
        .where(
            ~Document.is_claimed,
            Document.purpose.in_([DocumentPurpose.RECEIPT, DocumentPurpose.CERTIFICATE]),
            Document.uploaded_at <= get_now() - UNCLAIMED_RETENTION,
            Document.approver_ids == [],
        )
        .limit(BATCH_SIZE)
        .with_for_update(of=Document, skip_locked=True)
    )
    for document in session.scalars(statement).all():
        with suppress(DocumentInUseError):
            purge_document(document)


def _build_due_filter() -> ColumnElement[bool]:
    is_pending = Document.preview_status == PreviewStatus.PENDING
    return is_pending & (Document.preview_due_at <= get_now())


def _start_preview_attempt(document_id: UUID) -> Document | None:
    """Commit the attempt first, so that a file that crashes the worker is not retried forever."""
    document = session.scalar(
        update(Document)
        .where(Document.id == document_id, _build_due_filter())
        .values(
            preview_attempt_count=Document.preview_attempt_count + 1,
            preview_due_at=get_now() + PREVIEW_RETRY_DELAY,
        )
        .returning(Document)
    )
    commit_transaction()
    return document


def _run_preview_attempt(document: Document) -> tuple[PreviewStatus, int]:
    """Return the resulting status and page count."""
    if document.preview_attempt_count > MAX_PREVIEW_ATTEMPT_COUNT:
        return PreviewStatus.FAILED, 0
    try:
        return PreviewStatus.READY, write_preview(document)
    except UnreadableDocumentError as error:
        return PreviewStatus(error.reason), 0
    except SoftTimeLimitExceeded:
        return PreviewStatus.TOO_LARGE, 0

import time
from uuid import UUID

from sqlalchemy import select

from rappo.core.database import commit_transaction, session
from rappo.core.dates import get_now
from rappo.core.errors import NotFoundError
from rappo.core.jobs import JobPriority, enqueue_job
from rappo.core.records import get_record, insert_record
from rappo.documents.claims import claim_document
from rappo.documents.models import Document, DocumentPurpose
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.permissions import Role
from rappo.extraction.jobs import fail_extraction, run_extraction
from rappo.extraction.live import publish_extraction_change
from rappo.extraction.models import AiStatus, Extraction, ExtractionKind
from rappo.extraction.proposal import FailureReason
from rappo.extraction.queries import list_allowed_kinds

# The app's request timeout is 15 s.
WAIT_TIMEOUT_SECONDS = 12
POLL_INTERVAL_SECONDS = 0.05


def start_extraction(
    actor: Actor,
    document_id: UUID,
    kind: ExtractionKind | None,
    priority: JobPriority = JobPriority.BATCH,
) -> Extraction:
    """Enqueue the extraction of a document. A finished one is reused and a failed one repeated."""
    # The lock keeps concurrent requests from inserting two rows for the document.
    document = get_record(select_visible_documents(actor), document_id, lock=True)
    extraction = _get_or_create_extraction(actor, document, kind)
    # A document in the folder tree stays there until its invoice is confirmed.
    is_in_folder_tree = document.purpose is DocumentPurpose.GENERAL
    if extraction.kind is ExtractionKind.INVOICE and not is_in_folder_tree:
        claim_document(
            actor,
            document_id,
            purpose=DocumentPurpose.INVOICE,
            visible_roles=[Role.ADMIN, Role.TRUSTEE],
        )
    if extraction.ai_status is AiStatus.FAILED:
        extraction.ai_status = AiStatus.PENDING
        extraction.failure_reason = extraction.started_at = None
        extraction.enqueued_at = get_now()
    if extraction.ai_status is AiStatus.PENDING:
        enqueue_job(run_extraction, str(extraction.id), priority=priority)
    publish_extraction_change(extraction)
    return extraction


def extract_document(actor: Actor, document_id: UUID, kind: ExtractionKind | None) -> Extraction:
    """Start an extraction ahead of the queue and wait for it. Unlike other services, it commits."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    extraction_id = start_extraction(actor, document_id, kind, JobPriority.INTERACTIVE).id
    commit_transaction()
    while _is_pending(extraction_id):
        if time.monotonic() >= deadline:
            fail_extraction(extraction_id, FailureReason.TIMEOUT)
            break
        time.sleep(POLL_INTERVAL_SECONDS)
    return get_record(select(Extraction).execution_options(populate_existing=True), extraction_id)


def _get_or_create_extraction(
    actor: Actor, document: Document, kind: ExtractionKind | None
) -> Extraction:
    if kind is None:
        is_invoice = document.purpose is DocumentPurpose.INVOICE
        kind = ExtractionKind.INVOICE if is_invoice else ExtractionKind.RECEIPT
    extraction = session.scalar(select(Extraction).where(Extraction.document_id == document.id))
    if extraction is None:
        extraction = insert_record(
            Extraction(entity_id=actor.entity_id, document=document, kind=kind)
        )
    # An invoice never turns into a receipt, which would drop it from the creditors' list.
    if kind is ExtractionKind.INVOICE:
        extraction.kind = kind
    if extraction.kind not in list_allowed_kinds(actor):
        raise NotFoundError
    return extraction


def _is_pending(extraction_id: UUID) -> bool:
    ai_status = session.scalar(select(Extraction.ai_status).where(Extraction.id == extraction_id))
    # Ending the transaction returns the connection to the pool while the request sleeps.
    commit_transaction()
    return ai_status is AiStatus.PENDING

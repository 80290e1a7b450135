import logging
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from flask import current_app
from sqlalchemy import ColumnElement, update

from rappo.core.database import commit_transaction, session
from rappo.core.dates import get_now
from rappo.core.jobs import JobPriority, define_job, enqueue_job
from rappo.core.storage import open_file
from rappo.documents.models import Document
from rappo.entities.models import Entity
from rappo.extraction.live import publish_extraction_change
from rappo.extraction.models import AiStatus, Extraction
from rappo.extraction.proposal import (
    ExtractionError,
    Extractor,
    FailureReason,
    Proposal,
    SourceFile,
    serialize_proposal,
)

JOB_TIMEOUT_SECONDS = 45
RECOVERY_DELAY = timedelta(minutes=2)

logger = logging.getLogger(__name__)


@define_job(timeout_seconds=JOB_TIMEOUT_SECONDS)
def run_extraction(extraction_id: str) -> None:
    """Run the extractor, unless another message for `extraction_id` has already started it."""
    started_extractions = _update_pending(
        (Extraction.id == UUID(extraction_id)) & Extraction.started_at.is_(None),
        started_at=get_now(),
    )
    if not started_extractions:
        return
    [extraction] = started_extractions
    document = extraction.document
    entity = session.get_one(Entity, extraction.entity_id)
    commit_transaction()
    try:
        proposal = _run_extractor(document, entity)
    except ExtractionError as error:
        fail_extraction(extraction.id, error.reason)
    except SoftTimeLimitExceeded:
        fail_extraction(extraction.id, FailureReason.TIMEOUT)
    except Exception:
        logger.exception("extractor failed on document %s", document.id)
        fail_extraction(extraction.id, FailureReason.ERROR)
    else:
        result = serialize_proposal(proposal)
        _finish_pending(Extraction.id == extraction.id, ai_status=AiStatus.DONE, result=result)


@define_job(interval=timedelta(minutes=1))
def recover_extractions() -> None:
    """Enqueue what Redis lost. Fail what killed its worker, because a retry would do so again."""
    cutoff = get_now() - RECOVERY_DELAY
    _finish_pending(
        Extraction.started_at < cutoff,
        ai_status=AiStatus.FAILED,
        failure_reason=FailureReason.ERROR,
    )
    is_lost = Extraction.started_at.is_(None) & (Extraction.enqueued_at < cutoff)
    for extraction in _update_pending(is_lost, enqueued_at=get_now()):
        enqueue_job(run_extraction, str(extraction.id), priority=JobPriority.BATCH)


def fail_extraction(extraction_id: UUID, reason: FailureReason) -> None:
    _finish_pending(
        Extraction.id == extraction_id, ai_status=AiStatus.FAILED, failure_reason=reason
    )


def _run_extractor(document: Document, entity: Entity) -> Proposal:
    extractor: Extractor = current_app.extensions["extractor"]
    with open_file(document.storage_key) as file:
        data = file.read()
    return extractor(SourceFile(document.name, document.mime, data, recipient_name=entity.name))


def _finish_pending(criterion: ColumnElement[bool], **values: Any) -> None:
    for extraction in _update_pending(criterion, **values):
        publish_extraction_change(extraction)


def _update_pending(criterion: ColumnElement[bool], **values: Any) -> list[Extraction]:
    statement = update(Extraction).where(Extraction.ai_status == AiStatus.PENDING, criterion)
    return list(session.scalars(statement.values(**values).returning(Extraction)))

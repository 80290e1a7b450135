import logging
from datetime import timedelta
from time import monotonic
from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import ColumnElement, select, update

from rappo.core.database import commit_transaction, roll_back_transaction, run_after_commit, session
from rappo.core.dates import get_now
from rappo.core.jobs import JobPriority, define_job, enqueue_job
from rappo.core.storage import delete_file
from rappo.exports.builders import store_export_file
from rappo.exports.context import ExportContext
from rappo.exports.events import publish_export_change
from rappo.exports.models import Export, ExportKind, ExportStatus
from rappo.exports.queries import IS_REQUESTER_DELETED

logger = logging.getLogger(__name__)

BUILD_TIMEOUT_SECONDS = 3600
PROGRESS_INTERVAL_SECONDS = 0.5
LOST_MESSAGE_TIMEOUT = timedelta(minutes=1)
STALL_TIMEOUT = timedelta(minutes=10)
BATCH_SIZE = 200


def enqueue_export(export_id: UUID) -> None:
    enqueue_job(build_export, str(export_id), priority=JobPriority.BATCH)


@define_job(timeout_seconds=BUILD_TIMEOUT_SECONDS)
def build_export(export_id: str) -> None:
    has_export_id = Export.id == UUID(export_id)
    if not _change_status(has_export_id, ExportStatus.PENDING, ExportStatus.RUNNING):
        return
    commit_transaction()
    # One snapshot keeps the files of an export consistent while users go on writing.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    export = session.get_one(Export, UUID(export_id))
    storage_key = export.storage_key
    try:
        size_bytes = store_export_file(ExportContext(export, _ProgressReporter(export.id)))
        status, values = ExportStatus.DONE, {"size_bytes": size_bytes, "progress_pct": 100}
    except Exception:
        logger.exception("export %s failed", export_id)
        status, values = ExportStatus.FAILED, {}
    roll_back_transaction()
    is_updated = _change_status(has_export_id, ExportStatus.RUNNING, status, **values)
    if status is ExportStatus.FAILED or not is_updated:
        run_after_commit(lambda: delete_file(storage_key))


@define_job(interval=timedelta(minutes=1))
def recover_exports() -> None:
    """Enqueue the exports whose message was lost, and fail those whose worker has stopped."""
    lost_ids = select(Export.id).where(
        Export.status == ExportStatus.PENDING, Export.updated_at <= get_now() - LOST_MESSAGE_TIMEOUT
    )
    for export_id in session.scalars(lost_ids.limit(BATCH_SIZE)):
        enqueue_export(export_id)
    is_stalled = Export.updated_at <= get_now() - STALL_TIMEOUT
    _change_status(is_stalled, ExportStatus.RUNNING, ExportStatus.FAILED)


@define_job(interval=timedelta(minutes=15))
def delete_expired_export_files() -> None:
    """Deleting an account expires its exports too."""
    statement = select(Export).where(
        Export.status.in_([ExportStatus.DONE, ExportStatus.FAILED]),
        (Export.expires_at <= get_now()) | IS_REQUESTER_DELETED,
    )
    for export in session.scalars(statement.limit(BATCH_SIZE).with_for_update(skip_locked=True)):
        delete_file(export.storage_key)
        if export.kind is ExportKind.PERSONAL_DATA:
            # No entity needs the row, and its `file_name` holds the user's name.
            session.delete(export)
        else:
            export.status = ExportStatus.EXPIRED


def _change_status(
    criterion: ColumnElement[bool],
    expected_status: ExportStatus,
    status: ExportStatus,
    **values: Any,
) -> bool:
    """Update the matching exports that have `expected_status`, and return whether any has."""
    exports = session.scalars(
        update(Export)
        .where(criterion, Export.status == expected_status)
        .values(status=status, **values)
        .returning(Export)
    ).all()
    for export in exports:
        publish_export_change(export)
    return bool(exports)


class _ProgressReporter:
    """Commits progress in a session of its own, outside the builder's snapshot."""

    def __init__(self, export_id: UUID) -> None:
        self.export_id = export_id
        self.reported_at = monotonic()

    def __call__(self, progress_pct: int) -> None:
        if monotonic() - self.reported_at < PROGRESS_INTERVAL_SECONDS:
            return
        self.reported_at = monotonic()
        with current_app.app_context():
            session.execute(
                update(Export).where(Export.id == self.export_id).values(progress_pct=progress_pct)
            )
            commit_transaction()

"""The documents of a report. The employee and the admins read them, trustees only once shared."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Executable, delete, select, update

from rappo.absences.models import Report, ReportCertificate
from rappo.core.array_parameters import build_id_filter
from rappo.core.database import session
from rappo.core.errors import NotFoundError
from rappo.documents.claims import claim_document
from rappo.documents.errors import DocumentInUseError
from rappo.documents.models import Document, DocumentPurpose
from rappo.documents.queries import select_visible_documents
from rappo.documents.services import purge_document
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor
from rappo.entities.permissions import Role


def _select_certificates(actor: Actor) -> Executable:
    return (
        select_visible_documents(actor)
        .join(ReportCertificate)
        .add_columns(ReportCertificate.report_id)
        .where(build_id_filter(ReportCertificate.report_id, "report_ids"))
        .order_by(Document.uploaded_at)
    )


def load_certificates(actor: Actor, report_ids: Collection[UUID]) -> dict[UUID, list[Document]]:
    """Return the certificates that `actor` may read by report id, oldest first."""
    documents_by_report: dict[UUID, list[Document]] = {report_id: [] for report_id in report_ids}
    rows = execute_for_actor(actor, _select_certificates, report_ids=report_ids)
    for document, report_id in rows:
        documents_by_report[report_id].append(document)
    return documents_by_report


def find_certificate(actor: Actor, report: Report, document_id: UUID) -> Document | None:
    documents = load_certificates(actor, [report.id])[report.id]
    return next((document for document in documents if document.id == document_id), None)


def get_certificate(actor: Actor, report: Report, document_id: UUID) -> Document:
    document = find_certificate(actor, report, document_id)
    if document is None:
        raise NotFoundError(f"document {document_id} not found")
    return document


def attach_certificate(actor: Actor, report: Report, document_id: UUID) -> None:
    set_certificate_readers(actor, report, document_id, is_shared=False)
    # A second report could belong to another employee, who would then read the document.
    if session.get(ReportCertificate, document_id):
        raise DocumentInUseError(document_id)
    session.add(ReportCertificate(document_id=document_id, report_id=report.id))


def set_certificate_readers(
    actor: Actor, report: Report, document_id: UUID, *, is_shared: bool
) -> None:
    user_id = report.employee.membership.user_id
    claim_document(
        actor,
        document_id,
        purpose=DocumentPurpose.CERTIFICATE,
        visible_roles=[Role.TRUSTEE] if is_shared else [],
        visible_user_ids=[user_id] if user_id else [],
    )


def grant_certificate_access(employee_id: UUID, user_id: UUID) -> None:
    """Let `user_id` read the certificates that were attached before the employee had an account."""
    document_ids = (
        select(ReportCertificate.document_id).join(Report).where(Report.employee_id == employee_id)
    )
    session.execute(
        update(Document).where(Document.id.in_(document_ids)).values(visible_user_ids=[user_id])
    )


def delete_certificate(document: Document) -> None:
    session.execute(delete(ReportCertificate).where(ReportCertificate.document_id == document.id))
    purge_document(document)

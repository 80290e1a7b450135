from collections.abc import Sequence
from datetime import date
from uuid import UUID

from rappo.core.database import session
from rappo.core.errors import ConflictError, NotFoundError
from rappo.core.records import apply_changes, find_created_record
from rappo.creditors.events import publish_creditors_change
from rappo.creditors.models import CreditorInvoice, InvoiceStatus
from rappo.creditors.queries import select_visible_invoices
from rappo.entities.actor import Actor
from rappo.exports.builders import store_export_file
from rappo.exports.context import ExportContext
from rappo.exports.models import Export, ExportedInvoice, ExportKind, ExportStatus
from rappo.exports.payments.proposals import fetch_last_export_times, get_exclusion_reason
from rappo.exports.queries import select_visible_exports
from rappo.exports.services import insert_export

MAX_NAMED_INVOICE_COUNT = 5


def create_payment_file(
    actor: Actor,
    *,
    invoice_ids: list[UUID],
    debtor_iban: str,
    execution_date: date,
    allow_exported: bool = False,
    id: UUID | None = None,
) -> Export:
    """Build the file within the request, while its invoices are locked."""
    if created_export := find_created_record(select_visible_exports(actor.user), id):
        return created_export
    invoices = _lock_payable_invoices(actor, invoice_ids)
    if not allow_exported:
        _check_not_exported(invoices)
    export = insert_export(
        actor.user,
        actor.entity,
        ExportKind.PAYMENTS,
        id=id,
        debtor_iban=debtor_iban,
        execution_date=execution_date,
    )
    session.add_all(
        ExportedInvoice(export_id=export.id, invoice_id=invoice.id) for invoice in invoices
    )
    size_bytes = store_export_file(ExportContext(export))
    apply_changes(
        export, {"status": ExportStatus.DONE, "progress_pct": 100, "size_bytes": size_bytes}
    )
    publish_creditors_change(actor)
    return export


def _lock_payable_invoices(actor: Actor, invoice_ids: list[UUID]) -> Sequence[CreditorInvoice]:
    invoices = session.scalars(
        select_visible_invoices(actor)
        .where(CreditorInvoice.id.in_(invoice_ids))
        .order_by(CreditorInvoice.id)
        .with_for_update(key_share=True)
    ).all()
    if missing_ids := set(invoice_ids) - {invoice.id for invoice in invoices}:
        raise NotFoundError(f"creditor_invoice {missing_ids.pop()} not found")
    for invoice in invoices:
        is_approved = invoice.status is InvoiceStatus.APPROVED
        reason = get_exclusion_reason(invoice) if is_approved else invoice.status
        if reason:
            message = f"creditor_invoice {invoice.id} is not payable: {reason}"
            raise ConflictError(
                "invoice_not_payable", message, supplier=invoice.supplier, reason=reason
            )
    return invoices


def _check_not_exported(invoices: Sequence[CreditorInvoice]) -> None:
    export_times = fetch_last_export_times(invoices)
    names = sorted(
        f"{invoice.supplier} {invoice.invoice_no}".strip()
        for invoice in invoices
        if invoice.id in export_times
    )
    if len(names) > MAX_NAMED_INVOICE_COUNT:
        names[MAX_NAMED_INVOICE_COUNT:] = [f"+{len(names) - MAX_NAMED_INVOICE_COUNT}"]
    if names:
        message = f"{len(export_times)} invoices are in a payment file, and allow_exported is false"
        raise ConflictError("invoice_already_exported", message, names=", ".join(names))

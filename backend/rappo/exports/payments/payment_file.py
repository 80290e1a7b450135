from typing import BinaryIO

from rappo.core.database import session
from rappo.creditors.models import CreditorInvoice
from rappo.creditors.queries import select_visible_invoices
from rappo.exports.context import ExportContext
from rappo.exports.models import ExportedInvoice
from rappo.exports.payments.pain001 import Payment, PaymentOrder, build_pain001


def write_payment_file(context: ExportContext, file: BinaryIO) -> None:
    export = context.export
    if export.debtor_iban is None or export.execution_date is None:
        raise ValueError(f"export {export.id} lacks debtor_iban or execution_date")
    invoices = session.scalars(
        select_visible_invoices(context.actor)
        .join(ExportedInvoice)
        .where(ExportedInvoice.export_id == export.id)
        .order_by(CreditorInvoice.supplier_key, CreditorInvoice.created_at)
    )
    order = PaymentOrder(
        id=export.id.hex,
        created_at=export.created_at,
        execution_date=export.execution_date,
        debtor_name=context.actor.entity.name,
        debtor_iban=export.debtor_iban,
        payments=[_build_payment(invoice) for invoice in invoices],
    )
    file.write(build_pain001(order))


def _build_payment(invoice: CreditorInvoice) -> Payment:
    address = invoice.supplier_address
    if invoice.iban is None or address is None:
        raise ValueError(f"invoice {invoice.id} lacks iban or supplier_address")
    return Payment(
        id=invoice.id.hex,
        amount=invoice.amount,
        creditor_name=invoice.supplier,
        creditor_address=address | {"country": address["country"] or invoice.iban[:2]},
        creditor_iban=invoice.iban,
        reference=invoice.qr_reference,
        message=invoice.invoice_no,
    )

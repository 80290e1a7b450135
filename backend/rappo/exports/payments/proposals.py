"""The approved invoices that a payment file can hold."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import func, select

from rappo.core.database import session
from rappo.creditors.models import CreditorInvoice, InvoiceStatus
from rappo.creditors.queries import fetch_invoices
from rappo.entities.actor import Actor
from rappo.exports.models import Export, ExportedInvoice, ExportKind

MAX_PAYMENT_COUNT = 200
DOMESTIC_COUNTRY_CODES = ("CH", "LI")


class ExclusionReason(StrEnum):
    CREDIT_NOTE = auto()
    IBAN_MISSING = auto()
    # A payment abroad needs the creditor's bank, which an invoice does not store.
    FOREIGN_IBAN = auto()
    ADDRESS_MISSING = auto()


@dataclass(frozen=True)
class ProposalItem:
    invoice: CreditorInvoice
    exclusion_reason: ExclusionReason | None
    exported_at: datetime | None


@dataclass(frozen=True)
class PaymentProposal:
    # That of the entity's last payment file.
    debtor_iban: str | None
    items: list[ProposalItem]


def build_payment_proposal(actor: Actor) -> PaymentProposal:
    invoices = fetch_invoices(
        actor, status=InvoiceStatus.APPROVED, cursor=None, limit=MAX_PAYMENT_COUNT
    ).items
    export_times = fetch_last_export_times(invoices)
    debtor_iban = session.scalar(
        select(Export.debtor_iban)
        .where(Export.entity_id == actor.entity_id, Export.kind == ExportKind.PAYMENTS)
        .order_by(Export.created_at.desc())
        .limit(1)
    )
    items = [
        ProposalItem(invoice, get_exclusion_reason(invoice), export_times.get(invoice.id))
        for invoice in invoices
    ]
    return PaymentProposal(debtor_iban, items)


def get_exclusion_reason(invoice: CreditorInvoice) -> ExclusionReason | None:
    if invoice.amount < 0:
        return ExclusionReason.CREDIT_NOTE
    if not invoice.iban:
        return ExclusionReason.IBAN_MISSING
    if not invoice.iban.startswith(DOMESTIC_COUNTRY_CODES):
        return ExclusionReason.FOREIGN_IBAN
    if not (invoice.supplier_address and invoice.supplier_address["town"]):
        return ExclusionReason.ADDRESS_MISSING
    return None


def fetch_last_export_times(invoices: Sequence[CreditorInvoice]) -> dict[UUID, datetime]:
    """Return, by invoice id, when any member last put the invoice into a payment file."""
    rows = session.execute(
        select(ExportedInvoice.invoice_id, func.max(Export.created_at))
        .join(Export)
        .where(ExportedInvoice.invoice_id.in_([invoice.id for invoice in invoices]))
        .group_by(ExportedInvoice.invoice_id)
    )
    return dict(rows.all())

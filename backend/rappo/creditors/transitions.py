"""The status changes of an invoice: approving, paying, sending back and voiding."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from rappo.accounting.month_locks import check_month_open, lock_first_open_day
from rappo.cash.models import CashEntrySource
from rappo.cash.postings import post_cash_entry
from rappo.core.errors import ConflictError
from rappo.core.money import ZERO_AMOUNT
from rappo.core.records import apply_changes, check_version
from rappo.creditors import events
from rappo.creditors.models import OPEN_STATUSES, CreditorInvoice, InvoiceStatus
from rappo.creditors.queries import select_visible_invoices
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record


def lock_invoice(
    actor: Actor, invoice_id: UUID, *expected_statuses: InvoiceStatus, version: int | None = None
) -> CreditorInvoice:
    """Lock an invoice that has one of `expected_statuses` and, if given, `version`."""
    invoice = get_visible_record(actor, select_visible_invoices, invoice_id, lock=True)
    if invoice.status not in expected_statuses:
        message = f"status is {invoice.status}, expected {' or '.join(expected_statuses)}"
        raise ConflictError("invoice_status_conflict", message, status=invoice.status)
    if version is not None:
        check_version(invoice.version, version)
    return invoice


def approve_invoice(
    actor: Actor, invoice_id: UUID, *, version: int | None = None
) -> CreditorInvoice:
    invoice = lock_invoice(actor, invoice_id, InvoiceStatus.TO_CHECK, version=version)
    apply_changes(invoice, {"status": InvoiceStatus.APPROVED})
    events.record_change(actor, invoice, "approved")
    return invoice


def pay_invoice(
    actor: Actor,
    invoice_id: UUID,
    *,
    payment_date: date,
    cash_book_id: UUID | None = None,
    version: int | None = None,
) -> CreditorInvoice:
    """Record the payment from `cash_book_id`, or without one, by bank."""
    check_month_open(actor.entity_id, payment_date)
    invoice = lock_invoice(actor, invoice_id, InvoiceStatus.APPROVED, version=version)
    if cash_book_id:
        _post_payment(actor, invoice, cash_book_id, payment_date, -invoice.amount)
    payment = {"payment_date": payment_date, "cash_book_id": cash_book_id}
    apply_changes(invoice, {"status": InvoiceStatus.PAID, **payment})
    events.record_change(actor, invoice, "paid", **payment)
    return invoice


def return_invoice(
    actor: Actor, invoice_id: UUID, *, comment: str, version: int | None = None
) -> CreditorInvoice:
    """Send an invoice back one step: from paid to approved, or from approved to to_check."""
    lock_first_open_day(actor.entity_id)
    invoice = lock_invoice(
        actor, invoice_id, InvoiceStatus.APPROVED, InvoiceStatus.PAID, version=version
    )
    if invoice.payment_date:
        _remove_payment(actor, invoice, invoice.payment_date)
        events.record_change(actor, invoice, "payment_removed", comment=comment)
    else:
        apply_changes(invoice, {"status": InvoiceStatus.TO_CHECK})
        events.record_change(actor, invoice, "returned", comment=comment)
    events.notify_roles(actor, invoice, "invoice_returned")
    return invoice


def void_invoice(
    actor: Actor, invoice_id: UUID, *, comment: str, version: int | None = None
) -> CreditorInvoice:
    lock_first_open_day(actor.entity_id)
    invoice = lock_invoice(actor, invoice_id, *OPEN_STATUSES, version=version)
    check_month_open(actor.entity_id, invoice.booking_date)
    apply_changes(invoice, {"status": InvoiceStatus.VOIDED})
    events.record_change(actor, invoice, "voided", comment=comment)
    events.notify_roles(actor, invoice, "invoice_voided")
    return invoice


def _remove_payment(actor: Actor, invoice: CreditorInvoice, payment_date: date) -> None:
    check_month_open(actor.entity_id, payment_date)
    if invoice.cash_book_id:
        _post_payment(actor, invoice, invoice.cash_book_id, payment_date, ZERO_AMOUNT)
    apply_changes(
        invoice, {"status": InvoiceStatus.APPROVED, "payment_date": None, "cash_book_id": None}
    )


def _post_payment(
    actor: Actor, invoice: CreditorInvoice, cash_book_id: UUID, day: date, signed_amount: Decimal
) -> None:
    post_cash_entry(
        actor,
        cash_book_id,
        source=CashEntrySource.CREDITOR,
        source_id=invoice.id,
        day=day,
        signed_amount=signed_amount,
        description=f"{invoice.supplier} {invoice.invoice_no}".strip(),
    )

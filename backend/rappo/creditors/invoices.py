"""Confirming, editing and commenting on invoices."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from rappo.accounting.month_locks import check_month_open, lock_first_open_day
from rappo.accounting.queries import select_visible_categories
from rappo.comments.models import Comment, CommentParentType
from rappo.comments.services import create_comment
from rappo.core.errors import ConflictError
from rappo.core.payment_references import check_reference
from rappo.core.records import (
    acquire_lock,
    apply_changes,
    insert_record,
)
from rappo.creditors import events, matching
from rappo.creditors.models import CreditorInvoice, InvoiceStatus
from rappo.creditors.proposals import consume_proposal
from rappo.creditors.queries import select_visible_invoices
from rappo.creditors.transitions import lock_invoice
from rappo.creditors.vat import build_vat_values
from rappo.documents.claims import claim_document
from rappo.documents.models import DocumentPurpose
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import find_visible_record, get_visible_record
from rappo.entities.permissions import Role

# A closed month freezes these. Payment details stay editable.
BOOKED_FIELDS = {"invoice_date", "amount", "vat_amount", "vat_lines", "category_id"}
UNLOGGED_FIELDS = {"iban", "previous_iban"}


def create_invoice(
    actor: Actor,
    *,
    document_id: UUID,
    id: UUID | None = None,
    allow_duplicate: bool = False,
    **input_values: Any,
) -> CreditorInvoice:
    first_open_day = _lock_invoice_entry(actor)
    if created_invoice := find_visible_record(actor, select_visible_invoices, id):
        return created_invoice
    values = _build_values(actor, None, **input_values)
    document = claim_document(
        actor, document_id, purpose=DocumentPurpose.INVOICE, visible_roles=events.READER_ROLES
    )
    identity = matching.InvoiceIdentity(document.sha256, values["supplier"], values["invoice_no"])
    invoice = CreditorInvoice(
        id=id,
        entity_id=actor.entity_id,
        document_id=document.id,
        document_sha256=document.sha256,
        duplicate_of_id=_resolve_duplicate(actor, None, identity, allow_duplicate),
        ai_status=consume_proposal(document.id),
        booking_date=max(values["invoice_date"], first_open_day),
        **values,
    )
    insert_record(invoice)
    events.record_change(actor, invoice, "created", sha256=document.sha256)
    events.notify_roles(actor, invoice, "invoice_to_check", [Role.ADMIN])
    return invoice


def update_invoice(
    actor: Actor,
    invoice_id: UUID,
    *,
    version: int,
    allow_duplicate: bool = False,
    **input_values: Any,
) -> CreditorInvoice:
    """Replace all fields. An optional field that is left out becomes empty."""
    first_open_day = _lock_invoice_entry(actor)
    invoice = lock_invoice(actor, invoice_id, InvoiceStatus.TO_CHECK, version=version)
    values = _build_values(actor, invoice.id, **input_values)
    if (values["supplier"], values["invoice_no"]) != (invoice.supplier, invoice.invoice_no):
        identity = matching.InvoiceIdentity(
            invoice.document_sha256, values["supplier"], values["invoice_no"]
        )
        values["duplicate_of_id"] = _resolve_duplicate(actor, invoice.id, identity, allow_duplicate)
    previous_booking_date = invoice.booking_date
    if values["invoice_date"] != invoice.invoice_date:
        values["booking_date"] = max(values["invoice_date"], first_open_day)
    changes = apply_changes(invoice, values)
    if changes.keys() & BOOKED_FIELDS:
        check_month_open(actor.entity_id, previous_booking_date)
    _record_update(actor, invoice, changes)
    return invoice


def create_invoice_comment(actor: Actor, invoice_id: UUID, **values: Any) -> Comment:
    invoice = get_visible_record(actor, select_visible_invoices, invoice_id)

    def publish_comment() -> None:
        events.notify_roles(actor, invoice, "invoice_commented")
        events.publish_creditors_change(actor)

    return create_comment(
        actor, CommentParentType.CREDITOR, invoice.id, on_created=publish_comment, **values
    )


def _lock_invoice_entry(actor: Actor) -> date:
    """Block month closes and concurrent saves of a duplicate. Return the first open day."""
    first_open_day = lock_first_open_day(actor.entity_id)
    acquire_lock(f"creditors:{actor.entity_id}")
    return first_open_day or date.min


def _build_values(
    actor: Actor,
    invoice_id: UUID | None,
    *,
    supplier: str,
    invoice_date: date,
    amount: Decimal,
    invoice_no: str | None = None,
    supplier_address: dict[str, str] | None = None,
    due_date: date | None = None,
    iban: str | None = None,
    qr_reference: str | None = None,
    category_id: UUID | None = None,
    vat_lines: Sequence[dict[str, Decimal]] = (),
    vat_amount: Decimal | None = None,
) -> dict[str, Any]:
    check_reference(iban, qr_reference)
    if category_id:
        get_visible_record(actor, select_visible_categories, category_id)
    return {
        "supplier": supplier,
        "supplier_address": supplier_address,
        "invoice_no": invoice_no or "",
        "invoice_date": invoice_date,
        "due_date": due_date,
        "iban": iban or None,
        "previous_iban": matching.find_previous_iban(actor, invoice_id, supplier, iban),
        "qr_reference": qr_reference or None,
        "category_id": category_id,
        "amount": amount,
        **build_vat_values(amount, vat_lines, vat_amount),
    }


def _resolve_duplicate(
    actor: Actor, invoice_id: UUID | None, identity: matching.InvoiceIdentity, is_allowed: bool
) -> UUID | None:
    """Return the id of the invoice that `identity` duplicates, or raise unless `is_allowed`."""
    [original] = matching.find_duplicates(actor, invoice_id, [identity])
    if original is None:
        return None
    if not is_allowed:
        message = f"invoice matches invoice {original.id}, and allow_duplicate is not set"
        raise ConflictError("duplicate_invoice", message, invoice_id=original.id)
    return original.id


def _record_update(actor: Actor, invoice: CreditorInvoice, changes: dict[str, Any]) -> None:
    if "iban" in changes:
        events.record_change(actor, invoice, "iban_changed")
    if logged_changes := {name: changes[name] for name in changes.keys() - UNLOGGED_FIELDS}:
        events.record_change(actor, invoice, "updated", changes=logged_changes)

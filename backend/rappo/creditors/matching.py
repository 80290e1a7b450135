"""What an entity's other invoices say about one that is being entered."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Select, bindparam, exists, or_, tuple_

from rappo.creditors.models import CreditorInvoice, InvoiceStatus, build_match_key
from rappo.creditors.queries import select_visible_invoices
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor, get_visible_record


@dataclass(frozen=True)
class InvoiceIdentity:
    document_sha256: str
    supplier: str | None
    invoice_no: str | None

    @property
    def number_key(self) -> tuple[str, str] | None:
        """The match keys of supplier and number. An empty number matches nothing."""
        if not self.invoice_no:
            return None
        return build_match_key(self.supplier), build_match_key(self.invoice_no)

    def matches_invoice(self, invoice: CreditorInvoice) -> bool:
        has_same_number = self.number_key == (invoice.supplier_key, invoice.invoice_no_key)
        return has_same_number or self.document_sha256 == invoice.document_sha256


@dataclass(frozen=True)
class InvoiceMatches:
    duplicate_of: CreditorInvoice | None
    previous_iban: str | None
    previous_category_id: UUID | None


def find_invoice_matches(
    actor: Actor,
    *,
    document_id: UUID,
    invoice_id: UUID | None = None,
    supplier: str = "",
    invoice_no: str = "",
    iban: str | None = None,
) -> InvoiceMatches:
    """Match the values of a form. `invoice_id` is the invoice that the form edits, if any."""
    document = get_visible_record(actor, select_visible_documents, document_id)
    identity = InvoiceIdentity(document.sha256, supplier, invoice_no)
    return InvoiceMatches(
        duplicate_of=find_duplicates(actor, invoice_id, [identity])[0],
        previous_iban=find_previous_iban(actor, invoice_id, supplier, iban),
        previous_category_id=execute_for_actor(
            actor,
            _select_previous_category_id,
            invoice_id=invoice_id,
            supplier_key=build_match_key(supplier),
        ).scalar(),
    )


def find_duplicates(
    actor: Actor, invoice_id: UUID | None, identities: Sequence[InvoiceIdentity]
) -> list[CreditorInvoice | None]:
    """Return the oldest match of each identity, other than `invoice_id`, in one query."""
    rows = execute_for_actor(
        actor,
        _select_duplicates,
        invoice_id=invoice_id,
        number_keys=[identity.number_key for identity in identities if identity.number_key],
        hashes=[identity.document_sha256 for identity in identities],
    )
    matches = rows.scalars().all()
    return [next(filter(identity.matches_invoice, matches), None) for identity in identities]


def find_previous_iban(
    actor: Actor, invoice_id: UUID | None, supplier: str, iban: str | None
) -> str | None:
    """Return the supplier's last known IBAN, unless `iban` is known too."""
    if not iban:
        return None
    return execute_for_actor(
        actor,
        _select_previous_iban,
        invoice_id=invoice_id,
        supplier_key=build_match_key(supplier),
        iban=iban,
    ).scalar()


def _select_other_invoices(actor: Actor) -> Select[CreditorInvoice]:
    return select_visible_invoices(actor).where(
        CreditorInvoice.status != InvoiceStatus.VOIDED,
        CreditorInvoice.id.is_distinct_from(bindparam("invoice_id")),
    )


def _select_duplicates(actor: Actor) -> Executable:
    number_key = tuple_(CreditorInvoice.supplier_key, CreditorInvoice.invoice_no_key)
    is_match = or_(
        number_key.in_(bindparam("number_keys")),
        CreditorInvoice.document_sha256.in_(bindparam("hashes")),
    )
    return _select_other_invoices(actor).where(is_match).order_by(CreditorInvoice.created_at)


def _select_previous_iban(actor: Actor) -> Executable:
    # An IBAN that raised a warning becomes known only once its invoice is approved.
    known_ibans = _select_supplier_values(actor, CreditorInvoice.iban).where(
        CreditorInvoice.previous_iban.is_(None) | (CreditorInvoice.status != InvoiceStatus.TO_CHECK)
    )
    is_known = exists(known_ibans.where(CreditorInvoice.iban == bindparam("iban")).correlate(None))
    return known_ibans.where(~is_known).order_by(CreditorInvoice.created_at.desc()).limit(1)


def _select_previous_category_id(actor: Actor) -> Executable:
    category_ids = _select_supplier_values(actor, CreditorInvoice.category_id)
    return category_ids.order_by(CreditorInvoice.created_at.desc()).limit(1)


def _select_supplier_values(actor: Actor, column: Any) -> Select[Any]:
    return (
        _select_other_invoices(actor)
        .with_only_columns(column)
        .where(CreditorInvoice.supplier_key == bindparam("supplier_key"), column.is_not(None))
    )

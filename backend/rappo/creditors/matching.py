"""What an entity's other invoices say about one that is being entered."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, exists, or_, tuple_

from rappo.core.database import session
from rappo.core.records import get_record
from rappo.creditors.models import CreditorInvoice, InvoiceStatus, build_match_key
from rappo.creditors.queries import select_visible_invoices
from rappo.documents.queries import select_visible_documents
from rappo.entities.actor import Actor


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
    document = get_record(select_visible_documents(actor), document_id)
    other_invoices = select_other_invoices(actor, invoice_id)
    identity = InvoiceIdentity(document.sha256, supplier, invoice_no)
    return InvoiceMatches(
        duplicate_of=find_duplicates(other_invoices, [identity])[0],
        previous_iban=find_previous_iban(other_invoices, supplier, iban),
        previous_category_id=_find_previous_category_id(other_invoices, supplier),
    )


def select_other_invoices(actor: Actor, invoice_id: UUID | None = None) -> Select[CreditorInvoice]:
    """Select the unvoided invoices except `invoice_id`."""
    return select_visible_invoices(actor).where(
        CreditorInvoice.status != InvoiceStatus.VOIDED, CreditorInvoice.id != invoice_id
    )


def find_duplicates(
    invoices: Select[CreditorInvoice], identities: Sequence[InvoiceIdentity]
) -> list[CreditorInvoice | None]:
    """Return the oldest match of each identity, in one query."""
    number_keys = [identity.number_key for identity in identities if identity.number_key]
    is_match = or_(
        tuple_(CreditorInvoice.supplier_key, CreditorInvoice.invoice_no_key).in_(number_keys),
        CreditorInvoice.document_sha256.in_(identity.document_sha256 for identity in identities),
    )
    matches = session.scalars(invoices.where(is_match).order_by(CreditorInvoice.created_at)).all()
    return [next(filter(identity.matches_invoice, matches), None) for identity in identities]


def find_previous_iban(
    invoices: Select[CreditorInvoice], supplier: str, iban: str | None
) -> str | None:
    """Return the supplier's last known IBAN, unless `iban` is known too.

    An IBAN that raised a warning becomes known only once its invoice is approved.
    """
    if not iban:
        return None
    known_ibans = invoices.with_only_columns(CreditorInvoice.iban).where(
        CreditorInvoice.supplier_key == build_match_key(supplier),
        CreditorInvoice.iban.is_not(None),
        CreditorInvoice.previous_iban.is_(None)
        | (CreditorInvoice.status != InvoiceStatus.TO_CHECK),
    )
    is_known = exists(known_ibans.where(CreditorInvoice.iban == iban).correlate(None))
    return session.scalar(
        known_ibans.where(~is_known).order_by(CreditorInvoice.created_at.desc()).limit(1)
    )


def _find_previous_category_id(invoices: Select[CreditorInvoice], supplier: str) -> UUID | None:
    return session.scalar(
        invoices.with_only_columns(CreditorInvoice.category_id)
        .where(
            CreditorInvoice.supplier_key == build_match_key(supplier),
            CreditorInvoice.category_id.is_not(None),
        )
        .order_by(CreditorInvoice.created_at.desc())
        .limit(1)
    )

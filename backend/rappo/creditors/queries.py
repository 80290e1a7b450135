from datetime import date

from sqlalchemy import ColumnElement, Select, exists, false, func, select

from rappo.core.dates import ONE_DAY, get_today
from rappo.core.pagination import Page, fetch_page
from rappo.core.search import build_search_filter
from rappo.creditors.models import OPEN_STATUSES, CreditorInvoice, InvoiceStatus
from rappo.documents.models import Document, DocumentPurpose
from rappo.entities.actor import Actor
from rappo.entities.permissions import Permission
from rappo.extraction.models import Extraction, ExtractionKind
from rappo.extraction.queries import select_visible_extractions


def select_visible_invoices(actor: Actor) -> Select[CreditorInvoice]:
    statement = select(CreditorInvoice).where(CreditorInvoice.entity_id == actor.entity_id)
    if actor.has_permission(Permission.MANAGE_ACCOUNTING):
        return statement
    return statement.where(false())


def select_invoices_to_check(actor: Actor) -> Select[CreditorInvoice]:
    return select_visible_invoices(actor).where(CreditorInvoice.status == InvoiceStatus.TO_CHECK)


def select_unconfirmed_extractions(actor: Actor) -> Select[Extraction]:
    return select_visible_extractions(actor).where(
        Extraction.kind == ExtractionKind.INVOICE,
        Document.purpose.in_([DocumentPurpose.GENERAL, DocumentPurpose.INVOICE]),
        ~exists().where(CreditorInvoice.document_id == Extraction.document_id),
    )


def build_due_filter(last_due_date: date | ColumnElement[date]) -> ColumnElement[bool]:
    """Match the unpaid invoices that are due by `last_due_date`. A credit note is never due."""
    return (
        CreditorInvoice.status.in_(OPEN_STATUSES)
        & (CreditorInvoice.due_date <= last_due_date)
        & (CreditorInvoice.amount > 0)
    )


def fetch_invoices(
    actor: Actor,
    *,
    cursor: str | None,
    limit: int,
    status: InvoiceStatus | None = None,
    is_overdue: bool = False,
    search: str = "",
) -> Page[CreditorInvoice]:
    """Sort open invoices by urgency, paid ones by latest payment, and others newest first."""
    statement = select_visible_invoices(actor).where(build_search_filter(search, CreditorInvoice))
    if status:
        statement = statement.where(CreditorInvoice.status == status)
    if is_overdue:
        statement = statement.where(build_due_filter(get_today() - ONE_DAY))
    if is_overdue or status in OPEN_STATUSES:
        due_date = func.coalesce(CreditorInvoice.due_date, CreditorInvoice.invoice_date)
        return fetch_page(statement, [due_date, CreditorInvoice.id], cursor, limit)
    is_paid = status is InvoiceStatus.PAID
    sort_column = CreditorInvoice.payment_date if is_paid else CreditorInvoice.invoice_date
    return fetch_page(statement, [sort_column, CreditorInvoice.id], cursor, limit, descending=True)

"""The spreadsheets of the accounting export. `texts` holds their titles."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from rappo.accounting.queries import fetch_list_items
from rappo.cash.balances import calculate_balance
from rappo.cash.models import CashBook, CashEntry
from rappo.core.database import session
from rappo.core.dates import ONE_DAY
from rappo.core.money import ZERO_AMOUNT
from rappo.creditors.models import CreditorInvoice
from rappo.entities.actor import Actor
from rappo.exports.accounting import queries
from rappo.exports.accounting.journal import format_cash_number, format_invoice_number
from rappo.exports.accounting.postings import JournalEntry, VatKind
from rappo.exports.periods import Period
from rappo.exports.spreadsheets import Column, Row, Sheet

Texts = Mapping[str, str]

COLUMN_WIDTHS = {
    "number": 22,
    "description": 48,
    "receipt": 28,
    "cash_book": 24,
    "void_reason": 36,
    "vat_kind": 44,
    "supplier": 32,
    "iban": 26,
    "reference": 32,
}


def build_journal_sheet(
    entries: Sequence[JournalEntry], receipt_names: Mapping[UUID, str], texts: Texts
) -> Sheet:
    columns = _build_columns(
        texts, "date number description debit credit amount vat_code vat_amount receipt"
    )
    rows = (
        (
            entry.day,
            entry.number,
            entry.describe_posting(posting),
            posting.debit_account,
            posting.credit_account,
            posting.amount,
            posting.vat.code if posting.vat else None,
            posting.vat.amount if posting.vat else None,
            receipt_names[entry.document_id] if entry.document_id else None,
        )
        for entry in entries
        for posting in entry.postings
    )
    return Sheet(texts["journal"], columns, rows)


def build_cash_balance_sheet(actor: Actor, period: Period, texts: Texts) -> Sheet:
    first_day, last_day = period
    columns = _build_columns(texts, "cash_book account start_balance end_balance")
    rows = (
        (
            book.name,
            book.account_number,
            calculate_balance(book, first_day - ONE_DAY),
            calculate_balance(book, last_day),
        )
        for book in fetch_list_items(actor, CashBook)
    )
    return Sheet(texts["cash_balances"], columns, rows)


def build_voided_entry_sheet(actor: Actor, period: Period, texts: Texts) -> Sheet:
    """List the voided cash entries, which explain the gaps in the journal's numbers."""
    statement = queries.select_voided_cash_entries(actor, period).join(CashBook)
    columns = _build_columns(texts, "date number description amount void_reason")
    rows = (
        (
            entry.date,
            format_cash_number(book, entry.number),
            entry.description,
            entry.cash_amount,
            entry.void_reason,
        )
        for entry, book in session.execute(
            statement.add_columns(CashBook).order_by(CashBook.position, CashEntry.number)
        )
    )
    return Sheet(texts["voided_entries"], columns, rows)


def build_vat_sheet(entries: Sequence[JournalEntry], texts: Texts) -> Sheet:
    gross_totals: dict[tuple[VatKind, str, Decimal | None], Decimal] = defaultdict(Decimal)
    vat_totals: dict[tuple[VatKind, str, Decimal | None], Decimal] = defaultdict(Decimal)
    vat_due = ZERO_AMOUNT
    for posting in (posting for entry in entries for posting in entry.postings):
        if vat := posting.vat:
            gross_totals[vat.kind, vat.code, vat.rate] += posting.amount
            vat_totals[vat.kind, vat.code, vat.rate] += vat.amount
            vat_due += vat.amount if vat.kind is VatKind.SALES else -vat.amount
    rows: list[Row] = []
    for kind, code, rate in sorted(gross_totals, key=lambda key: key[:2], reverse=True):
        gross_total, vat_total = gross_totals[kind, code, rate], vat_totals[kind, code, rate]
        title = texts[kind.name.lower()]
        rows.append((title, code, rate, gross_total, gross_total - vat_total, vat_total))
    columns = _build_columns(texts, "vat_kind vat_code vat_rate gross_amount net_amount vat_amount")
    total_row = (texts["vat_due"], None, None, None, None, vat_due)
    return Sheet(texts["vat_summary"], columns, rows, [total_row])


def build_open_creditor_sheet(actor: Actor, period: Period, texts: Texts) -> Sheet:
    """List what the payables account holds at the period's end. A prepayment is negative."""
    _, last_day = period
    statement = queries.select_unsettled_invoices(actor, last_day).order_by(
        CreditorInvoice.supplier_key, CreditorInvoice.invoice_date
    )
    open_amounts = {
        invoice: invoice.amount if invoice.booking_date <= last_day else -invoice.amount
        for invoice in session.scalars(statement)
    }
    columns = _build_columns(texts, "supplier number date due_date amount iban reference")
    rows = (
        (
            invoice.supplier,
            format_invoice_number(invoice),
            invoice.invoice_date,
            invoice.due_date,
            open_amount,
            invoice.iban,
            invoice.qr_reference,
        )
        for invoice, open_amount in open_amounts.items()
    )
    total_row = (texts["total"], None, last_day, None, sum(open_amounts.values(), ZERO_AMOUNT))
    return Sheet(texts["open_creditors"], columns, rows, [total_row])


def _build_columns(texts: Texts, space_separated_keys: str) -> list[Column]:
    return [
        Column(texts[key], COLUMN_WIDTHS.get(key, Column.width))
        for key in space_separated_keys.split()
    ]

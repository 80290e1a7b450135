"""Turns a period's cash entries, revenue days and invoices into journal entries.

Every movement of a cash account comes from a cash book. Revenue passes through receivables and
invoices through payables, so cash takings and cash payments appear once.
"""

from collections.abc import Iterator
from dataclasses import replace
from decimal import Decimal
from operator import attrgetter

from rappo.cash.models import CashBook, CashEntry, CashEntrySource, Direction
from rappo.core.database import session
from rappo.creditors.models import CreditorInvoice
from rappo.entities.actor import Actor
from rappo.entities.queries import select_visible_locations
from rappo.exports.accounting import accounts, postings, queries
from rappo.exports.accounting.postings import JournalEntry, Posting, Vat, VatKind
from rappo.exports.periods import Period
from rappo.revenue.models import LineKind, RevenueDay, RevenueLine

COUNTER_ACCOUNTS = {
    CashEntrySource.COUNT: accounts.CASH_DIFFERENCE_ACCOUNT,
    CashEntrySource.REVENUE: accounts.RECEIVABLES_ACCOUNT,
    CashEntrySource.CREDITOR: accounts.PAYABLES_ACCOUNT,
}


def format_cash_number(book: CashBook, entry_number: int) -> str:
    return f"{book.name}-{entry_number}"


def format_invoice_number(invoice: CreditorInvoice) -> str:
    return f"KR-{invoice.invoice_no or invoice.id.hex[:8]}"


class JournalBuilder:
    def __init__(self, actor: Actor, period: Period, texts: dict[str, str]) -> None:
        self.actor = actor
        self.period = period
        self.texts = texts
        self.account_map = accounts.AccountMap(actor)
        statement = queries.select_booked_cash_entries(actor, period)
        self.cash_entries = session.scalars(
            statement.order_by(CashEntry.cash_book_id, CashEntry.number)
        ).all()

    def build_entries(self) -> list[JournalEntry]:
        entries = [
            *self._build_opening_entries(),
            *self._build_invoice_entries(),
            *self._build_revenue_entries(),
            *(self._build_cash_entry(entry) for entry in self.cash_entries if entry.amount),
            *self._build_bank_payment_entries(),
        ]
        return sorted(entries, key=attrgetter("day"))

    def _build_opening_entries(self) -> Iterator[JournalEntry]:
        first_day, last_day = self.period
        for book in self.account_map.cash_books.values():
            day = book.opening_date
            if day and first_day <= day <= last_day and book.opening_balance:
                account = self.account_map.get_account(book.id)
                posting = Posting(account, accounts.OPENING_BALANCE_ACCOUNT, book.opening_balance)
                number = format_cash_number(book, 0)
                yield JournalEntry(day, number, self.texts["opening_balance"], [posting])

    def _build_cash_entry(self, entry: CashEntry) -> JournalEntry:
        get_account = self.account_map.get_account
        cash_account = get_account(entry.cash_book_id)
        counter_account = COUNTER_ACCOUNTS.get(entry.source) or get_account(entry.category_id)
        sign = 1 if entry.direction is Direction.IN else -1
        entry_postings = [
            postings.build_cash_posting(cash_account, counter_account, rate, sign * amount)
            for rate, amount in postings.split_by_rate(entry.vat_lines, entry.amount)
        ]
        if rounding := entry.cash_amount - sign * entry.amount:
            entry_postings.append(
                postings.build_transfer_posting(
                    cash_account, accounts.CASH_DIFFERENCE_ACCOUNT, rounding, self.texts["rounding"]
                )
            )
        number = format_cash_number(self.account_map.cash_books[entry.cash_book_id], entry.number)
        return JournalEntry(
            entry.date, number, entry.description, entry_postings, entry.document_id
        )

    def _build_revenue_entries(self) -> Iterator[JournalEntry]:
        posted_day_ids = {entry.source_id for entry in self.cash_entries}
        locations = session.scalars(select_visible_locations(self.actor))
        location_names = {location.id: location.name for location in locations}
        statement = queries.select_booked_revenue_days(self.actor, self.period)
        for day in session.scalars(statement.order_by(RevenueDay.location_id)):
            day_postings = [
                self._build_revenue_posting(line)
                for line in day.lines
                if not (line.is_cash and day.id in posted_day_ids)
            ]
            description = f"{self.texts['revenue']} {location_names[day.location_id]}"
            yield JournalEntry(day.date, f"U-{day.date:%Y%m%d}", description, day_postings)

    def _build_revenue_posting(self, line: RevenueLine) -> Posting:
        account = self.account_map.get_account(line.type_id)
        if line.kind is LineKind.PAYMENT:
            return postings.build_transfer_posting(
                account, accounts.RECEIVABLES_ACCOUNT, line.amount, line.type_name
            )
        vat = None
        if line.is_sales or line.vat_rate:
            vat = postings.build_vat(VatKind.SALES, line.vat_rate or Decimal(0), line.amount)
        return Posting(accounts.RECEIVABLES_ACCOUNT, account, line.amount, vat, line.type_name)

    def _build_invoice_entries(self) -> Iterator[JournalEntry]:
        statement = queries.select_booked_invoices(self.actor, self.period)
        for invoice in session.scalars(statement.order_by(CreditorInvoice.created_at)):
            yield JournalEntry(
                invoice.booking_date,
                format_invoice_number(invoice),
                invoice.supplier,
                self._build_invoice_postings(invoice),
                invoice.document_id,
            )

    def _build_invoice_postings(self, invoice: CreditorInvoice) -> list[Posting]:
        account = self.account_map.get_account(invoice.category_id)
        invoice_postings = [
            postings.build_purchase_posting(account, accounts.PAYABLES_ACCOUNT, rate, amount)
            for rate, amount in postings.split_by_rate(invoice.vat_lines, invoice.amount)
        ]
        if invoice.vat_amount and not invoice.vat_lines:
            vat = Vat(postings.get_input_vat_kind(account), None, invoice.vat_amount)
            return [replace(invoice_postings[0], vat=vat)]
        return invoice_postings

    def _build_bank_payment_entries(self) -> Iterator[JournalEntry]:
        statement = queries.select_invoices_paid_by_bank(self.actor, self.period)
        for invoice in session.scalars(statement.order_by(CreditorInvoice.created_at)):
            posting = postings.build_transfer_posting(
                accounts.PAYABLES_ACCOUNT,
                accounts.BANK_ACCOUNT,
                invoice.amount,
                self.texts["payment"],
            )
            if invoice.payment_date:
                number = format_invoice_number(invoice)
                yield JournalEntry(invoice.payment_date, number, invoice.supplier, [posting])

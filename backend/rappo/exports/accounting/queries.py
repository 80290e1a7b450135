"""The records that a period's journal holds."""

from datetime import date

from sqlalchemy import Select

from rappo.cash.models import CashEntry
from rappo.cash.queries import IS_NOT_VOIDED, select_visible_cash_entries
from rappo.creditors.models import CreditorInvoice, InvoiceStatus
from rappo.creditors.queries import select_visible_invoices
from rappo.entities.actor import Actor
from rappo.exports.periods import Period
from rappo.revenue.models import RevenueDay
from rappo.revenue.queries import select_visible_revenue_days


def select_booked_cash_entries(actor: Actor, period: Period) -> Select[CashEntry]:
    return select_visible_cash_entries(actor).where(CashEntry.date.between(*period), IS_NOT_VOIDED)


def select_voided_cash_entries(actor: Actor, period: Period) -> Select[CashEntry]:
    return select_visible_cash_entries(actor).where(CashEntry.date.between(*period), ~IS_NOT_VOIDED)


def select_booked_revenue_days(actor: Actor, period: Period) -> Select[RevenueDay]:
    return select_visible_revenue_days(actor).where(
        RevenueDay.date.between(*period), ~RevenueDay.is_imported
    )


def select_booked_invoices(actor: Actor, period: Period) -> Select[CreditorInvoice]:
    return _select_unvoided_invoices(actor).where(CreditorInvoice.booking_date.between(*period))


def select_invoices_paid_by_bank(actor: Actor, period: Period) -> Select[CreditorInvoice]:
    return select_visible_invoices(actor).where(
        CreditorInvoice.status == InvoiceStatus.PAID,
        CreditorInvoice.payment_date.between(*period),
        CreditorInvoice.cash_book_id.is_(None),
    )


def select_unsettled_invoices(actor: Actor, day: date) -> Select[CreditorInvoice]:
    """Select the invoices that, at the end of `day`, were booked but unpaid, or the reverse."""
    is_booked = CreditorInvoice.booking_date <= day
    is_paid = (CreditorInvoice.payment_date <= day).is_(True)
    return _select_unvoided_invoices(actor).where(is_booked != is_paid)


def _select_unvoided_invoices(actor: Actor) -> Select[CreditorInvoice]:
    return select_visible_invoices(actor).where(CreditorInvoice.status != InvoiceStatus.VOIDED)

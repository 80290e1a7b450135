"""Counts and totals by state."""

from datetime import timedelta
from typing import Any

from sqlalchemy import func

from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_today
from rappo.creditors.models import OPEN_STATUSES, CreditorInvoice, InvoiceStatus
from rappo.creditors.queries import (
    build_due_filter,
    select_unconfirmed_extractions,
    select_visible_invoices,
)
from rappo.entities.actor import Actor

RECENT_PAYMENT_PERIOD = timedelta(days=30)


def summarize_invoices(actor: Actor) -> dict[str, Any]:
    """Return `<group>_count` and `<group>_total` of each group, and `extracted_count`."""
    today = get_today()
    is_open = CreditorInvoice.status.in_(OPEN_STATUSES)
    is_recently_paid = (CreditorInvoice.status == InvoiceStatus.PAID) & (
        CreditorInvoice.payment_date > today - RECENT_PAYMENT_PERIOD
    )
    filters_by_group = {
        "to_check": CreditorInvoice.status == InvoiceStatus.TO_CHECK,
        "approved": CreditorInvoice.status == InvoiceStatus.APPROVED,
        "overdue": build_due_filter(today - ONE_DAY),
        "paid": is_recently_paid,
    }
    columns: list[Any] = []
    for group, group_filter in filters_by_group.items():
        total = func.coalesce(func.sum(CreditorInvoice.amount).filter(group_filter), 0)
        columns.append(func.count().filter(group_filter).label(f"{group}_count"))
        columns.append(total.label(f"{group}_total"))
    statement = select_visible_invoices(actor).where(is_open | is_recently_paid)
    summary = session.execute(statement.with_only_columns(*columns)).one()._asdict()
    extracted_count = session.scalar(
        select_unconfirmed_extractions(actor).with_only_columns(func.count())
    )
    return summary | {"extracted_count": extracted_count}

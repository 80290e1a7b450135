"""Indexes that keep searches, counts of open items and deletions from reading all history."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

SEARCH_TEXTS_BY_TABLE = {
    "task": "title, description",
    "document": "name, folder",
    "cash_entry": "description, category, number::text, amount::text, cash_amount::text",
    "creditor_invoice": "supplier, invoice_no, amount::text",
}


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # An index needs an immutable function. After a change to unaccent's rules, run REINDEX.
    op.execute(
        "CREATE FUNCTION fold_text(VARIADIC texts text[]) RETURNS text IMMUTABLE PARALLEL SAFE "
        "RETURN lower(unaccent('unaccent', array_to_string(texts, ' ')))"
    )
    for table_name, texts in SEARCH_TEXTS_BY_TABLE.items():
        op.execute(
            f"CREATE INDEX ix_{table_name}_search ON {table_name} "
            f"USING gin (fold_text({texts}) gin_trgm_ops)"
        )
    op.create_index("ix_clock_event_employee_id", "clock_event", ["employee_id"])
    op.create_index(
        "ix_cash_entry_missing_receipt",
        "cash_entry",
        ["entity_id", "date"],
        postgresql_where=sa.text("source = 'manual' AND document_id IS NULL AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_cash_entry_unreviewed",
        "cash_entry",
        ["entity_id", "date"],
        postgresql_where=sa.text("source_id IS NULL AND reviewed_at IS NULL AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_creditor_invoice_open",
        "creditor_invoice",
        ["entity_id", "status", "due_date", "booking_date", "amount"],
        postgresql_where=sa.text("status IN ('to_check', 'approved')"),
    )
    op.create_index(
        "ix_week_unapproved",
        "week",
        ["entity_id", "start_date"],
        postgresql_where=sa.text("status IN ('open', 'submitted', 'returned')"),
    )

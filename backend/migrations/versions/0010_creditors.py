"""Creditors."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "creditor_invoice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("document_sha256", sa.Text(), nullable=False),
        sa.Column("ai_status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("supplier", sa.Text(), nullable=False),
        sa.Column("supplier_key", sa.Text(), nullable=False),
        sa.Column(
            "supplier_address",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("invoice_no", sa.Text(), nullable=False),
        sa.Column("invoice_no_key", sa.Text(), nullable=False),
        sa.Column("invoice_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("iban", sa.Text(), nullable=True),
        sa.Column("qr_reference", sa.Text(), nullable=True),
        sa.Column("booking_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("vat_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("vat_lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("duplicate_of_id", sa.Uuid(), nullable=True),
        sa.Column("previous_iban", sa.Text(), nullable=True),
        sa.Column("payment_date", sa.Date(), nullable=True),
        sa.Column("cash_book_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'paid') = (payment_date IS NOT NULL)",
            name=op.f("ck_creditor_invoice_paid_has_date"),
        ),
        sa.ForeignKeyConstraint(
            ["cash_book_id"], ["cash_book.id"], name=op.f("fk_creditor_invoice_cash_book_id")
        ),
        sa.ForeignKeyConstraint(
            ["category_id"], ["category.id"], name=op.f("fk_creditor_invoice_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["document.id"], name=op.f("fk_creditor_invoice_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["duplicate_of_id"],
            ["creditor_invoice.id"],
            name=op.f("fk_creditor_invoice_duplicate_of_id"),
        ),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_creditor_invoice_entity_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_creditor_invoice")),
    )
    op.create_index(
        op.f("ix_creditor_invoice_document_id"), "creditor_invoice", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_creditor_invoice_entity_id_document_sha256"),
        "creditor_invoice",
        ["entity_id", "document_sha256"],
        unique=False,
    )
    op.create_index(
        op.f("ix_creditor_invoice_entity_id_invoice_date_id"),
        "creditor_invoice",
        ["entity_id", "invoice_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_creditor_invoice_entity_id_status_payment_date_id"),
        "creditor_invoice",
        ["entity_id", "status", "payment_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_creditor_invoice_entity_id_supplier_key_created_at"),
        "creditor_invoice",
        ["entity_id", "supplier_key", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_creditor_invoice_entity_id_supplier_key_invoice_no_key"),
        "creditor_invoice",
        ["entity_id", "supplier_key", "invoice_no_key"],
        unique=False,
    )

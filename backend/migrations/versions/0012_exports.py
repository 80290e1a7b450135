"""Exports."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "export",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=True),
        sa.Column("last_day", sa.Date(), nullable=True),
        sa.Column("debtor_iban", sa.Text(), nullable=True),
        sa.Column("execution_date", sa.Date(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("progress_pct", sa.Integer(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'personal_data') = (entity_id IS NULL)", name=op.f("ck_export_entity")
        ),
        sa.ForeignKeyConstraint(["entity_id"], ["entity.id"], name=op.f("fk_export_entity_id")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_export_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export")),
    )
    op.create_index(op.f("ix_export_user_id_expires_at"), "export", ["user_id", "expires_at"])
    op.create_index(op.f("ix_export_status_expires_at"), "export", ["status", "expires_at"])
    op.create_index(
        op.f("ix_export_entity_id_created_at"),
        "export",
        ["entity_id", "created_at"],
        postgresql_where=sa.text("kind = 'payments'"),
    )
    op.create_table(
        "exported_invoice",
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("export_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["creditor_invoice.id"], name=op.f("fk_exported_invoice_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["export_id"], ["export.id"], name=op.f("fk_exported_invoice_export_id")
        ),
        sa.PrimaryKeyConstraint("invoice_id", "export_id", name=op.f("pk_exported_invoice")),
    )
    op.create_index(op.f("ix_exported_invoice_export_id"), "exported_invoice", ["export_id"])

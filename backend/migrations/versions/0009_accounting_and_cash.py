"""Accounting and cash."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "category",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("vat_rate", sa.Numeric(precision=3, scale=1), nullable=False),
        sa.Column("key", sa.String(32), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["entity_id"], ["entity.id"], name=op.f("fk_category_entity_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_category")),
    )
    op.create_index(
        "uq_category_name", "category", ["entity_id", sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "month_close",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("closed_by_id", sa.Uuid(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["closed_by_id"], ["user_account.id"], name=op.f("fk_month_close_closed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_month_close_entity_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_month_close")),
        sa.UniqueConstraint("entity_id", "month", name=op.f("uq_month_close_entity_id_month")),
    )
    op.create_table(
        "cash_book",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("opening_balance", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("opening_date", sa.Date(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["entity_id"], ["entity.id"], name=op.f("fk_cash_book_entity_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["location.id"], name=op.f("fk_cash_book_location_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_book")),
    )
    op.create_index("uq_cash_book_location", "cash_book", ["location_id"], unique=True)
    op.create_index(
        "uq_cash_book_name",
        "cash_book",
        ["entity_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "cash_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("cash_book_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("direction", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("cash_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("vat_lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("category_chosen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("supplier_key", sa.Text(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("counted_amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_by_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "amount > 0 OR (amount = 0 AND source = 'count')", name=op.f("ck_cash_entry_amount")
        ),
        sa.ForeignKeyConstraint(
            ["cash_book_id"], ["cash_book.id"], name=op.f("fk_cash_entry_cash_book_id")
        ),
        sa.ForeignKeyConstraint(
            ["category_id"], ["category.id"], name=op.f("fk_cash_entry_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["user_account.id"], name=op.f("fk_cash_entry_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["document.id"], name=op.f("fk_cash_entry_document_id")
        ),
        sa.ForeignKeyConstraint(["entity_id"], ["entity.id"], name=op.f("fk_cash_entry_entity_id")),
        sa.ForeignKeyConstraint(
            ["reviewed_by_id"], ["user_account.id"], name=op.f("fk_cash_entry_reviewed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["voided_by_id"], ["user_account.id"], name=op.f("fk_cash_entry_voided_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_entry")),
        sa.UniqueConstraint(
            "cash_book_id", "number", name=op.f("uq_cash_entry_cash_book_id_number")
        ),
    )
    op.create_index(
        op.f("ix_cash_entry_cash_book_id_date_number"),
        "cash_entry",
        ["cash_book_id", "date", "number"],
        unique=False,
    )
    op.create_index(
        "ix_cash_entry_count",
        "cash_entry",
        ["cash_book_id", "date", "number"],
        unique=False,
        postgresql_where=sa.text("source = 'count' AND voided_at IS NULL"),
    )
    op.create_index(op.f("ix_cash_entry_document_id"), "cash_entry", ["document_id"], unique=False)
    op.create_index(
        op.f("ix_cash_entry_entity_id_date_number_id"),
        "cash_entry",
        ["entity_id", "date", "number", "id"],
        unique=False,
    )
    op.create_index(
        "ix_cash_entry_supplier",
        "cash_entry",
        ["entity_id", "supplier_key", "category_chosen_at"],
        unique=False,
        postgresql_where=sa.text("category_id IS NOT NULL AND voided_at IS NULL"),
    )
    op.create_index(
        "uq_cash_entry_source",
        "cash_entry",
        ["source_id", "source"],
        unique=True,
        postgresql_where=sa.text("source_id IS NOT NULL AND voided_at IS NULL"),
    )
    op.create_table(
        "cash_month",
        sa.Column("cash_book_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("income", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("net_change", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("lowest_change", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["cash_book_id"], ["cash_book.id"], name=op.f("fk_cash_month_cash_book_id")
        ),
        sa.PrimaryKeyConstraint("cash_book_id", "month", name=op.f("pk_cash_month")),
    )
    # Each existing entity gets its first cash book, at one of its locations if it has any.
    op.execute(
        """
        INSERT INTO cash_book (
            id, entity_id, location_id, name, account_number, opening_balance,
            position, is_archived, version
        )
        SELECT
            gen_random_uuid(), entity.id,
            (SELECT id FROM location WHERE entity_id = entity.id AND active ORDER BY name LIMIT 1),
            'Kasse', '1000', 0, 0, false, 1
        FROM entity
        """
    )

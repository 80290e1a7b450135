"""Revenue."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "payment_type",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("is_cash", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_payment_type_entity_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_type")),
    )
    op.create_index(
        "uq_payment_type_name",
        "payment_type",
        ["entity_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "revenue_type",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("vat_rate", sa.Numeric(precision=3, scale=1), nullable=False),
        sa.Column("is_sales", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_revenue_type_entity_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_revenue_type")),
    )
    op.create_index(
        "uq_revenue_type_name",
        "revenue_type",
        ["entity_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "revenue_day",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("sales_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=False),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entered_by"], ["user_account.id"], name=op.f("fk_revenue_day_entered_by")
        ),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_revenue_day_entity_id")
        ),
        sa.ForeignKeyConstraint(
            ["location_id"], ["location.id"], name=op.f("fk_revenue_day_location_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_revenue_day")),
        sa.UniqueConstraint("location_id", "date", name=op.f("uq_revenue_day_location_id_date")),
    )
    op.create_index(
        "ix_revenue_day_entered",
        "revenue_day",
        ["location_id", "date"],
        unique=False,
        postgresql_where=sa.text("NOT is_imported"),
    )
    op.create_index(
        op.f("ix_revenue_day_entity_id_date_location_id"),
        "revenue_day",
        ["entity_id", "date", "location_id"],
        unique=False,
    )
    op.create_table(
        "revenue_line",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revenue_day_id", sa.Uuid(), nullable=False),
        sa.Column("revenue_type_id", sa.Uuid(), nullable=True),
        sa.Column("payment_type_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("type_name", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("vat_rate", sa.Numeric(precision=3, scale=1), nullable=True),
        sa.Column("is_sales", sa.Boolean(), nullable=False),
        sa.Column("is_cash", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(revenue_type_id, payment_type_id) = 1",
            name=op.f("ck_revenue_line_one_type"),
        ),
        sa.ForeignKeyConstraint(
            ["payment_type_id"], ["payment_type.id"], name=op.f("fk_revenue_line_payment_type_id")
        ),
        sa.ForeignKeyConstraint(
            ["revenue_day_id"],
            ["revenue_day.id"],
            name=op.f("fk_revenue_line_revenue_day_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["revenue_type_id"], ["revenue_type.id"], name=op.f("fk_revenue_line_revenue_type_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_revenue_line")),
    )
    op.create_index(
        op.f("ix_revenue_line_revenue_day_id"), "revenue_line", ["revenue_day_id"], unique=False
    )

"""Monthly revenue totals by type."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "revenue_month_total",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("location_id", sa.Uuid(), sa.ForeignKey("location.id"), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("type_name", sa.Text(), nullable=False),
        sa.Column("is_sales", sa.Boolean(), nullable=False),
        sa.Column("amount", sa.Numeric(18, 2), nullable=False),
        sa.Index("ix_revenue_month_total_location_id_month", "location_id", "month"),
    )
    op.execute("""
        INSERT INTO revenue_month_total
        SELECT gen_random_uuid(), location_id, date_trunc('month', date)::date AS month,
            kind, type_name, is_sales, sum(amount)
        FROM revenue_day JOIN revenue_line ON revenue_day_id = revenue_day.id
        GROUP BY location_id, month, kind, type_name, is_sales
    """)

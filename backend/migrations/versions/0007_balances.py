"""Balance adjustments and checkpoints, and the credits of approved weeks."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

# Until this revision, only days outside the employment were credited.
ADD_FROZEN_CREDITS = """
UPDATE week SET approved_figures = jsonb_set(approved_figures, '{credits}', (
    SELECT coalesce(
        jsonb_agg(jsonb_build_array(day - 1, 'outside_employment', 100, minutes) ORDER BY day),
        '[]'
    )
    FROM jsonb_array_elements(approved_figures -> 'daily_credited_minutes')
        WITH ORDINALITY AS credited (minutes, day)
    WHERE minutes <> '0'
))
WHERE approved_figures IS NOT NULL
"""


def upgrade() -> None:
    op.create_table(
        "balance_adjustment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employee.id"], name=op.f("fk_balance_adjustment_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_balance_adjustment_entity_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_balance_adjustment")),
    )
    op.create_index(
        op.f("ix_balance_adjustment_employee_id_day_id"),
        "balance_adjustment",
        ["employee_id", "day", "id"],
    )
    op.create_index(
        "uq_balance_adjustment_opening",
        "balance_adjustment",
        ["employee_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'opening'"),
    )
    op.create_table(
        "balance_checkpoint",
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("overtime_minutes", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("schedule_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"],
            ["employee.id"],
            name=op.f("fk_balance_checkpoint_employee_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("employee_id", "week_start", name=op.f("pk_balance_checkpoint")),
    )
    op.add_column(
        "week", sa.Column("is_outdated", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.create_index(
        "ix_week_outdated",
        "week",
        ["entity_id", "start_date", "employee_id"],
        postgresql_where=sa.text("is_outdated"),
    )
    op.execute(ADD_FROZEN_CREDITS)

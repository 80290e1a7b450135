"""Profiles, seasons and holidays."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "holiday_override",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("canton", sa.Text(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_observed", sa.Boolean(), nullable=False),
        sa.Column("is_yearly", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_holiday_override_entity_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_holiday_override")),
        sa.UniqueConstraint(
            "entity_id",
            "canton",
            "day",
            "is_yearly",
            name=op.f("uq_holiday_override_entity_id_canton_day_is_yearly"),
        ),
    )
    op.create_table(
        "season",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("working_time_model_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("weekly_hours", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.CheckConstraint("last_day >= first_day", name=op.f("ck_season_date_range")),
        sa.ForeignKeyConstraint(["entity_id"], ["entity.id"], name=op.f("fk_season_entity_id")),
        sa.ForeignKeyConstraint(
            ["working_time_model_id"],
            ["working_time_model.id"],
            name=op.f("fk_season_working_time_model_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_season")),
    )
    op.create_index(
        op.f("ix_season_working_time_model_id"), "season", ["working_time_model_id"], unique=False
    )
    op.create_table(
        "profile_change",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("field", sa.String(32), nullable=False),
        sa.Column("old_value", sa.Text(), nullable=False),
        sa.Column("new_value", sa.Text(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["employee_id"],
            ["employee.id"],
            name=op.f("fk_profile_change_employee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_profile_change_entity_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile_change")),
    )
    op.create_index(
        "ix_profile_change_unacknowledged",
        "profile_change",
        ["entity_id", "changed_at"],
        unique=False,
        postgresql_where=sa.text("acknowledged_at IS NULL"),
    )
    op.add_column("employee", sa.Column("address", sa.Text(), server_default="", nullable=False))
    op.add_column("employee", sa.Column("phone", sa.Text(), server_default="", nullable=False))
    op.add_column("employee", sa.Column("iban", sa.Text(), server_default="", nullable=False))
    op.add_column(
        "employee", sa.Column("emergency_contact", sa.Text(), server_default="", nullable=False)
    )
    op.add_column("employee", sa.Column("marital_status", sa.String(32), nullable=True))
    op.add_column("employee", sa.Column("birth_date", sa.Date(), nullable=True))
    op.add_column("employee", sa.Column("ahv_number", sa.Text(), server_default="", nullable=False))
    op.add_column(
        "employee", sa.Column("child_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "employee", sa.Column("schedule_version", sa.Integer(), server_default="0", nullable=False)
    )
    op.create_index(
        "uq_working_time_model_name",
        "working_time_model",
        ["entity_id", sa.literal_column("lower(name)")],
        unique=True,
    )

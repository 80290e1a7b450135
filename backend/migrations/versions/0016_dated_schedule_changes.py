"""The day from which a schedule has changed, and the earlier locations of an employee."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column(
        "employee", sa.Column("earlier_locations", JSONB(), server_default="[]", nullable=False)
    )
    op.add_column("employee", sa.Column("schedule_change_date", sa.Date()))
    op.execute("""
        DELETE FROM balance_checkpoint USING employee
        WHERE employee.id = employee_id
            AND employee.schedule_version <> balance_checkpoint.schedule_version
    """)
    op.drop_column("balance_checkpoint", "schedule_version")
    op.drop_column("employee", "schedule_version")

"""A deleted account and its memberships have an empty e-mail address."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    has_email = sa.text("email <> ''")
    op.drop_constraint("uq_user_account_email", "user_account")
    op.create_index(
        "uq_user_account_email", "user_account", ["email"], unique=True, postgresql_where=has_email
    )
    op.drop_constraint("uq_membership_entity_id_email", "membership")
    op.create_index(
        "uq_membership_entity_id_email",
        "membership",
        ["entity_id", "email"],
        unique=True,
        postgresql_where=has_email,
    )
    op.create_index("ix_membership_entity_id", "membership", ["entity_id"])

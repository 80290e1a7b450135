"""Indexes for the documents that a member sees, and for the notifications about a record."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_index(
        "ix_document_readers",
        "document",
        ["entity_id", "uploaded_by", "visible_roles", "visible_user_ids", "approver_ids"],
        postgresql_using="gin",
        postgresql_where=sa.text("purpose = 'general'"),
    )
    op.execute("""
        UPDATE notification
        SET link = link
            || jsonb_build_object('id', concat_ws('_', link->>'employee_id', link->>'week'))
        WHERE link->>'purpose' = 'week'
    """)
    op.create_index(
        "ix_notification_unread_link",
        "notification",
        ["link"],
        postgresql_where=sa.text("read_at IS NULL"),
    )

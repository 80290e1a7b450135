"""Extraction."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "extraction",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("ai_status", sa.String(32), nullable=False),
        sa.Column("failure_reason", sa.String(32), nullable=True),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("fk_extraction_document_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["entity_id"], ["entity.id"], name=op.f("fk_extraction_entity_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_extraction")),
        sa.UniqueConstraint("document_id", name=op.f("uq_extraction_document_id")),
    )
    op.create_index(
        op.f("ix_extraction_entity_id_kind_created_at_id"),
        "extraction",
        ["entity_id", "kind", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_extraction_enqueued_at"),
        "extraction",
        ["enqueued_at"],
        postgresql_where=sa.text("ai_status = 'pending'"),
    )

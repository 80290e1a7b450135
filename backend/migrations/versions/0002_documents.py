"""Documents."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "document_folder",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["user_account.id"], name=op.f("fk_document_folder_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_document_folder_entity_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_folder")),
        sa.UniqueConstraint(
            "entity_id",
            "created_by",
            "path",
            name=op.f("uq_document_folder_entity_id_created_by_path"),
        ),
    )
    op.create_table(
        "document",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("folder", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("visible_roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("visible_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("approver_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_claimed", sa.Boolean(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("preview_status", sa.String(32), nullable=False),
        sa.Column("preview_attempt_count", sa.Integer(), nullable=False),
        sa.Column("preview_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["entity_id"], ["entity.id"], name=op.f("fk_document_entity_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["location.id"], name=op.f("fk_document_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["user_account.id"], name=op.f("fk_document_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document")),
    )
    op.create_index(
        op.f("ix_document_entity_id_purpose_folder_uploaded_at_id"),
        "document",
        ["entity_id", "purpose", "folder", "uploaded_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_document_entity_id_purpose_uploaded_at_id"),
        "document",
        ["entity_id", "purpose", "uploaded_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_document_entity_id_sha256"), "document", ["entity_id", "sha256"], unique=False
    )
    op.create_index(
        op.f("ix_document_preview_due_at"),
        "document",
        ["preview_due_at"],
        unique=False,
        postgresql_where=sa.text("preview_status = 'pending'"),
    )
    op.create_index(
        op.f("ix_document_purpose_uploaded_at"),
        "document",
        ["purpose", "uploaded_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_claimed"),
    )

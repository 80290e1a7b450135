"""Approvals, and the indexes for the filters of the audit log."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "approval_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("open_approver_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'pending') = (open_approver_id IS NOT NULL)",
            name=op.f("ck_approval_request_pending_has_approver"),
        ),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entity.id"], name=op.f("fk_approval_request_entity_id")
        ),
        sa.ForeignKeyConstraint(
            ["open_approver_id"],
            ["user_account.id"],
            name=op.f("fk_approval_request_open_approver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["user_account.id"], name=op.f("fk_approval_request_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approval_request")),
    )
    op.create_index(
        op.f("ix_approval_request_entity_id_created_at_id"),
        "approval_request",
        ["entity_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_approval_request_entity_id_status_created_at_id"),
        "approval_request",
        ["entity_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "approval_step",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=False),
        sa.Column("decision", sa.String(32), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["user_account.id"], name=op.f("fk_approval_step_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["approval_request.id"], name=op.f("fk_approval_step_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approval_step")),
        sa.UniqueConstraint("request_id", "order", name=op.f("uq_approval_step_request_id_order")),
    )
    op.create_index(
        op.f("ix_approval_step_approver_id"), "approval_step", ["approver_id"], unique=False
    )
    op.create_table(
        "approval_document",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["document.id"], name=op.f("fk_approval_document_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["approval_request.id"], name=op.f("fk_approval_document_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "document_id", name=op.f("pk_approval_document")),
    )
    op.create_index(
        op.f("ix_approval_document_document_id"), "approval_document", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_event_entity_id_actor_id_at"),
        "audit_event",
        ["entity_id", "actor_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_event_entity_id_at"), "audit_event", ["entity_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_event_entity_id_object_type_at"),
        "audit_event",
        ["entity_id", "object_type", "at"],
        unique=False,
    )

"""All records and files of an entity. A test fails for a table that is not named here."""

from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select

from rappo.accounts.models import User
from rappo.core.database import Base
from rappo.entities.models import Entity, Membership
from rappo.exports.context import ExportContext
from rappo.exports.data_archive import RowStatement, write_data_archive

# Tables with an entity_id column.
ENTITY_TABLES = (
    "approval_request",
    "audit_chain",
    "audit_event",
    "balance_adjustment",
    "cash_book",
    "cash_entry",
    "category",
    "clock_event",
    "comment",
    "creditor_invoice",
    "document",
    "document_folder",
    "employee",
    "employment_contract",
    "export",
    "extraction",
    "holiday_override",
    "leave_adjustment",
    "leave_request",
    "location",
    "membership",
    "month_close",
    "notification",
    "payment_type",
    "profile_change",
    "report",
    "revenue_day",
    "revenue_type",
    "season",
    "task",
    "time_entry",
    "week",
    "working_time_model",
)
# Tables that belong to an entity through their parent table.
PARENT_TABLES = {
    "approval_document": "approval_request",
    "approval_step": "approval_request",
    "exported_invoice": "export",
    "pause": "time_entry",
    "report_certificate": "report",
    "revenue_line": "revenue_day",
    "task_document": "task",
}
# The value is the reason.
EXCLUDED_TABLES = {
    "balance_checkpoint": "cache of week figures",
    "cash_month": "cache of cash entries",
    "link_token": "secret",
    "notification_settings": "belongs to a user",
    "outgoing_mail": "holds link tokens",
    "revenue_month_total": "cache of revenue lines",
    "user_session": "secret",
}


def write_entity_data(context: ExportContext, file: BinaryIO) -> None:
    entity_id = context.actor.entity_id
    statements = {name: _select_rows(name, entity_id) for name in (*ENTITY_TABLES, *PARENT_TABLES)}
    statements["entity"] = select(Entity.__table__).where(Entity.id == entity_id)
    statements["user_account"] = (
        select(User.id, User.first_name, User.last_name)
        .join(Membership)
        .where(Membership.entity_id == entity_id)
    )
    write_data_archive(context, file, statements)


def _select_rows(table_name: str, entity_id: UUID) -> RowStatement:
    table = Base.metadata.tables[table_name]
    if table_name not in PARENT_TABLES:
        return select(table).where(table.c.entity_id == entity_id)
    parent = Base.metadata.tables[PARENT_TABLES[table_name]]
    return select(table).join(parent).where(parent.c.entity_id == entity_id)

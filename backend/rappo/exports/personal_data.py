"""The records about a user, in all entities.

A former member gets their employment records and their own words, but no business records.
"""

from typing import BinaryIO
from uuid import UUID

from sqlalchemy import Select, or_, select

from rappo.absences.models import Report
from rappo.accounts.models import User
from rappo.core.database import Base
from rappo.documents.models import Document, DocumentPurpose
from rappo.employees.models import Employee
from rappo.entities.models import Entity, Membership
from rappo.entities.queries import select_user_memberships
from rappo.exports.context import ExportContext
from rappo.exports.data_archive import RowStatement, write_data_archive
from rappo.notifications.models import Notification
from rappo.notifications.queries import select_visible_notifications
from rappo.tasks.models import Task
from rappo.timekeeping.models import Pause, TimeEntry

TABLES = Base.metadata.tables
# Tables with an employee_id column.
EMPLOYEE_TABLES = (
    "balance_adjustment",
    "clock_event",
    "employment_contract",
    "leave_adjustment",
    "leave_request",
    "profile_change",
    "report",
    "time_entry",
    "week",
)
# The column that refers to the user, by table.
USER_COLUMNS = {
    "approval_step": "approver_id",
    "audit_event": "actor_id",
    "comment": "author_id",
    "membership": "user_id",
    "notification_settings": "user_id",
    "user_account": "id",
}
# The payload of an audit event describes other people's records too.
OMITTED_COLUMNS = {"password_hash", "payload", "hash"}

Statements = dict[str, RowStatement]


def write_personal_data(context: ExportContext, file: BinaryIO) -> None:
    user = context.user
    entity_ids = select(Membership.entity_id).where(Membership.user_id == user.id)
    statements: Statements = {
        **_select_user_rows(user),
        **_select_employment_rows(user),
        "entity": select(Entity.id, Entity.name).where(Entity.id.in_(entity_ids)),
        "notification": select_visible_notifications(user).with_only_columns(
            Notification.__table__
        ),
        "task": select(Task.__table__).where(
            Task.entity_id.in_(_select_active_entity_ids(user)),
            or_(Task.creator_id == user.id, Task.assignee_id == user.id),
        ),
        "document": _select_documents(user),
    }
    write_data_archive(context, file, statements)


def _select_user_rows(user: User) -> Statements:
    return {
        name: select(
            *(column for column in TABLES[name].c if column.name not in OMITTED_COLUMNS)
        ).where(TABLES[name].c[column_name] == user.id)
        for name, column_name in USER_COLUMNS.items()
    }


def _select_employment_rows(user: User) -> Statements:
    employee_ids = _select_employee_ids(user)
    statements: Statements = {
        name: select(TABLES[name]).where(TABLES[name].c.employee_id.in_(employee_ids))
        for name in EMPLOYEE_TABLES
    }
    statements["employee"] = select(Employee.__table__).where(Employee.id.in_(employee_ids))
    statements["pause"] = (
        select(Pause.__table__).join(TimeEntry).where(TimeEntry.employee_id.in_(employee_ids))
    )
    statements["report_certificate"] = _select_certificates(user)
    return statements


def _select_documents(user: User) -> RowStatement:
    """Select the user's certificates, and the documents uploaded by or shared by name with them."""
    is_personal_document = (
        Document.entity_id.in_(_select_active_entity_ids(user))
        & (Document.purpose == DocumentPurpose.GENERAL)
        & ((Document.uploaded_by == user.id) | Document.visible_user_ids.contains([user.id]))
    )
    certificate_ids = _select_certificates(user).with_only_columns(
        TABLES["report_certificate"].c.document_id
    )
    document_ids = select(Document.id).where(is_personal_document).union(certificate_ids)
    columns = Document.__table__.c[
        "id", "entity_id", "purpose", "folder", "name", "mime", "sha256", "uploaded_at"
    ]
    return select(*columns).where(Document.id.in_(document_ids))


def _select_certificates(user: User) -> RowStatement:
    certificates = select(TABLES["report_certificate"]).join(Report)
    return certificates.where(Report.employee_id.in_(_select_employee_ids(user)))


def _select_employee_ids(user: User) -> Select[UUID]:
    return select(Employee.id).join(Employee.membership).where(Membership.user_id == user.id)


def _select_active_entity_ids(user: User) -> Select[UUID]:
    return select_user_memberships(user).with_only_columns(Membership.entity_id)

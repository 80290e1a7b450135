"""What each role may do. Rules that depend on the row are in the `select_visible_*` queries."""

from enum import StrEnum, auto


class Role(StrEnum):
    ADMIN = auto()
    TRUSTEE = auto()
    MANAGER = auto()
    EMPLOYEE = auto()


class Permission(StrEnum):
    MANAGE_ENTITY = auto()
    READ_EMPLOYEES = auto()
    READ_PAYROLL = auto()
    TRACK_TIME = auto()
    APPROVE_TIME = auto()
    READ_ALL_TASKS = auto()
    RAISE_APPROVALS = auto()
    READ_AUDIT_LOG = auto()
    USE_CASH_BOOK = auto()
    MANAGE_ACCOUNTING = auto()
    READ_REVENUE = auto()
    WRITE_REVENUE = auto()


ROLE_PERMISSIONS = {
    Role.ADMIN: list(Permission),
    Role.TRUSTEE: [
        Permission.READ_EMPLOYEES,
        Permission.READ_PAYROLL,
        Permission.READ_ALL_TASKS,
        Permission.RAISE_APPROVALS,
        Permission.READ_AUDIT_LOG,
        Permission.USE_CASH_BOOK,
        Permission.MANAGE_ACCOUNTING,
        Permission.READ_REVENUE,
    ],
    Role.MANAGER: [
        Permission.READ_EMPLOYEES,
        Permission.TRACK_TIME,
        Permission.APPROVE_TIME,
        Permission.USE_CASH_BOOK,
        Permission.READ_REVENUE,
        Permission.WRITE_REVENUE,
    ],
    Role.EMPLOYEE: [Permission.TRACK_TIME],
}

"""The areas by which the audit log is filtered."""

from enum import StrEnum, auto
from functools import cache

from rappo.core.database import Base


class AuditArea(StrEnum):
    APPROVALS = auto()
    DOCUMENTS = auto()
    FINANCE = auto()
    TIME = auto()
    PEOPLE = auto()
    TASKS = auto()
    COMPANY = auto()


# A record belongs to the area of the package that defines its model, or else to COMPANY.
AREAS_BY_PACKAGE = {
    "approvals": AuditArea.APPROVALS,
    "documents": AuditArea.DOCUMENTS,
    "accounting": AuditArea.FINANCE,
    "cash": AuditArea.FINANCE,
    "creditors": AuditArea.FINANCE,
    "revenue": AuditArea.FINANCE,
    "timekeeping": AuditArea.TIME,
    "absences": AuditArea.PEOPLE,
    "employees": AuditArea.PEOPLE,
    "tasks": AuditArea.TASKS,
}


def get_area(object_type: str) -> AuditArea:
    return _get_areas_by_table().get(object_type, AuditArea.COMPANY)


def list_object_types(area: AuditArea) -> list[str]:
    return [table for table, table_area in _get_areas_by_table().items() if table_area is area]


@cache
def _get_areas_by_table() -> dict[str, AuditArea]:
    models = [mapper.class_ for mapper in Base.registry.mappers]
    return {
        model.__tablename__: AREAS_BY_PACKAGE.get(model.__module__.split(".")[1], AuditArea.COMPANY)
        for model in models
    }

from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from rappo.core.array_parameters import build_id_filter
from rappo.core.database import Base, session
from rappo.core.errors import NotFoundError
from rappo.core.records import get_record
from rappo.employees.models import Employee, WorkingTimeModel
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import execute_for_actor
from rappo.entities.models import Membership
from rappo.entities.permissions import Role

EMPLOYEE_SORT_COLUMNS = (Employee.first_name, Employee.last_name, Employee.id)

ModelT = TypeVar("ModelT", bound=Base)


def select_visible_employees(actor: Actor) -> Select[Employee]:
    return _select_without_contracts(actor).options(selectinload(Employee.contracts))


def _select_without_contracts(actor: Actor) -> Select[Employee]:
    statement = (
        select(Employee)
        .join(Employee.membership)
        .options(contains_eager(Employee.membership))
        .where(Employee.entity_id == actor.entity_id)
    )
    is_own_record = Employee.membership_id == actor.membership.id
    if actor.role is Role.EMPLOYEE:
        return statement.where(is_own_record)
    if actor.role is Role.MANAGER:
        return statement.where(is_own_record | Membership.location_ids.overlap(actor.location_ids))
    return statement


def select_visible_employee_ids(actor: Actor) -> Select[UUID]:
    return _select_without_contracts(actor).with_only_columns(Employee.id)


def select_employee_records(actor: Actor, model: type[ModelT]) -> Select[ModelT]:
    """Select the rows of `model` whose `employee_id` is that of a visible employee."""
    columns = model.__table__.c
    statement = select(model).where(columns.entity_id == actor.entity_id)
    if actor.role in (Role.ADMIN, Role.TRUSTEE):
        return statement
    return statement.where(columns.employee_id.in_(select_visible_employee_ids(actor)))


def get_employee(actor: Actor, employee_id: UUID | None, *, lock: bool = False) -> Employee:
    """Return a visible employee, or the actor's own record if `employee_id` is None.

    `lock` serializes all writes to the employee's records until the commit.
    """
    employee: Employee | None = (
        execute_for_actor(
            actor,
            _select_employee,
            lock,
            employee_id=employee_id,
            membership_id=None if employee_id else actor.membership.id,
        )
        .unique()
        .scalar_one_or_none()
    )
    if employee is None:
        raise NotFoundError(f"employee {employee_id or 'of the caller'} not found")
    return employee


def _select_employee(actor: Actor, lock: bool) -> Select[Employee]:
    has_id = Employee.id == bindparam("employee_id")
    has_membership = Employee.membership_id == bindparam("membership_id")
    statement = _select_without_contracts(actor).where(has_id | has_membership)
    if lock:
        # Joined contracts would be those from before the wait for the lock.
        return statement.with_for_update(of=Employee, key_share=True)
    return statement.options(joinedload(Employee.contracts))


def load_employees(actor: Actor, employee_ids: Collection[UUID]) -> dict[UUID, Employee]:
    """Return the visible ones among `employee_ids` by id, in the order of their names."""
    rows = execute_for_actor(actor, _select_employees_by_id, employee_ids=employee_ids)
    return {employee.id: employee for employee in rows.unique().scalars()}


def _select_employees_by_id(actor: Actor) -> Select[Employee]:
    return (
        _select_without_contracts(actor)
        .where(build_id_filter(Employee.id, "employee_ids"))
        .options(joinedload(Employee.contracts))
        .order_by(*EMPLOYEE_SORT_COLUMNS)
    )


def find_employee_by_membership(membership: Membership) -> Employee | None:
    return session.scalar(select(Employee).where(Employee.membership_id == membership.id))


def get_working_time_model(entity_id: UUID, model_id: UUID | None) -> WorkingTimeModel:
    """Return a model, or the default one if `model_id` is None, locked against deletion."""
    statement = select(WorkingTimeModel).where(WorkingTimeModel.entity_id == entity_id)
    statement = statement.with_for_update(read=True, key_share=True)
    if model_id:
        return get_record(statement, model_id)
    return session.scalars(statement.where(WorkingTimeModel.is_default)).one()

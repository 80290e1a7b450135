"""The import of employees with their contracts, opening balances and invites."""

from decimal import Decimal
from functools import partial
from typing import Any

from sqlalchemy import select

from rappo.absences.leave_adjustments import create_leave_adjustment
from rappo.absences.leave_days import calculate_entitlement, round_days
from rappo.absences.models import LeaveAccount, LeaveAdjustmentKind
from rappo.audit.services import record_audit_event
from rappo.core.database import session
from rappo.core.errors import UnprocessableError
from rappo.core.records import apply_changes
from rappo.core.threads import run_in_thread
from rappo.core.translations import Language
from rappo.employees.contracts import TERM_NAMES
from rappo.employees.memberships import set_end_date
from rappo.employees.models import Employee, WorkingTimeModel
from rappo.employees.work_calendar import WorkCalendar, load_work_calendar
from rappo.entities.actor import Actor
from rappo.entities.memberships import lock_memberships
from rappo.entities.models import Location, Membership, MembershipStatus
from rappo.entities.queries import select_visible_locations
from rappo.imports.employee_rows import (
    PROFILE_FIELDS,
    EmployeeContext,
    EmployeeRow,
    build_employee_columns,
    plan_employee_rows,
)
from rappo.imports.plans import ImportPlan, SkipReason
from rappo.imports.templates import build_template
from rappo.imports.vocabulary import get_label
from rappo.onboarding.invites import create_invite
from rappo.timekeeping.adjustments import create_adjustment
from rappo.timekeeping.models import AdjustmentKind

# Each new employee gets a mail, and the entity's memberships stay locked during the import.
MAX_INVITE_COUNT = 500
INVITE_KEYS = ("email", "role", "language", "first_name", "last_name", "start_date", *TERM_NAMES)


def build_employee_template(actor: Actor, language: Language) -> bytes:
    columns = build_employee_columns(_load_context(actor, language))
    return build_template(get_label("texts", "employees", language), columns, language)


def plan_employee_import(actor: Actor, data: bytes, language: Language) -> ImportPlan[EmployeeRow]:
    context = _load_context(actor, language)
    plan = run_in_thread(plan_employee_rows, data, context)
    if plan.new_count > MAX_INVITE_COUNT:
        message = f"new_count is {plan.new_count}, expected <= {MAX_INVITE_COUNT}"
        raise UnprocessableError("import_too_many_invites", message, max=MAX_INVITE_COUNT)
    return plan


def import_employees(actor: Actor, data: bytes, language: Language) -> ImportPlan[EmployeeRow]:
    lock_memberships(actor.entity_id)
    plan = plan_employee_import(actor, data, language)
    plan.check_valid()
    calendar = load_work_calendar(actor.entity)
    note = get_label("texts", "adjustment_note", language)
    for row in plan.new_rows:
        employee = _invite_employee(actor, row.values)
        _open_time_balance(actor, employee, row.values, note)
        for account in LeaveAccount:
            _open_leave_balance(
                actor, employee, row.values, note, account=account, calendar=calendar
            )
    if plan.new_rows:
        record_audit_event(actor, actor.entity, "employees_imported", row_count=plan.new_count)
    return plan


def _load_context(actor: Actor, language: Language) -> EmployeeContext:
    locations = select_visible_locations(actor).where(Location.active).order_by(Location.name)
    models = select(WorkingTimeModel).filter_by(entity_id=actor.entity_id).order_by("name")
    return EmployeeContext(
        language=language,
        location_ids_by_name={item.name: item.id for item in session.scalars(locations)},
        model_ids_by_name={item.name: item.id for item in session.scalars(models)},
        skip_reasons_by_email=_load_skip_reasons(actor),
    )


def _load_skip_reasons(actor: Actor) -> dict[str, SkipReason]:
    """A leaver is skipped too, so that an outdated file cannot restore their access."""
    statement = (
        select(Membership, Employee.id)
        .outerjoin(Employee, Employee.membership_id == Membership.id)
        .where(Membership.entity_id == actor.entity_id)
    )
    skip_reasons = {}
    for membership, employee_id in session.execute(statement):
        if membership.effective_status is not MembershipStatus.REMOVED:
            skip_reasons[membership.email] = SkipReason.MEMBER_EXISTS
        elif employee_id:
            skip_reasons[membership.email] = SkipReason.FORMER_EMPLOYEE
    return skip_reasons


def _invite_employee(actor: Actor, values: dict[str, Any]) -> Employee:
    invite_values = {key: values[key] for key in INVITE_KEYS if key in values}
    membership = create_invite(actor, location_ids=values["location"], **invite_values)
    employee = session.scalars(select(Employee).filter_by(membership_id=membership.id)).one()
    apply_changes(employee, {key: values[key] for key in PROFILE_FIELDS if key in values})
    if "end_date" in values:
        set_end_date(actor, employee, values["end_date"])
    return employee


def _open_time_balance(actor: Actor, employee: Employee, values: dict[str, Any], note: str) -> None:
    if "balance_minutes" in values:
        create_adjustment(
            actor,
            employee_id=employee.id,
            kind=AdjustmentKind.OPENING,
            day=values["balance_date"],
            minutes=values["balance_minutes"],
            note=note,
        )


def _open_leave_balance(
    actor: Actor,
    employee: Employee,
    values: dict[str, Any],
    note: str,
    *,
    account: LeaveAccount,
    calendar: WorkCalendar,
) -> None:
    """Record the carried days, and as a correction the leave that was taken before the import."""
    year = values["balance_date"].year
    carried_days = values.get(f"{account}_carried")
    remaining_days = values.get(f"{account}_remaining")
    if carried_days is None and remaining_days is None:
        return
    opening_days = carried_days or Decimal(0)
    add_adjustment = partial(
        create_leave_adjustment, actor, employee.id, account=account, year=year, reason=note
    )
    add_adjustment(kind=LeaveAdjustmentKind.OPENING, days=opening_days)
    if remaining_days is not None:
        entitled_days = round_days(calculate_entitlement(employee, calendar, account, year))
        if correction_days := remaining_days - opening_days - entitled_days:
            add_adjustment(kind=LeaveAdjustmentKind.CORRECTION, days=correction_days)

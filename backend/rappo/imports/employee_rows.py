"""The columns of an employee file, and the plan for its rows."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date
from functools import partial
from typing import Any
from uuid import UUID

from marshmallow import fields

from rappo.absences.schemas import MIN_BALANCE_YEAR, Days
from rappo.core.dates import get_current_week_start, get_today, get_week_start
from rappo.core.fields import DecimalString, Email, build_validation_error
from rappo.core.translations import Language
from rappo.employees.employment import DEFAULT_TERMS
from rappo.employees.fields import VacationWeeks, WeeklyHours
from rappo.employees.models import MaritalStatus, PayType
from rappo.employees.schemas import ProfileUpdateSchema
from rappo.entities.permissions import Role
from rappo.imports.plans import ImportPlan, PlannedRow, SkipReason
from rappo.imports.reading import numbers
from rappo.imports.reading.cells import Cell, format_cell
from rappo.imports.reading.columns import Column
from rappo.imports.reading.dates import parse_date
from rappo.imports.reading.tables import ParsedRow, Table, read_table
from rappo.imports.vocabulary import Choices, build_column, build_enum_choices
from rappo.timekeeping.balance_schemas import MAX_ADJUSTMENT_MINUTES

MIN_FULL_TIME_HOURS = 40
MAX_BALANCE_HOURS = MAX_ADJUSTMENT_MINUTES // 60
BALANCE_HOURS_FIELD = DecimalString(f"-{MAX_BALANCE_HOURS}", str(MAX_BALANCE_HOURS))
PROFILE_FIELDS = ProfileUpdateSchema().fields


@dataclass(frozen=True)
class EmployeeContext:
    language: Language
    location_ids_by_name: Mapping[str, UUID]
    model_ids_by_name: Mapping[str, UUID]
    skip_reasons_by_email: Mapping[str, SkipReason]


@dataclass(frozen=True)
class EmployeeRow(PlannedRow):
    values: dict[str, Any]


def build_employee_columns(context: EmployeeContext) -> list[Column]:
    language = context.language
    define_column = partial(build_column, language)
    locations = Choices(context.location_ids_by_name)
    parse_days = _build_parser(Days(), numbers.parse_days)

    def define_choice_column(key: str, choices: Choices[Any]) -> Column:
        return define_column(key, choices.parse_choice, options=choices.names)

    def define_text_column(key: str) -> Column:
        field = PROFILE_FIELDS[key]
        return define_column(key, _build_parser(field), is_required=field.required)

    return [
        define_text_column("first_name"),
        define_text_column("last_name"),
        define_column("email", _build_parser(Email()), is_required=True),
        define_choice_column("role", build_enum_choices("roles", Role, language)),
        define_column("location", locations.parse_choices, options=locations.names),
        define_choice_column("language", build_enum_choices("languages", Language, language)),
        define_column("start_date", parse_date),
        define_column("end_date", parse_date),
        define_choice_column("pay_type", build_enum_choices("pay_types", PayType, language)),
        define_column("workload_pct", numbers.parse_workload),
        define_choice_column("working_time_model_id", Choices(context.model_ids_by_name)),
        define_column("weekly_hours", _build_parser(WeeklyHours(), numbers.parse_hours)),
        define_column("vacation_weeks", _build_parser(VacationWeeks(), numbers.parse_weeks)),
        define_column("balance_date", parse_date),
        define_column("balance_minutes", _parse_balance_minutes),
        define_column("vacation_carried", parse_days),
        define_column("vacation_remaining", parse_days),
        define_column("holiday_leave_remaining", parse_days),
        define_text_column("phone"),
        define_text_column("address"),
        define_column("birth_date", _build_parser(PROFILE_FIELDS["birth_date"], parse_date)),
        define_text_column("ahv_number"),
        define_text_column("iban"),
        define_choice_column(
            "marital_status", build_enum_choices("marital_statuses", MaritalStatus, language)
        ),
        define_column("child_count", _parse_child_count),
    ]


def plan_employee_rows(data: bytes, context: EmployeeContext) -> ImportPlan[EmployeeRow]:
    table = read_table(data, build_employee_columns(context), "email")
    table.reject_duplicates("email")
    location_ids = list(context.location_ids_by_name.values())
    default_values: dict[str, Any] = DEFAULT_TERMS | {
        "role": Role.EMPLOYEE,
        "location": location_ids if len(location_ids) == 1 else [],
        "start_date": get_current_week_start(),
    }
    valid_rows = []
    for row in (row for row in table.rows if not row.errors):
        row.values = default_values | row.values
        skip_reason = _get_skip_reason(row, context)
        if skip_reason is None:
            _resolve_balance_date(table, row)
            _check_weekly_hours(table, row)
            if "end_date" in row.values:
                table.check_date_range(row, "end_date", row.values["start_date"], date.max)
        if not row.errors:
            valid_rows.append(EmployeeRow(row.source.number, skip_reason, row.values))
    return ImportPlan(table, valid_rows)


def _build_parser(
    field: fields.Field[Any], parse_cell: Callable[[Cell], object] = format_cell
) -> Callable[[Cell], Any]:
    """Return a parser that validates the result of `parse_cell` with the API's `field`."""
    return lambda cell: field.deserialize(str(parse_cell(cell)))


def _parse_balance_minutes(cell: Cell) -> int:
    return round(BALANCE_HOURS_FIELD.deserialize(str(numbers.parse_hours(cell))) * 60)


def _parse_child_count(cell: Cell) -> Any:
    return PROFILE_FIELDS["child_count"].deserialize(numbers.parse_integer(cell))


def _get_skip_reason(row: ParsedRow, context: EmployeeContext) -> SkipReason | None:
    if skip_reason := context.skip_reasons_by_email.get(row.values["email"]):
        return skip_reason
    has_left = row.values.get("end_date", date.max) <= get_today()
    return SkipReason.FORMER_EMPLOYEE if has_left else None


def _check_weekly_hours(table: Table, row: ParsedRow) -> None:
    """Reject 33.6 hours beside 80%, because the workload would reduce them a second time."""
    hours, workload_pct = row.values.get("weekly_hours"), row.values["workload_pct"]
    if hours is None or "100" in table.get_title("weekly_hours"):
        return
    full_time_hours = round(hours * 100 / workload_pct, 2)
    if hours < MIN_FULL_TIME_HOURS <= full_time_hours:
        message = f"weekly_hours is {hours}, expected {full_time_hours} if it includes workload_pct"
        error = build_validation_error("ambiguous_weekly_hours", message)
        table.add_error(row, "weekly_hours", error)


def _resolve_balance_date(table: Table, row: ParsedRow) -> None:
    """Default to the latest date, because each workday after it without entries is a deficit."""
    start_date = row.values["start_date"]
    first_day = max(get_week_start(start_date), date(MIN_BALANCE_YEAR, 1, 1))
    last_day = max(get_today(), start_date)
    row.values.setdefault("balance_date", last_day)
    table.check_date_range(row, "balance_date", first_day, last_day)

from uuid import uuid4

from tests.access.table import ALL_ROLES, STAFF_ROLES, ExampleRequest, allow_roles
from tests.support import timekeeping
from tests.support.balances import build_adjustment, create_adjustment, get_month_path
from tests.support.timekeeping import build_entry, create_entry, format_timestamp, get_week_path

WEEK = "2027-W09"


@allow_roles(*STAFF_ROLES)
def get_clock(company):
    return ExampleRequest("/clock")


@allow_roles(*STAFF_ROLES)
def create_clock_event(company):
    occurred_at = format_timestamp("2027-03-11 08:00")
    return ExampleRequest(
        "/clock/events", {"id": uuid4().hex, "action": "start", "occurred_at": occurred_at}
    )


@allow_roles(*ALL_ROLES)
def list_time_entries(company):
    return ExampleRequest(f"/time-entries?employee_id={company.employee.employee_id}")


@allow_roles(*STAFF_ROLES)
def create_time_entry(company):
    body = build_entry("2027-03-01", employee_id=company.employee.employee_id)
    return ExampleRequest("/time-entries", body)


@allow_roles(*STAFF_ROLES)
def update_time_entry(company):
    entry = create_entry(company.employee, "2027-03-01")
    return ExampleRequest(f"/time-entries/{entry['id']}", build_entry("2027-03-02", version=1))


@allow_roles(*STAFF_ROLES)
def delete_time_entry(company):
    return ExampleRequest(f"/time-entries/{create_entry(company.employee, '2027-03-01')['id']}")


@allow_roles(*ALL_ROLES)
def list_weeks(company):
    return ExampleRequest(f"/weeks?employee_id={company.employee.employee_id}")


@allow_roles(*ALL_ROLES)
def get_week(company):
    return ExampleRequest(get_week_path(company.employee, WEEK))


@allow_roles(*STAFF_ROLES)
def submit_week(company):
    return ExampleRequest(f"{get_week_path(company.employee, WEEK)}/submit")


@allow_roles("admin", "manager")
def approve_week(company):
    return ExampleRequest(f"{get_week_path(company.employee, WEEK)}/approve")


@allow_roles("admin", "manager")
def approve_weeks(company):
    week = timekeeping.get_week(company.employee, WEEK)
    return ExampleRequest("/week-approvals", {"weeks": [{"id": week["id"]}]})


@allow_roles("admin", "manager")
def return_week(company):
    return ExampleRequest(f"{get_week_path(company.employee, WEEK)}/return", {"comment": "Check"})


@allow_roles("admin")
def reopen_week(company):
    timekeeping.approve_week(company.admin, company.employee, WEEK)
    return ExampleRequest(f"{get_week_path(company.employee, WEEK)}/reopen", {"comment": "Check"})


@allow_roles(*ALL_ROLES)
def get_employee_month(company):
    return ExampleRequest(get_month_path(company.employee, "2027-03"))


@allow_roles(*ALL_ROLES)
def get_monthly_statement(company):
    return ExampleRequest(f"{get_month_path(company.employee, '2027-03')}/statement")


@allow_roles(*ALL_ROLES)
def list_balance_adjustments(company):
    return ExampleRequest(f"/balance-adjustments?employee_id={company.employee.employee_id}")


@allow_roles("admin")
def create_balance_adjustment(company):
    body = build_adjustment(employee_id=company.employee.employee_id)
    return ExampleRequest("/balance-adjustments", body)


@allow_roles("admin")
def update_balance_adjustment(company):
    path = f"/balance-adjustments/{create_adjustment(company)['id']}"
    return ExampleRequest(path, build_adjustment(minutes=60, version=1))


@allow_roles("admin")
def delete_balance_adjustment(company):
    return ExampleRequest(f"/balance-adjustments/{create_adjustment(company)['id']}")


@allow_roles("admin")
def list_running_leaver_entries(company):
    return ExampleRequest("/running-leaver-entries")

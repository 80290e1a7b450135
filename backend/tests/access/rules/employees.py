from tests.access.table import ALL_ROLES, ExampleRequest, allow_roles
from tests.support.api import get_body, get_items
from tests.support.employees import (
    IBAN,
    build_working_time_model,
    get_default_model,
    get_employee_path,
    patch_profile,
    post_contract,
    post_working_time_model,
)


@allow_roles(*ALL_ROLES)
def list_employees(company):
    return ExampleRequest("/employees")


@allow_roles(*ALL_ROLES)
def get_employee(company):
    return ExampleRequest(get_employee_path(company.employee))


@allow_roles("admin", "employee")
def update_profile(company):
    path = get_employee_path(company.employee)
    version = get_body(company.admin.get(path))["version"]
    return ExampleRequest(path, {"version": version, "iban": IBAN})


@allow_roles("admin")
def update_membership(company):
    path = get_employee_path(company.employee)
    version = get_body(company.admin.get(path))["version"]
    body = {"version": version, "role": "admin", "location_ids": []}
    return ExampleRequest(f"{path}/membership", body)


@allow_roles("admin")
def remove_employee(company):
    path = f"{get_employee_path(company.employee)}/remove"
    return ExampleRequest(path, {"end_date": "2027-03-31"})


@allow_roles("admin")
def cancel_employee_removal(company):
    return ExampleRequest(f"{get_employee_path(company.employee)}/cancel-removal")


@allow_roles("admin")
def create_contract(company):
    path = f"{get_employee_path(company.employee)}/contracts"
    return ExampleRequest(path, {"valid_from": "2027-03-01", "workload_pct": 80})


@allow_roles("admin")
def delete_contract(company):
    contract = get_body(post_contract(company.admin, company.employee, "2027-03-01"))
    return ExampleRequest(f"{get_employee_path(company.employee)}/contracts/{contract['id']}")


@allow_roles("admin", "trustee")
def list_profile_changes(company):
    return ExampleRequest("/profile-changes")


@allow_roles("admin")
def acknowledge_profile_change(company):
    patch_profile(company.employee, iban=IBAN)
    [change] = get_items(company.admin.get("/profile-changes"))
    return ExampleRequest(f"/profile-changes/{change['id']}/acknowledge")


@allow_roles("admin")
def list_working_time_presets(company):
    return ExampleRequest("/working-time-presets")


@allow_roles("admin")
def list_working_time_models(company):
    return ExampleRequest("/working-time-models")


@allow_roles("admin")
def create_working_time_model(company):
    return ExampleRequest("/working-time-models", build_working_time_model())


@allow_roles("admin")
def update_working_time_model(company):
    path = f"/working-time-models/{get_default_model(company.admin)['id']}"
    return ExampleRequest(path, build_working_time_model(version=1))


@allow_roles("admin")
def delete_working_time_model(company):
    model = get_body(post_working_time_model(company.admin))
    return ExampleRequest(f"/working-time-models/{model['id']}")


@allow_roles("admin")
def list_holidays(company):
    return ExampleRequest("/holidays?year=2027")


@allow_roles("admin")
def set_holiday(company):
    return ExampleRequest("/holidays", {"date": "2027-03-26", "is_observed": False})

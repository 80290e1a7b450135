from tests.access.table import ExampleRequest, allow_roles
from tests.support.imports import build_csv, build_import_options
from tests.support.revenue import create_line_types


def build_employee_request(path):
    data = build_csv("First name;Last name;E-mail", "Nina;Roth;nina@example.com")
    return ExampleRequest(path, options=build_import_options(data))


def set_up_revenue(company):
    create_line_types(company.admin)
    company.create_location("Old Town")


def build_revenue_request(company, path):
    set_up_revenue(company)
    data = build_csv("Date;Location;Kitchen", "9.1.26;Old Town;100")
    return ExampleRequest(path, options=build_import_options(data))


@allow_roles("admin")
def get_employee_import_template(company):
    return ExampleRequest("/imports/employees/template")


@allow_roles("admin")
def preview_employee_import(company):
    return build_employee_request("/imports/employees/preview")


@allow_roles("admin")
def import_employees(company):
    return build_employee_request("/imports/employees")


@allow_roles("admin")
def get_revenue_import_template(company):
    set_up_revenue(company)
    return ExampleRequest("/imports/revenue/template")


@allow_roles("admin")
def preview_revenue_import(company):
    return build_revenue_request(company, "/imports/revenue/preview")


@allow_roles("admin")
def import_revenue(company):
    return build_revenue_request(company, "/imports/revenue")
